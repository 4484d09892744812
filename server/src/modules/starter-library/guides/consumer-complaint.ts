import { consumerComplaint } from '../forms/complaints.js';
import { affidavit } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const consumerComplaintGuide: GuideDefinition = {
  title: 'Faulty goods or poor service: making a consumer complaint',
  practiceArea: 'consumer',
  tags: ['Consumer', 'Money'],
  forms: [consumerComplaint, affidavit],
  sectionLinks: linkSections('consumer', ['2', '34', '35', '39', '41', '69']),
  bodyMarkdown: `
If something you paid for is defective, or a service was not what was promised, a Consumer Commission can order a repair, a replacement, a refund and compensation. You can file the case yourself.

The Consumer Protection Act covers purchases in shops and online. It does not cover purchases for resale or a commercial purpose, except goods that you use to earn your living by self-employment (section 2).

## First steps

1. Complain to the seller in writing. Say what is wrong and what you want, and keep the complaint number.
2. Keep the product, its packing and the bill. Photograph the fault.
3. If nothing is done, send a last letter with a date for the reply.
4. File a complaint, on paper or online (section 35). You can file in the district where **you** live or work (section 34).

## Which commission

It depends on the price that you paid, not on the compensation that you ask for.

- Up to **₹50 lakh**: the District Commission
- Above that, up to **₹2 crore**: the State Commission
- Above ₹2 crore: the National Commission

These amounts come from rules made in 2021. The Act itself still shows higher ones. Under rules made in 2020, there is no filing fee if you paid up to ₹5 lakh. Rules can change, so confirm both when you file.

The orders that a commission can make are listed in section 39.

## Time limits

- **2 years** from the day the problem arose to file the complaint (section 69). Do not count on reminders to extend it.
- **45 days** from a District Commission's order to appeal to the State Commission (section 41).

A commission can excuse a delay if you show sufficient cause.

## Documents to bring

- The bill and proof of payment
- The warranty card, terms or advertisement that you relied on
- Photographs, service reports or job sheets
- Your complaints and the replies

## Where state law differs

The Act and these amounts are the same across India. Ask your commission how many copies it needs and which languages it accepts.
`,
};
