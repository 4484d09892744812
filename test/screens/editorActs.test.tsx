import { act, screen } from '@testing-library/react-native';
import { addAct, addFirstEdition } from '../../dev/standIn/actFactories';
import { addEditor } from '../../dev/standIn/factories';
import { navigationRef } from '../../src/navigation/actions';
import { saveDraft } from '../../src/stores/draftStore';
import { startSession } from '../../src/stores/sessionStore';
import { convertSectionToBody, convertSectionToValues } from '../../src/validation/sections';
import { expectAccessibleControls } from '../support/accessibility';
import { createPickedFile } from '../support/deviceServices';
import { fillFields, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';
import { failRoute, renderApp, services, standIn } from '../support/renderApp';
import { renderEditorAct } from '../support/renderEditorAct';

beforeEach(() => startSession(addEditor(standIn.state)));

test('a new act is stored as a draft with its typed details', async () => {
  await renderApp({ screen: 'EditorActs' });
  expectAccessibleControls();
  await pressControl('New act');

  await pressControl('Repealed', 'radio');
  await fillFields({
    Title: 'Sample Act',
    Year: '1999',
    'Short names': 'SA; S Act,',
    'Repealed on': '1 July 2024',
  });
  expectAccessibleControls();
  await pressControl('Save');

  await screen.findByText('No sections here');
  expect(standIn.state.acts).toMatchObject([
    {
      published: false,
      act: { year: 1999, shortNames: ['SA', 'S Act'], repealedOn: '2024-07-01' },
    },
  ]);
});

test('a notice is saved on a section', async () => {
  const { items } = await renderEditorAct();
  await pressControl('Section 1, Short title');

  await pressControl('Notice: None');
  await pressControl('Struck down', 'radio');
  await fillFields({ 'What readers must know': 'By a court in 2020.' });
  expectAccessibleControls();
  await pressControl('Save');

  await screen.findByText('Section saved');
  expect(items[0].notice).toEqual({ kind: 'struck_down', text: 'By a court in 2020.' });
});

test('a reworded suggested notice is restored without the suggestion', async () => {
  const storedAct = await renderEditorAct();
  await act(() =>
    navigationRef.navigate('EditorSection', {
      actId: storedAct.act.id,
      sectionId: storedAct.items[0].id,
      isEdition: false,
      unitName: 'section',
      suggestedNotice: { kind: 'struck_down', text: 'A footnote.' },
    }),
  );
  await fillFields({ 'What readers must know': 'Struck down in 2018.' });
  await pressControl('Back');
  await pressControl('Finish later');

  await pressControl('Section 1, Short title');

  expect(await screen.findByDisplayValue('Struck down in 2018.')).toBeOnTheScreen();
});

test('a retry after a timeout is not a conflict if the server normalized the text', async () => {
  const { items } = await renderEditorAct();
  await pressControl('Section 1, Short title');
  await fillFields({ Heading: 'Tenant’s duties', Text: 'Pay rent.\n\nGive notice.' });
  loseNextResponse('PATCH /editor/acts/{id}/sections/{sectionId}');
  await pressControl('Save');
  await screen.findByText(/too long/);
  Object.assign(items[0], { heading: "Tenant's duties", text: 'Pay rent.\nGive notice.' });

  await pressControl('Save');

  expect(await screen.findByText('Section saved')).toBeOnTheScreen();
});

test("a section's notes and state amendments are corrected", async () => {
  const stateAmendments = [{ state: 'Goa', text: 'Omit it.' }];
  const { items } = await renderEditorAct({
    sections: [{ heading: 'Short title', stateAmendments }],
  });
  await pressControl('Section 1, Short title');

  await pressControl('Add a state amendment');
  await fillFields({
    'Amendment notes': 'Ins. in 2020.\nSubs. in 2021.',
    'State 2': 'Assam',
    'State amendment 2': 'Read five.',
  });
  await pressControl('Save');

  await screen.findByText('Section saved');
  expect(items[0]).toMatchObject({
    amendmentNotes: ['Ins. in 2020.', 'Subs. in 2021.'],
    stateAmendments: [...stateAmendments, { state: 'Assam', text: 'Read five.' }],
  });
});

describe('with another editor', () => {
  async function editHeading() {
    const { items } = await renderEditorAct();
    await pressControl('Section 1, Short title');
    await fillFields({ Heading: 'My heading' });
    return items[0];
  }

  test("a section keeps the other editor's change to another field", async () => {
    const section = await editHeading();
    section.text = 'Their text.';

    await pressControl('Save');

    await screen.findByText('Section saved');
    expect(section).toMatchObject({ heading: 'My heading', text: 'Their text.' });
  });

  test.each([
    ['Keep editing', 'Their heading'],
    ['Replace with mine', 'My heading'],
  ])('"%s" on a conflict stores "%s"', async (answer, expectedHeading) => {
    const section = await editHeading();
    section.heading = 'Their heading';
    await pressControl('Save');

    await pressControl(answer);

    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(section.heading).toBe(expectedHeading);
  });

  test('a draft from before their change is a conflict', async () => {
    const section = await editHeading();
    await pressControl('Back');
    await pressControl('Finish later');
    section.heading = 'Their heading';
    await pressControl(/^Section 1/);
    await screen.findByDisplayValue('My heading');

    await pressControl('Save');

    expect(await screen.findByText('Someone else changed this')).toBeOnTheScreen();
  });

  test('a conflict shows both versions of the field', async () => {
    const section = await editHeading();
    section.heading = 'Their heading';

    await pressControl('Save');

    expect(await screen.findByText('Heading: Their heading')).toBeOnTheScreen();
    expect(screen.getByText('Heading: My heading')).toBeOnTheScreen();
  });

  test("a section's field that is set back to its first value is stored", async () => {
    const section = await editHeading();
    section.heading = 'Their heading';
    await fillFields({ Heading: 'Short title' });
    await pressControl('Save');

    await pressControl('Replace with mine');

    await screen.findByText('Section saved');
    expect(section.heading).toBe('Short title');
  });

  async function restoreDraftAfterTheirChange() {
    const section = await editHeading();
    await pressControl('Back');
    await pressControl('Finish later');
    section.number = '1A';
    // The closed form's query is removed from the cache by a timer.
    await act(() => jest.advanceTimersByTimeAsync(1));
    await pressControl(/^Section 1/);
    await screen.findByDisplayValue('My heading');
    return section;
  }

  test('a restored draft shows their change to another field', async () => {
    await restoreDraftAfterTheirChange();

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('1A');
  });

  test('a draft of version 1.1.0 shows their change to another field', async () => {
    const storedAct = await renderEditorAct();
    const earlierSection = { number: '1A', heading: 'Short title' };
    const values = {
      ...convertSectionToValues({ ...earlierSection, heading: 'My heading' }),
      base: convertSectionToBody(earlierSection),
    };
    const draftKey = `act/${storedAct.act.id}/${storedAct.items[0].id}`;
    await saveDraft(draftKey, { values, idempotencyKey: 'key' });

    await pressControl('Section 1, Short title');

    await screen.findByDisplayValue('My heading');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('1');
  });

  test("a restored draft's field that is set back to its first value is stored", async () => {
    const section = await restoreDraftAfterTheirChange();
    await fillFields({ Number: '1' });
    await pressControl('Save');

    await pressControl('Replace with mine');

    await screen.findByText('Section saved');
    expect(section.number).toBe('1');
  });

  test("an act's detail that is set back to its first value is stored", async () => {
    const storedAct = await renderEditorAct({ source: 'India Code' });
    await pressControl('Summary and details');
    await fillFields({ Source: 'The Gazette' });
    storedAct.act.source = 'Their source';
    await fillFields({ Source: 'India Code' });
    await pressControl('Save');

    await pressControl('Replace with mine');

    await screen.findByText('Details saved');
    expect(storedAct.act.source).toBe('India Code');
  });

  test('a repeal date conflicts with their change of the status', async () => {
    const storedAct = await renderEditorAct({ status: 'repealed' });
    await pressControl('Summary and details');
    await fillFields({ 'Repealed on': '1 July 2024' });
    storedAct.act.status = 'in_force';

    await pressControl('Save');

    expect(await screen.findByText('Someone else changed this')).toBeOnTheScreen();
  });

  test("an act keeps the other editor's summary", async () => {
    const storedAct = await renderEditorAct();
    await pressControl('Summary and details');
    await fillFields({ Source: 'The Gazette' });
    storedAct.act.shortDescription = 'Their summary.';

    await pressControl('Save');

    await screen.findByText('Details saved');
    expect(storedAct.act).toMatchObject({
      source: 'The Gazette',
      shortDescription: 'Their summary.',
    });
  });
});

test("a published act's edition offers no detail that readers would see at once", async () => {
  const actId = addAct(standIn.state).act.id;
  const edition = { asOfDate: null, source: 'The Gazette' };

  await renderApp({ screen: 'ActDetails', params: { actId, edition } });

  await screen.findByDisplayValue('The Gazette');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a future as-of date is refused', async () => {
  await renderEditorAct();
  await pressControl('Summary and details');
  await fillFields({ 'Text as of': '1/1/2099' });

  await pressControl('Save');

  expect(await screen.findByText('This date is in the future.')).toBeOnTheScreen();
});

test("a chapter's sections are listed under one heading", async () => {
  await renderEditorAct({
    chapters: [{ label: 'Chapter I', title: 'Preliminary', firstSectionIndex: 0, sectionCount: 2 }],
  });

  expect(screen.getByRole('heading', { name: 'Chapter I · Preliminary' })).toBeOnTheScreen();
});

test('an act of articles is edited without the word "section"', async () => {
  await renderEditorAct({ unitName: 'article' });

  await pressControl('Article 1, Short title');

  await screen.findByText('This article is repealed');
  expect(screen.queryAllByText(/section/i, { includeHiddenElements: true })).toEqual([]);
});

test("a new edition starts with the act's title and year", async () => {
  await renderEditorAct();

  await pressControl('Upload a new edition');

  expect(await screen.findByDisplayValue('Sample Tenancy Act')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('2024')).toBeOnTheScreen();
});

test('Next opens the next changed section of an edition', async () => {
  const [{ actId, id: sectionId }] = addFirstEdition(standIn.state, 'Sample Wages Act');
  await renderApp({
    screen: 'EditorSection',
    params: { actId, sectionId, isEdition: true, unitName: 'section' },
  });

  await pressControl('Next change');

  expect(await screen.findByDisplayValue('Return of deposit')).toBeOnTheScreen();
});

test('Unpublish makes an act a draft', async () => {
  const storedAct = await renderEditorAct();
  expectAccessibleControls();

  await pressControl('Unpublish');

  await screen.findByText('Act unpublished');
  expect(storedAct.published).toBe(false);
});

test('a confirmed Delete removes the act', async () => {
  await renderEditorAct();

  await pressControl('Delete');
  await screen.findByText(/^“Sample Tenancy Act, 2024” is removed for good/);
  await pressControl('Delete');

  await screen.findByText('Act deleted');
  expect(standIn.state.acts).toEqual([]);
});

test("a refused import shows the server's cause", async () => {
  failRoute('POST /editor/acts/import', 'This PDF is a scan.', 422);
  jest
    .mocked(services.pickers.pickDocument)
    .mockResolvedValue(createPickedFile('scan.pdf', 'application/pdf'));
  await renderApp({ screen: 'ActImport' });

  await pressControl('Choose file');

  expect(await screen.findByText('This PDF is a scan.')).toBeVisible();
  expectAccessibleControls();
});
