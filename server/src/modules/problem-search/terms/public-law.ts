import { EDUCATION_PROVIDER, GOVERNMENT, LOCAL_AUTHORITY, NEIGHBOUR } from './concepts.js';
import type { TermsByTopic } from './types.js';

const PUBLIC_AUTHORITY = `${GOVERNMENT}, ${LOCAL_AUTHORITY}, authority, authorities, अधिकारी`;

const NUISANCE = `
  noise, sound, loud, smell, stink, smoke, dust, fumes, chemical, waste, vibration, dirty water,
  shor, awaz, dhuan, dhua, badbu, dhool, ganda pani, शोर, आवाज, धुआं, धुएं, बदबू, धूल, गंदा पानी`;

export const PUBLIC_LAW_TERMS = {
  constitutional: {
    decisive: `
      constitution, constitutional, unconstitutional, fundamental rights, human rights, nhrc, writ,
      pil, public interest, habeas corpus, mandamus, certiorari, quo warranto, article 14,
      article 19, article 21, article 32, article 226, free speech, freedom of speech,
      freedom of religion, right to education, rte, right to privacy, preventive detention,
      caste certificate, creamy layer, election petition, janhit yachika, samvidhan, maulik adhikar,
      manav adhikar, jati praman, peaceful protest, government order, government policy, st status,
      sc status, caste validity, benchmark disability, disability certificate, pwd quota,
      voter list, freedom of expression, internet shutdown, scheduled caste, scheduled tribe,
      niwas praman, untouchability, temple entry, social boycott, manual scavenging, hukka pani,
      paper leak, answer key, right to equality, right to life, anti conversion, hijab, ghotala,
      lokayukta, lokpal, cpgrams, jansunwai, cm helpline, anuchhed, no confidence, disqualification,
      habeas, संविधान, संवैधानिक, मौलिक अधिकार, मूल अधिकार, मानवाधिकार, रिट, जनहित, जाति प्रमाण,
      निवास प्रमाण, आय प्रमाण, छुआछूत, सामाजिक बहिष्कार, हुक्का पानी, पेपर लीक, घोटाला, लोकायुक्त,
      जनसुनवाई, सीएम हेल्पलाइन, अनुच्छेद, अविश्वास प्रस्ताव`,
    strong: `
      reservation, quota, discrimination, obc, ews, domicile, censorship, protest, voter, election,
      transgender, minority, slp, ration card, scholarship, neet, revaluation, bulldozer, arakshan,
      bhedbhav, chunav, disability, divyang, viklang, notification, ordinance, category certificate,
      dalit, exam, admission, pm awas, awas yojana, subsidy, pradhan, sarpanch, mla, bhrashtachar,
      yachika, street light, public road, government scheme, sarkari yojana, rasan, ration, kotedar,
      vridha pension, hostel curfew, dress code, आरक्षण, भेदभाव, चुनाव, राशन, छात्रवृत्ति, बुलडोजर,
      मतदाता, दिव्यांग, विकलांग, दलित, परीक्षा, दाखिला, आवास योजना, प्रधान, सरपंच, विधायक,
      भ्रष्टाचार, याचिका, सरकारी योजना, कोटेदार, वृद्धा पेंशन`,
    weak: `
      ${PUBLIC_AUTHORITY}, caste, religion, ban, scheme, university, yojana, student, योजना, छात्र`,
    situations: [
      [
        PUBLIC_AUTHORITY,
        `
          no action, not responding, arbitrary, challenge, demolish, sealed, without notice, ban,
          scheme, yojana, योजना, तोड़`,
      ],
      [
        EDUCATION_PROVIDER,
        `
          expelled, rusticated, debarred, result, marksheet, degree, exam, attendance, admission,
          tc, original certificates, original documents, रिजल्ट, डिग्री, परीक्षा, प्रवेश, अंकतालिका`,
      ],
      [
        `challenge, chunauti, चुनौती`,
        `rule, law, act, policy, notification, amendment, niyam, kanoon, नियम, कानून`,
      ],
    ],
  },
  'right-to-information': {
    decisive: `
      rti, right to information, information commission, information officer, pio, cpio, spio, cic,
      suchna adhikar, soochna adhikar, answer sheet, answer script, file notings,
      applied for information, आरटीआई, आर टी आई, सूचना अधिकार, सूचना आयोग, सूचना अधिकारी, जन सूचना,
      उत्तर पुस्तिका`,
    strong: `suchna, first appeal, public authority, public records, सूचना`,
    weak: `information`,
    situations: [
      [
        `rti, right to information, आरटीआई, सूचना अधिकार`,
        `
          reply, appeal, file, application, information, rejected, answer, under, through, jawab,
          जवाब, अपील, आवेदन`,
      ],
      [
        PUBLIC_AUTHORITY,
        `
          information, file status, file notings, copies, spent, answer sheet, jankari, suchna,
          सूचना, जानकारी`,
      ],
      [
        PUBLIC_AUTHORITY,
        `jankari, details, records, जानकारी, ब्यौरा`,
        `nikale, nikalna, mangi, maangi, obtain, kharche, मांगी, निकालें, खर्च`,
      ],
    ],
  },
  immigration: {
    decisive: `
      immigration, emigration, visa, passport, citizenship, oci, frro, deportation, deported,
      overstay, overstayed, asylum, refugee, work permit, green card, permanent residency, h1b,
      naturalisation, nationality, police clearance, pcc, rpo, nagrikta, become indian, exit permit,
      residence permit, pio card, caa, nrc, foreigners tribunal, apostille, ecr, iqama, born in us,
      born abroad, dual citizenship, paspot, study permit, schengen, pr application, uscis, ircc,
      वीजा, पासपोर्ट, नागरिकता, शरणार्थी, इमिग्रेशन`,
    strong: `
      embassy, consulate, foreigner, foreign national, travel ban, nepali, bangladeshi, pakistani,
      afghan, tibetan, migrate, sponsor, videsh, saudi, kuwait, qatar, दूतावास, विदेश, सऊदी, दुबई`,
    weak: `nri, foreign, overseas, citizen, canada, usa, dubai, gulf, abroad`,
    situations: [
      [
        `passport, visa, पासपोर्ट, वीजा`,
        `
          renew, renewal, apply, application, rejected, refused, verification, adverse, impounded,
          expired, correction, reissue, hold, stuck, date of birth, वेरिफिकेशन`,
      ],
    ],
  },
  environment: {
    decisive: `
      environmental, environment law, pollution, pollute, ngt, green tribunal, effluent, emissions,
      deforestation, tree cutting, cutting trees, tree felling, wetland, mangrove, crz, wildlife,
      sand mining, illegal mining, stone crusher, brick kiln, groundwater, landfill, loudspeaker,
      loud speaker, mobile tower, pradushan, paryavaran, stray dogs, street dog, burning plastic,
      burning garbage, stubble, green belt, air quality, animal cruelty, parali, awara kutte,
      प्रदूषण, पर्यावरण, एनजीटी, खनन, लाउडस्पीकर, मोबाइल टावर, ईंट भट्ठा, वन्यजीव, पराली,
      आवारा कुत्ते`,
    strong: `
      environment, noise, garbage, sewage, dumping, smoke, fumes, quarry, mining, forest, radiation,
      contaminated, lake, river, pond, borewell, kachra, kuda, dhuan, badbu, talab, shor, dj, loud,
      smell, plastic, barking, firecrackers, drainage, sewer, gandagi, ped, stink, flies,
      slaughterhouse, tannery, fly ash, chimney, open drain, septic, dhool, ganda pani, dust,
      chemical, hazardous, industrial waste, biomedical, e waste, construction debris, honking,
      forest department, van vibhag, monkeys, cattle, कचरा, कूड़ा, धुआं, बदबू, तालाब, नदी, जंगल,
      शोर, गंदगी, डीजे, सीवर, पेड़, चिमनी, धूल, गंदा पानी, आवाज, वन विभाग, ध्वनि`,
    weak: `${NUISANCE}, tree, drain, animal, awaz, नाला`,
    situations: [
      [
        `
          ${NEIGHBOUR}, factory, industry, plant, mill, workshop, machine, generator, shed, poultry,
          dairy, dj, temple, mosque, construction, karkhana, chakki, फैक्ट्री, कारखाना, चक्की, मशीन,
          डीजे`,
        NUISANCE,
      ],
      [`tree, ped, पेड़`, `cut, felled, chopped, kaat, kate, काट, कटाई`],
      [
        `speaker, dj, music, horn, azan, स्पीकर, डीजे`,
        `mandir, masjid, temple, mosque, night, raat, subah, bajta, मंदिर, मस्जिद, रात, बजता`,
      ],
      [
        `lake, pond, river, canal, talab, nadi, hill, forest, park, तालाब, नदी, नहर, पहाड़`,
        `filling, dumping, encroach, sand, ret, destroy, dirty, kabza, रेत, बजरी, बालू, कब्जा, पाट`,
      ],
    ],
  },
} satisfies TermsByTopic;
