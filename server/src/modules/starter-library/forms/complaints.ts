import { CONTACT_LABELS, createSignatureBlock } from './shared-blocks.js';
import type { FormDefinition } from './types.js';

const category = 'Complaints';

export const consumerComplaint: FormDefinition = {
  title: 'Consumer complaint',
  category,
  description:
    'Template of a complaint about defective goods or poor service. File it within two years: in the District Commission if you paid up to ₹50 lakh, the State Commission up to ₹2 crore, and the National Commission above that.',
  practiceAreas: ['consumer', 'insurance', 'medical-negligence', 'real-estate'],
  blocks: [
    { kind: 'title', text: 'Consumer complaint' },
    { kind: 'centered', text: 'Under section 35, 47 or 58 of the Consumer Protection Act, 2019' },
    { kind: 'heading', text: 'Before the Consumer Disputes Redressal Commission (tick one)' },
    {
      kind: 'checklist',
      items: [
        'District Commission: I paid up to Rs. 50 lakh',
        'State Commission: I paid more than Rs. 50 lakh, up to Rs. 2 crore',
        'National Commission: I paid more than Rs. 2 crore',
      ],
    },
    { kind: 'fields', labels: ['District or state', 'Complaint no. (office use)'] },
    { kind: 'heading', text: 'Complainant' },
    { kind: 'fields', labels: CONTACT_LABELS },
    { kind: 'heading', text: 'Opposite party (seller, manufacturer or service provider)' },
    { kind: 'fields', labels: CONTACT_LABELS },
    { kind: 'heading', text: 'The purchase' },
    {
      kind: 'fields',
      labels: ['Goods or service', 'Invoice number and date', 'Amount paid (Rs.)'],
    },
    { kind: 'heading', text: 'The defect, deficiency or unfair practice, in order of date' },
    { kind: 'lines', lineCount: 6 },
    { kind: 'heading', text: 'Jurisdiction and limitation', startsPage: true },
    {
      kind: 'clauses',
      items: [
        'I am a consumer under section 2(7) of the Act. I did not obtain the goods or service for resale or for a commercial purpose.',
        'I complained to the opposite party on [date], and the matter has not been put right.',
        'The amount paid is within the limit of this Commission. I live or work, or the opposite party carries on business, or the cause of action arose, within its jurisdiction.',
        'The cause of action arose on [date], and this complaint is filed within the two years allowed by section 69.',
        'I have filed no other case on the same facts.',
      ],
    },
    { kind: 'heading', text: 'I ask that the opposite party be directed (tick all that apply)' },
    {
      kind: 'checklist',
      items: [
        'To remove the defect or deficiency, or to replace the goods',
        'To refund Rs. [] with interest',
        'To pay Rs. [] as compensation for my loss or injury',
        'To pay Rs. [] as the costs of this complaint',
      ],
    },
    { kind: 'heading', text: 'Documents enclosed' },
    { kind: 'table', columns: ['Document', 'Date', 'Pages'], rowCount: 5 },
    { kind: 'heading', text: 'Verification' },
    {
      kind: 'paragraph',
      text: 'The contents of this complaint are true to my knowledge, and nothing material has been concealed. My affidavit in support is enclosed.',
    },
    createSignatureBlock('complainant'),
  ],
};

export const policeComplaint: FormDefinition = {
  title: 'Police complaint to register an FIR',
  category,
  description:
    'Template for reporting a crime in writing. Take two copies, and have yours stamped and dated at the police station.',
  practiceAreas: ['criminal', 'cyber', 'domestic-violence'],
  blocks: [
    { kind: 'title', text: 'Information about a cognizable offence' },
    { kind: 'centered', text: 'Under section 173 of the Bharatiya Nagarik Suraksha Sanhita, 2023' },
    { kind: 'paragraph', text: 'To the Officer in Charge, [police station], [district]' },
    { kind: 'heading', text: 'Informant' },
    { kind: 'fields', labels: CONTACT_LABELS },
    { kind: 'heading', text: 'The incident' },
    {
      kind: 'fields',
      labels: [
        'Date, time and place',
        'Persons involved, if known',
        'Witnesses',
        'Injury or loss',
        'Evidence enclosed',
      ],
    },
    { kind: 'heading', text: 'What happened, and the reason for any delay in reporting' },
    { kind: 'lines', lineCount: 8 },
    {
      kind: 'paragraph',
      text: 'These facts are true to my knowledge. Please register a First Information Report, investigate, and give me a free copy of the report under section 173(2).',
    },
    createSignatureBlock('informant'),
  ],
};
