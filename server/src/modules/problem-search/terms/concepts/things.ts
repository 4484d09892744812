/** Things that several term lists share. */

export const LAND = `
  acer, acers, acre, agri land, agricultural land, agriculture land, ankanam, araji, bhukand,
  bhukhand, bhumi, bigha, biswa, cents, decimal, dismil, farm, farm land, farmland, field, gaj,
  gunta, guntha, hectare, jagah, kanal, kathas, kattha, khasra, khet, kheti, killa, land, marla,
  open land, orchard, plantation, plot, site, sq yards, square yards, survey number, vacant land,
  zameen, आराजी, एकड़, कट्ठा, कनाल, किल्ला, कृषि भूमि, खसरा, खेत, खेती, गज, जगह, जमीन, डिसमिल,
  पलाट, प्लाट, बाग, बाड़ा, बिस्वा, बीघा, भू भाग, भूखंड, भूमि, मरला, हेक्टेयर`;

export const FARMLAND = `
  agri, agri land, agricultural, agricultural land, agriculture, agriculture land, bagicha,
  coffee estate, cultivation, farm, farm land, farmer, farmland, field, khet, kheti, kisan, krishi,
  orchard, paddy field, plantation, आराजी, किसान, कृषि, कृषि भूमि, खेत, खेती, बगीचा`;

export const PREMISES = `
  1bhk, 1rk, 2bhk, 3bhk, apartment, basement, bhk, building, bungalow, chawl, commercial space,
  dukan, duplex, farm house, farmhouse, flat, floor, ghar, godam, godown, haveli, home, homestay,
  house, jhuggi, kamra, kholi, kothi, makan, mkan, office space, outhouse, portion, premises,
  quarter, quarters, residence, room, shop, showroom, tenement, unit, villa, warehouse, अपार्टमेंट,
  कमरा, कोठी, क्वार्टर, गोदाम, घर, झुग्गी, झोपड़ी, दुकान, परिसर, फ्लैट, बिल्डिंग, भवन, मकान, रूम,
  शॉप, हवेली`;

export const APARTMENT = `
  1bhk, 2bhk, 3bhk, 4bhk, apartment, bhk, builder floor, flat, flet, penthouse, row house, unit,
  villa, अपार्टमेंट, फ्लेट, फ्लैट, विला`;

export const IMMOVABLE_PROPERTY = `
  ${LAND}, ${PREMISES}, assets, estate, immovable, jaidad, jaydad, property, sampati, जायदाद,
  प्रापर्टी, प्रोपर्टी, संपति, संपत्ति`;

export const VEHICLE = `
  activa, auto, bike, biker, bolero, bus, cab, car, crane, creta, dumper, e rickshaw, ev, fortuner,
  four wheeler, gadi, hiva, innova, jcb, jeep, lorry, mini bus, moped, motor cycle, motorbike,
  motorcycle, omni, pulsar, rickshaw, roadways, school bus, school van, scooter, scorpio, scuty,
  splendor, suv, tanker, taxi, tempo, thar, tipper, toto, tractor, trailer, travels bus, trolley,
  truck, two wheeler, vahan, van, vehicle, ई रिक्शा, एक्टिवा, ऑटो, कार, गाड़ी, जीप, टेंपो, टैक्सी,
  ट्रक, ट्रेक्टर, ट्रेलर, ट्रैक्टर, ट्रॉली, डंपर, पिकअप, बस टक्कर, बस पलट, बस से, बाइक, बोलेरो,
  मोटर साइकिल, मोटरसाइकिल, रिक्शा, रोडवेज, वाहन, वैन, स्कूटर, स्कूटी, स्कॉर्पियो, हाइवा`;

