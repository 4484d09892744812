import { CANCELLATION, CONSTRUCTION, DEMAND, REFUND } from '../concepts/actions.js';
import { BUILDER, SOCIETY } from '../concepts/organisations.js';
import { NEIGHBOUR, TENANT } from '../concepts/people.js';
import { APARTMENT, LAND, LOAN, MONEY, PERMISSION, PREMISES } from '../concepts/things.js';
import { DEFECT, DELAY, FRAUD, LEAKAGE, NEGATION, OBSTRUCTION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const REAL_ESTATE_TERMS: WeightedTerms = {
  decisive: `
    allotment letter, apartment act, apartment association, apartment owners, apartment ownership,
    associate member, association fees, association maintenance, assured rent, assured rental,
    assured return, builder buyer, builder delay, built up area, buyback scheme, bye laws, byelaws,
    bylaws, cam charges, carpet area, chs, cluster redevelopment, co operative society,
    commencement certificate, common amenities, common area, common space, completion certificate,
    construction agreement, construction linked, cooperative court, cooperative society,
    corpus fund, covered parking, deed of declaration, deemed conveyance, delay compensation,
    delay penalty, delayed possession, deputy registrar, development agreement, edc, eoi,
    flat booking, flat buyer, flat buyers, flat handover, flat possession, floor rise,
    guaranteed rent, gujrera, hardship allowance, home buyer, homebuyer, housing project,
    housing society, hrera, ifms, iod, jarjar, jda, joint development, kaoa, krera, loading factor,
    maharera, mahrera, maintenance charges, maintenance corpus, managing committee, mofa,
    nominal member, non occupancy, non occupancy charges, occupancy certificate,
    occupation certificate, offer of possession, open parking, owners association, paaa,
    parking slot, parking space, permanent alternate, plot booking, plot scheme,
    possession certificate, possession date, possession delay, possession letter, pre emi,
    pre launch, preferential location, prelaunch, redevelopment, registrar of societies, rera,
    resident welfare, rwa, sale of parking, saleable area, self redevelopment, sick project,
    sinking fund, slum rehab, slum rehabilitation, society agm, society bylaws, society chairman,
    society charges, society committee, society dues, society election, society flat,
    society formation, society maintenance, society management, society member, society noc,
    society office, society registrar, society rules, society secretary, society transfer, sra,
    stalled project, stilt parking, structural audit, stuck project, subvention, super area,
    super built, tdr, tnrera, transit rent, tripartite, wbrera, welfare association, आरडब्ल्यूए,
    आवास विकास, ऑक्यूपेंसी, कॉलोनाइजर, गृह निर्माण समिति, जर्जर, पुनर्विकास, प्लॉट स्कीम,
    फ्लैट बुक, मेंटेनेंस चार्ज, रीडेवलपमेंट, रेरा, विकास प्राधिकरण, सोसाइटी मेंटेनेंस,
    सोसायटी मेंटेनेंस, हाउसिंग बोर्ड, हाउसिंग सोसाइटी, हाउसिंग सोसायटी`,
  strong: `
    allottee, amenities, amenity, aoa, association, avaidh colony, bba, bildar, bilder,
    booking amount, builder, building committee, building secretary, car parking, cidco, clubhouse,
    coloniser, colonizer, colony illegal, common passage, construction company, developer,
    farm plot, gated community, illegal colony, mhada, oc, parking, real estate, realty,
    rebuilding, retirement home, sample flat, seepage, share certificate, transfer charges,
    transfer fee, uds, under construction, अवैध कॉलोनी, कॉलोनी अवैध, पार्किंग, बिल्डर`,
  moderate: `
    2bhk, 3bhk, allotment, allottees, amrapali, ansal, apartment, bhk, box grill, bptp, brochure,
    building, building wale, car park, carpet, casagrand, chairman, channel partner, club house,
    cmda, commercial unit, committee, common meter, common terrace, common toilet, community hall,
    complex, condominium, corridor, dda, dilapidated, dlf, dtcp, duct, elevator, emaar, ev charger,
    facilities, facility manager, fire exit, fire noc, fire safety, flat, flat owners, floor plan,
    fsi, gated society, gda, general body, godrej properties, ground floor, handed over, handover,
    high rise, hiranandani, hmda, housing board, huda, infratech, jaypee, layout, lda, leakage,
    lift, lobby, lodha, m3m, maintenance agency, maintenance bill, maintenance dues,
    maintenance fee, mc members, mezzanine, move in charges, mygate, omaxe, pajeshan, parsvnath,
    penthouse, play area, plc charges, podium, prestige group, project, promoter, puravankara,
    raheja, realtor, rebuild, reconstruction, refuge area, row house, secretary, senior living,
    sewage plant, sgm, shaft, shoe rack, site visit, sobha, society, society wale, sosaiti, sq ft,
    sqft, stilt, stp, structural, studio apartment, supertech, swimming pool, top floor, township,
    treasurer, unitech, upper floor, upstairs, vatika, villa, visitor parking, water tank,
    water tanker, waterproofing, अपार्टमेंट, आवंटन, कॉलोनी, टाउनशिप, डेवलपर, पजेशन, प्रोजेक्ट,
    फ्लेट, फ्लैट, बिल्डिंग, बिल्डिंग वाले, बुकिंग राशि, मेंटेनेंस, लिफ्ट, सीलन, सेक्रेटरी, सोसाइटी,
    सोसाइटी वाले, सोसाईटी, सोसायटी`,
  weak: `
    agm, approved, area, assignment, balcony, bathroom, bda, block, booked, booking, ceiling,
    charges, colony, common, construction, delivery, dues, election, floor, garden, gate,
    generator, grill, guard, keys, launch, maintenance, mall, meeting, member, municipal, noc,
    passage, pets, phase, pipe, possession, president, promised, residential, residents, strays,
    tank, terrace, tower, unit, watchman, wing, छत, टंकी, सदस्य`,
  contrary: `director, shareholder, trust`,
  situations: [
    [
      BUILDER,
      `
        ${CANCELLATION}, ${DEFECT}, ${DELAY}, ${DEMAND}, ${FRAUD}, ${LAND}, ${LOAN}, ${MONEY},
        ${NEGATION}, ${PERMISSION}, ${PREMISES}, agreement, amenities, area, booked, changed,
        extra, gst, parking, pay, possession, project, refund, registration, registry, पजेशन,
        रजिस्ट्री`,
    ],
    [
      SOCIETY,
      `
        ${APARTMENT}, ${CONSTRUCTION}, ${LEAKAGE}, ${NEGATION}, ${OBSTRUCTION}, ${PERMISSION},
        ${TENANT}, accounts, agm, audit, bachelor, balcony, cctv, charges, charging, commercial,
        dog, dues, election, fine, flat owners, funds, gate, grill, group, guard, hostel, lift,
        maintenance, meeting, member, membership, nominee, notice, parking, penalty, pets, plot,
        repair, residents, rules, terrace, transfer, visitors, water, चंदा, चार्ज, जुर्माना,
        पार्किंग, मेंटेनेंस, लिफ्ट`,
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
        ${LEAKAGE}, association, ceiling, common, cracks, facilities, keys, lift, maintenance,
        monthly charges, parking, possession, terrace, upstairs, छत, पजेशन, लिफ्ट`,
    ],
    [
      `${APARTMENT}, construction, layout, possession, project, प्रोजेक्ट`,
      `
        ${CANCELLATION}, ${DELAY}, ${REFUND}, band, delivery, kaam band, nahi mil, not received,
        promised, ruk, नहीं मिल, बंद, रुक`,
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
    [
      `apartment, building, complex, tower, इमारत, बिल्डिंग`,
      `
        collapse, cracks, crumbling, dangerous, dilapidated, falling, poor quality, substandard,
        unsafe, weak, दरार`,
    ],
    [LEAKAGE, `${NEIGHBOUR}, bathroom, ceiling, terrace, बाथरूम`],
    [`generator, lift, security guard, swimming pool, water supply, लिफ्ट`, `maintenance, मेंटेनेंस`],
  ],
};
