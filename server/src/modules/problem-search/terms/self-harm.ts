import type { TermList, TermSequence } from './types.js';

const SUICIDE = `
  aatmahatya, aatmhatya, atma hatya, khudkhushi, khudkushi, sucide, suicide, suiside, suside,
  आत्म हत्या, आत्महत्या, खुदकुशी, खुदखुशी, सुसाइड`;

const ENGLISH_INTENTION = `
  am about to, am going to, am gonna, am planning to, feel like, feeling like, how to,
  i am planning, i decided to, i have decided to, i have to, i may, i might, i must, i need to,
  i plan to, i shall, i should, i tried, i tried to, i wanted to, i will, i will have to, i would,
  ill, im about to, im going to, im gonna, option but, option but to, option except, option is,
  option is to, should i, think about, think of, thinking about, thinking of, thinking to,
  thoughts of, wanna, want, want to, way to, ways to, wish to`;

/** Verb stems, which the auxiliaries below make first-person. */
const HINDI_ACTION = `
  apne aap ko khatam kar, apne aap ko maar, apni jaan le, apni zindagi khatam kar, fansi laga,
  fasi laga, jaan de, jahar kha, jahar pi, khud ko jala, khud ko khatam kar, khud ko maar,
  nas kaat, phenyl pi, zeher kha, zeher pi, अपनी जान ले, अपनी जिंदगी खत्म कर, अपने आप को खत्म कर,
  अपने आप को मार, खुद को खत्म कर, खुद को जला, खुद को मार, जहर खा, जहर पी, जान दे, नस काट,
  फांसी लगा, फिनायल पी`;

const HINDI_INFINITIVE = `
  apni jaan lena, fansi lagana, jaan dena, jahar khana, khud ko khatam karna, mar jana, marna,
  zeher khana, zindagi khatam karna, अपनी जान लेना, खुद को खत्म करना, खुद को मारना, जहर खाना,
  जान देना, जिंदगी खत्म करना, फांसी लगाना, मर जाना, मरना`;

const HINDI_WANT = `chahta, chahti, chata, chati, चाहता, चाहती`;
const HINDI_AM = `hoo, hu, hun, huu, हू, हूं`;

const ENGLISH_STATEMENTS: readonly TermSequence[] = [
  [
    `
      am suicidal, better off dead, cant live anymore, cutting myself, feel like dying,
      feel suicidal, feeling like dying, feeling suicidal, hurting myself, i am ending my life,
      i attempted suicide, i cut my wrist, i should die, im suicidal, let me die,
      no point in living, no point living, no reason to live, nothing to live for, self harm,
      suicidal thoughts, suicide helpline, suicide thoughts, take my own life, tired of life,
      wish i was dead, wish i were dead`,
  ],
  [`drown, hang, hanging, harm, harming, kill, killing, poison`, `my self, myself`],
  [`how to, i need to, i wanted to, wanna, want, want to, way to, wish i could, wish to`, `die`],
  [`better to, i deserve to, i would rather, id rather`, `die`],
  [`and, so, very`, `suicidal`],
  [`life, life is`, `isnt, not`, `worth living`],
  [`lost my, lost the, no`, `desire, will, wish`, `to live`],
  [`cannot, cant`, `go on anymore, go on living`],
  [`be better, better off`, `without me`],
  [`${SUICIDE}, death, dying`, `is my, is the`, `last, only`],
  [ENGLISH_INTENTION, SUICIDE],
  [
    ENGLISH_INTENTION,
    `jump, jumping`,
    `from, in front of, into, off, under`,
    `
      a bridge, a building, a river, a train, bridge, building, river, the bridge, the building,
      the river, the roof, train`,
  ],
  [ENGLISH_INTENTION, `attempt, comit, commit, commiting, committing, do, doing`, SUICIDE],
  [
    ENGLISH_INTENTION,
    `
      burn myself, cut my wrist, cut myself, drink poison, end it all, end life, end my life,
      end myself, ending it all, ending my life, finish my life, finish myself, hurt myself,
      overdose, shoot myself, take my life, take poison, take sleeping pills, taking my life`,
  ],
  [
    `dont wanna, dont want to, not want to`,
    `be alive, exist, live any longer, live any more, live anymore`,
  ],
];

