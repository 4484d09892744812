import { expect, test } from 'vitest';
import { deletionRequests } from '../../src/db/schema/deletions.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate } from '../support/profiles.js';
import { createSentRequest } from '../support/requests.js';
import { sendAs } from '../support/send.js';

test('the summary counts the items that wait for an editor', async () => {
  const app = await createTestApp();
  await createAdvocate(app, { status: 'pending' });
  await sendAs(app, await createAdvocate(app, { status: 'pending' }), 'POST /me/deletion');
  const { id, user } = await createSentRequest(app);
  await sendAs(app, user, `POST /requests/${id}/report`, { reason: 'spam' });

  const summary = await sendAs(app, await createEditor(app), 'GET /editor/summary');

  expect(summary).toEqual({ pendingProfiles: 1, openReports: 1, openDeletions: 1 });
});

test('counting stops at 100', async () => {
  const app = await createTestApp();
  await app.db.insert(deletionRequests).values(Array.from({ length: 101 }, () => ({})));

  const summary = await sendAs(app, await createEditor(app), 'GET /editor/summary');

  expect(summary.openDeletions).toBe(100);
});
