import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addAct, type StoredAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { navigationRef } from '../../src/navigation/actions';
import { listSavedActs, saveAct } from '../../src/stores/savedActStore';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, setSwitches, standIn } from '../support/renderApp';

const JUMP_FIELD = 'Go to a number or heading';

const NO_COUNTERPART = {
  direction: 'new',
  actId: null,
  actTitle: 'New Act, 2024',
  actShortName: 'NA',
  number: null,
  provision: null,
  ownProvision: null,
  paragraphIndex: null,
  sectionId: null,
  heading: null,
} as const;

function renderSection({ act, items }: StoredAct, sectionId = items[0].id) {
  return renderApp({ screen: 'SectionReader', params: { actId: act.id, sectionId } });
}

async function saveAndGoOffline(...storedActs: StoredAct[]) {
  for (const storedAct of storedActs) await saveAct(storedAct);
  await setSwitches({ offline: true });
}

function createPause() {
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  return { resumption, resume };
}

beforeEach(() => startSession(addAccount(standIn.state)));

describe('the Acts tab', () => {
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
});

describe('contents', () => {
  async function renderLargeAct() {
    const { act } = addAct(standIn.state, { sections: Array(575).fill({}) });
    await renderApp({ screen: 'ActContents', params: { actId: act.id } });
    await screen.findByText('Saved');
  }

  test('a 575-section act mounts only the first rows', async () => {
    await renderLargeAct();

    expect(screen.getAllByText(/^Heading \d+$/).length).toBeLessThan(40);
    expectAccessibleControls();
  });

  test('submitting a number opens that section', async () => {
    await renderLargeAct();

    await fillFields({ [JUMP_FIELD]: '420' });
    await fireEventAsync(screen.getByLabelText(JUMP_FIELD), 'submitEditing');

    expect(await screen.findByRole('heading', { name: 'Heading 420' })).toBeVisible();
  });
});

