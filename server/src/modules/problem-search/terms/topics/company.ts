import { BUSINESS_PARTNER } from '../concepts/people.js';
import { BUSINESS, MONEY } from '../concepts/things.js';
import { CONCEALMENT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const COMPANY_TERMS: WeightedTerms = {
  decisive: `
    12a, 80g, additional director, annual filing, aoc 4, articles of association,
    authorised capital, board meeting, board of directors, board resolution, board seat, buyback,
    cap table, ccps, change report, charitable trust, charity commissioner, cin, co founder,
    cofounder, companies act, company closure, company formation, company law,
    company registration, company secretary, convertible note, corporate law, deadlock, delisted,
    demerger, diluted, dilution, din deactivated, din disqualified, din number, dir 11, dir 12,
    dir 3, director disqualification, director identification, directorship, dissolution deed,
    dormant company, dpiit, drag along, egm, esop, fcra, fdi, firm registration,
    founders agreement, fssai, holding company, iec, iepf, inc 20a, incorporate, incorporation,
    independent director, insider trading, liquidation preference, llp, majority holders,
    mca portal, memorandum of association, merger, mgt 7, minority shareholder, ngo registration,
    nidhi registration, nominee director, one person company, opc, oppression and mismanagement,
    paid up capital, partnership act, partnership deed, partnership dissolution, physical shares,
    preference shares, private placement, producer company, public trust, pvt ltd registration,
    reconstitution, register company, registered office, registrar of companies,
    registrar of firms, related party, retirement deed, rights issue, roc, safe note, sajhedari,
    scores portal, sebi, section 8 company, seed funding, sfio, share allotment, share capital,
    share holder, share purchase, share subscription, share transfer, shareholder,
    shareholders agreement, shareholding, shell company, shop act, sleeping partner, slump sale,
    society registration, startup india, statutory audit, stock broker, stock option, strike off,
    struck off, sweat equity, tag along, term sheet, trust deed, trust registration, udyam,
    unlisted shares, venture capital, vesting, working partner, एनजीओ रजिस्ट्रेशन, एलएलपी,
    कंपनी रजिस्ट्रेशन, ट्रस्ट रजिस्ट्रेशन, पार्टनरशिप, प्रोप्राइटरशिप, फर्म पंजीकरण,
    फर्म रजिस्ट्रेशन, भागीदारी फर्म, शेयर होल्डर, शेयरधारक, शेयरहोल्डर, साझेदारी, साझेदारी फर्म,
    सेबी`,
  strong: `
    demat, director, equity, founder, joint venture, mca, moa, ngo, oppression, partnership,
    partnership firm, private limited, proprietor, proprietorship, pvt ltd, sole proprietor,
    trade licence, trade license, trustee, एनजीओ, डायरेक्टर, प्राइवेट लिमिटेड`,
  moderate: `
    angel, annual general, annual return, aoa, auditor, balance sheet, bhagidar, bonus shares,
    books of accounts, business partner, capital contribution, charitable, corporate, csr,
    debenture, dissolution, dissolve, dividend, entity, firm, funding, groww, incorporated,
    investor, ipo, limited company, managing director, mismanagement, partner, private company,
    profit sharing, rsu, sajhedar, sanstha, share broker, share certificate, shares, siphoning,
    stake, stock, stocks, sub broker, subsidiary, trust, upstox, zerodha, इक्विटी, ट्रस्ट, डीमैट,
    निदेशक, निवेशक, पार्टनर, फर्म, भागीदार, लाभांश, शेयर, संस्था, संस्थापक, साझेदार, स्टार्टअप`,
  weak: `
    agm, audit, board, business, capital, charity, company, compliance, foundation, investment,
    munafa, profit, punji, resolution, samiti, startup, valuation, venture, कंपनी, निवेश, पंजीकरण,
    पूंजी, मुनाफा, रजिस्ट्रेशन, समिति`,
  situations: [
    [
      `
        ${BUSINESS}, charity, club, foundation, ngo, samiti, sanstha, trust, एनजीओ, ट्रस्ट, संस्था,
        समिति`,
      `
        convert, dissolution, dissolve, khol, licence, license, open, register, registration,
        revive, set up, shuru, start, खोल, पंजीकरण, बना, रजिस्टर, रजिस्ट्रेशन, शुरू`,
    ],
    [
      `${BUSINESS_PARTNER}, investor, trustee`,
      `
        ${CONCEALMENT}, ${MONEY}, accounts, board, books, business, company, equity, exit, firm,
        hata, hisab, left, liabilities, liable, nikal, not cooperating, ousted, private limited,
        profit, pvt ltd, quit, remove, resign, retire, shares, sidelined, siphoning, stake, निकाल,
        मुनाफा, हटा, हिसाब`,
    ],
    [
      `business, company, firm, pvt ltd, कंपनी, फर्म, बिजनेस`,
      `alag, band kar, close, dissolve, exit, retire, split, takeover, अलग, बंद कर`,
    ],
    [`company, firm, startup, कंपनी`, `equity, shares, stake, stock, शेयर, हिस्सेदारी`],
    [`munafa, profit, मुनाफा`, `baant, divert, share, sharing, split, बांट`],
  ],
};
