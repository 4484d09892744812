/** Wrongs and failures that several term lists share. */

export const NEGATION = `
  atak, atka, atki, bina, cant, declined, delay, deny, inkar, mana, na, nahi, no, not, nothing,
  pending, refuse, rejected, rok, ruk, stopped, stuck, unable, withheld, without, अटक, इंकार,
  इनकार, नहीं, बिना, मना, रुक, रोक`;

export const NOT_RETURNING = `
  amount back, atka, avoiding, bahane, bakaya, baki, blocked me, daba, de nahi, dene se, denying,
  disappeared, excuses, get back, ghosted, give back, hadap, holding, ignoring, inkar, it back,
  kept, kha gaya, lauta, lotaya, mana kar, mil nahi, money back, mukar, nahi aaya, nahi de,
  nahi kar, nahi lauta, nahi mil, nahi utha, no payment, no reply, no response, non payment,
  not answering, not cleared, not clearing, not credited, not deposited, not getting, not giving,
  not issuing, not lifting, not paying, not picking, not received, not refunding, not releasing,
  not repaying, not replying, not responding, not return, not returning, not sending,
  not settling, outstanding, overdue, owes, pay back, pending, recover, refusing, return money,
  rok, ruk, stopped paying, stuck, switched off, talmatol, unpaid, vanished, want back, wapas,
  wapasi, wapis, withheld, withholding, अटक, इंकार, इनकार, खा गया, टालमटोल, दबा, दे नहीं, देने से,
  नहीं आया, नहीं उठा, नहीं कर, नहीं दे, नहीं मिल, बकाया, बहाने, बाकी, मना, मिल नहीं, मुकर, रुक,
  रोक, लौटा, वापस, वापसी, वापिस, हड़प`;

export const FRAUD = `
  bewakoof, bogus, cheat, cheated, chiting, chuna, conned, defrauded, dhoka, dhokha, dhokhadhadi,
  duped, fake, farzi, fooled, forged, fraad, fraud, fraudster, fraudulent, fraudulently, froad,
  frod, froud, ghotala, jaali, looted, lured, misled, nakli, scam, scammed, scammer, swindled,
  thag, thaga, thagi, thug, trapped, tricked, घोटाला, चीटिंग, चूना, जाली, ठग, ठगा, ठगी, धोखा,
  धोखाधड़ी, नकली, फर्जी, फ्राड, फ्रॉड`;

export const BEATING = `
  assault, attack, baal kheench, baal pakad, bahut peeta, banged me, bangs head, bashed, battered,
  beat, beaten, beats up, beets me, belt se, bites me, boiling water, bruises, buri tarah peeta,
  burn me, burnt me, caned, chanta, chappal se, choked, daag de, dande se, dhakka, dhunai,
  dragged by hair, dragged me, flogged, gala daba, gala ghot, garam pani, garam tel,
  gets physical, ghaseeta, ghasit, ghoonse, ghotne, ghunsa, grabbed hair, grabbed neck,
  grabbed throat, haath uthata, hamla, hand on me, hath chala, hath chhod, hath uthaya, hit,
  hit me, hits us, hot oil, hurt me, injured me, jute se, kicked, kicks, laat, lappad, lashed,
  lays hands, maar peeta, maarpeet, manhandle, manhandled, mar pit, marpit, marta,
  mentally and physically, mukka, mukke, noch, patak, peet, peet diya, peeta, peeta tha, peetne,
  peetta, peette, peetti, physically abused, physically and mentally, physically harassed,
  physically hurt, physically tortured, pinched, pitai, pitta, pitwa, pitwaya, pulled hair,
  punched, pushed me, raised hand, raises hand, roughed up, sar phod, scalded, scratches me,
  shoved, sir phod, slammed, slap, smacked, smashed, smothered, spanked, spat, spits, stabbed,
  stomped, strangle, thappad, thrashed, threw acid, throttled, throw at me, throws things, thukai,
  twisted arm, violence, violent, waar kar, whipped, with belt, कूटा, खौलता, गरम तेल, गर्म तेल,
  गला घोंट, गला दबा, घसीट, घसीटा, घूंसा, घूंसों, घोंटने, चप्पल से, चांटा, जूते से, तमाचा, थप्पड़,
  दागा, धक्का, धुनाई, नोचा, पटक, पटका, पिटाई, पीट, बाल खींच, बाल पकड़, बेल्ट, मारता, मारपीट,
  मुक्का, लहूलुहान, लात, वार कर, सिर फोड़, हमला, हाथ उठाता, हाथ उठाया, हाथ चला, हाथ छोड़, हिंसा`;

