import { fireEventAsync, screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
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
