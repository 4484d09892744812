import type { TermList } from './types.js';

/** Removed from terms and queries, so that "forged my signature" matches "forged signature". */
export const STOP_WORDS: TermList = `
  a, an, the, my, his, her, our, their, your, its, is, are, was, were, am, has, had, been, being,
  got, very, also, still, just, any, some, ka, ki, ke, ko, ne, hai, hain, mera, meri, mere, apna,
  apni, apne, k, h, hamara, hamari, hamare, uska, uski, uske, ji, का, की, के, को, ने, है, हैं, मेरा,
  मेरी, मेरे, अपना, अपनी, अपने, हमारा, हमारी, हमारे, उसका, उसकी, उसके, जी`;

/** Phrases whose words carry no topic: auxiliary "will", general courts, Hindi "fir" (then). */
export const NEUTRAL_PHRASES: TermList = `
  will not, will be, will i, will it, will he, will she, will they, will get, will have, will give,
  will pay, will take, will do, will happen, will come, will go, will file, will this, will there,
  will return, will send, will put, will kill, will never, will make, will lose, i will, he will,
  she will, they will, we will, it will, you will, what will, how will, who will, when will,
  this will, there will, free will, own will, against will, civil court, civil lines, civil judge,
  sessions court, high court, supreme court, district court, patiala house, small causes court,
  civil engineer, civil hospital, civil and sessions, heart attack, of course, fir se, fir bhi,
  aur fir, to fir, or fir, will you, will help, will need, will apply, will work, will stay,
  will leave, indian society, court order, conflict of interest, square meter, sq meter,
  need information, resident of`;

/** Terms, and near misses of terms, that also occur in names and addresses. One is never enough. */
export const AMBIGUOUS_TERMS: TermList = `
  bachan, bharati, bharti, bibi, chatan, daroga, deewan, dewan, gujar, hooda, kisan, lovely, malik,
  mehar, muslima, nanda, patwari, premi, samadhan, sarkar, thakkar, viral, waris, bail hongal,
  bar bigha, bayana, kuda, neem ka thana, patti, thane, road, lake, tower, village, township,
  project, hotel, school, college, university, office, post, order, service, notice, work, online,
  muslim, gali, vats, saloni, samman, jethwani, deen, navi, mal, malappuram, banswara, khatauli,
  renwal, parola, manthani, jining, da, charee, cheete, hardass, sharee, mattur, munder, appar,
  babi, chalan, neelam, lagan, miss, gaddi, gaon, railway, brahmanan, khali, nepali, court,
  information, pradhan, sahara, jalil, malkania, bechan, porwal, veeru, dhara, bhoomi, lathi,
  abu road, railway colony, industrial township, गांव, कोर्ट, अदालत, न्यायालय`;

/** Words that would otherwise share a key with an unrelated word: probation and probate. */
export const UNSTEMMED_WORDS: TermList = `
  apartment, authority, business, caste, consumer, contractual, customer, customs, dating,
  designation, developer, employer, environmental, fired, firing, generator, important, information,
  internal, international, liquidation, liquidator, manager, mediator, mining, minority, officer,
  operation, organisation, organization, parking, patta, phd, phir, physically, posting, probation,
  production, promoter, relative, secured, servicing, shared, shares, sharing, trading, training,
  willing, maternal, medically, universal, landed, personal, died, severance, succession,
  nationality, limitation, hearing, financer, financier, vacation, implication, nomination,
  resident, upgrade, consultant, mechanic, restoration, reservation, publisher, framed, engagement,
  defendant, constitute, joining, committee, goods, maturity, personally, defective, foreigner,
  custodial, holding, seniority`;

/** Chat spellings of the Hindi words that occur in many phrases. */
export const CHAT_SPELLINGS = new Map([
  ['nhi', 'nahi'],
  ['nahin', 'nahi'],
  ['nai', 'nahi'],
  ['नही', 'नहीं'],
  ['gya', 'gaya'],
  ['gyi', 'gayi'],
  ['gai', 'gayi'],
  ['gye', 'gaye'],
  ['गयी', 'गई'],
  ['rha', 'raha'],
  ['rhe', 'rahe'],
  ['kr', 'kar'],
  ['nam', 'naam'],
]);
