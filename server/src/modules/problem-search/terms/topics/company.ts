import type { WeightedTerms } from '../types.js';

export const COMPANY_TERMS: WeightedTerms = {
  decisive: `
    12a, 80g, additional director, annual filing, aoc 4, articles of association,
    authorised capital, board meeting, board of directors, board resolution, buyback, cap table,
    ccps, change report, charitable trust, charity commissioner, co founder, cofounder,
    companies act, company law, company registration, company secretary, convertible note,
    corporate law, deadlock, delisted, demerger, diluted, dilution, din deactivated,
    din disqualified, din number, dir 11, dir 12, dir 3, director identification, directorship,
    dissolution deed, dormant company, dpiit, drag along, egm, esop, fcra, fdi,
    founders agreement, fssai, holding company, iec, iepf, inc 20a, incorporate, incorporation,
    independent director, insider trading, liquidation preference, llp, majority holders,
    memorandum of association, merger, mgt 7, minority shareholder, nidhi registration,
    nominee director, one person company, opc, paid up capital, partnership act, partnership deed,
    physical shares, preference shares, private placement, producer company, public trust,
    register company, registrar of firms, related party, retirement deed, rights issue, roc,
    safe note, sajhedari, scores portal, sebi, section 8 company, seed funding, sfio,
    share allotment, share capital, share transfer, shareholder, shareholders agreement,
    shareholding, shop act, sleeping partner, slump sale, society registration, startup india,
    statutory audit, stock broker, stock option, strike off, struck off, sweat equity, tag along,
    term sheet, trust deed, trust registration, udyam, unlisted shares, venture capital, vesting,
    working partner, कंपनी रजिस्ट्रेशन, पार्टनरशिप, प्रोप्राइटरशिप, फर्म पंजीकरण, भागीदारी फर्म,
    शेयरधारक, साझेदारी, साझेदारी फर्म, सेबी`,
  strong: `
    csr, joint venture, mca, ngo, oppression, partnership, partnership firm, private limited,
    proprietor, proprietorship, pvt ltd, sole proprietor, trade licence, trade license, trustee,
    एनजीओ`,
  moderate: `
    angel, annual return, aoa, auditor, balance sheet, bhagidar, business partner, charitable,
    corporate, demat, director, dividend, entity, equity, firm, founder, funding, groww,
    incorporated, investor, managing director, mismanagement, moa, partner, private company,
    profit sharing, rsu, sajhedar, sanstha, shares, siphoning, stake, stock, stocks, subsidiary,
    trust, zerodha, ट्रस्ट, डायरेक्टर, निदेशक, निवेशक, पार्टनर, प्राइवेट लिमिटेड, फर्म, भागीदार,
    शेयर, संस्था, साझेदार, स्टार्टअप`,
  weak: `board, business, company, compliance, munafa, profit, startup, valuation, कंपनी, मुनाफा`,
  situations: [
    [
      `
        business, company, dhandha, firm, karobar, ngo, private limited, pvt ltd, startup, trust,
        vyapar, कंपनी, कारोबार, ट्रस्ट, धंधा, फर्म, बिजनेस, व्यवसाय, व्यापार, संस्था, स्टार्टअप`,
      `
        convert, dissolution, dissolve, khol, licence, license, open, register, registration,
        revive, set up, shuru, start, खोल, पंजीकरण, बना, रजिस्टर, रजिस्ट्रेशन, शुरू`,
    ],
    [
      `
        business partner, cofounder, director, founder, investor, partner, trustee, डायरेक्टर,
        पार्टनर, साझेदार`,
      `
        accounts, books, business, company, equity, exit, firm, hisab, liabilities, liable,
        private limited, profit, pvt ltd, quit, remove, resign, retire, shares, siphoning, stake,
        मुनाफा, हिसाब`,
    ],
    [
      `business, company, firm, pvt ltd, कंपनी, फर्म, बिजनेस`,
      `alag, band kar, close, dissolve, exit, retire, split, takeover, अलग, बंद कर`,
    ],
    [`company, firm, startup, कंपनी`, `equity, shares, stake, stock, शेयर, हिस्सेदारी`],
    [`munafa, profit, मुनाफा`, `baant, divert, share, sharing, split, बांट`],
  ],
};
