import {
  EDUCATION_PROVIDER,
  GOVERNMENT,
  POLICE,
  PUBLIC_AUTHORITY,
} from '../concepts/organisations.js';
import { NEGATION, OBSTRUCTION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CONSTITUTIONAL_TERMS: WeightedTerms = {
  decisive: `
    answer key, anti conversion, anti defection, anuchhed, article 12, article 136, article 14,
    article 142, article 15, article 16, article 17, article 19, article 20, article 21,
    article 22, article 226, article 227, article 25, article 300a, article 311, article 32,
    basic structure, benchmark disability, budhapa pension, caste certificate, caste validity,
    ccpd, certiorari, civil rights, cm helpline, community certificate, constitution,
    constitutional, cpgrams, creamy layer, curative, custodial death, custodial torture,
    disability certificate, disability commissioner, domicile certificate, election commission,
    election petition, equal treatment, ews certificate, fake encounter, free speech,
    freedom of expression, freedom of movement, freedom of press, freedom of religion,
    freedom of speech, fundamental rights, gag order, government policy, habeas, habeas corpus,
    habeous, habeus, hawker, hebeas, hijab, hukka pani, human rights, illegal detention,
    illegally detained, income certificate, internet shutdown, janhit, janhit yachika, jansunwai,
    jati praman, judicial review, letters patent, lokayukta, lokpal, manav adhikar, manavadhikar,
    mandamus, manual scavenging, maulik adhikar, minority commission, minority institution,
    model code, natural justice, ncl, nhrc, niwas praman, no confidence, non creamy, nsa,
    obc certificate, obc ncl, old age pension, paper leak, peaceful protest, pil, police atrocity,
    police brutality, preventive detention, public interest, pwd quota, quo warranto,
    reasonable accommodation, rehri, right to education, right to equality, right to life,
    right to privacy, right to protest, right to vote, rit yachika, rpwd, rte, samvidhan,
    sc certificate, sc commission, sc status, scrutiny committee, section 144, sedition law, shrc,
    social boycott, special leave, st certificate, st status, street vendor, temple entry, thela,
    udid, ultra vires, unconstitutional, uniform civil code, untouchability, uttar kunji,
    vending certificate, vidhwa pension, viklang pension, vridha pension, widow pension,
    writ appeal, writ petition, अनुच्छेद, अनुसूचित जाति आयोग, अभिव्यक्ति, अविश्वास प्रस्ताव,
    आय प्रमाण, आरटीई, ईडब्ल्यूएस, उत्तर कुंजी, ओबीसी, चुनाव आयोग, छुआछूत, जनसुनवाई, जनहित,
    जाति प्रमाण, ठेला, दिव्यांग पेंशन, धार्मिक स्वतंत्रता, निवास प्रमाण, पटरी वाले, पीआईएल,
    पेपर लीक, बंदी प्रत्यक्षीकरण, बुढ़ापा पेंशन, मानव अधिकार, मानवाधिकार, मूल अधिकार, मूल निवास,
    मौलिक, मौलिक अधिकार, रासुका, रिट याचिका, रेहड़ी, लोकायुक्त, विकलांग पेंशन, विधवा पेंशन,
    वृद्धा पेंशन, वृद्धावस्था पेंशन, शिक्षा अधिकार, संविधान, संवैधानिक, समानता, सामाजिक बहिष्कार,
    सीएम हेल्पलाइन, हुक्का पानी`,
  strong: `
    aapda rahat, arakshan, awas yojana, badh rahat, booth capturing, bulldozer, chatravritti,
    demolition drive, dhandhli, dharna, discriminatory, disqualification, drought relief, ews,
    flood relief, ghotala, government inaction, government order, obc, pm awas, quota, rahat rashi,
    ration card, recounting, relief fund, reservation, rigged, sahayata rashi, scheduled caste,
    scheduled tribe, scholarship, voter list, writ, आपदा राहत, आरक्षण, आवास योजना, घोटाला,
    छात्रवृत्ति, धरना, धांधली, बाढ़ राहत, बुलडोजर, मतदाता सूची, राशन कार्ड, राहत राशि, रिट,
    वोटर लिस्ट, सहायता राशि, सूखा राहत`,
  moderate: `
    adivasi, admission, against government, aicte, andolan, anudan, arbitrary, backward class,
    beef ban, bhedbhav, bhrashtachar, bpl, category certificate, censored, censorship, chunav,
    circular, civic, civic amenities, community, contempt, counselling round, crossdresser, cuet,
    curfew, dalit, dalito, disability, discrimination, divyang, domicile, dress code,
    excise licence, excise license, freedom, general category, government scheme, governor, gyapan,
    handicapped, handpump, hostel curfew, jativad, jee, julus, kendriya vidyalaya, kotedar,
    ladli behna, legislature, lgbt, liberty, liquor licence, liquor license, mbbs seat,
    migration certificate, minority, mla, navodaya, neet, nomination rejected, notification, nta,
    ordinance, pariksha, parliament, physically challenged, physically disabled,
    physically handicapped, policy decision, pradhan, pratibandh, president of india, procession,
    protest, public money, public road, public toilet, queer, rally, rasan, ration, re evaluation,
    religious practice, revaluation, rusticated, sarkar khilaf, sarkari yojana, sarpanch, slp,
    stall, street light, subsidy, supplementary exam, surveillance, transgender, tribal, ugc,
    vending, viklang, voter, welfare scheme, wheelchair, yachika, अनुदान, आंदोलन, आदिवासी,
    केंद्रीय विद्यालय, कोटेदार, चुनाव, जातिवाद, जुलूस, ज्ञापन, दलित, दाखिला, दिव्यांग, नवोदय,
    परीक्षा, प्रतिबंध, प्रधान, बीपीएल, भेदभाव, भ्रष्टाचार, मतदाता, याचिका, राशन, रैली, लाड़ली बहना,
    विकलांग, विधायक, वोटर, शौचालय, सब्सिडी, सरकार खिलाफ, सरकारी योजना, सरपंच, स्वतंत्रता, हैंडपंप`,
  weak: `
    ${PUBLIC_AUTHORITY}, adhikar, anyay, arzi, ban, blind, caste, category, college, degree,
    dignity, election, exam, injustice, janta, journalist, minister, nagrik, neta, niyam, patrakar,
    press, privacy, public, religion, rights, rule, sadak, scheme, seat, speech, student, sunwai,
    unfair, university, vote, yojana, अधिकार, अन्याय, अर्जी, कॉलेज, छात्र, जनता, धर्म, नागरिक,
    नियम, नेता, पत्रकार, मंत्री, योजना, वोट, सड़क, सुनवाई`,
  situations: [
    [
      PUBLIC_AUTHORITY,
      `
        arbitrary, arzi, ban, benefit, challenge, demolish, evicted, hata, ignoring, inaction,
        karwai nahi, koi karwai, no action, not acting, not listening, not responding, removed,
        representation, road, sadak, scheme, sealed, sunta nahi, sunwai, sunwai nahi, water,
        without notice, yojana, अर्जी, कार्यवाही नहीं, कार्रवाई नहीं, तोड़, योजना, लाभ, सुनता नहीं,
        सुनवाई, हटा`,
    ],
    [
      `${EDUCATION_PROVIDER}, board, kendriya vidyalaya, केंद्रीय विद्यालय, बोर्ड`,
      `
        admission, admit card, attendance, debarred, degree, exam, expelled, hall ticket,
        marksheet, migration, naam kaat, original certificates, original documents,
        ragging complaint, result, rusticated, seat, suspended, tc, withheld, अंकतालिका, डिग्री,
        दाखिला, नाम काट, परीक्षा, प्रवेश, प्रवेश पत्र, रिजल्ट`,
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
    [
      `basti, colony, gaon, mohalle, village, ward, गांव, बस्ती, मोहल्ले, वार्ड`,
      `
        bijli, drinking water, electricity, hospital, nali, pani, road, sadak, school, water, नाली,
        पानी, बिजली, सड़क, स्कूल`,
      NEGATION,
    ],
    [
      GOVERNMENT,
      `band kar, banned, blocked, censored, shut down, प्रतिबंध, बंद कर`,
      `account, book, channel, film, internet, news, website, इंटरनेट, चैनल`,
    ],
    [
      `
        government order, naya kanoon, naya niyam, new law, new policy, new rule, notification,
        नया कानून, नया नियम, शासनादेश`,
      `${OBSTRUCTION}, affecting, against, khilaf, unfair, खिलाफ`,
    ],
  ],
};
