import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { t } from 'i18next';
import { addAccount, addAdvocate } from '../dev/standIn/factories';
import { addAcceptedRequest, addMessage, addRequest } from '../dev/standIn/requestFactories';
import { MESSAGE_POLL_INTERVAL_MS, REQUEST_POLL_INTERVAL_MS } from '../src/constants/requests';
import { applyRequestChange } from '../src/hooks/useRequests';
import { callApi } from '../src/services/api/client';
import { queryClient } from '../src/services/api/queryClient';
import { getMessagesKey } from '../src/services/requests/queryKeys';
import { endSession, expireSession, startSession } from '../src/stores/sessionStore';
import { fillFields, pressControl } from './support/interactions';
import { relaunchApp } from './support/relaunchApp';
import { failRoute, renderApp, services, setSwitches, standIn } from './support/renderApp';

const PHONE = '+919812345678';
const MESSAGE = 'I have two receipts.';

/** Opens a conversation from the advocate's Inbox. */
async function loadConversation() {
  const request = addAcceptedRequest(standIn.state, { preferredMethod: 'phone', phone: PHONE });
  addMessage(standIn.state, request.user, request.requestId, MESSAGE);
  await renderApp({ signedInAs: request.advocate, screen: 'Inbox' });
  await pressControl(/Deposit not returned/);
  await screen.findByLabelText(new RegExp(`, ${MESSAGE}, `));
  return request;
}

async function relaunchOffline() {
  await setSwitches({ offline: true });
  await relaunchApp({ screen: 'Inbox' });
}

async function searchInbox(text: string) {
  await pressControl('Back');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  await screen.findByText(t('requests.list.noSearchMatches'));
}

async function readStoredJson() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

function createPages(pageCount: number, text: string) {
  const pages = Array.from({ length: pageCount }, (_page, index) => ({
    items: [{ id: `page-${index}`, text }],
    nextCursor: String(index + 1),
  }));
  return { pages, pageParams: pages.map((_page, index) => String(index)) };
}

describe('after an offline launch', () => {
  test('a loaded conversation can be read', async () => {
    await loadConversation();
    await relaunchOffline();

    await pressControl(/Deposit not returned/);

    expect(await screen.findByLabelText(new RegExp(`, ${MESSAGE}, `))).toBeOnTheScreen();
  });

  test('the client can be called', async () => {
    await loadConversation();
    await relaunchOffline();
    await pressControl(/Deposit not returned/);

    await pressControl(/^Call /);

    expect(services.sharing.openUrl).toHaveBeenCalledWith(`tel:${PHONE}`);
  });

  test('My requests has its rows', async () => {
    await renderApp({ signedInAs: addRequest(standIn.state).user, screen: 'MyRequests' });
    await screen.findByText('Deposit not returned');
    await setSwitches({ offline: true });

    await relaunchApp({ screen: 'MyRequests' });

    expect(await screen.findByText('Deposit not returned')).toBeOnTheScreen();
  });

  test('reconnecting loads new requests', async () => {
    const { advocate } = await loadConversation();
    await relaunchOffline();
    addRequest(standIn.state, { advocate, subject: 'Cheque bounced' });

    await setSwitches({ offline: false });

    expect(await screen.findByText('Cheque bounced')).toBeOnTheScreen();
  });
});

