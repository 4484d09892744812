import type { TermList } from './types.js';

/** Removed in addition to the stop words, so that "not even paid" matches "not paid". */
export const FILLER_WORDS: TermList = `him, them, even, yet, hi, tak, ही, तक`;

/** Irregular forms and chat spellings, which neither stemming nor the spelling rules relate. */
export const FORMS_BY_BASE_WORD: Record<string, TermList> = {
  not: `
    arent, didnot, didnt, dint, dnt, doesnot, doesnt, donot, dont, dosent, hasnt, havent, isnt,
    never, nt, wasnt, wont, wouldnt`,
  cant: `cannot, couldnt`,
  account: `acc, acct`,
  bite: `bit, bitten`,
  break: `broke, broken`,
  burn: `burnt`,
  buy: `bought`,
  catch: `caught`,
  cheque: `chek, cheq, chq, chque, chaque`,
  come: `came`,
  drink: `drank`,
  freeze: `froze, frozen, freezed`,
  give: `gave, given`,
  hide: `hid, hidden`,
  husband: `hubby, hsbnd`,
  keep: `kept`,
  maintenance: `maintainance, maintainence, maintance, maintanance, maintanence, mentenance`,
  make: `made`,
  money: `mony, moeny`,
  pay: `paid, payed`,
  receive: `recieve, recieved, recieving, recived`,
  run: `ran`,
  sell: `sold`,
  send: `sent`,
  shoot: `shot`,
  steal: `stole, stolen`,
  take: `took, taken`,
  throw: `threw, thrown`,
  wife: `wfe, wief, wifes, wives`,
  withdraw: `withdrew, withdrawn`,
  write: `wrote, written`,
  aa: `aaya, aya, aayi, ayi, aaye, aai, aata, aati, aate, aana, aane, aakar, aake`,
  de: `
    diya, dia, diye, di, deta, dete, deti, dena, dene, deni, dega, degi, denge, dekar, deke, dera,
    dere, deraha, derahe`,
  ho: `hua, hue, hui, huwa, hota, hote, hoti, hona, hone, hoga, hogi`,
  ja: `jata, jate, jati, jaata, jaate, jana, jaana, jaane, jayega, jayegi`,
  gaya: `gayi, gaye, gae`,
  kar: `
    kiya, kia, kiye, karta, karte, karti, karna, karne, karni, karke, kare, karu, karein, krta,
    krte, krti, krna, krne, krni, kre`,
  le: `liya, lia, li, leta, lete, leti, lena, lene, leni, lekar, leke, lekr`,
  me: `mein`,
  mujhe: `muje, mujhko, mjhe`,
  paise: `paisa, pese, pesa, paiso, paison`,
  par: `pe, pr`,
  raha: `rahe, rahi, rhi`,
  rehna: `rahna, rhna, rehne, rahne, rehta, rehti, rehte, rahta, rahti, rahte, reh, rah, rhti`,
  wale: `wala, wali, walo, walon`,
  आ: `आया, आई, आयी, आए, आता, आती, आते, आना, आने, आकर`,
  दे: `दिया, दिए, दी, देता, देते, देती, देना, देने, देनी, देगा, देगी, देंगे, देकर`,
  हो: `हुआ, हुए, हुई, होता, होते, होती, होना, होने, होगा, होगी`,
  जा: `जाता, जाते, जाना, जाने, जाएगा, जाएगी`,
  गया: `गई, गए, गईं`,
  कर: `किया, किए, करता, करते, करती, करना, करने, करनी, करके, करें, करूँ`,
  ले: `लिया, ली, लेता, लेते, लेती, लेना, लेने, लेनी, लेकर`,
  में: `मे`,
  रहा: `रहे, रही, रहीं`,
  रहना: `रह, रहने, रहता, रहती, रहते`,
  वाले: `वाला, वाली, वालों`,
};

/** Stems of regular verbs. A stem followed by one of `HINDI_VERB_ENDINGS` matches the stem. */
export const HINDI_VERB_STEMS: TermList = `
  atak, badal, badh, badha, bana, bata, bech, bhag, bhej, bigad, bula, chheen, chhed, chhod, chhupa,
  chipka, chod, chuka, chura, daal, daba, dhamka, dikha, doob, fasa, fek, ghus, hadap, hata, jala, kaat,
  kara, karwa, kharid, khol, kuchal, lag, lauta, likh, maang, maar, mil, mukar, nikal, nipta, pakad,
  rakh, rok, ruk, sata, suljha, thok, tod, utha, अटक, उठा, कट, करवा, करा, काट, कुचल, खरीद, खोल, घुस,
  चुका, चुरा, छिपा, छीन, छुपा, छेड़, छोड़, जला, टूट, ठोक, डाल, डूब, तोड़, दबा, दिखा, धमका, निकल, निकाल,
  निपटा, पकड़, पीट, फंसा, फेंक, बढ़, बता, बदल, बना, बिगड़, बुला, बेच, भगा, भाग, भेज, मांग, मार, मिल,
  मुकर, रख, रुक, रोक, लग, लिख, लौटा, सता, सुलझा, हटा, हड़प`;

export const HINDI_VERB_ENDINGS: TermList = `
  a, e, i, ya, ye, yi, ta, te, ti, na, ne, ni, kar, kr, ke, ega, egi, enge, aya, ayi, aye, ana, ane,
  wa, waya, wayi, waye, wana, wane, ा, े, ी, ें, ई, ए, एं, या, यी, ता, ते, ती, ना, ने, नी, कर, के,
  ेगा, ेगी, ेंगे, ाया, ाई, ाए, ाना, ाने, वा, वाया, वाई, वाना, वाने`;

/** Known words that must not be corrected to a term: "kaha" (said) is no typo of "katha". */
export const COMMON_HINDI_WORDS: TermList = `
  aage, abhi, accha, achanak, adha, agar, akela, andar, asli, baad, baar, baat, bada, badi, bahar,
  bahut, baitha, baithi, banda, bhara, bohot, bola, bolta, bolte, bolti, bura, chahiye, chahta,
  chahti, chala, chali, chalta, chalu, cheez, chota, choti, chuki, dekha, dikkat, dobara, dono,
  garib, ghanta, haal, hamesha, humne, hamne, isko, isliye, jaise, jaldi, jawab, jyada, kabhi,
  kaha, kahan, kahi, kaise, karan, kaun, kehta, kehte, khada, khatam, khud, kise, kitna, kitne,
  kitni, kuch, kyuki, lagta, lekin, madad, magar, mahina, maine, majbur, malum, mamla, mana, manta,
  manti, maut, niche, paas, pada, padega, padi, pahle, pahuncha, pata, pehla, pehle, pichle, poora,
  puch, pucha, purana, purani, raat, roz, saal, saare, sabhi, sabse, sach, sahi, sakta, sakte,
  sakti, salah, samajh, samasya, samay, samne, sawal, shahar, sham, sirf, socha, subah, suna,
  taiyar, taki, taraf, tarah, tarika, thoda, turant, umar, unhone, unka, unke, unki, unko, upar,
  upay, usko, wajah, waqt, warna, yaha, zindagi`;
