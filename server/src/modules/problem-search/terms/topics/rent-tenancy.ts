import { DEATH, DEMAND, RESIDING, VACATING } from '../concepts/actions.js';
import { OWNER } from '../concepts/people.js';
import { DEPOSIT, MONEY, PREMISES } from '../concepts/things.js';
import {
  EXPULSION,
  HARASSMENT,
  NEGATION,
  NOT_RETURNING,
  OCCUPATION,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const RENT_TENANCY_TERMS: WeightedTerms = {
  decisive: `
    arrears of rent, bhada karar, bhadekaru, bhadotri, bonafide requirement, co living,
    dukan malik, eviction case, eviction notice, eviction suit, fair rent, holding over, kiraedar,
    kiraya badha, kirayadar, kirayanama, kiraydar, kirayedar, kirayedari, lease agreement,
    leave and licence, leave and license, lessee, lessor, lock in period, makan malik,
    makan malkin, makanmalik, model tenancy, nestaway, nobroker, notice to quit, own use, pagadi,
    pagdi, pagri, paying guest, personal necessity, pg owner, pg wale, protected tenant, pugree,
    rent act, rent agreement, rent arrears, rent authority, rent control, rent controller,
    rent court, rent deed, rent out, rent receipt, rental agreement, rental deposit, rented out,
    renting out, standard rent, statutory tenant, sublease, sublet, subtenant, tenancy,
    tenant verification, किरायदार, किराया बढ़, किरायानामा, किरायेदार, किरायेदारी, दुकान मालिक,
    पगड़ी, पीजी, भाड़ेदार, मकान मालकिन, मकान मालिक, मकानमालिक, रेंट एग्रीमेंट`,
  strong: `
    house owner, khali kar, khali karwa, khali nahi, kiraya, kiraye, land lord, landlady,
    landlord, lease deed, let out, licensee, licensor, rent, rental, renter, tenant, vacate,
    किराया, खाली कर, खाली करवा, खाली नहीं, रेंट`,
  moderate: `
    11 mahine, 11 month, 11 months, 11 महीने, agreement expired, airbnb, arrears, bachelors,
    bhada, brokerage, chawl, commercial space, deep cleaning, escalation, evict, eviction,
    flat owner, flatmate, furnished, homestay, house hunting, kamra khali, lease, lease expired,
    lease period, leased, licence expired, license expired, lock in, lodger, malkin, move out,
    moved out, notice to vacate, occupant, occupier, office space, on lease, painting charges, pg,
    repainting, room malik, room owner, room rent, roommate, security deposit, shifted out,
    shop owner, stanza, unfurnished, vacating, warehouse, wear and tear, zolo, बेदखली, भाड़ा,
    मालकिन, रूम, लीज`,
  weak: `
    ${DEPOSIT}, bachelor, hostel, kamra, khali, malik, marammat, owner, premises, room, terms,
    कमरा, खाली, मरम्मत, मालिक`,
  contrary: DEATH,
  situations: [
    [`${OWNER}, landlady, landlord, makan malik, मकान मालिक`, DEPOSIT],
    [
      OWNER,
      `
        ${EXPULSION}, ${VACATING}, agreement, arrears, badha, bijli, camera, chhat, cut,
        electricity, entering, guests, hike, increase, key, leak, leaking, lock, locked, marammat,
        notice, painting, pani, rent, repair, repairs, roof, saman, seepage, tala, tapak, water,
        छत, टपकती, ताला, पानी, बढ़, बिजली, मरम्मत, सामान, सीलन`,
    ],
    [
      `${PREMISES}, hostel, jagah, pg, जगह`,
      `
        11 mahine, 11 month, 11 महीने, agreement expired, evict, khali kar, khali karwa,
        khali nahi, kiraya, lease, lease expired, let out, licence expired, license expired, rent,
        rental, vacate, किराया, खाली कर, खाली करवा, खाली नहीं`,
    ],
    [`deposit, security deposit, डिपॉजिट`, `${NOT_RETURNING}, ${VACATING}, deducted, refund`],
    [
      `kiraya, rent, rental, किराया, रेंट`,
      `
        ${NEGATION}, ${NOT_RETURNING}, arrears, badha, double, hike, increase, late, raised,
        receipt, बढ़`,
    ],
    [`${PREMISES}, pg`, `agreement, lease, एग्रीमेंट`, `ended, expired, khatam, over, renew, खत्म`],
    [
      `${PREMISES}, hostel, pg`,
      DEPOSIT,
      `${NOT_RETURNING}, ${VACATING}, deducted, kaat, left, काट`,
    ],
    [
      `house owner, land lord, landlady, landlord, renter, tenant`,
      `
        ${DEMAND}, ${DEPOSIT}, ${EXPULSION}, ${HARASSMENT}, ${NEGATION}, ${OCCUPATION}, ${THREAT},
        ${VACATING}, agreement, damage, khali kar, khali nahi, police, registration, renew,
        renewal, rent, repairs, rights, stamp duty, खाली कर, खाली नहीं`,
    ],
    [
      `de, give, giving, let, दे`,
      PREMISES,
      `agreement, clause, rehna, to company, to family, to students, एग्रीमेंट, रहना`,
    ],
    [PREMISES, `10 years, 3 years, 5 years, 9 years`, `agreement, clause, lock in, terms`],
    [OWNER, MONEY, VACATING],
    [RESIDING, PREMISES, `saal, years, साल`, `${EXPULSION}, ${VACATING}, no agreement`],
    [
      `agreement, lease, licence, license, term`,
      `before, ended, expired, lapsed`,
      `${VACATING}, asked to leave`,
    ],
    [`dukandar, occupant, occupier, shopkeeper, दुकानदार`, `${EXPULSION}, ${VACATING}, out`],
    [`${PREMISES}, pg`, `${RESIDING}, occupant`, `not paying, stopped paying`],
    [`hostel, pg, पीजी`, `${VACATING}, food, left, notice, refund`],
  ],
};
