import type { TermList } from './types.js';

/** Removed from terms and queries, so that "forged my signature" matches "forged signature". */
export const STOP_WORDS: TermList = `
  a, an, the, my, his, her, our, their, your, its, is, are, was, were, am, has, had, been, being,
  got, very, also, still, just, any, some, ka, ki, ke, ko, ne, hai, hain, mera, meri, mere, apna,
  apni, apne, bhi, का, की, के, को, ने, है, हैं, मेरा, मेरी, मेरे, अपना, अपनी, अपने, भी`;

/** Phrases whose words carry no topic: "will" as an auxiliary verb, and the general courts. */
export const NEUTRAL_PHRASES: TermList = `
  will not, will be, will i, will it, will he, will she, will they, will we, will get, will have,
  will give, will pay, will take, will do, will happen, will come, will go, will file, will this,
  will there, will return, will send, will put, will kill, will never, will make, will lose,
  i will, he will, she will, they will, we will, it will, you will, what will, how will, who will,
  when will, this will, there will, free will, own will, against will,
  civil court, civil lines, civil judge, sessions court, high court, supreme court, district court,
  patiala house, small causes court, civil engineer, civil hospital, civil and sessions,
  in case, in charge, of course, as well, as soon, at home, thank you`;

/** Names and places that are within the typo distance of a term. */
export const PROPER_NOUNS: TermList = `
  bhushan, chandan, darshan, dhawan, gawade, kirloskar, majumdar, pradhan, prasad, sampath`;
