/** Things that several term lists share. */

export const LAND = `
  acre, agri land, agricultural land, agriculture land, bhukhand, bhumi, bigha, biswa, cents,
  dismil, farm, farm land, farmland, field, gunta, guntha, hectare, jagah, jameen, jamin, jmin,
  kanal, kattha, khet, kheti, land, marla, orchard, plantation, plot, site, vacant land, zameen,
  zamin, एकड़, कट्ठा, कृषि भूमि, खेत, खेती, खेतों, जगह, जमीन, डिसमिल, प्लॉट, बाग, बाड़ा, बिस्वा,
  बीघा, भूखंड, भूमि, हेक्टेयर`;

export const FARMLAND = `
  agri land, agricultural land, agriculture land, farm, farm land, farmer, farmland, field, khet,
  kheti, kisan, orchard, किसान, कृषि भूमि, खेत, खेती`;

export const PREMISES = `
  apartment, building, bungalow, chawl, dukan, duplex, flat, floor, ghar, godam, godown, haveli,
  home, homestay, house, kamra, kholi, kothi, makan, office space, portion, premises, quarter,
  room, shop, showroom, unit, villa, warehouse, कमरा, कोठी, गोदाम, घर, दुकान, परिसर, फ्लैट,
  बिल्डिंग, भवन, मकान, हवेली`;

export const APARTMENT = `
  1bhk, 2bhk, 3bhk, apartment, bhk, flat, tower, unit, villa, अपार्टमेंट, फ्लैट`;

export const IMMOVABLE_PROPERTY = `
  ${LAND}, ${PREMISES}, assets, estate, jaidad, jaydad, property, sampatti, जायदाद, प्रॉपर्टी,
  संपति, संपत्ति, सम्पत्ति`;

export const VEHICLE = `
  activa, auto, bike, biker, bolero, bus, cab, car, crane, dumper, e rickshaw, ev, four wheeler,
  gadi, innova, jcb, jeep, lorry, moped, motorbike, motorcycle, rickshaw, roadways, school bus,
  school van, scooter, scooty, scorpio, suv, tanker, taxi, tempo, tractor, trailer, trolley,
  truck, two wheeler, vahan, van, vehicle, ई रिक्शा, ऑटो, कार, गाड़ी, जीप, टेंपो, टैक्सी, ट्रक,
  ट्रैक्टर, ट्रॉली, डंपर, पिकअप, बस टक्कर, बस पलट, बस पलटने, बस पलटी, बस से, बाइक, बोलेरो,
  मोटरसाइकिल, रिक्शा, रोडवेज, वाहन, वैन, स्कूटर, स्कूटी`;

export const MONEY = `
  amount, cash, cr, crore, funds, hajar, hazar, inr, lac, lakh, money, nakad, nakdi, paisa, paise,
  payment, pesa, pese, rakam, rs, rupaiye, rupay, rupaye, rupee, rupees, rupiya, rupya, savings,
  thousand, करोड़, धन, नकद, नकदी, पेमेंट, पैसा, भुगतान, रकम, राशि, रुपए, रुपया, रुपये, लाख, हजार`;

export const JEWELLERY = `
  gehne, gold, jewar, jewarat, jewellery, jewelry, jewels, mangalsutra, ornaments, sona, गहने,
  जेवर, जेवरात, मंगलसूत्र, सोना`;

export const DEPOSIT = `
  advance, amanat, caution money, deposit, jama rashi, pagdi, security, security deposit, अमानत,
  एडवांस, जमा राशि, जमानत राशि, डिपॉजिट, धरोहर, सिक्योरिटी`;

export const LOAN = `
  bank loan, business loan, car loan, credit card, debt, education loan, emi, emis, gold loan,
  home loan, installment, instalment, karja, karz, kisht, kist, loan, lon, personal loan, ईएमआई,
  ऋण, कर्ज, किश्त, किस्त, लोन`;

export const PAY = `
  bonus, incentive, majduri, mehnatana, overtime, pagar, remuneration, salary, selary, selery,
  stipend, tanakha, tankha, tankhwa, tankhwah, vetan, wages, तनखा, तनख्वाह, पगार, मजदूरी, मानदेय,
  मेहनताना, वेतन, सैलरी`;

export const JOB = `
  duty, employee, employment, job, karmchari, naukari, naukri, nokari, nokri, staff, worker,
  कर्मचारी, जॉब, ड्यूटी, नोकरी, नौकरी`;

export const SHARE = `
  adhikar, baant, claim, distribute, divide, division, eligible, entitled, equal, equally, hakdar,
  half, haq, hissa, hisse, hissedari, part, portion, right, rights, share, shares, split, stake,
  अधिकार, बराबर, बांट, हक, हकदार, हिस्सा, हिस्सेदारी`;

export const BANK_ACCOUNT = `
  account, atm, bank account, card, credit card, current account, debit card, khata,
  salary account, savings account, wallet, अकाउंट, एटीएम, कार्ड, खाता`;

export const CHEQUE = `
  blank cheque, check, cheque, cheque book, chequebook, leaf, security cheque, चेक, चैक`;

