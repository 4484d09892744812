import type { TermList, TermSequence } from './types.js';

/** These ask for urgent help wherever they occur in a query. */
export const URGENT_PHRASES: readonly TermSequence[] = [
  [`bachaiye, mujhe bacha lo, mujhe bachao, rescue me, बचाइए, बचाओ, मुझे बचा लो`],
  [`dont, not`, `want to die`],
  // Catches statements of self-harm that `SELF_HARM_STATEMENTS` lacks.
  [`jeene, mar jana, जीने, मर जाना`],
  [
    `ghar se, ghar se bahar, घर से, घर से बाहर`,
    `bhaga, nikal, निकाल, भगा`,
    `di, dia, diya, diye, दिए, दिया, दी`,
  ],
  [
    `kicked, kicked me, kicked us, threw me, threw us, thrown, thrown me`,
    `out from, out of`,
    `home, house, my home, my house, my own house, our home, our house, our own house, the house`,
  ],
];

/** These ask for a helpline only among `HELPLINE_CONTEXT`: "help with GST" does not. */
export const HELPLINE_TERMS: TermList = `
  100, 1091, 1098, 112, 14416, 181, 1930, ambulance, bachao, childline, emergency, help, helpline,
  helplines, madad, madat, sahayata, save me, sos, tele manas, आपातकाल, आपातकालीन, इमरजेंसी,
  एंबुलेंस, मदद, सहायता, हेल्प, हेल्पलाइन`;

export const HELPLINE_CONTEXT: TermList = `
  a, an, call, chahiye, child, cyber, dial, do, for, health, i, is, it, its, jaldi, karo, kijiye,
  koi, line, mahila, me, mental, meri, mujhe, need, no, number, police, someone, this, turant,
  urgent, urgently, want, woman, women, करें, करो, कीजिए, कोई, चाइल्ड, चाहिए, जल्दी, तुरंत, नंबर,
  पुलिस, महिला, मुझे, मेरी, लाइन`;

const ADVOCATE = `
  advocate, advocates, lawyer, lawyers, vakil, अधिवक्ता, एडवोकेट, वकील`;

const FREE = `
  bina fees, bina paise, bina paise ke, free, free ka, free me, free mein, free of cost, mufat,
  muft, muft me, muft mein, nishulk, no fee, no fees, निःशुल्क, निशुल्क, फ्री, फ्री में, बिना पैसे,
  बिना पैसे के, बिना फीस, बिना फीस के, मुफ्त, मुफ्त में`;

export const LEGAL_AID_PHRASES: readonly TermSequence[] = [
  [
    `
      15100, dlsa, kanuni sahayata, legal aid, legal services authority, nalsa, pro bono, probono,
      vidhik sahayata, कानूनी सहायता, नालसा, विधिक सहायता, विधिक सेवा`,
  ],
  [FREE, `${ADVOCATE}, advice, help, kanuni, legal, madad, salah, कानूनी, मदद, सलाह`],
  [`government, govt, sarkari, सरकारी`, `lawyer, vakil, वकील`],
  [ADVOCATE, `for free, for poor, for the poor, free, muft, without fee, without fees, फ्री, मुफ्त`],
  [
    `cannot afford, cant afford, no money for, not afford, not have money for`,
    `${ADVOCATE}, a lawyer, an advocate, legal fees`,
  ],
  [
    ADVOCATE,
    `ke, ke liye, ki, ko dene ke, की, के, के लिए, को देने के`,
    `fees, paise, पैसे, फीस`,
    `nahi, नहीं`,
  ],
];

/** Removed from terms and queries, so that "I just want to die" matches "I want to die". */
export const EMPHASIS_WORDS: TermList = `
  ab, bas, bhi, hi, just, kripya, now, please, pls, plz, really, seriously, sir, अब, कृपया, बस, भी,
  ही`;
