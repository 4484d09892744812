import { QUITTING } from '../concepts/actions.js';
import { GOVERNMENT, LOCAL_AUTHORITY } from '../concepts/organisations.js';
import { JOB, PAY } from '../concepts/things.js';
import { CONCEALMENT, NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const GOVERNMENT_SERVICE_TERMS: WeightedTerms = {
  decisive: `
    6th cpc, 7 cpc, 7th cpc, 7th pay, 8th pay, acr entry, acr kharab, ad hoc, adhoc,
    administrative tribunal, adverse remarks, aft, age relaxation, agniveer, aided college,
    aided school, airman, anganwadi, annual confidential, anukamp, anukampa, apar, appsc,
    armed forces tribunal, army act, asha worker, attestation form, barkhast, barkhastagi,
    before cat, bpsc, break in service, cadre change, cat bench, cat case, cat delhi, cat order,
    cat tribunal, cca rules, ccl, ccs, censure, central administrative, central service, cgl,
    character verification, charge memo, child care leave, chsl, commutation, compassionate,
    compulsory retirement, conduct rules, counting of service, court martial, ctet, cvc,
    da arrears, daily wager, dcrg, dearness allowance, deemed suspension, departmental, deputation,
    dies non, direct recruitment, disability pension, disciplinary authority,
    dismissal from service, dismissed from service, dpc, dsssb, dying in harness, echs,
    enquiry officer, eol, ex serviceman, ex servicemen, excess pay, extraordinary leave,
    family pension, fr 56, gds, government exam, government post, government quarter,
    government service, gpf, gpsc, gradation list, grade pay, gramin dak sevak, grant in aid,
    guest teacher, home guard, hpsc, hssc, ibps, in cat, inquiry officer, inter district transfer,
    itbp, jagah job, jagah naukri, jco, jpsc, kpsc, kvs, lien on post, ltc, macp, major penalty,
    medically unfit, merit list, minor penalty, mpsc, mritak ashrit, mutual transfer, nilamban,
    nilambit, niyojit, niyukti, notional increment, notional promotion, nps to ops, old pension,
    ops scheme, opsc, orop, padonnati, panchayat secretary, para teacher, paramilitary,
    past service, pay anomaly, pay band, pay commission, pay fixation, pay level, pay matrix,
    pay protection, pay scale, pension arrears, pensionary, physical test, ppo,
    premature retirement, presenting officer, probationer, proper channel, prosecution sanction,
    provisional pension, psc, qualifying service, rajya seva, recruitment rules, reduction in rank,
    removal from service, removed from service, reservation in promotion, reservation roster,
    retiral, retirement benefits, reversion, review dpc, review medical, rozgar sahayak, rpsc, rrb,
    rule 14, rule 16, samvida, sarkari bharti, sarkari teacher, sealed cover, select list,
    seniority, seniority list, sepoy, service book, service matter, service record, service rules,
    service tribunal, seva nivrit, shikshamitra, spouse ground, spouse policy, spouse posting, ssb,
    ssc, ssc gd, state administrative, state service, stepping up, stoppage of increment,
    study leave, subsistence allowance, suspension order, tabadla, technical resignation, tet,
    tnpsc, transfer order, transfer policy, tspsc, ukpsc, unified pension, unki jagah mujhe, upsc,
    varishthata, vetan vridhi, vetanman, vibhagiya, vigilance, vigilance clearance, vrs, wbpsc,
    zone of consideration, अग्निवीर, अतिथि शिक्षक, अनिवार्य सेवानिवृत्ति, अनुकंपा, आंगनबाड़ी,
    आंगनवाड़ी, आशा कार्यकर्ता, उनकी जगह मुझे, एरियर, कैट, गोपनीय प्रविष्टि, ग्रेड पे, चयन सूची,
    चयनित वेतनमान, चरित्र सत्यापन, जगह नियुक्ति, जगह नौकरी, जीपीएफ, ट्रांसफर आदेश, तबादला,
    दैनिक वेतन भोगी, नियमितीकरण, नियोजित शिक्षक, निलंबन, निलंबित, पदस्थापन, पदावनति, पदोन्नति,
    परिवीक्षा, पारिवारिक पेंशन, पुरानी पेंशन, पूर्व सैनिक, पोस्टिंग, प्रतिनियुक्ति, प्रतीक्षा सूची,
    प्रोन्नति, बर्खास्त, भर्ती परीक्षा, भूतपूर्व सैनिक, महंगाई भत्ता, मृतक आश्रित, मेरिट,
    राजकीय सेवा, राज्य सेवा, रोजगार सहायक, लोक सेवा आयोग, वरिष्ठता, विभागीय, वेतन आयोग,
    वेतन निर्धारण, वेतन वृद्धि, वेतनमान, वेतनवृद्धि, शासकीय सेवा, शिक्षक भर्ती, शिक्षामित्र,
    संविदाकर्मी, सरकारी टीचर, सरकारी भर्ती, सरकारी शिक्षक, सरकारी सेवा, सस्पेंड, सेवा नियम,
    सेवा पुस्तिका, सेवा से पृथक, सेवा से बर्खास्त, सेवाकाल, सेवानिवृत्ति लाभ, सेवामुक्त,
    स्थानान्तरण, होमगार्ड`,
  strong: `
    acp, army personnel, cadre, disciplinary, document verification, equivalence, excess payment,
    fixation, government employee, government job, government servant, government teacher,
    kachha karmchari, last pay, line hajir, pension, ph quota, police constable, psb, psu,
    railway job, regularisation, regularised, regularization, reinstatement, sarkari job,
    sarkari karmchari, sarkari naukri, serving officer, seva samapt, sports quota, suspended,
    vh quota, कच्चा कर्मचारी, पंचायत सचिव, पेंशन, प्रमोशन, रिटायरमेंट, लाइन हाजिर, संविदा,
    सरकारी कर्मचारी, सरकारी नौकरी, सेवा समाप्त, सेवा समाप्ति, सेवानिवृत्त, सेवानिवृत्ति,
    स्थानांतरण`,
  moderate: `
    adhyapak, admit card, air force, allowance, anudeshak, appointing authority, army,
    assistant professor, b ed, bahali, bank officer, battalion, bharti, bhel, bsa, bsf, candidate,
    candidature, central govt, cghs, chaprasi, chayan, cisf, commanding officer, conductor, crpf,
    cut off marks, deputy director, dopt, drdo, equivalent degree, ex defence, fauj, fauji,
    gazetted, group b, group c, group d, havildar, headmaster, ias, increment, ips, isro, jawan,
    joining letter, karyamukt, ldc, lecturer, lekhakar, mandey, memo, military, mts, navy, niyamit,
    not equivalent, nps, ongc, pensioner, peon, physical exam, posting, postman,
    probationary officer, professor, promotion, public sector, public servant, railway employee,
    recruitment, regiment, retired, retirement, roster, safai karmi, sainik, scorecard, selected,
    selection, sena, shikshak, shikshika, show cause, sipahi, soldier, stenographer, subedar,
    superannuation, suspension, typist, udc, unfit, vacancy, waiting list, अधिवार्षिता, अध्यापक,
    अनुदेशक, अभ्यर्थी, कंडक्टर, कनिष्ठ, कार्यभार, कार्यमुक्त, चपरासी, चयन, जूनियर, जॉइनिंग, डीएलएड,
    नियमित, नियुक्ति, परिचालक, प्रधानाध्यापक, फौज, फौजी, बहाली, बीएड, बीएसए, बीटीसी, भर्ती, मानदेय,
    रिटायर, रिटायर्ड, लिपिक, व्याख्याता, शिक्षक, शिक्षिका, सफाई कर्मी, सफाईकर्मी, सिपाही, सिलेक्शन,
    सेना, सैनिक`,
  weak: `
    ${GOVERNMENT}, appointed, arrears, category, chest, clerk, dismissed, eligibility, enquiry,
    exam, grade, height, inquiry, jaanch, job, joined, junior, leave, marks, naukri, obc, officer,
    permanent, post, posted, rank, representation, result, salary, service, teacher, temporary,
    transfer, अंक, अवकाश, अस्थायी, आदेश, जांच, नौकरी, पद, परीक्षा, वेतन, स्थायी`,
  situations: [
    [
      `
        ${GOVERNMENT}, ${LOCAL_AUTHORITY}, air force, army, bsf, cisf, crpf, fauj, navy,
        university, फौज, सेना`,
      `
        ${JOB}, ${PAY}, ${QUITTING}, allowance, appointment, basic, bond, contractual, discharged,
        dismissed, gratuity, increment, leave, lien, memo, noc, pension, permanent, post, posting,
        promotion, quota, recruitment, reinstate, retired, selected, seniority, service, suspended,
        teacher, transfer, working, अध्यापक, कार्यरत, ग्रेच्युटी, नियुक्ति, पद, पेंशन, भर्ती,
        शिक्षक, सेवा`,
    ],
    [
      `pension, पेंशन`,
      `
        ${NEGATION}, ${NOT_RETURNING}, arrears, band, beti, daughter, eligible, reduced, retired,
        revision, widow, पुत्री, बंद, बेटी, विधवा`,
    ],
    [
      `government employee, government job, government service, sarkari naukri, सरकारी नौकरी`,
      `case, dismissed, eligible, fir, promotion, suspended, transfer, verification, केस, मुकदमा`,
    ],
    [
      `bharti, exam, recruitment, selected, selection, चयन, परीक्षा, भर्ती, सिलेक्शन`,
      `
        age, appointment, bahar, cancelled, chest, disqualified, height, joining, marks, medical,
        post, rejected, result, tattoo, unfit, अयोग्य, जॉइनिंग, नियुक्ति, पद, बाहर, मेडिकल, लंबाई`,
    ],
    [
      `junior, कनिष्ठ, जूनियर`,
      `
        higher pay, jyada vetan, less pay, lower pay, more pay, promoted, promotion, ज्यादा वेतन,
        प्रमोशन`,
    ],
    [
      `contract, contractual, samvida, temporary, संविदा`,
      `niyamit, pakka, permanent, regular, नियमित, पक्का, स्थायी`,
    ],
    [
      `${JOB}, post, selection`,
      `cut off, kam number, less marks, lower marks, merit, कम अंक, कम नंबर`,
    ],
    [
      `retired, retirement, suspended, suspension, निलंबित, रिटायर, सस्पेंड`,
      `
        allowance, charge sheet, chargesheet, enquiry, inquiry, months, reinstated, revoked, जांच,
        बहाल, भत्ता`,
    ],
    [
      `category, ews, obc, quota, reservation, आरक्षण, कोटा`,
      `
        ${JOB}, appointed, appointment, joined, post, promotion, recruitment, selected, नियुक्ति,
        भर्ती`,
    ],
    [
      `retired, retirement, superannuation, रिटायर, रिटायरमेंट, सेवानिवृत्त, सेवानिवृत्ति`,
      `arrears, benefits, dues, gratuity, pension, recovery, ग्रेच्युटी, पेंशन, वसूली`,
    ],
    [
      `cghs, department, echs, विभाग`,
      `medical bill, medical claim, medical reimbursement, reimbursement, चिकित्सा प्रतिपूर्ति`,
    ],
    [
      `case, fir, एफआईआर, केस, मुकदमा`,
      CONCEALMENT,
      `form, joining, selection, verification, जॉइनिंग, फॉर्म`,
    ],
    [
      `posting, transfer, ट्रांसफर, स्थानांतरण`,
      `
        cancel, city, district, home town, hometown, native place, policy, remote, spouse, state,
        station, teacher, जिला, शहर`,
    ],
  ],
};
