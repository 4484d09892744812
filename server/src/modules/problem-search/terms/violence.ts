import {
  BEATING,
  CHILD,
  NEIGHBOUR,
  POLICE,
  RELATIVE,
  ROMANTIC_PARTNER,
  SPOUSE_OR_IN_LAWS,
  THREAT,
} from './concepts.js';
import type { TermsByTopic } from './types.js';

const HOUSEHOLD_MEMBER = `${SPOUSE_OR_IN_LAWS}, ${RELATIVE}, ${CHILD}, ${ROMANTIC_PARTNER}`;

export const VIOLENCE_TERMS = {
  violence: {
    decisive: `
      domestic violence, domestic abuse, violence, violent, physical abuse, sexual abuse,
      sexually abused, child abuse, elder abuse, abusive husband, abusive marriage, abusive father,
      abusive parents, abusive relationship, wife beating, beat, beaten, thrashed, slap, strangle,
      stabbed, assault, sexual assault, rape, marital rape, molest, molestation, acid attack,
      kidnap, abduction, trafficking, stalking, death threat, kill me, burn me, life in danger,
      honour killing, forced marriage, dowry death, suicide, gharelu hinsa, marpit, maarpeet,
      mar pit, pitai, balatkar, apharan, chedchad, jaan se marne, jaan khatra, aatmhatya,
      घरेलू हिंसा, हिंसा, मारपीट, पिटाई, बलात्कार, दुष्कर्म, रेप, अपहरण, छेड़छाड़, जान से मारने,
      जान खतरा, आत्महत्या, तेजाब`,
    situations: [
      [
        `
          ${HOUSEHOLD_MEMBER}, ${NEIGHBOUR}, ${POLICE}, goons, landlord, mujhe, he, she, they, usne,
          मुझे, उसने`,
        BEATING,
      ],
      [
        HOUSEHOLD_MEMBER,
        `
          abuse, abusive, torture, mental torture, locked me, hurt, unsafe, not safe, scared,
          afraid, pratadit, jalane, प्रताड़ित, जलाने, टॉर्चर`,
      ],
      [`dowry, dahej, दहेज`, `${THREAT}, harass, torture, demand, tang, pareshan, तंग, परेशान`],
      [THREAT, `kill, murder, knife, gun, acid, life, harm, jaan, marne, जान, मारने`],
    ],
  },
} satisfies TermsByTopic;
