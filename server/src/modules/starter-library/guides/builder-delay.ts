import { consumerComplaint } from '../forms/complaints.js';
import { vakalatnama } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const builderDelayGuide: GuideDefinition = {
  title: 'The builder has delayed your flat',
  practiceArea: 'real-estate',
  tags: ['Home', 'Consumer'],
  forms: [consumerComplaint, vakalatnama],
  sectionLinks: [
    ...linkSections('realEstate', ['3', '13', '14', '18', '31', '40', '44', '79', '88']),
    ...linkSections('consumer', ['69']),
  ],
  bodyMarkdown: `
If the builder misses the possession date in your agreement, you can leave and claim your money back with interest, or stay and claim interest for every month of delay.

That choice comes from section 18 of the Real Estate (Regulation and Development) Act, known as RERA.

## First steps

1. Find the possession date, and any grace period, in your agreement for sale.
2. Look up the project on your state's RERA website. Save its registration number and completion date.
3. Decide whether to leave or stay, and tell the builder in writing. Take advice before you sign a new date or stop your payments.
4. File a complaint with your state's Real Estate Regulatory Authority (section 31). An association of buyers can also file one.
5. If the builder ignores the order, ask the authority to recover the money as arrears of land revenue (section 40).

A Consumer Commission is another route, because RERA adds to other laws (section 88). Go to the District Commission only if you paid up to **₹50 lakh**. Under rules made in 2021, the State Commission takes cases above that, up to **₹2 crore**, and the National Commission takes larger ones.

A civil court cannot hear matters that the authority can decide (section 79).

## Other rights

A builder cannot take more than **10%** of the price before signing and registering an agreement for sale (section 13).

## Time limits

- **60 days** from receiving the authority's order to appeal to the Appellate Tribunal (section 44).
- **2 years** from the day the problem arose for a consumer complaint (section 69 of the Consumer Protection Act).
- **5 years** from possession to report a defect in structure or workmanship. The builder must repair it free within **30 days** (section 14).

## Documents to bring

- The allotment letter and the agreement for sale
- Every receipt, and your home loan statement
- The brochure, and the builder's letters about dates
- Recent photographs of the site

## Where state law differs

Each state sets its own interest rate, complaint form and fee. Small projects, of up to 500 square metres or eight apartments, may be exempt from registration, and a state can lower those limits (section 3).
`,
};
