import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { addRequest, SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import { countDrafts } from '../../src/stores/draftStore';
import { fillFields, pressControl } from '../support/interactions';
import { relaunchApp } from '../support/relaunchApp';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

const ROW_LABEL = /^Draft to Meera Kulkarni/;

/** Types a request, then launches again at My requests. */
async function abandonRequest() {
  const params = { advocateId: addAdvocate(standIn.state).account.id };
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'ContactRequest', params });
  await screen.findByText('Meera Kulkarni');
  await fillFields({ Subject: SAMPLE_REQUEST.subject, Message: SAMPLE_REQUEST.message });
  await relaunchApp({ screen: 'MyRequests' });
}

test('an unfinished request can be resumed and sent from My requests', async () => {
  await abandonRequest();

  await pressControl(ROW_LABEL);
  await screen.findByDisplayValue(SAMPLE_REQUEST.message);
  await pressControl('Send request');
  await pressControl('Done');

  await screen.findByRole('button', { name: /Deposit not returned, Sent/ });
  expect(screen.queryByRole('button', { name: ROW_LABEL })).toBeNull();
});

test('an unfinished request can be deleted', async () => {
  await abandonRequest();

  await pressControl(/^Remove Draft to/);
  await pressControl('Delete');

  await waitFor(async () => expect(await countDrafts()).toBe(0));
});

test("a draft that is edited offline keeps the advocate's name", async () => {
  await abandonRequest();
  await setSwitches({ offline: true });
  await pressControl(ROW_LABEL);
  await screen.findByDisplayValue(SAMPLE_REQUEST.message);

  await fireEventAsync.changeText(screen.getByLabelText('Subject'), 'Rent');
  await relaunchApp({ screen: 'MyRequests' });

  expect(
    await screen.findByRole('button', { name: 'Draft to Meera Kulkarni, Rent' }),
  ).toBeOnTheScreen();
});

test('a resumed edit still replaces its request', async () => {
  const { user, requestId } = addRequest(standIn.state);
  await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
  await pressControl('Edit and resend');
  await fillFields({ Subject: 'Corrected subject' });
  await relaunchApp({ screen: 'MyRequests' });

  await pressControl(/^Draft.*, Corrected subject/);
  await screen.findByDisplayValue('Corrected subject');
  await pressControl('Send request');

  await screen.findByRole('heading', { name: 'Corrected subject' });
  expect(standIn.state.requests.map(({ status }) => status)).toEqual(['sent', 'withdrawn']);
});
