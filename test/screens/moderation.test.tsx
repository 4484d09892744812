import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Session } from '../../dev/launch';
import { addAccount, addAdvocate, addEditor } from '../../dev/standIn/factories';
import { recordDecision } from '../../dev/standIn/handlers/audit';
import { createReport } from '../../dev/standIn/handlers/reports';
import { suspendAccount } from '../../dev/standIn/handlers/suspensions';
import { addRequest } from '../../dev/standIn/requestFactories';
import type { AuditEntry } from '../../src/hooks/useAuditLog';
import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/interactions';
import { failRoute, renderApp, standIn } from '../support/renderApp';

function addReportAbout(user: Session) {
  const { requestId, advocate } = addRequest(standIn.state, { user });
  return createReport(standIn.state, advocate.account, requestId, { reason: 'spam' });
}

function addDeletionRequest({ account }: Session) {
  standIn.state.deletionRequests.push({
    id: '1',
    accountId: account.id,
    status: 'open',
    createdAt: '2027-01-04T10:00:00Z',
    completedAt: null,
  });
}

function listSuspendedIds() {
  return standIn.state.accounts.filter(({ suspended }) => suspended).map(({ id }) => id);
}

function renderAsEditor(screenName: 'ReportQueue' | 'DeletionQueue' | 'AuditLog') {
  return renderApp({ signedInAs: addEditor(standIn.state), screen: screenName });
}

async function openReportAbout(user: Session) {
  const report = addReportAbout(user);
  await renderAsEditor('ReportQueue');
  await pressControl(/^Spam or advertising/);
  return report;
}

describe('a report', () => {
  test('suspends the reported account after a confirmation', async () => {
    const user = addAccount(standIn.state);
    await openReportAbout(user);

    await pressControl(/^Uphold and suspend/);
    await pressControl('Suspend');

    await screen.findByText('No reports to review');
    expect(listSuspendedIds()).toEqual([user.account.id]);
  });

  test('suspends nobody if the confirmation is cancelled', async () => {
    await openReportAbout(addAccount(standIn.state));

    await pressControl(/^Uphold and suspend/);
    await pressControl('Cancel');

    expect(listSuspendedIds()).toEqual([]);
  });

  test("leads to the reported person's earlier reports", async () => {
    const user = addAccount(standIn.state);
    Object.assign(addReportAbout(user), { status: 'upheld', reason: 'fraud' });
    await openReportAbout(user);

    await pressControl('History of Asha Verma, 1 upheld report');

    expect(await screen.findByText('Fraud or a scam')).toBeVisible();
  });

  test('about a suspended person says that Dismiss does not lift the suspension', async () => {
    const user = addAccount(standIn.state);
    suspendAccount(standIn.state, user.account.id);

    await openReportAbout(user);

    expect(await screen.findByText(/does not lift the suspension/)).toBeVisible();
  });

  test('that another editor has just dismissed offers Reopen after the refusal', async () => {
    const report = await openReportAbout(addAccount(standIn.state));
    await pressControl(/^Uphold and suspend/);
    report.status = 'dismissed';
    failRoute('POST /editor/reports/{id}/suspend', 'This report has already been resolved.', 409);

    await pressControl('Suspend');

    expect(await screen.findByRole('button', { name: 'Reopen report' })).toBeVisible();
  });

  test('returns to the queue when its dismissal is undone', async () => {
    await openReportAbout(addAccount(standIn.state));
    await pressControl('Dismiss');
    await screen.findByText('No reports to review');

    await pressControl('Undo');

    expect(await screen.findByText('Spam or advertising')).toBeVisible();
  });
});

