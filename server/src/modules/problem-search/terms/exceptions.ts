import type { TermList } from './types.js';

/** Removed from terms and queries, so that "forged my signature" matches "forged signature". */
export const STOP_WORDS: TermList = `
  a, also, am, an, any, apna, apne, apni, are, been, being, got, h, had, hai, hain, hamara,
  hamare, hamari, has, her, his, is, its, ji, just, k, ka, ke, ki, ko, mera, mere, meri, my, ne,
  our, some, still, the, their, uska, uske, uski, very, was, were, your, अपना, अपनी, अपने, उसका,
  उसकी, उसके, का, की, के, को, जी, ने, मेरा, मेरी, मेरे, हमारा, हमारी, हमारे, है, हैं`;

/** Phrases whose words carry no topic: auxiliary "will", general courts, Hindi "fir" (then). */
export const NEUTRAL_PHRASES: TermList = `
  abuse of power, abuse of process, advocate and notary, aur fir, bail hongal, bank holiday,
  bank will, bar association, bar bigha, bar council of, beat constable, best way, builder will,
  bus station, but will, by accident, by the way, char logo, civil and sessions, civil court,
  civil engineer, civil hospital, civil judge, civil lines, company will, conflict of interest,
  court complex, court order, court will, dead end, deal with, district court, dono logo,
  dusri jagah, electronic city, fir bhi, fir se, free will, good will, har jagah, he will,
  heart attack, high court, hit by covid, hit by lockdown, hit with fine, hit with notice,
  hit with penalty, hit with tax, how will, hum logo, i will, in case of, in charge, in order to,
  in touch, indian society, iski jagah, it will, kai jagah, kai logo, kanooni rasta,
  kicked out of job, koi rasta, kuch logo, kya rasta, law firm, less fees, logo dwara, logo par,
  logo saath, logo se, long will, low fees, metro station, much will, need information, no doubt,
  not want to die,
  of course, or fir, own will, owner will, panic attack, patiala house, photo shoot,
  physically present, police will, railway station, resident of, sab jagah, sab logo, service road,
  sessions court, she will, slapped case, slapped fine, slapped notice, slapped penalty,
  slapped with fine, slapped with notice, slapped with penalty, small causes court, so will,
  son will, sq meter, square meter, stakeholder, stakeholders, supreme court, that will,
  there will, they will, this will, tis hazari, to fir, un logo, we will, what will, when will,
  where will, which will, who will, why will, wife will, will accept, will affect, will allow,
  will apply, will ask, will be, will become, will call, will charge, will come, will commit,
  will company, will cost, will court, will cut, will die, will do, will face, will file, will get,
  will go, will happen, will have, will he, will help, will i, will it, will leak, will leave,
  will lose, will make, will need, will never, will not, will office, will pay, will police,
  will post, will put, will receive, will remain, will return, will sell, will send, will she,
  will show, will stay, will stop, will take, will tell, will that, will there, will they,
  will this, will we, will work, will you, years experience, years of experience, you will,
  इसकी जगह, कई जगह, कानूनी रास्ता, कोई रास्ता, क्या रास्ता, दूसरी जगह, सब जगह, हर जगह`;

/** Terms, and near misses of terms, that also occur in names and addresses. */
export const AMBIGUOUS_TERMS: TermList = `
  aangan, aashiq, abu road, adhikari, adivasi, airport, american, amin, amrapali, angel, ansal,
  apollo, appar, ash, asi, avaz, babi, bachan, bail hongal, bajaj, bank, bankar, banswara, bantva,
  bar bigha, barat, bayana, bechan, begum, bench, bhaiya, bharati, bharti, bhoomi, bibi, block,
  board, bob, brahmanan, branch, british, building, cantonment, central, centre, chain, chak,
  chalan, charee, chatan, cheddi, cheete, chhuri, chinta, chura, cjm, clement, college, colony,
  commission, complex, contractor, counsel, court, da, dagger, dar, dara, darji, daroga, data,
  dayan, deewan, dewan, dhakka, dhara, dhool, divedi, dm, dp, dube, dutch, dv, ed, fauji, floor,
  fortis, french, gaddi, gaj, gali, gaon, german, ghaseeta, ghayal, gochar, goli, gonda, group,
  gujar, gurjar, hall, hammer, haq, hardass, haveli, hero, hiranandani, hooda, hotel, industrial,
  industrial township, information, io, jaali, jalil, jamai, jee, jeete, jethwani, jining, jot,
  junior, kafil, kamra, kanungo, karshana, katta, kazi, khali, khata, khatauli, khatra, kisan,
  kuda, kundli, lady, lagan, lake, larr, lathi, layout, lodge, lodha, london, lovely, magistrate,
  mal, malappuram, malik, malkania, mall, man, mandal, manthani, manzil, mark, market, maruti,
  marya, mattur, mehar, mehr, meter, miss, miya, mukhiya, munder, muslim, muslima, nagging, nahar,
  nana, nanda, nani, nanni, natham, navi, navodaya, neelam, neem ka thana, nepali, nigam, nissan,
  notary, notice, office, online, order, padole, pancha, pariksha, parola, parshad, parsnath,
  pathri, patole, patti, patwari, phase, pillai, piramal, pokhar, porwal, post, pradhan, prashansa,
  premi, project, ps, punch, pyar, qazi, raheja, railway, railway colony, rc, registrar, renwal,
  ro, road, sahara, sahukari, sale, saline, saloni, samadhan, samman, sanha, sari, sarkar, satana,
  school, secretary, service, sessions, seth, sharee, shriram, sindoor, singer, sobha, sood, state,
  station, store, sunar, surender, taluk, talwar, tana, tanishq, tarnish, taylor, tehsil, thai,
  thakkar, thane, thanedar, thanesar, tower, township, tribunal, tumkur, university, vanish,
  vatika, vats, veeru, village, viral, waris, will, wing, woman, work, अदालत, अधिकारी, अमीन, किसान,
  कॉलोनी, कोर्ट, गांव, चक, तहसील, दीवान, धूल, निगम, नीलम, न्यायालय, पटवारी, प्रधान, बेगम, भारती,
  भूमि, मजिस्ट्रेट, मलिक, मुखिया, सरकार, सिया, सीमा, सेठ`;

