import { screen } from '@testing-library/react-native';
import { markRequestRead, withdrawRequest } from '../../dev/standIn/handlers/requests';
import { suspendAccount } from '../../dev/standIn/handlers/suspensions';
import {
  addAcceptedRequest,
  addRequest,
  type AddedRequest,
} from '../../dev/standIn/requestFactories';
import { pressControl } from '../support/interactions';
import { failRoute, renderApp, standIn } from '../support/renderApp';

const NEXT_SUBJECT = 'Accident claim';

async function renderDetail({ advocate, requestId }: AddedRequest): Promise<void> {
  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
}

async function renderFirstOfTwo(): Promise<void> {
  const request = addRequest(standIn.state);
  addRequest(standIn.state, { advocate: request.advocate, subject: NEXT_SUBJECT });
  await renderDetail(request);
  await screen.findByText('Read');
}

describe('Next request', () => {
  test('follows a report with a block', async () => {
    await renderFirstOfTwo();
    await pressControl(/^Report,/);
    await pressControl('Abuse or harassment', 'radio');
    await pressControl('Also block them', 'checkbox');
    await pressControl('Send report');

    await pressControl('Next request');

    expect(await screen.findByRole('heading', { name: NEXT_SUBJECT })).toBeOnTheScreen();
  });

  test.each(['Archive only', 'Decline and archive'])('follows %s', async (choice) => {
    await renderFirstOfTwo();
    await pressControl(/^Archive,/);
    await pressControl(choice);

    await pressControl('Next request');

    expect(await screen.findByRole('heading', { name: NEXT_SUBJECT })).toBeOnTheScreen();
  });
});

describe('Archive', () => {
  test('is undone from the Inbox', async () => {
    await renderApp({ signedInAs: addAcceptedRequest(standIn.state).advocate, screen: 'Inbox' });
    await pressControl(/, Accepted,/);
    await pressControl(/^Archive,/);
    await screen.findByText('Your inbox is empty');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /, Accepted,/ })).toBeOnTheScreen();
  });

  test('asks first while the sender waits for an answer', async () => {
    await renderDetail(addRequest(standIn.state));

    await pressControl(/^Archive,/);

    expect(await screen.findByText('Archive without answering?')).toBeOnTheScreen();
    expect(standIn.state.requests[0]?.internal.isArchived.advocate).toBe(false);
  });

  test('does not ask a suspended advocate to answer', async () => {
    const request = addRequest(standIn.state);
    suspendAccount(standIn.state, request.advocate.account.id);
    await renderDetail(request);

    await pressControl(/^Archive,/);

    expect(await screen.findByText('Moved to Archived')).toBeOnTheScreen();
  });

  test('can decline in the same step', async () => {
    await renderDetail(addRequest(standIn.state));
    await pressControl(/^Archive,/);

    await pressControl('Decline and archive');

    await screen.findByText('Declined and archived');
    expect(standIn.state.requests).toMatchObject([
      { status: 'declined', internal: { isArchived: { advocate: true } } },
    ]);
  });

  test('leaves the request in the Inbox if its decline fails', async () => {
    failRoute('POST /inbox/{id}/decline', 'Try later.');
    await renderDetail(addRequest(standIn.state));
    await pressControl(/^Archive,/);

    await pressControl('Decline and archive');

    await screen.findByText('Try later.');
    expect(standIn.state.requests[0]?.internal.isArchived.advocate).toBe(false);
  });
});

describe('a request that is withdrawn after it was read', () => {
  test('can be reported but not answered', async () => {
    const request = addRequest(standIn.state);
    markRequestRead(standIn.state, request.advocate.account, request.requestId);
    withdrawRequest(standIn.state, request.user.account, request.requestId);

    await renderDetail(request);

    expect(await screen.findByRole('button', { name: /^Report,/ })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Accept|Decline|Send again)$/ })).toEqual([]);
  });

  test('says so to an advocate who presses Accept', async () => {
    const request = addRequest(standIn.state);
    await renderDetail(request);
    await screen.findByText('Read');
    withdrawRequest(standIn.state, request.user.account, request.requestId);

    await pressControl('Accept');

    expect(await screen.findByText('The sender has withdrawn this request.')).toBeOnTheScreen();
  });
});
