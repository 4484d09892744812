import { DEATH, DEMAND, RESIDING, SALE, VACATING } from '../concepts/actions.js';
import { LANDLORD, OWNER, TENANT } from '../concepts/people.js';
import { DEPOSIT, LEGAL_CASE, MONEY, PREMISES } from '../concepts/things.js';
import {
  EXPULSION,
  HARASSMENT,
  LEAKAGE,
  NEGATION,
  NOT_RETURNING,
  OCCUPATION,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const RENT_TENANCY_TERMS: WeightedTerms = {
  decisive: `
    arrears of rent, bhada karar, bhadekaru, bhadotri, bhogyam, bonafide requirement, co living,
    dukan malik, eviction case, eviction notice, eviction suit, fair rent, heavy deposit,
    holding over, kiraedar, kiraya badha, kiraya baki, kirayadar, kirayanama, kiraydar, kiraye dar,
    kirayedar, kirayedari, lease agreement, lease renewal, leave and licence, leave and license,
    leave licence, leave license, lessee, lessor, lock in period, makan malik, makan malkin,
    makanmalik, model tenancy, nestaway, nobroker, notice to quit, own use, pagadi, pagdi, pagri,
    paying guest, personal necessity, pg owner, pg wale, protected tenant, pugree, rent act,
    rent agreement, rent arrears, rent authority, rent control, rent controller, rent court,
    rent deed, rent due, rent hike, rent increase, rent increment, rent out, rent receipt,
    rental agreement, rental arrears, rental deposit, rented out, renting out, standard rent,
    statutory tenant, sublease, sublet, subtenant, tenancy, tenant verification, unpaid rent,
    किरायदार, किराया बकाया, किराया बढ़, किरायानामा, किराये दार, किरायेदार, किरायेदारी, दुकान मालिक,
    पगड़ी, पीजी, भाड़ेदार, मकान मालकिन, मकान मालिक, मकानमालिक, रेंट एग्रीमेंट, रेंट कंट्रोल,
    लीज एग्रीमेंट, लैंडलॉर्ड`,
  strong: `
    bhade par, bhade se, cessed building, flatmate, ghar malik, house owner, khali kar,
    khali karwa, khali nahi, kiraya, land lord, landlady, landlord, lease deed, let out, licensee,
    licensor, pg, rent, rental, renter, tenant, tenent, vacate, किराया, खाली कर, खाली करवा,
    खाली नहीं, भाड़े पर, रेंट`,
  moderate: `
    11 mahine, 11 month, 11 months, 11 महीने, 22 month, 22 months, 33 months, agreement expired,
    airbnb, arrears, bachelors, bhada, broker fee, brokerage, caution deposit, chawl,
    cleaning charges, commercial space, deep cleaning, dukan wale, escalation, evict, eviction,
    flat back, flat owner, furnished, homestay, house back, house hunting, kamra khali, lease,
    lease expired, lease period, leased, licence expired, licence lapsed, license expired, lock in,
    lockin, lodger, malkin, move out, moved out, notice to leave, notice to vacate, occupant,
    occupier, office space, on lease, owner, painting charges, repainting, room malik, room owner,
    room partner, room rent, roommate, security deposit, shifted out, shop back, shop owner,
    shop wale, stanza, sub meter, submeter, tolet, unfurnished, vacating, warehouse, wear and tear,
    zolo, छात्रावास, दुकान वाले, बेदखली, भाड़ा, मालकिन, रूम, लीज, सब मीटर`,
  weak: `
    ${DEPOSIT}, 1bhk, 1rk, agreement, bachelor, broker, chabi, damages, dukan, guests, hostel,
    increase, kamra, keys, khali, lock, mahina, malik, marammat, monthly, non veg, painting, pets,
    premises, renew, room, shift, shifting, shop, staying, tala, terms, एग्रीमेंट, कमरा, खाली,
    चाबी, ताला, दुकान, मरम्मत, महीना, मालिक`,
  contrary: DEATH,
  situations: [
    [`${LANDLORD}, ${OWNER}`, DEPOSIT],
    [
      OWNER,
      `
        ${EXPULSION}, ${LEAKAGE}, ${VACATING}, agreement, arrears, badha, bijli, camera, chhat,
        cut, deducting, electricity, entering, enters, fan, fittings, geyser, guests, hike, hra,
        increase, inspection, kaat, key, leaking, lift, lock, locked, maintenance, marammat, meter,
        non veg, notice, painting, pan, pani, pay for, rent, repair, repairs, roof, saman, tala,
        visitors, water, काट, छत, ताला, पानी, बढ़, बिजली, मरम्मत, सामान`,
    ],
    [
      `${PREMISES}, hostel, jagah, pg, जगह`,
      `
        11 mahine, 11 month, 11 महीने, agreement expired, evict, khali kar, khali karwa,
        khali nahi, kiraya, lease, lease expired, let out, licence expired, license expired, rent,
        rental, vacate, किराया, खाली कर, खाली करवा, खाली नहीं`,
    ],
    [
      `deposit, security, security amount, security deposit, security money, डिपॉजिट, सिक्योरिटी`,
      `${NOT_RETURNING}, ${VACATING}, deducted, refund`,
    ],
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
      `${LANDLORD}, ${TENANT}, sublet, subtenant`,
      `
        ${DEATH}, ${DEMAND}, ${DEPOSIT}, ${EXPULSION}, ${HARASSMENT}, ${LEGAL_CASE}, ${MONEY},
        ${NEGATION}, ${OCCUPATION}, ${SALE}, ${THREAT}, ${VACATING}, agreement, bill, damage,
        police, registration, renew, renewal, rent, repairs, rights, stamp duty, बिल`,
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
    [
      `${PREMISES}, pg`,
      `${RESIDING}, occupant`,
      `defaulting, nahi de, not paying, stopped paying, नहीं दे`,
    ],
    [`hostel, pg, पीजी`, `${VACATING}, food, left, notice, refund`],
    [
      `agreement, lease, licence, license, एग्रीमेंट, लीज`,
      `ended, expired, khatam, lapsed, over, खत्म`,
      `khali nahi, nahi nikal, not leaving, not moving, not vacating, खाली नहीं, नहीं निकल`,
    ],
    [OWNER, PREMISES, `${DEPOSIT}, ${EXPULSION}, ${VACATING}`],
    [
      `${TENANT}, dukandar, family, shopkeeper, दुकानदार`,
      PREMISES,
      `agreement, clause, lease, एग्रीमेंट`,
    ],
  ],
};
