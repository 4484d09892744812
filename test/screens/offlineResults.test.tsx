import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/interactions';
import { renderApp, setSwitches, standIn } from '../support/renderApp';

const TABS = [
  { tab: 'Advocates', route: 'GET /advocates', match: 'Lata Ferry', other: 'Meera Kulkarni' },
  { tab: 'Blogs', route: 'GET /blogs', match: 'Ferry accidents', other: 'Unpaid wages' },
  { tab: 'Forms', route: 'GET /forms', match: 'Ferry licence', other: 'Vakalatnama' },
  { tab: 'Acts', route: 'GET /search', match: 'Sample Ferry Act', other: 'Sample Tenancy Act' },
] as const;

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

beforeEach(async () => {
  const { state } = standIn;
  addAdvocate(state);
  addAdvocate(state, { displayName: 'Lata Ferry' });
  addBlog(state, { title: 'Unpaid wages', tags: ['Work'] });
  addBlog(state, { title: 'Ferry accidents', tags: ['Travel'] });
  addForm(state);
  addForm(state, { title: 'Ferry licence' });
  addAct(state);
  addAct(state, { name: 'Sample Ferry Act' });
  await startSession(addAccount(state));
});

describe.each(TABS)('when the connection drops on $tab', ({ tab, route, match, other }) => {
  beforeEach(async () => {
    await renderApp({ screen: tab });
    await screen.findByText(other);
    typeSearch('ferry');
    await waitFor(() => expect(screen.queryByText(other)).toBeNull());
    await screen.findByText(match);
  });

  test('the results stay under their disabled query', async () => {
    await setSwitches({ offline: true });

    expect(screen.getByText(match)).toBeVisible();
    expect(screen.queryByText(other)).toBeNull();
    expect(screen.getByDisplayValue('ferry')).toBeDisabled();
    expectAccessibleControls();
  });

  test('the search can be cleared', async () => {
    await setSwitches({ offline: true });

    await pressControl('Clear search');

    expect(screen.getByPlaceholderText("You're offline.")).toHaveDisplayValue('');
  });

  test("a search that has not loaded drops the previous search's results", async () => {
    const stalledHandler = jest.fn(() => new Promise<never>(() => {}));
    standIn.handlers[route] = stalledHandler;
    typeSearch('canal');
    await waitFor(() => expect(stalledHandler).toHaveBeenCalled());

    await setSwitches({ offline: true });

    expect(screen.queryByRole('button', { name: new RegExp(match), disabled: false })).toBeNull();
  });
});

test("offline, a tag's articles stay and the other tags are disabled", async () => {
  await renderApp({ screen: 'Blogs' });
  await pressControl('Travel', 'radio');
  await waitFor(() => expect(screen.queryByText('Unpaid wages')).toBeNull());

  await setSwitches({ offline: true });

  expect(screen.getByText('Ferry accidents')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Work' })).toBeDisabled();
});
