import { policeComplaint } from '../forms/complaints.js';
import { legalAidApplication } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const domesticViolenceGuide: GuideDefinition = {
  title: 'Domestic violence: getting safe and getting protection',
  practiceArea: 'domestic-violence',
  tags: ['Family', 'Safety'],
  forms: [policeComplaint, legalAidApplication],
  sectionLinks: [
    ...linkSections('domesticViolence', [
      '3',
      '9',
      '12',
      '17',
      '18',
      '19',
      '20',
      '21',
      '22',
      '23',
      '27',
      '29',
      '31',
    ]),
    ...linkSections('bns', ['85']),
    ...linkSections('legalServices', ['12']),
  ],
  bodyMarkdown: `
If you are in danger now, call [112](tel:112). The women's helpline is [181](tel:181). A court can order the abuse to stop, protect your right to stay at home, and make the abuser pay your expenses.

The Protection of Women from Domestic Violence Act covers physical, sexual, verbal, emotional and economic abuse, and harassment for dowry (section 3). It protects a woman from a husband, a partner in a relationship like marriage, or a relative with whom she lives or has lived.

## First steps

1. Go somewhere safe if you can, and tell someone you trust. If the abuser checks your phone, sign out of this app after reading.
2. See a doctor for any injury. Say how it happened, and keep the record.
3. Contact your district's **Protection Officer** or the police. The officer must record the incident and help you get shelter, a medical examination and legal aid (section 9).
4. Apply to the Magistrate yourself, or let the officer or anyone else apply for you (section 12). You can apply where you are staying now, even temporarily (section 27).

Every woman is eligible for free legal aid, whatever her income. Call [15100](tel:15100).

## What the court can order

- That the violence and contact stop (section 18)
- That you stay in the shared home, even if you do not own it (section 17 and section 19)
- Maintenance, medical costs and lost earnings (section 20)
- Temporary custody of your children (section 21), and compensation (section 22)
- Urgent orders before the other side is heard (section 23)

Breaking a protection order is a crime (section 31). Cruelty by a husband or his relatives is also a crime, under section 85 of the Bharatiya Nyaya Sanhita.

## Time limits

- The first hearing should ordinarily be within **3 days** of your application.
- The court must try to decide within **60 days** of the first hearing. It often takes longer, so ask for an interim order.
- **30 days** to appeal to the Sessions Court, from the day the order is served (section 29).

## Documents to bring

Do not put yourself at risk to collect these. You can apply without them.

- Your identity papers and your children's
- Medical records, photographs, messages and earlier complaints
- Anything that shows you lived in the home, and a list of your jewellery and belongings

## Where state law differs

The Act applies across India. Each state appoints its own Protection Officers, so the office to visit differs. The helpline can tell you where to go.
`,
};
