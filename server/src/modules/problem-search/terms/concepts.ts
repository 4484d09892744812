/** People, things and events that the situations of several practice areas share. */

export const SPOUSE = `
  husband, wife, spouse, hubby, ex wife, ex husband, pati, patni, biwi, bibi, shohar, shauhar,
  gharwali, gharwala, aurat, lugai, second wife, first wife, dusri patni, husbend, hasband, husbnd,
  wyf, waif, bivi, पति, पत्नी, बीवी, बीबी, शौहर, घरवाली, वाइफ, हसबैंड, धर्मपत्नी, औरत, लुगाई,
  दूसरी पत्नी, पत्नि, हस्बैंड, पतिदेव`;

export const IN_LAWS = `
  in laws, inlaws, inlaw, mother in law, father in law, sister in law, brother in law,
  daughter in law, son in law, sasural, saas, sasu, sasur, nanad, jeth, jethani, devar, devrani,
  bahu, damad, jija, jiju, sasuralwale, ससुराल, ससुरालवाले, सास, सासु, ससुर, ननद, जेठ, जेठानी, देवर,
  देवरानी, बहू, पुत्रवधू, दामाद, जीजा`;

export const SPOUSE_OR_IN_LAWS = `${SPOUSE}, ${IN_LAWS}`;

export const ELDER = `
  father, mother, parents, dad, mom, mum, mummy, papa, grandfather, grandmother, grandparents,
  grandpa, grandma, forefathers, pita, pitaji, baap, maa, mata, mataji, dada, dadaji, dadi, nana,
  nanaji, nani, pardada, abbu, ammi, walid, baba, purvaj, पिता, पिताजी, पापा, बाप, माँ, माता,
  माताजी, मम्मी, दादा, दादाजी, दादी, नाना, नानाजी, नानी, परदादा, अब्बू, वालिद, बाबा, पूर्वज`;

export const RELATIVE = `
  ${ELDER}, brother, sister, siblings, uncle, aunt, aunty, cousin, nephew, niece, son, daughter,
  grandson, granddaughter, grandchildren, stepmother, stepbrother, stepson, relative,
  family members, widow, bhai, bhaiyon, behan, bahan, behen, chacha, chachi, tau, tauji, bua, mama,
  mausi, bhatija, bhanja, bhabhi, beta, bete, beti, betiyon, pota, rishtedar, pote, poti, bhaiya,
  didi, behno, bahno, bhaiyo, sautela, sauteli, kaka, fufa, bade papa, भाई, भाइयों, बहन, बहिन, चाचा,
  चाची, ताऊ, बुआ, मामा, मौसी, भतीजा, भांजा, भाभी, बेटा, बेटी, बेटियों, पुत्र, पुत्री, पुत्रियों,
  पोता, रिश्तेदार, विधवा, सौतेली, संतान, पोती, बहनों, बहिनों, भैया, काका, फूफा, नाती`;

export const CHILD = `
  child, children, kid, baby, son, daughter, toddler, infant, bacha, bachha, bache, bachche, bachi,
  bachon, beta, bete, beti, बच्चा, बच्ची, बेटा, बेटी, संतान, पुत्र, पुत्री`;

export const ROMANTIC_PARTNER = `
  boyfriend, girlfriend, boy friend, girl friend, bf, gf, ex, lover, fiance, fiancee, premi,
  premika, mangetar, प्रेमी, प्रेमिका, मंगेतर, बॉयफ्रेंड, गर्लफ्रेंड`;

export const ACQUAINTANCE = `
  friend, colleague, relative, cousin, acquaintance, someone, somebody, person, guy, roommate, dost,
  rishtedar, aadmi, vyakti, kisi, दोस्त, मित्र, रिश्तेदार, परिचित, आदमी, व्यक्ति`;

export const NEIGHBOUR = `
  neighbour, neighbor, neighbourhood, next door, adjacent, adjoining, padosi, padosan, padosiyon,
  pados, parosi, bagal, पड़ोसी, पड़ौसी, पड़ोसन, पड़ोसियों, पड़ोस, बगल`;

