import { fireEventAsync, screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { navigationRef } from '../../src/navigation/actions';
import { startSession } from '../../src/stores/sessionStore';
import { expectAccessibleControls } from '../support/accessibility';
import { JUMP_FIELD, renderSection } from '../support/acts';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

async function renderLargeAct() {
  const { act } = addAct(standIn.state, { sections: Array(575).fill({}) });
  await renderApp({ screen: 'ActContents', params: { actId: act.id } });
  await screen.findByText('Saved');
}

beforeEach(() => startSession(addAccount(standIn.state)));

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

test('a removed section offers the contents', async () => {
  await renderSection(addAct(standIn.state), 'removed-section');

  await pressControl('Contents');

  expect(await screen.findByText('Short title')).toBeVisible();
});

describe('opened from a section', () => {
  beforeEach(async () => {
    const schedules = [{ title: 'The Schedule', text: 'Form of notice', amendmentNotes: [] }];
    const { act } = addAct(standIn.state, { schedules });
    await renderApp({ screen: 'ActContents', params: { actId: act.id } });
    await pressControl('Section 1, Short title');
    await pressControl('Contents');
  });

  test('Back returns to that section', async () => {
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Short title' })).toBeVisible();
  });

  test.each([
    ['Return of deposit', 'SectionReader'],
    ['The Schedule', 'ScheduleReader'],
  ])('choosing "%s" replaces that section', async (heading, expectedScreen) => {
    await pressControl(new RegExp(heading));

    expect(await screen.findByRole('heading', { name: heading })).toBeVisible();
    const screenNames = navigationRef.getRootState().routes.map(({ name }) => name);
    expect(screenNames).toEqual(['Home', 'ActContents', expectedScreen]);
  });
});

test('Back from Contents returns to a section that a link opened', async () => {
  await renderSection(addAct(standIn.state));
  await pressControl('Contents');

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Short title' })).toBeVisible();
});
