import { screen } from '@testing-library/react-native';
import { addAccount } from '../dev/standIn/factories';
import { expectAccessibleControls } from './support/accessibility';
import { renderApp, setSwitches, standIn } from './support/renderApp';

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
