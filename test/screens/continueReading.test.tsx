import { screen, waitFor } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { startSession } from '../../src/stores/sessionStore';
import { renderSection } from '../support/acts';
import { pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

beforeEach(() => startSession(addAccount(standIn.state)));

test('Continue reading names the last section read', async () => {
  await renderSection(addAct(standIn.state));
  await pressControl('Next: Section 2');
  await screen.findByText('Return of deposit');
  screen.unmount();

  await renderApp({ screen: 'Acts' });

  expect(await screen.findByText('Section 2 · Return of deposit')).toBeVisible();
});

test('Clear removes Continue reading', async () => {
  await renderSection(addAct(standIn.state));
  await screen.findByText('Short title');
  screen.unmount();
  await renderApp({ screen: 'Acts' });

  await pressControl('Clear reading history');

  expect(screen.queryByText('Continue reading')).toBeNull();
});

test('Clear offers to remove the acts that were read', async () => {
  await renderSection(addAct(standIn.state));
  await screen.findByText('Short title');
  screen.unmount();
  await renderApp({ screen: 'Acts' });
  await screen.findByText('On this phone');
  await pressControl('Clear reading history');

  await pressControl('Remove them');

  await waitFor(() => expect(screen.queryByText('On this phone')).toBeNull());
});
