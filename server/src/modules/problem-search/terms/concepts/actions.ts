/** Actions and events that several term lists share. */

export const MARRIAGE = `
  byah, marriage, married, marry, nikah, remarry, sadi, shaadi, shadi, vivah, wed, wedding,
  wedlock, निकाह, ब्याह, मैरिज, विवाह, शादी, शादीशुदा`;

export const DEATH = `
  ab nahi raha, both dead, chal base, civil death, dad gone, dad passed, dead brother,
  dead daughter, dead father, dead husband, dead mother, dead son, death, death ho, deceased,
  dehant, demise, die, died, dies, dono nahi raha, expire ho, expired, father dead, father gone,
  father passed, guzar, he dead, husband dead, husband passed, intekal ho, jaan chali, jaan gayi,
  killed, late brother, late father, late grandfather, late grandmother, late husband,
  late mother, late uncle, late wife, lost father, lost husband, lost mother, maa nahi raha,
  mar gaya, mar gaye, mar gayi, marne baad, marnoprant, maut, missing 7 years,
  missing seven years, mom passed, mother dead, mother gone, mother passed, mratyu, mrit, mrityu,
  nidhan, no more, not alive, now dead, owner dead, papa jane baad, papa nahi raha, parents gone,
  passed away, passing away, pati nahi raha, pita nahi raha, pitaji jane baad, pitaji nahi raha,
  seller dead, she dead, succumbed, swargwas, vendor dead, अब नहीं रहा, इंतकाल हो, गुजर, चल बसे,
  जान गई, जान चली, डेथ, दिवंगत, देहांत, देहान्त, दोनों नहीं रहा, निधन, पति नहीं रहा,
  पापा जाने बाद, पापा नहीं रहा, पिता जाने बाद, पिता नहीं रहा, पिताजी जाने बाद, पिताजी नहीं रहा,
  मर गए, मर गया, मरणोपरांत, मरने, मरने बाद, माँ नहीं रहा, मृत, मृतक, मृत्यु, मौत, स्वर्गवास,
  स्वर्गीय`;

export const SALE = `
  bech, bik, buy, buyer, kharid, kharidar, purchase, purchaser, resale, sale, sauda, sell, seller,
  खरीद, खरीदार, बिक, बेच, विक्रय, सौदा`;

export const DEMAND = `
  asking, asks, claiming, dabav, demand, forcing, insisting, maang, pressure, pressuring, wants,
  दबाव, मांग`;

export const SEPARATION = `
  abandoned, alag, apart, bhag, break up, bula, chala gaya, chali gayi, chali ja, chhod,
  chhod gaya, chhutkara, chod, chutkara, come back, deserted, end, get out, get rid,
  ghar se chali, gone back, gone to, leave, leave me, left, maike, mayke, moved out, nahi aa,
  nahi rakh, nahi rehna, not coming, not interested, not living, not ready, not returning,
  not staying, not talking, not want, parents home, parents house, pihar, rakh nahi, rehna nahi,
  rishta khatam, run away, saath nahi, separate, separately, split, staying with parents,
  walked out, want out, went away, went back, went to parents, अलग, चला गया, चली गई, चली जा,
  छुटकारा, छोड़, नहीं आ, नहीं रख, नहीं रहना, पीहर, बुला, भाग, मायके, रख नहीं, रहना नहीं,
  रिश्ता खत्म, साथ नहीं`;

export const QUITTING = `
  absconded, istifa, job chhod, join, joining, kaam chhod, leave job, left job, naukri chhod,
  put papers, quit, relieve, resign, resignation, serve, switch, इस्तीफा, काम छोड़, नौकरी छोड़,
  रिजाइन`;

export const VACATING = `
  chhod, evict, eviction, khali, khali kar, khali karwa, khali nahi, leave, move out, not leaving,
  vacate, खाली, खाली कर, खाली करवा, खाली नहीं, छोड़`;

export const RESIDING = `lives, living, occupying, rehna, residing, staying, रहना`;

export const COLLISION = `
  accident, auto hit, bike accident, bike hit, biker hit, bus hit, by bike, by bus, by car,
  cab hit, car accident, car hit, dumper, hit bike, hit biker, hit car, hit divider,
  hit pedestrian, hit scooter, lorry, parked car, road accident, sadak hadsa, suv hit, takkar,
  tanker, tempo, tractor, truck, vehicle hit, एक्सीडेंट, टक्कर, ट्रक, ट्रैक्टर, डंपर, दुर्घटना,
  सड़क दुर्घटना, सड़क हादसा`;
