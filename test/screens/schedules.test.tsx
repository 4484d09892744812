import { fireEventAsync, screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { JUMP_FIELD } from '../support/acts';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, standIn } from '../support/renderApp';

const TEXTS_BY_TITLE = {
  'Order VII - Plaint': '10. Return.\nIt is returned.\n11. Rejection of plaint.\nIt is rejected.',
  'The First Schedule, Order XXXIX':
    '1. Injunctions.—On proof of—\n(a) waste.\nOther orders\n2. Breach.—A fine.',
  'The Second Schedule': 'Suit | Period\nPART ONE\n35. On a note. | Three years.',
  'The Third Schedule': 'Whitewashing | Landlord\nTaps | Tenant',
};

function addCode(): string {
  const schedules = Object.entries(TEXTS_BY_TITLE).map(([title, text]) => ({
    title,
    text,
    amendmentNotes: [],
  }));
  return addAct(standIn.state, { name: 'Sample Code', sections: [{ number: '7' }], schedules }).act
    .id;
}

function renderSchedule(scheduleIndex: number) {
  return renderApp({ screen: 'ScheduleReader', params: { actId: addCode(), scheduleIndex } });
}

beforeEach(() => startSession(addAccount(standIn.state)));

test('a rule submitted in the contents opens under its own heading', async () => {
  await renderApp({ screen: 'ActContents', params: { actId: addCode() } });
  await screen.findByText('Saved');

  await fillFields({ [JUMP_FIELD]: 'order 7 rule 11' });
  await fireEventAsync(screen.getByLabelText(JUMP_FIELD), 'submitEditing');

  expect(await screen.findByRole('heading', { name: '11. Rejection of plaint' })).toBeVisible();
  expectAccessibleControls();
});

test('Next opens the following Order', async () => {
  await renderSchedule(0);

  await pressControl('Next: Order XXXIX');

  expect(await screen.findByRole('heading', { name: '2. Breach' })).toBeVisible();
});

test('one rule is copied whole, with its citation', async () => {
  await renderSchedule(1);

  await pressControl('Copy or share 1');
  await pressControl('Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith(
    'Order XXXIX, Rule 1, Sample Code, 2024\n\n1. Injunctions.—On proof of—\n(a) waste.',
  );
});

test('a table row is copied with its column headings', async () => {
  await renderSchedule(2);

  await pressControl('Copy or share 35');
  await pressControl('Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith(
    'The Second Schedule, No. 35, Sample Code, 2024\n\nSuit: 35. On a note.\nPeriod: Three years.',
  );
});

test('the first row of a table without headings labels no other row', async () => {
  await renderSchedule(3);

  expect(await screen.findAllByText('Landlord')).toHaveLength(1);
  expect(screen.getAllByRole('button', { name: /^Copy or share/ })).toHaveLength(2);
});
