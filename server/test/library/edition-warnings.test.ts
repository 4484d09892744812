import { describe, expect, test } from 'vitest';
import type { EditionPreview } from '../../src/modules/act-editions/schemas.js';
import { importAct } from '../../src/modules/act-editions/service.js';
import type { ParseWarning } from '../../src/modules/act-parsing/schemas.js';
import { buildParsedAct, createAct, getSectionId, type ActOverrides } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, edit, publishPendingEdition } = await createLibraryClient();

function importEdition(overrides: ActOverrides): Promise<EditionPreview> {
  const parsedAct = buildParsedAct({ asOfDate: '2025-01-01', ...overrides });
  return importAct(app.db, null, parsedAct, 'edition.csv');
}

async function listWarnings({ actId }: EditionPreview): Promise<EditionPreview['warnings']> {
  return (await edit(`GET /editor/acts/${actId}/edition`)).warnings;
}

function buildStoredWarning(code: ParseWarning['code'], sectionNumber: string): ParseWarning {
  return { code, sectionNumber, message: code, localizedMessage: { en: code, hi: code } };
}

describe('a repeated number whose first copy has no text', () => {
  const sections = [{ number: '1', text: '' }, { number: '1' }];

  test('gives two warnings that open the empty copy', async () => {
    const preview = await importEdition({ sections });

    const sectionId = preview.sections[0]?.id;
    expect(preview.warnings).toMatchObject([
      { code: 'duplicate_section', sectionId },
      { code: 'empty_section', sectionId },
    ]);
  });

  test('is still reported as empty when the copy with text is deleted', async () => {
    const preview = await importEdition({ sections });

    await edit(`DELETE /editor/acts/${preview.actId}/edition/sections/${preview.sections[1]?.id}`);

    expect(await listWarnings(preview)).toMatchObject([{ code: 'empty_section' }]);
  });

  test('is resolved when the empty copy is deleted', async () => {
    const warnings = [buildStoredWarning('duplicate_section', '1')];
    const preview = await importEdition({ sections, warnings });

    await edit(`DELETE /editor/acts/${preview.actId}/edition/sections/${preview.sections[0]?.id}`);

    expect(await listWarnings(preview)).toEqual([]);
  });

  test('is reported on the act after publishing', async () => {
    const act = await createAct(app.db, { sections, unitName: 'article' });

    expect((await edit(`GET /editor/acts/${act.id}`)).warnings).toMatchObject([
      { code: 'duplicate_section' },
      { message: 'Article 1 has no text.', sectionId: act.sections[0]?.id },
    ]);
  });
});

describe("a parser's warning", () => {
  const wording = { heading: 'Fees', text: 'Text.' };

  test('about missing text stays when only the heading is corrected', async () => {
    const preview = await importEdition({ sections: [{ number: '1', text: '' }] });
    const sectionId = getSectionId(preview, '1');

    await edit(`PATCH /editor/acts/${preview.actId}/edition/sections/${sectionId}`, {
      heading: 'Fees',
    });

    expect(await listWarnings(preview)).toMatchObject([{ code: 'empty_section' }]);
  });

  test('about a missing range stays for the rest of the range', async () => {
    const preview = await importEdition({
      sections: [{ number: '1' }, { number: '5' }],
      warnings: [buildStoredWarning('missing_section', '2')],
    });

    await edit(`POST /editor/acts/${preview.actId}/edition/sections`, { number: '2', ...wording });

    expect(await listWarnings(preview)).toMatchObject([
      { sectionNumber: '3', message: expect.stringContaining('Sections 3–4 were not found') },
    ]);
  });

  test('about a missing section that leaves no gap is shown', async () => {
    const preview = await importEdition({
      warnings: [buildStoredWarning('missing_section', '1A')],
    });

    expect(preview.warnings).toMatchObject([
      { code: 'missing_section', sectionNumber: '1A', sectionId: null, needsConfirmation: false },
    ]);
  });

  test('that needs the source file opens its section', async () => {
    const preview = await importEdition({
      warnings: [buildStoredWarning('unlisted_section', '2')],
    });

    expect(preview.warnings).toMatchObject([{ sectionId: getSectionId(preview, '2') }]);
  });
});

describe('a loss', () => {
  test('of sections names the first ten and needs confirmation', async () => {
    const sections = Array.from({ length: 13 }, (_, index) => ({ number: `${index + 1}` }));
    const { title } = await createAct(app.db, { sections });

    const { warnings } = await importEdition({ title, sections: [{ number: '1' }] });

    expect(warnings).toMatchObject([
      {
        message: expect.stringContaining('Sections 2, 3, 4, 5, 6, 7, 8, 9, 10, 11 and 2 more'),
        needsConfirmation: true,
      },
    ]);
  });

  test("of notes names the section in the act's own unit", async () => {
    const { title } = await createAct(app.db, {
      unitName: 'article',
      sections: [{ number: '1', amendmentNotes: ['Subs. in 2021.'] }],
    });

    const { warnings } = await importEdition({ title, sections: [{ number: '1', text: 'New.' }] });

    expect(warnings).toMatchObject([{ message: expect.stringMatching(/from Article 1\.$/) }]);
  });
});

test.each([
  ['The Ferries Act, 2020', ['other_act']],
  ['The Canals Act, 1961', ['other_act']],
  ['THE INDIAN CANALS ACT, 2020', []],
  ['The Canals Act', []],
])('a file of "%s" imported as the Canals Act, 2020 warns with %j', async (statedTitle, codes) => {
  const { warnings } = await importEdition({ title: 'Canals Act', statedTitle });

  expect(warnings.map(({ code }) => code)).toEqual(codes);
});

test('a section counts as changed if the edition reverts its corrected chapter', async () => {
  const sections = [{ number: '1', chapter: { label: 'Chapter I', title: 'Prelimnary' } }];
  const act = await createAct(app.db, { sections });
  await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '1')}`, {
    chapter: { label: 'Chapter I', title: 'Preliminary' },
  });

  const preview = await importEdition({ title: act.title, sections });

  expect(preview.sections).toMatchObject([{ change: 'changed' }]);
});

test('a section deleted from the previous edition gives a warning when it returns', async () => {
  const overrides = { title: 'Weirs Act', sections: [{ number: '1' }, { number: '2' }] };
  const preview = await importEdition(overrides);
  await edit(`DELETE /editor/acts/${preview.actId}/edition/sections/${getSectionId(preview, '2')}`);
  await publishPendingEdition(preview.actId);

  const { warnings } = await importEdition(overrides);

  expect(warnings).toMatchObject([{ code: 'undoes_correction', sectionNumber: '2' }]);
});

test.each(['', '/edition'])('GET /editor/acts/:id%s lists chapters', async (pathSuffix) => {
  const sections = [{ number: '1', chapter: { label: 'Chapter I', title: 'Preliminary' } }];
  const { id, title } = await createAct(app.db, { sections });
  await importEdition({ title, sections });

  expect(await edit(`GET /editor/acts/${id}${pathSuffix}`)).toMatchObject({ sections });
});
