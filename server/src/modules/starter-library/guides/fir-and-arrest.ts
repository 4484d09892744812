import { policeComplaint } from '../forms/complaints.js';
import { legalAidApplication } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const firAndArrestGuide: GuideDefinition = {
  title: 'Filing an FIR, and your rights on arrest',
  practiceArea: 'criminal',
  tags: ['Police', 'Safety'],
  forms: [policeComplaint, legalAidApplication],
  sectionLinks: linkSections('bnss', [
    '173',
    '174',
    '175',
    '35',
    '38',
    '43',
    '47',
    '48',
    '53',
    '58',
    '531',
  ]),
  bodyMarkdown: `
An FIR (First Information Report) starts a police investigation. For a cognizable offence, one for which the police can arrest without a warrant, you can report at any police station, wherever it happened.

The sections here are from the Bharatiya Nagarik Suraksha Sanhita. Cases that were already pending on 1 July 2024 continue under the old Code of Criminal Procedure (section 531).

## First steps

1. Tell the officer in charge what happened, in speech or in writing. Read the record, or have it read to you, before you sign it.
2. Ask for your copy. It must be given at once and **free of cost** (section 173).
3. If the police refuse, post your complaint to the Superintendent of Police, and keep the receipt.
4. If that fails too, apply to the Magistrate with an affidavit. The Magistrate can order an investigation (section 175).

A woman's report of a sexual offence against her must be recorded by a woman officer. For a non-cognizable offence, the police make an entry and refer you to the Magistrate (section 174).

## If you or a relative are arrested

- The police must state the grounds of arrest, and say so if the offence is bailable (section 47).
- They must tell a relative or friend where the person is held (section 48).
- The person may meet an advocate during questioning, though not throughout it (section 38).
- A doctor must examine the person soon after the arrest (section 53).
- A woman cannot be arrested between sunset and sunrise, except in exceptional circumstances and with a Magistrate's prior permission (section 43).

If the police send a **notice to appear**, obey it. While you do, they cannot arrest you for that offence without recording their reasons (section 35).

## Time limits

- **24 hours** to bring an arrested person before a Magistrate, not counting the journey (section 58, and Article 22 of the Constitution).
- **3 days** to sign a report that you sent electronically.
- **14 days** for a preliminary enquiry, which the police may hold first if the offence carries three years or more but less than seven (section 173).

Report as soon as you can, and explain any delay.

## Documents to bring

- Two copies of your complaint, with dates, places, names and witnesses
- Medical records, photographs, messages or bills
- After an arrest: the FIR number, the police station and any notice

## Where state law differs

States can amend criminal procedure, and each decides which reports its police accept online.
`,
};