export const MONEY = `
  amount, cash, cr, crore, dollars, dues, earnings, funds, hazar, inr, karod, lac, lack, lacks,
  lakh, lakhs, money, nakad, nakdi, paise, payment, rakam, rashi, rs, rupaiye, rupay, rupaye, rupe,
  rupee, rupees, rupey, rupiya, rupya, savings, sum, thousand, अमाउंट, करोड़, कैश, धन, नकद, नकदी,
  पेमेंट, पैसा, भुगतान, रकम, राशि, रुपए, रू, लाख, हजार`;

export const JEWELLERY = `
  bangles, chandi, diamond, gahne, gehna, gold, jevar, jewarat, jewellery, jewelry, jewels,
  jwellery, mangalsutra, necklace, ornaments, silver, sona, sone, tola, आभूषण, गहना, चांदी, जेवर,
  जेवरात, ज्वेलरी, तोला, मंगलसूत्र, सोना`;

export const DEPOSIT = `
  advance, advans, adwance, amanat, caution deposit, caution money, deposit, deposite, dipozit,
  jama rashi, pagdi, peshgi, security, security amount, security deposit, security money, sikyorti,
  अमानत, एडवांस, जमा राशि, जमानत रकम, जमानत राशि, डिपाजिट, धरोहर, पेशगी, सिक्युरिटी, सिक्योरिटी`;

export const LOAN = `
  bank loan, business loan, car loan, card dues, credit card, debt, education loan, emi, gold loan,
  home loan, housing loan, installment, instalment, karj, karja, kcc, kisht, kist, kiste, loan,
  lon, mortgage, overdraft, personal loan, rin, ईएमआई, ऋण, कर्ज, किश्त, किस्त, केसीसी,
  क्रेडिट कार्ड, लोन, होम लोन`;

export const PAY = `
  bonus, ctc, dehadi, dihadi, honorarium, incentive, lpa, majduri, mandey, mehnatana, overtime,
  pagar, remuneration, salary, stipend, tanakha, tanakhwah, tankha, tankhwa, tankhwah, vetan, wage,
  wages, इंसेंटिव, तनखा, तनखाह, तनख्वाह, तन्ख्वाह, दिहाड़ी, पगार, मजदूरी, मानदेय, मेहनताना, वेतन,
  सेलरी, सैलरी`;

export const JOB = `
  duty, employed, employee, employment, job, karamchari, karmchari, mulazim, naukri, rozgar, staff,
  worker, कर्मचारी, जॉब, ड्यूटी, नोकरी, नौकरी, मुलाजिम, रोजगार, स्टाफ`;

export const SHARE = `
  adhikar, baant, bantwara, batega, bategi, batwara, claim, distribute, divide, division, eligible,
  entitled, equal, equally, hak, hakdar, half, haq, hisa, hisse, hissedari, part, partition,
  portion, right, rights, share, shares, split, stake, अधिकार, बंटवारा, बंटे, बंटेगा, बंटेगी,
  बटवारा, बटेगा, बटेगी, बराबर, बांट, शेयर, हक, हकदार, हिस्सा, हिस्सेदारी`;

export const BANK_ACCOUNT = `
  account, atm, bank account, bank khata, card, credit card, current account, debit card, demat,
  khata, pension account, salary account, savings account, wallet, अकाउंट, एकाउंट, एटीएम, कार्ड,
  क्रेडिट कार्ड, खाता, बैंक खाता`;

export const CHEQUE = `
  blank cheque, check, checks, cheque, cheque book, chequebook, chex, leaf, pdc, security cheque,
  चेक, चेकबुक, चैक`;

