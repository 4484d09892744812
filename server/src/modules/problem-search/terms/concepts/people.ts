/** People that several term lists share. */

export const SPOUSE = `
  begum, better half, bibi, bivi, biwi, dusri patni, ex husband, ex wife, first wife, gharwali,
  hasband, husband, husbend, husbnd, jeevansathi, life partner, lugai, pati, patidev, patni,
  second wife, shauhar, shohar, spouse, waif, wife, wyf, घरवाली, जीवनसाथी, दूसरी पत्नी, धर्मपत्नी,
  पति, पतिदेव, पत्नि, पत्नी, बीबी, बीवी, बेगम, लुगाई, वाइफ, शौहर, हसबैंड, हस्बैंड`;

export const HUSBAND = `
  ex husband, hasband, husband, pati, patidev, shauhar, shohar, पति, पतिदेव, शौहर, हसबैंड,
  हस्बैंड`;

export const WIFE = `
  begum, bibi, biwi, ex wife, gharwali, lugai, patni, wife, घरवाली, पत्नी, बीबी, बीवी, बेगम, वाइफ`;

export const IN_LAWS = `
  bahu, brother in law, co sister, damad, daughter in law, devar, devrani, father in law, fil,
  in laws, inlaw, inlaws, jeth, jethani, jija, jiju, mother in law, nanad, nandoi, saala, saali,
  saas, sala, samdhi, sasu, sasur, sasural, sasural wale, sasuralwale, sil, sister in law,
  son in law, जीजा, जेठ, जेठानी, दामाद, देवर, देवरानी, ननद, ननदोई, पुत्रवधू, बहू, समधी, ससुर,
  ससुराल, ससुराल वाले, ससुरालवाले, साला, साली, सास, सासु`;

export const SPOUSE_OR_IN_LAWS = `${IN_LAWS}, ${SPOUSE}`;

export const GRANDPARENT = `
  ancestors, dada, dadaji, dadi, forefathers, grand father, grand mother, grand parents,
  grandfather, grandma, grandmother, grandpa, grandparents, granny, nana, nanaji, nani, pardada,
  purkho, purvaj, दादा, दादाजी, दादी, नाना, नानाजी, नानी, परदादा, पुरखों, पूर्वज`;

export const ELDER = `
  ${GRANDPARENT}, abbu, amma, ammi, appa, baap, baba, babuji, bapu, dad, daddy, father,
  late father, late mother, ma, maa, mata, mataji, mom, mother, mum, mumma, mummy, papa, parents,
  pita, pitaji, stepfather, walid, अब्बू, अम्मा, अम्मी, पापा, पिता, पिताजी, बाप, बाबा, बाबूजी,
  मम्मी, माँ, माता, माताजी, वालिद`;

export const RELATIVE = `
  ${ELDER}, aulad, aunt, aunty, bade papa, bahan, bahno, behan, behen, behno, beta, bete, beti,
  betiyon, bhabhi, bhai, bhaio, bhaiya, bhaiyo, bhaiyon, bhanja, bhanji, bhatija, bhatiji, bro,
  brother, bua, chacha, chachera, chachi, cousin, daughter, didi, family members, fufa,
  grandchildren, granddaughter, grandson, kaka, mama, mami, mausa, mausi, nephew, niece, pota,
  pote, poti, relative, rishtedar, santan, sautela, sauteli, siblings, sis, sister, son,
  stepbrother, stepmother, stepson, tai, tau, tauji, taya, uncle, vidhwa, widow, औलाद, काका,
  चचेरा, चाचा, चाची, ताई, ताऊ, नाती, पुत्र, पुत्रियों, पुत्री, पोता, पोती, फूफा, बहन, बहनों, बहिन,
  बहिनों, बुआ, बेटा, बेटियों, बेटी, भतीजा, भतीजी, भांजा, भांजी, भाइयों, भाई, भाभी, भैया, मामा,
  मामी, मौसा, मौसी, रिश्तेदार, विधवा, संतान, सौतेली`;

export const CHILD = `
  aulad, baby, bacche, bacha, bachche, bachchi, bachcho, bache, bachha, bachi, bachon, beta, bete,
  beti, child, children, daughter, infant, kid, minor, newborn, santan, son, toddler, twins, औलाद,
  पुत्र, पुत्री, बच्चा, बच्ची, बच्चों, बेटा, बेटी, शिशु, संतान`;

export const ROMANTIC_PARTNER = `
  aashiq, bf, boy friend, boyfriend, ex, ex boyfriend, ex girlfriend, fiance, fiancee, gf,
  girl friend, girlfriend, live in, live in partner, lover, mangetar, premi, premika, आशिक,
  गर्लफ्रेंड, प्रेमिका, प्रेमी, बॉयफ्रेंड, मंगेतर`;

export const FRIEND = `
  acquaintance, classmate, colleague, cousin, dost, friend, jankar, known person, parichit,
  relative, rishtedar, roommate, saheli, जानकार, दोस्त, परिचित, मित्र, रिश्तेदार, सहेली`;

export const STRANGER = `
  aadmi, anjan, aurat, boy, girl, guy, kisi, koi, ladka, ladke, ladki, lady, log, logon, mahila,
  man, men, people, person, somebody, someone, stranger, unknown, vyakti, woman, yuvak, अज्ञात,
  अनजान, आदमी, औरत, किसी, कोई, महिला, युवक, लड़का, लड़की, लड़के, लोग, लोगों, व्यक्ति`;

export const PRONOUN = `he, hum, she, they, usne, vo, we, wo, woh, उसने, वह, वो, हम`;

export const NEIGHBOUR = `
  adjacent, adjoining, bagal, baju wale, behind house, downstairs, neighbor, neighbour,
  neighbourhood, neighbouring, next door, next flat, next house, next plot, opposite house, pados,
  padosan, padosi, padosiyon, parosi, samne wale, upar wale, upstairs, ऊपर वाले, पड़ोस, पड़ोसन,
  पड़ोसियों, पड़ोसी, पड़ौसी, बगल, सामने वाले`;

export const OWNER = `
  flat owner, house owner, malik, malkin, owner, pg owner, room owner, shop owner, मालकिन, मालिक`;

export const ASSAILANT = `
  ${CHILD}, ${FRIEND}, ${NEIGHBOUR}, ${OWNER}, ${PRONOUN}, ${RELATIVE}, ${ROMANTIC_PARTNER},
  ${SPOUSE_OR_IN_LAWS}, ${STRANGER}, baba, badmash, boss, classmates, coach, dabang, doctor,
  driver, employer, gang, goons, guard, gunde, hume, landlord, maid, makan malik, manager, master,
  maulvi, me, mob, mujh, mujhe, nanny, partner, police, priest, senior, seniors, servant, sir,
  staff, stepdad, teacher, tenant, tutor, unhone, us, warden, उन्होंने, गुंडे, टीचर, ड्राइवर,
  दबंग, पुलिस, बदमाश, मकान मालिक, मास्टर, मुझ, मुझे, वार्डन, शिक्षक, सर, हमें`;
