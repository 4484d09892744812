import { GOVERNMENT, LOCAL_AUTHORITY } from '../concepts/organisations.js';
import { JOB, PAY } from '../concepts/things.js';
import { NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const GOVERNMENT_SERVICE_TERMS: WeightedTerms = {
  decisive: `
    6th cpc, 7th cpc, 7th pay, 8th pay, acr entry, acr kharab, ad hoc, adhoc,
    administrative tribunal, adverse remarks, aft, age relaxation, agniveer, aided college,
    aided school, airman, anganwadi, annual confidential, anukampa, apar, appsc,
    armed forces tribunal, army act, asha worker, attestation form, barkhast, barkhastagi, bpsc,
    break in service, cat tribunal, ccl, ccs, censure, character verification, charge memo,
    child care leave, commutation, compassionate, compulsory retirement, conduct rules,
    counting of service, court martial, ctet, cvc, da arrears, daily wager, dcrg,
    dearness allowance, deemed suspension, departmental, deputation, dies non, direct recruitment,
    disability pension, disciplinary authority, dpc, dsssb, echs, enquiry officer, ex serviceman,
    ex servicemen, excess pay, family pension, fr 56, gds, government post, government quarter,
    government service, govt post, govt quarter, govt service, gpf, gradation list, grade pay,
    gramin dak sevak, grant in aid, guest teacher, home guard, ibps, inquiry officer, itbp,
    jagah naukri, jco, kpsc, kvs, ltc, macp, major penalty, medically unfit, minor penalty, mpsc,
    mritak ashrit, mutual transfer, nilamban, nilambit, niyojit, niyukti, notional increment,
    notional promotion, old pension, orop, padonnati, panchayat secretary, para teacher,
    paramilitary, past service, pay anomaly, pay commission, pay fixation, pay level, pay matrix,
    pay protection, pay scale, physical test, ppo, premature retirement, presenting officer,
    probationer, proper channel, prosecution sanction, provisional pension, psc,
    qualifying service, recruitment rules, reduction in rank, reservation roster, retiral,
    retirement benefits, reversion, review dpc, review medical, rozgar sahayak, rpsc, rrb,
    rule 14, rule 16, samvida, sealed cover, select list, seniority, seniority list, sepoy,
    service book, service matter, service record, service rules, seva nivrit, shikshamitra,
    spouse ground, spouse policy, spouse posting, ssb, ssc, ssc gd, stoppage of increment,
    study leave, subsistence allowance, suspension order, tabadla, technical resignation, tet,
    tnpsc, transfer order, transfer policy, tspsc, unified pension, uppsc, upsc, varishthata,
    vibhagiya, vigilance, vigilance clearance, vrs, zone of consideration, अग्निवीर, अतिथि शिक्षक,
    अनुकंपा, अनुकम्पा, आंगनबाड़ी, आंगनवाड़ी, आशा कार्यकर्ता, एरियर, गोपनीय प्रविष्टि,
    चयनित वेतनमान, चरित्र सत्यापन, जगह नौकरी, जीपीएफ, ट्रांसफर आदेश, तबादला, दैनिक वेतन भोगी,
    नियमितीकरण, नियोजित शिक्षक, निलंबन, निलंबित, निलम्बित, पदस्थापन, पदस्थापना, पदोन्नति,
    परिवीक्षा, पारिवारिक पेंशन, पूर्व सैनिक, पोस्टिंग, प्रतिनियुक्ति, प्रतीक्षा सूची, बर्खास्त,
    भूतपूर्व सैनिक, महंगाई भत्ता, मृतक आश्रित, मेरिट, राजकीय सेवा, रोजगार सहायक, लोक सेवा आयोग,
    वरिष्ठता, विभागीय, वेतन आयोग, वेतन निर्धारण, वेतन वृद्धि, वेतनमान, वेतनवृद्धि, शासकीय सेवा,
    शिक्षामित्र, सरकारी टीचर, सरकारी शिक्षक, सरकारी सेवा, सस्पेंड, सेवा नियम, सेवा पुस्तिका,
    सेवाकाल, सेवामुक्त, होमगार्ड`,
  strong: `
    acp, cadre, disciplinary, document verification, excess payment, government employee,
    government job, government servant, government teacher, govt employee, govt job, govt servant,
    govt teacher, last pay, pension, police constable, psu, regularisation, regularization,
    sarkari job, sarkari karmchari, sarkari naukri, sarkari nokri, suspended, पेंशन, प्रमोशन,
    रिटायरमेंट, सरकारी कर्मचारी, सरकारी नौकरी`,
  moderate: `
    adhyapak, air force, army, assistant professor, bank officer, bharti, bhel, bsf, central govt,
    chaprasi, chayan, cisf, crpf, cut off marks, deputy director, dopt, drdo, ex defence, fauj,
    fauji, gazetted, group b, group c, group d, headmaster, ias, increment, ips, isro, jawan, ldc,
    lecturer, merit list, mts, navy, niyamit, nps, ongc, pensioner, peon, posting, postman,
    promotion, public sector, public servant, railway employee, recruitment, reinstatement,
    retired, retirement, roster, sainik, selected, sena, shikshak, show cause, sipahi, soldier,
    stenographer, superannuation, suspension, typist, udc, unfit, vacancy, waiting list, अध्यापक,
    कनिष्ठ, चपरासी, चयन, जूनियर, जॉइनिंग, नियमित, नियुक्ति, फौज, फौजी, भर्ती, रिटायर, लिपिक,
    शिक्षक, संविदा, सिपाही, सिलेक्शन, सेना, सेवानिवृत्त, सेवानिवृत्ति, सैनिक, स्थानांतरण`,
  weak: `
    ${GOVERNMENT}, clerk, department, dismissed, enquiry, exam, inquiry, junior, obc, officer,
    post, posted, service, teacher, transfer, vibhag, पद, विभाग`,
  situations: [
    [
      `
        ${GOVERNMENT}, ${LOCAL_AUTHORITY}, air force, army, bsf, central govt, cisf, crpf, fauj,
        navy, university, फौज, सेना`,
      `
        ${JOB}, ${PAY}, appointment, basic, contractual, discharged, dismissed, gratuity, leave,
        noc, pension, permanent, post, posting, promotion, reinstate, resign, retired, service,
        suspended, teacher, transfer, working, अध्यापक, कार्यरत, ग्रेच्युटी, नियुक्ति, पेंशन,
        शिक्षक, सेवा`,
    ],
    [
      `pension, पेंशन`,
      `
        ${NEGATION}, ${NOT_RETURNING}, arrears, band, beti, daughter, eligible, reduced, retired,
        revision, widow, पुत्री, बंद, बेटी, विधवा`,
    ],
    [
      `
        government employee, government job, government service, govt employee, govt job,
        sarkari naukri, सरकारी नौकरी`,
      `case, dismissed, eligible, fir, promotion, suspended, transfer, verification, केस, मुकदमा`,
    ],
    [
      `bharti, exam, recruitment, selected, selection, चयन, परीक्षा, भर्ती, सिलेक्शन`,
      `
        age, appointment, cancelled, joining, medical, post, result, unfit, जॉइनिंग, नियुक्ति, पद,
        मेडिकल`,
    ],
    [`junior, कनिष्ठ, जूनियर`, `more pay, promoted, promotion, प्रमोशन`],
    [
      `contract, contractual, samvida, temporary, संविदा`,
      `niyamit, pakka, permanent, regular, नियमित, पक्का, स्थायी`,
    ],
    [
      `${JOB}, post, selection`,
      `cut off, kam number, less marks, lower marks, merit, कम अंक, कम नंबर`,
    ],
    [
      `posting, transfer, ट्रांसफर, स्थानांतरण`,
      `cancel, district, policy, remote, spouse, teacher, जिला`,
    ],
  ],
};