export const ONLINE_CHANNEL = `
  anjan number, apk, app, blog, bumble, caller, dating, dating site, discord, email, face book,
  facebook, fake site, fb, gmail, google, google maps, google pay, gpay, grindr, group, hinge, id,
  insta, instagram, internet, istagram, jeevansathi com, job portal, link, linkedin, locanto, mail,
  matrimonial site, matrimonial website, matrimony, matrimony site, matrimony website, messages,
  messenger, moj, msg, naukri com, net banking, olx, onlain, onlin, online, paytm, phone pay,
  phone pe, phonepe, portal, profile, qr, quikr, quora, reddit, shaadi com, shaadi site, sharechat,
  signal app, skype, sms, snap, snapchat, social media, telegram, teligram, tiktok, tinder,
  truecaller, twitter, unknown number, upi, vatsap, video call, web site, website, whats app,
  whatsap, whtsapp, wtsp, youtube, yt, zoom, अनजान नंबर, आईडी, इंटरनेट, इंस्टा, इंस्टाग्राम, ईमेल,
  एप, ऐप, ऑन लाइन, ऑनलाइन, गूगल, गूगल पे, ग्रुप, टेलीग्राम, पेटीएम, फेसबुक, फोन पे, फोनपे,
  मैट्रिमोनी, मैसेज, यूट्यूब, यूपीआई, लिंक, वाट्सअप, वाट्सएप, वीडियो कॉल, वेबसाइट, वॉट्सऐप,
  व्हाट्सअप, व्हाट्सएप, व्हाट्सऐप, सोशल मीडिया, स्नैपचैट`;

export const PRIVATE_MEDIA = `
  chat, chats, clip, dp, foto, images, mms, nudes, photo, photograph, photu, pic, pics, pictures,
  recorded, recording, reel, screenshot, selfie, snaps, tasvir, vdo, vedio, video, vidio, क्लिप,
  चैट, डीपी, तस्वीर, फोटो, रिकॉर्डिंग, विडियो, सेल्फी`;

export const PRODUCT = `
  ac, air conditioner, air fryer, airpods, almirah, appliance, bag, battery, bed, beej, biryani,
  biscuit, bottle, bread, cake, camera, cement, chair, charger, chimney, chocolate, clothes,
  cold drink, computer, cooler, cosmetics, cream, cycle, cylinder, device, dishwasher, dress,
  earbuds, earphones, electronics, fan, fertiliser, food, fridge, frij, furniture, gadget,
  gas stove, generator, geyser, ghee, goods, headphone, headphones, hearing aid, heater, ice cream,
  inverter, ipad, iphone, item, jacket, juta, jute, kapde, keyboard, khad, kurti, laptop, led,
  lehenga, macbook, machine, masala, mattress, microwave, milk, mixer, mobail, mobile, monitor,
  noodles, oven, packet, paint, paneer, perfume, pesticide, phone, pizza, plywood, printer,
  product, pump, puppy, purifier, refrigerator, ro, router, saman, sandals, saree, seeds, shampoo,
  shirt, shoes, sim, smartwatch, sofa, solar, speaker, spectacles, stove, sweets, table, tablet,
  television, tiles, toy, treadmill, tv, tyre, wardrobe, washing machine, watch, water heater,
  अलमारी, आटा, आरओ, इन्वर्टर, एसी, कंप्यूटर, कपड़े, कीटनाशक, कूलर, खाद, गद्दा, गीजर, घड़ी, घी,
  जूता, टीवी, टेबल, तेल, दूध, पंखा, पनीर, पलंग, पैकेट, प्रोडक्ट, फर्नीचर, फोन, फ्रिज, बीज, बैटरी,
  मशीन, मसाला, मिक्सर, मिठाई, मोबाइल, लहंगा, लैपटॉप, वाशिंग मशीन, साड़ी, सामान, सिलेंडर, सोफा,
  सोलर, हेडफोन`;

