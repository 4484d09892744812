import { DEMAND } from '../concepts/actions.js';
import { BANK, POLICE } from '../concepts/organisations.js';
import { FRIEND, ROMANTIC_PARTNER, STRANGER } from '../concepts/people.js';
import {
  BANK_ACCOUNT,
  JOB,
  LOAN,
  MONEY,
  ONLINE_CHANNEL,
  PRIVATE_MEDIA,
  PRODUCT,
} from '../concepts/things.js';
import { FRAUD, HARASSMENT, NOT_RETURNING, THREAT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CYBER_TERMS: WeightedTerms = {
  decisive: `
    1930, 66a, 66c, 66d, 66e, 67 it, 67a, 67b, aadhaar misuse, account hacked, account on rent,
    account takeover, adult sites, aeps, anydesk, apk, apk file, ashlil photo, ashlil video,
    binance, call spoofing, cam girl, captcha work, card cloned, child porn, courier scam,
    crypto fraud, crypto scam, csam, cyber, cyber attack, cyber cell, cyber complaint, cyber crime,
    cyber fraud, cyber police, cyber thana, cyberbullying, cybercrime, cyberstalking, dark web,
    data breach, data entry scam, data leak, data privacy, data protection, data theft, ddos,
    deep fake, deepfake, digital arrest, doxxing, dpdp, email spoofing, esim, fake account,
    fake app, fake customer care, fake facebook, fake id, fake insta, fake instagram, fake link,
    fake loan app, fake profile, fake screenshot, fake site, fake trading, fake website, farzi id,
    fastag scam, fb hack, fedex scam, fingerprint cloned, first layer, fraud call, gandi photo,
    gandi video, ghar baithe kamai, hack ho, hacked, hacker, id hack, identity theft,
    information technology act, intermediary guidelines, investment scam, it act, job portal fraud,
    keylogger, khata freeze, khata kiraye, kyc fraud, layer 1, layer 2, layer 3, leaked photos,
    leaked video, like task, malware, matrimonial scam, morphed, morphing, mule account, nakli id,
    nangi photo, nangi video, ncrp, nude call, nude video, obscene calls, obscene messages,
    online abuse, online blackmail, online cheating, online dhokha, online fraud, online froud,
    online harassment, online scam, online stalking, online thag, otp, otp fraud, p2p, parcel scam,
    part time scam, pencil packing, phishing, photo viral, pig butchering, porn site, prepaid task,
    qr scam, quick support, ransomware, rating task, rented account, revenge porn,
    right to be forgotten, romance scam, saibar, screen share, screen sharing, second layer,
    sex chat, sex video, sextortion, sim cloned, sim fraud, sim swap, skimming, smishing, spoofed,
    spy app, spyware, takedown, task scam, teamviewer, third layer, trading app, trading scam,
    trolling, typing job, typing work, unauthorised transaction, unauthorized transaction,
    unsolicited pics, upi fraud, upi scam, usdt, video call scam, video viral, vishing,
    vulgar messages, wallet drained, whatsapp hacked, wrong upi, अकाउंट फ्रीज, अश्लील फोटो,
    अश्लील वीडियो, आईटी एक्ट, ऑनलाइन ठगी, ऑनलाइन धोखाधड़ी, ऑनलाइन फ्रॉड, ओ टी पी, ओटीपी,
    खाता किराये, खाता फ्रीज, गंदी फोटो, गंदी वीडियो, घर बैठे कमाई, डिजिटल अरेस्ट, डीपफेक,
    नकली आईडी, न्यूड, पेंसिल पैकिंग, फर्जी अकाउंट, फर्जी आईडी, फर्जी कॉल, फर्जी प्रोफाइल, फिशिंग,
    फेक आईडी, फोटो वायरल, फ्रॉड कॉल, मॉर्फ, वीडियो वायरल, साइबर, सायबर, सेक्सटॉर्शन, हैक, हैकर,
    हैकिंग`,
  strong: `
    account freeze, adult site, dating app, de freeze, debit freeze, defreeze, dirty sites,
    disputed amount, doxxed, encrypted, escort service, fake email, fake mail, fake number,
    fake sms, file charge, fraudster, hidden camera, kbc, lien, lien amount, lien marked, locanto,
    lottery, lucky draw, nude, nudes, password, qr, qr code, scammer, spy camera, unfreeze, vpn,
    पासवर्ड, फाइल चार्ज, लकी ड्रा, लॉटरी`,
  moderate: `
    account banned, account recovery, account suspended, ai generated, anjan number, anonymous,
    apple id, aviator, bankar, betting app, bgmi, bitcoin, bot, bumble, cam, captcha, catfish,
    chat, chats, circulated, click, clicked, coindcx, colour prediction, crypto, cryptocurrency,
    cvv, data entry, database, digital wallet, download, downloaded, dp, dream11, edited, ethereum,
    face book, facebook, fake call, fake order, fb, fb friend, followers, forex, form filling,
    free fire, friz, gaming app, gmail, google account, google pay, gpay, group admin, hack,
    hashtag, icloud, imei, impersonating, impersonator, insta, instagram, installed app, intimate,
    ip address, job portal, kyc update, leaked, link, logged in, login, ludo, malicious,
    matrimonial site, matrimonial website, meme, metamask, mms, money mule, naukri com,
    net banking, netbanking, nft, olx, omegle, online betting, online friend, online game,
    online gaming, onlyfans, pan misuse, paytm, personal data, phising, phone cloned, phone pe,
    phone tapping, phonepe, photoshopped, pin number, porn, pornography, privacy breach,
    private photos, private pics, pubg, recover account, reels, remote access, rummy, scam,
    scammed, scamster, screen recorded, screen recording, screenshot, server, shaadi site, sim,
    sim card, skype, sms, snapchat, social media, spam, spoof, stock group, stock tips, task,
    teen patti, telegram, tinder, tracking, trading group, troll, tweet, twitter, two factor,
    unknown caller, unknown number, upi, upi pin, uploaded, username, video call, vip group, viral,
    virus, voice clone, wallet, wazirx, webcam, whatsapp, withdrawal blocked, अनजान कॉल,
    अनजान नंबर, इंस्टा, इंस्टाग्राम, ऑनलाइन गेम, कमेंट, क्यूआर, क्रिप्टो, क्लिक, गूगल पे, गेमिंग,
    चैट, टास्क, टेलीग्राम, ट्रेडिंग, डाउनलोड, पेटीएम, फेसबुक, फोन पे, फोनपे, फ्रीज, फ्रॉड, बनकर,
    बिटकॉइन, यूपीआई, लिंक, वायरल, वीडियो कॉल, व्हाट्सएप, सिम, सोशल मीडिया, स्कैम, स्क्रीनशॉट`,
  weak: `
    ${FRAUD}, ${ONLINE_CHANNEL}, ${PRIVATE_MEDIA}, admin, ai, blocked, call, camera, channel, code,
    computer, data, deactivated, debited, deleted, device, digital, escort, freeze, game, hidden,
    identity, inam, install, kat gaya, media, misuse, mobile, news, number, obscene, page, pin,
    post, posted, privacy, prize, screen, trace, transaction, अश्लील, इनाम, कट गया, कॉल, गेम, नंबर,
    पिन, पोस्ट, फोन, मोबाइल`,
  situations: [
    [ONLINE_CHANNEL, FRAUD],
    [PRIVATE_MEDIA, `blackmail, ब्लैकमेल`],
    [
      `${ONLINE_CHANNEL}, calls, कॉल`,
      `
        ${HARASSMENT}, ${THREAT}, ashlil, defame, dirty, gande, gandi, hate, obscene, stalking,
        vulgar, अश्लील, गंदी, गंदे`,
    ],
    [
      PRIVATE_MEDIA,
      `
        ${DEMAND}, ${THREAT}, ashlil, circulating, contacts, daal, edited, gandi, intimate, leak,
        leaked, misuse, naked, nangi, niji, nude, posted, posting, private, shared, uploaded,
        viral, अश्लील, गंदी, डाल, निजी, फैलाने, वायरल`,
    ],
    [
      BANK_ACCOUNT,
      `
        blocked by police, defreeze, freeze, friz, hold, lien, seal, seized, unfreeze, फ्रीज, सीज,
        होल्ड`,
    ],
    [
      `${BANK}, ${BANK_ACCOUNT}, ${ONLINE_CHANNEL}, call, phone, कॉल, फोन`,
      `
        ${FRAUD}, chala gaya, cut, debited, deducted, doob, emptied, gayab, gone, kat, kat gaya,
        khali, lost, nikal gaya, nikal le, nikal liye, saaf, siphoned, steal, ud gaya, uda,
        unauthorised, unauthorized, vanished, wiped, withdrawn, without otp, उड़ गया, उड़ा, कट,
        कट गया, खाली, गायब, चले गए, डूब, निकल गया, निकाल ले, साफ`,
      `${MONEY}, balance, debited, transaction, withdraw`,
    ],
    [
      `
        crypto, data entry, forex, form filling, game, ghar baithe, gift, inam, investment app,
        ipo, kyc, likes, lottery, parcel, part time, prize, rating, reviews, share market, stock,
        task, trading, work from home, इनाम, घर बैठे, टास्क, ट्रेडिंग, लॉटरी, शेयर मार्केट`,
      `
        ${FRAUD}, cant withdraw, doob, penalty, processing fee, telegram, unable to withdraw,
        whatsapp, withdrawal, डूब`,
    ],
    [
      `${FRIEND}, ${ROMANTIC_PARTNER}, ${STRANGER}`,
      `
        accessed, bana, changed, created, khol, le, make, misusing, opened, take, using, खोल, बना,
        ले`,
      `
        aadhar, account, id, pan, pan card, password, profile, sim, अकाउंट, आईडी, आधार, पैन कार्ड,
        सिम`,
    ],
    [
      `${FRAUD}, bankar, claiming to be, impersonating, posing, pretending, बनकर`,
      `call, caller, cbi, customs, message, officer, phone, sms, अधिकारी, कॉल, फोन, मैसेज`,
    ],
    [
      `${ONLINE_CHANNEL}, ad, indiamart, seller`,
      `advance, bhej, daal, pay, send, transferred, डाल, भेज`,
      `asking more, block kar, blocked, blocked me, nahi aa, nothing, switched off, नहीं आ, ब्लॉक`,
    ],
    [
      `${ONLINE_CHANNEL}, call, कॉल`,
      `
        clearance fee, customs, double, prize, processing fee, profit, refund link,
        registration fee`,
      `bhej, deposit, pay, send, transferred, भेज`,
    ],
    [
      `${FRIEND}, ${ROMANTIC_PARTNER}, ${STRANGER}`,
      PRIVATE_MEDIA,
      `bhej, dikha, send, share, show, दिखा, भेज`,
    ],
    [BANK_ACCOUNT, `emptied, khali ho, saaf, wiped, खाली हो, साफ`],
    [BANK_ACCOUNT, `block, freeze, hold, lien, फ्रीज, होल्ड`, `${POLICE}, complaint, other state`],
    [
      ONLINE_CHANNEL,
      `${PRIVATE_MEDIA}, address, naam, name, number, नंबर, नाम`,
      `daal, leaked, misuse, posted, shared, uploaded, using, डाल`,
    ],
    [
      ONLINE_CHANNEL,
      `deposit, invest, invested, profit, trading, निवेश`,
      `
        cant withdraw, nahi nikal, nikal nahi, not withdraw, unable to withdraw, withdrawal,
        नहीं निकल, निकल नहीं`,
    ],
    [STRANGER, MONEY, `${PRODUCT}, ticket`, `${FRAUD}, ${NOT_RETURNING}`],
    [ONLINE_CHANNEL, `dosti, friend request, friendship, met, दोस्ती`, `${MONEY}, gift, गिफ्ट`],
    [
      `call, link, message, sms, कॉल, मैसेज, लिंक`,
      `apk, app, click, download, install, khol, update, ऐप, क्लिक, खोल, डाउनलोड`,
      `${BANK_ACCOUNT}, ${MONEY}`,
    ],
    [
      `call, caller, phone aa, कॉल, फोन आ`,
      `accident, arrested, giraftar, hospital, jail, parcel, warrant, गिरफ्तार, पार्सल`,
      MONEY,
      `bhej, daal, send, transferred, डाल, भेज`,
    ],
    [BANK_ACCOUNT, `band, block, बंद, ब्लॉक`, `anjan, credited, received, unknown, upi, अनजान`],
    [`camera, कैमरा`, `bathroom, changing room, trial room, washroom, बाथरूम`],
    [
      `kisi, koi, someone, किसी, कोई`,
      `aadhaar, in name, naam par, naam se, pan, आधार, नाम पर, नाम से, पैन`,
      `${LOAN}, sim, सिम`,
    ],
    [`interview, job offer, offer letter`, FRAUD, `${MONEY}, fee, pay`],
    [
      ONLINE_CHANNEL,
      `${JOB}, ${LOAN}, prize, इनाम`,
      `file charge, processing fee, registration fee, फाइल चार्ज, रजिस्ट्रेशन फीस`,
    ],
  ],
};
