import { describe, expect, test } from 'vitest';
import { importAct } from '../../src/modules/act-editions/service.js';
import { editActSchedules } from '../../src/modules/acts/editor-service.js';
import { changeSchedule, removeSchedule } from '../../src/modules/acts/schedule-edits.js';
import { buildParsedAct, createAct } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, readAct, edit, postAsEditor, publishPendingEdition } = await createLibraryClient();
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

async function deleteSchedule(url: string) {
  const { checksum } = await edit(`GET ${url}`);
  await edit(`DELETE ${url}?checksum=${checksum}`);
  return checksum;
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

  test('is paired after a rename, although a schedule was added before it', async () => {
    const act = await createAct(app.db, { schedules });
    const url = `/editor/acts/${act.id}/schedules`;
    await edit(`PATCH ${url}/0`, { title: 'Table of fees' });
    await edit(`POST ${url}`, { title: 'Appendix', text: 'Forms.', scheduleIndex: 0 });
    await importEdition(act);

    const { superseded } = await edit(`GET /editor/acts/${act.id}/edition/schedules/0`);

    expect(superseded).toMatchObject({ title: 'Table of fees' });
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

  function importRepeatedSchedules(overrides: Parameters<typeof buildParsedAct>[0] = {}) {
    const parsedAct = buildParsedAct({ schedules: repeatedSchedules, ...overrides });
    return importAct(app.db, null, parsedAct, 'act.xml');
  }

  test("pairs a corrected second copy with the edition's second copy", async () => {
    const { id, title } = await createAct(app.db, { schedules: repeatedSchedules });
    await edit(`PATCH /editor/acts/${id}/schedules/1`, { text: 'Corrected.' });

    const { warnings } = await importRepeatedSchedules({ title });

    expect(warnings.find(({ code }) => code === 'undoes_correction')?.scheduleIndex).toBe(1);
  });

  test('pairs the remaining copy by the letter case of its title', async () => {
    const { title } = await createCorrectedAct();
    const deletedCopy = { ...schedule, title: 'THE SCHEDULE' };

    const { warnings } = await importRepeatedSchedules({
      title,
      schedules: [deletedCopy, schedule],
    });

    expect(warnings.find(({ code }) => code === 'undoes_correction')?.scheduleIndex).toBe(1);
  });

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

describe('a deleted schedule', () => {
  const restorationWarning = {
    code: 'undoes_correction',
    message: 'Publishing would bring back "The Schedule", which an editor deleted.',
    needsConfirmation: true,
    scheduleIndex: 0,
  };

  test('gives a warning when an edition would restore it', async () => {
    const act = await createAct(app.db, { schedules });
    await deleteSchedule(`/editor/acts/${act.id}/schedules/0`);

    const { warnings } = await importEdition(act, 'Other fees.');

    expect(warnings).toMatchObject([restorationWarning]);
  });

  test('gives that warning if it was renamed first', async () => {
    const act = await createAct(app.db, { schedules });
    await edit(`PATCH /editor/acts/${act.id}/schedules/0`, { title: 'Appendix' });
    await deleteSchedule(`/editor/acts/${act.id}/schedules/0`);

    expect((await importEdition(act)).warnings).toMatchObject([restorationWarning]);
  });

  test('gives that warning if it was deleted from the previous edition', async () => {
    const { actId, act } = await importEdition({ title: 'Tolls Act' });
    await deleteSchedule(`/editor/acts/${actId}/edition/schedules/0`);
    await publishPendingEdition(actId);

    expect((await importEdition(act)).warnings).toMatchObject([restorationWarning]);
  });

  test('gives no warning for the remaining schedule with its title', async () => {
    const act = await createAct(app.db, { schedules: [schedule, { ...schedule, text: 'Old.' }] });
    await deleteSchedule(`/editor/acts/${act.id}/schedules/1`);

    expect((await importEdition(act, 'New fees.')).warnings).toEqual([]);
  });
});

describe('an added schedule', () => {
  const appendix = { title: 'Appendix', text: 'Forms.' };
  const removalWarning = {
    code: 'undoes_correction',
    message: 'Publishing would remove "Appendix", which an editor added.',
    needsConfirmation: true,
  };

  async function createExtendedAct(overrides: object = {}) {
    const act = await createAct(app.db, { schedules });
    await edit(`POST /editor/acts/${act.id}/schedules`, { ...appendix, ...overrides });
    return act;
  }

  test('reaches readers as the last schedule', async () => {
    const { id } = await createExtendedAct();

    expect((await readAct(id)).schedules).toMatchObject([schedule, appendix]);
  });

  test('keeps the given amendmentNotes', async () => {
    const { id } = await createExtendedAct({ amendmentNotes: ['Ins. in 2022.'] });

    expect((await readAct(id)).schedules[1]?.amendmentNotes).toEqual(['Ins. in 2022.']);
  });

  test('is inserted at scheduleIndex', async () => {
    const { id } = await createExtendedAct({ scheduleIndex: 0 });

    expect((await readAct(id)).schedules).toMatchObject([appendix, schedule]);
  });

  test('is refused if its title is taken, so that a retry adds no copy', async () => {
    const { id } = await createExtendedAct();

    const response = await postAsEditor(`/editor/acts/${id}/schedules`, appendix);

    expect(response.json().fieldErrors).toEqual({
      title: 'This act already has a schedule with this title.',
    });
  });

  test('is published with the edition that it was added to', async () => {
    const { actId } = await importEdition(await createAct(app.db, { schedules }));
    await edit(`POST /editor/acts/${actId}/edition/schedules`, appendix);

    await publishPendingEdition(actId);

    expect((await readAct(actId)).schedules).toMatchObject([schedule, appendix]);
  });

  test('gives a warning when an edition would remove it', async () => {
    const { warnings } = await importEdition(await createExtendedAct());

    expect(warnings).toMatchObject([
      { code: 'schedules_removed' },
      { ...removalWarning, removedScheduleIndex: 1 },
    ]);
  });

  test('gives that warning if the edition has another corrected schedule at its index', async () => {
    const act = await createAct(app.db);
    await edit(`POST /editor/acts/${act.id}/schedules`, appendix);
    await edit(`PATCH /editor/acts/${act.id}/schedules/0`, { text: 'More forms.' });
    await importEdition(act);

    await edit(`PATCH /editor/acts/${act.id}/edition/schedules/0`, { text: 'Corrected.' });

    const { warnings } = await edit(`GET /editor/acts/${act.id}/edition`);
    expect(warnings).toMatchObject([removalWarning]);
  });

  test('gives that warning in an act with no sections', async () => {
    const act = await edit('POST /editor/acts', { title: 'Wharves Act', year: 2020 });
    await edit(`POST /editor/acts/${act.id}/schedules`, appendix);

    expect((await importEdition(act)).warnings).toMatchObject([removalWarning]);
  });

  test('gives no warning once it is added to the edition too', async () => {
    const { actId } = await importEdition(await createExtendedAct());

    await edit(`POST /editor/acts/${actId}/edition/schedules`, appendix);

    expect((await edit(`GET /editor/acts/${actId}/edition`)).warnings).toEqual([]);
  });
});
