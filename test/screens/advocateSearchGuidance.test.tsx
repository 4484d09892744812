import { screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import type { AdvocatePage } from '../../src/hooks/useAdvocates';
import type { LibraryResults, SectionHit } from '../../src/hooks/useLibrarySearch';
import { useLastCityStore } from '../../src/stores/lastCityStore';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, setSwitches, standIn } from '../support/renderApp';

function renderSearch(params: { area?: string; q?: string } = {}) {
  return renderApp({ signedInAs: addAccount(standIn.state), screen: 'Advocates', params });
}

/** The in-memory API does not interpret `q`, so a search with `q` gets `fields` instead. */
function stubInterpretation(fields: Partial<AdvocatePage>) {
  const searchAdvocates = standIn.handlers['GET /advocates']!;
  standIn.handlers['GET /advocates'] = (request) => ({
    ...searchAdvocates({ ...request, query: { ...request.query, q: undefined } }),
    ...(request.query.q ? fields : {}),
  });
}

function stubLibrarySearch(fields: Partial<LibraryResults>) {
  const searchLibrary = standIn.handlers['GET /search']!;
  standIn.handlers['GET /search'] = (request) => ({
    ...searchLibrary(request),
    ...fields,
  });
}

function createHit(provision: string, fields: Partial<SectionHit>): SectionHit {
  return {
    id: provision,
    actId: 'act',
    actTitle: 'A penal code',
    actShortName: 'PC',
    actYear: 2023,
    actStatus: 'in_force',
    unitName: 'section',
    number: provision.slice(0, 3),
    provision,
    heading: 'An offence',
    snippet: '',
    paragraphIndex: null,
    headingHighlights: [],
    snippetHighlights: [],
    notice: null,
    match: 'citation',
    isUnambiguous: false,
    mappedFrom: null,
    ...fields,
  };
}

describe('help in Advocate Search', () => {
  test('a statement of self-harm offers a call to Tele MANAS instead of filters', async () => {
    stubInterpretation({ suggestsViolence: true, suggestsSelfHarm: true });
    await renderSearch({ q: 'i want to die' });

    await pressControl(/^Call 14416/);

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:14416');
    expect(screen.queryByText(/^No advocates/)).toBeNull();
    expectAccessibleControls();
  });

  test('a request for help lists the helplines', async () => {
    stubInterpretation({ suggestsViolence: true });

    await renderSearch({ q: 'helpline' });

    expect(await screen.findByRole('button', { name: /^Call 181/ })).toBeVisible();
    expect(screen.queryByText(/^No advocates/)).toBeNull();
  });

  test('a cyber crime offers a call to 1930', async () => {
    addAdvocate(standIn.state);
    stubInterpretation({ suggestedAreas: ['cyber'] });

    await renderSearch({ q: 'upi scam' });

    expect(await screen.findByRole('button', { name: /^Call 1930/ })).toBeVisible();
  });

  test('a request for a free advocate shows who qualifies', async () => {
    addAdvocate(standIn.state);
    stubInterpretation({ suggestsLegalAid: true });
    await renderSearch({ q: 'free lawyer' });

    await pressControl('Who gets a free advocate');

    expect(await screen.findByText('A woman or a child')).toBeVisible();
  });

  test('legal aid offers its application form', async () => {
    stubLibrarySearch({
      forms: [addForm(standIn.state, { title: 'Application for free legal aid' })],
    });
    await renderSearch({ q: 'Nobody' });

    await pressControl('Who gets a free advocate');

    expect(await screen.findByText('Application for free legal aid')).toBeVisible();
  });

  test('an empty result links to Help now and to legal aid', async () => {
    await renderSearch({ q: 'Nobody' });

    expect(await screen.findByRole('button', { name: /^Help now/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Call 15100/ })).toBeVisible();
    expectAccessibleControls();
  });

  test('an empty directory does not ask for fewer filters', async () => {
    await renderSearch();

    expect(await screen.findByText('No advocates are listed yet')).toBeVisible();
  });

  test('offline, the screen links to Downloads and Help now', async () => {
    addAdvocate(standIn.state);
    await renderSearch();
    await screen.findByText('1 advocate');

    await setSwitches({ offline: true });

    expect(screen.getByRole('button', { name: /^Downloads/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Help now/ })).toBeVisible();
  });
});

