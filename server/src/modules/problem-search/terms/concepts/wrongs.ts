/** Wrongs and failures that several term lists share. */

export const NEGATION = `
  atak, atka, atki, bina, cant, declined, delay, denial, denied, deny, fas gaya, inkar, kharij,
  latka, mana, na, nahi, no, not, nothing, pending, refusal, refuse, rejected, rejection, rok, ruk,
  stopped, stuck, unable, withheld, without, अटक, इंकार, इनकार, खारिज, नहीं, ना, पेंडिंग, बिना,
  मना, रिजेक्ट, रुक, रोक, लंबित, लटका`;

export const NOT_RETURNING = `
  aanakani, amount back, atka, avoiding, bahane, bakaya, baki, block kar, blocked me,
  chakkar katwa, daba, dakar, de nahi, delaying, dene se, denying, disappeared, doob, dues,
  excuses, fas gaya, get back, ghosted, ghuma, give back, hadap, hath khade, holding, ignoring,
  inkar, it back, kept, kha gaya, kha liya, lauta, lotaya, maar le, mana kar, mil nahi, money back,
  mukar, nahi aaya, nahi de, nahi kar, nahi lauta, nahi lota, nahi mil, nahi utha, no payment,
  no refund, no reply, no response, non payment, not answering, not attending calls, not cleared,
  not clearing, not credited, not deposited, not getting, not giving, not issuing, not lifting,
  not paying, not picking, not received, not refunding, not releasing, not repay, not repaying,
  not replying, not responding, not return, not returning, not sending, not settling,
  not taking calls, not transferring, outstanding, overdue, owes, paise fasa, pay back, pending,
  postponing, recover, refusing, return money, rok, ruk, sitting on, stopped paying, stuck,
  switched off, taal, tal matol, talmatol, unpaid, vanished, want back, wapas, wapasi, withheld,
  withholding, अटक, आनाकानी, इंकार, इनकार, खा गया, खा लिया, घुमा, चक्कर कटवा, टरका, टाल, टालमटोल,
  डूब, दबा, दे नहीं, देने से, नहीं आया, नहीं उठा, नहीं कर, नहीं दे, नहीं मिल, नहीं लौटा, पैसा फंसा,
  फंस गया, बकाया, बहाने, बाकी, मना, मार ले, मिल नहीं, मुकर, रुक, रोक, लौटा, वापस, वापसी, वापिस,
  हड़प, हाथ खड़े`;

export const FRAUD = `
  420, ainth, aith, aitha, bahka, bevkuf, bewakoof, bogus, cheat, cheated, cheater, chhal, chiting,
  chuna, conned, defrauded, dhoka, dhokadhadi, dhokebaj, dhokha, dhokhadhadi, dhokhe se, duped,
  fabricated, fake, farjiwada, farzi, fooled, forged, fraad, fraud, frauded, fraudster, fraudulent,
  fraudulently, froad, frod, froud, ghotala, gumrah, impersonated, jaali, jhansa, lalach de,
  looted, lured, misled, misrepresented, nakli, ripped off, scam, scammed, scammer, swindled, thag,
  thug, trapped, tricked, ullu bana, उल्लू बना, ऐंठ, गुमराह, घोटाला, चीटिंग, चूना, छल, जाली, ठग,
  धोखा, धोखाधड़ी, धोखे से, धोखेबाज, नकली, फर्जी, फर्जीवाड़ा, फेक, फ्राड, बहका, बहकाकर, बेवकूफ,
  लालच दे, स्कैम`;

