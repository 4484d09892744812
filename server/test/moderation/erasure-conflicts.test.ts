import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { reports } from '../../src/db/schema/reports.js';
import { createClient } from '../requests/client.js';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { countBlockedQueries } from '../support/locks.js';
import { createOpenReport } from '../support/reports.js';
import { createSentRequest } from '../support/requests.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const client = createClient(app);

/** Returns the URL that erases `account`. */
async function requestDeletion(account: TestAccount): Promise<string> {
  const { id } = await sendAs(app, account, 'POST /me/deletion');
  return `/editor/deletions/${id}/complete`;
}

beforeEach(async () => {
  await app.db.update(accounts).set({ isEditor: false });
});

describe('an account that reported an editor', () => {
  async function createReportedEditor() {
    const editor = await createEditor(app);
    const { advocate } = await createOpenReport(app, 'advocate', { user: editor });
    return { editor, advocate };
  }

  test('cannot be erased by that editor', async () => {
    const { editor, advocate } = await createReportedEditor();
    await createEditor(app);

    const response = await client.post(editor, await requestDeletion(advocate));

    expect([response.statusCode, response.json().code]).toEqual([409, 'shared_request']);
  });

  test('can be erased by another editor', async () => {
    const { advocate } = await createReportedEditor();

    const response = await client.post(await createEditor(app), await requestDeletion(advocate));

    expect(response.statusCode).toBe(200);
  });

  test('can be erased by that editor if no other editor can sign in', async () => {
    const { editor, advocate } = await createReportedEditor();
    await createAccount(app, { isEditor: true, deletionRequested: true });

    expect((await client.post(editor, await requestDeletion(advocate))).statusCode).toBe(200);
  });

  test('can be erased by that editor if it shares a request with every editor', async () => {
    const { editor, advocate } = await createReportedEditor();
    await createSentRequest(app, {}, { advocate, user: await createEditor(app) });

    expect((await client.post(editor, await requestDeletion(advocate))).statusCode).toBe(200);
  });
});

test('an unreported request gives the same refusal, which therefore reveals no report', async () => {
  const editor = await createEditor(app);
  const { advocate } = await createSentRequest(app, {}, { user: editor });
  await createEditor(app);

  const response = await client.post(editor, await requestDeletion(advocate));

  expect(response.json().code).toBe('shared_request');
});

test('a simultaneous suspension and erasure of one account both succeed', async () => {
  const editor = await createEditor(app);
  const { id, url, user } = await createOpenReport(app, 'advocate');
  const erasureUrl = await requestDeletion(user);

  // Holding the report's lock queues the suspension first and the erasure second.
  const pendingResponses = await app.db.transaction(async (tx) => {
    await tx.select().from(reports).where(eq(reports.id, id)).for('update');
    const suspension = client.post(editor, `${url}/suspend`).then(({ statusCode }) => statusCode);
    await expect.poll(() => countBlockedQueries(app), { timeout: 10_000 }).toBe(1);
    const erasure = client.post(editor, erasureUrl).then(({ statusCode }) => statusCode);
    await expect.poll(() => countBlockedQueries(app), { timeout: 10_000 }).toBe(2);
    return [suspension, erasure];
  });

  expect(await Promise.all(pendingResponses)).toEqual([200, 200]);
});
