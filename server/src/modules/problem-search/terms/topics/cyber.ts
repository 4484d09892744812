import { DEMAND } from '../concepts/actions.js';
import { BANK } from '../concepts/organisations.js';
import { FRIEND, ROMANTIC_PARTNER, STRANGER } from '../concepts/people.js';
import { BANK_ACCOUNT, MONEY, ONLINE_CHANNEL, PRIVATE_MEDIA } from '../concepts/things.js';
import { FRAUD, HARASSMENT, THREAT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CYBER_TERMS: WeightedTerms = {
  decisive: `
    1930, 66a, 66c, 66d, 66e, 67a, 67b, account hacked, account takeover, adult sites, aeps,
    anydesk, apk, binance, call spoofing, cam girl, card cloned, child porn, courier scam,
    crypto scam, csam, cyber, cyber attack, cyber cell, cyber complaint, cyber crime, cyber fraud,
    cyber police, cyber thana, cyberbullying, cybercrime, cyberstalking, dark web, data breach,
    data entry scam, data leak, data privacy, data protection, data theft, ddos, deepfake,
    digital arrest, doxxing, dpdp, email spoofing, esim, fake account, fake app,
    fake customer care, fake facebook, fake id, fake insta, fake instagram, fake loan app,
    fake profile, fake screenshot, fake website, farzi id, fastag scam, fedex scam, fraud call,
    hacked, hacker, identity theft, information technology act, intermediary guidelines,
    investment scam, it act, job portal fraud, keylogger, khata freeze, kyc fraud, leaked photos,
    leaked video, like task, malware, matrimonial scam, morphed, morphing, mule account, nakli id,
    ncrp, nude call, nude video, obscene calls, obscene messages, online abuse, online blackmail,
    online fraud, online harassment, online scam, online stalking, online thagi, otp, otp fraud,
    p2p, parcel scam, part time scam, phishing, photo viral, pig butchering, porn site,
    prepaid task, ransomware, rating task, revenge porn, right to be forgotten, romance scam,
    saibar, screen share, screen sharing, sextortion, sim cloned, sim fraud, sim swap, skimming,
    smishing, spoofed, spy app, spyware, takedown, task scam, teamviewer, trading app,
    trading scam, trolling, unauthorised transaction, unauthorized transaction, unsolicited pics,
    upi fraud, upi scam, usdt, video viral, vishing, vulgar messages, whatsapp hacked, wrong upi,
    अकाउंट फ्रीज, ऑनलाइन ठगी, ऑनलाइन फ्रॉड, ओटीपी, खाता फ्रीज, डिजिटल अरेस्ट, डीपफेक, नकली आईडी,
    फर्जी अकाउंट, फर्जी आईडी, फर्जी कॉल, फर्जी प्रोफाइल, फिशिंग, फेक आईडी, फोटो वायरल, फ्रॉड कॉल,
    मॉर्फ, वीडियो वायरल, साइबर, सायबर, सेक्सटॉर्शन, हैक, हैकर`,
  strong: `
    account freeze, dating app, debit freeze, fraudster, hidden camera, lien, lottery, lucky draw,
    nude, nudes, password, qr, qr code, scammer, unfreeze, vpn, पासवर्ड, लकी ड्रा, लॉटरी`,
  moderate: `
    anjan number, anonymous, aviator, bankar, betting app, bgmi, bitcoin, bot, bumble, cam,
    captcha, catfish, chat, chats, circulated, click, clicked, coindcx, colour prediction, crypto,
    cryptocurrency, cvv, data entry, database, download, downloaded, dream11, edited, ethereum,
    face book, facebook, fake call, fb, fb friend, followers, forex, form filling, free fire,
    friz, gmail, google pay, gpay, group admin, hack, hashtag, icloud, imei, impersonating, insta,
    instagram, installed app, intimate, ip address, job portal, kyc update, leaked, link,
    logged in, login, malicious, matrimonial site, meme, metamask, money mule, naukri com,
    net banking, netbanking, nft, olx, omegle, online betting, online friend, online game,
    online gaming, onlyfans, paytm, personal data, phone tapping, phonepe, pin number, porn,
    pornography, private photos, private pics, pubg, reels, rummy, scam, scammed, screen recorded,
    screenshot, server, shaadi site, sim card, skype, sms, snapchat, social media, spam, spoof,
    stock tips, task, teen patti, telegram, tinder, tracking, trading group, troll, tweet,
    twitter, unknown number, upi, upi pin, uploaded, username, video call, viral, virus, wallet,
    wazirx, webcam, whatsapp, अनजान नंबर, इंस्टा, इंस्टाग्राम, ऑनलाइन गेम, क्यूआर, क्रिप्टो,
    क्लिक, गूगल पे, चैट, टास्क, टेलीग्राम, डाउनलोड, पेटीएम, फेसबुक, फोनपे, फ्रीज, फ्रॉड, बनकर,
    बिटकॉइन, यूपीआई, लिंक, वायरल, वीडियो कॉल, व्हाट्सएप, सोशल मीडिया, स्कैम, स्क्रीनशॉट`,
  weak: `
    ${ONLINE_CHANNEL}, ${PRIVATE_MEDIA}, admin, blocked, computer, data, debited, digital, escort,
    freeze, number, obscene, post, posted, privacy, profile, transaction, अश्लील, नंबर, पोस्ट,
    फोन`,
  situations: [
    [ONLINE_CHANNEL, FRAUD],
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
    [BANK_ACCOUNT, `defreeze, freeze, friz, hold, lien, unfreeze, फ्रीज, होल्ड`],
    [
      `${BANK}, ${BANK_ACCOUNT}, ${ONLINE_CHANNEL}, call, phone, कॉल, फोन`,
      `
        ${FRAUD}, cut, debited, doob, emptied, gayab, gone, kat, kat gaya, lost, nikal gaya,
        nikal le, nikal liye, siphoned, steal, ud gaya, vanished, wiped, उड़ गया, कट, कट गया,
        गायब, डूब, निकल गया, निकाल लिए, निकाल ले`,
      `${MONEY}, balance, debited, transaction, withdraw`,
    ],
    [
      `
        crypto, data entry, form filling, game, ghar baithe, gift, inam, kyc, lottery, parcel,
        part time, prize, rating, task, trading, work from home, इनाम, घर बैठे, टास्क, लॉटरी`,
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
        aadhaar, aadhar, account, id, pan, pan card, password, profile, sim, अकाउंट, आईडी, आधार,
        पैन कार्ड, सिम`,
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
  ],
};
