import { affidavit, legalAidApplication, vakalatnama } from '../forms/court.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const bailGuide: GuideDefinition = {
  title: 'Bail: the kinds, and how to apply',
  practiceArea: 'criminal',
  tags: ['Police'],
  forms: [vakalatnama, legalAidApplication, affidavit],
  sectionLinks: [
    ...linkSections('bnss', ['478', '479', '480', '482', '483', '485', '187']),
    ...linkSections('legalServices', ['12']),
  ],
  bodyMarkdown: `
Bail is release from custody on a promise to attend the case. It is a right if the offence is bailable. For other offences, the court decides.

The sections here are from the Bharatiya Nagarik Suraksha Sanhita.

## First steps

1. Get the FIR number, the police station and the sections named in the FIR. They decide whether the offence is bailable.
2. Note the date of arrest and the date of the first remand order.
3. Contact an advocate. Anyone in custody is eligible for free legal aid (section 12 of the Legal Services Authorities Act). Tell the Magistrate, or call [15100](tel:15100).
4. Find sureties: people who will promise the court that the accused will attend (section 485).

## The kinds of bail

- **Bailable offence** (section 478). The police or the court must grant bail. A person too poor to find a surety must be released on their own bond.
- **Non-bailable offence** (section 480). The court may grant bail, with conditions. If the Magistrate refuses, you can apply to the Sessions Court or the High Court (section 483).
- **Anticipatory bail** (section 482). If you fear arrest for a non-bailable offence, apply to the Sessions Court or the High Court before it happens. It is not available for certain offences, including the gravest sexual offences against girls.

## Time limits

- **60 days** in custody with the investigation unfinished gives a right to bail. The period is **90 days** if the offence is punishable with death, life imprisonment, or ten years or more (section 187). Apply as soon as the period ends, before the charge sheet is filed.
- **1 week** in custody for a bailable offence, unable to give bail, is enough for the person to be treated as too poor to give it.
- An undertrial who has spent **half** of the maximum sentence in custody should be released, and a first-time offender after **one third** (section 479). This does not cover offences punishable with death or life imprisonment, or a person facing more than one offence or case. The court can also refuse for recorded reasons.

## Documents to bring

- The FIR, the remand order and any earlier bail order
- Identity and address proof of the accused and of each surety
- Proof of each surety's income or property
- Medical papers, if health is a ground

After release, attend every hearing and keep every condition, or the bail can be cancelled.

## Where state law differs

Special laws, such as those on drugs and terrorism, and some state laws make bail harder or set longer periods. What courts accept from a surety differs from place to place.
`,
};
