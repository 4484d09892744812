import { DEATH, EDUCATION_PROVIDER, NOT_RETURNING, VEHICLE } from './concepts.js';
import type { TermsByTopic } from './types.js';

const PRODUCT = `
  product, item, phone, mobile, iphone, laptop, tv, television, fridge, refrigerator, ac,
  air conditioner, washing machine, geyser, purifier, inverter, battery, appliance, furniture, sofa,
  mattress, shoes, watch, headphones, food, saman, सामान, मोबाइल, फोन, फ्रिज, टीवी, लैपटॉप, एसी`;

const DEFECT = `
  defect, faulty, damaged, broken, not working, stopped working, stopped, repair, replace,
  duplicate, poor quality, wrong, problem, breakdown, kharab, nakli, tuta, खराब, खराबी, नकली, टूटा`;

const CARE_PROVIDER = `
  doctor, dr, hospital, clinic, surgeon, dentist, nurse, nursing home, lab, aspatal, daktar, डॉक्टर,
  अस्पताल, हॉस्पिटल, चिकित्सक, नर्स`;

const TREATMENT = `
  surgery, operation, treatment, diagnosis, injection, medicine, anaesthesia, icu, patient,
  caesarean, c section, transfusion, implant, ivf, ilaj, dawai, dawa, इलाज, ऑपरेशन, दवा, दवाई, मरीज,
  इंजेक्शन, नसबंदी, प्रसव`;