export const EMPLOYER = `
  employer, company, boss, manager, hr, office, firm, startup, organisation, organization,
  management, supervisor, mnc, workplace, ceo, factory, consultancy, compny, kampani, daftar, कंपनी,
  कम्पनी, ऑफिस, दफ्तर, बॉस, मैनेजर, नियोक्ता, नियोजक, सेठ, फैक्ट्री, संस्थान, प्रबंधन`;

export const GOVERNMENT = `
  government, govt, gov, psu, ministry, department, railway, public sector, sarkar, sarkari, vibhag,
  सरकार, सरकारी, शासकीय, राजकीय, विभाग, शासन, रेलवे`;

export const LOCAL_AUTHORITY = `
  municipality, municipal, corporation, panchayat, sarpanch, collector, bmc, bbmp, mcd, ghmc, kmc,
  pmc, nagar nigam, nagar palika, nagarpalika, gram pradhan, नगर निगम, नगरपालिका, नगर पालिका,
  पंचायत, सरपंच, कलेक्टर, प्रशासन`;

export const POLICE = `
  police, cop, policeman, constable, inspector, sho, police station, pulis, thana, daroga, chowki,
  पुलिस, थाना, दरोगा, चौकी, थानेदार`;

export const BANK = `
  bank, nbfc, lender, finance company, financer, financier, sbi, hdfc, icici, axis, kotak, pnb,
  idfc, rbl, bajaj finance, bajaj finserv, muthoot, manappuram, बैंक, फाइनेंस`;

export const EDUCATION_PROVIDER = `
  school, college, university, institute, coaching, academy, edtech, byjus, cbse, tuition,
  vidyalaya, स्कूल, कॉलेज, विद्यालय, विश्वविद्यालय, यूनिवर्सिटी, कोचिंग`;

export const LAND = `
  land, plot, site, acre, farm, farmland, field, agricultural land, agriculture land, farm land,
  bigha, guntha, zameen, jameen, jamin, khet, kheti, jagah, bhumi, jmin, zamin, जमीन, भूमि, खेत,
  खेती, प्लॉट, भूखंड, बीघा, एकड़, कृषि भूमि, जगह, बाड़ा`;

export const PREMISES = `
  house, home, flat, apartment, shop, room, building, premises, floor, villa, bungalow, godown,
  ghar, makan, dukan, kamra, kothi, घर, मकान, दुकान, कमरा, फ्लैट, भवन, परिसर`;

export const IMMOVABLE_PROPERTY = `
  ${LAND}, ${PREMISES}, property, assets, estate, sampatti, jaydad, jaidad, संपत्ति, सम्पत्ति,
  संपति, जायदाद, प्रॉपर्टी`;

export const VEHICLE = `
  car, bike, scooter, scooty, motorcycle, two wheeler, truck, lorry, bus, auto, rickshaw, taxi, cab,
  tractor, tempo, vehicle, gadi, vahan, activa, van, jeep, dumper, tanker, e rickshaw, गाड़ी, कार,
  बाइक, स्कूटी, मोटरसाइकिल, ट्रक, ट्रैक्टर, वाहन, ऑटो, डंपर, जीप, टेंपो`;

export const MONEY = `
  money, amount, cash, rupees, rs, inr, lakh, lac, crore, payment, funds, dues, paisa, paise, pese,
  pesa, rupaye, rupay, rupya, rakam, thousand, hazar, hajar, rupiya, rupee, पैसा, रुपये, रुपया, रकम,
  राशि, लाख, भुगतान, धन, हजार, रुपए, पेमेंट`;

export const NOT_RETURNING = `
  not returning, not giving, not paying, not paid, not given, not refunding, not releasing,
  not received, never paid, didnt pay, didnt return, wont pay, wont return, wont give, hasnt paid,
  refusing, denying, withheld, withholding, holding, kept, unpaid, pending, return, back, recover,
  wapas, wapis, lauta, nahi de, nahi diya, nahi di, nahi diye, nahi deta, nahi mila, nahi mili,
  nahi mil, rok, not getting, not credited, not clearing, not cleared, not deposited, not picking,
  not issuing, not responding, non payment, never gave, never returned, did not pay, did not return,
  did not give, doesnt pay, stopped paying, avoiding, ignoring, blocked me, mukar, mana kar, inkar,
  nahi aaya, nahi aayi, nahi dete, dene se, atka, daba, hadap, lautaya, lotaya, wapasi, baki, stuck,
  वापस, वापिस, लौटा, नहीं दे, नहीं दिया, नहीं दी, नहीं दिए, नहीं देता, नहीं मिला, नहीं मिली, रोक,
  बकाया, मुकर, मना, इनकार, इंकार, नहीं आया, नहीं मिल, नहीं देते, देने से, हड़प, लौटाया, लौटाए,
  वापसी, बाकी`;

