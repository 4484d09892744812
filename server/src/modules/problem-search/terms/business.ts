import { DELAY, MONEY, NOT_RETURNING } from './concepts.js';
import type { TermsByTopic } from './types.js';

const BUSINESS_PARTY = `
  client, customer, vendor, supplier, distributor, contractor, subcontractor, wholesaler, trader,
  agency, transporter, interior designer, architect, thekedar, vyapari, ठेकेदार, व्यापारी, सप्लायर`;

export const BUSINESS_TERMS = {
  'contract-commercial': {
    decisive: `
      breach of contract, breach of agreement, contract act, commercial dispute, commercial court,
      business dispute, purchase order, work order, service agreement, vendor agreement, franchise,
      franchisee, dealership, distributorship, mou, nda, non disclosure, indemnity, force majeure,
      liquidated damages, bank guarantee, letter of credit, msme, msmed, samadhaan, freelancer,
      freelance, unpaid invoice, goods supplied, supplied goods, terms of service, anubandh,
      अनुबंध, कॉन्ट्रैक्ट, फ्रेंचाइजी`,
    strong: `
      contract, contractor, vendor, supplier, distributor, client, invoice, tender, breach,
      consignment, export, business partner, partnership, thekedar, theka, ikrarnama, vyapar,
      vyapari, ठेकेदार, ठेका, इकरारनामा, करार, व्यापार, व्यापारी, टेंडर, सप्लायर`,
    weak: `
      agreement, business, clause, goods, supply, customer, commercial, payment, deal, order,
      material, maal, एग्रीमेंट, माल, व्यवसाय, सौदा`,
    situations: [
      [BUSINESS_PARTY, `${NOT_RETURNING}, ${DELAY}, ${MONEY}, cancel, backed out, abandoned`],
      [
        `agreement, contract, एग्रीमेंट`,
        `draft, review, breach, violated, broke, terminate, clause, valid, enforce, backed out`,
      ],
      [`goods, material, invoice, maal, माल`, `${NOT_RETURNING}, payment, supply, भुगतान, पेमेंट`],
    ],
  },
  company: {
    decisive: `
      company law, companies act, corporate law, company registration, register company,
      incorporate, incorporation, shareholder, shareholding, share transfer, board of directors,
      board meeting, board resolution, directorship, llp, opc, roc, mca, din, strike off, struck off,
      cofounder, co founder, esop, term sheet, merger, oppression, partnership firm,
      partnership deed, proprietorship, sebi, fdi, section 8 company, memorandum of association,
      articles of association, iepf, sajhedari, साझेदारी, भागीदारी फर्म, पार्टनरशिप, शेयरधारक,
      कंपनी रजिस्ट्रेशन`,
    strong: `
      director, private limited, pvt ltd, partnership, business partner, equity, founder, investor,
      dividend, demat, subsidiary, startup, corporate, ngo, sajhedar, साझेदार, डायरेक्टर, निदेशक, शेयर,
      पार्टनर, एनजीओ`,
    weak: `company, partner, shares, firm, business, compliance, trust, कंपनी, फर्म`,
    situations: [
      [
        `company, firm, business, startup, ngo, trust, private limited, pvt ltd, कंपनी, फर्म`,
        `start, set up, open, register, registration, dissolve, dissolution, licence, license,
        kholna, shuru, खोलना, शुरू, पंजीकरण`,
      ],
      [
        `director, partner, business partner, founder, डायरेक्टर, पार्टनर, साझेदार`,
        `shares, equity, profit, accounts, exit, remove, retire, resign, siphoning, stake, firm,
        business, private limited, pvt ltd, hisab, हिसाब, मुनाफा`,
      ],
    ],
  },
  'intellectual-property': {
    decisive: `
      intellectual property, ipr, trademark, trade mark, copyright, copy right, patent, infringement,
      infringe, passing off, piracy, pirated, plagiarism, plagiarised, counterfeit, trade secret,
      design registration, geographical indication, gi tag, fair use, dmca, brand name, logo,
      ट्रेडमार्क, कॉपीराइट, पेटेंट, बौद्धिक संपदा`,
    strong: `royalty, brand, invention, domain name, lyrics, publisher, ब्रांड, रॉयल्टी, आविष्कार`,
    weak: `copied, song, music, film, movie, design, content, software, author, idea`,
    situations: [
      [
        `brand, song, music, book, novel, story, script, film, movie, design, artwork, painting,
        content, software, code, idea, article, photograph, business name, shop name, company name,
        channel, packaging, gana, kitab, kahani, ब्रांड, गाना, किताब, कहानी, रचना, डिजाइन`,
        `copied, stole, stolen, without permission, without credit, similar, same name, protect,
        reupload, remix, nakal, chura, नकल, चुरा, कॉपी`,
      ],
    ],
  },
  'arbitration-mediation': {
    decisive: `
      arbitration, arbitrator, arbitral, mediator, conciliation, lok adalat, dispute resolution, adr,
      madhyasthata, मध्यस्थता, मध्यस्थ, लोक अदालत, आर्बिट्रेशन, पंचाट`,
    strong: `
      mediation, out of court, outside court, without going to court, amicably, samjhauta, sulah,
      rajinama, समझौता, सुलह, राजीनामा`,
    weak: `award, settle, compromise, negotiate`,
    situations: [
      [
        `arbitration, arbitrator, arbitral`,
        `award, clause, appoint, notice, challenge, invoke, set aside, seat`,
      ],
    ],
  },
} satisfies TermsByTopic;
