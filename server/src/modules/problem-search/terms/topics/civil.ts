import { BANK, LAWYER } from '../concepts/organisations.js';
import {
  FRIEND,
  IN_LAWS,
  NEIGHBOUR,
  RELATIVE,
  ROMANTIC_PARTNER,
  STRANGER,
} from '../concepts/people.js';
import { IDENTITY_DOCUMENT, MONEY } from '../concepts/things.js';
import { LEAKAGE, MISTAKE, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CIVIL_TERMS: WeightedTerms = {
  decisive: `
    acknowledgement of debt, ad valorem, attachment before, badnami, bar council complaint,
    birth registration, bishi, cause of action, character assassination, chief affidavit,
    civil appeal, civil decree, civil dispute, civil imprisonment, civil lawyer, civil matter,
    civil revision, committee paise, condonation, counter claim, court commissioner,
    cross objection, date of birth change, declaratory, decree execution, decree holder,
    defamation, defamatory, defemation, delayed registration, dismissed by default,
    dismissed in default, diwani, dob change, dob correction, ex parte decree,
    execution of decree, execution petition, fake review, false news, false rumours, friendly loan,
    garnishee, gazette name, gazette notification, gender change, halafnama, hand loan, hundi,
    implead, impleadment, izzat kharab, judgment debtor, libel, local commissioner, maan hani,
    malicious prosecution, mandatory injunction, manhani, money decree, money recovery, money suit,
    naam badal, naam sudhar, name correction, name mismatch, negative review, one and same,
    order 1 rule, order 11, order 12, order 18, order 21, order 22, order 23, order 26, order 37,
    order 39, order 41, order 6, order 7, order 8, order 9, paper publication, party in person,
    pecuniary, permanent injunction, place of birth, pro note, professional misconduct,
    promissory note, pronote, recovery of money, recovery suit, regular second appeal,
    religion change, res judicata, rfa, rsa, section 100, section 151 cpc, section 80 cpc, slander,
    spreading lies, spreading rumours, status quo, stay lena, substituted service, suit dismissed,
    suit for recovery, summary suit, surname change, temporary injunction, time barred, tort,
    इज्जत खराब, एकपक्षीय, एफिडेविट, कमेटी पैसे, कैविएट, कोर्ट फीस, गजट, जन्म प्रमाण, जवाब दावा,
    दीवानी, नाम परिवर्तन, नाम बदलना, नाम सुधार, निषेधाज्ञा, न्याय शुल्क, प्रोनोट, बदनामी, मान हानि,
    मानहानि, मियाद, रुक्का, वसूली वाद, वाद पत्र, व्यवहार वाद, सिविल केस,
    सिविल मुकदमा, सिविल वाद, सिविल सूट, स्थगन, हलफनामा, हुंडी`,
  strong: `
    badnam, beijjati, birth certificate, borrowed, byaj par de, case dismissed,
    change name, change of name, civil case, civil suit, compromise decree, compromise deed,
    court stay, cpc, defame, defendant, dog bite, ektarfa, evidence act, free legal, kameti,
    len den, lend, lending, lent, limitation, name change, on interest, plaint,
    plaintiff, restoration, specific performance, spelling mistake, stay violation, two names,
    udhar, udhari, vakalatnama, written statement, उधार, उधारी, एकतरफा, कोर्ट स्टे, बदनाम,
    बेइज्जती, ब्याज पर दे, लेन देन, लेनदेन, स्टे ऑर्डर`,
  moderate: `
    accusations, adjournment, admissible, afwah, amendment application, amendment of plaint,
    badmouthing, bar council, blank paper, case status, case transfer, cause list, caveat,
    certified copy, change lawyer, change of lawyer, civil, contempt, cooked up, copy of order,
    court date, court fee, court notice, cross examination, decree, deposition, derogatory,
    e stamp, early hearing, ecourts, evidence stage, ex parte, ex party, execution, exhibit,
    exparte, exparty, faisla, final arguments, final hearing, framing of issues,
    gazette, injunction, interlocutory, iou, izzat, jurisdiction, kanooni notice, legal notice,
    likha padhi, malign, mukadma, next date, nuisance, obeying, on oath, opposite party,
    order copy, other side, owe, owes, peshi, pleadings, recall order, rejoinder, reply notice,
    reputation, review petition, revision, rumours, second appeal, set aside, speedy disposal,
    spoiling name, stay hata, stay kaise, stay order, stay vacate, sued, suit, surname, tarikh,
    tarnish, transfer petition, undertaking, x party, अफवाह, आधार कार्ड, इजराय, इज्जत, एक्स पार्टी,
    कानूनी नोटिस, जवाबदावा, डिक्री, तारीख, नोटरी, पेशी, प्रतिवादी, फैसला, मुकदमा, लिखा पढ़ी,
    लिखापढ़ी, लीगल नोटिस, वकालतनामा, वसूली, वादी, शपथ पत्र, समन, सम्मन, सिविल, स्टे, स्टे कैसे,
    स्टे हटा, हर्जाना`,
  weak: `
    aadhar, advance, affidavit, apman, apology, appeal, arguments, case, compensation, court,
    damages, dates, dava, document, dost, evidence, family friend, filing, friend, gossip, hearing,
    insult, interest free, jawab, judge, judgement, judgment, kachehri, lakh, lauta, liable,
    likhit, lower court, money, negligence, neighbour, not returning, notarised, notary, notice,
    nuksan, padosi, paisa, petition, proof, recording, recover, relative, reply, respondent,
    rishtedar, rupees, signed, spelling, stamp, stamp paper, sue, summons, verdict, wapas, witness,
    won, अदालत, अपमान, अपील, आदेश, कचहरी, केस, कोर्ट, जवाब, दावा, दोस्त, नुकसान, नोटिस, न्यायालय,
    पड़ोसी, पैसा, रिश्तेदार, रुपये, लाख, लिखित, लौटा, वाद, वापस, सबूत`,
  contrary: BANK,
  situations: [
    [
      `
        ${FRIEND}, ${NEIGHBOUR}, ${ROMANTIC_PARTNER}, aadmi, brother in law, guy, jija, man,
        person, saala, someone, uncle, आदमी, जीजा, साला`,
      `${MONEY}, loan`,
      NOT_RETURNING,
    ],
    [`borrowed, de, give, lend, lent, owes, दे`, `${MONEY}, loan`, NOT_RETURNING],
    [`${FRIEND}, ${MONEY}, ${NEIGHBOUR}, ${RELATIVE}, ${STRANGER}`, `borrowed, lend, lent, owes`],
    [
      `
        date of birth, dates, dob, gender, janm tithi, naam, name, surname, जन्म तिथि, जन्मतिथि,
        नाम`,
      `${MISTAKE}, alag, badal, change, initials, missing, update, अलग, बदल`,
      IDENTITY_DOCUMENT,
    ],
    [
      NEIGHBOUR,
      `
        ${LEAKAGE}, branches, camera, cctv, damage, dog, drain, fell, kutta, nuisance, pani,
        parking, ped, pipe, sewage, tree, water, कुत्ता, नुकसान, पानी, पेड़`,
    ],
    [`dog, kutta, कुत्ता`, `attacked, bite, kaat, काट`],
    [
      `afwah, fake, false, false allegation, jhuthi, lies, rumours, stories, अफवाह, झूठी`,
      `
        character, faila, image, published, reputation, samaj, spreading, telling, चरित्र, फैला,
        समाज`,
    ],
    [
      `akhbar, channel, newspaper, post, reporter, review, अखबार, खबर, पत्रकार`,
      `false, galat, jhuthi, reputation, sued, wrong, गलत, झूठी`,
    ],
    [
      LAWYER,
      `
        ${NOT_RETURNING}, absent, badal, change, cheated, colluding, fees le, mil gaya, misconduct,
        misguided, negligent, noc, not appearing, not attending, not coming, not cooperate,
        not cooperating, not filing, not show, overcharging, refund, take fees, unethical, फीस ले,
        बदल, मिल गया`,
    ],
    [
      `appeal, case, mukadma, suit, केस, मुकदमा`,
      `copy, dismissed, expedite, haar, jeet, lost, won, जीत, नकल, हार`,
    ],
    [FRIEND, `${MONEY}, loan`, `de, give, le, liye, take, दे, ले`],
    [`naam, name, surname, नाम, सरनेम`, `badal, change, बदल`],
    [
      `court, अदालत, कोर्ट`,
      `notice, summons, नोटिस, समन, सम्मन`,
      `aa, jawab, received, reply, आ, जवाब, मिल`,
    ],
    [`${FRIEND}, ${MONEY}, ${NEIGHBOUR}, ${RELATIVE}, ${STRANGER}`, `udhar, udhari, उधार, उधारी`],
    [
      `case, mukadma, suit, केस, मुकदमा`,
      `adjournment, dates, dragging, pending for, tarikh, years pending, तारीख, लंबित`,
    ],
    [
      FRIEND,
      `
        lauta nahi, nahi lauta, not repaying, not returning, wapas nahi, नहीं लौटा, लौटा नहीं,
        वापस नहीं`,
    ],
    [
      `${FRIEND}, ${IN_LAWS}, ${NEIGHBOUR}, ${RELATIVE}`,
      MONEY,
      `de, give, दे`,
      `mahine, months, saal, years, महीने, साल`,
    ],
    [
      `baat, baatein, khabar, news, things, खबर, बात`,
      `bad, false, galat, gandi, jhuthi, गंदी, गलत, झूठी`,
      `faila, spreading, telling, फैला`,
    ],
    [`byaj, interest, sood, ब्याज, सूद`, MONEY, `de, give, दे`],
    [
      `bc, bishi, committee, kameti, kitty, कमेटी, किटी, बीसी`,
      MONEY,
      `${NOT_RETURNING}, bhag, le bhag, भाग, ले भाग`,
    ],
  ],
};
