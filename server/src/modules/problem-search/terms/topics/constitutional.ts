import { EDUCATION_PROVIDER, POLICE, PUBLIC_AUTHORITY } from '../concepts/organisations.js';
import type { WeightedTerms } from '../types.js';

export const CONSTITUTIONAL_TERMS: WeightedTerms = {
  decisive: `
    answer key, anti conversion, anti defection, anuchhed, article 136, article 14, article 142,
    article 15, article 16, article 19, article 21, article 226, article 227, article 25,
    article 32, basic structure, benchmark disability, caste certificate, caste validity,
    certiorari, cm helpline, community certificate, constitution, constitutional, cpgrams,
    creamy layer, curative, custodial death, custodial torture, disability certificate,
    disability commissioner, domicile certificate, election commission, election petition,
    equal treatment, ews certificate, fake encounter, free speech, freedom of expression,
    freedom of press, freedom of religion, freedom of speech, fundamental rights, gag order,
    government policy, habeas, habeas corpus, hawker, hijab, hukka pani, human rights,
    illegal detention, illegally detained, income certificate, internet shutdown, janhit yachika,
    jansunwai, jati praman, judicial review, letters patent, lokayukta, lokpal, manav adhikar,
    mandamus, manual scavenging, maulik adhikar, minority institution, model code,
    natural justice, ncl, nhrc, niwas praman, no confidence, nsa, obc certificate, obc ncl,
    old age pension, paper leak, peaceful protest, pil, police atrocity, police brutality,
    preventive detention, public interest, pwd quota, quo warranto, reasonable accommodation,
    rehri, right to education, right to equality, right to life, right to privacy,
    right to protest, right to vote, rpwd, rte, samvidhan, sc certificate, sc status,
    scrutiny committee, section 144, sedition law, shrc, social boycott, special leave,
    st certificate, st status, street vendor, temple entry, thela, udid, ultra vires,
    unconstitutional, uniform civil code, untouchability, vending certificate, vidhwa pension,
    widow pension, अनुच्छेद, अभिव्यक्ति, अविश्वास प्रस्ताव, आय प्रमाण, ईडब्ल्यूएस, ओबीसी,
    चुनाव आयोग, छुआछूत, जनसुनवाई, जनहित, जाति प्रमाण, ठेला, दिव्यांग पेंशन, धार्मिक स्वतंत्रता,
    निवास प्रमाण, पटरी वाले, पेपर लीक, बंदी प्रत्यक्षीकरण, मानवाधिकार, मूल अधिकार, मूल निवास,
    मौलिक अधिकार, रासुका, रेहड़ी, लोकायुक्त, विधवा पेंशन, वृद्धावस्था पेंशन, संविधान, संवैधानिक,
    समानता, सामाजिक बहिष्कार, सीएम हेल्पलाइन, हुक्का पानी`,
  strong: `
    arakshan, bulldozer, dharna, discriminatory, disqualification, ews, ghotala, government order,
    obc, quota, reservation, scheduled caste, scheduled tribe, voter list, writ, आरक्षण, घोटाला,
    धरना, बुलडोजर, मतदाता सूची, रिट, वोटर लिस्ट`,
  moderate: `
    adivasi, admission, against government, against govt, aicte, andolan, arbitrary, awas yojana,
    backward class, bhedbhav, bhrashtachar, bpl, category certificate, censored, censorship,
    chatravritti, chunav, civic, community, contempt, counselling round, crossdresser, cuet,
    curfew, dalit, dalito, disability, discrimination, divyang, domicile, dress code, freedom,
    general category, government scheme, governor, handicapped, hostel curfew, jee, julus,
    kendriya vidyalaya, kotedar, legislature, lgbt, liberty, mbbs seat, minority, mla, neet,
    nomination rejected, notification, nta, ordinance, pariksha, parliament,
    physically challenged, physically disabled, physically handicapped, pm awas, pradhan,
    pratibandh, president of india, procession, protest, public road, public toilet, queer, rally,
    rasan, ration, ration card, re evaluation, revaluation, rusticated, sarkar khilaf,
    sarkari yojana, sarpanch, scholarship, slp, stall, street light, subsidy, surveillance,
    transgender, tribal, ugc, vending, viklang, voter, vridha pension, welfare scheme, wheelchair,
    yachika, आंदोलन, आदिवासी, आवास योजना, केंद्रीय विद्यालय, कोटेदार, चुनाव, छात्रवृत्ति, जुलूस,
    दलित, दाखिला, दिव्यांग, परीक्षा, प्रतिबंध, प्रधान, बीपीएल, भेदभाव, भ्रष्टाचार, मतदाता, याचिका,
    राशन, रैली, विकलांग, विधायक, वृद्धा पेंशन, वोटर, शौचालय, सरकार खिलाफ, सरकारी योजना, सरपंच,
    स्वतंत्रता`,
  weak: `
    ${PUBLIC_AUTHORITY}, ban, blind, caste, category, degree, election, exam, religion, rights,
    scheme, seat, student, university, yojana, छात्र, योजना`,
  situations: [
    [
      PUBLIC_AUTHORITY,
      `
        arbitrary, ban, benefit, challenge, demolish, evicted, hata, no action, not responding,
        removed, road, sadak, scheme, sealed, sunwai, water, without notice, yojana, तोड़, योजना,
        लाभ, सुनवाई, हटा`,
    ],
    [
      `${EDUCATION_PROVIDER}, kendriya vidyalaya, केंद्रीय विद्यालय`,
      `
        admission, attendance, debarred, degree, exam, expelled, marksheet, naam kaat,
        original certificates, original documents, result, rusticated, seat, tc, अंकतालिका,
        डिग्री, दाखिला, नाम काट, परीक्षा, प्रवेश, रिजल्ट`,
    ],
    [
      `challenge, chunauti, strike down, चुनौती`,
      `act, amendment, circular, kanoon, law, niyam, notification, policy, rule, कानून, नियम`,
    ],
    [
      `dharna, julus, march, meeting, procession, protest, rally, जुलूस, धरना, प्रदर्शन, रैली`,
      `${POLICE}, anumati, ban, peaceful, permission, अनुमति`,
    ],
    [
      `caste, dalit, dalito, disability, jaat, religion, transgender, जाति, दलित, धर्म`,
      `
        bhedbhav, boycott, denied, discrimination, entry, ghus, mandir, not allowed, temple,
        बहिष्कार, भेदभाव, मंदिर`,
    ],
    [`band rakh, custody, detained, lockup, बंद रख, हिरासत`, `bina, not produced, without, बिना`],
  ],
};
