import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { directoryTerms } from '../../src/db/schema/directory-terms.js';
import { advocateProfiles } from '../../src/db/schema/profiles.js';
import { reindexProfiles } from '../../src/modules/profiles/reindex.js';
import { createTestApp } from '../support/app.js';
import { runCommand } from '../support/cli.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

it("removes a profile's terms when its account is erased", async () => {
  const app = await createTestApp();
  const { id } = await createListedAdvocate(app, { city: 'Wai' });

  await app.db.delete(accounts).where(eq(accounts.id, id));

  expect(await app.db.select().from(directoryTerms)).toEqual([]);
});

it('keeps exact counts through simultaneous edits and visibility changes', async () => {
  const app = await createTestApp();
  const advocates = await Promise.all(Array.from({ length: 8 }, () => createListedAdvocate(app)));

  const responses = await Promise.all(
    advocates.flatMap((advocate, index) => {
      const client = createClient(app, advocate);
      return [
        client.put('/me/profile', { bio: `Chamber ${index % 3}`, city: 'Nagpur' }),
        client.put('/me/profile/visibility', { visible: index % 2 === 0 }),
      ];
    }),
  );

  const actual = await app.db.execute(
    sql`SELECT term, profile_count FROM directory_terms ORDER BY 1`,
  );
  const expected = await app.db.execute(sql`
    SELECT word AS term, ndoc AS profile_count
    FROM ts_stat('SELECT search_terms FROM advocate_profiles WHERE visible') ORDER BY 1`);
  expect(responses.filter(({ statusCode }) => statusCode !== 200)).toEqual([]);
  expect(actual.rows).toEqual(expected.rows);
});

it('finds a profile with outdated terms again after reindexing', async () => {
  const app = await createTestApp();
  const advocate = createClient(app, await createListedAdvocate(app));
  await app.db.update(advocateProfiles).set({ searchTerms: 'outdated' });

  await reindexProfiles(app.db);

  expect(await advocate.searchNames({ q: 'Meera' })).toEqual(['Meera Kulkarni']);
});

it('rewrites no profile whose terms are current', async () => {
  const app = await createTestApp();
  await createListedAdvocate(app, { displayName: "Anita D'Souza", city: "St John's Town" });
  const selectRowVersions = sql`select xmin from advocate_profiles`;
  const { rows: expectedVersions } = await app.db.execute(selectRowVersions);

  await reindexProfiles(app.db);

  expect((await app.db.execute(selectRowVersions)).rows).toEqual(expectedVersions);
});

it('lists a profile under a newly known city after the migrate command', async () => {
  const app = await createTestApp();
  const advocate = await createListedAdvocate(app, { city: 'Karimganj', state: 'assam' });
  await app.db.update(advocateProfiles).set({ searchTerms: "'listed' 'c:karimganj'" });

  await runCommand(app, 'migrate');

  const names = await createClient(app, advocate).searchNames({ city: 'Sribhumi' });
  expect(names).toEqual(['Meera Kulkarni']);
});
