import { SALE } from '../concepts/actions.js';
import { JEWELLERY, MONEY } from '../concepts/things.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const TAX_TERMS: WeightedTerms = {
  decisive: `
    133 6, 139 9, 142 1, 143 1, 143 2, 143 3, 148 notice, 148a, 15g, 15h, 194c, 194ia, 194j, 194n,
    234f, 245 notice, 269ss, 269st, 26as, 26qb, 270a, 27q, 44ad, 44ada, 50c, 54 f, 54b, 54ec, 54f,
    56 2, 80c, 80d, 80e, 80gg, 87a, advance ruling, advance tax, anti profiteering, asmt 10,
    assessing officer, assessment year, aykar, baggage rules, belated return, benami act,
    bill of entry, bogus purchase, capital gains, cbdt, cbic, cess, cgst, cit appeal,
    commercial tax, composition scheme, cpc bangalore, custom duty, customs duty, defective return,
    demonetisation, dggi, drc 01, drc 03, dtaa, duty drawback, e invoice, e way bill, entry tax,
    eway bill, excise duty, fake invoice, foreign assets, form 10e, form 15ca, form 16, form 26,
    form 67, gift tax, gst, gstin, gstr, gstr 1, gstr 2a, gstr 3b, gstr 9, holding tax, house tax,
    igst, import duty, income tax, incometax, inoperative pan, input credit, input tax,
    it department, it notice, it raid, it return, itat, itc, itr, lower deduction, ltcg, lut,
    new regime, notebandi, octroi, old regime, outstanding demand, pan aadhaar link, presumptive,
    professional tax, property tax, ptax, rcm, reverse charge, revised return, rnor, road tax,
    sale tax, sales tax, schedule fa, section 148, section 54, service tax, sgst, stamp valuation,
    stcg, tan number, tax, tax audit, tax evasion, tax free, tax residency, taxable, taxation,
    taxpayer, tds, tex notice, updated return, vacant land tax, water tax, आईटीआर, आयकर,
    इनकम टैक्स, इनकमटैक्स, ई वे बिल, कर निर्धारण, करदाता, कस्टम ड्यूटी, कैपिटल गेन, गृहकर,
    जी एस टी, जीएसटी, टीडीएस, टेक्स, टैक्स, नोटबंदी, पूंजीगत लाभ, बिक्री कर, वाणिज्य कर,
    संपत्ति कर, सीमा शुल्क, सेल टैक्स, हाउस टैक्स`,
  strong: `
    cash deposit, cash jama, customs, faceless, hra, income wale, it officer, it people, it wale,
    ito, nakad jama, vat, आईटी वाले, कैश जमा, नकद जमा`,
  moderate: `
    accountant, agricultural income, ais, assessee, assessment, bill book, black money, ca,
    cash deposits, cash limit, cash transaction, chartered accountant, clubbing, commercial rate,
    declared income, demand order, dividend income, exempt, exemption, fema, file return,
    financial year, foreign income, freelance income, fy, gains, high value transaction, hsn, huf,
    indexation, interest income, kala dhan, nre, nro, old demand, pan, rebate, regime, remittance,
    rental income, repatriate, return filing, salary income, scrutiny, short deduction,
    source of income, turnover, unaccounted, undisclosed, unexplained, आमदनी, कस्टम, काला धन,
    पैन कार्ड, बही खाता, रिटर्न, सीए`,
  weak: `
    audit, bonds, cash, declare, deduction, duty, earnings, export, gifted, import, income,
    invoice, kaha se, kamai, munafa, pan card, penalty, profit, slab, source, आय, कमाई, कहां से,
    नकद, मुनाफा`,
  situations: [
    [
      `
        26as, capital gains, form 16, gst, house tax, income tax, itc, itr, ltcg, property tax,
        section 54, tax, taxable, tds, आयकर, इनकम टैक्स, जीएसटी, टीडीएस, टैक्स`,
      `
        ${NEGATION}, ${SALE}, applicable, assessed, bacha, calculate, calculation, cut, deducted,
        demand, exemption, file, gift, how much, implications, kaat, kitna, levied, liability,
        notice, pay, rate, refund, registration, rent, save, काट, कितना, नोटिस, बचाएं, रिफंड`,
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
    [`return, रिटर्न`, `bhar, file, filed, filing, भर, भरना, भरा`, `refund, रिफंड`],
    [
      `cash deposit, deposit, deposited, jama, nakad jama, transaction, जमा, नकद जमा`,
      MONEY,
      `department, vibhag, विभाग`,
      `notice, नोटिस`,
    ],
    [
      `returns, रिटर्न`,
      `bhar, file, filing, फाइल, भर`,
      `late, missed, penalty, saal, supplier, years, पेनल्टी, साल`,
    ],
    [
      `refund, रिफंड`,
      `adjusted, assessment, demand, intimation`,
      `adjusted, old, outstanding, pan, year`,
    ],
    [
      `
        assets, cash, crypto, gains, income, interest, kamai, profit, rent, shares, trading, आमदनी,
        कमाई, मुनाफा, शेयर`,
      `nahi dikha, not declared, not disclosed, not reported, not showing, not shown, नहीं दिखा`,
    ],
    [
      `${MONEY}, gift, income`,
      `declare, dikha, disclose, show, दिखा`,
      `have to, must, need to, padega, required, should, zaroori, जरूरी, पड़ेगा`,
    ],
    [`cash, nakad, कैश, नकद`, MONEY, `accept, dikkat, legal, limit, problem, दिक्कत`],
    [`duty, ड्यूटी`, `import, parcel, shipment, पार्सल`],
    [`deductions, donation, exemption, hra`, `bogus, claimed, fake`],
    [`cash deposit, cash jama, nakad jama, कैश जमा, नकद जमा`, `notice, नोटिस`],
    [`bina bill, without bill, without invoice, बिना बिल`, `goods, maal, truck, ट्रक, माल`],
  ],
};
