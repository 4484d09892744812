import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { createClient } from '../requests/client.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createOpenReport, type TestReport } from '../support/reports.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const client = createClient(app);
const editor = await createEditor(app);
const otherEditor = await createEditor(app);

async function createDismissedReport(): Promise<TestReport> {
  const report = await createOpenReport(app, 'user');
  await sendAs(app, editor, `POST ${report.url}/resolve`, { status: 'dismissed' });
  return report;
}

test('undoing a decision reopens the report with its evidence', async () => {
  const { url } = await createDismissedReport();

  const report = await sendAs(app, editor, `POST ${url}/reopen`);

  expect(report).toMatchObject({ status: 'open', evidence: { subject: 'Deposit not returned' } });
});

test('undoing is audited', async () => {
  const { id, url } = await createDismissedReport();

  await sendAs(app, editor, `POST ${url}/reopen`);

  const { items } = await sendAs(app, editor, 'GET /editor/audit');
  expect(items[0]).toMatchObject({ action: 'report.reopen', targetId: id, editorId: editor.id });
});

test('another editor cannot undo a decision', async () => {
  const { url } = await createDismissedReport();

  const response = await client.post(otherEditor, `${url}/reopen`);

  expect([response.statusCode, response.json().code]).toEqual([409, 'undo_unavailable']);
});

test("an editor's earlier decision does not let them undo a later one", async () => {
  const { url } = await createDismissedReport();
  await sendAs(app, editor, `POST ${url}/reopen`);
  await sendAs(app, otherEditor, `POST ${url}/resolve`, { status: 'upheld' });

  expect((await client.post(editor, `${url}/reopen`)).json().code).toBe('undo_unavailable');
});

test('a decision older than five minutes cannot be undone', async () => {
  const { id, url } = await createDismissedReport();
  await app.db
    .update(auditEntries)
    .set({ createdAt: sql`now() - interval '301 seconds'` })
    .where(eq(auditEntries.targetId, id));

  expect((await client.post(editor, `${url}/reopen`)).json().code).toBe('undo_unavailable');
});

test('a report stays closed once its reporter has reported the request again', async () => {
  const { url, requestId, user } = await createDismissedReport();
  await sendAs(app, user, `POST /requests/${requestId}/report`, { reason: 'fraud' });

  const response = await client.post(editor, `${url}/reopen`);

  expect([response.statusCode, response.json().code]).toEqual([409, 'reported_again']);
});
