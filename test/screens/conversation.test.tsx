import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAcceptedRequest, addMessage } from '../../dev/standIn/requestFactories';
import { MESSAGE_POLL_INTERVAL_MS } from '../../src/constants/requests';
import { signOut } from '../../src/hooks/useAuth';
import { useOutboxStore } from '../../src/stores/outboxStore';
import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

/** Opens, from My requests, a conversation that holds one message from the advocate. */
async function renderConversation() {
  const request = addAcceptedRequest(standIn.state);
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

async function writeMessageOffline(text: string) {
  await setSwitches({ offline: true });
  await writeMessage(text);
  await screen.findByText("Not sent. You're offline.");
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
  await writeMessageOffline('Yes, two.');
  await pressControl('Back');
  await pressControl(/, Accepted,/);

  await pressControl('Retry');

  await screen.findByLabelText(/^You, Yes, two., \d/);
  expect(listStoredTexts()).toEqual(['Yes, two.', 'Any receipts?']);
});

test('the list marks a conversation that has a failed message', async () => {
  await renderConversation();
  await writeMessageOffline('Yes, two.');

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

test('a failed message can be deleted', async () => {
  await renderConversation();
  await writeMessageOffline('Yes, two.');

  await pressControl('Delete');
  await screen.findByText('Delete this message?');
  await pressControl('Delete');

  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
});

test('signing out removes failed messages from the phone', async () => {
  await renderConversation();
  await writeMessageOffline('Yes, two.');

  await act(signOut);

  expect(useOutboxStore.getState().messages).toEqual([]);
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
