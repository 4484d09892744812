import { BANK, LAWYER } from '../concepts/organisations.js';
import { FRIEND, NEIGHBOUR, RELATIVE, ROMANTIC_PARTNER, STRANGER } from '../concepts/people.js';
import { IDENTITY_DOCUMENT, MONEY } from '../concepts/things.js';
import { NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CIVIL_TERMS: WeightedTerms = {
  decisive: `
    acknowledgement of debt, ad valorem, attachment before, badnami, bar council complaint,
    birth registration, bishi, cause of action, character assassination, chief affidavit,
    civil dispute, civil imprisonment, civil matter, committee paise, condonation, counter claim,
    court commissioner, cross objection, date of birth change, declaratory, decree holder,
    defamation, delayed registration, dismissed by default, dismissed in default, diwani, dlsa,
    execution petition, fake review, false news, false rumours, friendly loan, garnishee,
    gazette notification, gender change, halafnama, hand loan, hundi, implead, impleadment,
    izzat kharab, judgment debtor, libel, local commissioner, malicious prosecution,
    mandatory injunction, manhani, money recovery, money suit, naam badal, nalsa, name correction,
    negative review, one and same, order 1 rule, order 21, order 22, order 23, order 37, order 39,
    order 41, order 6, order 7, order 8, order 9, paper publication, party in person, pecuniary,
    permanent injunction, place of birth, pro note, professional misconduct, promissory note,
    pronote, recovery of money, recovery suit, regular second appeal, religion change,
    res judicata, rfa, rsa, slander, spreading lies, spreading rumours, status quo, stay lena,
    substituted service, suit dismissed, summary suit, temporary injunction, time barred, tort,
    इज्जत खराब, एकपक्षीय, एफिडेविट, कमेटी पैसे, कैविएट, कोर्ट फीस, गजट, जन्म प्रमाण, जवाब दावा,
    दीवानी, नाम परिवर्तन, नाम बदलना, निषेधाज्ञा, न्याय शुल्क, प्रोनोट, बदनामी, मानहानि, मियाद,
    मुफ्त वकील, रुक्का, वाद पत्र, विधिक सहायता, व्यवहार वाद, सिविल केस, सिविल सूट, स्थगन, हलफनामा,
    हुंडी`,
  strong: `
    badnam, beijjati, beizzati, birth certificate, borrowed, byaj par de, case dismissed,
    change name, change of name, civil case, civil suit, cpc, defame, ektarfa, evidence act,
    kameti, len den, lend, lending, lent, name change, on interest, restoration,
    specific performance, spelling mistake, two names, udhar, udhari, उधार, उधारी, एकतरफा, बदनाम,
    बेइज्जती, ब्याज पर दे, लेन देन, लेनदेन, स्टे ऑर्डर`,
  moderate: `
    accusations, adjournment, admissible, afwah, amendment of plaint, badmouthing, bar council,
    blank paper, case status, cause list, caveat, certified copy, change lawyer, change of lawyer,
    civil, contempt, cooked up, copy of order, court fee, court notice, cross examination, decree,
    defendant, deposition, derogatory, e stamp, early hearing, ecourts, ex parte, execution,
    exhibit, exparte, faisla, final arguments, framing of issues, free lawyer, gazette,
    injunction, interlocutory, iou, izzat, jurisdiction, kanooni notice, legal aid, legal notice,
    limitation, malign, mukadma, next date, nuisance, obeying, on oath, opposite party,
    order copy, other side, owe, owes, peshi, plaint, plaintiff, pleadings, reputation,
    review petition, revision, rumours, second appeal, set aside, speedy disposal, spoiling name,
    stay order, sued, suit, surname, tarikh, tarnish, transfer petition, undertaking, vakalatnama,
    written statement, अफवाह, आधार कार्ड, इजराय, इज्जत, कानूनी नोटिस, डिक्री, तारीख, नोटरी, पेशी,
    प्रतिवादी, फैसला, मुकदमा, लीगल नोटिस, वकालतनामा, वसूली, वादी, शपथ पत्र, समन, सम्मन, सिविल,
    स्टे, हर्जाना`,
  weak: `
    aadhaar, aadhar, affidavit, appeal, arguments, case, compensation, court, damages, dates,
    dava, document, evidence, family friend, hearing, interest free, judge, judgement, judgment,
    money, notarised, notary, notice, paisa, petition, recover, signed, stamp, stamp paper, sue,
    summons, verdict, won, अदालत, अपील, केस, कोर्ट, दावा, नोटिस, न्यायालय, पैसा, वाद`,
  contrary: BANK,
  situations: [
    [
      `
        ${FRIEND}, ${NEIGHBOUR}, ${ROMANTIC_PARTNER}, aadmi, guy, man, person, someone, uncle,
        आदमी`,
      `${MONEY}, loan`,
      NOT_RETURNING,
    ],
    [`borrowed, de, give, lend, lent, owes, दे`, `${MONEY}, loan`, NOT_RETURNING],
    [`${FRIEND}, ${MONEY}, ${NEIGHBOUR}, ${RELATIVE}, ${STRANGER}`, `borrowed, lend, lent, owes`],
    [
      `
        date of birth, dates, dob, gender, janm tithi, naam, name, surname, जन्म तिथि, जन्मतिथि,
        नाम`,
      `
        alag, change, correct, correction, different, galat, mismatch, spelling, sudhar, wrong,
        अलग, गलत, संशोधन, सुधार`,
      IDENTITY_DOCUMENT,
    ],
    [NEIGHBOUR, `camera, cctv, dog, kutta, leak, nuisance, pani, parking, tree, water, कुत्ता, पानी`],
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
        ${NOT_RETURNING}, absent, badal, change, cheated, colluding, fees le, mil gaya,
        misconduct, misguided, negligent, noc, not appearing, not attending, not coming,
        not cooperate, not cooperating, not filing, not show, overcharging, refund, take fees,
        unethical, फीस ले, बदल, मिल गया`,
    ],
    [
      `appeal, case, mukadma, suit, केस, मुकदमा`,
      `copy, dismissed, expedite, haar, jeet, lost, won, जीत, नकल, हार`,
    ],
    [FRIEND, `${MONEY}, loan`, `de, give, le, liye, take, दे, लिए, ले`],
    [`naam, name, surname, नाम, सरनेम`, `badal, change, बदल`],
  ],
};
