import { expect, it } from 'vitest';
import type { Page } from '../../src/lib/pagination.js';
import type { City } from '../../src/modules/cities/schemas.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

const app = await createTestApp();
const user = createClient(app, await createAccount(app));

async function suggestCities(q: string): Promise<City[]> {
  return (await user.get(`/cities?q=${encodeURIComponent(q)}`)).json<Page<City>>().items;
}

it.each([
  ['', { name: 'Delhi' }],
  ['MU', { name: 'Mumbai', state: 'maharashtra' }],
  ['bomb', { name: 'Mumbai', matchedName: 'Bombay' }],
  ['gurgaon', { name: 'Gurugram' }],
  ['इलाहा', { name: 'Prayagraj' }],
  ['गाजियाबाद', { name: 'Ghaziabad' }],
  ['Hydrabad', { name: 'Hyderabad' }],
  ['navimum', { name: 'Navi Mumbai' }],
  ['sitamar', { name: 'Sitamarhi', state: 'bihar' }],
  ['बहराइच', { name: 'Bahraich' }],
  ['Hamirpur', { name: 'Hamirpur', isSharedName: true }],
  ['chinchwad', { name: 'Pimpri-Chinchwad' }],
])('suggests first, for "%s", %o', async (q, expectedCity) => {
  expect((await suggestCities(q))[0]).toMatchObject(expectedCity);
});

it("suggests a listed profile's unknown city once, in its commonest spelling", async () => {
  for (const city of ['Phaltan', 'Phaltan', 'PHALTAN']) await createListedAdvocate(app, { city });

  expect(await suggestCities('phalt')).toEqual([
    { name: 'Phaltan', label: 'Phaltan', state: 'maharashtra' },
  ]);
});

it('does not suggest the unknown city of a profile that is not listed', async () => {
  await createAdvocate(app, { city: 'Lonand' });

  expect(await suggestCities('lonand')).toEqual([]);
});

it('applies a renaming only to the city in that state', async () => {
  await createListedAdvocate(app, {
    displayName: 'Meera',
    city: 'Aurangabad',
    state: 'maharashtra',
  });
  await createListedAdvocate(app, { displayName: 'Imran', city: 'Aurangabad', state: 'bihar' });

  expect(await user.searchNames({ city: 'Chhatrapati Sambhajinagar' })).toEqual(['Meera']);
});
