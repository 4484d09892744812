import { createSignatureBlock } from './shared-blocks.js';
import type { Block, FormDefinition } from './types.js';

const category = 'Home and family';

const WITNESS_TABLE: Block = {
  kind: 'table',
  columns: ['Name of the witness', 'Address', 'Signature and date'],
  rowCount: 2,
};

export const rentAgreement: FormDefinition = {
  title: 'Rent agreement for a home',
  category,
  description:
    'Template for a residential tenancy. A term of over one year must be registered, and some states require it for any term. Stamp duty differs by state.',
  practiceAreas: ['rent-tenancy'],
  blocks: [
    { kind: 'title', text: 'Residential rent agreement' },
    { kind: 'paragraph', text: 'This agreement is made at [place] on [date] between:' },
    { kind: 'heading', text: 'The Landlord' },
    { kind: 'fields', labels: ['Full name', 'Address', 'Phone and email'] },
    { kind: 'heading', text: 'The Tenant' },
    { kind: 'fields', labels: ['Full name', 'Permanent address', 'Phone and email'] },
    { kind: 'heading', text: 'The Premises' },
    { kind: 'fields', labels: ['Address', '', 'Rooms and parking', 'Meter readings'] },
    { kind: 'heading', text: 'Fittings and furniture' },
    { kind: 'table', columns: ['Item', 'Number', 'Condition'], rowCount: 8 },
    { kind: 'heading', text: 'Terms', startsPage: true },
    {
      kind: 'clauses',
      items: [
        'The Landlord lets the Premises to the Tenant for [] months from [date]. The term can be renewed only in writing.',
        'The rent is Rs. [] a month, payable by day [] of each month. The Landlord will give a receipt for each payment. The rent will not rise during the term.',
        'The Tenant has paid a refundable security deposit of Rs. [], which the Landlord acknowledges.',
        'The Landlord will return the deposit when the Tenant hands over the Premises. The Landlord may deduct only unpaid rent, unpaid bills and the cost of damage beyond reasonable wear and tear, and will list each deduction in writing.',
        'The Tenant pays for the electricity, water and gas used. The Landlord pays the property tax. Society maintenance is paid by the [Landlord or Tenant].',
        'The Landlord is responsible for structural repairs, seepage, wiring and main plumbing. The Tenant is responsible for day-to-day upkeep.',
        'The Tenant will use the Premises only as a home, and will not sublet or alter them without the written consent of the Landlord.',
        "The Landlord may inspect the Premises at a reasonable hour after 24 hours' notice, and will not cut off water, electricity or any other essential supply.",
        "Either party may end this agreement by giving [] days' written notice.",
        'When this agreement ends, the Tenant will hand over the vacant Premises with the keys and the items listed above.',
        'Stamp duty and any registration fee are paid by [].',
        'The rent law of the state applies wherever it conflicts with this agreement.',
      ],
    },
    { kind: 'signatures', labels: ['Signature of the Landlord', 'Signature of the Tenant'] },
    { kind: 'heading', text: 'Witnesses' },
    WITNESS_TABLE,
  ],
};

export const simpleWill: FormDefinition = {
  title: 'Simple will',
  category,
  description:
    'Template of a will. It needs two witnesses; choose people who get nothing under it. Muslim personal law and the law of Goa limit what a will can give away.',
  practiceAreas: ['wills-succession'],
  blocks: [
    { kind: 'title', text: 'Last will and testament' },
    { kind: 'heading', text: 'Testator (the person who makes this will)' },
    { kind: 'fields', labels: ['Full name', 'Parent or spouse', 'Date of birth', 'Address', ''] },
    { kind: 'heading', text: 'Executor (the person who carries it out)' },
    { kind: 'fields', labels: ['Full name', 'Address', 'Substitute executor'] },
    { kind: 'heading', text: 'Declarations' },
    {
      kind: 'clauses',
      items: [
        'I am an adult of sound mind. I make this will freely, and I revoke all my earlier wills and codicils.',
        'I appoint the executor named above. If that person cannot or will not act, I appoint the substitute.',
        'My executor will first pay my funeral expenses and lawful debts from my estate.',
        'I give each asset in the schedule below to the person named beside it.',
        'I give everything else that I own at my death, including any gift that fails, to [full name], my [relationship].',
        'If a child of mine is a minor and has no surviving parent, I appoint [full name] as guardian.',
      ],
    },
    createSignatureBlock('testator'),
    { kind: 'heading', text: 'Schedule of gifts', startsPage: true },
    {
      kind: 'table',
      columns: ['Asset and its details', 'Beneficiary and relationship', 'Share'],
      rowCount: 10,
    },
    { kind: 'heading', text: 'Execution' },
    {
      kind: 'paragraph',
      text: 'I have read and understood this will, and I sign it intending it to take effect as my will.',
    },
    createSignatureBlock('testator'),
    { kind: 'heading', text: 'Attestation' },
    {
      kind: 'paragraph',
      text: 'Each of us saw the testator sign this will, and each of us signs below in the presence of the testator, who appears to be of sound mind and acting freely.',
    },
    WITNESS_TABLE,
  ],
};