export const DEATH = `
  died, die, dead, death, expired, passed away, demise, deceased, no more, late father, late mother,
  late husband, maut, mrityu, mratyu, dehant, guzar, nidhan, swargwas, mar gaye, mar gaya, mar gayi,
  marne baad, jaan gayi, jaan chali, jane baad, chal base, intekal ho, late grandfather, मौत,
  मृत्यु, देहांत, देहान्त, निधन, स्वर्गवास, गुजर, मृतक, स्वर्गीय, मर गए, मरने बाद, जान गई, जान चली,
  जाने बाद, चल बसे, इंतकाल हो`;

export const FRAUD = `
  fraud, fraudulent, fraudster, scam, scammed, scammer, cheated, duped, conned, fake, tricked,
  defrauded, froud, frod, dhokha, dhoka, dhokhadhadi, thagi, thag, farzi, nakli, froad, fraad,
  chiting, ghotala, bogus, misled, cheat, धोखा, धोखाधड़ी, ठगी, ठग, फर्जी, नकली, फ्रॉड, घोटाला,
  फ्राड, चीटिंग`;

export const BEATING = `
  beat, beaten, hit me, slap, kicked, punched, thrashed, strangle, choked, assault, attack, violent,
  violence, physically, bruises, manhandled, burn me, marta, marti, marte, maara, marpit, maarpeet,
  mar pit, peeta tha, pitai, peetta, haath uthata, hath uthaya, hamla, hits us, hitting us, pushed,
  pulled hair, threw acid, injured me, maarte, peet diya, mar diya, thappad, मारता, मारती, मारा,
  मारपीट, पीटा, पीटता, पीटती, पिटाई, हाथ उठाता, हाथ उठाया, हमला, हिंसा, थप्पड़, मारते, पीटते, पीट`;

export const HARASSMENT = `
  harass, harassment, torture, abuse, abusive, taunt, humiliate, insult, ill treat, mistreat, cruel,
  cruelty, troubling, bad words, pareshan, tang, satate, satati, pratadit, gali, galiyan,
  gali galoch, taane, atyachar, zulm, bully, shouting, misbehave, badtamizi, jina haram,
  jeena mushkil, galiya, galiyon, dukh, paresan, preshan, presan, torcher, tourcher, pratadna,
  utpidan, beijjat, jalil, mistreated, mocking, yelling, परेशान, तंग, सताते, प्रताड़ित, प्रताड़ना,
  उत्पीड़न, गाली, गालियां, ताने, अत्याचार, जुल्म, टॉर्चर, क्रूरता, बदतमीजी, दुर्व्यवहार, जीना हराम,
  दुख, दुखी, गालियों, बेइज्जत, जलील`;

export const THREAT = `
  threat, threaten, intimidate, blackmail, dhamki, dhamka, dhamkiyan, dhamkata, dhmki, damki,
  dhamaki, dhamkate, dhamkati, darata, darate, धमकी, धमका, धमकियां, धमकाता, ब्लैकमेल, धमकाते,
  धमकाती, डराता, डराते`;

export const EXPULSION = `
  thrown out, threw me, throw me, threw us, throw us, kicked out, kicked me out, driven out,
  locked out, nikal diya, nikal di, nikala, nikalna, nikal rahe, nikal raha, bhaga diya,
  sent me back, sent back, not allowing me, not letting me, get out, leave house, ghusne nahi,
  rehne nahi, rahne nahi, निकाल, निकालना, घुसने नहीं, रहने नहीं, भगा`;

export const DELAY = `
  delay, late, stalled, stuck, incomplete, not completed, not started, deri, atka, atki, adhura,
  देरी, अटका, अधूरा`;
