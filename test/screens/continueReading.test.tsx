import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { recordReadingPosition, useReadingPositionStore } from '../../src/stores/readingStore';
import { startSession } from '../../src/stores/sessionStore';
import { renderSection } from '../support/acts';
import { pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

const SCHEDULES = [
  { title: 'Order VII', text: '1. Plaint.\nIt names the court.', amendmentNotes: [] },
  {
    title: 'Order XXXIX',
    text: `1. Waste.\n${'It is stayed. '.repeat(30)}\n2. Breach.\nA fine.`,
    amendmentNotes: [],
  },
];

async function continueFromSchedule(scheduleIndex: number, scheduleTitle: string) {
  const { id: actId, fullTitle: actTitle } = addAct(standIn.state, { schedules: SCHEDULES }).act;
  await recordReadingPosition({ actId, actTitle, fraction: 1, scheduleIndex, scheduleTitle });
  await renderApp({ screen: 'Acts' });
  await pressControl(`Continue reading: ${scheduleTitle}`);
}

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

test('Continue reading opens an Order at the rule that was cited', async () => {
  const { act } = addAct(standIn.state, { schedules: SCHEDULES });
  const params = { actId: act.id, scheduleIndex: 1, paragraphIndex: 2 };
  await renderApp({ screen: 'ScheduleReader', params });
  await screen.findByText('A fine.');
  screen.unmount();
  await renderApp({ screen: 'Acts' });

  await pressControl('Continue reading: Order XXXIX');

  expect(await screen.findByRole('heading', { name: '2. Breach' })).toBeVisible();
  expect(screen.queryByText('1. Waste')).toBeNull();
});

test('Continue reading finds an Order that a later edition has moved', async () => {
  await continueFromSchedule(0, 'Order XXXIX');

  expect(await screen.findByText('A fine.')).toBeVisible();
});

test('Continue reading offers the contents if a later edition lacks the Order', async () => {
  await continueFromSchedule(0, 'Order I');

  expect(await screen.findByText('Contents')).toBeVisible();
  expect(screen.queryByText('It names the court.')).toBeNull();
});

test('Next leaves an Order that Continue reading opened', async () => {
  await continueFromSchedule(0, 'Order VII');

  await pressControl('Next: Order XXXIX');

  expect(await screen.findByText('A fine.')).toBeVisible();
});

test('going back from a linked section restores the earlier position', async () => {
  const storedAct = addAct(standIn.state, { sections: [{ text: 'See section 2.' }, {}] });
  const [{ actId, paragraphs }, { id: sectionId }] = storedAct.items;
  paragraphs[0].links = [{ start: 4, end: 13, actId, sectionId }];
  await renderSection(storedAct);
  await pressControl('section 2', 'link');
  await screen.findByText('Heading 2');
  await pressControl('Back');
  screen.unmount();

  await renderApp({ screen: 'Acts' });

  expect(await screen.findByText('Section 1 · Heading 1')).toBeVisible();
});

test('a position that version 1.1.0 stored opens its section', async () => {
  const { act, items } = addAct(standIn.state);
  const position = {
    actId: act.id,
    actTitle: act.fullTitle,
    unitName: 'section',
    sectionId: items[1].id,
    number: '2',
    heading: 'Return of deposit',
    fraction: 1,
  };
  await AsyncStorage.setItem(
    'pairvi/account/readingPositions',
    JSON.stringify({ state: { positions: [position] }, version: 1 }),
  );
  await useReadingPositionStore.persist.rehydrate();
  await renderApp({ screen: 'Acts' });

  await pressControl('Continue reading: Section 2 · Return of deposit');

  expect(await screen.findByRole('heading', { name: 'Return of deposit' })).toBeVisible();
});
