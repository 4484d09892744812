import { DEATH, EDUCATION_PROVIDER, NOT_RETURNING, VEHICLE } from './concepts.js';
import type { TermsByTopic } from './types.js';

const PRODUCT = `
  product, item, phone, mobile, iphone, laptop, tv, television, fridge, refrigerator, ac,
  air conditioner, washing machine, geyser, purifier, inverter, battery, appliance, furniture, sofa,
  mattress, shoes, watch, headphones, food, saman, सामान, मोबाइल, फोन, फ्रिज, टीवी, लैपटॉप, एसी`;

const DEFECT = `
  defect, faulty, damaged, broken, not working, stopped working, stopped, repair, replace, duplicate,
  poor quality, wrong, problem, breakdown, kharab, nakli, tuta, खराब, खराबी, नकली, टूटा`;

const CARE_PROVIDER = `
  doctor, dr, hospital, clinic, surgeon, dentist, nurse, nursing home, lab, aspatal, daktar,
  डॉक्टर, अस्पताल, हॉस्पिटल, चिकित्सक, नर्स`;

const TREATMENT = `
  surgery, operation, treatment, diagnosis, injection, medicine, anaesthesia, icu, patient,
  caesarean, c section, transfusion, implant, ivf, ilaj, dawai, dawa, इलाज, ऑपरेशन, दवा, दवाई,
  मरीज, इंजेक्शन, नसबंदी, प्रसव`;

export const CONSUMER_TERMS = {
  consumer: {
    decisive: `
      consumer, consumer court, consumer forum, ncdrc, deficiency in service, deficiency of service,
      unfair trade, misleading advertisement, defective, manufacturing defect, warranty,
      service centre, service center, customer care, customer support, mrp, overcharged, amazon,
      flipkart, myntra, meesho, snapdeal, zomato, swiggy, makemytrip, ecommerce, e commerce,
      online shopping, online order, packers, airline, flight cancelled, baggage, tour operator,
      tour package, holiday package, timeshare, electricity bill, upbhokta, grahak, bijli bill,
      उपभोक्ता, कंज्यूमर, ग्राहक, वारंटी, बिजली बिल, सर्विस सेंटर`,
    strong: `
      refund, replacement, faulty, showroom, dealer, shopkeeper, courier, flight, luggage, irctc,
      travel agent, travel agency, hotel booking, restaurant, gym, salon, subscription, membership,
      broadband, telecom, airtel, jio, vodafone, bsnl, recharge, uber, ola, oyo, coaching, byjus,
      not delivered, gas cylinder, gas agency, electricity connection, meter, dukandar, bijli,
      रिफंड, दुकानदार, शोरूम, कूरियर, फ्लाइट, बिजली, विद्युत, मीटर, गारंटी, कोचिंग`,
    weak: `${PRODUCT}, ${EDUCATION_PROVIDER},
      delivery, order, bill, bought, purchase, service, ticket, hotel, train, fees, booked, charged,
      electricity, connection, guarantee, parcel, seller, बिल, टिकट, फीस, ऑर्डर, कनेक्शन`,
    situations: [
      [PRODUCT, DEFECT],
      [VEHICLE, `defect, faulty, dealer, showroom, engine, mileage, servicing, new, kharab, खराब`],
      [EDUCATION_PROVIDER, `fees, refund, course, फीस`],
      [
        `order, parcel, ticket, hotel, trip, hall, venue, photographer, ऑर्डर, पार्सल, टिकट`,
        `cancel, refund, lost, not received, not delivered, never came, empty, कैंसिल, रिफंड`,
      ],
    ],
  },
  'medical-negligence': {
    decisive: `
      medical negligence, malpractice, wrong treatment, wrong diagnosis, misdiagnosis, misdiagnosed,
      wrong surgery, wrong operation, wrong medicine, wrong injection, botched, medical council,
      failed surgery, galat ilaj, galat operation, galat dawai, गलत इलाज, गलत ऑपरेशन, गलत दवा,
      चिकित्सकीय लापरवाही, चिकित्सा लापरवाही`,
    strong: `doctor, hospital, surgeon, surgery, dentist, nursing home, aspatal, डॉक्टर, अस्पताल`,
    weak: `${TREATMENT}, clinic, negligence, medical, laparwahi, लापरवाही, हॉस्पिटल`,
    situations: [
      [
        `${CARE_PROVIDER}, ${TREATMENT}`,
        `negligence, negligent, careless, mistake, wrong, error, infection, complication, paralysed,
        blind, failed, worse, damaged, inside, laparwahi, galat, galti, bigad, लापरवाही, गलत, गलती,
        बिगड़`,
      ],
      [CARE_PROVIDER, `${DEATH}, lost baby, coma, overbilling, inflated, records, discharge`],
      [CARE_PROVIDER, TREATMENT],
    ],
  },
  'motor-accident': {
    decisive: `
      accident, road accident, mact, hit and run, rash driving, drunk driving, drink and drive,
      drunk and drive, motor vehicle, mv act, third party claim, run over, ran over, knocked down,
      collision, collided, traffic challan, traffic police, traffic fine, 304a, 279, durghatna,
      takkar, exident, दुर्घटना, एक्सीडेंट, टक्कर, हादसा, मोटर वाहन, मोटरयान`,
    strong: `
      driving licence, driving license, rto, challan, traffic, pedestrian, crash, overspeeding,
      helmet, rc transfer, ड्राइविंग लाइसेंस, आरटीओ, चालान`,
    weak: `${VEHICLE}, driver, driving, injured, injury, fracture, road, ghayal, chot, घायल, चोट`,
    situations: [
      [
        VEHICLE,
        `hit, hit me, rammed, dashed, crash, overturned, injured, fracture, accident, thok, kuchal,
        ghayal, ठोक, कुचल, घायल, पलट`,
      ],
      [VEHICLE, `rc, challan, rto, towed, licence, license, chalan, चालान, आरसी`],
    ],
  },
  insurance: {
    decisive: `
      insurance, mediclaim, insurance claim, health insurance, life insurance, term plan, lic, ulip,
      irda, irdai, tpa, cashless, sum assured, policyholder, policy holder, pre existing,
      preexisting, repudiated, surrender value, claim rejected, claim denied, star health, bima,
      बीमा, इंश्योरेंस, मेडिक्लेम, एलआईसी`,
    strong: `premium, policy, maturity, पॉलिसी, प्रीमियम, क्लेम`,
    weak: `claim, nominee, surveyor, ombudsman, lapsed, reimbursement`,
    situations: [
      [
        `insurance, insurance claim, health insurance, policy, mediclaim, lic, bima, बीमा, पॉलिसी`,
        `${NOT_RETURNING}, claim, rejected, settle, lapsed, mis sold, missold, क्लेम, खारिज, दावा`,
      ],
    ],
  },
} satisfies TermsByTopic;