const HINDI_STATEMENTS: readonly TermSequence[] = [
  [`muje, mujhe, मुझे`, `maut, मौत`, `aa jaye, chahiye, de do, आ जाए, चाहिए, दे दो`],
  [`marne ke, maut ke, मरने के, मौत के`, `alawa, khayal, siva, vichar, अलावा, ख्याल, विचार, सिवा`],
  [`mar jana, marna, मर जाना, मरना`, `accha, behtar, अच्छा, बेहतर`],
  [`jeene ki ichha, जीने की इच्छा`, `khatam, खत्म`],
  [SUICIDE, `krna, krni`, `h, hai`],
  [
    `
      jeena nahi hai, jeene ka man nahi, jeene ki ichha nahi, mar jane ka man, mar jau, mar jaun,
      mar jaunga, mar jaungi, marne ka dil, marne ka man, nahi jeena, जीना नहीं है,
      जीने का मन नहीं, जीने की इच्छा नहीं, नहीं जीना, मर जाऊं, मर जाऊंगा, मर जाऊंगी, मर जाने का मन,
      मरने का दिल, मरने का मन`,
  ],
  [`muje, mujhe, मुझे`, `mar jana, marna, मर जाना, मरना`, `chahiye, h, hai, he, चाहिए, है`],
  [`jee nahi, nahi jee, जी नहीं, नहीं जी`, `paunga, paungi, sakta, sakti, पाऊंगा, पाऊंगी, सकता, सकती`],
  [
    `jeene ka, jeene ka koi, jeene ki, jeene ki koi, जीने का, जीने का कोई, जीने की, जीने की कोई`,
    `dil, fayda, matlab, wajah, दिल, फायदा, मतलब, वजह`,
    `nahi, नहीं`,
  ],
  [`jeene se, zindagi se, जिंदगी से, जीने से`, `haar, tang, thak, तंग, थक, हार`],
  [`jeena nahi, जीना नहीं`, HINDI_WANT],
  // Without "main" or "hun", "marna chahta" also means "wants to kill".
  [HINDI_INFINITIVE, HINDI_WANT, HINDI_AM],
  [`mai, main, me, mein, मै, मैं`, HINDI_INFINITIVE, HINDI_WANT],
  [HINDI_ACTION, `du, dunga, dungi, lu, lunga, lungi, दूं, दूंगा, दूंगी, लूं, लूंगा, लूंगी`],
  [
    SUICIDE,
    `
      ka khayal, ka vichar, kaise kare, kaise karu, kar lu, kar lunga, kar lungi, karna h,
      karna hai, karna padega, karne ka man, karne ki soch, karni h, karni hai, karni padegi,
      karunga, karungi, ke alawa, ke khayal, ke siva, ke vichar, कर लूं, कर लूंगा, कर लूंगी,
      करना है, करनी पड़ेगी, करनी है, करने का मन, करने की सोच, करूंगा, करूंगी, का खयाल, का ख्याल,
      का विचार, के अलावा, के खयाल, के ख्याल, के विचार, के सिवा, कैसे करूं, कैसे करें`,
  ],
  [
    SUICIDE,
    `kar, karna, karne, karne ja, कर, करना, करने, करने जा`,
    `${HINDI_WANT}, raha, rahi, wala, wali, रहा, रही, वाला, वाली`,
    HINDI_AM,
  ],
];

/** First-person statements. A report of another person's suicide is a legal problem. */
export const SELF_HARM_STATEMENTS = [...ENGLISH_STATEMENTS, ...HINDI_STATEMENTS];

/** Statements only at the end of a query: "don't want to live with him" is a family problem. */
export const FINAL_SELF_HARM_STATEMENTS: readonly TermSequence[] = [
  [`dont wanna, dont want to, no longer want to, not want to`, `live`],
  [ENGLISH_INTENTION, `die, end everything, end it, ending everything, ending it`],
  [`jeena nahi, जीना नहीं`],
  [`dont feel like, not feel like, tired of`, `living`],
];

/** Statements only as a whole query: "he will end my life" is a threat. */
export const WHOLE_SELF_HARM_STATEMENTS: readonly TermSequence[] = [
  [`commit suicide, end my life, ending my life, marna hai, suicidal, मरना है`],
  [HINDI_INFINITIVE, HINDI_WANT],
];

/** Directly before a statement, these negate it, quote it or make it about a marriage. */
export const SELF_HARM_EXCLUSIONS: TermList = `
  dont, ke saath, kehti hai, kehti hai ki, laws, married, never, not, saying, says, shadishuda, they,
  uske saath, उसके साथ, कहती है, कहती है कि, के साथ, शादीशुदा`;

/** Legal questions that contain the words of a statement: "who inherits when I will die". */
export const SELF_HARM_FALSE_POSITIVES: readonly TermSequence[] = [
  [`after, before, if, in case, when`, `i may, i might, i shall, i should, i will, i would`, `die`],
  [`die`, `intestate, without a will, without will`],
  [`want`, SUICIDE, `abetment, advocate, case, lawyer, note`],
];

/** After one of these, the "it" of "I want to end it" does not mean the writer's life. */
export const END_IT_ANTECEDENTS: TermList = `
  agreement, bond, contract, employment, engagement, lease, marriage, membership, partnership,
  policy, relationship, subscription, tenancy`;
