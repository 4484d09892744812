import {
  DEATH,
  EMPLOYER,
  EXPULSION,
  GOVERNMENT,
  HARASSMENT,
  MONEY,
  NOT_RETURNING,
  THREAT,
} from './concepts.js';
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
      training bond, employment contract, employment agreement, full and final, fnf,
      final settlement, gratuity, provident fund, pf, epf, epfo, uan, esi, esic, layoff, laid off,
      lay off, retrenchment, severance, wrongful termination, forced resignation, maternity, posh,
      workplace harassment, non compete, moonlighting, dual employment, background verification,
      bgv, minimum wages, trade union, industrial dispute, workman, workmen, pip, payslip,
      salary slip, unpaid salary, naukri se nikal, kaam se nikal, job se nikal, majdur, shram,
      weekly off, asked to leave, offer revoked, casual leave, sick leave, leave encashment,
      shops and establishment, serve notice, coworker, co worker, kaam karwa, kaam karaya,
      icc complaint, form 19, buyout, ex employee, former employee, previous employer,
      constructive dismissal, workmen compensation, employee compensation, contract labour,
      daily wage, dihadi, mgnrega, nrega, salary cut, pay cut, garden leave, unfair dismissal,
      domestic enquiry, exit formalities, joining bonus, retention bonus, variable pay, gig worker,
      delivery partner, paternity leave, equal pay, private job, private naukri, industrial court,
      industrial tribunal, paid holiday, comp off, श्रम, श्रमिक, मजदूर, लेबर, पीएफ, भविष्य निधि,
      ग्रेच्युटी, ग्रेच्यूटी, छंटनी, नौकरी से निकाल, काम से निकाल, नियोजक, नियोक्ता, मातृत्व,
      काम करवा, काम कराया, दिहाड़ी, मनरेगा, नरेगा, प्राइवेट नौकरी, अनुभव प्रमाण`,
    strong: `
      ${PAY}, ${JOB}, resign, resignation, terminated, fired, sacked, hr, boss, probation,
      workplace, internship, appraisal, ctc, payroll, absconding, joining, istifa, intern, overtime,
      working hours, dismissal, relieving, bond, increment letter, trainee, apprentice, mnc,
      infosys, wipro, tcs, accenture, cognizant, duty hours, notice pay, demoted, onboarding,
      rejoin, exit interview, team lead, hr policy, night shift, naukari, nokari, tankhwa, tanakha,
      selary, chutti, maid, domestic help, security guard, contractual, outsourced, इस्तीफा,
      त्यागपत्र, सेवा समाप्त, ड्यूटी, नोकरी, नौकरियां, रिजाइन, टर्मिनेट, नोटिस पीरियड, बोनस,
      ओवरटाइम, छुट्टी, आउटसोर्स, ईएसआई`,
    weak: `${EMPLOYER}, work, quit, training, leave, colleague, shift, kaam, काम`,
    situations: [
      [`${PAY}, pay`, `${NOT_RETURNING}, deducted, cut, delay, due, months, mahine, महीने, काट`],
      [
        EMPLOYER,
        `
          ${EXPULSION}, resign, quit, left job, terminated, fired, firing, removed, bond, joining,
          relieving, leave, training, working hours, worked, chutti, hata diya, serve, intern,
          abusive, छुट्टी, हटा दिया, हटा`,
      ],
      [`${EMPLOYER}, malik, thekedar, मालिक, ठेकेदार`, PAY],
      [
        `employer, boss, manager, hr, supervisor, workplace, old company, previous company, बॉस`,
        `${HARASSMENT}, ${THREAT}, ${NOT_RETURNING}, certificate, sexual harassment`,
      ],
      [
        `at work, on duty, factory, worker, फैक्ट्री, ड्यूटी`,
        `${DEATH}, injured, injury, accident, chot, cut, lost hand, machine, चोट, मशीन`,
      ],
      [
        `${EMPLOYER}, malik, thekedar, owner, मालिक, ठेकेदार`,
        `${MONEY}, hisab, हिसाब`,
        `kaam, work, काम`,
      ],
      [
        `school, college, hospital, hotel, shop, स्कूल, कॉलेज`,
        `teacher, staff, nurse, worked, working, टीचर`,
        `${NOT_RETURNING}, ${EXPULSION}, removed`,
      ],
      [`malik, thekedar, मालिक, सेठ, ठेकेदार`, `${EXPULSION}, hisab, hata diya, हिसाब, हटा`],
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
      ssc, medically unfit, samvida, direct recruitment, study leave, service book, service rules,
      charge memo, adverse remarks, old pension, anganwadi, shikshamitra, guest teacher,
      character verification, attestation form, cat tribunal, pension, vrs, gpf, transfer order,
      tabadla, jagah naukri, barkhast, barkhastagi, retirement benefits, retiral, excess pay,
      excess payment, seva nivrit, padonnati, varishthata, vibhagiya, mritak ashrit, niyukti,
      transfer policy, mutual transfer, notional increment, sealed cover, vigilance clearance,
      last pay, ppo, police constable, agniveer, home guard, gramin dak sevak, gds, rrb, ibps, tet,
      ctet, kvs, document verification, सरकारी नौकरी, सरकारी कर्मचारी, सरकारी सेवा, राजकीय सेवा,
      शासकीय सेवा, अनुकंपा, अनुकम्पा, मृतक आश्रित, निलंबित, निलंबन, निलम्बित, विभागीय, पदोन्नति,
      वरिष्ठता, नियमितीकरण, वेतनमान, पारिवारिक पेंशन, आंगनवाड़ी, आंगनबाड़ी, शिक्षामित्र,
      अतिथि शिक्षक, सेवा पुस्तिका, वेतन वृद्धि, वेतनवृद्धि, चरित्र सत्यापन, दैनिक वेतन भोगी, पेंशन,
      तबादला, जगह नौकरी, प्रमोशन, बर्खास्त, रिटायरमेंट, सस्पेंड, ट्रांसफर आदेश, चयनित वेतनमान,
      प्रतिनियुक्ति, परिवीक्षा, अग्निवीर, होमगार्ड`,
    strong: `
      suspension, suspended, promotion, increment, retirement, recruitment, psu, army, navy,
      air force, crpf, bsf, cisf, posting, reinstatement, bharti, assistant professor, lecturer,
      cadre, roster, merit list, waiting list, vacancy, dopt, nps, superannuation, selected,
      retired, vibhag, fauj, soldier, jawan, sainik, sipahi, clerk, postman, bank officer,
      public servant, show cause, भर्ती, स्थानांतरण, नियुक्ति, सेवानिवृत्त, सेवानिवृत्ति, रिटायर,
      संविदा, सेना, चयन, अध्यापक, शिक्षक, विभाग, फौज, सैनिक, सिपाही, लिपिक, सिलेक्शन, जॉइनिंग`,
    weak: `${GOVERNMENT}, transfer, inquiry, enquiry, officer, teacher, post, पद`,
    situations: [
      [
        GOVERNMENT,
        `
          ${JOB}, ${PAY}, pension, promotion, suspended, dismissed, retired, posting, appointment,
          working, contractual, teacher, पेंशन, नियुक्ति, शिक्षक, कार्यरत, अध्यापक`,
      ],
      [`pension, पेंशन`, `${NOT_RETURNING}, stopped, arrears, retired, band, बंद`],
      [
        `government job, govt job, sarkari naukri, सरकारी नौकरी`,
        `case, fir, verification, eligible, केस, मुकदमा`,
      ],
      [`pension, पेंशन`, `daughter, widow, wife, eligible, beti, बेटी, पुत्री, विधवा, पत्नी`],
      [
        `selected, selection, exam, चयन, सिलेक्शन, परीक्षा`,
        `joining, appointment, post, जॉइनिंग, नियुक्ति, पद`,
      ],
    ],
  },
} satisfies TermsByTopic;
