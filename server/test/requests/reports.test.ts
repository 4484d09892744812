import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import type { Page } from '../../src/lib/pagination.js';
import type { QueuedReport } from '../../src/modules/reports/schemas.js';
import { createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAcceptedRequest, createSentRequest, postMessage } from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);
const editor = await createEditor(app);

async function createReport(reporter: TestAccount, requestId: string): Promise<string> {
  const body = { reason: 'fraud', details: 'Asked for money.' };
  return (await client.post(reporter, `/requests/${requestId}/report`, body)).json().id;
}

async function findQueuedReport(
  reportId: string,
  viewer = editor,
): Promise<QueuedReport | undefined> {
  const response = await client.get(viewer, '/editor/reports?limit=100');
  return response.json<Page<QueuedReport>>().items.find(({ id }) => id === reportId);
}

describe('reporting', () => {
  it.each([
    ['user', 'advocate'],
    ['advocate', 'user'],
  ] as const)('queues a report by the %s about the %s', async (reporterSide, reportedSide) => {
    const request = await createSentRequest(app);

    const reportId = await createReport(request[reporterSide], request.id);

    expect(await findQueuedReport(reportId)).toMatchObject({
      reason: 'fraud',
      details: 'Asked for money.',
      reporter: { side: reporterSide, accountId: request[reporterSide].id },
      reported: { side: reportedSide, accountId: request[reportedSide].id },
    });
  });

  it('refuses a second report while the first is open', async () => {
    const { id, user } = await createSentRequest(app);
    await createReport(user, id);

    const response = await client.post(user, `/requests/${id}/report`, { reason: 'spam' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'already_reported']);
  });
});

describe('reviewing', () => {
  it('shows the conversation up to the report and no further', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await postMessage(app, advocate, id, { text: 'Before' });
    const reportId = await createReport(user, id);
    await postMessage(app, user, id, { text: 'After' });

    const { evidence } = (await client.get(editor, `/editor/reports/${reportId}`)).json();

    expect(evidence.messages).toMatchObject([{ senderSide: 'advocate', text: 'Before' }]);
  });

  it('hides a report from an editor who is a party to it', async () => {
    const reportedEditor = await createEditor(app);
    const { id, advocate } = await createSentRequest(app, {}, { user: reportedEditor });
    const reportId = await createReport(advocate, id);

    const response = await client.post(reportedEditor, `/editor/reports/${reportId}/resolve`, {
      status: 'dismissed',
    });

    expect(response.statusCode).toBe(404);
    expect(await findQueuedReport(reportId, reportedEditor)).toBeUndefined();
  });
});

describe('a resolved report', async () => {
  const { id, user } = await createSentRequest(app);
  const reportId = await createReport(user, id);
  const url = `/editor/reports/${reportId}`;
  await client.post(editor, `${url}/resolve`, { status: 'upheld' });

  it('leaves the queue', async () => {
    expect(await findQueuedReport(reportId)).toBeUndefined();
  });

  it('no longer shows the conversation', async () => {
    expect((await client.get(editor, url)).json()).toMatchObject({
      status: 'upheld',
      evidence: null,
    });
  });

  it('is in the audit log', async () => {
    const entries = await app.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.targetId, reportId));

    expect(entries).toMatchObject([{ action: 'report.resolve', editorId: editor.id }]);
  });

  it('cannot be resolved again', async () => {
    const response = await client.post(editor, `${url}/resolve`, { status: 'dismissed' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'already_resolved']);
  });
});
