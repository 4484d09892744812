import { COLLISION, DEMAND, MARRIAGE } from '../concepts/actions.js';
import { HUSBAND, IN_LAWS, RELATIVE, SPOUSE_OR_IN_LAWS, WIFE } from '../concepts/people.js';
import { JEWELLERY, MONEY, PAY, VEHICLE } from '../concepts/things.js';
import {
  BEATING,
  EXPULSION,
  FALSE_CASE,
  HARASSMENT,
  SEXUAL_MISCONDUCT,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const DOMESTIC_VIOLENCE_TERMS: WeightedTerms = {
  decisive: `
    304b, 498, 498a, 498ए, 85 bns, abusive father, abusive husband, abusive marriage,
    abusive parents, abusive relationship, bhrun hatya, bns 85, caw cell, dahej, dahej pratadna,
    domestic abuse, domestic violence, dowry, dowry death, dowry demand, dowry harassment, dv act,
    dv case, dva, dvc, elder abuse, female foeticide, gharelu hinsa, istridhan, mahila ayog,
    mahila thana, marital rape, matrimonial home, nari niketan, ncw, one stop centre,
    protection officer, protection order, pwdva, residence order, sakhi centre, section 12 dv,
    sex determination, shared household, shelter home, stree dhan, streedhan, stridhan,
    wife beating, women cell, women commission, womens cell, घरेलू हिंसा, दहेज, परिवार परामर्श,
    भ्रूण हत्या, महिला आयोग, महिला उत्पीड़न, महिला थाना, स्त्री धन, स्त्रीधन`,
  strong: `
    dv, in laws, inlaws, sasural, sasural wale, sasuralwale, ससुराल, ससुराल वाले, ससुरालवाले`,
  moderate: `
    controlling, cruelty, emotional abuse, gaslighting, jethani, mahila helpline, marital abuse,
    mental torture, mentally torturing, mother in law, nanad, narcissist, physical abuse,
    pratadit, saas, sasur, starved, taane, taunt, toxic family, toxic parents, verbal abuse,
    violence, जेठानी, ताने, ननद, प्रताड़ना, प्रताड़ित, महिला हेल्पलाइन, ससुर, सास, हिंसा`,
  weak: `
    ${BEATING}, ${HARASSMENT}, ${IN_LAWS}, alcoholic, bhabhi, daru, drunk, false, husband, pati,
    sharab, दारू, पति, भाभी, शराब`,
  contrary: COLLISION,
  situations: [
    [
      `${MARRIAGE}, ${SPOUSE_OR_IN_LAWS}, live in, live in partner, live with, love marriage`,
      `${BEATING}, jala, kill me, maarpeet, marpit, poison, zeher, जला, जहर, मारपीट`,
    ],
    [
      `${SPOUSE_OR_IN_LAWS}, live in partner`,
      `${BEATING}, ${HARASSMENT}, maarpeet, marpit, मारपीट`,
    ],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${EXPULSION}, band rakh, bhukha, confined, isolate, kaid, khana nahi, locked, no food,
        not allowed, not giving food, send me home, starve, कैद, खाना नहीं, बंद कर, बंद रख, भूखा`,
    ],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${THREAT}, alcoholic, daru, drinks, drunk, jaan se marne, nasha, sharab, जान से मारने,
        दारू, नशा, शराब`,
    ],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `${JEWELLERY}, abort, abortion, belongings, garbhpat, girl child, गर्भपात`,
    ],
    [`${HUSBAND}, ${IN_LAWS}`, DEMAND, `${JEWELLERY}, ${MONEY}, ${VEHICLE}, gifts`],
    [
      `${HUSBAND}, ${IN_LAWS}`,
      `
        ${SEXUAL_MISCONDUCT}, afraid, control, doubt, force, ja nahi de, jabardasti, kar nahi de,
        nahi ja de, nahi kar de, not allowing, not let, scared, servant, shak, suspects,
        unnatural, कर नहीं दे, जबरदस्ती, जा नहीं दे, नहीं कर दे, नहीं जा दे, नौकरानी, शक`,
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
      `${BEATING}, ${EXPULSION}, ${HARASSMENT}`,
      `
        baby girl, banjh, beti hone, beti paida, childless, girl child, giving birth, infertile,
        ladki hone, no child, बांझ, बेटी पैदा, बेटी होने, लड़की होने`,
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
      `baap, dad, father, papa, pita, पापा, पिता, बाप`,
      `maa, mom, mother, mummy, मम्मी, माँ`,
      `${BEATING}, ${HARASSMENT}`,
    ],
    [
      `${WIFE}, bahu, bhabhi, daughter in law, sister in law, बहू, भाभी`,
      `${FALSE_CASE}, case, complaint, fir, केस`,
      `family members, ghar wale, gharwale, parents, parivar, whole family, घरवाले, परिवार`,
    ],
    [`${WIFE}, bahu, bhabhi, daughter in law, sister in law, बहू, भाभी`, FALSE_CASE],
  ],
};
