import type { TermList } from './types.js';

/** Removed from terms and queries, so that "forged my signature" matches "forged signature". */
export const STOP_WORDS: TermList = `
  a, also, am, an, any, apna, apne, apni, are, been, being, got, h, had, hai, hain, hamara,
  hamare, hamari, has, her, his, is, its, ji, just, k, ka, ke, ki, ko, mera, mere, meri, my, ne,
  our, some, still, the, their, uska, uske, uski, very, was, were, your, अपना, अपनी, अपने, उसका,
  उसकी, उसके, का, की, के, को, जी, ने, मेरा, मेरी, मेरे, हमारा, हमारी, हमारे, है, हैं`;

/** Phrases whose words carry no topic: auxiliary "will", general courts, Hindi "fir" (then). */
export const NEUTRAL_PHRASES: TermList = `
  advocate and notary, aur fir, bail hongal, bank will, bar association, bar bigha,
  bar council of, beat constable, builder will, bus station, but will, civil and sessions,
  civil court, civil engineer, civil hospital, civil judge, civil lines, company will,
  conflict of interest, court complex, court order, court will, dead end, district court, fir bhi,
  fir se, free will, good will, he will, heart attack, high court, how will, i will, in order to,
  in touch, indian society, it will, law firm, less fees, long will, low fees, metro station,
  much will, need information, of course, or fir, own will, owner will, panic attack,
  patiala house, physically present, police will, railway station, resident of, service road,
  sessions court, she will, small causes court, so will, son will, sq meter, square meter,
  stakeholder, stakeholders, supreme court, that will, there will, they will, this will,
  tis hazari, to fir, we will, what will, when will, where will, which will, who will, why will,
  wife will, will affect, will apply, will be, will become, will call, will charge, will come,
  will commit, will company, will cost, will court, will cut, will die, will do, will face,
  will file, will get, will go, will happen, will have, will he, will help, will i, will it,
  will leak, will leave, will lose, will make, will need, will never, will not, will office,
  will pay, will police, will post, will put, will receive, will remain, will return, will sell,
  will send, will she, will show, will stay, will stop, will take, will tell, will that,
  will there, will they, will this, will we, will work, will you, you will`;

/** Terms, and near misses of terms, that also occur in names and addresses. */
export const AMBIGUOUS_TERMS: TermList = `
  aangan, aashiq, abu road, adhikari, airport, american, amin, amrapali, angel, ansal, apollo,
  appar, ash, asi, avaz, babi, bachan, bail hongal, bajaj, bank, banswara, bar bigha, barat,
  bayana, bechan, begum, bench, bharati, bharti, bhoomi, bibi, block, board, bob, brahmanan,
  branch, british, building, cantonment, central, centre, chain, chak, chalan, charee, chatan,
  cheddi, cheete, chhuri, chinta, cjm, clement, college, colony, commission, complex, contractor,
  counsel, court, da, dara, darji, daroga, data, deewan, dewan, dhakka, dhara, divedi, dube, dv,
  ed, fauji, floor, fortis, gaddi, gaj, gali, gaon, ghaseeta, gochar, gonda, group, gujar, hall,
  haq, hardass, haveli, hero, hiranandani, hooda, hotel, industrial, industrial township,
  information, io, jalil, jamai, jee, jeete, jethwani, jining, jot, junior, karshana, kazi, khali,
  khata, khatauli, khatra, kisan, kuda, kundli, lady, lagan, lake, larr, lathi, layout, lodge,
  lodha, london, lovely, magistrate, mal, malappuram, malik, malkania, mall, man, mandal,
  manthani, manzil, market, maruti, marya, mattur, mehar, mehr, meter, miss, miya, mukhiya,
  munder, muslim, muslima, nagging, nahar, nana, nanda, nani, nanni, natham, navi, neelam,
  neem ka thana, nepali, nigam, notary, notice, office, online, order, pariksha, parola, parshad,
  parsnath, pathri, patti, patwari, phase, piramal, porwal, post, pradhan, prashansa, premi,
  project, ps, punch, qazi, raheja, railway, railway colony, rc, registrar, renwal, ro, road,
  sahara, sale, saline, saloni, samadhan, samman, sanha, sari, sarkar, satana, school, secretary,
  service, sessions, seth, sharee, shriram, sindoor, singer, sobha, sood, state, station, store,
  sunar, surender, taluk, talwar, tana, tarnish, tehsil, thakkar, thane, thanedar, thanesar,
  tower, township, tribunal, university, vanish, vatika, vats, veeru, village, viral, waris, will,
  wing, woman, work, अदालत, अधिकारी, अमीन, किसान, कॉलोनी, कोर्ट, गांव, चक, तहसील, दीवान, निगम,
  नीलम, न्यायालय, पटवारी, प्रधान, बेगम, भारती, भूमि, मजिस्ट्रेट, मलिक, मुखिया, सरकार, सेठ`;

/** Words that would otherwise share a key with an unrelated word: probation and probate. */
export const UNSTEMMED_WORDS: TermList = `
  ac, accusation, accusing, acquisition, admission, admitted, allowance, apartment, appointment,
  associate, associated, authority, banking, batai, betting, blasting, boarding, booking,
  building, business, caste, caterer, celebrity, cents, checked, checking, chhat, chowki, chuna,
  citi, classes, coaching, commissioner, committee, community, complexity, compounding,
  confession, constitute, consultant, consumer, container, contracted, contractual, controlling,
  conversation, converse, conversion, corporate, corporation, covered, custodial, customary,
  customer, customs, dating, dealing, deductible, defective, defendant, departmental, designation,
  developer, died, directed, direction, dismissal, divider, drawer, dubbing, earnings, edition,
  elected, emi, employer, engaged, engagement, environmental, equipment, escalation, exclusion,
  exclusive, execution, executive, exhibit, fd, financer, financier, fired, firing, flashing,
  followers, foreigner, fragmentation, framed, funding, furnished, generation, generator, ghoos,
  ghuskar, goods, hanged, harbouring, hearing, holding, hospitality, impersonation, implication,
  importance, important, importer, information, installation, interested, internal, internally,
  international, intimate, jeweller, joining, katta, kholi, landed, lecturer, lifting, likes,
  limitation, linked, liquidation, liquidator, locker, logged, manager, mangaya, mangni, mangwaya,
  maternal, maturity, mechanic, mediator, medically, mining, minority, missing, nationality, neet,
  negotiation, nomination, notarised, occupation, officer, officially, operate, operated,
  operating, operation, operator, ordered, organisation, organization, paaa, parental, parenting,
  parked, parking, paternity, patta, peeta, peetta, pending, performance, personal, personally,
  phd, phir, photographer, physically, pitta, planted, poaching, pocket, policing, posted,
  posting, probation, procession, production, productivity, promoter, provident, publisher, quite,
  raakh, ragging, rammed, rational, recovery, redundancy, refundable, relation, relative, renter,
  reputed, reservation, resident, resorted, restoration, retainer, reversion, sacked, satta,
  secured, selected, seniority, seniors, separately, servicing, sessions, settlement, severance,
  shared, shares, sharing, sheltering, shifting, shopping, speeding, stocking, stones, structural,
  succession, suite, surviving, survivor, tarikh, terminal, thokar, trading, training,
  transformer, treatment, trusted, trustee, undertaking, universal, upgrade, us, vacation,
  visitation, walid, wedding, willing, घुसकर, घूस, पिटाई, बयान, बेचान, लगान, वरिष्ठता, वादा, साला,
  साली`;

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
