import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAccount } from '../../dev/standIn/factories';
import { setRequestArchived } from '../../dev/standIn/handlers/requests';
import { addAcceptedRequest, addMessage, addRequest } from '../../dev/standIn/requestFactories';
import { pressControl } from '../support/interactions';
import { relaunchApp } from '../support/relaunchApp';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

/** Opens an archived request and a sent one, loads the unfiltered Inbox, then launches offline. */
async function launchOffline() {
  const { state } = standIn;
  const { advocate, requestId } = addAcceptedRequest(state, { subject: 'Matter archived' });
  setRequestArchived(state, advocate.account, requestId, true);
  const sentRequest = addRequest(state, { user: advocate, subject: 'Matter sent' });
  const acceptedRequest = addAcceptedRequest(state, {
    advocate,
    user: addAccount(state, { name: "Neelam D'Souza" }),
    subject: 'Matter accepted',
    preferredMethod: 'phone',
    phone: '9822010000',
  });
  addMessage(state, acceptedRequest.user, acceptedRequest.requestId, 'The suit is RCS 412.');
  addMessage(state, acceptedRequest.user, acceptedRequest.requestId, 'Thank you.');

  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
  await screen.findByText('Matter archived');
  await relaunchApp({ screen: 'RequestDetail', params: { requestId: sentRequest.requestId } });
  await screen.findByText('Matter sent');
  addRequest(state, {
    advocate,
    subject: 'Matter new',
    message: 'The survey of my plot is wrong.',
  });
  await relaunchApp({ screen: 'Inbox' });
  await screen.findByText('Matter new');
  await setSwitches({ offline: true });
  await relaunchApp({ screen: 'Inbox' });
}

function expectSubjects(expected: string[]) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^Matter /).map(({ props }) => props.children)).toEqual(expected),
  );
}

async function searchInbox(searchText: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
}

test.each([
  ['All', ['Matter new', 'Matter accepted']],
  ['Unread', ['Matter new', 'Matter accepted']],
  ['To answer', ['Matter new']],
  ['Accepted', ['Matter accepted']],
  ['Archived', ['Matter archived']],
])('the filter %s lists %j', async (filterLabel, expected) => {
  await launchOffline();

  await pressControl(filterLabel, 'radio');

  await expectSubjects(expected);
});

test.each([
  ['d’souza NEEL', ['Matter accepted']],
  ['098220 10000', ['Matter accepted']],
  ['rcs 412', ['Matter accepted']],
  ['survey', ['Matter new']],
  ['archived', ['Matter archived']],
])('a search for %j finds %j', async (searchText, expected) => {
  await launchOffline();

  await searchInbox(searchText);

  await expectSubjects(expected);
});

test('a search with no match says that it covered only the phone', async () => {
  await launchOffline();

  await searchInbox('dowry');

  expect(await screen.findByText('None found on this phone')).toBeOnTheScreen();
});

test('losing the connection keeps a search result on screen', async () => {
  const { advocate } = addRequest(standIn.state, { subject: 'Matter new' });
  const { requestId } = addRequest(standIn.state, { advocate, subject: 'Matter archived' });
  setRequestArchived(standIn.state, advocate.account, requestId, true);
  await renderApp({ signedInAs: advocate, screen: 'Inbox' });
  await searchInbox('archived');
  await expectSubjects(['Matter archived']);

  await setSwitches({ offline: true });

  await expectSubjects(['Matter archived']);
});

test('My requests lists an opened request although the list was never loaded', async () => {
  await launchOffline();

  await relaunchApp({ screen: 'MyRequests' });

  await expectSubjects(['Matter sent']);
  expect(screen.getByText('Showing only what is on this phone')).toBeOnTheScreen();
});
