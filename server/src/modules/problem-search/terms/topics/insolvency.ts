import { LOAN } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const INSOLVENCY_TERMS: WeightedTerms = {
  decisive: `
    avoidance transaction, bankrupcy, bankrupt, bankruptcy, bankruptsy, cirp, coc,
    committee of creditors, corporate debtor, debt relief, declare myself broke, diwala, diwalia,
    diwaliya, diwaliyapan, financial creditor, form 3 demand, form 3 notice, form b claim,
    form c claim, fresh start, gone bust, ibbi, ibc, insolvancy, insolvency, insolvency notice,
    insolvency petition, insolvent, interim resolution, ip petition, irp, kangal, liquidation,
    liquidator, moratorium order, nclat, nclt, official liquidator, operational creditor,
    operational debt, pre pack, prepack, resolution applicant, resolution plan,
    resolution professional, section 7 ibc, section 8 demand, section 8 notice, section 9 ibc,
    section 94, section 95, sick company, voluntary liquidation, went bust, winding up, wound up,
    आईबीसी, इंसॉल्वेंसी, एनसीएलटी, कंगाल, डूबी कंपनी, दिवाला, दिवालिया, दिवालियापन, परिसमापक,
    परिसमापन, बैंकरप्ट, लिक्विडेटर, लिक्विडेशन`,
  strong: `
    company collapsed, company doob, creditor, creditors meeting, defunct, lenadar, lendar,
    moratorium, personal guarantor, rp, कंपनी डूब, लेनदार`,
  moderate: `dendari, देनदारी`,
  weak: `
    barbad, closed down, collapse, debt, doob, ghata, karz, liabilities, losses, shut down, कर्ज,
    घाटा, डूब, बर्बाद`,
  situations: [
    [
      `bankrupt, bankruptcy, diwaliya, insolvency, insolvent, irp, liquidation, nclt, दिवालिया`,
      `
        apply, arji, builder, claim, company, debt, declare, employer, file, ghoshit, gone, karz,
        loan, petition, went, अर्जी, आवेदन, कंपनी, कर्ज, घोषित, दावा`,
    ],
    [
      `business, company, dhandha, firm, karobar, pvt ltd, कंपनी, कारोबार, धंधा, व्यापार`,
      `band, band ho, closed, doob, failed, ghata, losses, shut, घाटा, डूब, बंद, बंद हो`,
      `${LOAN}, cant pay, creditor, liabilities, unable to pay, देनदारी, लेनदार`,
    ],
    [
      `creditor, debt, karja, karz, liabilities, कर्ज`,
      `cant repay, declare, drowning, ghoshit, no assets, no income, nothing left, घोषित`,
    ],
    [
      `debt, dues, karz, owe, कर्ज, देनदारी`,
      `all sides, everyone, many people, multiple, sabka, सबका`,
      `cant pay, kuch nahi, no money, nothing, way out, कुछ नहीं`,
    ],
    [
      `liquidator, moratorium, resolution professional, rp`,
      `claim, dues, payment, plan, क्लेम, दावा, पेमेंट`,
    ],
    [
      `${LOAN}, debts, liabilities, देनदारी`,
      `
        barbad, exceed assets, kuch nahi bacha, lost everything, more than assets, no assets,
        nothing left, sab bik, कुछ नहीं बचा, बर्बाद, सब बिक`,
    ],
  ],
};
