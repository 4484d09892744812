import { BUSINESS_PARTY, TRADESPERSON } from '../concepts/organisations.js';
import { MONEY } from '../concepts/things.js';
import { DEFECT, DELAY, FRAUD, NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CONTRACT_COMMERCIAL_TERMS: WeightedTerms = {
  decisive: `
    anubandh, b2b, bank guarantee, bill of lading, bilty, breach of agreement, breach of contract,
    business dispute, c and f, charter party, cif, commercial court, commercial dispute,
    contract act, contract manufacturing, credit note, dealership, debit note, defect liability,
    demurrage, distributorship, exclusivity, facilitation council, fob, force majeure, franchise,
    franchisee, franchisor, freight forwarder, frustration of contract, gem portal,
    goods supplied, incoterms, letter of credit, letter of intent, liquidated damages,
    lorry receipt, marketplace seller, master service, minimum guarantee, msa, msme, msmed,
    non disclosure, payment gateway, performance guarantee, performance security,
    price escalation, privacy policy, proforma, purchase order, rate contract, retention money,
    revenue share, running bills, sale of goods, samadhaan, scope of work, seller account,
    statement of work, super stockist, supplied goods, supply contract, terms and conditions,
    terms of service, unpaid invoice, vendor agreement, white label, work order, works contract,
    डिस्ट्रीब्यूटर, फ्रेंचाइजी, बिल्टी, वर्क ऑर्डर, व्यापारिक विवाद`,
  strong: `
    distributor, freelance, freelancer, indemnity, main contractor, mou, nda, service agreement,
    sub contractor, subcontractor, supplier, vendor, workmanship, अनुबंध, कॉन्ट्रैक्ट, टेंडर,
    डीलरशिप, सप्लायर`,
  moderate: `
    app development, arhtiya, blacklisted, blacklisting, breach, bulk order, business deal,
    business partner, carpenter, client, collaboration, commission agent, consignment,
    consultancy fees, container, contract, contractor, customer, deal, deliverables, dhandha,
    earnest money, emd, equipment, exclusive, export, exported, exporter, fabricator, freight,
    goods, ikrarnama, imported, importer, indiamart, influencer, interior designer, invoice,
    karobar, logistics, maal, machinery, manufacturer, milestone, outlet, outsourcing,
    partnership, pending bills, poach, professional fees, purchase agreement, quotation,
    raw material, retailer, retainer, retainership, shipment, shipping line, sla,
    software project, sponsorship, stockist, supply agreement, tender, territory, theka, thekedar,
    tie up, trader, transporter, unpaid bills, vyapar, vyapari, wholesale, wholesaler, आढ़ती,
    इकरारनामा, एजेंसी, करार, कारोबार, ठेका, ठेकेदार, थोक, धंधा, पार्टी पेमेंट, माल, व्यवसाय,
    व्यापार, व्यापारी, सप्लाई`,
  weak: `
    advance, agency, agreement, brand, business, buyer, clause, commercial, competitor,
    consultant, draft, firm, material, order, partners, party, payment, profit, services, supply,
    terms, एग्रीमेंट, पार्टी, बिजनेस, सौदा`,
  situations: [
    [
      BUSINESS_PARTY,
      `${DEFECT}, ${DELAY}, ${MONEY}, ${NOT_RETURNING}, backed out, cancel, terminated`,
    ],
    [
      `consignment, equipment, goods, invoice, maal, material, pending bills, stock, माल`,
      `${DEFECT}, ${NOT_RETURNING}, bhej, payment, supply, पेमेंट, भुगतान, भेज`,
    ],
    [
      `${BUSINESS_PARTY}, ${TRADESPERSON}, construction, kaam, work, काम`,
      `${DELAY}, advance, एडवांस`,
      `${MONEY}, balance, hire, kaam, pay, work, काम`,
    ],
    [
      `business partner, partner, sajhedar, पार्टनर, साझेदार`,
      `${FRAUD}, ${MONEY}, bound, hisab, liable, loan, sign, हिसाब`,
    ],
    [
      `consignment, export, exported, shipment, supplied`,
      `buyer, customer, party`,
      `${NEGATION}, discount, dispute`,
    ],
    [
      `agreement, contract, deal, एग्रीमेंट`,
      `
        backed out, breach, break, checked, clause, draft, enforce, exit, penalty, review,
        terminate, tod, vet, violated, तोड़`,
    ],
    [`agency, company, firm`, `advance le, take advance, एडवांस ले`, NEGATION],
  ],
};
