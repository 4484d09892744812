import type { WeightedTerms } from '../types.js';

export const INSOLVENCY_TERMS: WeightedTerms = {
  decisive: `
    avoidance transaction, bankrupt, bankruptcy, cirp, coc, committee of creditors,
    corporate debtor, debt relief, declare myself broke, diwalia, diwaliya, financial creditor,
    form 3 demand, form 3 notice, form b claim, fresh start, gone bust, ibbi, ibc, insolvency,
    insolvency notice, insolvency petition, insolvent, ip petition, irp, kangal, liquidation,
    liquidator, moratorium order, nclat, nclt, official liquidator, operational creditor,
    pre pack, prepack, resolution plan, resolution professional, section 7 ibc, section 8 notice,
    section 9 ibc, sick company, voluntary liquidation, went bust, winding up, wound up, एनसीएलटी,
    कंगाल, डूबी कंपनी, दिवाला, दिवालिया, परिसमापन`,
  strong: `personal guarantor`,
  moderate: `creditor, lenadar, लेनदार`,
  weak: `liabilities, losses`,
  situations: [
    [
      `bankrupt, bankruptcy, diwaliya, insolvency, insolvent, irp, liquidation, nclt, दिवालिया`,
      `
        apply, arji, builder, claim, company, debt, declare, employer, file, ghoshit, gone, karz,
        loan, petition, went, अर्जी, आवेदन, कंपनी, कर्ज, घोषित, दावा`,
    ],
    [
      `business, company, dhandha, firm, karobar, pvt ltd, कंपनी, कारोबार, धंधा, व्यापार`,
      `band, closed, doob, failed, ghata, losses, shut, घाटा, डूब, बंद`,
      `cant pay, creditor, debt, karz, liabilities, unable to pay, कर्ज, देनदारी, लेनदार`,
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
  ],
};
