import { rtiAppeal, rtiApplication } from '../forms/right-to-information.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const rightToInformationGuide: GuideDefinition = {
  title: 'Using RTI to get answers from a government office',
  practiceArea: 'right-to-information',
  tags: ['Government'],
  forms: [rtiApplication, rtiAppeal],
  sectionLinks: linkSections('rightToInformation', ['6', '7', '8', '19', '20', '24', '27']),
  bodyMarkdown: `
Any citizen can ask a public authority for its records under the Right to Information Act. You need not give a reason, and the office must answer within 30 days.

## First steps

1. Work out which office holds the record, and whether it belongs to the central or the state government.
2. Write to its **Public Information Officer** in English, Hindi or the official language of the area (section 6).
3. Ask for records, not opinions. "Give me a copy of the file notes on my application of 3 March" works better than "Why is my work not done?"
4. Pay the fee, and keep a copy of the application with proof of delivery.

## Fees

At central authorities, the application costs **₹10** and copies cost **₹2** a page. Keep the application within about 500 words. People below the poverty line pay neither fee if they attach their certificate. If the office misses its time limit, the information is free (section 7).

## Time limits

- **30 days** for the reply, or **48 hours** if someone's life or liberty is at stake. No reply counts as a refusal (section 7).
- **5 days** for an office to pass your application to the right one.
- **30 days** for your first appeal, from the reply or from the day it was due. It goes to a senior officer of the same authority, who has 30 days to decide, or at most 45 days (section 19).
- **90 days** for your second appeal, from the day the decision on the first appeal was due or the day you received it. It goes to the Central or State Information Commission (section 19).

The Commission can fine an officer who delays without reasonable cause ₹250 a day, up to ₹25,000 (section 20).

## What can be refused

Some information is exempt, such as personal information and information that would harm national security (section 8). Listed intelligence and security organisations are mostly outside the Act (section 24).

## Documents to bring

For an appeal, you need:

- Your application, with proof of the fee and of delivery
- The reply, if there was one
- For a second appeal, your first appeal and the order on it

## Where state law differs

Each state sets its own fees and may have its own form (section 27). Check them before you write to a state office.
`,
};
