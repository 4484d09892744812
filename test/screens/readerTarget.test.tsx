import { screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

const LONG_PARAGRAPH = `(1) ${'A toll is payable. '.repeat(20)}End.`;
const CITED_PARAGRAPH = '(2) An ambulance pays no toll.';

async function renderAtParagraph(paragraphIndex: number, firstParagraph = LONG_PARAGRAPH) {
  const text = `${firstParagraph}\n${CITED_PARAGRAPH}`;
  const { act, items } = addAct(standIn.state, { sections: [{ text }, { text }] });
  await renderApp({
    signedInAs: addAccount(standIn.state),
    screen: 'SectionReader',
    params: { actId: act.id, sectionId: items[0].id, paragraphIndex },
  });
  await screen.findByText(CITED_PARAGRAPH);
}

test('long text before the cited paragraph is collapsed', async () => {
  await renderAtParagraph(1);

  expect(screen.queryByText(LONG_PARAGRAPH)).toBeNull();
});

test('short text before the cited paragraph stays in view', async () => {
  await renderAtParagraph(1, '(1) A toll is payable.');

  expect(screen.getByText('(1) A toll is payable.')).toBeOnTheScreen();
});

test('the collapsed paragraphs open on request', async () => {
  await renderAtParagraph(1);

  await pressControl('Show the earlier paragraph');

  expect(screen.getByText(LONG_PARAGRAPH)).toBeOnTheScreen();
});

test('the next section opens at its start', async () => {
  await renderAtParagraph(1);

  await pressControl('Next: Section 2');

  expect(await screen.findByText(LONG_PARAGRAPH)).toBeOnTheScreen();
});

test('a paragraph index past the end shows the whole text', async () => {
  await renderAtParagraph(5);

  expect(screen.getByText(LONG_PARAGRAPH)).toBeOnTheScreen();
});

describe('a cited sub-rule', () => {
  beforeEach(async () => {
    const text = [
      '1. Roads',
      '2. Bridges',
      '3. Tolls',
      'These apply:',
      LONG_PARAGRAPH,
      CITED_PARAGRAPH,
    ].join('\n');
    const { act } = addAct(standIn.state, {
      schedules: [{ title: 'Order VII', text, amendmentNotes: [] }],
    });
    await renderApp({
      signedInAs: addAccount(standIn.state),
      screen: 'ScheduleReader',
      params: { actId: act.id, scheduleIndex: 0, paragraphIndex: 5 },
    });
    await screen.findByText(CITED_PARAGRAPH);
  });

  test("is shown under its rule's heading and opening words", () => {
    expect(screen.getByText('These apply:')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '3. Tolls' })).toBeOnTheScreen();
  });

  test('expands to the start of its rule, not of the Order', async () => {
    await pressControl('Show the earlier paragraph');

    expect(screen.getByText(LONG_PARAGRAPH)).toBeOnTheScreen();
    expect(screen.queryByText('2. Bridges')).toBeNull();
  });
});
