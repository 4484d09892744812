import { COLLISION, DEMAND, MARRIAGE } from '../concepts/actions.js';
import {
  ASSAILANT,
  CHILD,
  FRIEND,
  HUSBAND,
  IN_LAWS,
  RELATIVE,
  ROMANTIC_PARTNER,
  SPOUSE_OR_IN_LAWS,
  STRANGER,
} from '../concepts/people.js';
import { BODY_PART, WEAPON } from '../concepts/things.js';
import { BEATING, EXPULSION, HARASSMENT, SEXUAL_MISCONDUCT, THREAT } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const VIOLENCE_TERMS: WeightedTerms = {
  decisive: `
    aatmhatya, abduction, abusive father, abusive husband, abusive marriage, abusive parents,
    abusive relationship, acid attack, acid threat, apharan, assault, attempt to murder,
    attempted suicide, bad touch, bal vivah, balatkar, bandhak bana, beat, beaten, black eye,
    bonded labour, burn alive, burn me, bury me, chaku maar, ched chad, chedchad, chedkhani,
    chhedchhad, child abuse, child marriage, child porn, choked, committed suicide,
    cut me into pieces, cut throat, death threat, domestic abuse, domestic violence, dowry death,
    dushkarm, elder abuse, end my life, eve teasing, fear for life, finish me, following me,
    follows me, forced himself, forced marriage, forced sex, gaad dunga, gala daba, gang rape,
    gang raped, gangrape, gharelu hinsa, goli chala, goli chalai, goli maar, groped, gun point,
    gunpoint, hathapai, held captive, honour killing, hostage, ijjat loot, incest, izzat loot,
    izzat lootne, jaan dar, jaan darr, jaan khatra, jaan le, jaan se maar, jaan se marne,
    jaanleva, jala koshish, kaat dalunga, kaat dunga, khoon kar, khudkushi, kidnap, kill me,
    kill myself, kill us, knife point, kukarm, life in danger, life threat, lynching, maar daal,
    maar dalega, maar dalenge, maar dalunga, maar dunga, maarpeet, mar pit, marital rape,
    marna chahta, marna chahti, marpit, mitti tel daal, molest, molestation, molester,
    not safe at home, opened fire, paedophile, pedophile, physical abuse, pitai, pocso, posco,
    poured kerosene, poured petrol, rape, raped, rapist, rep ho, rep kar, run me over, sar fod,
    self harm, set ablaze, set on fire, sexual abuse, sexual assault, sexual harassment,
    sexually abused, sexually assaulted, sexually harassed, sharirik shoshan, shoot at,
    shoot dead, sir phod, slap, slit, sodomised, stabbed, stalking, strangle, suicidal, suicide,
    tezab, thrashed, threat to life, throw acid, trafficking, tried to kill, trying to kill,
    tukde tukde, unsafe at home, uthwa dunga, violence, violent, want to die, wife beating,
    wrongful confinement, yaun, zinda jala, zinda nahi chhod, zinda nahi chodenge,
    zinda nahi chodunga, अपहरण, आत्महत्या, इज्जत लूट, इज्जत लूटने, काट डालूंगा, काट दूंगा, कुकर्म,
    खुदकुशी, खून कर, गला दबा, गाड़ दूंगा, गैंगरेप, गोली चलाई, गोली मार, घरेलू हिंसा, चाकू मार,
    छेड़ छाड़, छेड़खानी, छेड़छाड़, जला कोशिश, जान खतरा, जान डर, जान ले, जान से मारने, जानलेवा,
    जिंदा जला, जिंदा नहीं छोड़, जिंदा नहीं छोड़ूंगा, टुकड़े टुकड़े, तेजाब, दुष्कर्म, पिटाई,
    पेट्रोल डाल, पॉक्सो, पोक्सो, बंधक बना, बलात्कार, बाल विवाह, मरना चाहता, मरना चाहती, मार डाल,
    मार डालूंगा, मार दूंगा, मारपीट, मिट्टी तेल डाल, यौन, रेप, लहूलुहान, शारीरिक शोषण, सिर फोड़,
    हाथापाई, हिंसा`,
  contrary: `${COLLISION}, haq maar, paise maar, पैसे मार, हक मार`,
  situations: [
    [ASSAILANT, `${BEATING}, ${SEXUAL_MISCONDUCT}`],
    [
      ASSAILANT,
      `
        ${WEAPON}, acid, band rakh, bhukha rakh, bleeding, burn, confined, drown, fansi, goli,
        hang herself, hanged, hatya, jala, kaid, kamre me band, keep locked, keep me locked, kill,
        locked in, locked me, locked room, locked up, murder, petrol, phansi, poison, set fire,
        shoot, stab, starve, suffocate, tied up, zeher, कमरे में बंद, कैद, गोली, जला, जहर, फांसी,
        बंद रख, भूखा रख, हत्या`,
    ],
    [
      `${CHILD}, ${FRIEND}, ${RELATIVE}, ${ROMANTIC_PARTNER}, ${SPOUSE_OR_IN_LAWS}`,
      `
        abuse, abused me, abusive, afraid of, atyachar, dar lagta, darr lagta, fear for,
        frightened, mental torture, mentally torturing, not safe, pratadit, scared for, scared of,
        terrified, terrorise, torture, unsafe, zulm, अत्याचार, जुल्म, टॉर्चर, डर लगता, प्रताड़ित`,
    ],
    [`dahej, dowry, दहेज`, `${DEMAND}, ${EXPULSION}, ${HARASSMENT}, ${THREAT}`],
    [
      THREAT,
      `
        ${BEATING}, ${WEAPON}, break legs, burn, bury, chop, chop off, cripple, disappear,
        disfigure, finish, gun, hang, harm, hurt, jaan, jala, kidnap, kill, knife, life, maim,
        murder, shoot, stab, जला, जान`,
    ],
    [
      `
        against will, asleep, behosh, blackmail, drugged, drunk, force, forcibly, jabardasti,
        jabran, minor, nabalig, threat, unconscious, underage, without consent, जबरदस्ती, जबरन,
        नाबालिग, बेहोश`,
      `
        abortion, intercourse, physical, physical relation, prostitution, sambandh, sex,
        sharirik sambandh, sleep with, गर्भपात, शारीरिक संबंध, संबंध`,
    ],
    [`jaan, life, जान`, `danger, fear, khatra, risk, खतरा`],
    [`follows, peecha, picha, pichha, पीछा`, `${ROMANTIC_PARTNER}, ${STRANGER}`],
    [ASSAILANT, `break, fractured, tod, तोड़`, BODY_PART],
    [
      `eliminate, finish, khatam kar, wipe out, खत्म कर`,
      `family, me, mujhe, parivar, us, परिवार, मुझे`,
    ],
    [
      MARRIAGE,
      `
        13 year old, 14 year old, 15 year old, 16 year old, 17 year old, minor girl, nabalig,
        underage, नाबालिग`,
    ],
    [WEAPON, `chased, dikha, pointed, pulled, show, waved, दिखा`],
    [`${HUSBAND}, ${IN_LAWS}`, `${HARASSMENT}, badtamizi, misbehave, बदतमीजी`],
  ],
};
