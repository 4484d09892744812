import { fireEvent, screen } from '@testing-library/react-native';
import { addAccount, addAdvocate, addEditor } from '../../dev/standIn/factories';
import { createReport } from '../../dev/standIn/handlers/reports';
import { decideRequest, markRequestRead } from '../../dev/standIn/handlers/requests';
import {
  addAcceptedRequest,
  addBlock,
  addMessage,
  addRequest,
  SAMPLE_REQUEST,
  type AddedRequest,
} from '../../dev/standIn/requestFactories';
import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/interactions';
import { failRoute, renderApp, services, standIn } from '../support/renderApp';

async function renderDetail(request: AddedRequest, side: 'user' | 'advocate') {
  await renderApp({
    signedInAs: request[side],
    screen: 'RequestDetail',
    params: { requestId: request.requestId },
  });
  await screen.findByText(SAMPLE_REQUEST.message);
}

describe('the advocate', () => {
  test('sees a request as read in the inbox after opening it', async () => {
    await renderApp({ signedInAs: addRequest(standIn.state).advocate });
    await pressControl('Inbox, 1 unread');

    await pressControl(/, Sent,/);
    await screen.findByText('Read');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /, Read,/ })).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('filters the inbox', async () => {
    await renderApp({ signedInAs: addAcceptedRequest(standIn.state).advocate, screen: 'Inbox' });

    await pressControl('To answer', 'radio');

    expect(await screen.findByText('Nothing to answer')).toBeOnTheScreen();
  });

  test("sees the requester's email only after Accept", async () => {
    const request = addRequest(standIn.state);
    await renderDetail(request, 'advocate');
    expect(screen.queryByText(request.user.account.email)).not.toBeOnTheScreen();

    await pressControl('Accept');

    expect(await screen.findByText(request.user.account.email)).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('calls the number of an accepted request', async () => {
    await renderDetail(
      addAcceptedRequest(standIn.state, { preferredMethod: 'phone', phone: '98765 43210' }),
      'advocate',
    );

    await pressControl('Call');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:+919876543210');
  });

  test.each([
    ['phone', 'Call'],
    ['email', 'Email'],
    ['in_app', 'Message'],
  ] as const)(
    'for the method %s, has %s as the last, primary action',
    async (preferredMethod, label) => {
      await renderDetail(
        addAcceptedRequest(standIn.state, { preferredMethod, phone: '98765 43210' }),
        'advocate',
      );

      expect(
        screen.getAllByRole('button', { name: /^(Call|Email|Message)$/ }).at(-1),
      ).toHaveAccessibleName(label);
    },
  );

  test('declines with a preset note', async () => {
    await renderDetail(addRequest(standIn.state), 'advocate');
    await pressControl('Decline');

    await pressControl('Not my area', 'checkbox');
    await pressControl('Decline request');

    await screen.findByText('Declined');
    expect(standIn.state.requests).toMatchObject([
      { declineNote: 'I do not handle this kind of matter.' },
    ]);
  });

  test('removes a preset note by pressing it again', async () => {
    await renderDetail(addRequest(standIn.state), 'advocate');
    await pressControl('Decline');
    await pressControl('Not my area', 'checkbox');
    await pressControl('No time now', 'checkbox');

    await pressControl('Not my area', 'checkbox');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'I cannot take a new matter at present.',
    );
  });

  test('declines with a note that a failed attempt kept', async () => {
    const restoreRoute = failRoute('POST /inbox/{id}/decline', 'Try later.');
    await renderDetail(addRequest(standIn.state), 'advocate');
    await pressControl('Decline');
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'I am away.');
    await pressControl('Decline request');
    await screen.findByText('Try later.');
    restoreRoute();

    await pressControl('Decline request');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(standIn.state.requests).toMatchObject([{ declineNote: 'I am away.' }]);
  });

  test('no longer sees a request that was erased after the inbox loaded', async () => {
    await renderApp({ signedInAs: addRequest(standIn.state).advocate, screen: 'Inbox' });
    const card = await screen.findByRole('button', { name: /, Sent,/ });
    standIn.state.requests = [];

    fireEvent.press(card);

    expect(await screen.findByText('This request is no longer available.')).toBeOnTheScreen();
  });
});

