import { describe, expect, test } from 'vitest';
import { importAct } from '../../src/modules/act-editions/service.js';
import { editActSchedules } from '../../src/modules/acts/editor-service.js';
import { changeSchedule, removeSchedule } from '../../src/modules/acts/schedule-edits.js';
import { buildParsedAct, createAct } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, readAct, edit, publishPendingEdition } = await createLibraryClient();
const schedule = { title: 'The Schedule', text: 'Fees.', amendmentNotes: ['Ins. in 2021.'] };
const schedules = [schedule];

function importEdition({ title }: { title: string }, text = schedule.text) {
  const overrides = { title, asOfDate: '2025-01-01', schedules: [{ ...schedule, text }] };
  return importAct(app.db, null, buildParsedAct(overrides), 'edition.csv');
}

async function createCorrectedAct(text = 'Corrected.') {
  const act = await createAct(app.db, { schedules });
  await edit(`PATCH /editor/acts/${act.id}/schedules/0`, { text });
  return act;
}

describe("a correction to an act's schedule", () => {
  test('reaches readers, with the notes kept', async () => {
    const { id } = await createCorrectedAct();

    expect((await readAct(id)).schedules).toMatchObject([{ ...schedule, text: 'Corrected.' }]);
  });

  test('renews the content version', async () => {
    const { id, contentVersion } = await createCorrectedAct();

    expect((await readAct(id)).act.contentVersion).not.toBe(contentVersion);
  });

  test("keeps a table row's empty cells", async () => {
    const { id } = await createCorrectedAct('1|| Ten  rupees\r\n\r\n| Appeal | Nil');

    expect((await readAct(id)).schedules[0]?.text).toBe('1 |  | Ten rupees\n | Appeal | Nil');
  });

  test('is refused if the schedule changed since it was read', async () => {
    const { id } = await createAct(app.db, { schedules });
    const { checksum } = await edit(`GET /editor/acts/${id}/schedules/0`);
    await edit(`PATCH /editor/acts/${id}/schedules/0`, { title: 'First Schedule', checksum });

    await expect(
      editActSchedules(app.db, null, id, (stored) =>
        changeSchedule(stored, 0, { text: 'Stale.', checksum }),
      ),
    ).rejects.toMatchObject({ code: 'schedule_changed' });
  });

  test('gives a warning when an edition would undo it', async () => {
    const { warnings } = await importEdition(await createCorrectedAct());

    expect(warnings).toMatchObject([
      { code: 'undoes_correction', needsConfirmation: true, scheduleIndex: 0 },
    ]);
  });

  test("is shown beside the edition's schedule that would undo it", async () => {
    const { actId } = await importEdition(await createCorrectedAct());

    const { superseded } = await edit(`GET /editor/acts/${actId}/edition/schedules/0`);

    expect(superseded).toEqual({ title: 'The Schedule', text: 'Corrected.' });
  });

  test('gives no warning when an edition repeats it', async () => {
    const { warnings } = await importEdition(await createCorrectedAct(), 'Corrected.');

    expect(warnings).toEqual([]);
  });
});

describe("a correction to an edition's schedule", () => {
  async function createCorrectedEdition() {
    const act = await createAct(app.db, { schedules });
    await importEdition(act);
    await edit(`PATCH /editor/acts/${act.id}/edition/schedules/0`, { title: 'First Schedule' });
    return act;
  }

  test('leaves the published schedule as it is', async () => {
    const { id } = await createCorrectedEdition();

    expect((await readAct(id)).schedules).toMatchObject(schedules);
  });

  test('is published with the edition', async () => {
    const { id } = await createCorrectedEdition();

    await publishPendingEdition(id);

    expect((await readAct(id)).schedules).toMatchObject([{ title: 'First Schedule' }]);
  });
});

describe('a repeated schedule', () => {
  const repeatedSchedules = [schedule, { ...schedule, text: 'Old fees.' }];

  async function deleteSchedule(url: string) {
    const { checksum } = await edit(`GET ${url}`);
    await edit(`DELETE ${url}?checksum=${checksum}`);
    return checksum;
  }

  function importRepeatedSchedules() {
    return importAct(app.db, null, buildParsedAct({ schedules: repeatedSchedules }), 'act.xml');
  }

  test('gives a warning that opens the second copy', async () => {
    const { warnings } = await importRepeatedSchedules();

    expect(warnings).toMatchObject([
      { code: 'duplicate_schedule', scheduleIndex: 1, needsConfirmation: true },
    ]);
  });

  test('gives no warning once a copy is deleted', async () => {
    const { actId } = await importRepeatedSchedules();

    await deleteSchedule(`/editor/acts/${actId}/edition/schedules/1`);

    expect((await edit(`GET /editor/acts/${actId}/edition`)).warnings).toEqual([]);
  });

  test('is deleted from a published act', async () => {
    const { id } = await createAct(app.db, { schedules: repeatedSchedules });

    await deleteSchedule(`/editor/acts/${id}/schedules/1`);

    expect((await readAct(id)).schedules).toMatchObject([{ text: 'Fees.' }]);
  });

  test('does not lose its other copy to a repeated deletion', async () => {
    const { id } = await createAct(app.db, { schedules: repeatedSchedules });
    const checksum = await deleteSchedule(`/editor/acts/${id}/schedules/0`);

    await expect(
      editActSchedules(app.db, null, id, (stored) => removeSchedule(stored, 0, checksum)),
    ).rejects.toMatchObject({ code: 'schedule_changed' });
  });
});
