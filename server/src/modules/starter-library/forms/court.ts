import { CONTACT_LABELS, createSignatureBlock } from './shared-blocks.js';
import type { FormDefinition } from './types.js';

const category = 'Court papers';

export const vakalatnama: FormDefinition = {
  title: 'Vakalatnama',
  category,
  description:
    'Template that appoints an advocate for one case. Many courts have their own format and stamps, so ask first.',
  practiceAreas: ['civil', 'criminal', 'family'],
  blocks: [
    { kind: 'title', text: 'Vakalatnama' },
    {
      kind: 'fields',
      labels: [
        'In the court of',
        'Case number and year',
        'Plaintiff / Petitioner',
        'Defendant / Respondent',
      ],
    },
    {
      kind: 'paragraph',
      text: 'I, [full name], the [role in the case] in this case, appoint the following advocate to appear and act for me.',
    },
    {
      kind: 'fields',
      labels: [
        'Name of the advocate',
        'Enrolment number',
        'Address for service',
        'Phone and email',
      ],
    },
    { kind: 'heading', text: 'I authorise the advocate' },
    {
      kind: 'clauses',
      items: [
        'To appear, act and plead for me in this case and in every application made in it.',
        'To file pleadings, applications and documents, and to take back documents.',
        'To accept notices, inspect the record and obtain certified copies.',
        'To deposit money in court on my behalf.',
        'To instruct another advocate to appear when necessary.',
        'To settle or withdraw the case, but only on my written instructions.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'I accept as my own all lawful acts done under this authority. I have read this document, or it has been explained to me in a language that I understand.',
    },
    createSignatureBlock('client'),
    { kind: 'signatures', labels: ['Client identified by', 'Accepted: signature of the advocate'] },
  ],
};

export const affidavit: FormDefinition = {
  title: 'General affidavit',
  category,
  description:
    'Template for a sworn statement of facts. Sign it only in front of a notary or oath commissioner. Stamp duty differs by state.',
  practiceAreas: ['civil', 'wills-succession'],
  blocks: [
    { kind: 'title', text: 'Affidavit' },
    { kind: 'fields', labels: ['Before (court or office)', 'In the matter of'] },
    { kind: 'heading', text: 'Deponent (the person who makes this statement)' },
    {
      kind: 'fields',
      labels: ['Full name', 'Parent or spouse', 'Age and occupation', 'Address', ''],
    },
    { kind: 'heading', text: 'Statement' },
    {
      kind: 'paragraph',
      text: 'I, the deponent named above, know the facts of this matter. I solemnly affirm and state as follows, in numbered paragraphs:',
    },
    { kind: 'lines', lineCount: 9 },
    { kind: 'heading', text: 'Verification' },
    {
      kind: 'paragraph',
      text: 'Paragraphs [] are true to my own knowledge. Paragraphs [] are based on information from [source], which I believe to be true. No part of this affidavit is false, and nothing material has been concealed.',
    },
    createSignatureBlock('deponent'),
    {
      kind: 'signatures',
      labels: ['Deponent identified by', 'Notary or oath commissioner, with seal'],
    },
  ],
};

export const legalAidApplication: FormDefinition = {
  title: 'Application for free legal aid',
  category,
  description:
    "Template for the Legal Services Authority of your district. Its front office will tell you your state's income limit.",
  practiceAreas: ['criminal', 'domestic-violence', 'family', 'labour-employment'],
  blocks: [
    { kind: 'title', text: 'Application for free legal services' },
    {
      kind: 'centered',
      text: 'Under sections 12 and 13 of the Legal Services Authorities Act, 1987',
    },
    {
      kind: 'paragraph',
      text: 'To the Secretary, Legal Services Authority or Committee, [district or court]',
    },
    {
      kind: 'fields',
      labels: [...CONTACT_LABELS, 'Yearly income (Rs.)', 'Court and case, if any'],
    },
    { kind: 'heading', text: 'I am eligible because I am (tick all that apply)' },
    {
      kind: 'checklist',
      items: [
        'A woman or a child',
        'A member of a Scheduled Caste or Scheduled Tribe',
        'A person with a disability',
        'A victim of human trafficking or forced labour (begar)',
        'In undeserved want, such as after a disaster, ethnic violence or a caste atrocity',
        'An industrial workman',
        'In custody, including in a protective home, juvenile home or psychiatric hospital',
        'A person whose yearly income is below the prescribed limit (affidavit enclosed)',
      ],
    },
    { kind: 'heading', text: 'My problem, the other party, and the help that I need' },
    { kind: 'lines', lineCount: 6 },
    {
      kind: 'paragraph',
      text: 'These details are true to my knowledge. I request free legal services in this matter.',
    },
    createSignatureBlock('applicant'),
  ],
};
