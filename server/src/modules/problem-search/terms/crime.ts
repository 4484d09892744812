import {
  BANK,
  BEATING,
  FRAUD,
  HARASSMENT,
  MONEY,
  NEIGHBOUR,
  POLICE,
  ROMANTIC_PARTNER,
  THREAT,
} from './concepts.js';
import type { TermsByTopic } from './types.js';

const ONLINE_CHANNEL = `
  online, internet, website, app, link, email, sms, social media, facebook, fb, instagram, insta,
  whatsapp, telegram, twitter, snapchat, youtube, tinder, dating, olx, skype, discord, reddit,
  video call, unknown number, caller, paytm, phonepe, gpay, google pay, upi, net banking, ऑनलाइन,
  इंटरनेट, वेबसाइट, ऐप, लिंक, फेसबुक, इंस्टाग्राम, व्हाट्सएप, टेलीग्राम, सोशल मीडिया, यूपीआई`;

const PRIVATE_MEDIA = `
  photo, pics, pictures, images, video, screenshot, chats, recording, mms, foto, tasvir, फोटो,
  वीडियो, तस्वीर`;

const BANK_ACCOUNT = `account, bank account, acct, debit card, atm, khata, खाता, अकाउंट, एटीएम`;

export const CRIME_TERMS = {
  cyber: {
    decisive: `
      cyber, cybercrime, cyber crime, cyber cell, cyber police, cyber fraud, cyberbullying,
      cyberstalking, hacked, hacker, phishing, vishing, otp, ransomware, malware, spyware,
      sextortion, deepfake, morphed, morphing, revenge porn, identity theft, data breach, data leak,
      data theft, data protection, data privacy, dpdp, digital arrest, sim swap, fake profile,
      fake account, fake id, online fraud, online scam, upi fraud, task scam, it act, 66a, 66c, 66d,
      67a, information technology act, 1930, ncrp, anydesk, p2p, usdt, binance, mule account,
      unauthorised transaction, unauthorized transaction, card cloned, skimming, doxxing, trolling,
      dark web, saibar, cam girl, wrong upi, screen sharing, apk, fake website, fake call,
      fraud call, cyber complaint, online thagi, fake customer care, rating task, prepaid task,
      like task, part time scam, investment scam, trading scam, trading app, fake app, fedex scam,
      matrimonial scam, romance scam, account hacked, email spoofing, esim, aeps, sim fraud, साइबर,
      सायबर, हैक, ओटीपी, डिजिटल अरेस्ट, फर्जी आईडी, फेक आईडी, ऑनलाइन ठगी, ऑनलाइन फ्रॉड`,
    strong: `
      crypto, cryptocurrency, bitcoin, nude, nudes, porn, pornography, password, impersonating,
      facebook, instagram, telegram, snapchat, social media, video call, upi, viral, leaked, spam,
      scammer, scammed, ip address, personal data, online gaming, online betting, lien, qr code,
      clicked, gpay, google pay, phonepe, paytm, net banking, fraudster, gmail, tinder, bumble,
      omegle, olx, forex, rummy, troll, फेसबुक, इंस्टाग्राम, टेलीग्राम, सोशल मीडिया, वायरल, पासवर्ड,
      यूपीआई, लिंक`,
    weak: `${ONLINE_CHANNEL}, ${PRIVATE_MEDIA}, scam, profile, privacy, computer, obscene, अश्लील`,
    situations: [
      [ONLINE_CHANNEL, FRAUD],
      [
        ONLINE_CHANNEL,
        `${THREAT}, ${HARASSMENT}, stalking, obscene, vulgar, defame, ashlil, gande, अश्लील, गंदे`,
      ],
      [
        PRIVATE_MEDIA,
        `
          ${THREAT}, leaked, viral, uploaded, posted, posting, private, intimate, nude, misuse,
          circulating, ashlil, gandi, वायरल, अश्लील`,
      ],
      [
        BANK_ACCOUNT,
        `freeze, frozen, froze, freezed, unfreeze, defreeze, lien, hold, friz, फ्रीज, होल्ड`,
      ],
      [
        `${BANK_ACCOUNT}, ${BANK}, credit card`,
        `${FRAUD}, stolen, siphoned, call, nikal gaye, nikal liye, ud gaye, निकल गए, निकाल लिए`,
        `${MONEY}, debited, withdrawn, transaction`,
      ],
      [
        `part time, work from home, trading, lottery, kyc, parcel, gift, task, लॉटरी`,
        `${FRAUD}, telegram, whatsapp, cannot withdraw, unable to withdraw`,
      ],
      [
        ONLINE_CHANNEL,
        `invested, lost, gone, debited, deducted, withdraw, wrong number, doob, कट, डूब`,
        `${MONEY}, ${BANK_ACCOUNT}`,
      ],
      [
        `someone, somebody, unknown, kisi, किसी`,
        `made, created, using, misusing, opened, banaya, bana, बना, बनाई`,
        `account, profile, id, sim, aadhaar, pan, आईडी, अकाउंट, सिम`,
      ],
      [`bankar, pretending, posing, बनकर`, `call, phone, फोन, कॉल`],
      [
        `part time, work from home, task, rating, ghar baithe, घर बैठे`,
        `lost, paid, deposited, doob, gaye, डूब`,
        MONEY,
      ],
      [`${BANK_ACCOUNT}`, `kat gaye, gone, missing, gayab, कट गए, गायब`],
    ],
  },
  criminal: {
    decisive: `
      criminal, bail, anticipatory, bailable, arrest, jail, prison, imprisonment, parole, furlough,
      remand, police custody, judicial custody, chargesheet, charge sheet filed, quash, acquittal,
      acquitted, convicted, accused, warrant, nbw, false fir, zero fir, file fir, lodge fir,
      register fir, fir registered, fir filed, fir against, fir lodged, fir darj, murder, homicide,
      rape, molest, molestation, pocso, kidnap, abduction, theft, robbery, robbed, burglary,
      dacoity, snatching, extortion, ndps, narcotics, ganja, charas, cocaine, weed, marijuana,
      atrocity, sc st act, abetment, acid attack, eve teasing, outraging modesty, sexual assault,
      stabbed, arms act, money laundering, pmla, cbi, uapa, absconder, proclaimed offender,
      cognizable, prostitution, trafficking, rioting, lockup, death threat, kill me,
      promise of marriage, promise to marry, 302, 307, 323, 324, 325, 354, 363, 376, 379, 406, 504,
      506, 509, 482, 41a, zamanat, agrim jamanat, giraftar, giraftari, hatya, katl, balatkar, chori,
      apharan, chedchad, chedkhani, hathapai, marpit, maarpeet, hawalat, jhutha case, jhuta case,
      jaan se marne, broke into, break in, burgled, pickpocket, chain snatching, looted,
      attempt to murder, culpable, grievous hurt, wrongful confinement, criminal intimidation,
      false promise, promising to marry, promised to marry, pretext of marriage, casteist,
      caste slur, honey trap, look out circular, lookout, encounter, custodial, undertrial,
      plea bargaining, discharge petition, closure report, protest petition, surety bond,
      history sheeter, gangster, gunda act, excise act, lynching, voyeurism, groped, ragging, ponzi,
      156 3, 164 statement, 294, 341, 366, 380, 392, 411, 467, 468, 471, 438, 439, jatisuchak,
      harijan act, shadi jhansa, jhansa, naukri lagwane, naukri dilane, bhaga le, goli, chaku,
      tamancha, chheen, jeb kat, sendh, corporal punishment, fake currency, nakli note, hawala,
      poisoned, attempted suicide, suicide note, fake certificate, fake degree, forged signature,
      fake signature, farzi sign, farzi dastavej, jalsazi, police harassment, police complaint,
      police case, chapter case, 107 116, 107 151, shanti bhang, jila badar, life sentence,
      sentenced, compounding, supurdgi, superdari, illegal weapon, job fraud, job scam, जमानत, बेल,
      गिरफ्तार, गिरफ्तारी, जेल, हत्या, कत्ल, बलात्कार, दुष्कर्म, रेप, चोरी, लूट, डकैती, अपहरण,
      छेड़छाड़, छेड़खानी, हाथापाई, हवालात, एफआईआर, प्राथमिकी, प्रथम सूचना, चार्जशीट, वारंट, आपराधिक,
      अपराधिक, फौजदारी, अभियुक्त, आरोपी, मुलजिम, बरी, पॉक्सो, गांजा, जान से मारने, प्रसंज्ञान,
      रंगदारी, जातिसूचक, झांसा, नौकरी लगवाने, नौकरी दिलाने, भगा ले, गोली, चाकू, तमंचा, गैंगस्टर,
      आबकारी, गुमशुदा, गबन, एस सी एस टी, एफ आई आर, अग्रिम जमानत, दोषमुक्त, चोर, छीन, जेब कट,
      फर्जी हस्ताक्षर, फर्जी दस्तावेज, जालसाजी, कूटरचित, पुलिस केस, शांति भंग, जिला बदर, उम्रकैद,
      सुपुर्दगी`,
    strong: `
      ${POLICE}, fir, crime, offence, offense, ipc, crpc, bns, bnss, 420, stolen, stole, steal,
      thief, assault, attack, beat, beaten, slap, kill, suicide, blackmail, threat, threaten,
      stalking, forgery, forged, bribe, corruption, gambling, drugs, smuggling, weapon, gun, pistol,
      knife, goons, false case, false complaint, false allegation, falsely, implicated, framed,
      punishment, sentence, prosecution, investigation, juvenile, cheated, trespass, missing person,
      ncr, breach of trust, misappropriation, embezzlement, raid, seized, perjury, victim,
      complainant, dhamki, rishwat, ghoos, gunde, saza, aatmhatya, chura, fasaya, fasa, dhokhadhadi,
      hamla, caught, betting, grams, fight, follows me, modesty, sexual harassment, fake case,
      hostile, loc, escort, liquor, absconded, aarop, ilzam, pakda, pakad, nabalig, farar, vanished,
      ran away with, lekar bhag, knife attack, gang, mob, rowdy, hooch, smack, afeem, opium, heroin,
      mdma, postmortem, post mortem, mlc, abused me, gali galoch, धमकी, रिश्वत, घूस, गुंडे, सजा,
      आत्महत्या, अपराध, फंसाया, फंसा, धोखाधड़ी, हमला, मारपीट, झूठा केस, झूठा मुकदमा, झूठी रिपोर्ट,
      जुआ, सट्टा, ब्लैकमेल, दबंग, आरोप, इल्जाम, पकड़ा, फरार, नाबालिग, लापता, चालान पेश, इस्तगासा,
      लेकर भाग, अफीम, स्मैक, पोस्टमार्टम, गाली गलौज, गाली गलौच`,
    weak: `
      ${BEATING}, ${FRAUD}, ${HARASSMENT}, ${ROMANTIC_PARTNER}, magistrate, witness, summons,
      complaint, false, minor, girl, sex, drunk, evidence, trial, statement, jhagda, ladai, ladki,
      gawah, jhutha, missing, allegation, cursing, andar, झगड़ा, लड़ाई, लड़की, गवाह, झूठा, झूठी,
      रिपोर्ट, बयान, मजिस्ट्रेट, धारा`,
    situations: [
      [
        POLICE,
        `
          not registering, not taking, no action, refusing, called, picked, detained, notice,
          caught, fir, sunti, sunwai, pakad, utha, report, सुनवाई, पकड़, रिपोर्ट, कार्रवाई,
          कार्यवाही`,
      ],
      [NEIGHBOUR, `${BEATING}, ${THREAT}, ${HARASSMENT}, fight, jhagda, ladai, झगड़ा, लड़ाई`],
      [ROMANTIC_PARTNER, `${BEATING}, ${THREAT}, ${HARASSMENT}, stalking, suicide, false case`],
      [FRAUD, `took, taken, ran away, absconding, disappeared, job, agent, lekar, लेकर, हड़प`],
      [
        `follows, chasing, stares, comments, touched, picha, peecha, पीछा`,
        `girl, daughter, sister, woman, wife, me, ladki, beti, behan, लड़की, बेटी, बहन`,
      ],
      [`ladki, girl, लड़की`, `case, bhag, ran away, minor, nabalig, केस, भाग, नाबालिग`],
      [
        `${BEATING}, hit, hit me`,
        `
          teacher, stranger, group, boys, men, people, guard, bouncer, logo, logon, lathi, rod,
          लोगों, लाठी, डंडे`,
      ],
      [
        `agent, consultancy, dalal, एजेंट, दलाल`,
        `took, paid, le liye, liye, लिए, दिए`,
        `job, abroad, visa, naukri, videsh, admission, नौकरी, विदेश`,
      ],
    ],
  },
} satisfies TermsByTopic;
