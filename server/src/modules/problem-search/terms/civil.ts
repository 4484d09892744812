import { ACQUAINTANCE, MONEY, NEIGHBOUR, NOT_RETURNING, ROMANTIC_PARTNER } from './concepts.js';
import type { TermsByTopic } from './types.js';

export const CIVIL_TERMS = {
  civil: {
    decisive: `
      civil suit, civil case, civil matter, civil dispute, money recovery, recovery suit,
      recovery of money, summary suit, money suit, promissory note, pronote, hand loan,
      friendly loan, defamation, libel, slander, specific performance, declaratory,
      execution petition, name change, change name, change of name, name correction,
      birth certificate, malicious prosecution, udhar, udhari, manhani, diwani, one and same,
      spreading lies, spreading rumours, false rumours, character assassination, court notice,
      order 7, order 9, order 21, order 37, order 39, dismissed by default, dismissed in default,
      restoration, evidence act, date of birth change, place of birth, spelling mistake, two names,
      gazette notification, bar council complaint, professional misconduct, len den, false news,
      fake review, negative review, kameti, bishi, committee paise, birth registration,
      case dismissed, suit dismissed, beijjati, beizzati, badnami, izzat kharab, stay lena, ektarfa,
      kanooni notice, halafnama, उधार, उधारी, मानहानि, दीवानी, प्रोनोट, नाम परिवर्तन, नाम बदलना,
      जन्म प्रमाण, निषेधाज्ञा, लेन देन, लेनदेन, कमेटी पैसे, बेइज्जती, बदनामी, इज्जत खराब,
      स्टे ऑर्डर, स्थगन, एकपक्षीय, एकतरफा, मियाद, कैविएट, लीगल नोटिस, कानूनी नोटिस, हलफनामा,
      एफिडेविट, गजट`,
    strong: `
      civil, cpc, injunction, stay order, decree, plaintiff, defendant, plaint, written statement,
      caveat, ex parte, exparte, limitation, second appeal, contempt, lent, lend, borrowed, owes,
      defame, reputation, nuisance, affidavit, gazette, notary, legal notice, court fee, badnam,
      rumours, hearing, jurisdiction, adjournment, judgement, judgment, obeying, stamp paper,
      aadhaar, aadhar, surname, tarikh, peshi, afwah, e stamp, blank paper, change of lawyer,
      change lawyer, certified copy, cross examination, admissible, speedy disposal, early hearing,
      next date, revision, review petition, vakalatnama, iou, सिविल, डिक्री, स्टे, वादी, प्रतिवादी,
      शपथ पत्र, बदनाम, हर्जाना, वसूली, इजराय, आधार कार्ड, पेशी, सम्मन, समन, अफवाह, तारीख, वकालतनामा`,
    weak: `
      suit, sue, damages, compensation, appeal, summons, notice, money, recover, paisa, dava,
      mukadma, case, court, petition, document, stamp, judge, evidence, signed, arguments, पैसा,
      दावा, वाद, मुकदमा, नोटिस, अपील, केस, कोर्ट, अदालत, न्यायालय`,
    situations: [
      [`${ACQUAINTANCE}, ${ROMANTIC_PARTNER}`, `${MONEY}, loan`, NOT_RETURNING],
      [`lent, lend, borrowed, owes, gave, diye, diya, दिए`, MONEY, NOT_RETURNING],
      [ACQUAINTANCE, `lent, lend, borrowed, owes`],
      [
        `name, surname, date of birth, dob, naam, नाम, जन्मतिथि, जन्म तिथि`,
        `change, correct, correction, spelling, mismatch, wrong, galat, sudhar, गलत, सुधार, संशोधन`,
        `certificate, aadhaar, aadhar, marksheet, documents, records, आधार, मार्कशीट, प्रमाण`,
      ],
      [NEIGHBOUR, `dog, cctv, camera, water, parking, nuisance, leak, pani, kutta, पानी, कुत्ता`],
      [`friend, dost, relative, rishtedar, दोस्त, मित्र, रिश्तेदार`, MONEY],
      [
        `false allegation, lies, fake, false, jhuthi, झूठी`,
        `spreading, published, character, image, reputation, society, group, faila, फैला`,
      ],
      [
        `newspaper, channel, reporter, akhbar, अखबार, पत्रकार`,
        `false, wrong, jhuthi, galat, झूठी, गलत`,
      ],
      [
        `lawyer, advocate, vakil, वकील`,
        `
          not appearing, not attending, took fees, cheated, not returning, not responding,
          misconduct, noc, badalna, cooperate, unethical, change, negligent, fees, refund, absent,
          बदलना`,
      ],
      [`advance, एडवांस`, `${NOT_RETURNING}, no response, refund`, `given, gave, paid, diya, दिया`],
    ],
  },
} satisfies TermsByTopic;