describe('the reader', () => {
  test('a link opens its section offline', async () => {
    const storedAct = addAct(standIn.state, {
      sections: [{ text: 'See section 2.' }, { heading: 'Target' }],
    });
    storedAct.items[0].paragraphs[0].links = [
      { start: 4, end: 13, actId: storedAct.act.id, sectionId: storedAct.items[1].id },
    ];
    await saveAndGoOffline(storedAct);
    await renderSection(storedAct);

    await pressControl('section 2', 'link');

    expect(await screen.findByRole('heading', { name: 'Target' })).toBeVisible();
    expectAccessibleControls();
  });

  test('a link back to the section below goes back', async () => {
    const storedAct = addAct(standIn.state, {
      sections: [{ text: 'See section 2.' }, { text: 'See section 1.' }],
    });
    for (const [index, { actId, paragraphs }] of storedAct.items.entries())
      paragraphs[0].links = [
        { start: 4, end: 13, actId, sectionId: storedAct.items[1 - index].id },
      ];
    await renderSection(storedAct);
    const firstRouteKey = navigationRef.getCurrentRoute()?.key;

    await pressControl('section 2', 'link');
    await pressControl('section 1', 'link');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ key: firstRouteKey });
  });

  test('the header names the section', async () => {
    await renderSection(addAct(standIn.state));

    expect(await screen.findAllByText('Section 1')).toHaveLength(2);
  });

  test('Contents clears the earlier query and expands the current chapter', async () => {
    const chapters = [0, 58].map((firstSectionIndex) => ({
      label: `Chapter ${firstSectionIndex}`,
      title: '',
      firstSectionIndex,
      sectionCount: firstSectionIndex === 0 ? 58 : 3,
    }));
    const { act } = addAct(standIn.state, { sections: Array(61).fill({}), chapters });
    await renderApp({ screen: 'ActContents', params: { actId: act.id } });
    await screen.findByText('Saved');
    await fillFields({ [JUMP_FIELD]: '60' });
    await pressControl('Section 60, Heading 60');

    await pressControl('Contents');

    expect(await screen.findByText('Heading 59')).toBeVisible();
    expect(screen.getByLabelText(JUMP_FIELD)).toHaveDisplayValue('');
  });

  test('a long press copies one paragraph with its sub-section', async () => {
    const storedAct = addAct(standIn.state, { sections: [{ text: '(1) One.\n(2) Two.' }] });
    for (const paragraph of storedAct.items[0].paragraphs) paragraph.kind = 'subsection';
    await renderSection(storedAct);

    await fireEventAsync(await screen.findByText('(2) Two.'), 'longPress');
    await screen.findByRole('heading', { name: 'Section 1(2)' });
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Copy' }).slice(-1)[0]);

    expect(services.sharing.copyText).toHaveBeenCalledWith(
      'Section 1(2), Sample Tenancy Act, 2024: Heading 1\n\n(2) Two.',
    );
  });

  test.each(['Compare with NA 1', /^NA 1/])('%s names an act that is not saved', async (name) => {
    const { act, items } = addAct(standIn.state);
    const counterpart = {
      ...NO_COUNTERPART,
      actId: act.id,
      sectionId: items[0].id,
      provision: '1',
    };
    const oldAct = addAct(standIn.state, { sections: [{ counterparts: [counterpart] }] });
    await saveAndGoOffline(oldAct);
    await renderSection(oldAct);

    await pressControl(name);

    expect(await screen.findByText('The New Act, 2024 is not on this phone')).toBeVisible();
  });

  test('state amendments are collapsed, and labelled when shown', async () => {
    await renderSection(
      addAct(standIn.state, {
        sections: [{ stateAmendments: [{ state: 'Kerala', text: 'Add a proviso.' }] }],
      }),
    );
    await screen.findByText('Sample text.');
    expect(screen.queryByText('Add a proviso.')).toBeNull();

    await pressControl('State amendments (1)');

    expect(screen.getByText(/They are not national law/)).toBeVisible();
  });

  test('a copy carries the citation and the notice', async () => {
    await renderSection(
      addAct(standIn.state, {
        sections: [{ notice: { kind: 'struck_down', text: 'By a court.' } }],
      }),
    );

    await pressControl('Copy');

    expect(services.sharing.copyText).toHaveBeenCalledWith(
      'Section 1, Sample Tenancy Act, 2024: Heading 1\n\nStruck down: By a court.\n\nSample text.',
    );
  });

  test('a repealed act names its date and replacement', async () => {
    await renderSection(
      addAct(standIn.state, {
        status: 'repealed',
        repealedOn: '2024-07-01',
        replacedBy: 'New Act, 2024',
      }),
    );

    expect(await screen.findByText('Repealed on 1 Jul 2024')).toBeVisible();
    expect(
      screen.getByText('Replaced by: New Act, 2024. Earlier cases may still fall under it.'),
    ).toBeVisible();
  });

  test('a section with no counterpart says so', async () => {
    await renderSection(addAct(standIn.state, { sections: [{ counterparts: [NO_COUNTERPART] }] }));

    expect(
      await screen.findByText('The table lists no direct counterpart in the New Act, 2024.'),
    ).toBeVisible();
  });

  test("an offence's classification opens its schedule", async () => {
    const { act } = addAct(standIn.state, {
      schedules: [
        { title: 'The First Schedule', text: 'The table of offences.', amendmentNotes: [] },
      ],
    });
    const classification = {
      provision: '1(2)',
      offence: 'Hurt',
      cognizability: 'Non-cognizable',
      bailability: 'Bailable',
      court: 'Any Magistrate',
      actId: act.id,
      actTitle: act.fullTitle,
      scheduleIndex: 0,
      scheduleTitle: 'The First Schedule',
      paragraphIndex: 0,
    };
    await renderSection(
      addAct(standIn.state, { sections: [{ classifications: [classification] }] }),
    );
    await pressControl('Is it bailable?');

    await pressControl(/^1\(2\): Bailable/);

    expect(await screen.findByText('The table of offences.')).toBeVisible();
  });

  test('Compare shows both texts offline', async () => {
    const newAct = addAct(standIn.state, { sections: [{ text: 'A term of seven years.' }] });
    const counterpart = {
      ...NO_COUNTERPART,
      actId: newAct.act.id,
      sectionId: newAct.items[0].id,
      number: '1',
      provision: '1',
    };
    const oldAct = addAct(standIn.state, {
      sections: [{ text: 'A term of two years.', counterparts: [counterpart] }],
    });
    await saveAndGoOffline(oldAct, newAct);
    await renderSection(oldAct);

    await pressControl('Compare with NA 1');

    expect(await screen.findByText('seven')).toBeVisible();
    expect(screen.getByText('two')).toBeVisible();
  });

  test('Compare shows only the sub-section that the table names', async () => {
    const newAct = addAct(standIn.state, {
      sections: [{ text: '(1) A definition.\n(2) A term of seven years.\n(3) A saving.' }],
    });
    for (const paragraph of newAct.items[0].paragraphs) paragraph.kind = 'subsection';
    const counterpart = {
      ...NO_COUNTERPART,
      actId: newAct.act.id,
      sectionId: newAct.items[0].id,
      provision: '1(2)',
      paragraphIndex: 1,
    };
    await renderSection(addAct(standIn.state, { sections: [{ counterparts: [counterpart] }] }));

    await pressControl('Compare with NA 1(2)');

    expect(await screen.findByText('(2) A term of seven years.')).toBeVisible();
  });

  test('an act that is opened while its new edition is being saved stays readable', async () => {
    const storedAct = addAct(standIn.state);
    await saveAct(storedAct);
    storedAct.items[1].text = 'New text';
    storedAct.act.contentVersion = 'new';
    const { writeText } = services.files;
    const writePause = createPause();
    jest.spyOn(services.files, 'writeText').mockImplementationOnce(async (path, text) => {
      await writePause.resumption;
      return writeText(path, text);
    });
    await renderApp({ screen: 'Acts' });
    await pressControl(/^Sample Tenancy Act/);
    await screen.findByText('Short title');
    writePause.resume();
    await waitFor(async () =>
      expect(await listSavedActs()).toMatchObject([{ contentVersion: 'new' }]),
    );

    await pressControl(/^Section 2/);

    expect(await screen.findByText('New text')).toBeVisible();
  });

  test('the text size changes the statute text', async () => {
    await renderSection(addAct(standIn.state, { sections: [{}] }));

    await pressControl('Text size');
    await pressControl('Largest', 'radio');
    await pressControl('Close');

    expect(await screen.findByText('Sample text.')).toHaveStyle({ fontSize: 25 });
  });

  test('an act that cannot be saved is still readable', async () => {
    jest.spyOn(services.files, 'writeText').mockRejectedValue(new Error('No space left on device'));

    await renderSection(addAct(standIn.state, { sections: [{}] }));

    expect(await screen.findByText(/could not be saved for offline reading/)).toBeVisible();
    expect(await screen.findByText('Sample text.')).toBeVisible();
  });

  test('a removed section offers the contents', async () => {
    await renderSection(addAct(standIn.state), 'removed-section');

    await pressControl('Contents');

    expect(await screen.findByText('Short title')).toBeVisible();
  });
});
