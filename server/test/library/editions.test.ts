import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { publishWithFootnoteNotices } from '../../src/modules/act-editions/footnote-notices.js';
import type { EditionPreview } from '../../src/modules/act-editions/schemas.js';
import { importAct, publishEdition } from '../../src/modules/act-editions/service.js';
import { buildParsedAct, createAct, getSectionId, type ActOverrides } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, readAct, edit, postAsEditor, publishPendingEdition } = await createLibraryClient();
const notice = { kind: 'not_in_force', text: 'Not yet notified.' };

function importEdition(
  { title }: { title: string },
  overrides: ActOverrides = {},
): Promise<EditionPreview> {
  return importAct(
    app.db,
    null,
    buildParsedAct({ title, asOfDate: '2025-01-01', ...overrides }),
    'edition.csv',
  );
}

function editPendingSection(preview: EditionPreview, number: string, changes: object) {
  return edit(
    `PATCH /editor/acts/${preview.actId}/edition/sections/${getSectionId(preview, number)}`,
    changes,
  );
}

function listWarningCodes({ warnings }: EditionPreview): string[] {
  return warnings.map(({ code }) => code);
}

describe('a first import', () => {
  test('leaves no act behind when it is discarded', async () => {
    const { actId } = await importEdition({ title: 'Discarded Act' });

    await edit(`DELETE /editor/acts/${actId}/edition`);

    expect((await edit('GET /editor/acts?q=discarded')).items).toEqual([]);
  });

  test('loses a warning when the editor supplies the missing section', async () => {
    const localizedMessage = { en: 'Missing', hi: 'गायब' };
    const warnings = [
      {
        code: 'missing_section' as const,
        sectionNumber: '3',
        message: 'Missing',
        localizedMessage,
      },
    ];
    const { actId } = await importEdition({ title: 'Gap Act' }, { warnings });

    await edit(`POST /editor/acts/${actId}/edition/sections`, {
      number: '3',
      heading: 'Fees',
      text: 'Text.',
    });

    expect(await edit(`GET /editor/acts/${actId}/edition`)).toMatchObject({
      warnings: [],
      counts: { added: 3 },
    });
  });

  test('marks a notice hint once the notice is set', async () => {
    const noticeHints = [
      { sectionNumber: '2', kind: 'not_in_force' as const, note: 'Except section 2.' },
    ];
    const preview = await importEdition({ title: 'Hinted Act' }, { noticeHints });

    await editPendingSection(preview, '2', { notice });

    expect((await edit(`GET /editor/acts/${preview.actId}/edition`)).noticeHints).toMatchObject([
      { hasNotice: true },
    ]);
  });
});

