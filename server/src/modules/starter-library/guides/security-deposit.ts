import { rentAgreement } from '../forms/home-and-family.js';
import { depositNotice } from '../forms/notices.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const securityDepositGuide: GuideDefinition = {
  title: 'Your landlord has kept the security deposit',
  practiceArea: 'rent-tenancy',
  tags: ['Home', 'Money'],
  forms: [depositNotice, rentAgreement],
  sectionLinks: [
    ...linkSections('transferOfProperty', ['106', '108']),
    ...linkSections('limitation', ['18']),
  ],
  bodyMarkdown: `
A security deposit is still your money. Your agreement decides what the landlord may deduct, usually unpaid rent, unpaid bills and damage. You can claim the rest back.

## First steps

1. Read what the agreement says about the notice period, any lock-in, painting charges and the date of refund.
2. Ask in writing for the deposit, and for a list of any deductions with bills.
3. If that fails, send a notice by post with a last date for payment. Keep the receipt.
4. If you are still not paid, you can sue for the money, or apply to the rent authority where your state has one. Your District Legal Services Authority may help you settle first.

If you have not moved out yet, photograph every room and meter on the last day, and get a signed note when you return the keys.

## What can be deducted

Unless your agreement or local law says otherwise, you must return the home in the condition in which you got it, apart from **reasonable wear and tear** (section 108 of the Transfer of Property Act). Faded paint is usually wear and tear. A broken basin is not.

## Time limits

- **3 years** to sue for the deposit under the Limitation Act, counted from the day it should have been returned.
- If the landlord admits the debt in a signed writing before that time ends, the 3 years start again (section 18 of the Limitation Act). Your own reminders do not extend it.
- **15 days'** written notice ends a month-to-month tenancy, unless the agreement or local law sets another period (section 106 of the Transfer of Property Act).

## Documents to bring

- The rent agreement and proof that you paid the deposit
- Rent receipts and the last electricity and water bills
- Your notice to leave, and proof of the day you returned the keys
- Photographs from moving in and moving out, and your messages

## Where state law differs

Rent law is made by each state. Yours may limit the deposit, require the agreement to be registered, or send disputes to a rent court with its own time limits. Ask which law covers your home before you file.
`,
};