/** Words that no name or address contains. Beside one of them, an ambiguous term counts. */
export const PROBLEM_WORDS: TermList = `
  against, bina, cant, complaint, dikkat, dispute, galat, illegal, issue, jhagda, karwai, khilaf,
  kya kar, legal action, nahi, nobody, not, pareshan, problem, refuse, samasya, shikayat, trouble,
  vivad, what to do, without, wrong, क्या कर, खिलाफ, गलत, झगड़ा, दिक्कत, नहीं, परेशान, बिना, विवाद,
  शिकायत, समस्या`;

/** Words that would otherwise share a key with an unrelated word: probation and probate. */
export const UNSTEMMED_WORDS: TermList = `
  ac, accountant, accusation, accusing, acquisition, admission, admitted, allowance, anime,
  apartment, appointment, associate, associated, authority, baad, baat, banking, banti, batai,
  betting, blasting, boarding, booking, borrower, building, business, caste, caterer, celebrity,
  cents, checked, checking, chhapa, chhat, chowki, chuna, citi, classes, clinical, clubbing,
  coaching, commissioner, committee, communal, community, complexity, compounding, confession,
  constitute, consultant, consumer, container, contracted, contractual, contributor, controlling,
  conversation, converse, conversion, corporate, corporation, covered, custodial, customary,
  customer, customs, dating, dealing, deductible, defective, defendant, departmental, designation,
  designer, developer, died, directed, direction, directorate, dismissal, divider, drawer, dubbing,
  earnings, edition, elected, emi, employer, engaged, engagement, environmental, equipment,
  equivalence, escalation, exclusion, exclusive, execution, executive, exhaust, exhibit,
  fabrication, falsely, fd, financer, financier, fired, firing, flashing, followers, foreigner,
  fragmentation, framed, funding, furnished, generation, generator, ghoos, ghuskar, goods, hanged,
  harbouring, hawale, hearing, holding, hospitality, impersonation, implication, importance,
  important, importer, informant, information, installation, installment, instalment, interested,
  internal, internally, international, intimate, jeweller, joining, karwai, katta, kattha, kholi,
  landed, lecturer, lifting, likes, limitation, linked, liquidation, liquidator, locker, logged,
  manager, mangaya, mangni, mangwaya, maternal, matrimonial, maturity, mechanic, mediator,
  medically, mining, minority, missing, nationality, naturalised, neet, negotiation, nomination,
  notarised, occupation, officer, officially, operate, operated, operating, operation, operator,
  ordered, organisation, organization, paaa, parental, parenting, parked, parking, parting,
  paternity, patta, peeta, peetta, pending, performance, personal, personally, phd, phir,
  photographer, physically, pitta, planted, poaching, pocket, policing, portability, posted,
  posting, printing, probation, procession, production, productivity, projection, promoter,
  provident, publisher, quite, raakh, raat, ragging, rammed, rational, recovery, redundancy,
  refundable, relation, relative, renter, reputed, reservation, resident, resorted, restoration,
  retainer, reversion, sacked, saja, satta, savings, secured, selected, seniority, seniors,
  separately, servicing, sessions, settlement, severance, shared, shares, sharing, sheltering,
  shifting, shopping, speeding, stocking, stones, structural, succession, suite, surviving,
  survivor, tarikh, terminal, thokar, trading, training, transformer, treatment, trusted, trustee,
  undertaking, universal, upgrad, upgrade, us, vacation, ventilation, visitation, walid, wedding,
  willing, घुसकर, घूस, छापा, जाना, जाने, दबाव, पिटाई, बयान, बयाना, बेचान, लगान, वरिष्ठता, वादा,
  साला, साली`;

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
