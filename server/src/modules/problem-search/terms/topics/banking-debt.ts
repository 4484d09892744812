import { BANK } from '../concepts/organisations.js';
import { FRIEND } from '../concepts/people.js';
import { JEWELLERY, LOAN, MONEY, VEHICLE } from '../concepts/things.js';
import { HARASSMENT, NEGATION, THREAT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const BANKING_DEBT_TERMS: WeightedTerms = {
  decisive: `
    13 2 notice, 13 4, arc, asset reconstruction, auction purchaser, auto debit, balance transfer,
    bank auction, banking ombudsman, bnpl, business loan, car loan, card bill, card dues,
    card outstanding, cersai, chargeback, cibil, cibil score, co applicant, co borrower,
    collection agent, credit history, credit report, credit score, credit society, crif,
    crop loan, daily interest, debt recovery, defaulter, drat, drt, e auction, e mandate,
    education loan, equitable mortgage, experian, finance wale, floating rate, foreclosure,
    gold loan, guarantor, hypothecation, instant loan, kandhu vatti, karj mafi, kcc, kreditbee,
    lazypay, loan account, loan against property, loan agent, loan app, loan closure,
    loan default, loan recovery, loan restructuring, loan sanction, loan settlement, loan shark,
    loan waiver, loan wale, meter byaj, microfinance, minimum balance, minimum due, money lender,
    moneylender, moneyview, moratorium, mortgage loan, mpokket, mudra loan, navi app,
    nidhi company, no dues certificate, npa, ots, overdraft, pawnbroker, pay later, payday loan,
    pledged gold, possession notice, pre closure, preclosure, prepayment, private finance,
    private lender, rbi ombudsman, recovery agent, recovery calls, recovery certificate,
    recovery guys, recovery officer, recovery people, recovery wale, reserve price,
    reverse mortgage, sahara refund, sahukar, samuh loan, sarfaesi, sarfesi, second charge,
    securitisation, self help group, shg, slice card, sudkhor, symbolic possession, top up loan,
    tractor loan, vasuli agent, vasuli wale, vehicle loan, wilful defaulter, write off,
    written off, zestmoney, ऋण माफी, ऋण वसूली, एनपीए, कर्ज माफी, केसीसी, गारंटर, गोल्ड लोन,
    चक्रवृद्धि, डिफॉल्टर, पर्सनल लोन, फाइनेंस वाले, बैंक लोकपाल, बैंक लोन, माइक्रोफाइनेंस,
    मुद्रा लोन, रिकवरी एजेंट, रिकवरी वाले, लोन ऐप, लोन वाले, वसूली एजेंट, वसूली वाले, सरफेसी,
    सहकारी बैंक, साहूकार, सिबिल, सूदखोर, स्वयं सहायता`,
  strong: `
    auction, bank loan, bank wale, banking, chit fund, cooperative bank, credit card, emi, emis,
    home loan, housing loan, karja, karz, kisht, kist, kiste, kisten, kurki, loan, nbfc,
    personal loan, ईएमआई, ऋण, कर्ज, किश्त, किश्तें, किस्त, किस्तें, कुर्की, क्रेडिट कार्ड,
    बैंक वाले, लोन, होम लोन`,
  moderate: `
    ${BANK}, atm, bank account, bank manager, bounce charges, branch, byaj, chit, collateral,
    current account, debt, debts, defaulted, demand draft, deposit scheme, depositor, disbursed,
    dormant, ecs, fd, fema, finance, finance firm, fixed deposit, girvi, imps, interest,
    interest rate, joint account, karzdar, late fee, lender, locker, lon, mooldhan, mortgage,
    mortgaged, mutual funds, nach, neft, nilam, nilami, nsc, one time settlement, overdue, pacl,
    passbook, pawn, pawned, peerless, penal interest, physical possession, pledge,
    post office savings, ppf, principal amount, processing fee, rbi, recurring deposit, repay,
    repayment, repossessed, rtgs, sahara, samuh, sanction letter, savings account, sood,
    stand guarantee, stood guarantee, vasuli, wrong account, एफडी, कर्जदार, खाताधारक, गिरवी,
    चिट फंड, चिटफंड, जमाकर्ता, नीलाम, नीलामी, पासबुक, बंधक, ब्याज, मूलधन, रिकवरी, वसूली, शाखा,
    समूह, सहारा, सहारा इंडिया, सूद`,
  weak: `
    account, borrower, card, deposits, dues, guarantee, instalment, khata, kyc, outstanding, owe,
    recovery, settlement, surety, खाता`,
  contrary: FRIEND,
  situations: [
    [
      BANK,
      `
        ${LOAN}, auction, blocked, charges, closed, debited, deducted, deposits, fd, hold,
        interest, kaat, kagaz, locker, mortgage, nilami, noc, notice, original documents, papers,
        possession, repay, rok, seized, wrong account, एफडी, कागज, काट, नीलामी, नोटिस, रोक`,
    ],
    [
      LOAN,
      `
        ${HARASSMENT}, ${NEGATION}, ${THREAT}, agents, bhar, chuka, close, default, interest,
        missed, overdue, pay off, repay, settle, settlement, waiver, चुका, डूब, भर`,
    ],
    [VEHICLE, `${LOAN}, finance, finance company, financer, financier, repossessed, फाइनेंस`],
    [
      `agents, collection, recovery, vasuli, एजेंट, वसूली`,
      `calling, come home, ghar aa, visiting, घर आ, फोन`,
      `${LOAN}, contacts, dues, payment, relative`,
    ],
    [`atm, एटीएम`, `${NEGATION}, debited, failed, kat, nikle, कट`],
    [
      BANK,
      `${JEWELLERY}, ${MONEY}`,
      `bina, nahi de, not giving, not releasing, sell, take, without, नहीं दे, बिना`,
    ],
    [
      `${MONEY}, transfer, transferred`,
      `
        by mistake, galat khata, galti se, wrong account, wrong number, wrong person, गलत खाता,
        गलती से`,
    ],
    [BANK, `${HARASSMENT}, ${THREAT}, agents, calling, settlement`],
    [VEHICLE, `kheench, towed away, utha le, उठा ले, खींच`, `${MONEY}, kist, notice, किस्त, नोटिस`],
    [`card`, `annual fee, limit, outstanding, overdue, unpaid`],
  ],
};
