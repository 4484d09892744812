import { vakalatnama } from '../forms/court.js';
import { chequeNotice } from '../forms/notices.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const bouncedChequeGuide: GuideDefinition = {
  title: 'A cheque has bounced: what to do, and by when',
  practiceArea: 'cheque-dishonour',
  tags: ['Money'],
  forms: [chequeNotice, vakalatnama],
  sectionLinks: linkSections('negotiableInstruments', ['138', '139', '142', '143A', '147']),
  bodyMarkdown: `
If a cheque given to repay a debt bounces for lack of funds, you can take the person who signed it to a criminal court. You must first send a notice within 30 days.

## First steps

1. Collect the cheque and the **return memo** from your bank. Note the day you were told that it had bounced.
2. Send a written notice that demands the exact amount of the cheque. Keep the postal receipt and the tracking report.
3. Wait 15 days from the day the notice is received. If you are paid in that time, there is no offence.
4. If you are not paid, file a written complaint before the Magistrate. If you deposited the cheque in your account, go to the court for the area of your own bank branch (section 142).

## Time limits

- **3 months** from the date on the cheque to present it to the bank. The Reserve Bank of India sets this period.
- **30 days** from hearing of the bounce to send the notice (section 138 of the Negotiable Instruments Act).
- **15 days** from receiving the notice for the other side to pay.
- **1 month** after those 15 days end to file the complaint (section 142). The court can excuse a late complaint if you show sufficient cause.

## Documents to bring

- The original cheque and the return memo
- Your notice, the postal receipt, the tracking report and any reply
- Proof of the debt: an agreement, invoice, bank statement or messages

## What the court can do

The punishment is up to two years in prison, a fine of up to twice the amount of the cheque, or both. During the trial, the court may order up to 20% of the amount as interim compensation (section 143A). The two sides can settle the case (section 147).

## If you received the notice

Paying within 15 days ends the matter. If you do not owe the money, reply in writing and keep your proof. The court presumes that a cheque was given for a debt unless you show otherwise (section 139).

## Where state law differs

These time limits are the same across India. Court fees and filing practice differ by state.
`,
};
