/** Actions and events that several term lists share. */

export const MARRIAGE = `
  byah, marriage, married, marry, nikah, remarry, shadi, vivah, wed, wedding, wedlock, निकाह,
  ब्याह, मैरिज, विवाह, शादी, शादीशुदा`;

export const DEATH = `
  ab nahi raha, aunt expired, both dead, both expired, brother expired, chal base, civil death,
  dad expired, dad gone, dad passed, dam tod, dead, dead brother, dead daughter, dead father,
  dead husband, dead mother, dead son, death, death ho, deceased, dehant, dehanth, demise, deth,
  die, died, dies, dono nahi raha, expire ho, father dead, father expired, father gone,
  father passed, grandfather expired, grandmother expired, gujar gaya, guzar, he dead, he expired,
  holder expired, husband dead, husband expired, husband passed, i am gone, i die, intaqal,
  intekaal, intekal ho, jaan chali, jaan gayi, killed, late brother, late dad, late father,
  late grandfather, late grandmother, late husband, late mom, late mother, late son, late uncle,
  late wife, law expired, lost father, lost husband, lost life, lost mother, maa nahi raha,
  mar gaya, marne baad, marne par, marnoprant, maut, mirtyu, missing 7 years, missing seven years,
  mom expired, mom passed, mother dead, mother expired, mother gone, mother passed, mratyu, mrit,
  mritu, mrityu, mrutyu, nahi bach, nidhan, no more, not alive, now dead, off ho gaya, owner dead,
  owner expired, papa expire, papa jane baad, papa nahi raha, parents expired, parents gone,
  pass away, passed away, passing away, pati nahi raha, pita nahi raha, pitaji jane baad,
  pitaji nahi raha, seller dead, shant ho gaya, she dead, she expired, sister expired, son expired,
  succumbed, swargiya, swargwas, uncle expired, vendor dead, who expired, wife expired,
  wo nahi raha, अब नहीं रहा, इंतकाल हो, गुजर, गुजरने, चल बसे, जान गई, जान चली, डेथ, दम तोड़,
  दिवंगत, देहांत, देहावसान, दोनों नहीं रहा, नहीं बच, निधन, पति नहीं रहा, पापा जाने बाद,
  पापा नहीं रहा, पिता जाने बाद, पिता नहीं रहा, पिताजी जाने बाद, पिताजी नहीं रहा, मर गया, मरणोपरांत,
  मरने, मरने पर, मरने बाद, माँ नहीं रहा, मृत, मृतक, मृत्यु, मौत, वह नहीं रहा, वो नहीं रहा,
  शांत हो गया, स्वर्गवास, स्वर्गीय`;

export const SALE = `
  bech, bik, bikri, buy, buyer, dispose, kharid, kharidar, khrid, khrida, purchase, purchaser,
  resale, resell, sale, sauda, sell, seller, क्रय, खरीद, खरीदार, बिक, बिक्री, बेच, विक्रय, सौदा`;

export const DEMAND = `
  asking, asks, claiming, dabav, demand, dimand, expecting, forcing, insisting, maang, pressure,
  pressuring, pressurising, pressurizing, wants, डिमांड, दबाव, मांग`;

export const SEPARATION = `
  abandoned, alag, apart, bhag, break up, bula, chala gaya, chali gayi, chali ja, chhod gaya, chod,
  chutkara, come back, contact nahi, deserted, door rehna, end, gayab, get out, get rid,
  ghar se chali, gone back, gone to, leave, leave me, left, lene nahi, living alone, maike, mayka,
  moved out, nahi aa, nahi le ja, nahi rakh, nahi rehna, no contact, not accepting, not coming,
  not interested, not living, not ready, not returning, not staying, not taking back, not talking,
  not want, not willing, own home, parents home, parents house, pihar, rakh nahi, refusing to come,
  refusing to live, rehna nahi, rishta khatam, run away, saath nahi, sath rehna, separate,
  separated, separately, split, stay away, staying away, staying with parents, walked out,
  want out, wapas nahi, went away, went back, went to parents, with parents, अलग, गायब, चला गया,
  चली गई, चली जा, छुटकारा, छोड़, दूर रहना, नहीं आ, नहीं रख, नहीं रहना, पीहर, बुला, भाग, मायका,
  रख नहीं, रहना नहीं, रिश्ता खत्म, लेने नहीं, वापस नहीं, संपर्क नहीं, साथ नहीं, साथ रहना`;

