import { affidavit, legalAidApplication, vakalatnama } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const divorceAndMaintenanceGuide: GuideDefinition = {
  title: 'Divorce and maintenance: the routes and how long they take',
  practiceArea: 'family',
  tags: ['Family'],
  forms: [legalAidApplication, affidavit, vakalatnama],
  sectionLinks: [
    ...linkSections('hinduMarriage', ['13', '13B', '14', '19', '24', '25', '26', '28']),
    ...linkSections('familyCourts', ['19']),
    ...linkSections('bnss', ['144']),
  ],
  bodyMarkdown: `
A marriage can end by agreement or through a contested case. You can ask for maintenance without asking for a divorce.

The divorce rules here come from the Hindu Marriage Act, which also covers Buddhists, Jains and Sikhs. Muslim, Christian and Parsi marriages, and marriages under the Special Marriage Act, have their own rules.

## First steps

1. If you are in danger, call [112](tel:112) or the women's helpline [181](tel:181) before anything else.
2. Copy your identity, marriage and financial papers, and keep them somewhere safe.
3. Find out whether you both agree. If so, put the terms on money, belongings and children in writing.
4. Choose the court: where you married, where you last lived together, or where the other spouse lives. A wife can also file where she now lives (section 19).

## The two routes

- **Mutual consent** (section 13B). You file together after living separately for at least one year.
- **Contested divorce** (section 13). One spouse proves a ground, such as cruelty, adultery, or desertion for at least two years.

## Maintenance and children

Either spouse who lacks enough income can ask for support and costs during the case (section 24). The court can also order permanent alimony (section 25), and decides the custody and support of children (section 26).

Separately, a wife, child or parent who cannot support themselves can ask a Magistrate for monthly maintenance under section 144 of the Bharatiya Nagarik Suraksha Sanhita. This includes a divorced wife who has not remarried.

## Time limits

- **1 year** from the wedding before you can file for divorce, except in cases of exceptional hardship or depravity (section 14).
- **6 to 18 months** after a mutual consent petition for the second motion. Ask your advocate whether the court can waive the wait.
- **30 days** from a Family Court's judgment to appeal (section 19 of the Family Courts Act). The period is 90 days under section 28 of the Hindu Marriage Act, but do not count on it unless your advocate confirms that it applies.
- **1 year** from the day a payment falls due to ask the Magistrate to recover it (section 144).

## Documents to bring

- The marriage certificate, or the invitation and photographs
- Proof of both addresses, and the children's birth certificates
- Salary slips, bank statements and tax returns of both spouses, if you have them
- Papers of any earlier complaint or case

## Free legal aid

Every woman and child is eligible, whatever their income. Call [15100](tel:15100).

## Where state law differs

Some states, including Goa and Uttarakhand, have their own civil codes for marriage and divorce, and others have passed one. Ask whether such a code is in force in your state, because it can replace the rules above.
`,
};
