import { expect, test } from 'vitest';
import { getReportHistory } from '../../src/modules/reports/history.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createOpenReport } from '../support/reports.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const editor = await createEditor(app);
const EMPTY_HISTORY = { openReportCount: 0, upheldReportCount: 0, suspended: false };

test('a report counts the other open and upheld reports against the account', async () => {
  const { url, user } = await createOpenReport(app, 'advocate');
  await createOpenReport(app, 'advocate', { user });
  for (const status of ['upheld', 'upheld', 'dismissed']) {
    const otherReport = await createOpenReport(app, 'advocate', { user });
    await sendAs(app, editor, `POST ${otherReport.url}/resolve`, { status });
  }

  const { history } = await sendAs(app, editor, `GET ${url}`);

  expect(history).toEqual({ openReportCount: 1, upheldReportCount: 2, suspended: false });
});

test('a report that the account made is not counted against it', async () => {
  const { user } = await createOpenReport(app, 'user');

  expect(await getReportHistory(app.db, editor, user.id)).toEqual(EMPTY_HISTORY);
});

test('the history does not reveal a report to the editor whom it is about', async () => {
  await createOpenReport(app, 'advocate', { user: editor });

  expect(await getReportHistory(app.db, editor, editor.id)).toEqual(EMPTY_HISTORY);
});

test('accountId limits the queue to the reports about or from that account', async () => {
  const reportAbout = await createOpenReport(app, 'advocate');
  const { user } = reportAbout;
  const reportFrom = await createOpenReport(app, 'user', { user });
  await createOpenReport(app, 'user');

  const { items } = await sendAs(app, editor, `GET /editor/reports?accountId=${user.id}`);

  expect(items).toMatchObject([{ id: reportAbout.id }, { id: reportFrom.id }]);
});
