import { screen } from '@testing-library/react-native';
import { addEditor } from '../../dev/standIn/factories';
import { startSession } from '../../src/stores/sessionStore';
import { fillFields, pressControl } from '../support/interactions';
import { standIn } from '../support/renderApp';
import { renderEditorAct } from '../support/renderEditorAct';

beforeEach(() => startSession(addEditor(standIn.state)));

test('a schedule is corrected from its act', async () => {
  const { schedules } = await renderEditorAct({
    schedules: [{ title: 'The Schedule', text: 'Fes.', amendmentNotes: [] }],
  });
  await pressControl('1 schedule');
  await pressControl('The Schedule');

  await fillFields({ Text: 'Fees.' });
  await pressControl('Save');

  await screen.findByText('Schedule saved');
  expect(schedules[0].text).toBe('Fees.');
});

test('a confirmed Delete removes a schedule', async () => {
  const storedAct = await renderEditorAct({
    schedules: [{ title: 'The Schedule', text: 'Fees.', amendmentNotes: [] }],
  });
  await pressControl('1 schedule');
  await pressControl('The Schedule');
  await screen.findByDisplayValue('Fees.');
  await pressControl('Delete');
  await screen.findByText('Delete this schedule?');

  await pressControl('Delete');

  await screen.findByText('Schedule deleted');
  expect(storedAct.schedules).toEqual([]);
});

test('an act with no schedule gets one', async () => {
  const { schedules } = await renderEditorAct();
  await pressControl('Add schedule');
  await fillFields({ Title: 'The Schedule', Text: 'Fees.' });

  await pressControl('Save');

  await screen.findByText('1 schedule');
  expect(schedules).toMatchObject([{ title: 'The Schedule', text: 'Fees.' }]);
});

test('a schedule is added at the chosen position', async () => {
  const { schedules } = await renderEditorAct({
    schedules: [{ title: 'Second Schedule', text: 'Forms.', amendmentNotes: [] }],
  });
  await pressControl('1 schedule');
  await pressControl('Add schedule');
  await pressControl('Position: After Second Schedule');
  await pressControl('First', 'radio');
  await fillFields({ Title: 'First Schedule' });

  await pressControl('Save');

  await screen.findByText('Schedule saved');
  expect(schedules.map(({ title }) => title)).toEqual(['First Schedule', 'Second Schedule']);
});

describe('a schedule that another editor has changed', () => {
  async function saveAfterChange(changes: { title?: string; text: string }) {
    const storedAct = await renderEditorAct({
      schedules: [{ title: 'The Schedule', text: 'Fes.', amendmentNotes: [] }],
    });
    await pressControl('1 schedule');
    await pressControl('The Schedule');
    await fillFields({ Text: 'Fees.' });
    Object.assign(storedAct.schedules[0], changes);
    storedAct.act.contentVersion = 'changed';
    await pressControl('Save');
    return storedAct.schedules[0];
  }

  test("shows that editor's text before it is replaced", async () => {
    const schedule = await saveAfterChange({ text: 'Costs.' });

    expect(await screen.findByText('Costs.')).toBeOnTheScreen();
    expect(schedule.text).toBe('Costs.');
  });

  test('is replaced after confirmation', async () => {
    const schedule = await saveAfterChange({ text: 'Costs.' });

    await pressControl('Replace with mine');

    await screen.findByText('Schedule saved');
    expect(schedule.text).toBe('Fees.');
  });

  test('is not replaced if its title differs', async () => {
    const schedule = await saveAfterChange({ title: 'Second Schedule', text: 'Forms.' });

    await screen.findByText(/This schedule changed while you were editing it/);
    expect(schedule.text).toBe('Forms.');
  });
});