export const BEATING = `
  abuses physically, assault, attack, baal kheench, baal pakad, baandh kar, bahut peeta, banged me,
  bangs head, bashed, battered, beat, beaten, beating, beats up, beets, beets me, belt se,
  bites me, boiling water, bruises, buri tarah peeta, burn me, by hair, by neck, by throat, caned,
  chanta, chappal maar, chappal se, chhat se fek, choked, cigarette se, daag de, daant se kaat,
  dande se, dhakka, dhunai, dragged by hair, dragged me, flogged, gagged, gala daba, gala ghot,
  gala pakad, garam pani, garam tel, gardan pakad, gets physical, ghasit, ghotne, ghunsa,
  grabbed hair, grabbed neck, grabbed throat, haath marod, hamla, hand on me, hath chala,
  hath chhod, hath utha, hathapai, head against wall, hit, hit me, hits us, hot oil, hot tea,
  hot water, hurt me, injured me, jhapad, jute se, khoon nikal, kicked, kicks, kut diya, kutai,
  laat, lappad, lashed, lays hands, lifts hand, maar peeta, maara, manhandle, manhandled, mar pit,
  mara pita, marpit, mentally and physically, muh daba, mukka, mukke, neel pad, noch, patak, peet,
  peet diya, peeta, peetne, peetta, peetti, physical abuse, physical torture, physical violence,
  physically abused, physically and mentally, physically harassed, physically hurt,
  physically tortured, pillow on face, pinched, pitai, pitayi, pitta, pitte, pitwa, pitwaya,
  pulled hair, pulls hair, punched, pushed down, pushed me, raised hand, raises hand,
  rough with me, roughed up, sar phod, scalded, scratches me, seedhi se gira, shoved, sir patak,
  sir phod, slammed, slap, smacked, smashed, smothered, spanked, spat, spits, stabbed, stomped,
  strangle, takiye se, thappad, third degree, thrashed, threw acid, throttled, throw at me,
  throw hot, throws things, thukai, twisted arm, twisted hand, ulta latka, violence, violent,
  waar kar, whipped, with belt, with cigarette, उल्टा लटका, कुटाई, कूटा, खून निकल, खौलता, गरम तेल,
  गरम पानी, गर्दन पकड़, गर्म तेल, गर्म पानी, गला घोंट, गला दबा, गला पकड़, घसीट, घूंसा, घोंटने,
  चप्पल से, चांटा, छत से फेंक, जूते से, झापड़, तकिये से, तमाचा, थप्पड़, थर्ड डिग्री, दांत से काट,
  दागा, धक्का, धुनाई, नील पड़, नोचा, पटक, पिटाई, पीट, बांध कर, बांधकर, बाल खींच, बाल पकड़, बेल्ट,
  मार पीट, मारपीट, मारा, मुंह दबा, मुक्का, लहूलुहान, लात, वार कर, सिगरेट से, सिर फोड़, हमला,
  हाथ उठा, हाथ चला, हाथ छोड़, हाथ मरोड़, हाथापाई, हिंसा`;

export const HARASSMENT = `
  abuse, abused me, abusing, abusive, apman, atyachar, bad words, badsaluki, badtamizi, beijjat,
  beijjati, body shaming, bully, bura bhala, chillata, cruel, cruelty, curse, dukh, dutkar,
  filthy language, foul language, gali, gali galoch, galiya, galiyan, gandi baat, harasment,
  harass, harassment, harrass, hell, humiliate, ill treat, insult, jalil, jeena dubhar,
  jeena mushkil, jina haram, kosti, mental torture, mentally harassed, mentally torturing,
  misbehave, mistreat, mistreated, mocking, nagging, nicha dikha, paresan, pareshan, pratadit,
  pratadna, pratarit, presan, preshan, sata, scold, screams, shaming, shouting, sunate, sunati,
  taane, tana, tang, tarchar, taunt, torcher, torture, tortured, tourcher, trouble, troubling,
  utpidan, verbal abuse, verbally abused, yelling, zulm, अत्याचार, अपमान, अपशब्द, अभद्र, उत्पीड़न,
  कोसती, क्रूरता, गालियां, गालियों, गाली, गाली गलौज, चिल्लाता, जलील, जीना दूभर, जीना मुश्किल,
  जीना हराम, जुल्म, टार्चर, तंग, ताना, दुख, दुखी, दुत्कार, दुर्व्यवहार, नीचा दिखा, परेशान,
  प्रताड़ना, प्रताड़ित, बदतमीजी, बदसलूकी, बुरा भला, बेइज्जत, बेइज्जती, सता, सुनाती, सुनाते`;

