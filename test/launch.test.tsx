import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { addAccount } from '../dev/standIn/factories';
import { expectAccessibleControls } from './support/accessibility';
import { renderApp, setSwitches, standIn } from './support/renderApp';

jest.mock('expo-splash-screen');

test('the splash screen stays until the first screen has rendered', async () => {
  const hideMock = jest.mocked(hideSplashScreen);
  hideMock.mockClear().mockImplementationOnce(() => screen.queryByLabelText('Email') !== null);

  await renderApp();

  expect(hideMock).toHaveNthReturnedWith(1, true);
});

test('a stored session opens Home with no connection', async () => {
  await setSwitches({ offline: true });

  await renderApp({ signedInAs: addAccount(standIn.state) });

  expect(screen.getByRole('tab', { name: 'Advocates' })).toBeSelected();
  expectAccessibleControls();
});

test('the offline message follows the connection', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state) });

  await setSwitches({ offline: true });
  expect(screen.queryAllByText("You're offline.")).not.toHaveLength(0);

  await setSwitches({ offline: false });
  expect(screen.queryAllByText("You're offline.")).toHaveLength(0);
});
