import { fireEvent, screen } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';
import { failRoute, renderApp, setSwitches, standIn } from '../support/renderApp';

async function renderForm(message: string = SAMPLE_REQUEST.message) {
  const advocateId = addAdvocate(standIn.state, { practiceAreas: ['rent-tenancy'] }).account.id;
  await renderApp({
    signedInAs: addAccount(standIn.state, { email: 'asha@example.com' }),
    screen: 'ContactRequest',
    params: { advocateId, subject: 'owner kept deposit', practiceArea: 'rent-tenancy' },
  });
  await screen.findByText('Meera Kulkarni');
  fireEvent.changeText(screen.getByLabelText('Message'), message);
}

test('the form says what Accept reveals and warns against confidential details', async () => {
  await renderForm();

  expect(screen.getByText(/If they accept, they also see asha@example.com/)).toBeOnTheScreen();
  expect(screen.getByText(/Leave out confidential details/)).toBeOnTheScreen();
  expectAccessibleControls();
});

test("a request carries the search's subject and area, and is confirmed", async () => {
  await renderForm();

  await pressControl('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(standIn.state.requests).toMatchObject([
    { subject: 'owner kept deposit', practiceArea: 'rent-tenancy' },
  ]);
});

test('a message under 20 characters is not sent', async () => {
  await renderForm('Please help.');

  await pressControl('Send request');

  expect(await screen.findByText('Write at least 20 characters.')).toBeOnTheScreen();
  expect(standIn.state.requests).toEqual([]);
});

test('the phone method asks for a number', async () => {
  await renderForm();
  await pressControl('Phone', 'radio');

  await pressControl('Send request');

  expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
});

test('a number is not sent after another method is chosen', async () => {
  await renderForm();
  await pressControl('Phone', 'radio');
  fireEvent.changeText(screen.getByLabelText('Your phone number'), '98765 43210');
  await pressControl('Email', 'radio');

  await pressControl('Send request');

  await screen.findByText('Request sent');
  expect(standIn.state.requests[0]?.internal.phone).toBeUndefined();
});

test("a refusal shows the server's message and keeps the text", async () => {
  failRoute('POST /requests', "This advocate isn't taking new requests.", 403);
  await renderForm();

  await pressControl('Send request');

  expect(await screen.findByText("This advocate isn't taking new requests.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(SAMPLE_REQUEST.message);
});

test('sending again after a lost response creates one request', async () => {
  loseNextResponse('POST /requests');
  await renderForm();
  await pressControl('Send request');
  await screen.findByText(/That took too long/);

  await pressControl('Send request');

  await screen.findByText('Request sent');
  expect(standIn.state.requests).toHaveLength(1);
});

test('sending is disabled offline', async () => {
  await renderForm();

  await setSwitches({ offline: true });

  expect(screen.getByRole('button', { name: "You're offline." })).toBeDisabled();
});

test('leaving with typed text asks first', async () => {
  await renderForm();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the form turns off mail about replies', async () => {
  await renderForm();

  await pressControl('Email updates', 'switch');

  expect(await screen.findByText(/Pairvi will not email you about replies/)).toBeOnTheScreen();
});
