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
      demurrage, charter party, bill of lading, workmanship, अनुबंध, कॉन्ट्रैक्ट, फ्रेंचाइजी`,
    strong: `
      contract, contractor, vendor, supplier, distributor, client, invoice, tender, breach,
      consignment, export, business partner, partnership, thekedar, theka, ikrarnama, vyapar,
      vyapari, agreement, quotation, shipment, commission agent, consultant, customer, goods,
      carpenter, fabricator, wholesaler, transporter, interior designer, influencer, collaboration,
      retainer, milestone, deliverables, sla, purchase agreement, supply agreement,
      consultancy fees, professional fees, importer, exporter, indiamart, stockist, arhtiya,
      earnest money, emd, blacklisted, blacklisting, ठेकेदार, ठेका, इकरारनामा, करार, व्यापार,
      व्यापारी, टेंडर, सप्लायर, एग्रीमेंट, सप्लाई, पार्टी पेमेंट, डीलरशिप, एजेंसी, आढ़ती`,
    weak: `
      business, clause, supply, commercial, payment, deal, order, material, maal, व्यवसाय, सौदा,
      माल`,
    situations: [
      [BUSINESS_PARTY, `${NOT_RETURNING}, ${DELAY}, ${MONEY}, cancel, backed out, abandoned`],
      [
        `agreement, contract, एग्रीमेंट`,
        `draft, review, breach, violated, broke, terminate, clause, valid, enforce, backed out`,
      ],
      [`goods, material, invoice, maal, माल`, `${NOT_RETURNING}, payment, supply, भुगतान, पेमेंट`],
      [
        `${BUSINESS_PARTY}, carpenter, mistri, मिस्त्री`,
        `advance, half, adhura, poor quality, rejected, एडवांस, अधूरा, आधा`,
      ],
    ],
  },
  company: {
    decisive: `
      company law, companies act, corporate law, company registration, register company,
      incorporate, incorporation, shareholder, shareholding, share transfer, board of directors,
      board meeting, board resolution, directorship, llp, opc, roc, mca, din, strike off,
      struck off, cofounder, co founder, esop, term sheet, merger, oppression, partnership firm,
      partnership deed, proprietorship, sebi, fdi, section 8 company, memorandum of association,
      articles of association, iepf, sajhedari, sole proprietor, proprietor, partnership act, csr,
      public trust, trust deed, trust registration, society registration, fcra, 12a, 80g,
      trade licence, trade license, fssai, udyam, shop act, joint venture, deadlock, vesting,
      annual filing, stock option, sweat equity, साझेदारी, भागीदारी फर्म, पार्टनरशिप, शेयरधारक,
      कंपनी रजिस्ट्रेशन`,
    strong: `
      director, private limited, pvt ltd, partnership, business partner, equity, founder, investor,
      dividend, demat, subsidiary, startup, corporate, ngo, sajhedar, partner, trustee, stake,
      साझेदार, डायरेक्टर, निदेशक, शेयर, पार्टनर, एनजीओ`,
    weak: `company, shares, firm, business, compliance, trust, कंपनी, फर्म`,
    situations: [
      [
        `company, firm, business, startup, ngo, trust, private limited, pvt ltd, कंपनी, फर्म`,
        `
          start, set up, open, register, registration, dissolve, dissolution, licence, license,
          kholna, shuru, khole, kholni, banaye, form, convert, खोलना, शुरू, पंजीकरण, खोलें, खोलनी,
          बनाएं, बनानी, रजिस्ट्रेशन, रजिस्टर`,
      ],
      [
        `director, partner, business partner, founder, डायरेक्टर, पार्टनर, साझेदार`,
        `
          shares, equity, profit, accounts, exit, remove, retire, resign, siphoning, stake, firm,
          business, private limited, pvt ltd, hisab, हिसाब, मुनाफा`,
      ],
      [
        `firm, business, फर्म, बिजनेस`,
        `alag, exit, retire, dissolve, close, band karna, split, takeover, buy out, अलग`,
      ],
    ],
  },
  'intellectual-property': {
    decisive: `
      intellectual property, ipr, trademark, trade mark, copyright, copy right, patent,
      infringement, infringe, passing off, piracy, pirated, plagiarism, plagiarised, counterfeit,
      trade secret, design registration, geographical indication, gi tag, fair use, dmca,
      brand name, logo, reupload, reuploaded, copyright strike, ट्रेडमार्क, कॉपीराइट, पेटेंट,
      बौद्धिक संपदा`,
    strong: `
      royalty, brand, invention, domain name, lyrics, publisher, label, tagline, slogan, manuscript,
      screenplay, source code, open source, getty, shutterstock, iprs, cover song, remix, torrent,
      inventor, creator, artwork, watermark, ip rights, ip, celebrity, novel, fictional,
      personality rights, ब्रांड, रॉयल्टी, आविष्कार`,
    weak: `copied, song, music, film, movie, design, content, software, author, idea`,
    situations: [
      [
        `
          brand, song, music, book, novel, story, script, film, movie, design, artwork, painting,
          content, software, code, idea, article, photograph, business name, shop name,
          company name, channel, packaging, gana, kitab, kahani, ब्रांड, गाना, किताब, कहानी, रचना,
          डिजाइन`,
        `
          copied, stole, stolen, without permission, without credit, similar, same name, protect,
          reupload, remix, nakal, chura, naam se, नकल, चुरा, कॉपी, नाम से`,
      ],
      [
        `same name, similar name, name as, milta julta, मिलता जुलता`,
        `shop, business, company, restaurant, product, competitor, app, dukan, दुकान`,
      ],
      [
        `image, photo, song, music, font, software, clip, character, book`,
        `using, use`,
        `notice, licence, license, permission, legal, monetise, monetize`,
      ],
      [
        `duplicate, fake, nakli, copy, नकली`,
        `label, brand, packaging, packing, hamare naam, ब्रांड, हमारे नाम`,
      ],
    ],
  },
  'arbitration-mediation': {
    decisive: `
      arbitration, arbitrator, arbitral, mediator, conciliation, lok adalat, dispute resolution,
      adr, madhyasthata, without court, bina court, out of court, outside court,
      without going to court, मध्यस्थता, मध्यस्थ, लोक अदालत, आर्बिट्रेशन, पंचाट, बिना कोर्ट`,
    strong: `mediation, amicably, samjhauta, sulah, rajinama, समझौता, सुलह, राजीनामा`,
    weak: `award, settle, compromise, negotiate, settlement`,
    situations: [
      [
        `arbitration, arbitrator, arbitral`,
        `award, clause, appoint, notice, challenge, invoke, set aside, seat`,
      ],
      [
        `settle, resolve, nipta, suljhana, निपटाना, सुलझाना`,
        `amicably, mutually, aapsi, talks, baatchit, आपसी, बातचीत`,
      ],
    ],
  },
} satisfies TermsByTopic;