export const QUITTING = `
  abscond, absconded, company chhod, istifa, job chod, join, joining, kaam chhod, leave company,
  leave job, leaving company, left company, left job, left without notice, naukri chod,
  put down papers, put papers, quit, regine, relieve, resign, resignation, resin, rijain, serve,
  switch, tyagpatra, without notice period, इस्तीफा, कंपनी छोड़, काम छोड़, जॉब छोड़, त्यागपत्र,
  नौकरी छोड़, रिजाइन`;

export const VACATING = `
  chod, evict, eviction, handed keys, khali, khali kar, khali karwa, khali nahi, leave, move out,
  moved out, moving out, not leaving, not moving, shift, shifted, vacate, vacated, vaccate, vecate,
  खाली, खाली कर, खाली करवा, खाली नहीं, छोड़, बेदखल`;

export const RESIDING = `
  baitha, jame, live, lives, living, occupying, rehna, reside, residing, stay, staying, निवास,
  बैठा, रहना`;

export const COLLISION = `
  accident, auto hit, bike accident, bike hit, biker hit, bolero, bus hit, by bike, by bus, by car,
  cab hit, car accident, car hit, collision, driving, drove, dumper, hit bike, hit biker, hit car,
  hit divider, hit pedestrian, hit scooter, lorry, parked car, pedestrian, rammed, road accident,
  sadak hadsa, suv hit, takkar, tanker, tempo, tractor, truck, vehicle hit, with bike,
  with scooter, एक्सीडेंट, टक्कर, ट्रक, ट्रैक्टर, डंपर, दुर्घटना, बोलेरो, सड़क दुर्घटना,
  सड़क हादसा`;

export const CANCELLATION = `
  back out, backed out, called off, cancel, cancellation, cancle, cansil, kainsil, mukar, nirast,
  radd, rescind, revocation, revoke, terminate, void, withdraw from, कैंसल, कैंसिल, निरस्त, मुकर,
  रद्द`;

export const PAYING = `
  bhar, bhej, daal, de, deposited, give, invested, jama, lag, pay, send, transferred, जमा, डाल, दे,
  भर, भेज, लग`;

export const REFUND = `
  amount back, get back, give back, lauta, lota, money back, refund, reimburse, return, rifund,
  wapas, wapasi, रिफंड, लौटा, वापस, वापसी, वापिस`;

export const OWNERSHIP_TRANSFER = `
  add name, daan, donate, gift, in name, likh, naam, naam chadha, naam ho, naam kar, naam kara,
  naam karwa, naam par, name, register, registration, remove name, settled, transfer, गिफ्ट,
  ट्रांसफर, दान, नाम, नाम कर, नाम करवा, नाम करा, नाम चढ़ा, नाम पर, नाम हो, लिख`;

export const CONSTRUCTION = `
  alteration, bana, build, built, construct, construction, digging, excavation, extended,
  extension, khod, modification, nirman, renovate, renovation, खोद, निर्माण, बना`;

export const SIGNING = `
  angutha, dastakhat, dastkhat, hastakshar, sain, sign, signature, thumb impression, अंगूठा,
  दस्तखत, साइन, हस्ताक्षर`;

export const INQUIRING = `
  check status, copies, copy, details, find out, get information, how to know, info, information,
  inspect, janana, jankari, malum kar, nakal, obtain, pata kar, pata lag, suchna, want to know,
  want to see, कॉपी, जानकारी, जानना, नकल, पता कर, पता लग, प्रतिलिपि, ब्यौरा, विवरण, सूचना`;