export const HARASSMENT = `
  abuse, abused me, abusive, atyachar, bad words, badtamizi, beijjat, beijjati, beizzati, bully,
  cruel, cruelty, curse, dukh, filthy language, foul language, gali, gali galoch, galiya, galiyan,
  galiyon, harass, harassment, hell, humiliate, ill treat, insult, jalil, jeena mushkil,
  jina haram, mental torture, mentally torturing, misbehave, mistreat, mistreated, mocking,
  nagging, paresan, pareshan, pratadit, pratadna, presan, preshan, sata, scold, shouting, taane,
  tana, tang, taunt, torcher, torture, tourcher, trouble, troubling, utpidan, verbal abuse,
  verbally abused, yelling, zulm, अत्याचार, उत्पीड़न, क्रूरता, गालियां, गालियों, गाली, गाली गलौज,
  जलील, जीना हराम, जुल्म, टॉर्चर, तंग, ताने, दुख, दुखी, दुर्व्यवहार, परेशान, प्रताड़ना, प्रताड़ित,
  बदतमीजी, बेइज्जत, बेइज्जती, सता`;

export const THREAT = `
  blackmail, damki, dara, darata, darate, dhamaki, dhamka, dhamki, dhamkiyan, dhmki, extort,
  intimidate, or else, terrorise, threat, threaten, unless i pay, warning, डरा, डराता, डराते,
  धमका, धमकियां, धमकी, ब्लैकमेल`;

export const SEXUAL_MISCONDUCT = `
  akele me pakad, anal sex, ashlil harkat, bad touch, buri nazar, buri niyat, chhed, chhedta,
  chhua, chhune, chhuta, chhute, chumma, dirty talk, dirty things, dirty videos, drugged,
  dupatta kheench, exposed himself, flashed, fondled, forced himself, forced sex, galat harkat,
  galat kaam, galat nazar, ganda kaam, gandi harkat, gandi nazar, gandi niyat, grabbed hand,
  grabbed me, groped, hath pakad, hawas, hugged, inappropriate, inappropriately, izzat par hath,
  kapde faad, kapde utar, kissed, kukarm, lewd, lustful, molest, nashila, nashili,
  obscene gestures, oral sex, peeping, penetration, private parts, pull dupatta, pull saree,
  remove clothes, rubbed, saath zabardasti, sath bura kar, sath galat kar, sath ganda kar,
  se zabardasti, sexual, sexual advances, sexual favours, sexual harassment, sexually, shows porn,
  sodomised, sodomy, spiked, stripped, take advantage of me, tore clothes, touch, touched badly,
  undress, unnatural sex, violated me, wrong things, zabardasti kar, zabardasti sambandh,
  अकेले में पकड़, अप्राकृतिक, अश्लील हरकत, इज्जत पर हाथ, कपड़े उतार, कपड़े फाड़, कुकर्म, गंदा काम,
  गंदी नजर, गंदी नीयत, गंदी हरकत, गलत काम, गलत नजर, गलत हरकत, छुआ, छूता, छूते, छूने, छेड़,
  जबरदस्ती कर, जबरदस्ती संबंध, दुपट्टा खींच, नशीला, नशीली, बुरी नजर, बुरी नीयत, साथ गंदा कर,
  साथ गलत कर, साथ जबरदस्ती, साथ बुरा कर, से जबरदस्ती, हवस, हाथ पकड़`;