describe('towns in Advocate Search', () => {
  beforeEach(() => {
    addAdvocate(standIn.state, { city: 'Pune', state: 'maharashtra' });
  });

  test('an unmatched town is named with its state', async () => {
    stubInterpretation({ unmatchedCity: { name: 'Satara', state: 'maharashtra' } });

    await renderSearch({ q: 'cheque bounce in Satara' });

    expect(await screen.findByText('No matching advocates in Satara')).toBeVisible();
    expect(await screen.findByText(/elsewhere in Maharashtra/)).toBeVisible();
  });

  test('a town with no match in its state offers its other advocates', async () => {
    addAdvocate(standIn.state, { city: 'Patna', state: 'bihar', practiceAreas: ['criminal'] });
    addAdvocate(standIn.state, { city: 'Pune', state: 'maharashtra', practiceAreas: ['tax'] });
    stubInterpretation({ unmatchedCity: { name: 'Patna', state: 'bihar' } });
    await renderSearch({ q: 'GST notice Patna', area: 'tax' });

    await pressControl(/^Other advocates in Patna/);

    expect(await screen.findByText(/^Patna · /)).toBeVisible();
  });

  test('an unknown town in the search text offers a choice of state', async () => {
    stubInterpretation({ unmatchedCity: { name: 'Phaltan' } });
    await renderSearch({ q: 'cheque bounce in Phaltan' });

    await pressControl(/^No matching advocates in Phaltan/);
    await pressControl('Maharashtra', 'radio');

    expect(await screen.findByRole('button', { name: 'Remove Maharashtra' })).toBeVisible();
  });

  test('an unknown town in the city filter is replaced by the chosen state', async () => {
    await startSession(addAccount(standIn.state));
    useLastCityStore.setState({ city: 'Phaltan' });
    await renderApp({ screen: 'Advocates' });

    await pressControl('Choose a state');
    await pressControl('Maharashtra', 'radio');

    expect(await screen.findByText('1 advocate')).toBeVisible();
  });

  test('a city that shares its name is searched in its own state', async () => {
    addAdvocate(standIn.state, { city: 'Hamirpur', state: 'himachal-pradesh' });
    addAdvocate(standIn.state, { city: 'Hamirpur', state: 'uttar-pradesh' });
    standIn.handlers['GET /cities'] = () => ({
      items: [{ name: 'Hamirpur', label: 'Hamirpur', state: 'uttar-pradesh', isSharedName: true }],
      nextCursor: null,
    });
    await renderSearch();

    await pressControl('City');
    await pressControl('Hamirpur, Uttar Pradesh');

    expect(await screen.findByText('1 advocate')).toBeVisible();
  });

  test("the city chip is in the app's language", async () => {
    standIn.handlers['GET /cities'] = () => ({
      items: [{ name: 'Pune', label: 'पुणे', state: 'maharashtra' }],
      nextCursor: null,
    });

    await startSession(addAccount(standIn.state));
    useLastCityStore.setState({ city: 'Pune' });
    await renderApp({ screen: 'Advocates', language: 'hi' });

    expect(await screen.findByText('पुणे')).toBeVisible();
  });
});

describe('problems in Advocate Search', () => {
  test('an area that is both filtered and suggested has one chip, which removes both', async () => {
    addAdvocate(standIn.state, { practiceAreas: ['tax'] });
    addAdvocate(standIn.state, { practiceAreas: ['civil'] });
    stubInterpretation({ suggestedAreas: ['tax'] });
    await renderSearch({ area: 'tax', q: 'GST notice' });
    await screen.findByText('1 advocate');

    await pressControl('Remove Tax');

    expect(await screen.findByText('2 advocates')).toBeVisible();
  });

  test('the area picker finds an area by a problem', async () => {
    stubLibrarySearch({ practiceAreas: [{ id: 'criminal', label: 'Criminal' }] });
    await renderSearch();
    await pressControl('Area of practice');

    await fillFields({ Search: 'bail' });

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName('Criminal'));
  });

  test('every cited section is listed with its status and its counterpart', async () => {
    stubInterpretation({ suggestedAreas: ['criminal'] });
    stubLibrarySearch({
      sections: [
        createHit('420', { actStatus: 'repealed' }),
        createHit('406', { actStatus: 'repealed' }),
        createHit('318(4)', { match: 'mapping', mappedFrom: 'IPC 420' }),
        createHit('316(2)', { match: 'mapping', mappedFrom: 'IPC 406' }),
      ],
    });
    await renderSearch({ q: 'FIR says 420/406 IPC' });

    await pressControl('Sections and forms');

    expect(await screen.findByText('Section 316(2)')).toBeVisible();
    expect(screen.getByText(/IPC 406/)).toBeVisible();
    expect(screen.getAllByText('Repealed')).toHaveLength(2);
  });

  test('a text match is listed only if the problem makes up most of its heading', async () => {
    stubInterpretation({ suggestedAreas: ['real-estate'] });
    stubLibrarySearch({
      sections: [
        createHit('105', { match: 'text' }),
        createHit('106', { match: 'text', headingHighlights: [{ start: 3, end: 10 }] }),
        createHit('107', { match: 'topic' }),
      ],
    });
    await renderSearch({ q: 'offence by a builder' });

    await pressControl('Sections and forms');

    expect(await screen.findByText('Section 106')).toBeVisible();
    expect(screen.getByText('Section 107')).toBeVisible();
    expect(screen.queryByText('Section 105')).toBeNull();
  });

  test.each([
    ['real-estate', 'late flat Nashik'],
    ['tax', ''],
  ] as const)(
    'Find advocates on a %s guide leaves the search text "%s"',
    async (practiceArea, expectedText) => {
      stubInterpretation({ suggestedAreas: ['real-estate'] });
      stubLibrarySearch({ blogs: [addBlog(standIn.state, { title: 'A guide', practiceArea })] });
      await renderSearch({ q: 'late flat Nashik' });
      await pressControl(/^A guide/);

      await pressControl('Find advocates');

      expect(await screen.findByRole('searchbox')).toHaveDisplayValue(expectedText);
    },
  );
});

test("an advocate's unread row opens the Inbox", async () => {
  standIn.handlers['GET /requests/unread'] = () => ({ mine: 0, inbox: 27 });
  await renderApp({ signedInAs: addAdvocate(standIn.state) });

  await pressControl('27 unread in your inbox');

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});
