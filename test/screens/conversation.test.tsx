import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { addAcceptedRequest, addMessage } from '../../dev/standIn/requestFactories';
import { MESSAGE_POLL_INTERVAL_MS, REQUEST_POLL_INTERVAL_MS } from '../../src/constants/requests';
import { applyRequestChange } from '../../src/hooks/useRequests';
import { navigationRef } from '../../src/navigation/actions';
import { callApi } from '../../src/services/api/client';
import { countDrafts } from '../../src/stores/draftStore';
import { expectAccessibleControls } from '../support/accessibility';
import { listStoredTexts, renderConversation, writeMessage } from '../support/conversation';
import { fillFields, pressControl } from '../support/interactions';
import { relaunchApp } from '../support/relaunchApp';
import { failRoute, renderApp, services, standIn } from '../support/renderApp';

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
