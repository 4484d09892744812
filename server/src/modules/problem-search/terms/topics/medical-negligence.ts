import { DEATH } from '../concepts/actions.js';
import { CARE_PROVIDER } from '../concepts/organisations.js';
import { BODY_PART, TREATMENT } from '../concepts/things.js';
import { INJURY } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const MEDICAL_NEGLIGENCE_TERMS: WeightedTerms = {
  decisive: `
    birth injury, botched, cerebral palsy, doctor fault, doctor galti, doctor laparwahi,
    doctor mistake, doctor negligence, failed surgery, fake doctor, farzi doctor, galat dawa,
    galat dawai, galat ilaj, galat injection, galat khoon, galat operation, hospital infection,
    hospital laparwahi, hospital negligence, informed consent, jhola chhap, jholachap, malpractice,
    medical council, medical error, medical negligence, misdiagnosed, misdiagnosis, nasbandi fail,
    negligent doctor, nmc complaint, operation fail, operation galat, quack, retained instrument,
    stillborn, surgery failed, surgical error, surgical mop, unnecessary surgery, wrong blood,
    wrong diagnosis, wrong dose, wrong eye, wrong injection, wrong leg, wrong medicine,
    wrong operation, wrong report, wrong surgery, wrong tooth, wrong treatment, अस्पताल लापरवाही,
    इलाज में लापरवाही, ऑपरेशन फेल, गलत इंजेक्शन, गलत इलाज, गलत ऑपरेशन, गलत खून, गलत दवा, गलत दवाई,
    चिकित्सकीय लापरवाही, चिकित्सा लापरवाही, झोला छाप, झोलाछाप, डॉक्टर लापरवाही, नसबंदी फेल,
    फर्जी डॉक्टर, मेडिकल नेग्लिजेंस`,
  strong: `
    case sheet, cosmetic surgery, discharge summary, hair transplant, medical records,
    plastic surgery`,
  moderate: `
    aiims, allergic, allergy, ambulance, amputation, anaesthesia, anaesthetist, anesthesia,
    angioplasty, anomaly, apollo, appendix, aspatal, asptal, bachedani, bedsores, behoshi,
    bile duct, biopsy, blood bank, blood group, botox, brain dead, c section, caesarean,
    cardiologist, cataract, cesarean, chemist, chemo, chemotherapy, clinic, compounder, daktar,
    davai, dawa, dawakhana, dental, dentist, dermatologist, diagnosis, diagnostic, dialysis,
    docter, doctor, dosage, drip, embryo, endoscopy, fertility, fetus, foetus, forceps, fortis,
    gall bladder, gangrene, gauze, gynac, gynaecologist, gynec, haspatal, hernia, hospital,
    hysterectomy, icu, ilaj, implant, in labour, infection, injection, internal bleeding, ivf,
    knee replacement, lab, labour pain, labour room, laser, lasik, liposuction, mareez, medanta,
    misread, mri, nasbandi, nicu, nurse, nursing home, operated, operation, opration, opreshan,
    orthopaedic, overdose, oxygen, paediatrician, pathology, pathri, patient, perforated, pharmacy,
    plaster, post operative, prescribed, prescription, radiologist, root canal, saline,
    second opinion, sepsis, side effects, sonography, stent, sterilisation, stillbirth, stitches,
    surgeon, surgery, surgical, transfusion, transplant, tubectomy, tumor, tumour, undiagnosed,
    vaccine, vasectomy, ventilator, veterinary, अल्ट्रासाउंड, अस्पताल, आईसीयू, आपरेशन, इंजेक्शन,
    इंफेक्शन, इन्फेक्शन, इलाज, उपचार, ऑक्सीजन, ऑपरेशन, क्लिनिक, चिकित्सक, चिकित्सालय, जच्चा, टांके,
    डाक्टर, डिलीवरी, ड्रिप, दवा, दवाई, नर्स, नर्सिंग होम, नवजात, नसबंदी, पथरी, प्रसव, प्रसूता,
    बच्चेदानी, बेहोशी, ब्लड, मरीज, मोतियाबिंद, संक्रमण, सर्जन, सर्जरी, सिजेरियन, हस्पताल, हॉस्पिटल`,
  weak: `
    ${TREATMENT}, admit, admitted, andha, baby, behosh, bimari, bleeding, blind, bone, bukhar,
    cancer, coma, cotton, cure, dard, dengue, discharge, disease, emergency, eye, eyesight, fever,
    ghav, haddi, halat, hiv, illness, kidney, knee, lakwa, laparwahi, liver, medical, miscarriage,
    nas, negligence, nerve, newborn, pain, paralysed, pill, pregnancy, reaction, sick, stomach,
    swelling, symptom, tabiyat, tb, test, tooth, treated, unconscious, uterus, vomiting, walk,
    ward, wound, अंधा, आंख, किडनी, घाव, डेंगू, तबीयत, दर्द, नस, पेट, बीमारी, बुखार, बेहोश, लकवा,
    लापरवाही, सूजन, हड्डी, हालत`,
  contrary: `cashless, insurance, mediclaim, salary, tpa, बीमा`,
  situations: [
    [
      `${CARE_PROVIDER}, ${TREATMENT}`,
      `
        bigad, blind, burnt, careless, chhod, complication, damaged, delay, dhyan nahi, different,
        error, expired, failed, false, galat, galti, ignored, infection, inside, kharab, laparwahi,
        late, left, lost, missed, mistake, negligence, negligent, nobody attended, not attended,
        overdose, paralysed, pus, reaction, removed, roshni, rotten, septic, unnecessary,
        without consent, worse, wrong, इन्फेक्शन, खराब, गलत, गलती, छोड़, ध्यान नहीं, नहीं देखा,
        बिगड़, मवाद, रिएक्शन, रोशनी, लापरवाही`,
    ],
    [
      CARE_PROVIDER,
      `
        ${DEATH}, bill, body, coma, discharge, inflated, lost baby, nahi bacha, overbilling,
        records, refused, नहीं बचा, बिल, शव`,
    ],
    [CARE_PROVIDER, TREATMENT],
    [`${CARE_PROVIDER}, ${TREATMENT}`, BODY_PART],
    [
      TREATMENT,
      `
        ${DEATH}, baby, bacha, bleeding, coma, defect, garbh, lost, pregnant, stillborn, कोमा,
        गर्भ, जच्चा, बच्चा`,
    ],
    [
      `marij, patient, मरीज`,
      `
        ${DEATH}, admit nahi, bharti nahi, not admitted, not attended, not treated, refused,
        भर्ती नहीं`,
    ],
    [`after, baad, बाद`, TREATMENT, `${INJURY}, cant, dard, pain, swelling, worse, दर्द, सूजन`],
    [TREATMENT, `bill, wrong side, बिल`],
  ],
};