export const THREAT = `
  blackmail, damki, dara, darata, dekh lenge, dekh lunga, dhamaki, dhamka, dhamki, dhamkiya,
  dhamkiyan, dhmki, extort, intimidate, or else, terrorise, threat, threaten, thret, thretening,
  unless i pay, warning, डरा, डराता, देख लूंगा, देख लेंगे, धमका, धमकियां, धमकियों, धमकी, ब्लैकमेल`;

export const SEXUAL_MISCONDUCT = `
  akele me pakad, anal sex, ashlil harkat, bad touch, buri nazar, buri niyat, came to bed, chhed,
  chhua, chhune, chhuta, chumma, chunni khich, did bad things, dirty talk, dirty things,
  dirty videos, does bad things, drugged and, drugged me, dupatta kheench, dupatta khich,
  exposed himself, flashed, fondled, forced himself, forced sex, galat harkat, galat kaam,
  galat nazar, ganda kaam, gande ishare, gandi harkat, gandi nazar, gandi niyat, grabbed hand,
  grabbed me, groped, haath lag, hath pakad, hawas, hugged, inappropriate, inappropriately,
  into bed, izzat par hath, izzat se khel, jism, kapde faad, kapde utar, kissed, kukarm, lewd,
  lustful, masturbated, molest, nanga kar, nashila, nashili, nirvastra, obscene gestures, oral sex,
  outraged, peeping, penetration, private parts, pull dupatta, pull saree, remove clothes, rubbed,
  saath zabardasti, sath bura kar, sath galat kar, sath ganda kar, se zabardasti, sexual,
  sexual advances, sexual comments, sexual favours, sexual harassment, sexually, shows porn,
  sleep with me, sodomised, sodomy, spiked, stripped, take advantage of me, thighs, tore clothes,
  touch, touched badly, undress, unnatural sex, violated me, vulgar comments, wrong things,
  zabardasti kar, zabardasti sambandh, अकेले में पकड़, अप्राकृतिक, अश्लील हरकत, इज्जत पर हाथ,
  इज्जत से खेल, कपड़े उतार, कपड़े फाड़, कुकर्म, गंदा काम, गंदी नजर, गंदी नीयत, गंदी हरकत,
  गंदे इशारे, गलत काम, गलत नजर, गलत हरकत, चुन्नी खींच, छुआ, छूता, छूने, छेड़, जबरदस्ती कर,
  जबरदस्ती संबंध, जिस्म, दुपट्टा खींच, नंगा कर, नशीला, नशीली, निर्वस्त्र, बुरी नजर, बुरी नीयत,
  साथ गंदा कर, साथ गलत कर, साथ जबरदस्ती, साथ बुरा कर, साथ सोने, से जबरदस्ती, हवस, हाथ पकड़, हाथ लग`;

export const INFIDELITY = `
  afair, affair, affiar, another girl, another guy, another lady, another man, another marriage,
  another woman, bf, boyfriend, chakar, characterless, chatting, cheating, dating, dusre, dusri,
  dusri aurat, ex lover, flirting, gair mard, gf, girlfriend, illicit, kisi aur, kisi ladke,
  kisi ladki, lover, mistress, nazayaz, other girl, other guy, other lady, other man, other woman,
  paramour, paraye mard, premi, premika, rakhel, red handed, relationship, sambandh, sexting,
  sleeping with, someone else, unfaithful, अफेयर, अवैध संबंध, किसी और, किसी लड़की, किसी लड़के,
  गैर मर्द, चक्कर, चरित्रहीन, दूसरी, दूसरे, नाजायज, पराई औरत, प्रेम प्रसंग, प्रेमिका, प्रेमी, रखैल,
  संबंध, सौतन`;

