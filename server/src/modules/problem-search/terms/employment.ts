import { EMPLOYER, EXPULSION, GOVERNMENT, HARASSMENT, NOT_RETURNING, THREAT } from './concepts.js';
import type { TermsByTopic } from './types.js';

const PAY = `
  salary, wages, stipend, incentive, bonus, overtime, tankhwah, tankha, vetan, pagar, majduri,
  selery, सैलरी, वेतन, तनख्वाह, तनखा, पगार, मजदूरी`;

const JOB = `
  job, employee, employment, worker, staff, naukri, nokri, karmchari, नौकरी, कर्मचारी, जॉब`;

export const EMPLOYMENT_TERMS = {
  'labour-employment': {
    decisive: `
      labour, labor, labour court, employer, notice period, relieving letter, experience letter,
      experience certificate, offer letter, appointment letter, employment bond, service bond,
      training bond, employment contract, employment agreement, full and final, fnf, final settlement,
      gratuity, provident fund, pf, epf, epfo, uan, esi, esic, layoff, laid off, lay off,
      retrenchment, severance, wrongful termination, forced resignation, maternity, posh,
      workplace harassment, non compete, moonlighting, dual employment, background verification, bgv,
      minimum wages, trade union, industrial dispute, workman, workmen, pip, payslip, salary slip,
      unpaid salary, naukri se nikal, kaam se nikal, job se nikal, majdur, shram, श्रम, श्रमिक, मजदूर,
      लेबर, पीएफ, भविष्य निधि, ग्रेच्युटी, ग्रेच्यूटी, छंटनी, नौकरी से निकाल, काम से निकाल, नियोजक, नियोक्ता,
      मातृत्व`,
    strong: `${PAY}, ${JOB},
      resign, resignation, terminated, fired, sacked, hr, boss, probation, workplace, internship,
      appraisal, ctc, payroll, absconding, joining, istifa, इस्तीफा, त्यागपत्र, सेवा समाप्त`,
    weak: `${EMPLOYER}, work, quit, bond, training, leave, colleague, shift, relieving, kaam, काम`,
    situations: [
      [`${PAY}, pay`, `${NOT_RETURNING}, deducted, cut, delay, due, months, mahine, महीने, काट`],
      [
        EMPLOYER,
        `${EXPULSION}, resign, quit, left job, terminated, fired, firing, removed, bond, joining,
        relieving, leave, training, working hours, worked, chutti, छुट्टी`,
      ],
      [`${EMPLOYER}, malik, मालिक, thekedar, ठेकेदार`, PAY],
      [
        `employer, boss, manager, hr, supervisor, workplace, old company, previous company, बॉस`,
        `${HARASSMENT}, ${THREAT}, ${NOT_RETURNING}, certificate, sexual harassment`,
      ],
      [`at work, on duty, factory, worker, फैक्ट्री, ड्यूटी`, `injured, injury, accident, chot, चोट`],
    ],
  },
  'government-service': {
    decisive: `
      service matter, government job, govt job, government employee, govt employee,
      government servant, govt servant, government service, govt service, government teacher,
      departmental, disciplinary, administrative tribunal, armed forces tribunal, court martial,
      compassionate, pay commission, pay fixation, pay scale, grade pay, pay protection, macp, acp,
      dpc, apar, ccs, seniority, deputation, regularisation, regularization, family pension,
      compulsory retirement, technical resignation, ex serviceman, ex servicemen, upsc, psc,
      sarkari naukri, sarkari nokri, sarkari job, sarkari karmchari, anukampa, nilambit, nilamban,
      सरकारी नौकरी, सरकारी कर्मचारी, सरकारी सेवा, राजकीय सेवा, शासकीय सेवा, अनुकंपा, अनुकम्पा,
      मृतक आश्रित, निलंबित, निलंबन, निलम्बित, विभागीय, पदोन्नति, वरिष्ठता, नियमितीकरण, वेतनमान,
      पारिवारिक पेंशन`,
    strong: `
      pension, suspension, suspended, promotion, increment, retirement, recruitment, vrs, psu, gpf,
      army, navy, air force, crpf, bsf, cisf, transfer order, posting, reinstatement, bharti,
      tabadla, पेंशन, प्रमोशन, सस्पेंड, भर्ती, तबादला, स्थानांतरण, नियुक्ति, सेवानिवृत्त, सेवानिवृत्ति,
      रिटायर, बर्खास्त, संविदा, सेना`,
    weak: `${GOVERNMENT}, transfer, inquiry, enquiry, officer, teacher, selected, post, शिक्षक, पद`,
    situations: [
      [
        GOVERNMENT,
        `${JOB}, ${PAY}, pension, promotion, suspended, dismissed, retired, posting, appointment,
        working, contractual, teacher, पेंशन, नियुक्ति, शिक्षक, कार्यरत, अध्यापक`,
      ],
      [`pension, पेंशन`, `${NOT_RETURNING}, stopped, arrears, retired, band, बंद`],
    ],
  },
} satisfies TermsByTopic;
