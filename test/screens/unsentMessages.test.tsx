import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createId } from '../../dev/standIn/createId';
import { StandInError } from '../../dev/standIn/errors';
import { addAcceptedRequest } from '../../dev/standIn/requestFactories';
import { MESSAGE_POLL_INTERVAL_MS } from '../../src/constants/requests';
import { signOut } from '../../src/hooks/useAuth';
import { addToOutbox, useOutboxStore } from '../../src/stores/outboxStore';
import {
  listStoredTexts,
  renderConversation,
  writeMessage,
  writeMessagesOffline,
} from '../support/conversation';
import { pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';
import { relaunchApp } from '../support/relaunchApp';
import { failRoute, setSwitches, standIn } from '../support/renderApp';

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