describe('a decided report', () => {
  async function renderDecidedReport(editorName: string | null) {
    const { id: reportId } = Object.assign(addReportAbout(addAccount(standIn.state)), {
      status: 'dismissed',
      decision: { editorName, decidedAt: '2027-01-04T10:00:00Z' },
    });
    await renderApp({
      signedInAs: addEditor(standIn.state),
      screen: 'ReportDetail',
      params: { reportId },
    });
  }

  test.each([
    ['Kabir Sen', /^Dismissed by Kabir Sen on 4 Jan 2027/],
    [null, /^Dismissed by a former editor on 4 Jan 2027/],
  ])('says who decided it and when, for editorName %s', async (editorName, expected) => {
    await renderDecidedReport(editorName);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('shows its conversation once it is reopened', async () => {
    await renderDecidedReport('Kabir Sen');

    await pressControl('Reopen report');
    await pressControl('Reopen');

    expect(await screen.findByText(/^My landlord has kept the deposit/)).toBeVisible();
  });
});

test('a suspension is lifted from the Suspended list', async () => {
  suspendAccount(standIn.state, addAccount(standIn.state).account.id);
  await renderAsEditor('ReportQueue');
  await pressControl('Suspended', 'radio');
  await screen.findByText('Asha Verma');
  expectAccessibleControls();

  await pressControl('Lift suspension of Asha Verma');
  await pressControl('Lift');

  expect(await screen.findByText('Nobody is suspended')).toBeVisible();
});

describe('a deletion request with an open report', () => {
  async function renderDeletionQueue() {
    const user = addAccount(standIn.state);
    addReportAbout(user);
    addReportAbout(addAccount(standIn.state, { name: 'Rohan Iyer' }));
    addDeletionRequest(user);
    await renderAsEditor('DeletionQueue');
  }

  test('shows the role and the count', async () => {
    await renderDeletionQueue();

    expect(await screen.findByText('1 open report')).toBeVisible();
    expect(screen.getByText('User')).toBeVisible();
    expectAccessibleControls();
  });

  test("leads from its confirmation to that person's reports", async () => {
    await renderDeletionQueue();

    await pressControl('Erase the data of Asha Verma');
    await pressControl('Review reports');

    expect(await screen.findByText(/About Asha Verma/)).toBeVisible();
    expect(screen.queryByText(/Rohan Iyer/)).not.toBeOnTheScreen();
  });
});

describe('the deletion request of a suspended, revoked and reported advocate', () => {
  async function renderDeletionQueue() {
    const advocate = addAdvocate(standIn.state);
    addReportAbout(advocate).status = 'upheld';
    suspendAccount(standIn.state, advocate.account.id);
    standIn.state.decisionsByAccountId.set(advocate.account.id, [
      {
        action: 'revoke',
        reason: 'Not on the roll.',
        decidedAt: '2027-01-04T10:00:00Z',
        snapshot: null,
      },
    ]);
    addDeletionRequest(advocate);
    await renderAsEditor('DeletionQueue');
  }

  test('shows that record on its card', async () => {
    await renderDeletionQueue();

    for (const label of ['Suspended', 'Verification revoked', '1 upheld report']) {
      expect(await screen.findByText(label)).toBeVisible();
    }
  });

  test('warns in its confirmation that erasure removes that record', async () => {
    await renderDeletionQueue();

    await pressControl(/^Erase the data of/);

    expect(
      await screen.findByText(
        /^Suspended · Verification revoked · 1 upheld report This record is erased too/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('the audit log', () => {
  async function renderAuditLog(overrides: Partial<AuditEntry> = {}) {
    const { state } = standIn;
    recordDecision(state, addEditor(state).account, 'profile.approve', addAdvocate(state).profile);
    state.auditEntries.push({
      id: '1',
      action: 'report.resolve',
      detail: null,
      editorId: '2',
      editorName: 'Kabir Sen',
      targetId: '3',
      targetTitle: 'Asha Verma',
      reportReason: 'spam',
      reportStatus: 'upheld',
      createdAt: '2027-01-04T10:00:00Z',
      ...overrides,
    });
    await renderAsEditor('AuditLog');
    await screen.findByText('Profile approved');
  }

  test("gives a report's outcome, person and reason", async () => {
    await renderAuditLog();

    expect(screen.getByText('Report upheld')).toBeVisible();
    expect(screen.getByText('Asha Verma · Spam or advertising')).toBeVisible();
  });

  test.each([
    ['account.suspend', 'Erased account'],
    ['profile.revoke', 'Erased account'],
    ['deletion.complete', 'Erased account'],
    ['editor.grant', 'Erased account'],
    ['report.resolve', 'About or from an erased account'],
  ] as const)('names the erased target of %s', async (action, expected) => {
    await renderAuditLog({ action, targetTitle: null, reportReason: null });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('says that an update deleted a section', async () => {
    await renderAuditLog({ action: 'act.update', detail: 'part_deleted' });

    expect(screen.getByText('Deleted from an act')).toBeVisible();
  });

  test("opens an entry's profile", async () => {
    await renderAuditLog();

    await pressControl(/^Profile approved, Meera Kulkarni/);

    expect(await screen.findByRole('button', { name: /^Revoke/ })).toBeVisible();
  });

  test("opens an entry's report", async () => {
    await renderAuditLog({ targetId: addReportAbout(addAccount(standIn.state)).id });

    await pressControl(/^Report upheld/);

    expect(await screen.findByText('What was sent')).toBeVisible();
  });

  test('does not offer to open an erased report', async () => {
    await renderAuditLog({ targetTitle: null });

    expect(screen.queryByRole('button', { name: /^Report upheld/ })).not.toBeOnTheScreen();
  });

  test('filters by kind', async () => {
    await renderAuditLog();

    await pressControl('Reports', 'radio');

    await waitFor(() => expect(screen.queryByText('Profile approved')).not.toBeOnTheScreen());
    expect(screen.getByText('Report upheld')).toBeVisible();
  });

  test("finds entries by their editor's name", async () => {
    await renderAuditLog();

    fireEvent.changeText(screen.getByRole('searchbox'), 'kabir');

    await waitFor(() => expect(screen.queryByText('Profile approved')).not.toBeOnTheScreen());
    expect(screen.getByText('Report upheld')).toBeVisible();
  });
});