export const ONLINE_CHANNEL = `
  anjan number, app, bumble, caller, dating, dating site, discord, email, face book, facebook, fb,
  gmail, google, google pay, gpay, grindr, group, hinge, id, insta, instagram, internet,
  job portal, link, linkedin, mail, matrimonial site, matrimony site, messages, messenger, msg,
  naukri com, net banking, olx, onlain, onlin, online, paytm, phonepe, portal, profile, qr, quikr,
  reddit, shaadi site, sharechat, signal app, skype, sms, snapchat, social media, telegram,
  tinder, twitter, unknown number, upi, video call, watsapp, website, whats app, whatsap,
  whatsapp, youtube, zoom, अनजान नंबर, आईडी, इंटरनेट, इंस्टा, इंस्टाग्राम, ईमेल, एप, ऐप, ऑनलाइन,
  ग्रुप, टेलीग्राम, फेसबुक, मैसेज, यूट्यूब, यूपीआई, लिंक, वाट्सएप, वीडियो कॉल, वेबसाइट, वॉट्सऐप,
  व्हाट्सएप, व्हाट्सऐप, सोशल मीडिया`;

export const PRIVATE_MEDIA = `
  chat, chats, clip, foto, images, mms, photo, photograph, pics, pictures, recorded, recording,
  reel, screenshot, selfie, tasvir, video, चैट, तस्वीर, फोटो, रिकॉर्डिंग, वीडियो`;

export const PRODUCT = `
  ac, air conditioner, appliance, bag, battery, bed, beej, biryani, biscuit, bottle, camera,
  cement, chair, charger, chimney, chocolate, clothes, cold drink, cooler, cosmetics, cream,
  cycle, cylinder, device, dishwasher, dress, earbuds, fan, food, fridge, furniture, gadget,
  generator, geyser, goods, headphones, heater, inverter, iphone, item, jute, kapde, laptop, led,
  lehenga, machine, mattress, microwave, milk, mixer, mobile, monitor, oven, packet, perfume,
  phone, pizza, printer, product, pump, purifier, refrigerator, ro, saman, saree, seeds, shampoo,
  shoes, sim, smartwatch, sofa, solar, speaker, spectacles, stove, table, tablet, television,
  tiles, toy, treadmill, tv, tyre, wardrobe, washing machine, watch, इन्वर्टर, एसी, कपड़े, कूलर,
  खाद, गीजर, घड़ी, जूते, टीवी, दूध, पंखा, पलंग, पैकेट, फर्नीचर, फोन, फ्रिज, बीज, बैटरी, मशीन,
  मोबाइल, लैपटॉप, वाशिंग मशीन, साड़ी, सामान, सोफा`;

export const TREATMENT = `
  abortion, anaesthesia, angioplasty, appendix, biopsy, blood, botox, braces, bypass, c section,
  caesarean, cataract, chemo, dawa, dawai, delivery, diagnosis, dialysis, dose, drip, embryo,
  endoscopy, filler, forceps, gall bladder, hernia, hysterectomy, icu, ilaj, implant, injection,
  ivf, jaanch, khoon, knee replacement, laser, lasik, liposuction, medicine, nasbandi, operated,
  operation, oxygen, pathri, patient, piles, plaster, prescribed, prescription, root canal, scan,
  sonography, stent, sterilisation, stitches, surgery, tablets, tanke, teeka, test report, tika,
  transfusion, transplant, treatment, tubectomy, ultrasound, vaccine, ventilator, x ray,
  अल्ट्रासाउंड, इंजेक्शन, इलाज, ऑक्सीजन, ऑपरेशन, खून, टांके, टीका, डिलीवरी, ड्रिप, दवा, दवाई,
  नसबंदी, पथरी, प्रसव, प्लास्टर, बेहोशी, मरीज, मोतियाबिंद, सर्जरी, सिजेरियन`;

export const BODY_PART = `
  aankh, arm, bachedani, bone, brain, daant, eye, eyesight, finger, haath, haddi, hand, head, hip,
  intestine, jaw, kidney, knee, leg, liver, naak, nas, nerve, nose, pair, ribs, skin, spine,
  stomach, teeth, throat, tooth, ungli, uterus, vision, आंख, उंगली, किडनी, दांत, नस, नाक, पेट,
  पैर, बच्चेदानी, सिर, हड्डी, हाथ`;

export const IDENTITY_DOCUMENT = `
  aadhaar, aadhar, birth certificate, certificate, documents, mark sheet, marksheet, pan card,
  praman, records, voter id, अंकतालिका, आधार, आधार कार्ड, दस्तावेज, प्रमाण, प्रमाणपत्र, मार्कशीट`;

export const CREATIVE_WORK = `
  art, article, artwork, blog, book, brand, business name, cartoon, channel, code, company name,
  content, design, film, firm name, font, formula, game, gana, geet, idea, illustration, image,
  invention, jingle, kahani, kavita, kitab, lecture, logo, lyrics, movie, music, novel, packaging,
  pattern, photograph, podcast, poem, product photos, recipe, research, script, shayari,
  shop name, software, song, source code, story, study material, template, thesis, tune, उपन्यास,
  कविता, कहानी, किताब, गाना, गीत, डिजाइन, धुन, पुस्तक, फिल्म, ब्रांड, भजन, रचना, लेख, शायरी`;

export const WEAPON = `
  axe, bandook, blade, boiling, chaku, chhuri, chimta, danda, gun, hot iron, hot spoon, iron rod,
  katta, kerosene, knife, kulhadi, lathi, machete, mitti tel, pistol, revolver, rods, sariya,
  sickle, sword, talwar, tamancha, कट्टा, कुल्हाड़ी, केरोसिन, चाकू, चिमटा, छुरी, डंडा, तमंचा,
  तलवार, बंदूक, मिट्टी तेल, लाठी, सरिया`;
