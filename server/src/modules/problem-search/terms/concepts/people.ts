/** People that several term lists share. */

export const SPOUSE = `
  ardhangini, begum, better half, bibi, bivi, dharmpatni, dusri patni, ex husband, ex wife,
  first wife, gharwali, husband, jeevansathi, khawind, life partner, lugai, pati, patidev, patni,
  second wife, shauhar, shohar, shouhar, spouse, wife, खाविंद, घरवाली, जीवनसाथी, दूसरी पत्नी,
  धर्मपत्नी, पति, पतिदेव, पत्नि, पत्नियां, बीबी, बीवी, बेगम, मिसेज, लुगाई, वाइफ, शौहर, हसबेंड,
  हसबैंड, हस्बेंड, हस्बैंड`;

export const HUSBAND = `
  ex husband, husband, khawind, pati, patidev, shauhar, shohar, shouhar, खाविंद, पति, पतिदेव, शौहर,
  हसबेंड, हसबैंड, हस्बेंड, हस्बैंड`;

export const WIFE = `
  begum, bibi, bivi, dharmpatni, ex wife, gharwali, lugai, patni, wife, घरवाली, धर्मपत्नी, पत्नि,
  बीबी, बीवी, बेगम, लुगाई, वाइफ`;

export const IN_LAWS = `
  bahnoi, bahu, behnoi, brother in law, co sister, damad, daughter in law, devar, devrani,
  father in law, fil, husband family, husband mother, husband parents, husband sister, in law,
  in laws, inlaw, inlaws, jeth, jethani, jija, jijaji, jiju, mother in law, motherinlaw, nanad,
  nanand, nandoi, pati ghar wale, pati gharwale, saali, saas, sala, samdhi, sasral, sasu, sasu maa,
  sasuma, sasur, sasural, sasural wale, sasuraliye, sasuralwale, sasurji, sil, sister in law,
  son in law, susral, जीजा, जीजाजी, जेठ, जेठानी, दामाद, देवर, देवरानी, ननद, ननदोई, पति घरवाले,
  पुत्रवधू, बहनोई, बहू, समधी, ससुर, ससुरजी, ससुराल, ससुराल वाले, ससुरालवाले, ससुरालियों, ससुरालीजन,
  साला, साली, सास, सासु, सासू मां`;

export const SPOUSE_OR_IN_LAWS = `${IN_LAWS}, ${SPOUSE}`;

export const GRANDPARENT = `
  ajja, ajji, ancestors, baap dada, dada, dadaji, dadi, forefathers, grand father, grand mother,
  grand parents, grandad, granddad, grandfather, grandma, grandmother, grandpa, grandparents,
  granny, great grandfather, nana, nanaji, nani, paati, par dada, pardada, purkho, purvaj, thatha,
  दादा, दादाजी, दादी, नाना, नानाजी, नानी, परदादा, पुरखों, पूर्वज, बाप दादा`;

export const ELDER = `
  ${GRANDPARENT}, abba, abbu, amma, ammi, appa, baap, baba, babuji, bapu, dad, daddy, father,
  fathr, late father, late mother, ma, maa, maa baap, mammi, mata, mataji, mom, mother, mum, mumma,
  mummy, mumy, papa, parents, pita, pitaji, pitashri, stepfather, walid, अब्बा, अब्बू, अम्मा,
  अम्मी, पापा, पिता, पिताजी, बाप, बाबा, बाबूजी, मम्मी, माँ, मां बाप, माता, माता पिता, माताजी,
  वालिद`;

export const RELATIVE = `
  ${ELDER}, aulad, aunt, aunty, bade papa, bahan, bahen, bahin, bahno, behan, behen, behn, behno,
  beta, bete, beti, betiyon, bhabhi, bhai, bhai behan, bhaio, bhaiya, bhanja, bhanji, bhatija,
  bhatiji, bhen, brother, bua, chacha, chachaji, chachera, chachi, cousin, cousin brother, dadu,
  daughter, didi, family members, fufa, fufi, gotiya, grand daughter, grand son, grandchildren,
  granddaughter, grandson, half brother, half sister, kaka, kaki, khala, mama, mamaji, mamu, masi,
  mausa, mausi, natin, nephew, niece, pattidar, pota, pote, poti, relative, rishtedar, santan,
  sautela, sauteli, siblings, sis, sister, son, step brother, step mother, step sister, step son,
  stepbrother, stepmother, stepson, tai, tau, tauji, taya, tayaji, uncle, vidhwa, widow, औलाद,
  काका, गोतिया, चचेरा, चाचा, चाचाजी, चाची, ताई, ताऊ, ताऊजी, दायाद, नातिन, नाती, पट्टीदार, पुत्र,
  पुत्रियों, पुत्री, पोता, पोती, फूफा, बहन, बहिन, बुआ, बेटा, बेटियों, बेटी, भतीजा, भतीजी, भांजा,
  भांजी, भाइयों, भाई, भाई बहन, भाभी, भैया, मामा, मामाजी, मामी, मौसा, मौसी, रिश्तेदार, विधवा, संतान,
  सौतेला, सौतेली`;

export const CHILD = `
  aulad, baby, bacha, bachi, beta, bete, beti, betiya, bitiya, born baby, child, children,
  daughter, grandchild, infant, kid, minor, new born, newborn, santan, son, toddler, twins, औलाद,
  नवजात, पुत्र, पुत्री, बच्चा, बच्ची, बिटिया, बेटा, बेटियां, बेटियों, बेटी, शिशु, संतान`;

