import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createId } from '../../dev/standIn/createId';
import { StandInError } from '../../dev/standIn/errors';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import {
  addAcceptedRequest,
  addMessage,
  type RequestOptions,
} from '../../dev/standIn/requestFactories';
import { MESSAGE_POLL_INTERVAL_MS, REQUEST_POLL_INTERVAL_MS } from '../../src/constants/requests';
import { signOut } from '../../src/hooks/useAuth';
import { applyRequestChange } from '../../src/hooks/useRequests';
import { navigationRef } from '../../src/navigation/actions';
import { callApi } from '../../src/services/api/client';
import { countDrafts } from '../../src/stores/draftStore';
import { addToOutbox, useOutboxStore } from '../../src/stores/outboxStore';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';
import { relaunchApp } from '../support/relaunchApp';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';

/** Opens, from My requests, a conversation that holds one message from the advocate. */
async function renderConversation(options?: RequestOptions) {
  const request = addAcceptedRequest(standIn.state, options);
  addMessage(standIn.state, request.advocate, request.requestId, 'Any receipts?');
  await renderApp({ signedInAs: request.user, screen: 'MyRequests' });
  await pressControl(/2 unread/);
  await screen.findByLabelText(/^Meera Kulkarni, Any receipts/);
  return request;
}

async function writeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send message' })));
}

async function writeMessagesOffline(...texts: string[]) {
  await setSwitches({ offline: true });
  for (const text of texts) await writeMessage(text);
  await waitFor(() =>
    expect(screen.getAllByText("Not sent. You're offline.")).toHaveLength(texts.length),
  );
  await setSwitches({ offline: false });
}

function listStoredTexts() {
  return standIn.state.requests[0]?.internal.messages.map(({ text }) => text);
}

test('opening a conversation marks it as read', async () => {
  await renderConversation();

  await waitFor(() => expect(standIn.state.requests[0]?.internal.unreadIds.user).toEqual([]));
  expectAccessibleControls();
});

describe('the unread divider', () => {
  /** The list is inverted, so its rows are in the tree newest first. */
  function listRowTexts() {
    return screen
      .getAllByText(/^(New messages|Any receipts\?|First|Second)$/)
      .flatMap(({ props }) => props.children);
  }

  test('stays above the first message that was unread on opening', async () => {
    const { advocate, requestId } = await renderConversation();
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));
    await pressControl('Back');
    for (const text of ['First', 'Second']) addMessage(standIn.state, advocate, requestId, text);
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_POLL_INTERVAL_MS));

    await pressControl(/2 unread/);
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

    expect(listRowTexts()).toEqual(['Second', 'New messages', 'First', 'Any receipts?']);
  });

  test('is absent once everything was read', async () => {
    await renderConversation();
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));
    await pressControl('Back');

    await pressControl(/, Accepted,/);

    expect(listRowTexts()).toEqual(['Any receipts?']);
  });
});

