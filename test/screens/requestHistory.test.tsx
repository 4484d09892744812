import { screen } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { decideRequest } from '../../dev/standIn/handlers/requests';
import {
  addAcceptedRequest,
  addBlock,
  addMessage,
  addRequest,
  SAMPLE_REQUEST,
  type AddedRequest,
} from '../../dev/standIn/requestFactories';
import { queryClient } from '../../src/services/api/queryClient';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

async function renderProfile({ user, advocate }: AddedRequest): Promise<void> {
  await renderApp({
    signedInAs: user,
    screen: 'AdvocateDetail',
    params: { accountId: advocate.account.id },
  });
}

function addConversation(): AddedRequest {
  const request = addAcceptedRequest(standIn.state);
  addMessage(standIn.state, request.advocate, request.requestId, 'Come at four.');
  return request;
}

function declineRequest({ advocate, requestId }: AddedRequest): void {
  decideRequest(standIn.state, advocate.account, requestId, 'declined');
}

describe("the advocate's card", () => {
  test('is marked once a request is sent', async () => {
    addAdvocate(standIn.state);
    await renderApp({ signedInAs: addAccount(standIn.state) });
    await pressControl(/^Meera Kulkarni/);
    await pressControl('Send request');
    await fillFields({ Subject: SAMPLE_REQUEST.subject, Message: SAMPLE_REQUEST.message });
    await pressControl('Send request');

    await pressControl('Done');

    expect(
      await screen.findByRole('button', { name: /^Meera Kulkarni.*Your request was sent$/ }),
    ).toBeOnTheScreen();
  });

  test('opens a screen with their name while offline', async () => {
    addAdvocate(standIn.state);
    await renderApp({ signedInAs: addAccount(standIn.state) });
    await screen.findByText('Meera Kulkarni');
    await setSwitches({ offline: true });

    await pressControl(/^Meera Kulkarni/);

    expect(await screen.findByRole('heading', { name: 'Meera Kulkarni' })).toBeOnTheScreen();
  });

  test('is not marked for a declined request', async () => {
    const request = addRequest(standIn.state);
    declineRequest(request);
    await renderApp({ signedInAs: request.user, screen: 'MyRequests' });
    await screen.findByText('Declined');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Meera Kulkarni/ })).not.toHaveAccessibleName(
      /Your request/,
    );
  });
});

describe("the advocate's profile", () => {
  test('opens an unanswered request with View request', async () => {
    await renderProfile(addRequest(standIn.state));

    await pressControl('View request');

    expect(await screen.findByText(SAMPLE_REQUEST.message)).toBeOnTheScreen();
  });

  test('opens the conversation of an accepted request with Message', async () => {
    await renderProfile(addAcceptedRequest(standIn.state));

    await pressControl('Message');

    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  test('announces an accepted request and not a declined one beside it', async () => {
    const { user, advocate } = addAcceptedRequest(standIn.state);
    const laterRequest = addRequest(standIn.state, { user, advocate });
    declineRequest(laterRequest);

    await renderProfile(laterRequest);

    expect(await screen.findByText(/^Your request/)).toHaveTextContent('Your request was accepted');
  });

  test('links to a pending request', async () => {
    await renderProfile(addRequest(standIn.state));

    await pressControl(/^Your request was sent/);

    expect(await screen.findByText(SAMPLE_REQUEST.message)).toBeOnTheScreen();
  });

  test('links to a conversation', async () => {
    await renderProfile(addConversation());

    await pressControl(/^Your request was accepted/);

    expect(await screen.findByText('Come at four.')).toBeOnTheScreen();
  });

  test('offers Send request to a blocked advocate only after Unblock', async () => {
    const request = addRequest(standIn.state);
    addBlock(standIn.state, request.user, request.advocate);
    await renderProfile(request);
    await screen.findByText('You have blocked this person.');
    expect(screen.queryByRole('button', { name: 'Send request' })).not.toBeOnTheScreen();
    expectAccessibleControls();

    await pressControl('Unblock');

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
  });
});

describe('removing a request', () => {
  test('returns to My requests without it', async () => {
    await renderApp({ signedInAs: addRequest(standIn.state).user, screen: 'MyRequests' });
    await pressControl(/, Sent,/);

    await pressControl(/^Remove from my list/);
    await pressControl('Remove');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  test('leaves nothing of it or its messages in the query cache', async () => {
    const request = addConversation();
    await renderProfile(request);
    await pressControl(/^Your request was accepted/);
    await screen.findByText('Come at four.');
    await pressControl(/^Request details/);

    await pressControl(/^Remove from my list/);
    await pressControl('Remove');

    await screen.findByRole('tab', { name: 'Advocates' });
    const cachedData = queryClient.getQueriesData({}).map(([, data]) => data);
    expect(JSON.stringify(cachedData)).not.toContain(request.requestId);
  });

  test('warns that it can come back, and points to signing out', async () => {
    const { user, requestId } = addRequest(standIn.state);
    await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });

    await pressControl(/^Remove from my list/);

    expect(
      await screen.findByText(/keeps their copy. It comes back if they accept.* sign out/),
    ).toBeOnTheScreen();
  });

  test("warns that a blocked advocate's name stays in Blocked people", async () => {
    const { user, advocate, requestId } = addRequest(standIn.state);
    addBlock(standIn.state, user, advocate);
    await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });

    await pressControl(/^Remove from my list/);

    expect(await screen.findByText(/keeps their copy. Their name stays/)).toBeOnTheScreen();
  });
});
