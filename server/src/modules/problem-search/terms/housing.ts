import { DELAY, EXPULSION, HARASSMENT, NOT_RETURNING, PREMISES, THREAT } from './concepts.js';
import type { TermsByTopic } from './types.js';

const OWNER = `owner, malik, malkin, मालिक, मालकिन`;
const DEPOSIT = `deposit, advance, security, security deposit, एडवांस, डिपॉजिट, सिक्योरिटी, अमानत`;
const BUILDER = `
  builder, developer, promoter, realtor, colonizer, bildar, बिल्डर, डेवलपर, कॉलोनाइजर`;
const SOCIETY = `society, association, rwa, committee, secretary, सोसाइटी, सोसायटी, समिति`;

export const HOUSING_TERMS = {
  'rent-tenancy': {
    decisive: `
      landlord, landlady, land lord, tenant, tenancy, rent agreement, rental agreement,
      lease agreement, lease deed, leave and licence, leave and license, rent control, rent act,
      house owner, pg owner, paying guest, sublet, sublease, subtenant, lessee, lessor, licensee,
      licensor, pagdi, pagadi, pagri, kirayedar, kiraydar, kiraedar, kirayadar, kirayedari, kiraya,
      kiraye, kirayanama, makan malik, makanmalik, makan malkin, dukan malik, bhadekaru, pugree,
      pg wale, co living, nobroker, nestaway, bhadotri, rented out, renting out, rent out, let out,
      eviction notice, eviction suit, eviction case, bonafide requirement, किरायेदार, किरायदार,
      किरायेदारी, किराया, किरायानामा, मकान मालिक, मकानमालिक, मकान मालकिन, दुकान मालिक, पगड़ी, रेंट,
      भाड़ेदार`,
    strong: `
      rent, rental, lease, evict, eviction, vacate, security deposit, pg, flatmate, roommate,
      lock in, brokerage, painting charges, bhada, khali, room owner, flat owner, shop owner,
      room malik, occupant, notice to vacate, move out, moved out, 11 months, भाड़ा, खाली, बेदखली,
      लीज, रूम`,
    weak: `${DEPOSIT}, owner, room, hostel, premises, bachelor, kamra, कमरा, मालिक`,
    situations: [
      [OWNER, DEPOSIT],
      [
        OWNER,
        `
          rent, vacate, cut water, cut electricity, locked, repairs, painting, khali, moved out,
          key, entering, electricity, bijli, खाली, बिजली`,
      ],
      [`${PREMISES}, pg, hostel`, `rent, rental, lease, vacate, evict, khali, खाली`],
      [`deposit, security deposit`, `${NOT_RETURNING}, deducted, refund, vacate, moved out`],
      [`rent, rental`, `${NOT_RETURNING}, increase, hike, arrears, raised, late, receipt`],
      [
        `${PREMISES}, pg`,
        `${NOT_RETURNING}, wont leave, not leaving`,
        `staying, living, occupant, moved out, rehta, रहता`,
      ],
      [`${PREMISES}, pg, hostel`, DEPOSIT, NOT_RETURNING],
      [OWNER, EXPULSION, `${PREMISES}, saman, belongings, सामान`],
      [
        `landlord, landlady, tenant, makan malik, kirayedar, मकान मालिक, किरायेदार`,
        `${THREAT}, ${HARASSMENT}, ${DEPOSIT}, evict, vacate, khali, property, false case, खाली`,
      ],
    ],
  },
  'real-estate': {
    decisive: `
      real estate, rera, maharera, builder, homebuyer, home buyer, housing society,
      cooperative society, co operative society, chs, apartment association, owners association,
      welfare association, apartment owners, rwa, aoa, managing committee, society maintenance,
      maintenance charges, non occupancy, sinking fund, corpus fund, occupancy certificate,
      occupation certificate, completion certificate, deemed conveyance, redevelopment,
      joint development, jda, under construction, prelaunch, pre launch, delayed possession,
      possession delay, possession date, allotment letter, carpet area, super built,
      gated community, assured return, subvention, bye laws, byelaws, bylaws, common area, bildar,
      apartment ownership, share certificate, society noc, flat owners, flat booking, plot booking,
      booking amount, builder buyer, mofa, sale of parking, tripartite, possession letter,
      society chairman, construction company, बिल्डर, रेरा, हाउसिंग सोसाइटी, कॉलोनाइजर, आवास विकास`,
    strong: `
      society, developer, apartment, allotment, allottee, amenities, parking, seepage, leakage,
      waterproofing, oc, fsi, mhada, dda, sra, huda, cidco, housing board, township, clubhouse,
      flat, upstairs, association, residents, mezzanine, villa, gated, sq ft, sqft, bhk, 2bhk, 3bhk,
      uds, bda, gda, lda, hmda, cmda, dtcp, bba, pajeshan, high rise, brochure, sample flat, carpet,
      floor plan, plc charges, godrej properties, dlf, supertech, jaypee, unitech, prestige group,
      सोसाइटी, सोसायटी, अपार्टमेंट, आवंटन, पार्किंग, फ्लैट, पजेशन, मेंटेनेंस`,
    weak: `
      possession, project, booked, committee, maintenance, lift, terrace, tower, noc, agm,
      residential, bathroom, balcony, grill, ceiling, watchman`,
    situations: [
      [
        BUILDER,
        `
          ${DELAY}, ${PREMISES}, plot, possession, refund, cancel, booked, project, paid, nahi mila,
          पजेशन, नहीं मिला`,
      ],
      [
        SOCIETY,
        `
          flat, apartment, maintenance, parking, leak, leakage, repair, terrace, lift, noc, member,
          election, pets, transfer, charges, penalty, water, agm, मेंटेनेंस, पार्किंग`,
      ],
      [`flat, apartment, villa, plot, फ्लैट`, `booked, handover, handed over, project, बुक, बुकिंग`],
      [`flat, apartment, फ्लैट`, `possession, leak, leakage, seepage, upstairs, maintenance, पजेशन`],
      [
        `rera, maharera, रेरा`,
        `complaint, order, approved, registered, plot, flat, refund, project`,
      ],
      [SOCIETY, `tenant, bachelor, dog, visitors, fine, not allowing`],
      [
        `project, construction, प्रोजेक्ट`,
        `${DELAY}, stopped, abandoned, band, बंद`,
        `emi, paid, flat, possession, booked, फ्लैट`,
      ],
      [
        `plot, flat, प्लॉट, फ्लैट`,
        `company, scheme, colony, authority, कंपनी, कॉलोनी`,
        `kist, kiste, instalment, installment, allotted, registry, किस्त, रजिस्ट्री`,
      ],
      [BUILDER, `emi, loan, tax, gst, transfer, ownership, registry, registration, agreement`],
      [
        `flat, apartment, villa, फ्लैट`,
        `${DELAY}, delivery, construction stopped, promised, supposed`,
      ],
    ],
  },
} satisfies TermsByTopic;
