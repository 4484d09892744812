import { COLLISION, DEMAND, MARRIAGE, SALE } from '../concepts/actions.js';
import {
  ASSAILANT,
  CHILD,
  ELDER,
  FRIEND,
  HUSBAND,
  IN_LAWS,
  NEIGHBOUR,
  PRONOUN,
  RELATIVE,
  ROMANTIC_PARTNER,
  SPOUSE_OR_IN_LAWS,
  STRANGER,
} from '../concepts/people.js';
import { BODY_PART, WEAPON } from '../concepts/things.js';
import {
  BEATING,
  EXPULSION,
  HARASSMENT,
  INJURY,
  INTOXICATION,
  SEXUAL_MISCONDUCT,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const VIOLENCE_TERMS: WeightedTerms = {
  decisive: `
    aag laga dunga, aatmhatya, abduction, abusive boyfriend, abusive brother, abusive dad,
    abusive father, abusive husband, abusive in laws, abusive marriage, abusive parents,
    abusive partner, abusive relationship, abusive son, abusive wife, acid attack, acid daal,
    acid fek, acid threat, apharan, assault, attempt to murder, attempted suicide, bad touch,
    bal vivah, balatkar, bandhak bana, beat, beaten, black eye, bonded labour, burn alive, burn me,
    bury me, chaku ghop, chaku maar, ched chad, chedchad, chedkhani, chhura maar, child abuse,
    child marriage, child porn, choked, committed suicide, custodial torture, cut me into pieces,
    cut throat, cut wrist, dayan bata, death threat, deh vyapar, domestic abuse, domestic violence,
    dowry death, dushkarm, elder abuse, end my life, eve teasing, fansi laga, fear for life,
    feel like dying, feel unsafe, finish me, firauti, following me, follows me, forced abortion,
    forced himself, forced marriage, forced prostitution, forced sex, forcibly married, gaad dunga,
    gala daba, gang rape, gang raped, gangrape, ghar me kaid, gharelu hinsa, going to kill,
    goli chala, goli chalai, goli maar, groped, gun point, gunpoint, hang myself, hathapai,
    held captive, honor killing, honour killing, hostage, house arrest, human trafficking,
    ijjat loot, in danger, incest, izzat lootne, jaan bacha, jaan dar, jaan de dunga, jaan dhamki,
    jaan khatra, jaan le, jaan se maar, jaanleva, jahar khila, jala koshish, jeena nahi chahta,
    jeena nahi chahti, jism faroshi, kaat dalunga, kaat dunga, khatam kar dunga, khoon kar,
    khudkushi, kidnap, kill me, kill myself, kill us, knife point, kukarm, life in danger,
    life threat, lynching, maar daal, maar dalunga, maar dunga, mar ja chahta, mar ja chahti,
    mar jaunga, mar jaungi, mar pit, marital rape, marna chahta, marna chahti, marne dhamki,
    marpit, mitti tel daal, molest, molestation, molester, murder threat, nas kaat lungi,
    no reason to live, not feel safe, not safe at home, not want to live anymore, opened fire,
    paedophile, pedophile, physical abuse, physical violence, physically abusive, pitai, pocso,
    police torture, posco, poured kerosene, poured petrol, ransom, rape, raped, rapist, rep ho,
    rep kar, run me over, sar fod, self harm, set ablaze, set on fire, sex racket, sexual abuse,
    sexual assault, sexual exploitation, sexual harassment, sexually abused, sexually assaulted,
    sexually harassed, sharirik pratadna, sharirik shoshan, shoot at, shoot dead, sir phod, slap,
    slit, sodomised, stabbed, stalking, strangle, suicidal, suicide, take own life, tezab,
    thrashed, threat to life, throw acid, trafficking, tried to kill, trying to kill, tukde tukde,
    unsafe at home, uthwa dunga, violence, violent, want to die, wife beating,
    wrongful confinement, yaun, zabardasti shadi, zeher de, zeher kha, zeher pila, zinda jala,
    zinda nahi chhod, zinda nahi chodunga, अपहरण, आग लगा दूंगा, आत्महत्या, इज्जत लूट, इज्जत लूटने,
    एसिड, काट डालूंगा, काट दूंगा, किडनैप, कुकर्म, खत्म कर दूंगा, खुदकुशी, खून कर, गला दबा,
    गाड़ दूंगा, गैंगरेप, गोली चलाई, गोली मार, घर में कैद, घरेलू हिंसा, चाकू घोंप, चाकू मार,
    छेड़ छाड़, छेड़खानी, छेड़छाड़, जबरदस्ती शादी, जबरन शादी, जला कोशिश, जहर खिला, जहर दे, जहर पिला,
    जान खतरा, जान डर, जान दे दूंगा, जान दे दूंगी, जान धमकी, जान बचा, जान ले, जान से मारने, जानलेवा,
    जिंदा जला, जिंदा नहीं छोड़, जिंदा नहीं छोड़ूंगा, जिस्मफरोशी, जीना नहीं चाहता, जीना नहीं चाहती,
    टुकड़े टुकड़े, डायन बता, तेजाब, दुष्कर्म, देह व्यापार, नस काट लूंगी, पिटाई, पेट्रोल डाल,
    पॉक्सो, पोक्सो, फांसी लगा, फिरौती, बंधक बना, बचाइए, बचाओ, बलात्कार, बाल विवाह, मर जाऊंगा,
    मर जाऊंगी, मर जाना चाहता, मर जाना चाहती, मरना चाहता, मरना चाहती, मानव तस्करी, मार डाल,
    मार डालूंगा, मार दूंगा, मारने धमकी, मारपीट, मिट्टी तेल डाल, यौन, रेप, लहूलुहान,
    शारीरिक प्रताड़ना, शारीरिक शोषण, सिर फोड़, हाथापाई, हिंसा`,
  contrary: `
    ${COLLISION}, chhapa, cyber attack, haq maar, hissa maar, paise maar, rupaye maar, छापा,
    पैसे मार, हक मार, हिस्सा मार`,
  situations: [
    [ASSAILANT, `${BEATING}, ${SEXUAL_MISCONDUCT}`],
    [
      ASSAILANT,
      `
        ${WEAPON}, acid, bahar nahi ja de, band rakh, bhukha rakh, bleeding, burn, confined,
        current lag, drown me, electric shock, fansi, goli, hang herself, hanged, hatya, jaan se,
        jala, kaid, kamre me band, keep locked, keep me locked, khana nahi de, kill,
        locked in house, locked in room, locked inside, locked me, locked room, locked up, murder,
        poison, set fire, shoot me, shoshan, stab, starve, suffocate, tala band, tied up, zeher,
        कमरे में बंद, करंट लग, कैद, खाना नहीं दे, गोली, जला, जहर, जान से, ताले में बंद, फांसी,
        बंद रख, बाहर नहीं जाने, भूखा रख, शोषण, हत्या`,
    ],
    [
      `${CHILD}, ${FRIEND}, ${RELATIVE}, ${ROMANTIC_PARTNER}, ${SPOUSE_OR_IN_LAWS}`,
      `
        abuse, abused me, abusive, afraid of, atyachar, dar lagta, darta, darti, fear for,
        frightened, mental harassment, mental torture, mentally torturing, not safe, pratadit,
        pratadna, scared for, scared of, terrified, terrorise, torcher, torture, unsafe, zulm,
        अत्याचार, जुल्म, टॉर्चर, डर, डर लगता, डरता, डरती, प्रताड़ना, प्रताड़ित`,
    ],
    [`dahej, dowry, दहेज`, `${DEMAND}, ${EXPULSION}, ${HARASSMENT}, ${THREAT}`],
    [
      THREAT,
      `
        ${BEATING}, ${WEAPON}, break legs, burn, bury, chop, chop off, cripple, disappear,
        disfigure, finish, hang, harm, hurt, jaan, jala, kidnap, kill, life, maim, murder, shoot,
        stab, जला, जान`,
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
    [
      `
        always following, chasing, follows daughter, follows everywhere, follows sister,
        keeps following, picha, picha kar, पीछा, पीछा कर`,
      `${NEIGHBOUR}, ${PRONOUN}, ${ROMANTIC_PARTNER}, ${STRANGER}`,
    ],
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
    [`${HUSBAND}, ${IN_LAWS}`, HARASSMENT],
    [WEAPON, `${BEATING}, ${INJURY}, ${THREAT}, came with, carrying, le aa, ले आ`],
    [
      BEATING,
      `
        ${BODY_PART}, ${INJURY}, ${INTOXICATION}, badly, bahut, daily, everyday, ghar me, roz,
        घर में, बहुत, बुरी तरह, रोज`,
    ],
    [
      `${INTOXICATION}, angry, gussa, गुस्सा`,
      `afraid, breaks things, dar lagta, hide, scared, tod fod, डर लगता, तोड़ फोड़`,
    ],
    [
      `
        afraid, dar lagta, fear, frightened, not safe, scared, terrified, unsafe, डर लगता,
        सुरक्षित नहीं`,
      `
        at home, ghar ja, ghar me, go home, go out, hurt, safety, sasural, step out, घर जा, घर में,
        ससुराल`,
    ],
    [
      `${DEMAND}, ${SALE}, force, zabardasti, जबरदस्ती`,
      `brothel, dhandha kara, kotha, prostitution, sex work, कोठा, धंधा करा, वेश्यावृत्ति`,
    ],
    [
      `${CHILD}, behan, girl, ladki, sister, बहन, लड़की`,
      `
        agwa, gadi me daal, into car, into van, kheench, lured, utha le, अगवा, उठा ले, खींच,
        गाड़ी में डाल`,
    ],
    [
      `${ELDER}, ${HUSBAND}, ${IN_LAWS}, they`,
      `band kar, locked, बंद कर`,
      `behan, beti, daughter, sister, बहन, बेटी`,
    ],
  ],
};
