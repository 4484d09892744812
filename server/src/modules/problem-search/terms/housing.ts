import { DELAY, EXPULSION, NOT_RETURNING, PREMISES } from './concepts.js';
import type { TermsByTopic } from './types.js';

const OWNER = `owner, malik, malkin, मालिक, मालकिन`;
const DEPOSIT = `deposit, advance, security, security deposit, एडवांस, डिपॉजिट, सिक्योरिटी, अमानत`;
const BUILDER = `builder, developer, promoter, realtor, colonizer, bildar, बिल्डर, डेवलपर, कॉलोनाइजर`;
const SOCIETY = `society, association, rwa, committee, secretary, सोसाइटी, सोसायटी, समिति`;

export const HOUSING_TERMS = {
  'rent-tenancy': {
    decisive: `
      landlord, landlady, land lord, tenant, tenancy, rent agreement, rental agreement,
      lease agreement, lease deed, leave and licence, leave and license, rent control, rent act,
      house owner, pg owner, paying guest, sublet, sublease, subtenant, lessee, lessor, licensee,
      licensor, pagdi, pagadi, pagri, kirayedar, kiraydar, kiraedar, kirayadar, kirayedari, kiraya,
      kiraye, kirayanama, makan malik, makanmalik, makan malkin, dukan malik, bhadekaru, किरायेदार,
      किरायदार, किरायेदारी, किराया, किरायानामा, मकान मालिक, मकानमालिक, मकान मालकिन, दुकान मालिक, पगड़ी,
      रेंट`,
    strong: `
      rent, rental, lease, evict, eviction, vacate, security deposit, pg, flatmate, roommate,
      lock in, brokerage, painting charges, bhada, khali, भाड़ा, खाली, बेदखली, लीज`,
    weak: `${DEPOSIT}, owner, room, hostel, premises, bachelor, kamra, कमरा, मालिक`,
    situations: [
      [OWNER, DEPOSIT],
      [
        OWNER,
        `${EXPULSION}, rent, vacate, moved out, cut water, cut electricity, locked, repairs,
        painting, khali, खाली`,
      ],
      [`${PREMISES}, pg, hostel`, `rent, rental, lease, vacate, evict, khali, खाली`],
      [`deposit, security deposit`, `${NOT_RETURNING}, deducted, refund, vacate, moved out`],
      [`rent, rental`, `${NOT_RETURNING}, increase, hike, arrears, raised, late, receipt`],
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
      possession delay, possession date, allotment letter, carpet area, super built, gated community,
      assured return, subvention, bye laws, byelaws, bylaws, common area, bildar, बिल्डर, रेरा,
      हाउसिंग सोसाइटी, कॉलोनाइजर, आवास विकास`,
    strong: `
      society, developer, apartment, allotment, allottee, amenities, parking, seepage, leakage,
      waterproofing, oc, fsi, mhada, dda, sra, huda, cidco, housing board, township, clubhouse,
      सोसाइटी, सोसायटी, अपार्टमेंट, आवंटन, पार्किंग`,
    weak: `
      flat, possession, project, booked, association, committee, maintenance, lift, terrace, tower,
      residents, noc, agm, फ्लैट`,
    situations: [
      [BUILDER, `${DELAY}, ${PREMISES}, plot, possession, refund, cancel, booked, project, पजेशन`],
      [
        SOCIETY,
        `flat, apartment, maintenance, parking, leak, leakage, repair, terrace, lift, noc, member,
        election, pets, transfer, charges, penalty, water, agm, मेंटेनेंस, पार्किंग`,
      ],
      [`flat, apartment, villa, plot, फ्लैट`, `booked, handover, handed over, project, बुक, बुकिंग`],
      [`flat, apartment, फ्लैट`, `possession, leak, leakage, seepage, upstairs, maintenance, पजेशन`],
    ],
  },
} satisfies TermsByTopic;
