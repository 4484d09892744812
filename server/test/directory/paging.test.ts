import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { getCurrentYear } from '../../src/modules/profiles/calendar.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createClient, type SearchParameters } from './support.js';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const app = await createTestApp();
const account = await createAccount(app);
const user = createClient(app, account);

// The frequencies differ, so that the searches use each kind of scan.
const advocates = await Promise.all(
  Array.from({ length: 300 }, (_, index) =>
    createListedAdvocate(app, {
      displayName: index % 3 === 0 ? 'Laxmi Rao' : 'Lakshmi Iyer',
      bio: index % 3 === 0 ? '' : 'Tilak Chowk Annexe',
      city: index % 31 === 0 ? 'Satara' : 'Pune',
      practiceAreas: index % 4 === 0 ? ['tax', 'company', 'insolvency'] : ['family'],
      enrolmentYear: getCurrentYear() - (index % 40),
      visible: index % 7 !== 0,
      photoId: randomUUID(),
    }),
  ),
);
const listedProfiles = advocates.map(({ profile }) => profile).filter(({ visible }) => visible);

afterEach(() => {
  vi.useRealTimers();
});

async function collectIds(query: SearchParameters): Promise<string[]> {
  const { items, nextCursor } = await user.searchAdvocates(query);
  const remainingIds = nextCursor ? await collectIds({ ...query, cursor: nextCursor }) : [];
  return [...items.map(({ accountId }) => accountId), ...remainingIds];
}

it('returns every match once, in one order, whatever the page size', async () => {
  const queries = fc.record({
    q: fc.constantFrom('', 'Laxmi', 'Rao'),
    city: fc.constantFrom('', 'Pune', 'Satara'),
    areas: fc.constantFrom('', 'tax', 'family'),
    minYears: fc.constantFrom('0', '12', '38'),
  });

  await fc.assert(
    fc.asyncProperty(queries, fc.integer({ min: 1, max: 30 }), async (query, limit) => {
      const expectedIds = listedProfiles
        .filter(({ displayName }) => query.q !== 'Rao' || displayName.endsWith('Rao'))
        .filter(({ city }) => !query.city || city === query.city)
        .filter(({ practiceAreas }) => !query.areas || practiceAreas.includes(query.areas))
        .filter(
          ({ enrolmentYear }) => Number(enrolmentYear) <= getCurrentYear() - Number(query.minYears),
        )
        .map(({ accountId }) => accountId);

      const ids = await collectIds({ ...query, limit: String(limit) });

      expect(ids.toSorted()).toEqual(expectedIds.toSorted());
      expect(ids).toEqual(await collectIds({ ...query, limit: '100' }));
    }),
    { seed: 36, numRuns: 30 },
  );
});

it('returns every match of words that occur together more often than estimated', async () => {
  const expectedIds = listedProfiles.filter(({ bio }) => bio).map(({ accountId }) => accountId);

  const ids = await collectIds({ q: 'Tilak Chowk Annexe', literal: 'true' });

  expect(ids.toSorted()).toEqual(expectedIds.toSorted());
});

it('starts with another advocate on the next day', async () => {
  const [firstIdToday] = await collectIds({ limit: '100' });

  vi.setSystemTime(Date.now() + MS_PER_DAY);

  expect((await collectIds({ limit: '100' }))[0]).not.toBe(firstIdToday);
});

it('keeps the order of a list that is open at midnight', async () => {
  const expectedIds = await collectIds({});
  const { items, nextCursor } = await user.searchAdvocates();

  vi.setSystemTime(Date.now() + MS_PER_DAY);

  expect(await collectIds({ cursor: nextCursor ?? '' })).toEqual(expectedIds.slice(items.length));
});

it('sends a page in under 5 KB', async () => {
  const response = await app.inject({
    url: '/advocates',
    headers: { ...account.headers, 'accept-encoding': 'gzip' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(response.rawPayload.length).toBeLessThan(5000);
});
