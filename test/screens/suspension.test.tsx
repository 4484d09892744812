import { act, screen, waitFor } from '@testing-library/react-native';
import type { Session } from '../../dev/launch';
import { createId } from '../../dev/standIn/createId';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { GRIEVANCE_CONTACT } from '../../dev/standIn/handlers/auth';
import { liftSuspension, suspendAccount } from '../../dev/standIn/handlers/suspensions';
import { addAcceptedRequest, addRequest } from '../../dev/standIn/requestFactories';
import { getMessageDraftKey } from '../../src/services/requests/draftKeys';
import { moveOutboxToDrafts } from '../../src/services/requests/moveOutboxToDrafts';
import { readDraft, saveDraft } from '../../src/stores/draftStore';
import { addToOutbox, countOutboxMessages } from '../../src/stores/outboxStore';
import { startSession, updateAccount } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { relaunchApp } from '../support/relaunchApp';
import { failRoute, renderApp, standIn } from '../support/renderApp';

const TITLE = 'Your account is suspended';

/** The returned session predates the suspension, so the app must learn of it from the server. */
function suspendSession(session: Session): Session {
  suspendAccount(standIn.state, session.account.id);
  return session;
}

test('Account says whom to contact for an appeal', async () => {
  await renderApp({ signedInAs: suspendSession(addAccount(standIn.state)), screen: 'Account' });

  expect(
    await screen.findByText(`To appeal, contact ${GRIEVANCE_CONTACT}`, { exact: false }),
  ).toBeVisible();
});

test('Home shows the suspension instead of the advice to turn on visibility', async () => {
  await renderApp({ signedInAs: suspendSession(addAdvocate(standIn.state)) });

  expect(await screen.findByText(/can’t appear in search.*To appeal/)).toBeVisible();
  expect(screen.queryByText(/verified, but hidden/)).not.toBeOnTheScreen();
});

test('the visibility switch is disabled', async () => {
  await renderApp({ signedInAs: suspendSession(addAdvocate(standIn.state)), screen: 'Visibility' });

  await screen.findByText(TITLE);

  expect(screen.getByRole('switch', { name: /^Show me in search/ })).toBeDisabled();
});

test('Send request is disabled', async () => {
  await renderApp({
    signedInAs: suspendSession(addAccount(standIn.state)),
    screen: 'AdvocateDetail',
    params: { accountId: addAdvocate(standIn.state).account.id },
  });

  await screen.findByText(TITLE);

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  expectAccessibleControls();
});

describe('a received request', () => {
  async function renderRequest() {
    const { advocate, requestId } = addRequest(standIn.state);
    await renderApp({
      signedInAs: suspendSession(advocate),
      screen: 'RequestDetail',
      params: { requestId },
    });
    await screen.findByText(TITLE);
  }

  test('offers neither Accept nor Decline', async () => {
    await renderRequest();

    expect(screen.queryAllByRole('button', { name: /^(Accept|Decline)/ })).toEqual([]);
  });

  test('leads to the contact for an appeal', async () => {
    await renderRequest();

    await pressControl(/See how to appeal/);

    expect(await screen.findByText(/To appeal, contact/)).toBeVisible();
  });
});

describe('a message that is refused for a suspension', () => {
  async function sendRefusedMessage() {
    const { user, requestId } = addAcceptedRequest(standIn.state);
    await renderApp({ signedInAs: user, screen: 'Conversation', params: { requestId } });
    await fillFields({ 'Write a message': 'Are you there?' });
    suspendSession(user);
    await pressControl('Send message');
    await screen.findByText(TITLE);
    return { user, requestId };
  }

  test('closes the composer', async () => {
    await sendRefusedMessage();

    expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
  });

  test('is reported as not sent', async () => {
    await sendRefusedMessage();

    expect(await screen.findByText(`1 message not sent. ${TITLE}.`)).toBeOnTheScreen();
  });

  test('is not offered for a retry', async () => {
    await sendRefusedMessage();

    await waitFor(async () => expect(await countOutboxMessages()).toBe(0));
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('is in the composer after the suspension is lifted', async () => {
    const { user, requestId } = await sendRefusedMessage();

    liftSuspension(standIn.state, user.account.id);
    await relaunchApp({ screen: 'Conversation', params: { requestId } });

    expect(await screen.findByDisplayValue('Are you there?')).toBeVisible();
  });

  test('is in the composer of a conversation that stayed open until the lift', async () => {
    const { user } = await sendRefusedMessage();
    await screen.findByText(`1 message not sent. ${TITLE}.`);

    liftSuspension(standIn.state, user.account.id);
    await act(() => updateAccount({ ...user.account, suspended: false }));

    expect(await screen.findByDisplayValue('Are you there?')).toBeVisible();
  });
});

test('unsent messages precede the draft, in the order that they were written', async () => {
  const { user, requestId } = addAcceptedRequest(standIn.state);
  await startSession(user);
  for (const text of ['First', 'Second']) await addToOutbox({ id: createId(), requestId, text });
  await saveDraft(getMessageDraftKey(requestId), 'Third');

  await moveOutboxToDrafts();

  expect(await readDraft(getMessageDraftKey(requestId))).toBe('First\n\nSecond\n\nThird');
});

test('a stored account that lacks `suspended` has a composer', async () => {
  const { user, requestId } = addAcceptedRequest(standIn.state);
  Reflect.deleteProperty(user.account, 'suspended');
  failRoute('GET /me');

  await renderApp({ signedInAs: user, screen: 'Conversation', params: { requestId } });

  expect(await screen.findByLabelText('Write a message')).toBeVisible();
});
