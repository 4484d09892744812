import { DEMAND } from '../concepts/actions.js';
import { BUILDER, SOCIETY } from '../concepts/organisations.js';
import { APARTMENT, LOAN, PREMISES } from '../concepts/things.js';
import { DEFECT, DELAY, NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const REAL_ESTATE_TERMS: WeightedTerms = {
  decisive: `
    allotment letter, apartment association, apartment owners, apartment ownership,
    associate member, assured return, builder buyer, built up area, buyback scheme, bye laws,
    byelaws, bylaws, cam charges, car park, car parking, carpet area, chs, cluster redevelopment,
    co operative society, commencement certificate, common area, common space,
    completion certificate, construction agreement, construction linked, cooperative court,
    cooperative society, corpus fund, deed of declaration, deemed conveyance, delay compensation,
    delay penalty, delayed possession, deputy registrar, development agreement, edc, eoi,
    flat booking, flat buyer, flat buyers, flat owners, floor rise, gated community, general body,
    hardship allowance, home buyer, homebuyer, housing society, ifms, iod, jarjar, jda,
    joint development, kaoa, loading factor, maharera, maintenance charges, managing committee,
    mofa, nominal member, non occupancy, occupancy certificate, occupation certificate,
    offer of possession, owners association, paaa, parking slot, parking space,
    permanent alternate, plot booking, possession date, possession delay, possession letter,
    pre emi, pre launch, preferential location, prelaunch, redevelopment, registrar of societies,
    rera, resident welfare, rwa, sale of parking, saleable area, self redevelopment, sick project,
    sinking fund, slum rehab, slum rehabilitation, society chairman, society committee,
    society dues, society election, society flat, society maintenance, society member,
    society noc, society secretary, stalled project, structural audit, stuck project, subvention,
    super area, super built, transit rent, tripartite, welfare association, आवास विकास, कॉलोनाइजर,
    जर्जर, रीडेवलपमेंट, रेरा, विकास प्राधिकरण, सोसाइटी मेंटेनेंस, हाउसिंग बोर्ड, हाउसिंग सोसाइटी`,
  strong: `
    amenities, amenity, association, bildar, booking amount, builder, common passage,
    construction company, developer, oc, parking, real estate, realty, rebuilding,
    retirement home, seepage, share certificate, transfer charges, transfer fee, uds,
    under construction, पार्किंग, बिल्डर`,
  moderate: `
    2bhk, 3bhk, allotment, allottee, allottees, amrapali, ansal, aoa, apartment, bba, bhk, bptp,
    brochure, building wale, carpet, casagrand, chairman, channel partner, cidco, clubhouse, cmda,
    committee, common terrace, common toilet, complex, condominium, corridor, dda, dilapidated,
    dlf, dtcp, duct, elevator, emaar, ev charger, facilities, facility manager, fire exit, flat,
    floor plan, fsi, gated society, gda, godrej properties, ground floor, handed over, handover,
    high rise, hiranandani, hmda, housing board, huda, infratech, jaypee, layout, lda, leakage,
    lift, lobby, lodha, m3m, maintenance bill, maintenance dues, maintenance fee, mc members,
    mezzanine, mhada, move in charges, mygate, omaxe, pajeshan, parsvnath, penthouse, play area,
    plc charges, prestige group, project, promoter, puravankara, raheja, realtor, rebuild,
    reconstruction, refuge area, row house, sample flat, secretary, senior living, sgm, shoe rack,
    sobha, society, society wale, sosaiti, sq ft, sqft, sra, stilt, stp, structural,
    studio apartment, supertech, swimming pool, top floor, township, unitech, upper floor,
    upstairs, vatika, villa, visitor parking, water tank, अपार्टमेंट, आवंटन, कॉलोनी, डेवलपर,
    पजेशन, फ्लैट, बिल्डिंग, बिल्डिंग वाले, मेंटेनेंस, लिफ्ट, सीलन, सोसाइटी, सोसाइटी वाले, सोसायटी`,
  weak: `
    agm, approved, assignment, balcony, bathroom, bda, block, booked, booking, building, ceiling,
    colony, common, election, floor, grill, keys, maintenance, mall, noc, passage, phase,
    possession, president, residential, residents, strays, terrace, tower, unit, watchman,
    waterproofing, wing`,
  situations: [
    [
      BUILDER,
      `
        ${DEFECT}, ${DELAY}, ${DEMAND}, ${LOAN}, ${NEGATION}, ${PREMISES}, agreement, booked,
        cancel, gst, pay, plot, possession, project, refund, registration, registry, पजेशन,
        रजिस्ट्री`,
    ],
    [
      SOCIETY,
      `
        ${APARTMENT}, ${NEGATION}, agm, bachelor, balcony, charges, charging, commercial, dog,
        dues, election, fine, funds, group, hostel, leak, leakage, lift, maintenance, meeting,
        member, noc, notice, parking, penalty, pets, plot, renovation, repair, residents, rules,
        tenant, terrace, transfer, visitors, water, पार्किंग, मेंटेनेंस`,
    ],
    [
      `${APARTMENT}, dukan, home, house, plot, retirement home, shop, दुकान, प्लॉट`,
      `
        allotment, allotted, book, booked, booking, handed over, handover, launch, mall, project,
        प्रोजेक्ट, बुक, बुकिंग`,
    ],
    [
      APARTMENT,
      `
        cracks, facilities, keys, leak, leakage, maintenance, monthly charges, parking,
        possession, seepage, upstairs, पजेशन, सीलन`,
    ],
    [
      `${APARTMENT}, layout, project, प्रोजेक्ट`,
      `
        ${DELAY}, back out, cancel, delivery, nahi mil, not given, not received, promised, refund,
        नहीं मिल`,
    ],
    [
      `${APARTMENT}, layout, plot, प्लॉट`,
      `authority, colony, company, scheme, कंपनी, कॉलोनी`,
      `allotted, installment, instalment, kist, pay, registry, किस्त, रजिस्ट्री`,
    ],
    [
      `colony, layout, project, township, कॉलोनी`,
      `approval, approved, development, drains, electricity, roads, sadak, सड़क`,
    ],
  ],
};
