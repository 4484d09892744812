import type { QueryOf } from '../../src/services/api/types';
import type { TestApi } from '../../dev/testApi';
import { expect, test } from './fixtures';

// Tests share one database, so each one lists advocates of a city that no other test uses.

async function listNames(api: TestApi, query: QueryOf<'GET /advocates'>) {
  const { items } = await api.call('GET /advocates', { as: await api.createAccount(), query });
  return items.map(({ displayName }) => displayName).sort();
}

test('search lists only verified and visible advocates', async ({ api }) => {
  const city = 'Nashik';
  await api.createListedAdvocate({ city, displayName: 'Lata Pawar' });
  await api.createPendingAdvocate({ city });
  const hidden = await api.createListedAdvocate({ city });
  await api.call('PUT /me/profile/visibility', { as: hidden, body: { visible: false } });
  await api.call('POST /me/deletion', { as: await api.createListedAdvocate({ city }) });

  expect(await listNames(api, { city })).toEqual(['Lata Pawar']);
});

test.describe('with two advocates in a city', () => {
  const city = 'Solapur';

  test.beforeAll(async ({ api }) => {
    await api.createListedAdvocate({
      city,
      displayName: 'Imran Shaikh',
      practiceAreas: ['criminal'],
      languages: ['ur'],
      enrolmentYear: 1990,
    });
    await api.createListedAdvocate({
      city,
      displayName: 'Rohan Joshi',
      enrolmentYear: new Date().getFullYear() - 1,
    });
  });

  for (const filter of [
    { q: 'shaikh' },
    { areas: 'tax,criminal' },
    { lang: 'ur' },
    { minYears: 10 },
  ] as const) {
    test(`search filters by ${Object.keys(filter)}`, async ({ api }) => {
      expect(await listNames(api, { city, ...filter })).toEqual(['Imran Shaikh']);
    });
  }

  test('nextCursor leads to the remaining advocate', async ({ api }) => {
    const query = { city, limit: 1 };
    const firstPage = await api.call('GET /advocates', { as: await api.createAccount(), query });

    const laterNames = await listNames(api, {
      ...query,
      cursor: firstPage.nextCursor ?? undefined,
    });

    const names = [...firstPage.items.map(({ displayName }) => displayName), ...laterNames];
    expect(names.sort()).toEqual(['Imran Shaikh', 'Rohan Joshi']);
  });
});

test('the detail omits a hidden phone and holds a shown email', async ({ api }) => {
  const { account } = await api.createListedAdvocate({ showPhone: false, showEmail: true });

  const detail = await api.call('GET /advocates/{accountId}', {
    as: await api.createAccount(),
    params: { accountId: account.id },
  });

  expect(detail).not.toHaveProperty('phone');
  expect(detail.officeEmail).toBe('chambers@example.com');
});

test('the detail of a pending advocate is not found', async ({ api }) => {
  const { account } = await api.createPendingAdvocate();

  const response = api.call('GET /advocates/{accountId}', {
    as: await api.createAccount(),
    params: { accountId: account.id },
  });

  await expect(response).rejects.toMatchObject({ status: 404 });
});
