import { screen, waitFor } from '@testing-library/react-native';
import { setRequestArchived } from '../../dev/standIn/handlers/requests';
import { addAcceptedRequest, addRequest, SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

test('a row shows the preferred method', async () => {
  const { advocate } = addRequest(standIn.state, { preferredMethod: 'email' });

  await renderApp({ signedInAs: advocate, screen: 'Inbox' });

  expect(await screen.findByRole('button', { name: /, Sent, Email,/ })).toBeOnTheScreen();
});

test('a search keeps only the matching requests', async () => {
  const { advocate } = addRequest(standIn.state);
  addRequest(standIn.state, { advocate, subject: 'Accident claim' });
  await renderApp({ signedInAs: advocate, screen: 'Inbox' });
  await screen.findByText(SAMPLE_REQUEST.subject);

  await fillFields({ 'Name, phone or any word': 'accident' });

  await waitFor(() => expect(screen.queryByText(SAMPLE_REQUEST.subject)).not.toBeOnTheScreen());
  expect(screen.getByText('Accident claim')).toBeOnTheScreen();
});

test('Next request opens another unanswered request after a decision', async () => {
  const { advocate, requestId } = addRequest(standIn.state);
  addRequest(standIn.state, { advocate, subject: 'Accident claim' });
  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
  await pressControl('Accept');

  await pressControl('Next request');

  expect(await screen.findByRole('heading', { name: 'Accident claim' })).toBeOnTheScreen();
});

test('Archive moves a request from the Inbox to its Archived filter', async () => {
  await renderApp({ signedInAs: addAcceptedRequest(standIn.state).advocate, screen: 'Inbox' });
  await pressControl(/, Accepted,/);

  await pressControl(/^Archive,/);

  await screen.findByText('Your inbox is empty');
  await pressControl('Archived', 'radio');
  expect(await screen.findByRole('button', { name: /, Accepted, Archived,/ })).toBeOnTheScreen();
});

test('Move to Inbox restores an archived request', async () => {
  const { advocate, requestId } = addAcceptedRequest(standIn.state);
  setRequestArchived(standIn.state, advocate.account, requestId, true);
  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });

  await pressControl(/^Move to Inbox,/);

  await screen.findByText('Moved to Inbox');
  expect(standIn.state.requests[0]?.internal.isArchived.advocate).toBe(false);
});

test('Home leads to the requests that were read but not answered', async () => {
  const { advocate, requestId } = addRequest(standIn.state);
  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
  await screen.findByText('Read');
  await pressControl('Back');

  await pressControl('1 request to answer');

  expect(await screen.findByRole('radio', { name: 'To answer' })).toBeChecked();
});
