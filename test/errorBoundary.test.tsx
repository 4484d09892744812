import { screen } from '@testing-library/react-native';
import { addAccount } from '../dev/standIn/factories';
import { pressControl } from './support/interactions';
import { renderApp, standIn } from './support/renderApp';

test('a screen that crashes on its data offers a restart that loads the data again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const searchAdvocates = standIn.handlers['GET /advocates'];
  standIn.handlers['GET /advocates'] = () => ({ items: [{ accountId: '1' }], nextCursor: null });
  await renderApp({ signedInAs: addAccount(standIn.state) });
  await screen.findByText('Something went wrong');

  standIn.handlers['GET /advocates'] = searchAdvocates;
  await pressControl('Start again');

  expect(await screen.findByText('No advocates are listed yet')).toBeVisible();
});
