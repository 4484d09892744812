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
      manav adhikar, jati praman, संविधान, संवैधानिक, मौलिक अधिकार, मूल अधिकार, मानवाधिकार, रिट,
      जनहित, जाति प्रमाण`,
    strong: `
      reservation, quota, discrimination, obc, ews, domicile, censorship, protest, voter, election,
      transgender, minority, slp, ration card, scholarship, neet, revaluation, bulldozer, arakshan,
      bhedbhav, chunav, आरक्षण, भेदभाव, चुनाव, राशन, छात्रवृत्ति, बुलडोजर, मतदाता`,
    weak: `${PUBLIC_AUTHORITY},
      caste, religion, ban, scheme, admission, exam, university, disability, yojana, योजना, परीक्षा`,
    situations: [
      [
        PUBLIC_AUTHORITY,
        `no action, not responding, arbitrary, challenge, demolish, sealed, without notice, ban,
        scheme, yojana, योजना, तोड़`,
      ],
      [
        EDUCATION_PROVIDER,
        `expelled, rusticated, debarred, result, marksheet, degree, exam, attendance, admission, tc,
        original certificates, original documents, रिजल्ट, डिग्री, परीक्षा, प्रवेश, अंकतालिका`,
      ],
    ],
  },
  'right-to-information': {
    decisive: `
      rti, right to information, information commission, information officer, pio, cpio, spio, cic,
      suchna adhikar, soochna adhikar, आरटीआई, आर टी आई, सूचना अधिकार, सूचना आयोग, सूचना अधिकारी,
      जन सूचना`,
    weak: `information, suchna, सूचना`,
    situations: [
      [
        `rti, right to information, आरटीआई, सूचना अधिकार`,
        `reply, appeal, file, application, information, rejected, answer, under, through, jawab,
        जवाब, अपील, आवेदन, जानकारी`,
      ],
      [
        PUBLIC_AUTHORITY,
        `information, file status, file notings, copies, spent, answer sheet, jankari, suchna,
        सूचना`,
      ],
    ],
  },
  immigration: {
    decisive: `
      immigration, emigration, visa, passport, citizenship, oci, frro, deportation, deported,
      overstay, overstayed, asylum, refugee, work permit, green card, permanent residency, h1b,
      naturalisation, nationality, police clearance, pcc, rpo, nagrikta, वीजा, पासपोर्ट, नागरिकता,
      शरणार्थी`,
    strong: `embassy, consulate, foreigner, foreign national, travel ban, दूतावास`,
    weak: `abroad, nri, foreign, overseas, citizen, canada, usa, dubai, gulf, videsh, विदेश`,
    situations: [
      [
        `passport, visa, पासपोर्ट, वीजा`,
        `renew, renewal, apply, application, rejected, refused, verification, adverse, impounded,
        expired, correction, reissue, hold, stuck, date of birth, वेरिफिकेशन`,
      ],
    ],
  },
  environment: {
    decisive: `
      environmental, environment law, pollution, pollute, ngt, green tribunal, effluent, emissions,
      deforestation, tree cutting, cutting trees, tree felling, wetland, mangrove, crz, wildlife,
      sand mining, illegal mining, stone crusher, brick kiln, groundwater, landfill, loudspeaker,
      loud speaker, mobile tower, pradushan, paryavaran, प्रदूषण, पर्यावरण, एनजीटी, खनन, लाउडस्पीकर,
      मोबाइल टावर, ईंट भट्ठा, वन्यजीव`,
    strong: `
      environment, noise, garbage, sewage, dumping, smoke, fumes, quarry, mining, forest, radiation,
      contaminated, lake, river, pond, borewell, stray dogs, kachra, kuda, dhuan, badbu, talab, shor,
      कचरा, कूड़ा, धुआं, बदबू, तालाब, नदी, जंगल, शोर, गंदगी`,
    weak: `${NUISANCE}, tree, drain, animal, ped, पेड़, नाला`,
    situations: [
      [
        `${NEIGHBOUR}, factory, industry, plant, mill, workshop, machine, generator, shed, poultry,
        dairy, dj, temple, mosque, construction, karkhana, chakki, फैक्ट्री, कारखाना, चक्की, मशीन,
        डीजे`,
        NUISANCE,
      ],
      [`tree, ped, पेड़`, `cut, felled, chopped, kaat, kate, काट, कटाई`],
    ],
  },
} satisfies TermsByTopic;
