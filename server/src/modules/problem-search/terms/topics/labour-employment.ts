import { CANCELLATION, DEATH, DEMAND, QUITTING } from '../concepts/actions.js';
import { EMPLOYER } from '../concepts/organisations.js';
import { OWNER, SPOUSE_OR_IN_LAWS } from '../concepts/people.js';
import { BODY_PART, JOB, LEGAL_CASE, MONEY, PAY } from '../concepts/things.js';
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

const GIG_PLATFORM = `
  blinkit, ola, rapido, swiggy, uber, urban company, zepto, zomato, उबर, ओला, जोमैटो, स्विगी`;

export const LABOUR_EMPLOYMENT_TERMS: WeightedTerms = {
  decisive: `
    absconding letter, appointment letter, back wages, background check, background verification,
    bandhua, bench period, bgv, bond break, bond period, bond tod, bonus act, casual leave,
    child labour, clawback, comp off, conciliation officer, construction worker,
    constructive dismissal, contract labour, creche, daily wage, delivery partner, dihadi,
    domestic enquiry, domestic worker, dual employment, earned leave, edli, employee compensation,
    employee rights, employment agreement, employment bond, employment contract, employment gap,
    employment law, employment lawyer, epf claim, epfo, eps, equal pay, esi, esic, ex gratia,
    exit clearance, exit formalities, experiance letter, experience certificate, experience letter,
    f and f, f f settlement, factories act, fake experience, final settlement, fixed term, fnf,
    forced resignation, forced to resign, form 13, form 19, full and final, garden leave,
    gig worker, higher pension, icc complaint, industrial court, industrial dispute,
    industrial tribunal, internal committee, job se nikal, job termination, joining bonus,
    joining date, kaam karaya, kaam karwa, kaam se hata, kaam se nikal, kamgar, labor court,
    labour card, labour commissioner, labour court, labour department, labour inspector,
    labour law, labour office, labour officer, labour vibhag, laid off, last working day, lay off,
    layoff, leave encashment, lebar court, lockout, loss of pay, manpower agency,
    maternity benefit, maternity leave, minimum wages, moonlighting, naukri se hata,
    naukri se nikal, no poach, non compete, non solicitation, notice buyout, notice pay,
    notice period, notice recovery, offer cancelled, offer letter, offer rescinded, offer revoked,
    offer withdrawn, paid holiday, paternity leave, payment of wages, pending salary,
    performance improvement, pf account, pf claim, pf office, pf withdrawal, pip, posh,
    private naukri, privilege leave, put papers, reference check, relieving letter,
    relieving order, relocation bonus, resignation letter, resignation not accepted,
    retention bonus, retrenchment, sabbatical, salary due, salary pending, serve notice,
    service bond, service certificate, service letter, severance, shops and establishment, shram,
    shram vibhag, sick leave, sign on bonus, standing orders, termination letter,
    termination notice, third party payroll, toxic workplace, trade union, training bond,
    training cost, uan, unfair dismissal, unpaid salary, unpaid wages, variable pay, wage theft,
    warning letter, weekly off, work culture, workman, workmen, workmen compensation,
    workplace harassment, wrongful termination, अनुभव पत्र, अनुभव प्रमाण, ईपीएफ, ऑफर लेटर,
    काम करवा, काम कराया, काम से निकाल, काम से हटा, कामगार, ग्रेच्युटी, छंटनी, जॉब से निकाल,
    तालाबंदी, दिहाड़ी, नियोक्ता, नियोजक, नोटिस पीरियड, नौकरी से निकाल, नौकरी से हटा,
    न्यूनतम मजदूरी, प्राइवेट नौकरी, फुल एंड फाइनल, बंधुआ, भविष्य निधि, मातृत्व, रिजाइन, रिलीविंग,
    लेबर, लेबर कोर्ट, श्रम, श्रमिक`,
  strong: `
    appraisal, asked to leave, bhatta malik, boss, buyout, co worker, contract staff,
    contract worker, coworker, domestic help, employer, epf, ex boss, ex employee, ex employer,
    exit letter, factory malik, fired, former employee, gratuity, hr, intern, internship, istifa,
    labor, labour, late mark, low rating, lpa, majdur, maternity, night shift, non performance,
    overtime, pagar, pay cut, payslip, performance rating, pf, poor performance, previous employer,
    private job, probation, provident fund, put down papers, relieving, resign, resignation,
    sacked, salary cut, salary slip, stipend, theka karmchari, ugc scale, underperformance,
    underperformer, इस्तीफा, एचआर, ओवरटाइम, ठेका कर्मचारी, ठेका मजदूर, पगार, पीएफ, फैक्ट्री मालिक,
    भट्ठा मालिक, मजदूर`,
  moderate: `
    ${JOB}, ${PAY}, absconding, absenteeism, accenture, access revoked, apprentice, attrition,
    bench, berojgar, biometric, blue collar, bond amount, bpo, buy out, call centre,
    campus placement, capgemini, ceo, chowkidar, chutti, cognizant, company laptop, concentrix,
    contract employee, contractual, current company, cv, deloitte, demoted, designation, dismissal,
    downsizing, duty hours, employee bond, exit interview, exit process, factory me, fresher,
    furloughed, genpact, hajri, half day, hartal, hcl, helper, hexaware, hike, holiday,
    housekeeping, hr policy, ibm, increment letter, infosys, interview, it company, job loss,
    job offer, jobless, joining, kaam chhod, kaam kar, kaam par, kaam se, kamwali, karigar, kra,
    labourer, late coming, login hours, lost job, ltimindtree, lunch break, lwd, maid, manager,
    manpower, mat aa, mgnrega, mnc, mphasis, munim, naukar, naukrani, new company, nrega, off roll,
    office politics, office timing, old company, on roll, onboarding, onsite, outsourced, overpaid,
    padhata, padhati, pay slip, payroll, performance review, placement agency, present company,
    previous company, private school teacher, private teacher, purani company, quit, receptionist,
    recruiter, redundancy, rejoin, reporting manager, restructuring, resume, rider, rozi roti,
    safai karmi, salesman, security guard, seth, shift allowance, shift timing, software engineer,
    staffing, tcs, teaching job, team lead, team leader, tech mahindra, teleperformance,
    terminated, termination, timesheet, tl, trainee, unemployed, union, waiter, week off, wfh,
    wipro, work from home, work from office, work pressure, working hours, workload, workplace,
    अवकाश, आउटसोर्स, ईएसआई, कर्मचारियों, काम कर, काम छोड़, काम पर, काम से, कामवाली, कारीगर, गार्ड,
    चौकीदार, छुट्टियां, छुट्टी, टर्मिनेट, त्यागपत्र, नरेगा, नौकर, नौकरानी, नौकरियां, पढ़ाता,
    पढ़ाती, पिछली कंपनी, पुरानी कंपनी, फैक्ट्री में, बेरोजगार, बॉन्ड, बॉस, बोनस, मत आ, मनरेगा,
    मुनीम, मैनेजर, यूनियन, रोजी रोटी, शिफ्ट, सफाई कर्मचारी, सफाई कर्मी, सफाईकर्मी, सुपरवाइजर, सेठ,
    सेवा समाप्त, हड़ताल, हाजरी, हाजिरी, हेल्पर`,
  weak: `
    ${EMPLOYER}, absent, attendance, bond, career, colleague, cook, dismissed, duty, experience,
    factory, gair hajir, ghante, hata, hired, hisab, hours, id card, join, kaam, karkhana, leave,
    maalik, mehnat, offer, performance, permanent, position, project, release, removed, role,
    saturday, shift, strike, sunday, targets, teacher, team, temporary, thekedar, training, unpaid,
    weekend, work, worked, working, अनुपस्थित, काम, कारखाना, घंटे, ठेकेदार, प्राइवेट, फैक्ट्री,
    मालिक, मेहनत, हटा, हिसाब`,
  contrary: SPOUSE_OR_IN_LAWS,
  situations: [
    [GIG_PLATFORM, `${PAY}, earnings, incentive, incentives, not paying, payout`],
    [GIG_PLATFORM, `id, आईडी`, `band, blocked, deactivated, suspended, terminated, बंद, ब्लॉक`],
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
        ${EXPULSION}, ${QUITTING}, absent, bond, chutti, demoted, dismissed, fired, firing, hata,
        holiday, intern, laid, leave, left, notice period, offer, pregnant, probation, relieving,
        relocate, removed, revoked, suspended, terminated, training, warning, without notice,
        working hours, छुट्टी, हटा`,
    ],
    [
      `${EMPLOYER}, ${OWNER}, college, hospital, school, thekedar, ठेकेदार`,
      `${PAY}, gratuity, pf, पीएफ`,
    ],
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
    [
      EMPLOYER,
      `
        certificates, degree, marksheet, original certificates, original documents, originals,
        मार्कशीट, सर्टिफिकेट`,
      `${NOT_RETURNING}, rakh, रख`,
    ],
    [EMPLOYER, QUITTING, `${DEMAND}, ${LEGAL_CASE}, ${MONEY}, ${THREAT}, penalty, recovery`],
    [`joining, offer, onboarding, ऑफर, जॉइनिंग`, `${CANCELLATION}, delayed, postponed, withdrawn`],
    [
      `aane se mana, dont come, mat aa, not to come, stop coming, आने से मना, मत आ`,
      `duty, from tomorrow, kaam par, kal se, to office, to work, कल से, काम पर, ड्यूटी`,
    ],
    [
      EMPLOYER,
      `access, entry, gate, id, login, punching, आईडी, गेट`,
      `band, blocked, deactivated, disabled, revoked, rok, बंद, रोक`,
    ],
    [EMPLOYER, `not paying me, not paying staff, not paying us, stopped paying`],
    [
      `
        private college, private hospital, private school, निजी स्कूल, प्राइवेट अस्पताल,
        प्राइवेट स्कूल`,
      `${PAY}, not paying`,
    ],
    [
      `original certificates, original degree, original documents, original marksheet, originals`,
      `deposited, jama, rakh, submitted, जमा, रख`,
      `${JOB}, bond, joining, nurse, teacher`,
    ],
    [
      `boss, malik, sahab, seth, thekedar, ठेकेदार, मालिक, साहब, सेठ`,
      `mahine, months, महीने`,
      `not paying, paise nahi, पैसे नहीं`,
    ],
  ],
};
