import { affidavit } from '../forms/court.js';
import { simpleWill } from '../forms/home-and-family.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const inheritanceGuide: GuideDefinition = {
  title: 'Inheritance: who gets what, with or without a will',
  practiceArea: 'wills-succession',
  tags: ['Family', 'Home'],
  forms: [simpleWill, affidavit],
  sectionLinks: [
    ...linkSections('hinduSuccession', ['6', '8', '10', '15', '30']),
    ...linkSections('indianSuccession', ['63', '372']),
  ],
  bodyMarkdown: `
When someone dies, a valid will decides who gets their property. If there is no will, the law of their community decides, and for Hindus it gives daughters the same share as sons.

## First steps

1. Get several copies of the death certificate.
2. Look for a will. List the property, accounts, nominees and debts.
3. Draw a family tree that shows every heir, including married daughters.
4. Ask each bank or office what it needs. For deposits and shares, it may ask for a **succession certificate** from the District Judge (section 372 of the Indian Succession Act).
5. Apply to have the land or municipal records changed.

Take advice before you sign a release deed or a "no objection" letter. It can give away your share.

## If there is no will

The Hindu Succession Act covers Hindus, Buddhists, Jains and Sikhs.

- A man's **widow, mother, sons and daughters** each take an equal share. The family of a child who died before him shares that child's part (section 8 and section 10).
- A woman's property goes first to her **children and husband**. If she has no children, property that she inherited follows special rules (section 15).
- In joint family property under Mitakshara law, a daughter has the same right by birth as a son. Partitions and transfers made before 20 December 2004 are not affected (section 6).

Muslims follow Muslim personal law. Christians and Parsis follow the Indian Succession Act. The Hindu Succession Act does not ordinarily apply to Scheduled Tribes.

## If there is a will

A Hindu can leave their own property, and their share of joint family property, by will (section 30). The will must be signed by its maker and by at least **two witnesses** (section 63 of the Indian Succession Act). Ask an advocate whether you need the court to certify it.

## Time limits

Under the Limitation Act, you have:

- **12 years** to claim a share of joint family property, from the day you learn that you have been excluded
- **12 years** to sue for possession of land or a house, from the day the other person's possession becomes adverse to you

The time to challenge a deed or a will can be much shorter, so ask as soon as you learn of one.

## Documents to bring

- The death certificate, and the will if there is one
- Each heir's identity papers and proof of relationship
- Title deeds, land records, passbooks and share statements

## Free legal aid

Every woman and child is eligible, whatever their income. Call [15100](tel:15100).

## Where state law differs

Some states, including Goa and Uttarakhand, have their own succession rules, and others have passed a civil code. Ask whether one is in force in your state, because it can replace the rules above. State land laws can change who inherits farm land, and court fees differ by state.
`,
};
