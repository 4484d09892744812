import { SALE } from '../concepts/actions.js';
import { JEWELLERY, MONEY } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const TAX_TERMS: WeightedTerms = {
  decisive: `
    133 6, 139 9, 142 1, 143 1, 143 2, 143 3, 148 notice, 148a, 15g, 15h, 194ia, 234f, 245 notice,
    269ss, 269st, 26as, 26qb, 27q, 44ad, 44ada, 50c, 54ec, 54f, 56 2, 80c, 80d, 80e, 87a, aaykar,
    advance tax, anti profiteering, asmt 10, assessing officer, assessment year, aykar,
    baggage rules, belated return, bill of entry, bogus purchase, capital gains, cess, cgst,
    cit appeal, commercial tax, composition scheme, customs duty, defective return,
    demonetisation, dggi, drc 01, dtaa, duty drawback, e way bill, entry tax, eway bill,
    excise duty, fake invoice, foreign assets, form 15ca, form 16, form 67, gift tax, gst, gstin,
    gstr, gstr 2a, gstr 3b, holding tax, house tax, igst, import duty, income tax,
    inoperative pan, input credit, it department, it notice, it raid, it return, itat, itr,
    lower deduction, ltcg, new regime, notebandi, octroi, old regime, outstanding demand,
    pan aadhaar link, presumptive, professional tax, property tax, reverse charge, revised return,
    rnor, road tax, sale tax, sales tax, schedule fa, section 148, section 54, service tax,
    stamp valuation, stcg, tan number, tax, tax audit, tax evasion, tax free, tax residency,
    taxable, taxation, tds, updated return, vacant land tax, water tax, आयकर, इनकम टैक्स,
    ई वे बिल, कर निर्धारण, करदाता, कस्टम ड्यूटी, गृहकर, जीएसटी, टीडीएस, टैक्स, नोटबंदी,
    पूंजीगत लाभ, बिक्री कर, वाणिज्य कर, संपत्ति कर, सीमा शुल्क, सेल टैक्स, हाउस टैक्स`,
  strong: `cash deposit, customs, faceless, hra, itc, vat`,
  moderate: `
    agricultural income, ais, assessment, black money, ca, cash deposits, cash limit,
    cash transaction, chartered accountant, commercial rate, exempt, exemption, fema, file return,
    gains, hsn, huf, indexation, nre, nro, pan, rebate, regime, remittance, rental income,
    repatriate, return filing, scrutiny, short deduction, source of income, undisclosed,
    unexplained, आईटीआर, आमदनी, कस्टम, पैन कार्ड, रिटर्न, सीए`,
  weak: `
    audit, deduction, duty, gifted, income, invoice, munafa, pan card, penalty, profit, turnover,
    आय, मुनाफा`,
  situations: [
    [
      `
        capital gains, gst, house tax, income tax, itr, property tax, tax, taxable, tds, आयकर,
        जीएसटी, टैक्स`,
      `
        ${SALE}, applicable, assessed, bacha, calculate, calculation, demand, exemption, file,
        gift, how much, implications, kitna, levied, liability, notice, pay, rate, refund,
        registration, rent, save, कितना, नोटिस, बचाएं, रिफंड`,
    ],
    [`declare, disclose, report, show`, `${MONEY}, income`, `government, return, returns`],
    [
      `airport, customs, एयरपोर्ट, कस्टम`,
      `${JEWELLERY}, duty, goods, parcel, seized, shipment, ड्यूटी, पार्सल`,
    ],
    [
      `goes to government, owe government, pay anything, pay government, pay to government`,
      `${SALE}, gift, income, inherited, profit`,
    ],
    [`return, रिटर्न`, `bhara, file, filed, भरना, भरा`, `refund, रिफंड`],
    [
      `deposit, deposited, jama, transaction, जमा`,
      MONEY,
      `department, dept, vibhag, विभाग`,
      `notice, नोटिस`,
    ],
  ],
};
