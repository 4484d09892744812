import { CANCELLATION } from '../concepts/actions.js';
import { BUSINESS_PARTY, TRADESPERSON } from '../concepts/organisations.js';
import { BUSINESS_PARTNER } from '../concepts/people.js';
import { BUSINESS, MONEY } from '../concepts/things.js';
import { CONCEALMENT, DEFECT, DELAY, FRAUD, NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CONTRACT_COMMERCIAL_TERMS: WeightedTerms = {
  decisive: `
    agency agreement, anubandh, b2b, bank guarantee, bill of lading, bilty, breach of agreement,
    breach of contract, business agreement, business contract, business dispute, c and f,
    charter party, cif, commercial court, commercial dispute, commercial suit,
    consultancy agreement, contract act, contract breach, contract manufacturing,
    contract termination, credit note, dealership, debit note, defect liability, demurrage,
    distribution agreement, distributorship, exclusivity, facilitation council, fob, force majeure,
    franchise, franchisi, franchisor, freight forwarder, frenchaisi, frenchise,
    frustration of contract, gem portal, goods supplied, incoterms, letter of credit,
    letter of intent, liquidated damages, lorry receipt, marketplace seller, master service,
    minimum guarantee, msa, msme, msmed, nda, non disclosure, payment gateway, payment terms,
    penalty clause, performance guarantee, performance security, price escalation, privacy policy,
    proforma, purchase order, ra bill, rate contract, retention money, revenue share,
    running bills, sale of goods, samadhaan, scope of work, seller account, statement of work,
    super stockist, supplied goods, supply contract, supply order, termination clause,
    terms of service, trade dues, unpaid invoice, vendor agreement, white label, work order,
    works contract, एमएसएमई, डिस्ट्रीब्यूटर, फ्रेंचाइज, फ्रेंचाइजी, फ्रैंचाइजी, बिल्टी, वर्क ऑर्डर,
    व्यापारिक विवाद`,
  strong: `
    business partner, consignment, distributor, emd, freelance, freelancer, indemnity,
    main contractor, mou, sajhedar, service agreement, stockist, sub contractor, subcontractor,
    supplier, supply, transporter, vendor, wholesaler, work contract, workmanship, अनुबंध,
    कॉन्ट्रैक्ट, टेंडर, डीलरशिप, सप्लायर, साझेदार`,
  moderate: `
    aadhat, app development, arhtiya, bhugtan, blacklisted, blacklisting, brand deal, breach,
    bulk order, business deal, carpenter, cashfree, client, cold storage, collab, collaboration,
    commission agent, consultancy fees, container, contract, contractor, credit period, customer,
    deal, deliverables, design work, dhandha, digital marketing, dispatch, dropshipping, dukandari,
    earnest money, equipment, event management, exclusive, export, exported, exporter, fabrication,
    fabricator, freight, goods, hisab kitab, ikrarnama, imported, importer, indiamart, influencer,
    interior designer, invoice, jcb, job work, jobwork, karobar, ledger, logistics, maal,
    machinery, manpower supply, manufacturer, marketing agency, milestone, milk supply,
    oil company, outlet, outsourcing, partnership, partnership firm, payoneer, payout, payu,
    pending bills, petrol pump dealer, poach, professional fees, purchase agreement, quotation,
    raw material, razorpay, reseller, retailer, retainer, retainership, sales agent, shipment,
    shipping line, sla, software project, sponsorship, stripe, supply agreement, tender,
    terms and conditions, territory, theka, thekedar, tie up, trader, unpaid bills, unsold stock,
    vendor code, vyapar, vyapari, web development, website development, wholesale, आढ़त, आढ़ती,
    इकरारनामा, एजेंसी, करार, कारोबार, कोल्ड स्टोरेज, क्लाइंट, जेसीबी, ट्रांसपोर्टर, ठेका, ठेकेदार,
    थोक, दुकानदारी, धंधा, पार्टनर, पार्टी पेमेंट, भुगतान, माल, वेंडर, व्यवसाय, व्यापार, व्यापारिक,
    व्यापारी, सप्लाई, सप्लाय, हिसाब किताब`,
  weak: `
    advance, agency, agreement, as agreed, bakaya, batch, bills, brand, business, buyer, clause,
    commercial, commission, competitor, conditions, consultant, deadline, delivery, draft, dues,
    fees, firm, ghata, hisab, in writing, investment, loss, machine, mandi, material, nuksan, oral,
    order, partner, partners, party, payment, profit, project, quantity, services, shart, stock,
    supplied, terms, trade, unpaid, verbal, work done, एग्रीमेंट, घाटा, निवेश, नुकसान, पार्टी,
    पेमेंट, बकाया, बिजनेस, मंडी, शर्त, सौदा, हिसाब`,
  situations: [
    [
      BUSINESS_PARTY,
      `${DEFECT}, ${DELAY}, ${MONEY}, ${NOT_RETURNING}, backed out, cancel, terminated`,
    ],
    [
      `
        consignment, equipment, goods, invoice, maal, machinery, material, pending bills, stock,
        माल`,
      `${DEFECT}, ${NOT_RETURNING}, bhej, payment, supply, पेमेंट, भुगतान, भेज`,
    ],
    [
      `${BUSINESS_PARTY}, ${TRADESPERSON}, construction, kaam, work, काम`,
      `${DELAY}, advance, एडवांस`,
      `${MONEY}, balance, hire, kaam, pay, work, काम`,
    ],
    [
      BUSINESS_PARTNER,
      `
        ${CONCEALMENT}, ${FRAUD}, ${MONEY}, bound, dukan, hisab, liable, loan, maal, sign, stock,
        दुकान, माल, हिसाब`,
    ],
    [
      `consignment, export, exported, shipment, supplied`,
      `buyer, customer, party`,
      `${NEGATION}, discount, dispute`,
    ],
    [
      `agreement, contract, deal, एग्रीमेंट`,
      `
        ${CANCELLATION}, binding, breach, break, checked, clause, draft, enforce, exit, lock in,
        not following, not honouring, penalty, review, tod, unsigned, valid, vet, violated, तोड़,
        शर्त`,
    ],
    [`agency, company, firm`, `advance le, take advance, एडवांस ले`, NEGATION],
    [
      `bills, invoice, payment, पेमेंट, बिल, भुगतान`,
      `contract, project, supplied, supply, tender, theka, work order, टेंडर, ठेका, सप्लाई`,
      `${NEGATION}, ${NOT_RETURNING}`,
    ],
    [
      `${MONEY}, advance, एडवांस`,
      `equipment, goods, maal, machine, machinery, material, stock, मशीन, माल`,
      `nahi bhej, not delivered, not dispatched, not sending, not supplied, नहीं भेज`,
    ],
    [
      `competitor, ex employee, rival`,
      `poach, poaching, soliciting, stealing`,
      `clients, customers, employees, staff`,
    ],
    [
      `
        did work, digital marketing, done work, freelance, kaam kar, project, service, services,
        work done, worked, काम कर`,
      `${BUSINESS_PARTY}, he, they`,
      `not paying, paise nahi, payment nahi, unpaid, पेमेंट नहीं, पैसे नहीं`,
    ],
    [
      `completed work, did work, finished work, kaam kar, work completed, काम कर`,
      `${MONEY}, bill, बिल`,
      NOT_RETURNING,
    ],
    [`${BUSINESS}, dairy, mill, डेयरी, मिल`, `payment, पेमेंट, भुगतान`, NOT_RETURNING],
    [BUSINESS, CANCELLATION, `agency, outlet, petrol pump, एजेंसी, पेट्रोल पंप`],
    [
      `kaam, theka, work, काम, ठेका`,
      `adhura, adhuri, beech me chhod, incomplete, unfinished, अधूरा, अधूरी, बीच में छोड़`,
    ],
    [
      `crane, generator, jcb, machine, shuttering, truck, जेसीबी, ट्रक, मशीन, शटरिंग`,
      `bhada, hire, kiraya, किराया, भाड़ा`,
    ],
  ],
};
