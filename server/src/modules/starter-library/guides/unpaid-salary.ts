import { legalAidApplication } from '../forms/court.js';
import { salaryNotice } from '../forms/notices.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const unpaidSalaryGuide: GuideDefinition = {
  title: 'Your salary has not been paid',
  practiceArea: 'labour-employment',
  tags: ['Work', 'Money'],
  forms: [salaryNotice, legalAidApplication],
  sectionLinks: [...linkSections('wages', ['17', '45']), ...linkSections('limitation', ['18'])],
  bodyMarkdown: `
Your employer must pay wages on time, and must pay what is left soon after you go. If not, you can claim them through the labour department without filing a civil suit.

The Code on Wages has applied since 21 November 2025. Wages that fell due earlier may come under the older laws, which had shorter time limits, so ask about those at once.

## First steps

1. List what is unpaid, month by month.
2. Save your own appointment letter, wage slips and attendance record while you can still reach them.
3. Ask the employer in writing, then send a notice with a last date for payment.
4. If you are still not paid, go to the labour office for the area where you worked. Ask how to file a claim under section 45 of the Code on Wages. A registered trade union can file it for you.

Do not sign a "full and final" receipt for money that you have not received.

## Time limits

- Monthly wages are due by the **7th** of the next month (section 17).
- If you resign or are dismissed, your wages are due within **2 working days**. The government can set another period.
- **3 years** from the day the claim arose to file it under section 45. The authority can excuse a delay for sufficient cause.
- **3 years** from the day the wages fell due for a civil suit. A signed admission of the debt within that time starts the period again (section 18 of the Limitation Act).

Provident fund, gratuity and a challenge to a dismissal each have a separate procedure and time limit.

## Documents to bring

- The appointment letter or contract, and your identity card from work
- Wage slips, and bank statements that show the last payment
- Attendance records, duty rosters or work messages
- Your resignation or termination letter
- If nothing was in writing: the names of people who worked with you

## Where state law differs

States make their own rules under the Code, name the officer who hears claims, and fix minimum wages. Your state's law on shops and establishments may give you another remedy. Government employees follow their service rules.
`,
};