export const TREATMENT = `
  abortion, anaesthesia, anesthesia, angioplasty, appendix, biopsy, blood, botox, braces, bypass,
  c section, caesarean, cataract, cesarean, chemo, ct scan, dava, davai, delivery, dental,
  diagnosis, dialysis, dose, dressing, drip, drug reaction, embryo, endoscopy, extraction, filler,
  forceps, gall bladder, hair transplant, hernia, hysterectomy, icu, ilaj, implant, in labour,
  injaction, injection, ivf, jaanch, khoon, knee replacement, labour pain, labour room, laser,
  lasik, liposuction, medication, medicine, mri, nasbandi, operated, operation, opration, opreshan,
  opretion, oxygen, pathri, patient, physiotherapy, piles, plaster, plastic surgery, prescribed,
  prescription, radiation therapy, root canal, scan, sonography, stent, sterilisation, stitches,
  sui, surgery, surgical, tablets, tanke, test report, therapy, tika, transfusion, transplant,
  treatment, tubectomy, ultrasound, vaccination, vaccine, vasectomy, ventilator, x ray,
  अल्ट्रासाउंड, आपरेशन, इंजेक्शन, इलाज, उपचार, एक्सरे, ऑक्सीजन, ऑपरेशन, खून, ग्लूकोज, जांच रिपोर्ट,
  टांके, टीका, डायलिसिस, डिलिवरी, ड्रिप, दवा, दवाइयां, दवाई, नसबंदी, पथरी, प्रसव, प्लास्टर, बेहोशी,
  मरीज, मोतियाबिंद, सर्जरी, सिजेरियन, सुई, सोनोग्राफी`;

export const BODY_PART = `
  ankh, ankle, arm, bachedani, back bone, bladder, bone, brain, chest, daant, ear, eye, eyesight,
  finger, ghutna, gurda, haath, haddi, hand, head, hip, intestine, jaw, kaan, kidney, knee, leg,
  liver, lungs, naak, nas, neck, nerve, nose, pair, pet me, ribs, scalp, shoulder, skin, skull,
  spine, stomach, teeth, throat, tooth, ungli, uterus, vision, wrist, अंगुली, आंख, आंत, उंगली, कमर,
  कान, किडनी, गर्दन, गुर्दा, घुटना, चेहरा, टांग, दांत, नस, नाक, पेट, पैर, बच्चेदानी, रीढ़, सिर,
  हड्डी, हाथ`;

export const IDENTITY_DOCUMENT = `
  10th, 12th, adhar, birth certificate, certificate, degree, documents, id proof, mark list,
  mark sheet, marks card, marksheet, pan, pan card, praman, records, school record,
  ssc certificate, sslc, voter id, अंकतालिका, अंकसूची, आधार, आधार कार्ड, डिग्री, दस्तावेज,
  पैन कार्ड, प्रमाण, प्रमाणपत्र, मार्कशीट, वोटर आईडी, सर्टिफिकेट`;

export const CREATIVE_WORK = `
  algorithm, animation, app idea, art, article, artwork, blog, book, brand, business name, cartoon,
  channel, code, comic, company name, content, design, drawing, ebook, film, firm name, font,
  footage, formula, game, gana, geet, idea, illustration, image, invention, jingle, kahani, kavita,
  kitab, lecture, logo, lyrics, manuscript, meme, movie, music, novel, packaging, painting,
  pattern, photograph, podcast, poem, product photos, recipe, research, screenplay, script,
  shayari, shop name, sketch, slogan, software, song, source code, story, study material, tagline,
  template, thesis, translation, tune, website content, आइडिया, उपन्यास, कंटेंट, कविता, कहानी,
  किताब, गजल, गाना, गीत, चित्र, डिजाइन, धुन, पुस्तक, पेंटिंग, फार्मूला, फिल्म, ब्रांड, भजन,
  म्यूजिक, रचना, लेख, शायरी, संगीत, स्क्रिप्ट`;

