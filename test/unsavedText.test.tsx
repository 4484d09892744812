import { screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate, addEditor } from '../dev/standIn/factories';
import { addRequest } from '../dev/standIn/requestFactories';
import { pressAndroidBack } from './support/backButton';
import { fillFields, pressControl } from './support/interactions';
import { failRoute, renderApp, standIn } from './support/renderApp';

const DISCARD_TITLE = 'Discard your changes?';

async function openRequestSheet(buttonName: RegExp): Promise<void> {
  const { advocate, requestId } = addRequest(standIn.state);
  await renderApp({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
  await pressControl(buttonName);
}

async function openNameSheet(): Promise<void> {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Account' });
  await pressControl('Edit name');
}

async function openReasonSheet(): Promise<void> {
  const params = { accountId: addAdvocate(standIn.state, { status: 'pending' }).account.id };
  await renderApp({ signedInAs: addEditor(standIn.state), screen: 'ProfileReview', params });
  await pressControl('Reject');
}

/** A confirmation also hides what is under it, so its absence is asserted too. */
async function expectClosed(formText: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(formText)).toHaveLength(0));
  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
}

describe.each([
  {
    name: 'Decline',
    openForm: () => openRequestSheet(/^Decline$/),
    fieldLabel: 'Note (optional)',
    formText: 'Decline request',
  },
  {
    name: 'Report',
    openForm: () => openRequestSheet(/^Report/),
    fieldLabel: 'What happened? (optional)',
    formText: 'Fraud or a scam',
  },
  { name: 'Edit name', openForm: openNameSheet, fieldLabel: 'Full name', formText: 'Save' },
  {
    name: 'Register',
    openForm: () => renderApp({ screen: 'Register' }),
    fieldLabel: 'Full name',
    formText: 'I am joining as',
  },
  {
    name: 'Forgot password',
    openForm: () => renderApp({ screen: 'ForgotPassword', params: { email: '' } }),
    fieldLabel: 'Email',
    formText: 'Send code',
  },
  {
    name: 'Reset password',
    openForm: () => renderApp({ screen: 'ResetPassword', params: { email: 'asha@example.com' } }),
    fieldLabel: 'New password',
    formText: 'Save and sign in',
  },
])("Android's back button on $name", ({ openForm, fieldLabel, formText }) => {
  async function typeAndPressBack(): Promise<void> {
    await openForm();
    await fillFields({ [fieldLabel]: 'Typed text' });
    await pressAndroidBack();
  }

  test('closes an untouched form at once', async () => {
    await openForm();
    await screen.findByText(formText);

    await pressAndroidBack();

    await expectClosed(formText);
  });

  test('keeps typed text after Keep editing', async () => {
    await typeAndPressBack();

    await pressControl('Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Typed text');
  });

  test('closes the form after Discard', async () => {
    await typeAndPressBack();

    await pressControl('Discard');

    await expectClosed(formText);
  });
});

describe('a rejection reason', () => {
  test('is kept when its sheet closes', async () => {
    await openReasonSheet();
    await fillFields({ Reason: 'Wrong year.' });

    await pressAndroidBack();
    await pressControl('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Wrong year.');
  });

  test.each([
    ['typed', () => fillFields({ Reason: 'Wrong year.' })],
    ['chosen from the common reasons', () => pressControl('Not on the roll', 'checkbox')],
  ])('that was %s prompts before the review closes', async (_method, enterReason) => {
    await openReasonSheet();
    await enterReason();

    await pressAndroidBack();
    await pressAndroidBack();

    expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('that was sent does not prompt', async () => {
    await openReasonSheet();
    await fillFields({ Reason: 'Wrong year.' });

    await pressControl('Reject profile');

    await screen.findByText(/rejected/);
    await expectClosed('Review profile');
  });
});

test('a failed sign-in after a password reset returns to Sign in with no prompt', async () => {
  const { account } = addAccount(standIn.state);
  failRoute('POST /auth/login');
  await renderApp({ screen: 'ForgotPassword', params: { email: '' } });
  await fillFields({ Email: account.email });
  await pressControl('Send code');
  await fillFields({ 'Code from the email': '12345678', 'New password': 'harbour-lantern-5521' });

  await pressControl('Save and sign in');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
