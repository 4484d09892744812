import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { navigationRef } from '../../src/navigation/actions';
import { listSavedActs, saveAct } from '../../src/stores/savedActStore';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { renderSection, saveAndGoOffline } from '../support/acts';
import { pressControl } from '../support/interactions';
import { renderApp, services, standIn } from '../support/renderApp';

function createPause() {
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  return { resumption, resume };
}

beforeEach(() => startSession(addAccount(standIn.state)));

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
    paragraphs[0].links = [{ start: 4, end: 13, actId, sectionId: storedAct.items[1 - index].id }];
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
  await renderSection(addAct(standIn.state, { sections: [{ classifications: [classification] }] }));
  await pressControl('Is it bailable?');

  await pressControl(/^1\(2\): Bailable/);

  expect(await screen.findByText('The table of offences.')).toBeVisible();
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
