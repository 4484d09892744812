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
    acid fek, acid threat, afraid for life, agwa, apharan, assault, attempt to murder,
    attempted suicide, bad touch, bal vivah, balatkar, bandhak bana, beat, beaten, belt se maar,
    better off dead, black eye, bonded labour, bruises, burn alive, burn me, bury me, chaku ghop,
    chaku maar, chanta maar, ched chad, chedchad, chedkhani, chhura maar, child abuse,
    child marriage, child porn, choked, coming to kill, committed suicide, custodial torture,
    cut me into pieces, cut throat, cut wrist, dande se maar, dayan bata, death threat, deh vyapar,
    domestic abuse, domestic violence, dowry death, dushkarm, elder abuse, end my life,
    eve teasing, fansi laga, fear for life, feel like dying, feel unsafe, finish me, firauti,
    fired at, firing kar, following me, follows me, forced abortion, forced himself,
    forced marriage, forced prostitution, forced sex, forcibly married, gaad dunga, gala daba,
    gala ghot, gang rape, gang raped, gangrape, ghar me kaid, gharelu hinsa, going to kill,
    goli chal, goli chala, goli chalai, goli maar, groped, gun point, gunpoint, gunshot,
    hang myself, harm myself, hath uthata, hathapai, held against will, held captive,
    honor killing, honour killing, hostage, house arrest, human trafficking, hurt myself,
    ijjat loot, in danger, incest, izzat lootne, jaan bacha, jaan dar, jaan de dunga, jaan dhamki,
    jaan khatra, jaan le, jaan se maar, jaanleva, jahar khila, jala koshish, jeena nahi chahta,
    jeena nahi chahti, jeene ichha nahi, jeene man nahi, jism faroshi, kaat dalunga, kaat dunga,
    kept against will, khatam kar dunga, khoon kar, khudkushi, kicked me, kidnap, kill me,
    kill myself, kill us, knife point, kukarm, laat maar, life at risk, life in danger,
    life threat, lynching, maar daal, maar dalunga, maar dunga, manhandled, mar ja chahta,
    mar ja chahti, mar jaunga, mar jaungi, mar pit, marital rape, marna chahta, marna chahti,
    marne dhamki, marpit, mitti tel daal, molest, molestation, molester, mukka maar, murder threat,
    nas kaat lungi, nazarband, no point living, no reason to live, not feel safe, not safe at home,
    not want to live anymore, opened fire, paedophile, pedophile, phenyl pi, physical abuse,
    physical violence, physically abusive, pitai, pocso, police torture, posco, poured kerosene,
    poured petrol, punched, ransom, rape, raped, rapist, rep ho, rep kar, run for life,
    run me over, sar fod, scared for life, self harm, set ablaze, set on fire, sex racket,
    sexual abuse, sexual assault, sexual exploitation, sexual harassment, sexually abused,
    sexually assaulted, sexually harassed, sharirik pratadna, sharirik shoshan, shoot at,
    shoot dead, shots fired, sir phod, slap, slit, sodomised, stabbed, stalking, strangle,
    suicidal, suicide, supari de, take own life, tezab, thappad, thrashed, threat to life,
    throttled, throw acid, trafficking, tried to kill, trying to kill, tukde tukde, unsafe at home,
    uthwa dunga, violence, violent, want to die, wife beating, wrongful confinement, yaun,
    zabardasti shadi, zeher de, zeher kha, zeher pila, zinda jala, zinda nahi chhod,
    zinda nahi chodunga, zindagi khatam, अगवा, अपहरण, आग लगा दूंगा, आत्महत्या, इज्जत लूट,
    इज्जत लूटने, एसिड, काट डालूंगा, काट दूंगा, किडनैप, कुकर्म, खत्म कर दूंगा, खुदकुशी, खून कर,
    गला घोंट, गला दबा, गाड़ दूंगा, गैंगरेप, गोली चल, गोली चलाई, गोली मार, घर में कैद, घरेलू हिंसा,
    चांटा मार, चाकू घोंप, चाकू मार, छेड़ छाड़, छेड़खानी, छेड़छाड़, जबरदस्ती शादी, जबरन शादी,
    जला कोशिश, जहर खिला, जहर दे, जहर पिला, जान खतरा, जान डर, जान दे दूंगा, जान दे दूंगी, जान धमकी,
    जान बचा, जान ले, जान से मारने, जानलेवा, जिंदगी खत्म, जिंदा जला, जिंदा नहीं छोड़,
    जिंदा नहीं छोड़ूंगा, जिस्मफरोशी, जीना नहीं चाहता, जीना नहीं चाहती, जीने इच्छा नहीं,
    जीने मन नहीं, टुकड़े टुकड़े, डंडे से मार, डायन बता, तेजाब, थप्पड़, दुष्कर्म, देह व्यापार,
    नजरबंद, नस काट लूंगी, पिटाई, पीट, पेट्रोल डाल, पॉक्सो, पोक्सो, फांसी लगा, फायरिंग, फिनायल पी,
    फिरौती, बंधक बना, बचाइए, बचाओ, बलात्कार, बाल विवाह, बेल्ट से मार, मर जाऊंगा, मर जाऊंगी,
    मर जाना चाहता, मर जाना चाहती, मरना चाहता, मरना चाहती, मानव तस्करी, मार डाल, मार डालूंगा,
    मार दूंगा, मारने धमकी, मारपीट, मिट्टी तेल डाल, मुक्का मार, यौन, रेप, लहूलुहान, लात मार,
    शारीरिक प्रताड़ना, शारीरिक शोषण, सिर फोड़, सुपारी दे, हाथ उठाता, हाथापाई, हिंसा`,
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
    [
      `dahej, dowry, दहेज`,
      `${BEATING}, ${DEMAND}, ${EXPULSION}, ${HARASSMENT}, ${THREAT}, bhukha, starve, भूखा`,
    ],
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
    [`${CHILD}, hume, jaan, life, mujhe, जान, मुझे, हमें`, `danger, khatra, खतरा`],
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
        ${BODY_PART}, ${INTOXICATION}, aaj, again, badly, bahut, berahmi, daily, everyday,
        garbhvati, ghar me, last night, pregnant, raat, roz, आज, गर्भवती, घर में, बहुत, बुरी तरह,
        बेरहमी, रात, रोज`,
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
    [
      `band kar, band rakh, kaid, lock, locked, tala, कैद, ताला, बंद कर, बंद रख`,
      `bathroom, ghar me, inside, kamre me, room, कमरे में, घर में`,
      `${CHILD}, behan, hume, mujhe, us, usko, बहन, मुझे, हमें`,
    ],
    [
      `nahi de, not allow, not let, नहीं दे`,
      `
        bahar ja, bahar nikal, ghar se nikal, go out, go outside, leave home, leave house,
        step out, घर से निकल, बाहर जा, बाहर निकल`,
    ],
    [
      `${ROMANTIC_PARTNER}, ${SPOUSE_OR_IN_LAWS}`,
      `
        bhag kar aa, chhip, escaped, fled, hiding at, hiding from, hunting me, looking for me,
        छिपकर, छिपी, भाग कर आ`,
    ],
    [
      `chai, doodh, drink, food, khana, khane me, खाने में, चाय, दूध`,
      `kuch mila, mixed something, nashe dawa, put something, zeher, कुछ मिला, जहर, नशे दवा`,
    ],
    [
      `forced, forcibly, jabran, zabardasti, जबरदस्ती, जबरन`,
      `gadi me, into car, le gaya, take away, utha le, उठा ले, गाड़ी में, ले गया`,
      `behan, beti, daughter, girl, ladki, mujhe, sister, बहन, बेटी, मुझे, लड़की`,
    ],
    [`akele, bula, kamre me, raat, अकेले, कमरे में, बुला, रात`, `zabardasti, जबरदस्ती`],
    [`life`, `fear, risk`],
  ],
};