export const INFIDELITY = `
  affair, another girl, another man, another woman, boyfriend, chakkar, chatting, cheating,
  dating, dusre, dusri, flirting, girlfriend, kisi aur, lover, mistress, other girl, other guy,
  other man, other woman, rakhel, red handed, relationship, sambandh, sexting, sleeping with,
  someone else, unfaithful, अफेयर, अवैध संबंध, किसी और, चक्कर, दूसरी, दूसरे, रखैल, संबंध, सौतन`;

export const CONCEALMENT = `
  chhupa, chupa, chupakar, concealed, hide, jhooth, lied, lies, lying, not disclosed, not told,
  suppressed, छिपा, छुपा, झूठ`;

export const QUARREL = `
  anban, argue, argument, clash, dispute, fight, fought, jhagda, kahasuni, kalesh, ladai, ladti,
  quarrel, vivad, अनबन, कलह, कहासुनी, क्लेश, झगड़ा, लड़ती, लड़ाई, विवाद`;

export const FALSE_CASE = `
  fake case, fake complaint, false allegation, false case, false complaint, false fir, falsely,
  fasa, framed, implicated, jhuta case, jhutha case, jhuthi shikayat, झूठा आरोप, झूठा केस,
  झूठा मुकदमा, झूठी रिपोर्ट, झूठी शिकायत, फंसा`;

export const EXPULSION = `
  asked to leave, bahar kar, bedakhal, bhaga diya, driven out, forced out, get out, ghusne nahi,
  keep me out, kicked me out, kicked out, leave house, locked out, nikal, not allowing me,
  not allowing us, not let us, not letting me, not letting us, pushed out, rahne nahi, rehne nahi,
  sent back, sent me back, throw me, throw us, thrown out, told to leave, घुसने नहीं, निकाल,
  बाहर कर, बेदखल, भगा, रहने नहीं`;

export const OCCUPATION = `
  captured, daba, encroach, fenced, forcibly, gher, grab, hadap, jabardasti, jabran, jam gaya,
  kabza, locked, not leaving, occupied, occupying, possession, sitting, squatter, squatting,
  taken over, taking over, tala, trespass, कब्जा, घेर, जबरदस्ती, जबरन, ताला, दबा, हड़प`;

export const DELAY = `
  aadha, abandoned, adhura, atka, atki, beech me, delay, deri, half, half done, incomplete, late,
  midway, not complete, not completed, not finished, not ready, not started, stalled, stopped,
  stuck, unfinished, waiting, अटका, अधूरा, आधा, देरी, बीच में, लेट`;

export const DEFECT = `
  bad, band ho, bekar, blast, breakdown, broken, chal nahi, cracked, damaged, defect, different,
  duplicate, expired, exploded, faded, faulty, fungus, ghatiya, kaam nahi, keeda, kharab, leaking,
  malfunction, nakli, not cooling, not repairing, not starting, not working, overheating, peeling,
  poor, poor quality, problem, refurbished, repair, replace, ruined, rusted, second hand, shrunk,
  spoiled, stale, stopped, stopped working, substandard, toot, torn, tuta, worms, wrong, काम नहीं,
  कीड़ा, खराब, खराबी, घटिया, चल नहीं, टूट, टूटा, नकली, फफूंद, बंद हो, बेकार`;

export const INJURY = `
  amputated, apahij, bedridden, chot, coma, critical, disability, disabled, fracture, ghayal,
  hurt, injured, injury, paralysed, toot gaya, zakhmi, अपाहिज, घायल, चोट, जख्मी, टूट गया,
  फ्रैक्चर`;

export const NUISANCE = `
  ash, awaz, badbu, blaring, breathe, cant sleep, chemical, dhool, dhua, dhuan, dhuen, dhuye,
  dirty water, durgandh, dust, effluent, flies, fumes, ganda pani, gandagi, garbage, gas, halla,
  hungama, kachra, loud, machhar, mosquitoes, noise, noisy, odour, raakh, sewage, shor, smell,
  smoke, soot, sound, stench, stink, tez awaz, tez gaane, toxic, vibration, waste, आवाज, कचरा,
  केमिकल, गंदगी, गंदा पानी, जहरीला, तेज आवाज, दुर्गंध, धुआं, धुएं, धूल, बदबू, मच्छर, राख, शोर,
  हंगामा, हल्ला`;
