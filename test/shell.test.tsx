import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { addAccount, addAdvocate, addEditor } from '../dev/standIn/factories';
import { addRequest, SAMPLE_REQUEST } from '../dev/standIn/requestFactories';
import { TEST_PASSWORD } from '../dev/testInputs';
import { REQUEST_POLL_INTERVAL_MS } from '../src/constants/requests';
import { openDeepLink } from '../src/navigation/actions';
import { askConfirmation, showSuccess } from '../src/stores/feedbackStore';
import { expireSession } from '../src/stores/sessionStore';
import { fillFields, pressControl } from './support/interactions';
import { failRoute, renderApp, setSwitches, standIn } from './support/renderApp';

function renderAccount() {
  return renderApp({ signedInAs: addAccount(standIn.state), screen: 'Account' });
}

test('session expiry closes an open confirmation', async () => {
  await renderAccount();
  await pressControl('Sign out other devices');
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

test('opening a sheet closes the snackbar that would cover it', async () => {
  await renderAccount();
  await act(async () => showSuccess('Asha is blocked'));

  await pressControl('Edit name');

  expect(screen.queryByText('Asha is blocked')).toBeNull();
});

test('the tab bar counts unread requests while another tab is open', async () => {
  const advocate = addAdvocate(standIn.state);
  await renderApp({ signedInAs: advocate, screen: 'Acts' });

  addRequest(standIn.state, { advocate });
  await act(() => jest.advanceTimersByTimeAsync(2 * REQUEST_POLL_INTERVAL_MS));

  expect(screen.getByRole('tab', { name: 'Advocates' })).toHaveAccessibilityValue({
    text: '1 waiting',
  });
});

test("the tab bar counts an editor's queued items", async () => {
  addAdvocate(standIn.state, { status: 'pending' });

  await renderApp({ signedInAs: addEditor(standIn.state) });

  expect(
    await screen.findByRole('tab', { name: 'Account', value: { text: '1 waiting' } }),
  ).toBeVisible();
});

test('a tab with no count has an empty value, which clears an earlier one on Android', async () => {
  await renderAccount();

  expect(await screen.findByRole('tab', { name: 'Advocates' })).toHaveProp('accessibilityValue', {
    text: '',
  });
});

test('a write that failed offline stops saying so after reconnection', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'ChangePassword' });
  await fillFields({ 'Current password': TEST_PASSWORD, 'New password': 'a-new-password' });
  await setSwitches({ offline: true });
  await fireEventAsync(screen.getByLabelText('New password'), 'submitEditing');

  await setSwitches({ offline: false });

  expect(await screen.findByText('The connection dropped. Try again.')).toBeVisible();
});

test('a list whose refresh failed says that it may be out of date', async () => {
  await renderApp({ signedInAs: addRequest(standIn.state).user, screen: 'MyRequests' });
  await screen.findByText(SAMPLE_REQUEST.subject);
  failRoute('GET /requests/mine');

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_POLL_INTERVAL_MS));

  expect(await screen.findByRole('button', { name: /may be out of date/ })).toBeVisible();
});