describe('the stored requests', () => {
  test('outlive a failed refetch', async () => {
    const { requestId } = await loadConversation();
    failRoute('GET /inbox');
    await relaunchApp({ screen: 'Inbox' });
    await act(() => jest.advanceTimersByTimeAsync(100));
    // Any change rewrites the whole row.
    queryClient.removeQueries({ queryKey: getMessagesKey(requestId) });

    await relaunchOffline();

    expect(await screen.findByText('Deposit not returned')).toBeOnTheScreen();
  });

  test('return when the same account signs in after an expiry', async () => {
    const { advocate, requestId } = await loadConversation();
    await act(expireSession);

    await act(() => startSession(advocate));

    expect(queryClient.getQueryData(getMessagesKey(requestId))).toBeDefined();
  });

  test.each(['signedOut', 'deletionRequested'] as const)(
    'are removed when the session ends as %s, with a write in flight',
    async (endReason) => {
      const { requestId } = await loadConversation();

      await act(() => {
        queryClient.setQueryData(getMessagesKey('other'), createPages(1, MESSAGE));
        return endSession(endReason);
      });

      expect(await readStoredJson()).not.toMatch(new RegExp(`${requestId}|${MESSAGE}`));
    },
  );

  test('do not reach another account after an expiry', async () => {
    const { requestId } = await loadConversation();
    await act(expireSession);

    await act(() => startSession(addAdvocate(standIn.state)));

    expect(await readStoredJson()).not.toContain(requestId);
    expect(queryClient.getQueryData(getMessagesKey(requestId))).toBeUndefined();
  });

  test('expire after 30 days', async () => {
    const { requestId } = await loadConversation();
    await setSwitches({ offline: true });
    const launchDate = addDays(Date.now(), 31);
    const readToken = services.token.readToken;
    // Each launch resets the fake clock, then reads the token.
    services.token.readToken = () => {
      jest.setSystemTime(launchDate);
      return readToken();
    };

    await relaunchApp();

    expect(await readStoredJson()).not.toContain(requestId);
  });

  test('hold no search text', async () => {
    await loadConversation();

    await searchInbox('dowry');
    queryClient.setQueryData(getMessagesKey('other'), createPages(1, MESSAGE));

    expect(await readStoredJson()).not.toContain('dowry');
  });

  test('outlive a search that does not match them', async () => {
    const { requestId } = await loadConversation();

    await searchInbox('dowry');

    expect(queryClient.getQueryData(getMessagesKey(requestId))).toBeDefined();
  });

  test('include an archived request, which the unfiltered Inbox omits', async () => {
    const { requestId } = await loadConversation();
    await act(async () =>
      applyRequestChange(
        await callApi('POST /requests/{id}/archive', { params: { id: requestId } }),
      ),
    );

    await relaunchApp({ screen: 'Inbox' });

    await screen.findByRole('button', { name: /visibility/i });
    expect(queryClient.getQueryData(getMessagesKey(requestId))).toBeDefined();
  });

  test('hold the two newest pages of a conversation', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    queryClient.setQueryData(getMessagesKey('long'), createPages(5, MESSAGE));

    expect((await readStoredJson()).match(/page-\d/g)).toEqual(['page-0', 'page-1']);
  });

  test('drop the least recently loaded to fit an AsyncStorage row', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    for (let index = 0; index < 20; index += 1) {
      queryClient.setQueryData(getMessagesKey(`id-${index}`), createPages(2, 'क'.repeat(40_000)), {
        updatedAt: Date.now() + index,
      });
    }

    const json = await readStoredJson();
    expect(Buffer.byteLength(json)).toBeLessThan(1_100_000);
    expect([...new Set(json.match(/id-\d+/g))]).toEqual(['id-19', 'id-18', 'id-17', 'id-16']);
  });

  test('are not rewritten by a poll that changes nothing', async () => {
    await loadConversation();
    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));
    jest.mocked(AsyncStorage.setItem).mockClear();

    await act(() => jest.advanceTimersByTimeAsync(2 * MESSAGE_POLL_INTERVAL_MS));

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

test('a closed conversation keeps only its stored pages to poll', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state) });
  const queryKey = getMessagesKey('long');
  queryClient.setQueryData(queryKey, createPages(5, MESSAGE));
  const unsubscribe = new QueryObserver(queryClient, { queryKey, enabled: false }).subscribe(
    jest.fn(),
  );

  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toEqual(createPages(2, MESSAGE));
});

describe('the phone keeps nothing of', () => {
  test('a request that gets a 404, its draft included', async () => {
    const { requestId } = await loadConversation();
    await fireEventAsync.changeText(screen.getByLabelText('Write a message'), 'Bring them');
    expect(await readStoredJson()).toContain(requestId);
    standIn.state.requests.length = 0;

    await act(() => jest.advanceTimersByTimeAsync(MESSAGE_POLL_INTERVAL_MS));

    expect(await readStoredJson()).not.toContain(requestId);
    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  test('an unfinished edit of a request that gets a 404', async () => {
    const { user, requestId } = addRequest(standIn.state);
    await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
    await pressControl('Edit and resend');
    await fillFields({ Subject: 'Corrected subject' });
    await pressControl('Back');
    await pressControl('Finish later');
    expect(await readStoredJson()).toContain('Corrected subject');
    standIn.state.requests.length = 0;

    await act(() => jest.advanceTimersByTimeAsync(REQUEST_POLL_INTERVAL_MS));

    expect(await readStoredJson()).not.toContain('Corrected subject');
  });

  test('a request that has left the Inbox', async () => {
    const { requestId } = await loadConversation();
    await relaunchApp();
    standIn.state.requests.length = 0;

    await relaunchApp({ screen: 'Inbox' });

    expect(await readStoredJson()).not.toContain(requestId);
  });

  test('a query that was removed', async () => {
    const { requestId } = await loadConversation();
    await relaunchApp();

    queryClient.removeQueries({ queryKey: getMessagesKey(requestId) });
    await relaunchApp();

    expect(queryClient.getQueryData(getMessagesKey(requestId))).toBeUndefined();
  });

  test.each(['Inbox', 'RequestDetail'] as const)(
    'a number that the response to %s hides',
    async (screenName) => {
      const { requestId } = await loadConversation();
      await relaunchApp();
      await callApi('POST /requests/{id}/block', { params: { id: requestId } });
      expect(await readStoredJson()).toContain(PHONE);

      await relaunchApp(
        screenName === 'Inbox'
          ? { screen: screenName }
          : { screen: screenName, params: { requestId } },
      );

      expect(await readStoredJson()).not.toContain(PHONE);
    },
  );
});
