import { DEATH } from '../concepts/actions.js';
import { CARE_PROVIDER } from '../concepts/organisations.js';
import { BODY_PART, TREATMENT } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const MEDICAL_NEGLIGENCE_TERMS: WeightedTerms = {
  decisive: `
    birth injury, botched, cerebral palsy, doctor negligence, failed surgery, fake doctor,
    farzi doctor, galat dawai, galat ilaj, galat injection, galat operation, hospital infection,
    hospital negligence, informed consent, jholachap, malpractice, medical council,
    medical negligence, misdiagnosed, misdiagnosis, nmc complaint, quack, retained instrument,
    stillborn, surgical error, surgical mop, wrong blood, wrong diagnosis, wrong injection,
    wrong medicine, wrong operation, wrong report, wrong surgery, wrong treatment, गलत इंजेक्शन,
    गलत इलाज, गलत ऑपरेशन, गलत दवा, चिकित्सकीय लापरवाही, चिकित्सा लापरवाही, झोलाछाप, फर्जी डॉक्टर,
    मेडिकल नेग्लिजेंस`,
  strong: `
    case sheet, cosmetic surgery, discharge summary, hair transplant, medical records,
    plastic surgery`,
  moderate: `
    aiims, allergic, ambulance, amputation, anaesthesia, anaesthetist, angioplasty, anomaly,
    apollo, appendix, aspatal, bachedani, bedsores, behoshi, bile duct, biopsy, botox, brain dead,
    c section, caesarean, cardiologist, cataract, chemist, chemo, chemotherapy, clinic,
    compounder, daktar, dawai, dawakhana, dentist, dermatologist, diagnostic, dialysis, doctor,
    drip, embryo, endoscopy, fertility, forceps, fortis, gall bladder, gangrene, gauze,
    gynaecologist, gynec, hernia, hospital, hysterectomy, icu, ilaj, implant, injection,
    internal bleeding, ivf, knee replacement, lab, laser, lasik, liposuction, mareez, medanta,
    misread, mri, nasbandi, nicu, nurse, nursing home, operated, operation, orthopaedic, overdose,
    oxygen, paediatrician, pathology, pathri, patient, perforated, pharmacy, plaster, prescribed,
    prescription, radiologist, root canal, saline, sepsis, side effects, sonography, stent,
    sterilisation, stillbirth, stitches, surgeon, surgery, transfusion, transplant, tubectomy,
    undiagnosed, vaccine, ventilator, अल्ट्रासाउंड, अस्पताल, आईसीयू, इंजेक्शन, इलाज, ऑक्सीजन,
    ऑपरेशन, क्लिनिक, चिकित्सक, जच्चा, टांके, डाक्टर, डिलीवरी, डॉक्टर, ड्रिप, दवा, दवाई, नर्स,
    नर्सिंग होम, नसबंदी, पथरी, प्रसव, प्रसूता, बच्चेदानी, बेहोशी, मरीज, मोतियाबिंद, सर्जन, सर्जरी,
    सिजेरियन, हॉस्पिटल`,
  weak: `
    ${TREATMENT}, admitted, blood, bukhar, cancer, coma, cotton, emergency, eye, eyesight, fever,
    halat, hiv, infection, kidney, laparwahi, medical, negligence, newborn, paralysed, scan,
    stomach, tabiyat, tablets, tooth, ultrasound, uterus, आंख, किडनी, तबीयत, पेट, बुखार, लापरवाही,
    हालत`,
  contrary: `cashless, insurance, mediclaim, salary, tpa, बीमा`,
  situations: [
    [
      `${CARE_PROVIDER}, ${TREATMENT}`,
      `
        bigad, blind, burnt, careless, complication, damaged, dhyan nahi, different, error,
        expired, failed, false, galat, galti, infection, inside, kharab, laparwahi, missed,
        mistake, negligence, negligent, paralysed, reaction, unnecessary, without consent, worse,
        wrong, इन्फेक्शन, खराब, गलत, गलती, ध्यान नहीं, बिगड़, रिएक्शन, लापरवाही`,
    ],
    [
      CARE_PROVIDER,
      `
        ${DEATH}, bill, body, coma, discharge, inflated, lost baby, nahi bacha, overbilling,
        records, refused, नहीं बचा, बिल, शव`,
    ],
    [CARE_PROVIDER, TREATMENT],
    [`${CARE_PROVIDER}, ${TREATMENT}`, BODY_PART],
    [TREATMENT, `${DEATH}, baby, bacha, bleeding, defect, garbh, lost, pregnant, गर्भ, बच्चा`],
  ],
};