export const CONCEALMENT = `
  bina bata, chhupa, chipa, concealed, hide, jhoot, jhuth, lied, lies, lying, nahi bata,
  not disclosed, not informed, not tell, secretly, suppressed, undisclosed, without informing,
  without telling, चोरी छिपे, छिपा, छुपा, झूठ, नहीं बता, बिना बता`;

export const QUARREL = `
  anban, argue, argument, banti nahi, clash, differences, dispute, fight, fought, jhagad, jhagda,
  jhagra, jhgda, kahasuni, kalesh, ladai, ladayi, ladta, ladti, matbhed, misunderstanding,
  nahi banti, quarrel, tension, vivad, अनबन, कलह, कहासुनी, क्लेश, झगड़ता, झगड़ती, झगड़ा, नहीं बनती,
  बनती नहीं, मतभेद, मनमुटाव, लड़ता, लड़ती, लड़ाई, विवाद`;

export const FALSE_CASE = `
  bogus case, fake allegation, fake case, fake complaint, fake fir, false 498a, false allegation,
  false case, false complaint, false dowry, false dv, false fir, false police, falsely, farzi case,
  farzi mukadma, fasa, framed, galat case, implicated, jhuta aarop, jhuta case, jhuth case,
  jhutha aarop, jhutha case, jhutha ilzam, jhutha mukadma, jhuthi shikayat, jhuti fir,
  jhuti report, ulta case, उल्टा केस, झूठा आरोप, झूठा इल्जाम, झूठा केस, झूठा मुकदमा, झूठी एफआईआर,
  झूठी रिपोर्ट, झूठी शिकायत, फंसा, फर्जी केस, फर्जी मुकदमा, फसा`;

export const EXPULSION = `
  asked to leave, bahar kar, bahar nikal, bedakhal, beghar, bhaga de, chased out, dhakke maar,
  driven out, drove out, forced out, get out, ghar se bahar, ghar se bhaga, ghar se nikal,
  ghusne nahi, keep me out, kick out, kicked me out, kicked out, leave house, locked out, nikal,
  nikl, not allowing me, not allowing us, not let us, not letting me, not letting us,
  pushed me out, pushed out, rahne nahi, remove from house, sent back, sent me back, throw me,
  throw me out, throw out, throw us, throw us out, told to leave, घर से निकाल, घर से बाहर,
  घर से भगा, घुसने नहीं, निकाल, बाहर कर, बेघर, बेदखल, भगा, रहने नहीं`;

export const NEGLECT = `
  abandoned, dekhbhal, khana nahi, kharcha, khayal nahi, maintenance, nahi rakh, neglect, no money,
  not give me food, not giving food, not look after, not looking after, not maintaining,
  not supporting, not taking care, old age home, seva nahi, खयाल नहीं, खर्चा, खाना नहीं, ख्याल नहीं,
  देखभाल, नहीं रख, वृद्धाश्रम, सेवा नहीं`;

export const OCCUPATION = `
  captured, claiming ownership, daba, dabang, dakhal, encroach, fenced, forcibly, gher, grab,
  hadap, hak jata, hathiya, illegally, jabardasti, jabran, jam gaya, jhopdi daal, jot le, kabza,
  khunta, locked, not leaving, not vacating, occupied, occupying, possession, refusing to leave,
  seized, sitting, snatched, squatter, squatting, taken over, taking over, tala, trespass, usurped,
  अवैध, कब्जा, काबिज, खूंटा, घेर, जबरदस्ती, जबरन, जोत ले, झोपड़ी डाल, ताला, दखल, दबा, हक जता, हड़प,
  हथिया`;

export const DELAY = `
  aadha, abandoned, adhura, adhuri, atka, atki, beech me, delay, delayed, deri, dragging, half,
  half done, incomplete, late, latka, midway, nahi bana, nahi ho, no progress, not built,
  not complete, not completed, not done, not finished, not given, not handed, not ready,
  not started, on hold, overdue, pura nahi, slow, stalled, stopped, stuck, unfinished, waiting,
  अटका, अधूरा, अधूरी, आधा, देरी, नहीं बना, पूरा नहीं, बीच में, लटका, लेट, विलंब`;

