import { DEMAND } from '../concepts/actions.js';
import { BANK, SOCIETY } from '../concepts/organisations.js';
import { FRIEND } from '../concepts/people.js';
import { DOCUMENT, JEWELLERY, LOAN, MONEY, VEHICLE } from '../concepts/things.js';
import { FRAUD, HARASSMENT, NEGATION, NOT_RETURNING, THREAT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const BANKING_DEBT_TERMS: WeightedTerms = {
  decisive: `
    13 2, 13 2 notice, 13 4, arc, asset reconstruction, auction notice, auction purchaser,
    auto debit, balance transfer, bank auction, bank recovery, banking ombudsman, bnpl,
    business loan, byaj wale, car loan, card bill, card dues, card outstanding, cash credit,
    cc limit, cersai, chargeback, cibil, cibil score, civil score, co applicant, co borrower,
    co signer, collection agent, credit card bill, credit card dues, credit history, credit report,
    credit score, credit society, crif, crop loan, daily interest, debt recovery, debt trap,
    defaulter, drat, drt, e auction, e mandate, education loan, emi bounce, emi default,
    equitable mortgage, experian, finance wale, floating rate, foreclosure, gold auction,
    gold loan, guarantor, hypothecation, instant loan, kandhu vatti, karj mafi, kcc, kisan credit,
    kreditbee, lazypay, loan account, loan against property, loan agent, loan app, loan closure,
    loan default, loan maaf, loan mafi, loan noc, loan recovery, loan restructuring, loan sanction,
    loan settlement, loan shark, loan tenure, loan waiver, loan wale, meter byaj, microfinance,
    minimum balance, minimum due, money lender, moneylender, moneyview, mortgage loan, mpokket,
    mudra loan, navi app, nidhi company, no dues certificate, npa, one time settlement, ots,
    overdraft, pawnbroker, payday loan, pledged gold, possession notice, pre closure, preclosure,
    prepayment, private finance, private lender, rbi ombudsman, recovery agency, recovery agent,
    recovery calls, recovery certificate, recovery goons, recovery guys, recovery officer,
    recovery people, recovery wale, repossession, reserve price, reverse mortgage, sahara refund,
    sahukar, samuh loan, sarfaesi, sarfaresi, sarfasi, sarfeasi, sarfesi, second charge,
    securitisation, self help group, shg, sibil, slice card, sudkhor, symbolic possession,
    top up loan, tractor loan, vasuli agent, vasuli wale, vehicle loan, wilful defaulter,
    write off, zestmoney, ऋण माफी, ऋण वसूली, एनपीए, कर्ज माफी, कर्ज वसूली, किसान क्रेडिट, केसीसी,
    गारंटर, गोल्ड लोन, चक्रवृद्धि, डिफॉल्टर, पर्सनल लोन, फाइनेंस वाले, बैंक नीलामी, बैंक लोकपाल,
    बैंक लोन, बैंक वसूली, ब्याज वाले, माइक्रोफाइनेंस, मुद्रा लोन, रिकवरी एजेंट, रिकवरी वाले,
    लोन ऐप, लोन माफ, लोन वाले, लोन सेटलमेंट, वसूली एजेंट, वसूली वाले, समूह लोन, सरफेसी,
    सहकारी बैंक, साहूकार, सिबिल, सिविल स्कोर, सूदखोर, सूदखोरी, स्वयं सहायता`,
  strong: `
    auction, bank charges, bank loan, bank locker, bank manager, bank wale, banking, chit fund,
    collateral, cooperative bank, credit card, emi, girvi, home loan, housing loan, karja, karz,
    kisht, kist, kiste, kisten, kurki, loan, missed payments, moratorium, nbfc, personal loan,
    sahara india, settlement letter, ईएमआई, ऋण, कर्ज, किश्त, किस्त, कुर्की, क्रेडिट कार्ड, गिरवी,
    बैंक वाले, लोन, सहारा इंडिया, होम लोन`,
  moderate: `
    ${BANK}, atm, bank account, bank statement, bounce charges, branch, byaj, cash withdrawal,
    chit, cred, current account, daily collection, dakghar, debt, debts, defaulted, demand draft,
    deposit scheme, depositor, disbursed, dormant, ecs, failed transaction, fd, fema, finance,
    fixed deposit, forex card, imps, interest, interest rate, inward remittance, jama paisa,
    joint account, karzdar, late fee, locker, lon, mooldhan, mortgage, mortgaged, mutual funds,
    nach, neft, nilam, nilami, nsc, ombudsman, overdue, pacl, passbook, pawn, pawned, pay later,
    peerless, penal interest, physical possession, pigmy, pledge, post office agent,
    post office savings, ppf, principal amount, processing fee, rate of interest, rbi, rd,
    recurring deposit, repay, repayment, repossessed, rtgs, sahara, samuh, sanction letter,
    savings account, sood, stand guarantee, standing instruction, stood guarantee, tenure, vasuli,
    wrong account, आरडी, एफडी, कर्जदार, खाताधारक, चिट फंड, चिटफंड, जमा पैसा, जमाकर्ता, टका, डाकघर,
    नीलाम, नीलामी, पासबुक, पोस्ट ऑफिस, बंधक, बैंक मैनेजर, ब्याज, मूलधन, मैच्योर, रिकवरी, लॉकर,
    वसूली, शाखा, समूह, सहारा, सूद`,
  weak: `
    account, agents, bakaya, balance, borrower, card, charges, chuka, debited, deducted, deposit,
    deposits, dues, gold, guarantee, instalment, jama, khata, kyc, limit, outstanding, owe,
    pay off, penalty, recovery, sanction, savings, settlement, sona, statement, surety,
    transaction, withdraw, खाता, गारंटी, चुका, जमा, बकाया, बचत, बैलेंस, सोना`,
  contrary: FRIEND,
  situations: [
    [
      BANK,
      `
        ${DEMAND}, ${DOCUMENT}, ${LOAN}, account, auction, blocked, charges, closed, debited,
        deducted, deposits, fd, guarantee, guarantor, hold, interest, kaat, kyc, locker, nilami,
        noc, notice, original documents, passbook, possession, repay, rok, sealed, seized, tenure,
        title deed, wrong account, एफडी, काट, खाता, गारंटी, जमानतदार, नीलामी, नोटिस, रोक`,
    ],
    [
      LOAN,
      `
        ${FRAUD}, ${HARASSMENT}, ${NEGATION}, ${THREAT}, agents, bhar, bounce, burden, cant pay,
        chuka, close, closure, default, guarantee, interest, missed, noc, notice, outstanding,
        overdue, pay off, recovery, repay, settle, settlement, waiver, गारंटी, चुका, डूब, नोटिस,
        बकाया, भर, माफ, वसूली`,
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
    [
      `byaj, interest, sood, ब्याज, सूद`,
      `${HARASSMENT}, ${THREAT}, double, high, jyada, per month, percent, ज्यादा, प्रतिशत`,
    ],
    [
      BANK,
      `gum, kho, lost, misplaced, not returning, खो, गुम`,
      `${DOCUMENT}, registry, sale deed, title deed, रजिस्ट्री`,
    ],
    [BANK, `${DEMAND}, notice, नोटिस`, `gawah, guarantee, surety, zamanat, गारंटी, जमानत`],
    [
      `${SOCIETY}, chit fund, company, pacl, post office, sahara, कंपनी, चिटफंड, डाकघर, सहारा`,
      `deposits, fd, invested, jama paisa, rd, आरडी, एफडी, जमा पैसा`,
      NOT_RETURNING,
    ],
    [
      `calling, messaging, phone kar, फोन कर`,
      `boss, contacts, office, relative, rishtedar, रिश्तेदार`,
      `${LOAN}, dues`,
    ],
    [LOAN, `in name, naam par, naam se, on documents, नाम पर, नाम से`],
    [`bank locker, locker, लॉकर`, `chori, gayab, missing, theft, गायब, चोरी`],
    [`chit fund, credit society, pacl, sahara, चिटफंड, सहारा`, MONEY],
  ],
};
