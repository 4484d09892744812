import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createClient, type SearchParameters } from './support.js';

const app = await createTestApp();
const user = createClient(app, await createAccount(app));

for (const location of [
  { city: 'Delhi', state: 'delhi' },
  { city: 'Patna', state: 'bihar' },
  { city: 'Mumbai', state: 'maharashtra' },
  { city: 'Navi Mumbai', state: 'maharashtra' },
  { city: 'Nanjangud', state: 'karnataka' },
] as const) {
  await createListedAdvocate(app, { ...location, practiceAreas: ['cheque-dishonour'] });
}

it.each([
  ['cheque bounce in Satara', 'Satara', 'maharashtra'],
  ['satara cheque bounce', 'Satara', 'maharashtra'],
  ['सतारा में चेक बाउंस', 'Satara', 'maharashtra'],
  ['lawyer in Satara', 'Satara', 'maharashtra'],
  ['free lawyer Satara', 'Satara', 'maharashtra'],
  ['Gaya mein cheque bounce', 'Gaya', 'bihar'],
])('"%s" reports no match in %s and starts with %s', async (q, name, state) => {
  const { unmatchedCity, items } = await user.searchAdvocates({ q });

  expect([unmatchedCity, items[0]?.state]).toEqual([{ name, state }, state]);
});

it('reports an unknown town without a state', async () => {
  const { unmatchedCity } = await user.searchAdvocates({ q: 'cheque bounce in phaltan' });

  expect(unmatchedCity).toEqual({ name: 'Phaltan' });
});

it.each(['Navi Mumbai', 'Nanjangud'])('a problem in %s starts with that town', async (city) => {
  const { unmatchedCity, items } = await user.searchAdvocates({ q: `cheque bounce in ${city}` });

  expect([unmatchedCity, items[0]?.city]).toEqual([undefined, city]);
});

it.each<SearchParameters>([
  { q: 'cheque bounce ho gaya' },
  { q: 'thane me cheque bounce ki shikayat' },
  { q: 'cheque of Anand bounced' },
  { q: 'cheque bounced in December' },
  { q: 'cheque bounce in Satara', state: 'bihar' },
])('%o reports no unmatched city', async (query) => {
  const { unmatchedCity, items } = await user.searchAdvocates(query);

  expect([unmatchedCity, items.length > 0]).toEqual([undefined, true]);
});

it("does not widen the search for a person's name to the state", async () => {
  expect(await user.searchNames({ q: 'Meera Satara' })).toEqual([]);
});

it("pages through an unmatched town's state", async () => {
  const query = { q: 'Satara', limit: '1' };
  const firstPage = await user.searchAdvocates(query);

  const secondPage = await user.searchAdvocates({ ...query, cursor: firstPage.nextCursor ?? '' });

  const cities = [...firstPage.items, ...secondPage.items].map(({ city }) => city);
  expect([cities.sort(), secondPage.nextCursor]).toEqual([['Mumbai', 'Navi Mumbai'], null]);
});