describe('a later edition', () => {
  const sections = [{ number: '2', text: 'Amended.' }, { number: '3' }];

  test('leaves the published text as it is', async () => {
    const act = await createAct(app.db);
    const publishedAct = await readAct(act.id);

    await importEdition(act, { sections });

    expect(await readAct(act.id)).toEqual(publishedAct);
  });

  test('lists what is changed, added and removed', async () => {
    const preview = await importEdition(await createAct(app.db), { sections });

    expect(preview.sections.map(({ number, change }) => `${number} ${change}`)).toEqual([
      '2 changed',
      '3 added',
      '1 removed',
    ]);
  });

  test("shows a section's old and new text", async () => {
    const preview = await importEdition(await createAct(app.db), { sections });

    expect(
      await edit(
        `GET /editor/acts/${preview.actId}/edition/sections/${getSectionId(preview, '2')}`,
      ),
    ).toMatchObject({
      current: { text: 'Sample text.' },
      pending: { text: 'Amended.' },
    });
  });

  test('gives the next section that differs', async () => {
    const preview = await importEdition(await createAct(app.db), {
      sections: [{ number: '1', text: 'Amended.' }, { number: '2' }, { number: '3' }],
    });

    const { nextSectionId } = await edit(
      `GET /editor/acts/${preview.actId}/edition/sections/${getSectionId(preview, '1')}`,
    );

    expect(nextSectionId).toBe(getSectionId(preview, '3'));
  });

  test('keeps section ids and notices, even a notice set while it was pending', async () => {
    const act = await createAct(app.db);
    const id = getSectionId(act, '2');
    await editPendingSection(await importEdition(act, { sections }), '2', { heading: 'Corrected' });
    await edit(`PATCH /editor/acts/${act.id}/sections/${id}`, { notice });

    await publishPendingEdition(act.id);

    expect((await readAct(act.id)).items[0]).toMatchObject({
      id,
      notice,
      heading: 'Corrected',
      text: 'Amended.',
    });
  });

  test('clears a notice that the editor removes in the preview', async () => {
    const act = await createAct(app.db);
    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '1')}`, { notice });
    await editPendingSection(await importEdition(act), '1', { notice: null });

    await publishPendingEdition(act.id);

    expect((await readAct(act.id)).items[0]?.notice).toBeNull();
  });

  test.each<[string, ActOverrides]>([
    ['older_edition', { asOfDate: '2019-01-01' }],
    ['undated_edition', { asOfDate: null }],
    ['sections_removed', { sections: [{ number: '1' }] }],
    ['schedules_removed', { schedules: [] }],
  ])('warns with %s', async (code, overrides) => {
    const schedules = [{ title: 'The Schedule', text: 'Fees.', amendmentNotes: [] }];
    const act = await createAct(app.db, { asOfDate: '2024-01-01', schedules });

    expect(listWarningCodes(await importEdition(act, { schedules, ...overrides }))).toEqual([code]);
  });

  test.each([
    ['PATCH', { text: 'Corrected.' }],
    ['PATCH', { amendmentNotes: ['Corrected.'] }],
    ['DELETE', undefined],
  ])('warns that it would undo a %s of a section with %j', async (method, body) => {
    const act = await createAct(app.db);
    await edit(`${method} /editor/acts/${act.id}/sections/${getSectionId(act, '2')}`, body);

    const { warnings } = await importEdition(act, {
      sections: [{ number: '1' }, { number: '2', amendmentNotes: ['Imported.'] }],
    });

    expect(warnings).toMatchObject([{ code: 'undoes_correction', sectionNumber: '2' }]);
  });

  test('with the same content keeps the content version', async () => {
    const act = await createAct(app.db, { asOfDate: '2025-01-01' });
    await importEdition(act);

    await publishPendingEdition(act.id);

    expect((await readAct(act.id)).act.contentVersion).toBe(act.contentVersion);
  });

  test('is not published from an outdated preview', async () => {
    const act = await createAct(app.db);
    const { revision } = await importEdition(act);
    await importEdition(act, { sections });

    const response = await postAsEditor(`/editor/acts/${act.id}/edition/publish`, { revision });

    expect(response.json().code).toBe('edition_changed');
  });

  test('does not replace a pending edition that has corrections', async () => {
    const act = await createAct(app.db);
    await editPendingSection(await importEdition(act), '1', { text: 'Corrected.' });

    await expect(importEdition(act)).rejects.toMatchObject({ code: 'edition_pending' });
  });

  test('changes nothing if publishing fails part way', async () => {
    const act = await createAct(app.db);
    const { revision } = await importEdition(act, {
      sections: [{ number: '9', text: 'Unindexable' }],
    });
    await app.db.execute(sql`ALTER TABLE statute_words ADD CHECK (word <> 'unindexable')`);

    await expect(publishEdition(app.db, null, act.id, revision)).rejects.toThrow();

    expect(await edit(`GET /editor/acts/${act.id}`)).toMatchObject({
      sections: [{ number: '1' }, { number: '2' }],
      pendingEdition: { sectionCount: 1 },
    });
  });
});

describe('an edition without notes or chapters', () => {
  const annotations = {
    amendmentNotes: ['Subs. by Act 2 of 2021.'],
    stateAmendments: [{ state: 'Goa', text: 'For "ten", read "five".' }],
  };
  const chapter = { label: 'Chapter I', title: 'Preliminary' };

  function createAnnotatedAct() {
    return createAct(app.db, {
      notes: ['Extended to Goa.'],
      sections: [{ number: '1', chapter, ...annotations }],
    });
  }

  test('keeps them where the wording is the same', async () => {
    const act = await createAnnotatedAct();
    await importEdition(act, { sections: [{ number: '1' }] });

    await publishPendingEdition(act.id);

    expect(await readAct(act.id)).toMatchObject({
      act: { notes: ['Extended to Goa.'] },
      chapters: [chapter],
      items: [annotations],
    });
  });

  test("puts an added section in its neighbours' chapter", async () => {
    const sections = [
      { number: '1', chapter },
      { number: '2', chapter },
    ];
    const act = await createAct(app.db, { sections });
    await importEdition(act, { sections: [{ number: '1' }, { number: '1A' }, { number: '2' }] });

    await publishPendingEdition(act.id);

    expect((await readAct(act.id)).chapters).toMatchObject([{ ...chapter, sectionCount: 3 }]);
  });

  test('does not keep the notes that the editor removes in the preview', async () => {
    const act = await createAnnotatedAct();
    await editPendingSection(await importEdition(act), '1', { amendmentNotes: [] });

    await publishPendingEdition(act.id);

    expect((await readAct(act.id)).items[0]).toMatchObject({ ...annotations, amendmentNotes: [] });
  });

  test('warns that a reworded section loses its notes', async () => {
    const act = await createAnnotatedAct();

    const preview = await importEdition(act, { sections: [{ number: '1', text: 'Reworded.' }] });

    expect(listWarningCodes(preview)).toEqual(['notes_removed']);
  });
});

describe("an edition's typed as-of date", () => {
  async function createDatedEdition() {
    const act = await createAct(app.db, { asOfDate: '2024-01-01' });
    await importEdition(act);
    await edit(`PATCH /editor/acts/${act.id}/edition`, { asOfDate: '2026-03-03' });
    return act;
  }

  test('does not date the published text', async () => {
    const { id } = await createDatedEdition();

    expect((await readAct(id)).act.asOfDate).toBe('2024-01-01');
  });

  test("replaces the parser's date when the edition is published", async () => {
    const { id } = await createDatedEdition();

    await publishPendingEdition(id);

    expect((await readAct(id)).act.asOfDate).toBe('2026-03-03');
  });
});

describe("an edition's typed source", () => {
  async function createSourcedEdition() {
    const act = await createAct(app.db);
    await edit(`PATCH /editor/acts/${act.id}`, { source: 'India Code' });
    await importEdition(act);
    await edit(`PATCH /editor/acts/${act.id}/edition`, { asOfDate: null, source: 'The Gazette' });
    return act;
  }

  test('does not change the source of the published text', async () => {
    const { id } = await createSourcedEdition();

    expect((await readAct(id)).act.source).toBe('India Code');
  });

  test('becomes the source when the edition is published', async () => {
    const { id } = await createSourcedEdition();

    await publishPendingEdition(id);

    expect((await readAct(id)).act.source).toBe('The Gazette');
  });
});

test("publishing without a review quotes a hint's footnote as the section's notice", async () => {
  const preview = await importEdition(
    { title: 'Unreviewed Act' },
    { noticeHints: [{ sectionNumber: '2', kind: 'not_in_force', note: 'Except section 2.' }] },
  );

  await publishWithFootnoteNotices(app.db, preview);

  expect((await readAct(preview.actId)).items).toMatchObject([
    { notice: null },
    { notice: { kind: 'other', text: 'A footnote in the source says: Except section 2.' } },
  ]);
});
