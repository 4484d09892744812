import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { createClient } from '../requests/client.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createOpenReport, type TestReport } from '../support/reports.js';
import { postMessage } from '../support/requests.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const client = createClient(app);
const editor = await createEditor(app);
const otherEditor = await createAccount(app, { name: 'Kabir Sen', isEditor: true });

async function createDismissedReport(): Promise<TestReport> {
  const report = await createOpenReport(app, 'user');
  await sendAs(app, editor, `POST ${report.url}/resolve`, { status: 'dismissed' });
  return report;
}

test('reopening a report reveals its evidence again', async () => {
  const { url } = await createDismissedReport();

  const report = await sendAs(app, editor, `POST ${url}/reopen`);

  expect(report).toMatchObject({
    status: 'open',
    decision: null,
    evidence: { subject: 'Deposit not returned' },
  });
});

test('reopening reveals no message that was sent after the report', async () => {
  const { url, user, requestId } = await createDismissedReport();
  expect((await postMessage(app, user, requestId)).statusCode).toBe(201);

  const { evidence } = await sendAs(app, editor, `POST ${url}/reopen`);

  expect(evidence.messages).toEqual([]);
});

test('reopening is audited', async () => {
  const { id, url } = await createDismissedReport();

  await sendAs(app, editor, `POST ${url}/reopen`);

  const { items } = await sendAs(app, editor, 'GET /editor/audit');
  expect(items[0]).toMatchObject({ action: 'report.reopen', targetId: id, editorId: editor.id });
});

test('another editor can reopen a report a year after its decision', async () => {
  const { id, url } = await createDismissedReport();
  await app.db
    .update(auditEntries)
    .set({ createdAt: sql`now() - interval '1 year'` })
    .where(eq(auditEntries.targetId, id));

  expect((await sendAs(app, otherEditor, `POST ${url}/reopen`)).status).toBe('open');
});

test('reopening leaves a suspension in force', async () => {
  const { url } = await createOpenReport(app, 'user');
  await sendAs(app, editor, `POST ${url}/suspend`);

  const report = await sendAs(app, editor, `POST ${url}/reopen`);

  expect(report).toMatchObject({ status: 'open', history: { suspended: true } });
});

test('a decided report gives the editor and time of its last decision', async () => {
  const { url } = await createDismissedReport();
  await sendAs(app, editor, `POST ${url}/reopen`);
  await sendAs(app, otherEditor, `POST ${url}/resolve`, { status: 'upheld' });

  const { decision } = await sendAs(app, editor, `GET ${url}`);

  const { items } = await sendAs(app, editor, 'GET /editor/audit');
  expect(decision).toEqual({ editorName: 'Kabir Sen', decidedAt: items[0].createdAt });
});

test("a decision loses its editor's name when the editor is erased", async () => {
  const { url } = await createOpenReport(app, 'user');
  const formerEditor = await createEditor(app);
  await sendAs(app, formerEditor, `POST ${url}/resolve`, { status: 'upheld' });
  const deletion = await sendAs(app, formerEditor, 'POST /me/deletion');
  await sendAs(app, editor, `POST /editor/deletions/${deletion.id}/complete`);

  const { decision } = await sendAs(app, editor, `GET ${url}`);

  expect(decision).toEqual({ editorName: null, decidedAt: expect.any(String) });
});

test('a report stays closed once its reporter has reported the request again', async () => {
  const { url, requestId, user } = await createDismissedReport();
  await sendAs(app, user, `POST /requests/${requestId}/report`, { reason: 'fraud' });

  const response = await client.post(editor, `${url}/reopen`);

  expect([response.statusCode, response.json().code]).toEqual([409, 'reported_again']);
});
