import { CONTACT_LABELS, createSignatureBlock } from './shared-blocks.js';
import type { FormDefinition } from './types.js';

const category = 'Right to information';

export const rtiApplication: FormDefinition = {
  title: 'RTI application',
  category,
  description:
    'Template that asks a public authority for records. The fee is ₹10 at central authorities; states set their own fees and forms.',
  practiceAreas: ['right-to-information'],
  blocks: [
    { kind: 'title', text: 'Application for information' },
    { kind: 'centered', text: 'Under section 6(1) of the Right to Information Act, 2005' },
    { kind: 'heading', text: 'To the Public Information Officer' },
    { kind: 'fields', labels: ['Public authority', 'Address'] },
    { kind: 'heading', text: 'Applicant' },
    { kind: 'fields', labels: CONTACT_LABELS },
    { kind: 'heading', text: 'Information requested, and the period that it covers' },
    { kind: 'lines', lineCount: 8 },
    { kind: 'heading', text: 'Fee (tick one)' },
    {
      kind: 'checklist',
      items: [
        'I have paid Rs. [] by postal order, draft or receipt number [].',
        'I am below the poverty line and enclose a copy of my certificate.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'I am a citizen of India. If another public authority holds this information, please transfer this application under section 6(3). If you refuse any part, please give your reasons and the details of the First Appellate Authority.',
    },
    createSignatureBlock('applicant'),
  ],
};

export const rtiAppeal: FormDefinition = {
  title: 'RTI first appeal',
  category,
  description:
    'Template for an RTI reply that is missing, incomplete or a refusal. File it within 30 days of the reply, or of the day it was due.',
  practiceAreas: ['right-to-information'],
  blocks: [
    { kind: 'title', text: 'First appeal' },
    { kind: 'centered', text: 'Under section 19(1) of the Right to Information Act, 2005' },
    { kind: 'heading', text: 'To the First Appellate Authority' },
    { kind: 'fields', labels: ['Public authority', 'Address'] },
    { kind: 'heading', text: 'Appellant' },
    {
      kind: 'fields',
      labels: [...CONTACT_LABELS, 'Application date and no.', 'Reply received on, if any'],
    },
    { kind: 'heading', text: 'Grounds (tick all that apply)' },
    {
      kind: 'checklist',
      items: [
        'I received no decision within the time allowed by section 7(1).',
        'The information was refused without a valid reason.',
        'The information given is incomplete, incorrect or misleading.',
        'The further fee demanded is unreasonable.',
      ],
    },
    { kind: 'heading', text: 'Details, and the reason for any delay in this appeal' },
    { kind: 'lines', lineCount: 4 },
    {
      kind: 'paragraph',
      text: 'Please direct the Public Information Officer to give me the complete information, free of charge under section 7(6) if the time limit was missed. I enclose copies of my application, the proof of its delivery, and any reply.',
    },
    createSignatureBlock('appellant'),
  ],
};