export const WEAPON = `
  axe, bandook, belan, blade, boiling, chaku, chhuri, chimta, dagger, danda, desi katta, farsa,
  gandasa, gun, hammer, hathiyar, hockey stick, hot iron, hot spoon, iron rod, katta, kerosene,
  knife, kulhadi, lathi, machete, mitti tel, pistol, revolver, rifle, rods, sariya, sickle, sword,
  talwar, tamancha, weapon, with stick, कट्टा, कुल्हाड़ी, केरोसिन, गंडासा, चाकू, चिमटा, छुरा, छुरी,
  डंडा, तमंचा, तलवार, पिस्टल, पिस्तौल, फरसा, बंदूक, बेलन, मिट्टी तेल, रॉड, लाठी, सरिया, हथियार,
  हथौड़ा`;

export const AGREEMENT = `
  agreement, anubandh, contract, deal, ikrarnama, karar, likha padhi, likhit, mou, sauda,
  stamp paper, अनुबंध, इकरारनामा, एग्रीमेंट, करार, कॉन्ट्रैक्ट, लिखा पढ़ी, सौदा, स्टाम्प पेपर`;

export const DOCUMENT = `
  dastavej, deed, documents, kagaj, kagjat, originals, papers, कागज, कागजात, डॉक्यूमेंट, दस्तावेज,
  पेपर`;

export const LEGAL_CASE = `
  case, complaint, court, fir, mukadama, mukadma, notice, petition, shikayat, sue, suit, summons,
  केस, कोर्ट, नोटिस, मुकदमा, मुकद्दमा, शिकायत, समन, सम्मन`;

export const COMPENSATION = `
  compensation, damages, harjana, muavza, muwavja, क्षतिपूर्ति, मुआवजा, मुवावजा, हर्जाना`;

export const PERMISSION = `
  anumati, approval, approved, consent, ijazat, manjuri, no objection, noc, permission, permit,
  sanction, sehmati, अनापत्ति, अनुमति, इजाजत, एनओसी, परमिशन, मंजूरी, सहमति`;

export const BUSINESS = `
  bijnes, business, company, dhandha, enterprise, firm, karobar, llp, private limited, pvt ltd,
  startup, venture, vyapar, vyavsay, कंपनी, कारोबार, धंधा, फर्म, बिजनेस, व्यवसाय, व्यापार,
  स्टार्टअप`;

export const FOREIGN_COUNTRY = `
  abroad, abu dhabi, america, armenia, australia, bahrain, bangladesh, cambodia, canada, china,
  dubai, england, europe, foreign, france, germany, gulf, ireland, israel, italy, japan, kuwait,
  laos, london, malaysia, muscat, myanmar, nepal, netherlands, new zealand, oman, other country,
  outside india, overseas, pakistan, poland, portugal, qatar, riyadh, russia, saudi, sharjah,
  singapore, sweden, thailand, uae, uk, usa, videsh, अमेरिका, ऑस्ट्रेलिया, ओमान, कतर, कनाडा, कुवैत,
  दुबई, नेपाल, पाकिस्तान, बांग्लादेश, मलेशिया, रूस, विदेश, सऊदी`;

export const PATHWAY = `
  access, approach, chakrod, driveway, entrance, gali, lane, nikas, passage, path, pathway, rasta,
  road, sadak, street, way, गली, निकास, पगडंडी, मार्ग, रास्ता, रोड, सड़क`;

export const INSURANCE_POLICY = `
  bima, health insurance, insurance, insurence, insurer, lic, life insurance, mediclaim, policy,
  polisi, premium, term plan, इंश्योरेंस, एलआईसी, पॉलिसी, प्रीमियम, बीमा`;

export const ILLNESS = `
  bimar, bimari, bipolar, bp, cancer, depression, diabetes, disease, disorder, epilepsy, hiv,
  illness, mansik, mental illness, mentally ill, mirgi, pagal, psychiatric, schizophrenia, sugar,
  thyroid, पागल, बीमार, बीमारी, मानसिक, मिर्गी, रोग`;

export const LIVESTOCK = `
  bakra, bakri, bhains, buffalo, cattle, cow, goat, maveshi, pashu, गाय, पशु, बकरा, बकरी, बैल,
  भैंस, मवेशी`;
