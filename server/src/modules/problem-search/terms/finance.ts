import { BANK, HARASSMENT, THREAT, VEHICLE } from './concepts.js';
import type { TermsByTopic } from './types.js';

export const FINANCE_TERMS = {
  'cheque-dishonour': {
    decisive: `
      cheque bounce, check bounce, bounced cheque, bounced check, cheque dishonour, dishonour,
      dishonor, dishonoured, cheque case, cheque returned, blank cheque, blank check,
      security cheque, post dated, postdated, pdc, insufficient funds, funds insufficient,
      stop payment, return memo, 138, ni act, negotiable instruments, chek bounce, chek bauns,
      चेक, चैक, बाउंस, अनादरण, अनादरित, परक्राम्य`,
    strong: `cheque, cheq, chq, chek, bounce, drawer, payee`,
    situations: [
      [
        `cheque, check, cheq, chq, chek, चेक, चैक`,
        `bounce, misuse, not cleared, signature mismatch, account closed, presented, bauns, बाउंस`,
      ],
      [`cheque, chek, चेक, चैक`, `gave, given, issued, used, notice, case, diya, दिया, नोटिस`],
      [
        `cheque bounce, check bounce, bounced cheque, 138, ni act`,
        `case, notice, warrant, bail, accused, summons, loan, complainant, convicted`,
      ],
    ],
  },
  'banking-debt': {
    decisive: `
      banking, personal loan, home loan, housing loan, car loan, gold loan, education loan,
      business loan, vehicle loan, bank loan, loan app, loan default, loan settlement,
      credit card, emi, cibil, credit score, recovery agent, collection agent, sarfaesi, sarfesi,
      drt, debt recovery, npa, one time settlement, ots, foreclosure, moratorium, nbfc,
      bank auction, guarantor, co borrower, defaulter, overdraft, moneylender, money lender,
      microfinance, hypothecation, kcc, sahukar, kist, kisht, लोन, ऋण, किस्त, किश्त, ईएमआई,
      क्रेडिट कार्ड, सिबिल, गारंटर, साहूकार, सूदखोर, रिकवरी एजेंट`,
    strong: `${BANK},
      loan, debt, mortgage, rbi, fixed deposit, fd, locker, bank account, interest rate, chit fund,
      atm, neft, ecs, nach, karz, karja, byaj, girvi, कर्ज, ब्याज, गिरवी, बंधक`,
    weak: `account, interest, auction, borrower, repay, instalment, outstanding, kyc, nilami, नीलामी`,
    situations: [
      [
        BANK,
        `loan, auction, notice, charges, deducted, debited, blocked, closed, interest, mortgage,
        original documents, wrong account, nilami, नीलामी, नोटिस`,
      ],
      [
        `loan, debt, karz, karja, कर्ज`,
        `${HARASSMENT}, ${THREAT}, unable to pay, cannot pay, cant pay, default, agents, missed,
        overdue, settle, chuka, चुका`,
      ],
      [VEHICLE, `repossessed, finance, financer, finance company, फाइनेंस`],
    ],
  },
  insolvency: {
    decisive: `
      insolvency, insolvent, bankrupt, bankruptcy, ibc, nclt, nclat, cirp, liquidation, liquidator,
      resolution professional, resolution plan, irp, operational creditor, financial creditor,
      committee of creditors, winding up, wound up, diwaliya, diwalia, दिवालिया, दिवाला, परिसमापन,
      एनसीएलटी`,
    strong: `creditor, lenadar, लेनदार`,
    situations: [
      [
        `insolvency, insolvent, bankrupt, bankruptcy, nclt, liquidation, diwaliya, दिवालिया`,
        `file, declare, claim, petition, company, debt, loan, builder, went, gone, ghoshit, घोषित`,
      ],
    ],
  },
  tax: {
    decisive: `
      tax, taxable, taxation, income tax, property tax, house tax, service tax, gift tax, road tax,
      itr, tds, gst, gstr, gstin, igst, cgst, vat, capital gains, ltcg, stcg, 54f, 54ec, 80c, 26as,
      form 16, input credit, itc, e way bill, eway bill, assessing officer, assessment year, itat,
      customs duty, import duty, excise duty, it return, it department, aaykar, aykar, टैक्स, आयकर,
      इनकम टैक्स, जीएसटी, टीडीएस, गृहकर, संपत्ति कर, सीमा शुल्क`,
    strong: `customs, pan card, scrutiny, assessment, exemption, indexation, black money, पैन कार्ड`,
    weak: `income, deduction, audit, invoice, turnover, penalty`,
    situations: [
      [
        `tax, income tax, gst, tds, itr, capital gains, टैक्स, आयकर, जीएसटी`,
        `notice, refund, demand, pay, paid, file, save, implications, liability, applicable,
        exemption, registration, sale, sell, sold, gift, नोटिस, रिफंड`,
      ],
    ],
  },
} satisfies TermsByTopic;
