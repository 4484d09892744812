import { DEATH, DEMAND, QUITTING } from '../concepts/actions.js';
import { EMPLOYER } from '../concepts/organisations.js';
import { OWNER, SPOUSE_OR_IN_LAWS } from '../concepts/people.js';
import { BODY_PART, JOB, MONEY, PAY } from '../concepts/things.js';
import {
  EXPULSION,
  HARASSMENT,
  INJURY,
  NEGATION,
  NOT_RETURNING,
  SEXUAL_MISCONDUCT,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const LABOUR_EMPLOYMENT_TERMS: WeightedTerms = {
  decisive: `
    absconding letter, appointment letter, background check, background verification, bandhua,
    bgv, bond period, bonus act, casual leave, child labour, clawback, comp off,
    conciliation officer, construction worker, constructive dismissal, contract labour, creche,
    daily wage, delivery partner, dihadi, domestic enquiry, domestic worker, dual employment,
    earned leave, edli, employee compensation, employment agreement, employment bond,
    employment contract, employment gap, employment law, epfo, eps, equal pay, esi, esic,
    ex gratia, exit clearance, exit formalities, experience certificate, experience letter,
    factories act, fake experience, final settlement, fixed term, fnf, forced resignation,
    forced to resign, form 13, form 19, full and final, garden leave, gig worker, higher pension,
    icc complaint, industrial court, industrial dispute, industrial tribunal, internal committee,
    job se nikal, joining bonus, joining date, kaam karaya, kaam karwa, kaam se nikal, kamgar,
    labour card, labour commissioner, labour court, labour inspector, labour officer, laid off,
    last working day, lay off, layoff, leave encashment, lockout, loss of pay, manpower agency,
    minimum wages, moonlighting, naukri se nikal, no poach, non compete, non solicitation,
    notice buyout, notice period, notice recovery, offer cancelled, offer letter, offer rescinded,
    offer revoked, offer withdrawn, paid holiday, paternity leave, payment of wages,
    pending salary, performance improvement, pip, posh, private naukri, privilege leave,
    put papers, reference check, relieving letter, relieving order, relocation bonus,
    resignation letter, resignation not accepted, retention bonus, retrenchment, sabbatical,
    salary due, salary pending, serve notice, service bond, service certificate, service letter,
    severance, shops and establishment, shram, shram vibhag, sick leave, sign on bonus,
    standing orders, termination letter, termination notice, third party payroll, toxic workplace,
    trade union, training bond, training cost, uan, unfair dismissal, unpaid salary, variable pay,
    warning letter, weekly off, work culture, workman, workmen, workmen compensation,
    workplace harassment, wrongful termination, अनुभव प्रमाण, ऑफर लेटर, काम करवा, काम कराया,
    काम से निकाल, कामगार, ग्रेच्युटी, ग्रेच्यूटी, छंटनी, तालाबंदी, दिहाड़ी, नियोक्ता, नियोजक,
    नौकरी से निकाल, न्यूनतम मजदूरी, प्राइवेट नौकरी, फुल एंड फाइनल, बंधुआ, भविष्य निधि, मातृत्व,
    रिलीविंग, लेबर, लेबर कोर्ट, श्रम, श्रमिक`,
  strong: `
    appraisal, asked to leave, boss, buyout, co worker, coworker, employer, epf, ex employee,
    fired, former employee, gratuity, hr, intern, internship, istifa, labor, labour, majdur,
    maternity, pagar, pay cut, payslip, previous employer, private job, probation, provident fund,
    relieving, resign, resignation, sacked, salary cut, salary slip, इस्तीफा, पगार, पीएफ, मजदूर`,
  moderate: `
    ${JOB}, ${PAY}, absconding, accenture, apprentice, bench, berojgar, biometric, bpo, buy out,
    call centre, campus placement, capgemini, ceo, chutti, cognizant, contractual, ctc,
    current company, deloitte, demoted, designation, dismissal, domestic help, downsizing,
    duty hours, employed, employment, exit interview, fresher, furloughed, hajri, hartal, hcl,
    helper, hike, holiday, housekeeping, hr policy, increment letter, infosys, interview,
    it company, job offer, jobless, joining, kaam chhod, kaam kar, kaam par, kaam se, labourer,
    manager, mgnrega, mnc, naukar, naukari, new company, night shift, nokari, notice pay, nrega,
    old company, onboarding, outsourced, overpaid, overtime, padhata, padhati, payroll, pf,
    present company, previous company, private school teacher, private teacher, purani company,
    quit, receptionist, recruiter, redundancy, rejoin, reporting manager, restructuring, rider,
    salesman, security guard, selary, seth, shift allowance, software engineer, tanakha, tankhwa,
    tcs, teaching job, team lead, team leader, tech mahindra, terminated, timesheet, trainee,
    unemployed, union, waiter, week off, wfh, wipro, work from office, working hours, workload,
    workplace, आउटसोर्स, ईएसआई, ओवरटाइम, काम कर, काम छोड़, काम पर, काम से, छुट्टी, टर्मिनेट,
    ड्यूटी, त्यागपत्र, नरेगा, नोकरी, नोटिस पीरियड, नौकर, नौकरियां, पढ़ाता, पढ़ाती, पिछली कंपनी,
    पुरानी कंपनी, बेरोजगार, बॉन्ड, बॉस, बोनस, मनरेगा, मेहनताना, मैनेजर, यूनियन, रिजाइन, शिफ्ट,
    सुपरवाइजर, सेठ, सेवा समाप्त, हड़ताल, हाजिरी`,
  weak: `
    ${EMPLOYER}, attendance, bond, career, colleague, cook, dismissed, duty, experience, hired,
    hours, join, kaam, leave, maid, offer, performance, project, release, role, saturday, seniors,
    shift, startup, strike, sunday, targets, teacher, training, weekend, work, worked, working,
    ऑफिस, काम`,
  contrary: SPOUSE_OR_IN_LAWS,
  situations: [
    [
      PAY,
      `
        ${NEGATION}, ${NOT_RETURNING}, cut, deducted, due, kaat, kam, less, mahine, months,
        reduced, कम, काट, महीने`,
    ],
    [`pay`, `${EMPLOYER}, ${JOB}, hours, work, worked`, `${NOT_RETURNING}, cut, extra, no extra`],
    [
      `${EMPLOYER}, ${JOB}`,
      `
        ${EXPULSION}, ${QUITTING}, bond, chutti, dismissed, fired, firing, hata, holiday, intern,
        leave, offer, pregnant, relieving, relocate, removed, terminated, training, working hours,
        छुट्टी, हटा`,
    ],
    [`${EMPLOYER}, ${OWNER}, hospital, school, thekedar, ठेकेदार`, `${PAY}, gratuity, pf, पीएफ`],
    [
      `
        at work, factory, kaam kar, labourer, machine, majdur, on duty, plant, worker, काम कर,
        ड्यूटी, फैक्ट्री, मजदूर, मशीन`,
      `${BODY_PART}, ${DEATH}, ${INJURY}, accident, current, करंट`,
    ],
    [
      `${EMPLOYER}, ${OWNER}, thekedar, ठेकेदार`,
      `${MONEY}, hisab, हिसाब`,
      `kaam, kaam kar, work, काम, काम कर`,
    ],
    [
      `college, hospital, hotel, school, shop, कॉलेज, स्कूल`,
      `junior, nurse, staff, teacher, worked, working, टीचर`,
      `${EXPULSION}, ${NOT_RETURNING}, removed`,
    ],
    [
      `duty, kaam, work, काम, ड्यूटी`,
      `chutti, ghante, holiday, hours, night, no break, saturday, sunday, weekend, घंटे, छुट्टी`,
    ],
    [
      `epf, gratuity, pf, provident fund, पीएफ`,
      `${NEGATION}, deducted, eligible, jama, nikal, transfer, withdraw, जमा, निकाल`,
    ],
    [`join, joining`, `another company, client, competitor, new company, rival`],
    [
      `kaam, kaam kar, काम, काम कर`,
      `mahine, saal, महीने, साल`,
      `${EXPULSION}, ${NOT_RETURNING}, hata, mat aa, मत आ, हटा`,
    ],
    [
      `notice, serve`,
      `2 months, 3 months, 30 days, 60 days, 90 days, three months, two months`,
      `buy out, company, early, only, release`,
    ],
    [
      `
        boss, employer, hr, manager, old company, previous company, previous employer, seniors,
        seth, supervisor, workplace, बॉस, मैनेजर, सेठ`,
      `
        ${DEMAND}, ${HARASSMENT}, ${NOT_RETURNING}, ${SEXUAL_MISCONDUCT}, ${THREAT}, certificate,
        daant, discrimination, डांट`,
    ],
    [
      `at office, at work, colleague, in office, office me, ऑफिस में, सहकर्मी`,
      `${HARASSMENT}, ${SEXUAL_MISCONDUCT}, discrimination`,
    ],
  ],
};
