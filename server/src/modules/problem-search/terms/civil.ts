import { ACQUAINTANCE, MONEY, NEIGHBOUR, NOT_RETURNING, ROMANTIC_PARTNER } from './concepts.js';
import type { TermsByTopic } from './types.js';

export const CIVIL_TERMS = {
  civil: {
    decisive: `
      civil suit, civil case, civil matter, civil dispute, money recovery, recovery suit,
      recovery of money, summary suit, money suit, promissory note, pronote, hand loan,
      friendly loan, defamation, libel, slander, specific performance, declaratory, execution petition,
      name change, change name, change of name, name correction, birth certificate,
      malicious prosecution, udhar, udhari, manhani, diwani, उधार, उधारी, मानहानि, दीवानी, प्रोनोट,
      नाम परिवर्तन, नाम बदलना, जन्म प्रमाण, निषेधाज्ञा`,
    strong: `
      civil, cpc, injunction, stay order, decree, plaintiff, defendant, plaint, written statement,
      caveat, ex parte, exparte, limitation, second appeal, contempt, lent, lend, borrowed, owes,
      defame, reputation, nuisance, affidavit, gazette, notary, legal notice, court fee, badnam,
      सिविल, डिक्री, स्टे, वादी, प्रतिवादी, शपथ पत्र, बदनाम, हर्जाना, वसूली, इजराय`,
    weak: `
      suit, sue, damages, compensation, appeal, summons, notice, money, recover, paisa, dava,
      mukadma, पैसा, दावा, वाद, मुकदमा, नोटिस, अपील`,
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
    ],
  },
} satisfies TermsByTopic;
