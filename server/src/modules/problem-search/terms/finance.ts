import { BANK, HARASSMENT, MONEY, THREAT, VEHICLE } from './concepts.js';
import type { TermsByTopic } from './types.js';

export const FINANCE_TERMS = {
  'cheque-dishonour': {
    decisive: `
      cheque bounce, check bounce, bounced cheque, bounced check, cheque dishonour, dishonour,
      dishonor, dishonoured, cheque case, cheque returned, blank cheque, blank check,
      security cheque, post dated, postdated, pdc, insufficient funds, funds insufficient,
      stop payment, return memo, 138, ni act, negotiable instruments, chek bounce, chek bauns, चेक,
      चैक, बाउंस, अनादरण, अनादरित, परक्राम्य`,
    strong: `cheque, cheq, chq, chek, bounce, drawer, payee`,
    weak: `stale, signature`,
    situations: [
      [
        `cheque, check, cheq, chq, chek, चेक, चैक`,
        `
          bounce, misuse, not cleared, signature mismatch, account closed, presented, bauns, lagaya,
          laga diya, khate, balance, returned, unpaid, signed, बाउंस, लगाया`,
      ],
      [`cheque, chek, चेक, चैक`, `gave, given, issued, used, notice, case, diya, दिया, नोटिस`],
      [
        `cheque bounce, check bounce, bounced cheque, 138, ni act`,
        `case, notice, warrant, bail, accused, summons, loan, complainant, convicted`,
      ],
      [
        `cheque bounce, check bounce, bounced cheque, 138, ni act`,
        `${BANK}, home loan, personal loan, emi, builder, tenant, landlord, company, police`,
      ],
    ],
  },
  'banking-debt': {
    decisive: `
      banking, personal loan, home loan, housing loan, car loan, gold loan, education loan,
      business loan, vehicle loan, bank loan, loan app, loan default, loan settlement, credit card,
      emi, cibil, credit score, recovery agent, collection agent, sarfaesi, sarfesi, drt,
      debt recovery, npa, one time settlement, ots, foreclosure, moratorium, nbfc, bank auction,
      guarantor, co borrower, defaulter, overdraft, moneylender, money lender, microfinance,
      hypothecation, kcc, sahukar, kist, kisht, emis, credit report, loan account, loan recovery,
      wilful defaulter, banking ombudsman, bank wale, mudra loan, finance wale, kurki, kiste,
      kisten, loan waiver, karj mafi, pledged gold, minimum balance, no dues certificate,
      floating rate, prepayment, 13 2 notice, possession notice, kreditbee, moneyview, payday loan,
      pay later, credit history, written off, write off, experian, crif, sahara refund,
      nidhi company, credit society, cooperative bank, samuh loan, लोन, ऋण, किस्त, किश्त, ईएमआई,
      क्रेडिट कार्ड, सिबिल, गारंटर, साहूकार, सूदखोर, रिकवरी एजेंट, बैंक वाले, फाइनेंस वाले, कुर्की,
      किस्तें, कर्ज माफी, किश्तें, लोन ऐप, होम लोन, पर्सनल लोन, गोल्ड लोन, केसीसी, एनपीए, सरफेसी,
      ऋण वसूली, स्वयं सहायता`,
    strong: `
      ${BANK}, loan, debt, mortgage, rbi, fixed deposit, fd, locker, bank account, interest rate,
      chit fund, atm, neft, ecs, nach, karz, karja, byaj, girvi, surety, fema, nilam, nilami,
      auction, repay, mutual funds, lon, sahara, passbook, savings account, current account,
      dormant, overdue, bounce charges, processing fee, sanction letter, disbursed, collateral,
      pledge, repossessed, defaulted, karzdar, samuh, recurring deposit, कर्ज, ब्याज, गिरवी, बंधक,
      नीलाम, नीलामी, सहारा इंडिया, सहारा, पासबुक, कर्जदार, एफडी, चिटफंड, चिट फंड, समूह`,
    weak: `account, interest, borrower, instalment, outstanding, kyc`,
    situations: [
      [
        BANK,
        `
          loan, auction, notice, charges, deducted, debited, blocked, closed, interest, mortgage,
          original documents, wrong account, nilami, नीलामी, नोटिस`,
      ],
      [
        `loan, debt, karz, karja, कर्ज`,
        `
          ${HARASSMENT}, ${THREAT}, unable to pay, cannot pay, cant pay, default, agents, missed,
          overdue, settle, chuka, चुका`,
      ],
      [VEHICLE, `repossessed, finance, financer, finance company, फाइनेंस`],
      [
        `agents, agent, एजेंट`,
        `calling, coming home, visiting, ghar aa, फोन`,
        `dues, loan, payment, relative, contacts`,
      ],
      [`atm, एटीएम`, `not dispensed, nahi nikle, no cash, failed, debited, नहीं निकले`],
    ],
  },
  insolvency: {
    decisive: `
      insolvency, insolvent, bankrupt, bankruptcy, ibc, nclt, nclat, cirp, liquidation, liquidator,
      resolution professional, resolution plan, irp, operational creditor, financial creditor,
      committee of creditors, winding up, wound up, diwaliya, diwalia, declare myself broke,
      sick company, corporate debtor, personal guarantor, दिवालिया, दिवाला, परिसमापन, एनसीएलटी`,
    strong: `creditor, lenadar, लेनदार`,
    weak: `losses, liabilities`,
    situations: [
      [
        `insolvency, insolvent, bankrupt, bankruptcy, nclt, liquidation, diwaliya, दिवालिया`,
        `file, declare, claim, petition, company, debt, loan, builder, went, gone, ghoshit, घोषित`,
      ],
      [
        `company, business, कंपनी, व्यापार`,
        `losses, shut down, doob, ghata, closed down, डूब, घाटा`,
        `debt, creditor, cannot pay, unable to pay, karz, कर्ज, लेनदार`,
      ],
    ],
  },
  tax: {
    decisive: `
      tax, taxable, taxation, income tax, property tax, house tax, service tax, gift tax, road tax,
      itr, tds, gst, gstr, gstin, igst, cgst, vat, capital gains, ltcg, stcg, 54f, 54ec, 80c, 26as,
      form 16, input credit, itc, e way bill, eway bill, assessing officer, assessment year, itat,
      customs duty, import duty, excise duty, it return, it department, aaykar, aykar, 143 1,
      148 notice, section 148, cash deposit, advance tax, professional tax, dtaa, form 15ca, hra,
      faceless, टैक्स, आयकर, इनकम टैक्स, जीएसटी, टीडीएस, गृहकर, संपत्ति कर, सीमा शुल्क`,
    strong: `
      customs, pan card, scrutiny, assessment, exemption, indexation, black money, ais,
      chartered accountant, ca, return filing, file return, cash transaction, cash limit,
      remittance, hsn, पैन कार्ड, सीए, रिटर्न, आईटीआर`,
    weak: `income, deduction, audit, invoice, turnover, penalty`,
    situations: [
      [
        `tax, income tax, gst, tds, itr, capital gains, टैक्स, आयकर, जीएसटी`,
        `
          notice, refund, demand, pay, paid, file, save, implications, liability, applicable,
          exemption, registration, sale, sell, sold, gift, नोटिस, रिफंड`,
      ],
      [`show, declare, disclose, report`, `${MONEY}, income`, `return, government`],
    ],
  },
} satisfies TermsByTopic;