export const ADULT_CHILD = `
  aulad, bacha, bahu, beta, bete, beti, children, daughter, daughter in law, grandson, kids, ladka,
  pota, santan, son, son in law, औलाद, पुत्र, पोता, बच्चा, बहू, बेटा, बेटी, लड़का, संतान`;

export const SENIOR_CITIZEN = `
  aged parents, budha, budhapa, budhe, budhi, buzurg, elderly, old age, old father, old mother,
  old parents, senior citizen, varishth nagrik, vridh, बुजुर्ग, बुढ़ापा, बूढ़ा, बूढ़ी, बूढ़े,
  वरिष्ठ नागरिक, वृद्ध, सीनियर सिटीजन`;

export const ROMANTIC_PARTNER = `
  aashiq, bf, boy friend, boyfriend, ex, ex boyfriend, ex girlfriend, fiance, fiancee, gf,
  girl friend, girlfriend, live in, live in partner, lover, mangetar, premi, premika, आशिक,
  गर्लफ्रेंड, प्रेमिका, प्रेमी, बॉयफ्रेंड, मंगेतर`;

export const FRIEND = `
  acquaintance, batchmate, classmate, colleague, cousin, dost, dosto, family friend, flatmate, frd,
  freind, friend, frnd, jaan pehchan, jankar, known person, parichit, pehchan wale, relative,
  rishtedar, roommate, saheli, जान पहचान, जानकार, दोस्त, परिचित, पहचान वाले, फ्रेंड, मित्र,
  रिश्तेदार, सहकर्मी, सहेली`;

export const STRANGER = `
  admi, anjan, aurat, banda, boy, fellow, girl, guy, kisi, koi, ladka, ladki, lady, log, logon,
  mahila, man, men, people, person, somebody, someone, stranger, unknown, vyakti, woman, yuvak,
  अज्ञात, अनजान, आदमी, औरत, किसी, कोई, बंदा, महिला, युवक, लड़का, लड़की, लोग, व्यक्ति, शख्स`;

export const PRONOUN = `he, hum, she, they, usne, vo, we, wo, woh, उसने, वह, वो, हम`;

export const NEIGHBOUR = `
  above flat, adjacent, adjoining, backside, bagal, baju wale, behind home, behind house,
  beside house, downstairs, flat above, floor above, ghar paas, ghar piche, ghar samne, mohalle,
  naighbour, near home, near house, neibour, neighbor, neighbour, neighbourhood, neighbouring,
  neighbours, next door, next flat, next house, next plot, next to house, niche wale,
  opposite house, pados, padosan, padoshi, padosi, padosi wale, padosiyon, parosi, pdosi,
  samne wale, upar wale, upper flat, upstairs, ऊपर वाले, घर पास, घर पीछे, घर सामने, नीचे वाले,
  पड़ोशी, पड़ोस, पड़ोसन, पड़ोसियों, पड़ौसी, पडोसी, बगल, मोहल्ले, सामने वाले`;

export const OWNER = `
  flat owner, ghar malik, home owner, house owner, malak, malik, malkin, ownar, owner, ownr,
  pg owner, room owner, shop owner, ओनर, घर मालिक, मालकिन, मालिक`;

export const ASSAILANT = `
  ${CHILD}, ${FRIEND}, ${NEIGHBOUR}, ${OWNER}, ${PRONOUN}, ${RELATIVE}, ${ROMANTIC_PARTNER},
  ${SPOUSE_OR_IN_LAWS}, ${STRANGER}, auto wale, badmash, boss, cab wale, classmates, coach,
  conductor, dabang, delivery boy, doctor, driver, employer, gang, goons, guard, gunde, hume,
  landlord, maid, makan malik, manager, master, maulvi, me, mob, mujh, mujhe, nanny, partner,
  police, priest, senior, seniors, servant, sir, staff, stepdad, teacher, tenant, tutor, unhone,
  us, warden, उन्होंने, ऑटो वाले, कंडक्टर, कैब वाले, गुंडे, टीचर, ड्राइवर, दबंग, पुलिस, बदमाश,
  मकान मालिक, मास्टर, मुझ, वार्डन, शिक्षक, सर, हमें`;

export const LANDLORD = `
  dukan malik, house owner, land lady, land lord, landlady, landlord, lessor, licensor,
  makan malik, makan malkin, makanmalik, pg owner, pg wale, दुकान मालिक, मकान मालकिन, मकान मालिक,
  मकानमालिक, लैंडलॉर्ड`;

export const TENANT = `
  bhadekaru, kiraedar, kirayadar, kiraydar, kiraye dar, kirayedar, lessee, licensee, paying guest,
  renter, tenant, किरायदार, किराये दार, किरायेदार, टेनेंट, भाड़ेदार`;

export const BUYER_OR_SELLER = `
  bechne wale, buyer, kharidar, kharidne wale, previous owner, purchaser, seller, क्रेता,
  खरीदने वाले, खरीदार, बेचने वाले, विक्रेता`;

export const BUSINESS_PARTNER = `
  bhagidar, business partner, co founder, cofounder, director, founder, partnar, partner, patner,
  sajhedar, डायरेक्टर, निदेशक, पार्टनर, भागीदार, साझेदार`;

export const FOREIGN_NATIONAL = `
  afghan, american, australian, bangladeshi, british, canadian, chinese, dutch, filipino,
  foreign citizen, foreign national, foreigner, french, german, iranian, italian, japanese,
  malaysian, nepali, nigerian, pakistani, russian, sri lankan, thai, tibetan, uk citizen,
  ukrainian, us citizen, videshi, नेपाली, पाकिस्तानी, बांग्लादेशी, विदेशी`;
