import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../dev/standIn/factories';
import { TEST_PASSWORD } from '../dev/testInputs';
import { openDeepLink } from '../src/navigation/actions';
import { askConfirmation, showSuccess } from '../src/stores/feedbackStore';
import { expireSession } from '../src/stores/sessionStore';
import { fillFields, pressControl } from './support/interactions';
import { renderApp, setSwitches, standIn } from './support/renderApp';

function renderAccount() {
  return renderApp({ signedInAs: addAccount(standIn.state), screen: 'Account' });
}

test('session expiry closes an open confirmation', async () => {
  await renderAccount();
  await pressControl('Request data deletion');
  await screen.findByRole('button', { name: 'Cancel' });

  await act(expireSession);

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('session expiry closes the snackbar', async () => {
  await renderAccount();
  await act(async () => showSuccess('Asha is blocked'));

  await act(expireSession);

  expect(screen.queryByText('Asha is blocked')).toBeNull();
});

test('a sheet does not cover the screen that a deep link opens', async () => {
  const { account } = addAdvocate(standIn.state, { status: 'verified', visible: true });
  await renderAccount();
  await pressControl('Edit name');

  await act(async () => openDeepLink(`pairvi://advocates/${account.id}`));

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeVisible();
});

test('the return key does not repeat a pending write', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'ChangePassword' });
  const handleChange = jest.fn();
  standIn.handlers['PUT /me/password'] = handleChange;
  await fillFields({ 'Current password': TEST_PASSWORD, 'New password': 'a-new-password' });
  await setSwitches({ delay: true });

  await fireEventAsync(screen.getByLabelText('New password'), 'submitEditing');
  await fireEventAsync(screen.getByLabelText('New password'), 'submitEditing');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(handleChange).toHaveBeenCalledTimes(1);
});

test('a confirmation hides the sheet under it from screen readers', async () => {
  await renderAccount();
  await pressControl('Edit name');
  await fillFields({ 'Full name': 'Asha Rao' });

  await pressControl('Close');
  expect(screen.queryByLabelText('Full name')).toBeNull();

  await pressControl('Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Asha Rao');
});

test('a second confirmation declines the one that it replaces', async () => {
  const confirmation = { title: 'Delete?', message: 'It is permanent.', confirmLabel: 'Delete' };
  const firstAnswer = askConfirmation(confirmation);

  void askConfirmation(confirmation);

  expect(await firstAnswer).toBe(false);
});
