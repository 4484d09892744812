import { screen, waitFor } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { listSavedActs, saveAct } from '../../src/stores/savedActStore';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { saveAndGoOffline } from '../support/acts';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

beforeEach(() => startSession(addAccount(standIn.state)));

test('a year finds its acts', async () => {
  addAct(standIn.state, { name: 'Sample Wage Act', year: 1936 });
  addAct(standIn.state);
  await renderApp({ screen: 'Acts' });
  await screen.findByText('Sample Tenancy Act');
  expectAccessibleControls();

  await fillFields({ 'Act, year, words or “138 NI Act”': '1936' });

  await waitFor(() => expect(screen.queryByText('Sample Tenancy Act')).toBeNull());
  expect(await screen.findByText('Sample Wage Act')).toBeVisible();
});

test('a search about violence offers Help now', async () => {
  standIn.handlers['GET /search'] = () => ({
    practiceAreas: [],
    suggestsViolence: true,
    acts: [],
    missingActTitle: null,
    sections: [],
    schedules: [],
    mappingNotes: [],
    forms: [],
    blogs: [],
  });
  await renderApp({ screen: 'Acts' });

  await fillFields({ 'Act, year, words or “138 NI Act”': 'my husband beats me' });

  expect(await screen.findByRole('button', { name: /Get help now/ })).toBeVisible();
});

test('a saved act says that it has been unpublished', async () => {
  const storedAct = addAct(standIn.state);
  await saveAct(storedAct);
  storedAct.published = false;

  await renderApp({ screen: 'ActContents', params: { actId: storedAct.act.id } });

  expect(await screen.findByText('Our editors have withdrawn this text')).toBeVisible();
});

test('one tap saves an act from the list', async () => {
  const { act } = addAct(standIn.state);
  await renderApp({ screen: 'Acts' });

  await pressControl('Save for offline');

  expect(await screen.findByText('On this phone')).toBeVisible();
  expect(await listSavedActs()).toMatchObject([{ id: act.id }]);
});

test('a query carries over to Find when the connection drops', async () => {
  await saveAct(addAct(standIn.state));
  await renderApp({ screen: 'Acts' });
  await fillFields({ 'Act, year, words or “138 NI Act”': 'thirty' });
  await screen.findByText('Sections');

  await setSwitches({ offline: true });
  await pressControl('Find “thirty” in saved acts');

  expect(await screen.findByText('1 result')).toBeVisible();
});

test('Find in saved acts works offline', async () => {
  await saveAndGoOffline(addAct(standIn.state));
  await renderApp({ screen: 'Acts' });

  await pressControl('Find in saved acts');
  await fillFields({ 'Words or a number': 'thirty days' });

  expect(
    await screen.findByRole('button', { name: /^Section 2, Sample Tenancy Act/ }),
  ).toBeVisible();
  expectAccessibleControls();
});