export const CONSUMER_TERMS = {
  consumer: {
    decisive: `
      consumer, consumer court, consumer forum, ncdrc, deficiency in service, deficiency of service,
      unfair trade, misleading advertisement, defective, manufacturing defect, warranty,
      service centre, service center, customer care, customer support, mrp, overcharged, amazon,
      flipkart, myntra, meesho, snapdeal, zomato, swiggy, makemytrip, ecommerce, e commerce,
      online shopping, online order, packers, airline, flight cancelled, baggage, tour operator,
      tour package, holiday package, timeshare, electricity bill, upbhokta, grahak, bijli bill,
      indigo, air india, spicejet, vistara, goibibo, blinkit, zepto, jiomart, nykaa, ajio, croma,
      urban company, cars24, club mahindra, unacademy, upgrad, expired product, expiry date,
      food poisoning, service charge, carry bag, e daakhil, shopkeeper, dukandar, movers,
      not delivered, wrong product, fake product, lemon car, auto renewal, hidden charges, उपभोक्ता,
      कंज्यूमर, ग्राहक, वारंटी, बिजली बिल, सर्विस सेंटर, दुकानदार`,
    strong: `
      refund, replacement, faulty, showroom, dealer, courier, flight, luggage, irctc, travel agent,
      travel agency, hotel booking, restaurant, gym, salon, subscription, membership, broadband,
      telecom, airtel, jio, vodafone, bsnl, recharge, uber, ola, oyo, coaching, byjus, gas cylinder,
      gas agency, electricity connection, meter, bijli, tailor, dry cleaner, laundry, photographer,
      caterer, banquet, mechanic, garage, workshop, jeweller, hallmark, insect, cockroach,
      adulterated, milawat, matrimony site, samsung, oneplus, xiaomi, fedex, dtdc, bluedart,
      delhivery, speed post, post office, water bill, fridge, laptop, washing machine, product,
      ordered online, mangaya, mangwaya, kharab, beej, seeds, fertiliser, pesticide, course,
      classes, ielts, tuition fees, mangaye, order kiya, delivery boy, cashback, voucher, gift card,
      guarantee, garanti, exchange offer, bill jyada, overbilling, smart meter, bescom, discom, dth,
      set top, sim port, wifi, water purifier, furniture, sofa, mattress, iphone, television,
      air conditioner, refrigerator, tyre, resort, pnr, tatkal, boarding, cinema, multiplex, spa,
      parlour, dry cleaning, tuta, रिफंड, शोरूम, कूरियर, फ्लाइट, बिजली, विद्युत, मीटर, गारंटी,
      कोचिंग, मिलावट, मंगाया, मंगवाया, फ्रिज, खराब, बीज, मंगाए, ऑर्डर, डिलीवरी बॉय, कस्टमर केयर,
      रिप्लेस, रिपेयर, टूटा`,
    weak: `
      ${PRODUCT}, ${EDUCATION_PROVIDER}, delivery, order, bill, bought, purchase, service, ticket,
      hotel, train, fees, booked, charged, electricity, connection, parcel, seller, bag, packed,
      juice, ruined, quality, cancellation, बिल, टिकट, फीस, कनेक्शन`,
    situations: [
      [PRODUCT, DEFECT],
      [VEHICLE, `defect, faulty, dealer, showroom, engine, mileage, servicing, new, kharab, खराब`],
      [EDUCATION_PROVIDER, `fees, refund, course, tc, transfer certificate, फीस`],
      [
        `order, parcel, ticket, hotel, trip, hall, venue, photographer, ऑर्डर, पार्सल, टिकट`,
        `cancel, refund, lost, not received, not delivered, never came, empty, कैंसिल, रिफंड`,
      ],
      [
        `product, item, saman, phone, mobile, laptop, सामान, मोबाइल`,
        `refund, return, exchange, wapas, badal, वापस, बदल`,
      ],
      [`train, railway, bus, cab, hotel, ट्रेन, रेलवे`, `refund, cancel, late, overcharged, रिफंड`],
    ],
  },
  'medical-negligence': {
    decisive: `
      medical negligence, malpractice, wrong treatment, wrong diagnosis, misdiagnosis, misdiagnosed,
      wrong surgery, wrong operation, wrong medicine, wrong injection, botched, medical council,
      failed surgery, galat ilaj, galat operation, galat dawai, quack, jholachap, wrong report,
      wrong blood, medical records, hospital negligence, doctor negligence, hair transplant,
      cosmetic surgery, गलत इलाज, गलत ऑपरेशन, गलत दवा, चिकित्सकीय लापरवाही, चिकित्सा लापरवाही,
      झोलाछाप`,
    strong: `
      doctor, hospital, surgeon, surgery, dentist, nursing home, aspatal, operation, ilaj, icu,
      caesarean, c section, clinic, gynaecologist, stitches, ventilator, cataract, root canal,
      nasbandi, lab, pathology, diagnostic, patient, mareez, injection, anaesthesia, dialysis,
      chemotherapy, mri, biopsy, vaccine, side effects, overdose, pharmacy, chemist, nurse,
      ambulance, daktar, dawai, stillbirth, amputation, डॉक्टर, अस्पताल, ऑपरेशन, इलाज, हॉस्पिटल,
      नसबंदी, मरीज, इंजेक्शन, दवाई, सर्जरी, चिकित्सक, प्रसव`,
    weak: `
      ${TREATMENT}, negligence, medical, laparwahi, stomach, kidney, eye, blood, cancer, scan,
      ultrasound, cotton, infection, newborn, लापरवाही, आंख, पेट`,
    situations: [
      [
        `${CARE_PROVIDER}, ${TREATMENT}`,
        `
          negligence, negligent, careless, mistake, wrong, error, infection, complication,
          paralysed, blind, failed, worse, damaged, inside, laparwahi, galat, galti, bigad, false,
          reaction, expired, लापरवाही, गलत, गलती, बिगड़, रिएक्शन`,
      ],
      [CARE_PROVIDER, `${DEATH}, lost baby, coma, overbilling, inflated, records, discharge`],
      [CARE_PROVIDER, TREATMENT],
      [`delivery, डिलीवरी`, `${DEATH}, stomach, baby, bleeding, bacha, बच्चा, पेट`],
      [TREATMENT, `${DEATH}, lost, after, baad, consent, बाद`],
    ],
  },
  'motor-accident': {
    decisive: `
      accident, road accident, mact, hit and run, rash driving, drunk driving, drink and drive,
      drunk and drive, motor vehicle, mv act, third party claim, run over, ran over, knocked down,
      collision, collided, traffic challan, traffic police, traffic fine, 304a, 279, durghatna,
      takkar, exident, drink drive, drunken driving, kuchal, road rage, thokar, accident claim,
      accident compensation, third party insurance, without licence, without license, signal jump,
      lok adalat challan, दुर्घटना, एक्सीडेंट, टक्कर, हादसा, मोटर वाहन, मोटरयान, कुचल, ठोकर,
      एक्सिडेंट, गाड़ी जब्त`,
    strong: `
      driving licence, driving license, rto, challan, traffic, pedestrian, crash, overspeeding,
      helmet, rc transfer, vehicle, truck, lorry, bike, number plate, dl, fastag, toll, puc, driver,
      driving, scooty, tractor, gadi, rc, overtaking, wrong side, red light, seat belt, tinted,
      breathalyser, pothole, ड्राइविंग लाइसेंस, आरटीओ, चालान, ट्रक, ड्राइवर, ट्रैक्टर, गाड़ी, बाइक,
      आरसी`,
    weak: `${VEHICLE}, injured, injury, fracture, road, ghayal, chot, घायल, चोट`,
    situations: [
      [
        VEHICLE,
        `
          ${DEATH}, hit, hit me, rammed, dashed, crash, overturned, injured, fracture, accident,
          thok, kuchal, ghayal, lag gayi, scratched, damaged, compensation, muavza, ठोक, कुचल, घायल,
          पलट, मुआवजा`,
      ],
      [
        VEHICLE,
        `
          rc, challan, rto, towed, licence, license, chalan, fines, seized, permit, चालान, आरसी,
          जब्त`,
      ],
      [
        VEHICLE,
        `sold, bechi, bech, transfer, बेची, बेच`,
        `name, change name, transfer, fines, naam, ownership, नाम, ट्रांसफर`,
      ],
      [VEHICLE, `ownership, registration, second hand, noc`],
      [VEHICLE, `came in front, in front, samne aa, brake, skid, dent, सामने आ`],
    ],
  },
  insurance: {
    decisive: `
      insurance, mediclaim, insurance claim, health insurance, life insurance, term plan, lic, ulip,
      irda, irdai, tpa, cashless, sum assured, policyholder, policy holder, pre existing,
      preexisting, repudiated, surrender value, claim rejected, claim denied, star health, bima,
      policy ka paisa, survey report, no claim bonus, total loss, idv, ayushman, death claim,
      claim settlement, claim pass, pmjjby, pmfby, बीमा, इंश्योरेंस, मेडिक्लेम, एलआईसी, पॉलिसी,
      आयुष्मान`,
    strong: `
      premium, policy, maturity, underwriter, endowment, annuity, waiting period, co pay,
      network hospital, प्रीमियम, क्लेम, इन्शुरन्स, इंश्योरेन्स`,
    weak: `claim, nominee, surveyor, ombudsman, lapsed, reimbursement`,
    situations: [
      [
        `insurance, insurance claim, health insurance, policy, mediclaim, lic, bima, बीमा, पॉलिसी`,
        `${NOT_RETURNING}, claim, rejected, settle, lapsed, mis sold, missold, क्लेम, खारिज, दावा`,
      ],
      [
        `claim, क्लेम`,
        `${VEHICLE}, hospital, disclosed, disease, diabetes, surveyor, अस्पताल`,
        `${NOT_RETURNING}, rejected, खारिज`,
      ],
      [`insurance, bima, बीमा`, `${VEHICLE}, ${DEATH}, hospital, stolen, fire, crop, फसल`],
      [`policy`, `agent, premium, surrender, maturity, nominee, bond, sold, cover`],
    ],
  },
} satisfies TermsByTopic;
