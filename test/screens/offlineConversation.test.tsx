import { StackActions } from '@react-navigation/native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { addAdvocate } from '../../dev/standIn/factories';
import {
  addAcceptedRequest,
  addMessage,
  SAMPLE_REQUEST,
  type RequestOptions,
} from '../../dev/standIn/requestFactories';
import { REQUEST_POLL_INTERVAL_MS } from '../../src/constants/requests';
import { navigationRef } from '../../src/navigation/actions';
import { pressControl } from '../support/interactions';
import { relaunchApp } from '../support/relaunchApp';
import { failRoute, renderApp, setSwitches, standIn } from '../support/renderApp';

const MESSAGES_ROUTE = 'GET /requests/{id}/messages';
const MISSING_NOTICE = 'Messages may be missing here';
/** Its excerpt ends with ten digits of the account number. */
const LONG_MESSAGE = `${'My account is'.padEnd(109, '.')} 987654321012`;

function addConversation(texts: string[], options?: RequestOptions) {
  const request = addAcceptedRequest(standIn.state, options);
  for (const text of texts) addMessage(standIn.state, request.user, request.requestId, text);
  return request;
}

function waitForPoll() {
  return act(() => jest.advanceTimersByTimeAsync(REQUEST_POLL_INTERVAL_MS + 100));
}

/** Loads the advocate's Inbox without opening its conversation. */
async function loadInbox(...texts: string[]) {
  const request = addConversation(texts);
  await renderApp({ signedInAs: request.advocate, screen: 'Inbox' });
  await screen.findByText(SAMPLE_REQUEST.subject);
  await waitForPoll();
  return request;
}

async function openConversationOffline() {
  await setSwitches({ offline: true });
  await relaunchApp({ screen: 'Inbox' });
  await pressControl(/Deposit not returned/);
  await screen.findByLabelText('Write a message');
}

describe('the unread messages of a list', () => {
  test('open whole offline', async () => {
    await loadInbox('First', LONG_MESSAGE);

    await openConversationOffline();

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByText(LONG_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_NOTICE)).toBeNull();
  });

  test('stay unread', async () => {
    await loadInbox('First');

    expect(standIn.state.requests[0]?.internal.unreadIds.advocate).toHaveLength(1);
  });

  test('stay unread while the list covers their conversation', async () => {
    const { user, advocate, requestId } = addConversation([]);
    await renderApp({ signedInAs: advocate, screen: 'Conversation', params: { requestId } });
    await screen.findByText(/No messages yet/);
    await act(async () => navigationRef.dispatch(StackActions.push('Inbox')));
    addMessage(standIn.state, user, requestId, 'First');

    await waitForPoll();
    await waitForPoll();

    expect(screen.getByLabelText(/, First, /, { includeHiddenElements: true })).toBeDefined();
    expect(standIn.state.requests[0]?.internal.unreadIds.advocate).toHaveLength(1);
  });

  test('are loaded once, for at most ten conversations', async () => {
    const advocate = addAdvocate(standIn.state);
    for (let index = 0; index < 12; index += 1) addConversation(['First'], { advocate });
    const listMessages = jest.spyOn(standIn.handlers, MESSAGES_ROUTE);
    await renderApp({ signedInAs: advocate, screen: 'Inbox' });
    await waitForPoll();

    await relaunchApp({ screen: 'Inbox' });
    await waitForPoll();

    expect(listMessages).toHaveBeenCalledTimes(10);
  });
});

describe('offline, a conversation that was never loaded', () => {
  beforeEach(() => {
    failRoute(MESSAGES_ROUTE);
  });

  test('shows the request and the last message, with a notice', async () => {
    await loadInbox('First', 'Cheque no 004512');

    await openConversationOffline();

    expect(screen.getByText(SAMPLE_REQUEST.message)).toBeOnTheScreen();
    expect(screen.getByText(MISSING_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText(/, Cheque no 004512, /)).toBeOnTheScreen();
  });

  test('marks a truncated last message and links nothing in it', async () => {
    await loadInbox(LONG_MESSAGE);

    await openConversationOffline();

    expect(screen.getByLabelText(/9876543210…, Start of the message/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('has one Retry for a failed message', async () => {
    await loadInbox('First');
    await openConversationOffline();

    await fireEventAsync.changeText(screen.getByLabelText('Write a message'), 'In court.');
    await pressControl('Send message');

    await screen.findByText("Not sent. You're offline.");
    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });
});

test('offline, a stored conversation shows the newer message of its row', async () => {
  const { user, requestId } = await loadInbox('First');
  failRoute(MESSAGES_ROUTE);
  addMessage(standIn.state, user, requestId, 'ok madam');
  await waitForPoll();

  await openConversationOffline();

  expect(screen.getByLabelText(/, First, /)).toBeOnTheScreen();
  expect(screen.getByText(MISSING_NOTICE)).toBeOnTheScreen();
  expect(screen.getByLabelText(/, ok madam, /)).toBeOnTheScreen();
});

test('reconnecting replaces the notice with the missing messages', async () => {
  const restoreRoute = failRoute(MESSAGES_ROUTE);
  await loadInbox('First', 'Second');
  await openConversationOffline();
  restoreRoute();

  await setSwitches({ offline: false });

  await screen.findByLabelText(/, First, /);
  expect(screen.getAllByLabelText(/, Second, /)).toHaveLength(1);
  expect(screen.queryByText(MISSING_NOTICE)).toBeNull();
});

test('offline, a long conversation says that earlier messages are missing', async () => {
  await loadInbox(...Array.from({ length: 21 }, (_text, index) => `Document ${index}`));

  await openConversationOffline();

  expect(screen.getByText('Earlier messages are not on this phone')).toBeOnTheScreen();
});

describe('after an offline launch, the unread badge', () => {
  async function loadHome() {
    const { advocate } = addConversation(['First']);
    addConversation(['First', 'Second'], { advocate, subject: 'Accident claim' });
    await renderApp({ signedInAs: advocate });
    await screen.findAllByRole('button', { name: /^Inbox, 3/ });
  }

  test('keeps its count', async () => {
    await loadHome();
    await setSwitches({ offline: true });

    await relaunchApp();

    expect(await screen.findAllByRole('button', { name: /^Inbox, 3/ })).not.toHaveLength(0);
  });

  test('omits what was read since Home was last shown', async () => {
    await loadHome();
    await act(async () => navigationRef.navigate('Inbox'));
    await pressControl(/Accident claim/);
    await waitForPoll();
    await setSwitches({ offline: true });

    await relaunchApp();

    expect(await screen.findAllByRole('button', { name: /^Inbox, 1/ })).not.toHaveLength(0);
  });
});

test('a user can call the advocate after an offline launch', async () => {
  const advocate = addAdvocate(standIn.state, { phone: '+919812345678', showPhone: true });
  const { user } = addConversation([], { advocate });
  await renderApp({ signedInAs: user, screen: 'MyRequests' });
  await screen.findByText(SAMPLE_REQUEST.subject);
  await waitForPoll();

  await setSwitches({ offline: true });
  await relaunchApp({ screen: 'MyRequests' });
  await pressControl(/Deposit not returned/);

  expect(await screen.findByRole('button', { name: /^Call/ })).toBeEnabled();
});
