import { screen, waitFor } from '@testing-library/react-native';
import { addAccount } from '../../dev/standIn/factories';
import { TEST_PASSWORD } from '../../dev/testInputs';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, setSwitches, standIn } from '../support/renderApp';

describe('Sign in', () => {
  test('right credentials open Home', async () => {
    const { account } = addAccount(standIn.state);
    await renderApp();
    expectAccessibleControls();

    await fillFields({ Email: account.email, Password: TEST_PASSWORD });
    await pressControl('Sign in');

    expect(await screen.findByText('Find an advocate')).toBeVisible();
  });

  test('wrong credentials show the message and keep the email', async () => {
    await renderApp();

    await fillFields({ Email: 'nobody@example.com', Password: 'wrong-password' });
    await pressControl('Sign in');

    expect(await screen.findByText('Email or password is incorrect.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
  });

  test('the language switch changes the screen to Hindi', async () => {
    await renderApp();

    await pressControl('हिन्दी');

    expect(await screen.findByRole('button', { name: 'खाता बनाएँ' })).toBeVisible();
  });

  test('a helpline can be called with no session and no connection', async () => {
    await setSwitches({ offline: true });
    await renderApp();

    await pressControl(/Need help right now/);
    await pressControl('Call 112, Emergency');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:112');
    expectAccessibleControls();
  });
});

describe('Register', () => {
  test('a mistyped mail domain is corrected in one tap', async () => {
    await renderApp({ screen: 'Register' });
    await fillFields({ Email: 'asha@gmial.com' });

    await pressControl('Did you mean asha@gmail.com?');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@gmail.com');
  });

  test('a short password is refused beside its field', async () => {
    await renderApp();
    await pressControl('Create account');

    await fillFields({ 'Full name': 'Asha', Email: 'asha@example.com', Password: 'short' });
    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
    expectAccessibleControls();
  });

  test('the email typed on Sign in is carried over', async () => {
    await renderApp();
    await fillFields({ Email: 'asha@example.com' });

    await pressControl('Create account');

    await screen.findByText('I am joining as');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.com');
  });

  test('a new user lands on Home', async () => {
    await renderApp();
    await pressControl('Create account');

    await fillFields({ 'Full name': 'Asha', Email: 'asha@example.com', Password: TEST_PASSWORD });
    await pressControl('Create account');

    expect(await screen.findByText('Find an advocate')).toBeVisible();
  });
});

test('Forgot password carries the typed email to the code form', async () => {
  await renderApp();
  await fillFields({ Email: 'asha@example.com' });

  await pressControl('Forgot password');
  expectAccessibleControls();
  await pressControl('Send code');

  await waitFor(() => expect(screen.getByText(/If asha@example.com has an account/)).toBeVisible());
  expectAccessibleControls();
});
