import { expect, test } from 'vitest';
import type { Page } from '../../src/lib/pagination.js';
import type { LegalForm } from '../../src/modules/forms/schemas.js';
import { searchForms } from '../../src/modules/forms/search.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createForm } from '../support/forms.js';

const app = await createTestApp();
const { headers } = await createAccount(app);
await createForm(app, { title: 'RTI application', category: 'Information' });
await createForm(app, { title: 'Vakalatnama', category: 'Court', description: 'वकालतनामा' });
await createForm(app, { title: 'Bail application', category: 'Court' });
await createForm(app, {
  title: 'Rent agreement',
  category: 'Property',
  practiceAreas: ['rent-tenancy'],
});
await createForm(app, {
  title: 'Return of deposit',
  category: 'Property',
  practiceAreas: ['civil', 'rent-tenancy'],
});
await createForm(app, { title: 'Rent draft', practiceAreas: ['rent-tenancy'], published: false });

async function listForms(query: Record<string, string>): Promise<Page<LegalForm>> {
  return (await app.inject({ url: '/forms', query, headers })).json();
}

function getTitles(forms: LegalForm[]): string[] {
  return forms.map((form) => form.title);
}

test('pages through published forms by category, then title', async () => {
  const firstPage = await listForms({ limit: '1' });
  const lastPage = await listForms({ cursor: String(firstPage.nextCursor) });

  expect(getTitles([...firstPage.items, ...lastPage.items])).toEqual([
    'Bail application',
    'Vakalatnama',
    'RTI application',
    'Rent agreement',
    'Return of deposit',
  ]);
});

test.each([
  [' VAK', ['Vakalatnama']],
  ['wakalatnama', ['Vakalatnama']],
  ['वकालतनामा', ['Vakalatnama']],
  ['application for bail', ['Bail application']],
  ['rent agreements format', ['Rent agreement']],
  ['rti', ['RTI application']],
  ['R.T.I.', ['RTI application']],
  ['court', ['Bail application', 'Vakalatnama']],
  ['passport', []],
  ['will', []],
  ['vakalat nama', ['Vakalatnama']],
  ['kirayanama', ['Rent agreement']],
  ['किराया नामा', ['Rent agreement']],
  ['ज़मानत की अर्ज़ी', ['Bail application']],
  ['jamanat arji', ['Bail application']],
])('the list filtered by "%s" is %j', async (q, expected) => {
  expect(getTitles((await listForms({ q })).items)).toEqual(expected);
});

test.each([
  { text: 'vakaltnama', practiceAreas: [], expected: ['Vakalatnama'] },
  { text: 'किरायानामा', practiceAreas: [], expected: ['Rent agreement'] },
  { text: 'rti form', practiceAreas: [], expected: ['RTI application'] },
  {
    text: 'the owner kept my deposit',
    practiceAreas: ['rent-tenancy'],
    expected: ['Return of deposit', 'Rent agreement'],
  },
  { text: 'Meera Kulkarni', practiceAreas: [], expected: [] },
])('library search for "$text" finds $expected', async ({ text, practiceAreas, expected }) => {
  expect(getTitles(await searchForms(app.db, { text, practiceAreas, limit: 5 }))).toEqual(expected);
});

test('`ids` restricts the list to the published forms among them', async () => {
  const forms = [
    await createForm(app, { title: 'Caveat' }),
    await createForm(app, { title: 'Old caveat', published: false }),
  ];

  const { items } = await listForms({ ids: [...forms.map(({ id }) => id), 'unknown'].join(',') });

  expect(getTitles(items)).toEqual(['Caveat']);
});
