import { CANCELLATION, DEMAND, PAYING, REFUND } from '../concepts/actions.js';
import { EDUCATION_PROVIDER, TRADESPERSON } from '../concepts/organisations.js';
import { DEPOSIT, MONEY, PRODUCT, VEHICLE } from '../concepts/things.js';
import { DEFECT, DELAY, FRAUD, NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CONSUMER_TERMS: WeightedTerms = {
  decisive: `
    admission fee, air india, ajio, amc, authorised service, auto renewal, baggage,
    bill correction, cancellation charges, carat, carry bag, cars24, cash on delivery,
    club mahindra, coaching fee, consumer, consumer commission, consumer court, consumer forum,
    consumer helpline, convenience fee, course fee, croma, current bill, customer court,
    dark pattern, dead on arrival, defective product, deficiency in service, deficiency of service,
    deficient service, denied boarding, district commission, district forum, e commerce, e daakhil,
    ecommerce, empty box, excess bill, expired product, expiry date, expiry product,
    extended warranty, fake product, false advertising, faulty meter, faulty product, fee refund,
    fees wapas, flight cancelled, flight delay, food poisoning, free replacement, goibibo,
    grahak adalat, grahak forum, guarantee period, hidden charges, holiday package, indigo,
    jago grahak, jiomart, job card, kam tol, legal metrology, lemon car, lost baggage,
    lost luggage, makemytrip, making charges, manufacturing defect, manufacturing fault, meesho,
    misleading advertisement, missed flight, movers, mrp, myntra, national commission, ncdrc,
    no cost emi, non refundable, nykaa, online kharida, online mangaya, online order,
    online shopping, open box, overbooked, overcharged, packers, power bill, print rate,
    product liability, replacement policy, return pickup, return request, service center,
    service centre, short weight, snapdeal, spare parts, spicejet, state commission, timeshare,
    tour operator, tour package, unacademy, underweight, unfair contract, unfair trade, upbhogta,
    upbhokta, upgrad, varanti, vistara, waranty, warranty, warrenty, wrong bill, wrong item,
    wrong product, wrong size, उपभोक्ता, उपभोक्ता फोरम, एक्सपायरी, एमआरपी, कंज्यूमर, कम तौल, कैरेट,
    प्रिंट रेट, फीस वापस, वारंटी, सर्विस सेंटर, सेवा में कमी, स्मार्ट मीटर, हॉलमार्क`,
  strong: `
    airline, amazon, bijli bill, bike rental, blinkit, car rental, customer care, customer support,
    defective, electricity bill, flipkart, furlenco, furniture rental, grahak, not delivered,
    refund, rental car, rentomojo, service charge, urban company, zepto, zoomcar, ग्राहक,
    बिजली बिल, रिफंड`,
  moderate: `
    aakash institute, ac, act fibernet, admission consultant, adulterated, agoda, air asia,
    air conditioner, airtel, akasa, album, amusement park, apple, appliance, asus, auto pay,
    autopay, beej, bescom, bharat matrimony, bigbasket, bijli vibhag, bill jyada, bluedart,
    boarding, booking com, bookmyshow, bosch, boutique, brand new, broadband, bses, bsnl,
    bus operator, bus wale, byjus, cab fare, cable operator, cancellation fee, capitation,
    cash memo, cashback, caterer, catering, checkin, cinema, cleartrip, coaching, cockroach, combo,
    complaint number, cooler, coupon, courier, coursera, cult fit, darzi, data pack, dealer,
    decathlon, decorator, delhivery, delivery boy, discom, disconnection, discount, dishwasher,
    dmart, dominos, donation, dry cleaner, dry cleaning, dtdc, dth, dukan wale, dukandar, earbuds,
    easemytrip, electrician, electricity board, electricity connection, electricity department,
    eureka forbes, event company, exchange offer, expiry, extra charge, faulty, fedex, fees,
    fertiliser, fiitjee, fine print, firstcry, flight, food delivery, forum, fridge, fungus,
    furniture, gadget, garage, garanti, gas agency, gas connection, gas cylinder, geyser, ghatiya,
    gift card, gym, haier, hallmark, halwai, havells, homelane, honda, hotel booking, hyundai,
    ielts, ifb, ikea, indane, insect, installation, instamart, interior, internet connection,
    inverter, iphone, irctc, ixigo, jeevansathi com, jeweller, jio, jvvnl, kent ro, kfc, laptop,
    laundry, lenovo, lenskart, lg, livspace, lpg, luggage, makeup, mangaya, mangwaya,
    marriage garden, marriage hall, maruti, matrimony site, mattress, mbps, mcdonalds, mechanic,
    membership, meter reading, microwave, milawat, mileage, mmt, modular kitchen, motorola, msedcl,
    multiplex, netflix, nissan, odometer, ola, ola electric, oneplus, oppo, order kiya,
    ordered online, overbilling, overpriced, oyo, painter, pakka bill, panasonic, parking fee,
    parlour, paypal, pepperfry, pesticide, petrol pump, photographer, physics wallah, plane,
    plumber, pnr, power cut, pvr, rapido, realme, recharge, redbus, redmi, refrigerator,
    refundable, reliance digital, renault, repairing, replacement, resort, restaurant, roaming,
    royal enfield, salon, samsung, scaler, second hand car, seeds, servicing, set top, shadi hall,
    shopkeeper, shopping, showroom, sim port, simplilearn, skoda, sleeper bus, smart meter,
    smartwatch, sofa, solar, speed post, spinny, stale, subscription, sunar, supermarket, swiggy,
    tailor, tanishq, tata cliq, tata motors, tata play, technician, telecom, television, tent wale,
    tneb, toll free, tour, toyota, tracking id, train, transformer, travel agency, travel agent,
    treadmill, tuition fees, tv, tvs, tyre, uber, uppcl, urban ladder, used car, vacation club,
    valet, vedantu, veg order, vivo, vlcc, vodafone, volkswagen, voltage, voltas, voucher,
    washing machine, water bill, water purifier, wedding hall, wedding photographer, wedding venue,
    whirlpool, whitehat, wifi, workshop, xiaomi, yamaha, zomato, अमेज़न, ऑर्डर, कस्टमर केयर,
    कूरियर, कूलर, कोचिंग, गारंटी, गैस एजेंसी, घटिया, टीवी, टेंट वाले, ट्रांसफार्मर, डिलीवरी बॉय,
    डीलर, तौल, दर्जी, दुकान वाले, दुकानदार, पक्का बिल, पार्लर, पेट्रोल पंप, प्रोडक्ट, फीस, फोरम,
    फ्रिज, फ्लाइट, फ्लिपकार्ट, बस वाले, बिजली विभाग, बीज, ब्रॉडबैंड, मंगवाया, मंगाए, मिलावट, मीटर,
    मीशो, मैकेनिक, मैरिज गार्डन, रिचार्ज, रिपेयर, रिप्लेस, रीडिंग, रेस्टोरेंट, विद्युत, शादी हॉल,
    शोरूम, सर्विस, सिलेंडर, सुनार, हलवाई`,
  weak: `
    ${EDUCATION_PROVIDER}, ${PRODUCT}, advertisement, ather, banquet, bekar, bijli, bill, booked,
    booking, bought, brand, broken, cancellation, charged, charges, colour, commission, connection,
    course, covered, customer, damaged, delivered, delivery, dell, diesel, duplicate, electricity,
    exchange, extra, fare, godrej, guarantee, hotel, hp, internet, juice, khana, kharab, kharida,
    kimat, mahindra, meal, meter, nakli, network, not working, order, ordered, package, packed,
    parcel, petrol, philips, plan, poor, post office, prepaid, price, promised, purchase, quality,
    receipt, repair, ruined, seat, seller, service, size, sony, spa, speed, store, tatkal, ticket,
    trip, tuta, uniform, vigyapan, कनेक्शन, कीमत, खराब, खरीदा, टिकट, टूटा, दाम, नकली, पेट्रोल,
    बिजली, बिल, बेकार, रसीद, विज्ञापन`,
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
        battery, booking, dealer, defect, delivery, diesel, engine, faulty, gearbox, kharab,
        mileage, petrol, repainted, service, service centre, servicing, showroom, spare, warranty,
        इंजन, खराब, डीजल, डीलर, पेट्रोल, शोरूम, सर्विस`,
    ],
    [
      EDUCATION_PROVIDER,
      `
        ${DEPOSIT}, ${REFUND}, admission cancel, course, donation, emi, fake promise, fee, fees,
        placement, tc, transfer certificate, टीसी, फीस`,
    ],
    [
      `
        booking, bus, cab, flight, hotel, order, package, parcel, room booking, ticket, tour,
        train, trip, ऑर्डर, टिकट, ट्रेन, पार्सल, फ्लाइट, बुकिंग, होटल`,
      `
        ${CANCELLATION}, ${REFUND}, damaged, delayed, empty, late, lost, missed, missing, nahi aa,
        not come, not delivered, not received, overcharged, refused, wrong, नहीं आ`,
    ],
    [PRODUCT, `${REFUND}, badal, exchange, replace, बदल`],
    [
      TRADESPERSON,
      `
        ${DEFECT}, ${DELAY}, ${FRAUD}, ${NOT_RETURNING}, ${REFUND}, burnt, cancel, charged,
        did nothing, extra, guarantee, jala, lost, nothing, shut, जला`,
    ],
    [
      `bill, meter, बिल, मीटर`,
      `
        bijli, double, down, electricity, excess, extra, full, galat, high, huge, inflated,
        internet, jyada, water, wrong, गलत, ज्यादा, बिजली`,
    ],
    [`connection, कनेक्शन`, `bijli, electricity, gas, internet, power, water, गैस, बिजली`],
    [`bus, flight, plane, train`, `boarding, gate, luggage, offloaded, seat`],
    [
      `biryani, bottle, burger, food, khana, meal, packet, pizza, खाना, पैकेट, बोतल`,
      `
        chipkali, cockroach, fungus, hair, insect, keeda, lizard, non veg, stale, worm, कीड़ा,
        कॉकरोच, छिपकली, बासी`,
    ],
    [
      `${PRODUCT}, ${VEHICLE}`,
      `${PAYING}, booked, ordered, ऑर्डर, बुक`,
      `
        delivery nahi, nahi aa, nahi mil, no delivery, not delivered, not received, डिलीवरी नहीं,
        नहीं आ, नहीं मिल`,
    ],
    [
      EDUCATION_PROVIDER,
      `${DEMAND}, badha, charging, hike, बढ़ा`,
      `${MONEY}, books, charges, uniform, किताब, ड्रेस`,
    ],
    [`app, membership, subscription, ऐप`, CANCELLATION, `charging, debited, deducting, kaat, काट`],
    [`number, sim, सिम`, `band kar, deactivated, port, पोर्ट, बंद कर`],
  ],
};