test('a sent message appears once and empties the field', async () => {
  await renderConversation();

  await writeMessage('Yes, two.');

  await screen.findByLabelText(/^You, Yes, two., \d/);
  expect(screen.getAllByText('Yes, two.')).toHaveLength(1);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('a message over the limit stays in the field', async () => {
  await renderConversation();

  await writeMessage('a'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(listStoredTexts()).toEqual(['Any receipts?']);
});

test('a failed message is still there, with Retry, after leaving the screen', async () => {
  await renderConversation();
  await writeMessagesOffline('Yes, two.');
  await pressControl('Back');
  await pressControl(/, Accepted,/);

  await pressControl('Retry');

  await screen.findByLabelText(/^You, Yes, two., \d/);
  expect(listStoredTexts()).toEqual(['Yes, two.', 'Any receipts?']);
});

test('the list marks a conversation that has a failed message', async () => {
  await renderConversation();
  await writeMessagesOffline('Yes, two.');

  await pressControl('Back');

  expect(await screen.findByText('Message not sent')).toBeOnTheScreen();
});

test('Retry after a lost response stores the message once', async () => {
  await renderConversation();
  loseNextResponse('POST /requests/{id}/messages');
  await writeMessage('Yes, two.');

  await pressControl('Retry');

  await screen.findByLabelText(/^You, Yes, two., \d/);
  expect(listStoredTexts()).toEqual(['Yes, two.', 'Any receipts?']);
});

test('a message that is queued behind a failing one is not sent', async () => {
  await renderConversation();
  jest.spyOn(standIn.handlers, 'POST /requests/{id}/messages').mockImplementationOnce(() => {
    throw new StandInError(500, 'test_error', 'Try later.');
  });
  await setSwitches({ delay: true });

  await writeMessage('First');
  await writeMessage('Second');

  await screen.findByRole('button', { name: 'Retry all' }, { timeout: 10_000 });
  expect(listStoredTexts()).toEqual(['Any receipts?']);
});

test('a failed message can be deleted', async () => {
  await renderConversation();
  await writeMessagesOffline('Yes, two.');

  await pressControl('Delete');
  await screen.findByText('Delete this message?');
  await pressControl('Delete');

  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
});

test('signing out removes failed messages from the phone', async () => {
  await renderConversation();
  await writeMessagesOffline('Yes, two.');

  await act(signOut);

  expect(useOutboxStore.getState().messages).toEqual([]);
});

describe('a half-typed message', () => {
  async function typeDraft() {
    const request = await renderConversation();
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Write a message'), 'Yes, tw'),
    );
    return request;
  }

  test('is kept across Back, with no dialog', async () => {
    await typeDraft();

    await pressControl('Back');
    await pressControl(/, Accepted,/);

    expect(await screen.findByDisplayValue('Yes, tw')).toBeOnTheScreen();
  });

  test("is the preview of its request's row", async () => {
    await typeDraft();

    await pressControl('Back');

    expect(await screen.findByText('Draft: Yes, tw')).toBeOnTheScreen();
  });

  test('opens from its row although the conversation has no message', async () => {
    const { user, requestId } = addAcceptedRequest(standIn.state);
    await renderApp({ signedInAs: user, screen: 'Conversation', params: { requestId } });
    await fillFields({ 'Write a message': 'Yes, tw' });
    await relaunchApp({ screen: 'MyRequests' });

    await pressControl(/Draft: Yes, tw$/);

    expect(await screen.findByDisplayValue('Yes, tw')).toBeOnTheScreen();
  });

  test('is kept across a relaunch', async () => {
    const { requestId } = await typeDraft();

    await relaunchApp({ screen: 'Conversation', params: { requestId } });

    expect(await screen.findByDisplayValue('Yes, tw')).toBeOnTheScreen();
  });

  test('returns when a closed conversation reopens', async () => {
    const { requestId } = await typeDraft();
    await act(async () =>
      applyRequestChange(await callApi('POST /requests/{id}/block', { params: { id: requestId } })),
    );

    await pressControl('Unblock');

    expect(await screen.findByDisplayValue('Yes, tw')).toBeOnTheScreen();
  });

  test('does not appear in another conversation', async () => {
    const { user } = await typeDraft();
    const { requestId } = addAcceptedRequest(standIn.state, { user });

    await relaunchApp({ screen: 'Conversation', params: { requestId } });

    await screen.findByText(/No messages yet/);
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  test('is no longer a draft once it is sent', async () => {
    await typeDraft();

    await pressControl('Send message');

    expect(await countDrafts()).toBe(0);
  });
});

describe('after reconnection', () => {
  test('a failed message does not say that the phone is offline', async () => {
    await renderConversation();

    await writeMessagesOffline('Yes, two.');

    expect(screen.getByText(/^Not sent/)).not.toHaveTextContent(/offline/);
  });

  test('nothing is sent unasked', async () => {
    await renderConversation();
    await writeMessagesOffline('Yes, two.');

    await screen.findByText('1 message not sent');
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

    expect(listStoredTexts()).toEqual(['Any receipts?']);
  });

  test('the offer to send is made once', async () => {
    await renderConversation();
    await writeMessagesOffline('Yes, two.');
    await screen.findByText('1 message not sent');

    for (let pollCount = 0; pollCount < 3; pollCount += 1) {
      await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));
    }

    expect(screen.queryByText('1 message not sent')).toBeNull();
  });

  test("one tap on any screen sends every conversation's messages in order", async () => {
    const { user } = await renderConversation();
    await writeMessagesOffline('First', 'Second');
    const { requestId } = addAcceptedRequest(standIn.state, { user });
    await act(() => addToOutbox({ id: createId(), requestId, text: 'Third' }));
    await relaunchApp({ screen: 'Forms' });
    await screen.findByText('3 messages not sent');

    await pressControl('Send');

    await screen.findByText('3 messages sent');
    expect(
      standIn.state.requests.map(({ internal }) => internal.messages.map(({ text }) => text)),
    ).toEqual(expect.arrayContaining([['Second', 'First', 'Any receipts?'], ['Third']]));
  });

  test('one Retry sends the failed messages in order', async () => {
    await renderConversation();
    await writeMessagesOffline('First', 'Second');

    await pressControl('Retry all');

    await screen.findByLabelText(/^You, Second, \d/);
    expect(listStoredTexts()).toEqual(['Second', 'First', 'Any receipts?']);
  });

  test('a new message follows the failed ones, as the field says', async () => {
    await renderConversation();
    await writeMessagesOffline('First', 'Second');
    await fireEventAsync.changeText(screen.getByLabelText('Write a message'), 'Third');
    await screen.findByText('Your unsent messages will be sent first.');

    await pressControl('Send message');

    await screen.findByLabelText(/^You, Third, \d/);
    expect(listStoredTexts()).toEqual(['Third', 'Second', 'First', 'Any receipts?']);
  });

  test.each(['Advocates', 'MyRequests'] as const)(
    'a row on %s sends the failed messages',
    async (screenName) => {
      await renderConversation();
      await writeMessagesOffline('First', 'Second');
      await relaunchApp({ screen: screenName });

      await pressControl('Send 2 unsent messages');

      await screen.findByText('2 messages sent');
      expect(listStoredTexts()).toEqual(['Second', 'First', 'Any receipts?']);
    },
  );

  test('a new message closes the offer to send', async () => {
    await renderConversation();
    await writeMessagesOffline('First');
    await screen.findByText('1 message not sent');

    await writeMessage('Second');

    await waitFor(() => expect(screen.queryByText('1 message not sent')).toBeNull());
  });

  test('Retry stops at the first failure', async () => {
    await renderConversation();
    await writeMessagesOffline('First', 'Second');
    loseNextResponse('POST /requests/{id}/messages');

    await pressControl('Retry all');
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

    expect(listStoredTexts()).toEqual(['First', 'Any receipts?']);
  });
});

test("a refused message shows the server's reason", async () => {
  await renderConversation();
  failRoute('POST /requests/{id}/messages', 'Your account is suspended.', 403);

  await writeMessage('Yes, two.');

  expect(await screen.findByText('Not sent. Your account is suspended.')).toBeOnTheScreen();
});

test('a failed poll says that messages may be missing', async () => {
  await renderConversation();
  failRoute('GET /requests/{id}/messages');

  await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

  expect(await screen.findByText(/could not check for new messages/)).toBeOnTheScreen();
});

describe('the top bar', () => {
  const phone = '+919820012345';

  test("calls the advocate's public number", async () => {
    await renderConversation({ advocate: addAdvocate(standIn.state, { phone, showPhone: true }) });

    await pressControl('Call Meera Kulkarni');

    expect(services.sharing.openUrl).toHaveBeenCalledWith(`tel:${phone}`);
  });

  test("has no Call button when the advocate's number is hidden", async () => {
    const advocate = addAdvocate(standIn.state, { phone, showPhone: false });
    await renderConversation({ advocate, preferredMethod: 'phone', phone: '+919876543210' });

    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  test('opens the details from the name', async () => {
    await renderConversation();

    await pressControl('Meera Kulkarni, Deposit not returned');

    expect(navigationRef.getCurrentRoute()?.name).toBe('RequestDetail');
  });
});

describe('a link in a message', () => {
  const text = 'Ring 98765 43210, mail office@example.com or see www.example.com';

  async function renderLinks() {
    await renderConversation({ message: text });
  }

  test.each([
    ['98765 43210', 'tel:+919876543210'],
    ['office@example.com', 'mailto:office@example.com'],
    ['www.example.com', 'https://www.example.com'],
  ])('%s opens %s', async (linkText, expectedUrl) => {
    await renderLinks();

    await pressControl(linkText, 'link');

    expect(services.sharing.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test("is one of the bubble's screen reader actions", async () => {
    await renderLinks();
    const bubble = screen.getByLabelText(/^You, Ring/);
    const { name, label } = bubble.props.accessibilityActions[1];

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(label).toBe('Email office@example.com');
    expect(services.sharing.openUrl).toHaveBeenCalledWith('mailto:office@example.com');
  });

  test("is plain text in an editor's evidence", async () => {
    const { requestId } = await renderConversation({ message: text });
    await callApi('POST /requests/{id}/report', {
      params: { id: requestId },
      body: { reason: 'spam' },
    });

    await relaunchApp({
      signedInAs: addAccount(standIn.state, { isEditor: true }),
      screen: 'ReportDetail',
      params: { reportId: standIn.state.reports[0]?.id ?? '' },
    });

    await screen.findByText(text);
    expect(screen.queryByRole('link', { name: 'www.example.com' })).toBeNull();
  });
});

describe('polling', () => {
  afterEach(() => {
    screen.unmount();
    focusManager.setFocused(undefined);
  });

  test.each([
    ['shows a reply while the app is in the foreground', true, 1],
    ['stops while the app is in the background', false, 0],
  ])('%s', async (_behaviour, isForeground, expectedCount) => {
    const { advocate, requestId } = await renderConversation();
    focusManager.setFocused(isForeground);
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));
    addMessage(standIn.state, advocate, requestId, 'Come at four.');

    await act(() => jest.advanceTimersByTimeAsync(2 * MESSAGE_POLL_INTERVAL_MS));

    expect(screen.queryAllByText('Come at four.')).toHaveLength(expectedCount);
  });
});