describe('the user', () => {
  test('is led from an empty list to the directory', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state), screen: 'MyRequests' });

    await pressControl('Find an advocate');

    expect(await screen.findByRole('tab', { name: 'Advocates' })).toBeSelected();
  });

  test('withdraws a sent request', async () => {
    await renderDetail(addRequest(standIn.state), 'user');

    await pressControl('Withdraw request');
    await pressControl('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('withdraws a request that was read but not answered', async () => {
    const request = addRequest(standIn.state);
    markRequestRead(standIn.state, request.advocate.account, request.requestId);
    await renderDetail(request, 'user');

    await pressControl('Withdraw request');
    await pressControl('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('calls the public number of an advocate who accepted', async () => {
    const advocate = addAdvocate(standIn.state, { phone: '+919812345678', showPhone: true });
    await renderDetail(
      addAcceptedRequest(standIn.state, {
        advocate,
        preferredMethod: 'phone',
        phone: '98765 43210',
      }),
      'user',
    );

    await pressControl('Call');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:+919812345678');
  });

  test('calls a number from the decline note', async () => {
    const request = addRequest(standIn.state);
    const note = 'Try my colleague on 98765 43210.';
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined', note);
    await renderDetail(request, 'user');

    fireEvent.press(screen.getByText('98765 43210'));

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:+919876543210');
  });

  test('calls the legal aid helpline after a decline', async () => {
    const request = addRequest(standIn.state);
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined');
    await renderDetail(request, 'user');

    await pressControl(/^Call 15100/);

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:15100');
  });

  test('clears the badge by opening a decided request', async () => {
    await renderDetail(addAcceptedRequest(standIn.state), 'user');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'My requests' })).toBeOnTheScreen();
    expect(standIn.state.requests[0]?.internal.unreadIds.user).toEqual([]);
  });

  test("searches for the subject, not the advocate's areas, after a decline without an area", async () => {
    const request = addRequest(standIn.state);
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined');
    await renderDetail(request, 'user');

    await pressControl(/^Find another advocate/);

    expect(await screen.findByRole('searchbox')).toHaveDisplayValue(SAMPLE_REQUEST.subject);
  });

  test("is offered the area's advocates in any city after a decline", async () => {
    const request = addRequest(standIn.state, { practiceArea: 'tax' });
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined');
    addAdvocate(standIn.state, {
      displayName: 'Imran Shaikh',
      city: 'Nashik',
      practiceAreas: ['tax'],
    });
    await renderDetail(request, 'user');

    await pressControl('Find another advocate, Tax');

    expect(await screen.findByText('Imran Shaikh')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Advocates' })).toBeSelected();
  });
});

test.each([
  ['user', 'Advocate’s note'],
  ['advocate', 'Your note'],
] as const)('the %s sees a decline note as "%s"', async (side, title) => {
  const request = addRequest(standIn.state);
  decideRequest(
    standIn.state,
    request.advocate.account,
    request.requestId,
    'declined',
    'I am away.',
  );

  await renderDetail(request, side);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('blocking and reporting', () => {
  test('a block replaces Message with Unblock', async () => {
    await renderDetail(addAcceptedRequest(standIn.state), 'user');

    await pressControl(/^Block,/);
    await screen.findByText('Block Meera Kulkarni?');
    await pressControl('Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
  });

  test('Unblock removes a person from the list', async () => {
    const { user, advocate } = addRequest(standIn.state);
    addBlock(standIn.state, user, advocate);
    await renderApp({ signedInAs: user, screen: 'BlockedPeople' });

    await pressControl(`Unblock ${advocate.account.name}`);

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });

  test.each([
    ['user', 'Blocked'],
    ['advocate', 'Closed'],
  ] as const)("after the user's block, the %s sees %s beside the status", async (side, label) => {
    const request = addAcceptedRequest(standIn.state);
    addBlock(standIn.state, request.user, request.advocate);

    await renderDetail(request, side);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('a report can block in the same step', async () => {
    await renderDetail(addRequest(standIn.state), 'user');
    await pressControl(/^Report,/);
    await pressControl('Abuse or harassment', 'radio');

    await pressControl('Also block them', 'checkbox');
    await pressControl('Send report');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    expect(screen.getByText('You reported this')).toBeOnTheScreen();
    expect(screen.getByText('Report sent. Meera Kulkarni is blocked.')).toBeOnTheScreen();
  });

  test.each([
    ['open', 'You reported this'],
    ['upheld', 'Your report was upheld'],
    ['dismissed', 'Your report was closed'],
  ] as const)('a report that is %s replaces Report with "%s"', async (status, text) => {
    const request = addRequest(standIn.state);
    createReport(standIn.state, request.user.account, request.requestId, {
      reason: 'spam',
    }).status = status;

    await renderDetail(request, 'user');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Report,/ })).not.toBeOnTheScreen();
  });

  test('a report needs a reason', async () => {
    await renderDetail(addRequest(standIn.state), 'user');
    await pressControl(/^Report,/);

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('a report is sent with its reason', async () => {
    await renderDetail(addRequest(standIn.state), 'advocate');
    await pressControl(/^Report,/);
    await pressControl('Spam or advertising', 'radio');

    await pressControl('Send report');

    await screen.findByText('Report sent to the editors');
    expect(standIn.state.reports).toMatchObject([{ reason: 'spam', reported: { side: 'user' } }]);
  });

  test('an editor reads the evidence and decides in two taps', async () => {
    const { requestId, user, advocate } = addAcceptedRequest(standIn.state);
    addMessage(standIn.state, advocate, requestId, 'Pay me first.');
    createReport(standIn.state, user.account, requestId, { reason: 'fraud' });
    await renderApp({ signedInAs: addEditor(standIn.state), screen: 'ReportQueue' });

    await pressControl(/Fraud or a scam/);
    await screen.findByText('Pay me first.');
    expectAccessibleControls();
    await pressControl('Uphold');

    expect(await screen.findByText('No reports to review')).toBeOnTheScreen();
  });
});
