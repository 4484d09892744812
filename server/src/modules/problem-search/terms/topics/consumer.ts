import { EDUCATION_PROVIDER, TRADESPERSON } from '../concepts/organisations.js';
import { PRODUCT, VEHICLE } from '../concepts/things.js';
import { DEFECT, DELAY, NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CONSUMER_TERMS: WeightedTerms = {
  decisive: `
    admission fee, air india, ajio, amc, authorised service, auto renewal, baggage,
    cancellation charges, carat, carry bag, cars24, cash on delivery, club mahindra, coaching fee,
    consumer, consumer commission, consumer court, consumer forum, consumer helpline,
    convenience fee, course fee, croma, current bill, dark pattern, dead on arrival,
    deficiency in service, deficiency of service, denied boarding, district commission,
    district forum, e commerce, e daakhil, ecommerce, empty box, expired product, expiry date,
    extended warranty, fake product, false advertising, fee refund, fees wapas, flight cancelled,
    flight delay, food poisoning, free replacement, goibibo, hidden charges, holiday package,
    indigo, jiomart, job card, kam tol, legal metrology, lemon car, lost baggage, makemytrip,
    making charges, manufacturing defect, meesho, misleading advertisement, missed flight, movers,
    mrp, myntra, national commission, ncdrc, no cost emi, non refundable, nykaa, online order,
    online shopping, open box, overbooked, overcharged, packers, power bill, print rate,
    product liability, replacement policy, return pickup, return request, service center,
    service centre, short weight, snapdeal, spare parts, spicejet, state commission, timeshare,
    tour operator, tour package, unacademy, underweight, unfair contract, unfair trade, upbhokta,
    upgrad, vistara, warranty, wrong bill, wrong item, wrong product, उपभोक्ता, उपभोक्ता फोरम,
    एक्सपायरी, एमआरपी, कंज्यूमर, कम तौल, कैरेट, प्रिंट रेट, फीस वापस, वारंटी, सर्विस सेंटर,
    सेवा में कमी, हॉलमार्क`,
  strong: `
    airline, amazon, bijli bill, blinkit, customer care, customer support, defective,
    electricity bill, flipkart, grahak, not delivered, refund, service charge, urban company,
    zepto, ग्राहक, बिजली बिल, रिफंड`,
  moderate: `
    aakash institute, ac, act fibernet, adulterated, agoda, air conditioner, airtel, album,
    amusement park, appliance, asus, beej, bescom, bharat matrimony, bigbasket, bill jyada,
    bluedart, boarding, booking com, bookmyshow, boutique, brand new, broadband, bsnl, byjus,
    capitation, cashback, caterer, cinema, cleartrip, coaching, cockroach, combo,
    complaint number, cooler, coupon, courier, cult fit, darzi, dealer, delhivery, delivery boy,
    discom, disconnection, discount, dishwasher, donation, dry cleaner, dry cleaning, dtdc, dth,
    dukandar, earbuds, electrician, electricity connection, eureka forbes, event company,
    exchange offer, faulty, fedex, fees, fertiliser, fiitjee, firstcry, flight, forum, fridge,
    furniture, gadget, garage, garanti, gas agency, gas cylinder, geyser, ghatiya, gift card, gym,
    haier, hallmark, homelane, honda, hotel booking, hyundai, ielts, ikea, indane, insect,
    installation, instamart, interior, inverter, iphone, irctc, ixigo, jeevansathi com, jeweller,
    jio, kent ro, laptop, laundry, lenovo, lenskart, lg, livspace, lpg, luggage, mangaya, mangaye,
    mangwaya, marriage hall, maruti, matrimony site, mattress, mechanic, membership,
    meter reading, microwave, milawat, modular kitchen, multiplex, ola, ola electric, oneplus,
    oppo, order kiya, ordered, ordered online, overbilling, oyo, painter, parking fee, parlour,
    paypal, pepperfry, pesticide, petrol pump, photographer, physics wallah, plane, plumber, pnr,
    power cut, rapido, realme, recharge, redbus, refrigerator, reliance digital, repairing,
    replacement, resort, restaurant, royal enfield, salon, samsung, seeds, servicing, set top,
    shopkeeper, shopping, showroom, sim port, simplilearn, smart meter, smartwatch, sofa, solar,
    speed post, spinny, subscription, sunar, supermarket, swiggy, tailor, tata cliq, tata motors,
    tata play, technician, telecom, television, toll free, tour, toyota, tracking id, train,
    transformer, travel agency, travel agent, treadmill, tuition fees, tv, tyre, uber,
    urban ladder, vedantu, vivo, vlcc, vodafone, voltage, voltas, voucher, washing machine,
    water bill, water purifier, whirlpool, whitehat, wifi, workshop, xiaomi, zomato, अमेज़न,
    ऑर्डर, कस्टमर केयर, कूरियर, कूलर, कोचिंग, गारंटी, गैस एजेंसी, घटिया, टीवी, ट्रांसफार्मर,
    डिलीवरी बॉय, दर्जी, दुकानदार, पेट्रोल पंप, प्रोडक्ट, फीस, फोरम, फ्रिज, फ्लाइट, फ्लिपकार्ट,
    बीज, मंगवाया, मंगाए, मंगाया, मिलावट, मीटर, मीशो, रिचार्ज, रिपेयर, रिप्लेस, रीडिंग, विद्युत,
    शोरूम, सर्विस, सिलेंडर, सुनार`,
  weak: `
    ${EDUCATION_PROVIDER}, ${PRODUCT}, bag, banquet, bijli, bill, booked, booking, bought, brand,
    cancellation, charged, classes, connection, course, covered, delivered, delivery, electricity,
    guarantee, hotel, internet, juice, kharab, meter, order, packed, parcel, post office, product,
    purchase, quality, receipt, repair, ruined, seller, service, spa, store, tatkal, ticket, trip,
    tuta, कनेक्शन, खराब, टिकट, टूटा, बिजली, बिल, रसीद`,
  situations: [
    [PRODUCT, DEFECT],
    [
      `${PRODUCT}, ${VEHICLE}`,
      `buy, kharid, mangaya, naya, nayi, new, ordered, purchased, खरीद, नई, नया, मंगाया`,
      `${DEFECT}, ${NEGATION}`,
    ],
    [
      VEHICLE,
      `
        battery, booking, dealer, defect, engine, faulty, gearbox, kharab, mileage, servicing,
        showroom, इंजन, खराब, शोरूम`,
    ],
    [
      EDUCATION_PROVIDER,
      `course, donation, fees, placement, refund, tc, transfer certificate, टीसी, फीस`,
    ],
    [
      `
        booking, bus, cab, flight, order, parcel, ticket, tour, train, trip, ऑर्डर, टिकट, ट्रेन,
        पार्सल, फ्लाइट, बुकिंग`,
      `
        cancel, damaged, empty, late, lost, nahi aa, not come, not delivered, not received,
        overcharged, refund, कैंसिल, नहीं आ, रद्द, रिफंड`,
    ],
    [PRODUCT, `badal, exchange, refund, return, wapas, बदल, वापस`],
    [
      TRADESPERSON,
      `
        ${DEFECT}, ${DELAY}, ${NOT_RETURNING}, cancel, charged, extra, guarantee, lost, nothing,
        refund, shut`,
    ],
    [
      `bill, meter, बिल, मीटर`,
      `
        bijli, double, down, electricity, excess, extra, full, galat, high, huge, inflated,
        internet, jyada, water, wrong, गलत, ज्यादा, बिजली`,
    ],
    [`connection, कनेक्शन`, `bijli, electricity, gas, internet, power, water, गैस, बिजली`],
    [`bus, flight, plane, train`, `boarding, gate, luggage, offloaded, seat`],
  ],
};