export const DEFECT = `
  awaz aa, bad, band ho, bekar, bigad, blast, breakdown, broken, chal nahi, cracked, crumbling,
  damaged, defect, defective, different, duplicate, expired, exploded, faded, fat gaya, faulty,
  fungus, ghatiya, heating, inferior, jal gaya, kaam nahi, keeda, kharab, kharabi, khrab, leaking,
  low quality, malfunction, milawat, missing parts, nakli, not charging, not cooling, not fixed,
  not repairing, not starting, not switching, not working, overheating, peeling, poor,
  poor quality, problem, purana nikla, rang utar, refurbished, repair, replace, ruined, rusted,
  scratches, second hand, shrunk, spoiled, stale, stopped, stopped working, substandard, toot,
  torn, used piece, worms, wrong, आवाज आ, काम नहीं, कीड़ा, खराब, खराबी, गड़बड़, घटिया, चल नहीं,
  जल गया, टूट, डिफेक्ट, डुप्लीकेट, नकली, पुराना निकला, फट गया, फटा, फटी, फफूंद, बंद हो, बिगड़,
  बेकार, मिलावट, रंग उतर, सड़ा`;

export const INJURY = `
  amputated, apahij, bedridden, broken leg, chot, chot lag, coma, critical, crushed, cut off,
  disability, disabled, fracture, fractured, ghayal, handicapped, hospitalised, hurt, injured,
  injury, jakhmi, kat gaya, lost hand, lost leg, paralysed, toot gaya, viklang, wounded, अपंग,
  अपाहिज, कट गया, कोमा, घायल, चोट, चोटिल, जख्मी, टूट गया, फ्रैक्चर, विकलांग`;

export const NUISANCE = `
  ash, awaz, badbu, barking, blaring, blowing, breathe, breathing, cant sleep, chemical, cough,
  dhool, dhua, dhuan, dhuen, dhuwa, dhuye, dirty water, disturbance, durgandh, dust, effluent,
  exhaust, flies, fumes, ganda pani, gandagi, gandgi, garbage, gas, halla, hilta, hungama, kachra,
  kampan, loud, machhar, makkhi, mosquitoes, neend, noise, noisy, nuisance, odour, overflowing,
  pollution, raakh, saans, sewage, shakes, shaking, shor, shor sharaba, smell, smoke, soot, sound,
  stagnant, stench, stink, tez awaz, tez gaane, toxic, unhygienic, vibration, waste, आवाज, कंपन,
  कचरा, केमिकल, गंदगी, गंदा पानी, चूहे, जहरीला, तेज आवाज, दुर्गंध, धुंआ, धुआं, धुएं, धूल, नींद,
  प्रदूषण, बदबू, मक्खियां, मच्छर, राख, शोर, शोरगुल, सांस, हंगामा, हल्ला, हिलता`;

export const OBSTRUCTION = `
  band, block, closed, interfering, nahi de, not allow, not let, not permitting, objecting,
  obstruct, preventing, restricting, rok, stopping, नहीं दे, बंद, बाधा, रुकावट, रोक`;

export const LEAKAGE = `
  damp, dampness, dripping, leak, leakage, likej, pani aa, risav, seelan, seepage, tapak,
  water coming, water entering, waterproofing, टपक, पानी आ, रिसाव, लीकेज, सीलन`;

export const MISTAKE = `
  correct, correction, different, discrepancy, error, galat, galti, incorrect, mismatch, misspelt,
  mistake, rectify, spelling, sudhar, typo, wrong, गलत, गलती, त्रुटि, दुरुस्त, संशोधन, सुधार`;

export const INTOXICATION = `
  addict, alcohol, alcoholic, daru, drinks, drugs, drunk, drunkard, nasha, nashedi, peekar, pi kar,
  pike, sharab, sharabi, दारू, नशा, नशेड़ी, पी कर, पीकर, शराब, शराबी`;
