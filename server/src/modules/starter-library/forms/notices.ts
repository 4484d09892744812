import { createSignatureBlock, NOTICE_PARTIES } from './shared-blocks.js';
import type { FormDefinition } from './types.js';

const category = 'Legal notices';

export const chequeNotice: FormDefinition = {
  title: 'Notice for a bounced cheque',
  category,
  description:
    'Template of the demand under section 138. Send it within 30 days of hearing from the bank, and demand exactly the amount of the cheque.',
  practiceAreas: ['cheque-dishonour'],
  blocks: [
    { kind: 'title', text: 'Notice of demand for a dishonoured cheque' },
    { kind: 'centered', text: 'Under section 138 of the Negotiable Instruments Act, 1881' },
    ...NOTICE_PARTIES,
    { kind: 'heading', text: 'The cheque' },
    { kind: 'table', columns: ['Number', 'Date', 'Amount (Rs.)', 'Bank and branch'], rowCount: 1 },
    {
      kind: 'clauses',
      items: [
        'You issued this cheque to me, from an account that you maintain, to discharge a legally enforceable debt or liability, namely [what the cheque was for].',
        'I presented the cheque within its validity, on [date], through my account at [bank and branch].',
        'It was returned unpaid with a memo dated [] that gives the reason [as on the memo]. My bank informed me of this on [date].',
        'I demand that you pay me the amount of the cheque, Rs. [], within 15 days of receiving this notice.',
        'If you do not, I will file a complaint against you under section 138, read with section 142, of the Negotiable Instruments Act, 1881. My right to recover the money in a civil court is not affected.',
      ],
    },
    { kind: 'paragraph', text: "Enclosed: copies of the cheque and of the bank's return memo." },
    createSignatureBlock('payee'),
  ],
};

export const depositNotice: FormDefinition = {
  title: 'Notice to return a security deposit',
  category,
  description: 'Template of a letter to a landlord who has kept your deposit after you moved out.',
  practiceAreas: ['rent-tenancy'],
  blocks: [
    { kind: 'title', text: 'Notice to return a security deposit' },
    ...NOTICE_PARTIES,
    { kind: 'heading', text: 'The tenancy' },
    {
      kind: 'fields',
      labels: ['Address of the premises', 'Date of the agreement', 'Monthly rent (Rs.)'],
    },
    {
      kind: 'clauses',
      items: [
        'I was your tenant at these premises. On [date] I paid you a refundable security deposit of Rs. [] by [mode of payment].',
        'I vacated the premises and handed over the keys on [date]. I have paid the rent and charges up to that date, and I left the premises in good condition apart from reasonable wear and tear.',
        'In spite of my requests, Rs. [] of the deposit has not been returned.',
        'I call on you to pay that amount within 15 days of receiving this notice. If you claim any deduction, send me an itemised statement with bills in the same period.',
        'If you do not, I will take legal proceedings to recover the amount with interest and costs.',
      ],
    },
    { kind: 'fields', labels: ['Pay to (account or UPI)'] },
    {
      kind: 'paragraph',
      text: 'Enclosed: copies of the agreement and of the proof of the deposit.',
    },
    createSignatureBlock('tenant'),
  ],
};

export const salaryNotice: FormDefinition = {
  title: 'Notice for unpaid salary',
  category,
  description:
    'Template of a letter that asks a present or former employer for wages and other dues.',
  practiceAreas: ['labour-employment'],
  blocks: [
    { kind: 'title', text: 'Notice of demand for unpaid wages' },
    ...NOTICE_PARTIES,
    { kind: 'heading', text: 'The employment' },
    {
      kind: 'fields',
      labels: ['Post and employee number', 'Date of joining', 'Last working day, if any'],
    },
    {
      kind: 'table',
      columns: ['Salary or other due', 'Period', 'Due date', 'Amount (Rs.)'],
      rowCount: 4,
    },
    {
      kind: 'clauses',
      items: [
        'I worked for you in the periods shown above at monthly wages of Rs. []. The amounts shown, Rs. [] in all, remain unpaid.',
        'Section 17 of the Code on Wages, 2019 requires you to pay wages on time.',
        'I call on you to pay the full amount, and to give me my wage slips for those periods, within 15 days of receiving this notice.',
        'If you do not, I will file a claim under section 45 of that Code, or take other legal proceedings, for the amount with compensation and costs.',
      ],
    },
    createSignatureBlock('employee'),
  ],
};
