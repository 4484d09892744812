import { act, screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { useLastCityStore } from '../../src/stores/lastCityStore';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { pressAndroidBack } from '../support/backButton';
import { fillFields, pressControl } from '../support/interactions';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';

const SEARCH_FIELD = 'Name, court or problem';

describe('Advocate Search', () => {
  beforeEach(() => {
    addAdvocate(standIn.state, {
      displayName: 'Meera Kulkarni',
      enrolmentYear: new Date().getFullYear(),
    });
    addAdvocate(standIn.state, {
      displayName: 'Imran Shaikh',
      city: 'Mumbai',
      practiceAreas: ['criminal'],
      languages: ['ur'],
      enrolmentYear: 1990,
    });
  });

  test.each([
    { filter: 'City', option: /^Mumbai/, role: 'button' },
    { filter: 'Language', option: 'Urdu', role: 'radio' },
    { filter: 'Years of practice', option: '20+ years', role: 'radio' },
  ])('the $filter filter narrows the list', async ({ filter, option, role }) => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    await pressControl(filter);
    expectAccessibleControls();
    await pressControl(option, role);

    expect(await screen.findByText('1 advocate')).toBeVisible();
    expect(screen.getByText('Imran Shaikh')).toBeVisible();
  });

  test('the practice area filter narrows the list', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    await pressControl('Area of practice');
    await pressControl('Criminal', 'checkbox');
    await pressControl('Done');

    expect(await screen.findByText('1 advocate')).toBeVisible();
    expect(screen.getByText('Imran Shaikh')).toBeVisible();
  });

  test('a card shows the searched area, even if the advocate listed it last', async () => {
    addAdvocate(standIn.state, { practiceAreas: ['civil', 'property', 'tax'] });

    await renderApp({
      signedInAs: addAccount(standIn.state),
      screen: 'Advocates',
      params: { area: 'tax' },
    });

    expect(await screen.findByRole('button', { name: /Tax, Civil, Property$/ })).toBeVisible();
  });

  test("another screen's search text is shown and applied", async () => {
    await renderApp({
      signedInAs: addAccount(standIn.state),
      screen: 'Advocates',
      params: { q: 'Imran' },
    });

    expect(await screen.findByText('1 advocate')).toBeVisible();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('Imran');
  });

  test('the last city is applied after a relaunch', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });
    await pressControl('City');
    await pressControl(/^Mumbai/);

    screen.unmount();
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Remove Mumbai' })).toBeVisible();
  });

  test('a last city with no advocates is forgotten', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    act(() => void useLastCityStore.setState({ city: 'Nashik' }));

    await waitFor(() => expect(useLastCityStore.getState().city).toBeUndefined());
  });

  test.each([
    { area: 'criminal', advice: /Try fewer filters/, control: 'Clear filters' },
    { area: undefined, advice: /Your words are a filter/, control: 'Search without these words' },
  ])('after $advice, $control restores the list', async ({ area, advice, control }) => {
    await renderApp({
      signedInAs: addAccount(standIn.state),
      screen: 'Advocates',
      params: { area },
    });
    await fillFields({ [SEARCH_FIELD]: 'Nobody' });
    await screen.findByText(advice);

    await pressControl(control);

    expect(await screen.findByText('2 advocates')).toBeVisible();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
  });

  test("the server's relaxation widens the search to the state", async () => {
    const searchAdvocates = standIn.handlers['GET /advocates']!;
    standIn.handlers['GET /advocates'] = (request) =>
      request.query.state
        ? searchAdvocates(request)
        : { items: [], nextCursor: null, relaxation: { filter: 'city', state: 'maharashtra' } };
    await startSession(addAccount(standIn.state));
    useLastCityStore.setState({ city: 'Nashik' });
    await renderApp({ screen: 'Advocates' });

    await pressControl('Search all of Maharashtra');

    expect(await screen.findByText('2 advocates')).toBeVisible();
  });

  test('a search that suggests violence offers the helplines', async () => {
    standIn.handlers['GET /advocates'] = ({ query }) => ({
      items: [],
      nextCursor: null,
      suggestedAreas: query.q ? ['domestic-violence'] : undefined,
      suggestsViolence: Boolean(query.q),
    });
    await renderApp({ signedInAs: addAccount(standIn.state) });

    await fillFields({ [SEARCH_FIELD]: 'husband beats me' });
    await pressControl(/In danger/);

    expect(await screen.findByText('Women’s helpline')).toBeVisible();
  });

  test('Retry loads the list after a server error', async () => {
    const restoreRoute = failRoute('GET /advocates');
    await renderApp({ signedInAs: addAccount(standIn.state) });
    await screen.findByText('This did not load');

    restoreRoute();
    await pressControl('Retry');

    expect(await screen.findByText('Meera Kulkarni')).toBeVisible();
  });

  test('search is disabled offline', async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });

    await setSwitches({ offline: true });

    expect(screen.getByPlaceholderText("You're offline.")).toBeDisabled();
  });

  test("Android's back button closes a sheet", async () => {
    await renderApp({ signedInAs: addAccount(standIn.state) });
    await pressControl('Filters');
    await screen.findByText('Show advocates');

    await pressAndroidBack();

    await waitFor(() => expect(screen.queryByText('Show advocates')).toBeNull());
  });

  test('the banner leads an advocate with a draft to the Profile Editor', async () => {
    await renderApp({ signedInAs: addAdvocate(standIn.state, { status: 'draft' }) });

    await pressControl(/Finish your profile/);

    expect(await screen.findByText('Your profile')).toBeVisible();
  });
});

describe('Advocate Detail', () => {
  function renderDetail(options: Parameters<typeof addAdvocate>[1]) {
    const params = { accountId: addAdvocate(standIn.state, options).account.id };
    return renderApp({ signedInAs: addAccount(standIn.state), screen: 'AdvocateDetail', params });
  }

  test("Call dials the advocate's number", async () => {
    await renderDetail({ phone: '+919812345678' });

    await pressControl('Call');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:+919812345678');
    expectAccessibleControls();
  });

  test('an office email cannot add parameters to the mailto link', async () => {
    await renderDetail({ officeEmail: 'a?bcc=b@example.com' });

    await pressControl('Email');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('mailto:a%3Fbcc%3Db@example.com');
  });

  test('a hidden profile reads as not available', async () => {
    await renderDetail({ visible: false });

    expect(await screen.findByText('Not available')).toBeVisible();
  });
});
