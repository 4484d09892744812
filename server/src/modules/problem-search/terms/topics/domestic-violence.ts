import { COLLISION, DEMAND, MARRIAGE } from '../concepts/actions.js';
import {
  CHILD,
  ELDER,
  HUSBAND,
  IN_LAWS,
  RELATIVE,
  SPOUSE_OR_IN_LAWS,
  WIFE,
} from '../concepts/people.js';
import { BODY_PART, JEWELLERY, MONEY, PAY, VEHICLE, WEAPON } from '../concepts/things.js';
import {
  BEATING,
  EXPULSION,
  FALSE_CASE,
  HARASSMENT,
  INTOXICATION,
  OBSTRUCTION,
  SEXUAL_MISCONDUCT,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const DOMESTIC_VIOLENCE_TERMS: WeightedTerms = {
  decisive: `
    3 4 dp, 304b, 498, 498 ए, 498a, 498ए, 85 bns, abusive father, abusive husband,
    abusive marriage, abusive parents, abusive relationship, awps, bhrun hatya, bns 85, caw,
    caw cell, d v act, dahej, dahej pratadna, dehej, dhej, domestic abuse, domestic violence,
    dowery, dowri, dowry, dowry death, dowry demand, dowry harassment, dp act, dv act, dv case,
    dva, dvc, elder abuse, female foeticide, gharelu hinsa, gharelu hinsha, istridhan, mahila ayog,
    mahila cell, mahila police, mahila thana, marital rape, matrimonial home, monetary relief,
    nari niketan, ncw, one stop centre, protection officer, protection order, pwdva,
    residence order, right to residence, sakhi centre, section 12 dv, sex determination,
    shared household, shelter home, stree dhan, stridhan, wife beating, woman cell, women cell,
    women commission, women police, womens cell, womens police, घरेलू हिंसा, डोमेस्टिक वायलेंस,
    दहेज, परिवार परामर्श, भ्रूण हत्या, महिला आयोग, महिला उत्पीड़न, महिला थाना, महिला पुलिस,
    महिला सेल, वन स्टॉप सेंटर, संरक्षण अधिकारी, स्त्री धन, स्त्रीधन`,
  strong: `
    dv, in laws, inlaws, sasural, sasural wale, sasuralwale, ससुराल, ससुराल वाले, ससुरालवाले`,
  moderate: `
    controlling, cruelty, devar, devrani, emotional abuse, father in law, financial abuse,
    gaslighting, ghar se bhaga, ghar se nikal, jeth, jethani, maar peet, mahila helpline,
    marital abuse, mental cruelty, mental harassment, mental torture, mentally abusive,
    mentally torturing, mother in law, nanad, nandoi, narcissist, physical abuse,
    physically abusive, pratadit, saas, sasu, sasur, silent treatment, sister in law, starved,
    taane, taunt, toxic family, toxic parents, verbal abuse, verbally abusive, violence,
    घर से निकाल, घर से भगा, जेठ, जेठानी, ताने, देवर, देवरानी, ननद, प्रताड़ना, प्रताड़ित,
    महिला हेल्पलाइन, ससुर, सास, सासु, हिंसा`,
  weak: `
    ${BEATING}, ${EXPULSION}, ${HARASSMENT}, ${HUSBAND}, ${INTOXICATION}, ${IN_LAWS}, at home,
    aurat, bardasht, bhabhi, bhukha, controls, crying, daily, darr, emotionally, false,
    financially, ghar me, household, hungry, khana, kitchen, locked, mahila, mayke, mentally,
    naukrani, physically, pregnant, roz, scared, servant, shelter, suffer, tolerate, औरत, खाना,
    घर में, डर, नौकरानी, बर्दाश्त, भाभी, भूखा, महिला, मायके, रोज, रोती`,
  contrary: COLLISION,
  situations: [
    [
      `${MARRIAGE}, ${SPOUSE_OR_IN_LAWS}, live in, live in partner, live with, love marriage`,
      `${BEATING}, jala, kill me, poison, zeher, जला, जहर`,
    ],
    [`${SPOUSE_OR_IN_LAWS}, live in partner`, `${BEATING}, ${HARASSMENT}`],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${EXPULSION}, band rakh, bhukha, confined, isolate, kaid, khana nahi, locked, no food,
        not allowed, not giving food, send me home, starve, कैद, खाना नहीं, बंद कर, बंद रख, भूखा`,
    ],
    [
      `${HUSBAND}, saas, sasur, ससुर, सास`,
      CHILD,
      `ghar se nikal, kicked me out, kicked out, throw me out, throw out, throw us out, घर से निकाल`,
    ],
    [`${HUSBAND}, ${IN_LAWS}`, `${INTOXICATION}, ${THREAT}, jaan se marne, जान से मारने`],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${JEWELLERY}, abort, abortion, bacha gira, belongings, certificates, garbhpat, girl child,
        saman, गर्भपात, बच्चा गिरा, सामान`,
    ],
    [`${HUSBAND}, ${IN_LAWS}`, DEMAND, `${JEWELLERY}, ${MONEY}, ${VEHICLE}, gifts`],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${OBSTRUCTION}, ${SEXUAL_MISCONDUCT}, afraid, baat nahi kar, checks phone, control, doubt,
        force, isolates, ja nahi de, jabardasti, kaam karaya, kar nahi de, monitors, nahi ja de,
        nahi kar de, naukrani, not allowing, scared, servant, shak, spying, suspects, tracks,
        unnatural, कर नहीं दे, काम कराया, जबरदस्ती, जा नहीं दे, नहीं कर दे, नहीं जा दे, नौकरानी,
        बात नहीं कर, शक`,
    ],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `chheen, keep, le, snatch, take, छीन, ले`,
      `${PAY}, atm, documents, phone, फोन`,
    ],
    [
      RELATIVE,
      `${BEATING}, ${HARASSMENT}`,
      `${RELATIVE}, daily, everyday, ghar, home, me, mujhe, roz, us, घर, मुझे, रोज`,
    ],
    [
      `bahu, beta, daughter in law, son, बहू, बेटा`,
      `${BEATING}, ${EXPULSION}, ${HARASSMENT}`,
      `food, ghar, home, house, khana, old, senior citizen, खाना, घर`,
    ],
    [
      `${HUSBAND}, ${MARRIAGE}, he`,
      `beat me, burn me, choked, hit me, hurt me, kill me, raised hand, slap me`,
    ],
    [
      `abbu, baap, dad, daddy, father, papa, pita, pitaji, stepfather, पापा, पिता, पिताजी, बाप`,
      `amma, ammi, maa, mom, mother, mum, mummy, मम्मी, माँ, माता`,
      `${BEATING}, ${HARASSMENT}`,
    ],
    [
      `${WIFE}, bahu, bhabhi, daughter in law, sister in law, बहू, भाभी`,
      `${FALSE_CASE}, case, complaint, fir, केस`,
      `family members, ghar wale, gharwale, parents, parivar, whole family, घरवाले, परिवार`,
    ],
    [`${WIFE}, bahu, bhabhi, daughter in law, sister in law, बहू, भाभी`, FALSE_CASE],
    [
      `${ELDER}, admi, he, mard, आदमी, मर्द`,
      INTOXICATION,
      `
        ${BEATING}, ${HARASSMENT}, ${THREAT}, afraid, breaks things, gali galoj, hide, hungama,
        scared, tod fod, तोड़ फोड़, हंगामा`,
    ],
    [
      `he`,
      `${OBSTRUCTION}, checks phone, controls`,
      `friends, go out, meet, parents, study, talk, work`,
    ],
    [`${HUSBAND}, ${IN_LAWS}, he`, `break, fractured, phod, tod, तोड़, फोड़`, BODY_PART],
    [`aadmi, mard, आदमी, मर्द`, BEATING, `aaye din, daily, roz, rozana, आए दिन, रोज, रोजाना`],
    [
      `${ELDER}, bhai, brother, family, ghar wale, gharwale, घर वाले, घरवाले, भाई`,
      `
        band rakh, beat me, confined, hit me, house arrest, kaid, locked me, not letting me out,
        slap me, कैद, बंद रख`,
    ],
    [`he, wo, वह, वो`, EXPULSION, `${THREAT}, me, mujhe, says, मुझे`],
    [
      `
        baby girl, bacha nahi, banjh, beta nahi, beti ho, beti paida, childless, girl child,
        giving birth, infertile, ladka nahi, ladki ho, ladki paida, no child, बच्चा नहीं, बांझ,
        बेटा नहीं, बेटी पैदा, बेटी हो, लड़का नहीं, लड़की पैदा, लड़की हो`,
      `${BEATING}, ${EXPULSION}, ${HARASSMENT}`,
    ],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `from father, from parents, ghar se la, maike, mayke, pihar, पीहर, मायके`,
      `${JEWELLERY}, ${MONEY}, ${VEHICLE}`,
    ],
    [`${HUSBAND}, ${IN_LAWS}`, WEAPON],
  ],
};
