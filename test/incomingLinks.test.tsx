import { act, screen } from '@testing-library/react-native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { addAccount, addAdvocate } from '../dev/standIn/factories';
import { startSession } from '../src/stores/sessionStore';
import { pressControl } from './support/interactions';
import { renderApp, standIn } from './support/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

let advocateUrl: string;

beforeEach(() => {
  advocateUrl = `pairvi://advocates/${addAdvocate(standIn.state).account.id}`;
  jest.mocked(getInitialURL).mockResolvedValue(advocateUrl);
});

test('the link that launched the app opens after sign-in', async () => {
  await renderApp();

  await act(() => startSession(addAccount(standIn.state)));

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeVisible();
});

test('a running app opens the same link a second time', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state) });
  await pressControl('Back');

  await act(async () => jest.mocked(addEventListener).mock.lastCall?.[1]({ url: advocateUrl }));

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeVisible();
});

test('a link whose screen crashed does not open again after the restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  standIn.handlers['GET /advocates/{accountId}'] = () => ({});
  await renderApp({ signedInAs: addAccount(standIn.state) });

  await pressControl('Start again');

  expect(await screen.findByText('1 advocate')).toBeVisible();
});
