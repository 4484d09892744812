import { describe, expect, test } from 'vitest';
import { removeSection } from '../../src/modules/acts/section-edits.js';
import { editActSections } from '../../src/modules/acts/section-service.js';
import { createAct, getSectionId } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, readAct, search, edit, postAsEditor } = await createLibraryClient();
const wording = { heading: 'Heading', text: 'Text.' };

async function listNumbers(actId: string): Promise<string[]> {
  return (await readAct(actId)).items.map(({ number }) => number);
}

describe('an act', () => {
  test('typed by an editor is readable once published', async () => {
    const { id } = await edit('POST /editor/acts', { title: ' Street  Vendors Act ', year: 2014 });
    await edit(`POST /editor/acts/${id}/sections`, {
      number: 'Sec. 3 a',
      heading: 'Survey',
      text: 'One.\r\n\r\n Two. ',
    });
    await edit(`POST /editor/acts/${id}/publish`);

    expect(await readAct(id)).toMatchObject({
      act: { title: 'Street Vendors Act', shortNames: ['SVA', 'SV Act'], sectionCount: 1 },
      items: [{ number: '3A', text: 'One.\nTwo.', order: 1 }],
    });
  });

  test('can be created with its sections and published in one request', async () => {
    const sections = ['2', '1'].map((number) => ({ ...wording, number }));

    const { id } = await edit('POST /editor/acts', {
      title: 'Tolls Act',
      year: 1851,
      sections,
      published: true,
    });

    expect(await listNumbers(id)).toEqual(['1', '2']);
  });

  test('is not created if one of its sections is refused', async () => {
    const sections = ['1', '1'].map((number) => ({ ...wording, number }));

    const response = await postAsEditor('/editor/acts', {
      title: 'Salt Act',
      year: 1882,
      sections,
    });

    expect(Object.keys(response.json().fieldErrors)).toEqual(['number']);
    expect((await edit('GET /editor/acts?q=salt')).items).toEqual([]);
  });

  test('with no sections cannot be published', async () => {
    const { id } = await edit('POST /editor/acts', { title: 'Empty Act', year: 2000 });

    expect((await postAsEditor(`/editor/acts/${id}/publish`)).json().code).toBe('act_empty');
  });

  test('that is published keeps its last section', async () => {
    const act = await createAct(app.db, { sections: [{ number: '1' }] });

    const deletion = editActSections(app.db, null, act.id, (sections) =>
      removeSection(sections, getSectionId(act, '1')),
    );

    await expect(deletion).rejects.toMatchObject({ status: 409, code: 'act_empty' });
  });

  test('cannot repeat the title and year of another, however it is spelt', async () => {
    await createAct(app.db, { title: 'Air Act', year: 1981 });

    const response = await postAsEditor('/editor/acts', { title: 'THE AIR ACT, 1981', year: 1981 });

    expect([response.statusCode, response.json().code]).toEqual([409, 'duplicate_act']);
  });

  test.each([
    ['title', { title: ' . ', year: 2000 }],
    ['year', { title: 'Water Act, 1974', year: 1975 }],
    ['repealedOn', { title: 'Water Act', year: 1974, repealedOn: '2023-02-30' }],
  ])('with a bad %s is refused on that field', async (field, body) => {
    expect(Object.keys((await postAsEditor('/editor/acts', body)).json().fieldErrors)).toEqual([
      field,
    ]);
  });

  test('keeps its other details when one changes', async () => {
    const { id } = await createAct(app.db);
    await edit(`PATCH /editor/acts/${id}`, { source: 'India Code', practiceArea: 'family' });

    await edit(`PATCH /editor/acts/${id}`, { shortDescription: 'A summary.' });

    expect((await readAct(id)).act).toMatchObject({
      source: 'India Code',
      practiceArea: 'family',
      shortDescription: 'A summary.',
    });
  });

  test('is cited by a short name that an editor adds', async () => {
    const act = await createAct(app.db);

    await edit(`PATCH /editor/acts/${act.id}`, { shortNames: ['MOFA'] });

    expect((await search('s. 2 MOFA')).sections[0]?.id).toBe(getSectionId(act, '2'));
  });

  test('is listed for editors while it is a draft', async () => {
    const { id } = await createAct(app.db, { title: 'Lighthouse Act', published: false });

    expect((await edit('GET /editor/acts?q=lightHouse')).items).toMatchObject([
      { id, published: false, pendingEdition: null },
    ]);
  });

  test('has each change in the audit log', async () => {
    const { id } = await edit('POST /editor/acts', { title: 'Audited Act', year: 2001 });
    await edit(`POST /editor/acts/${id}/sections`, { number: '1', ...wording });
    await edit(`POST /editor/acts/${id}/publish`);
    await edit(`POST /editor/acts/${id}/unpublish`);
    await edit(`DELETE /editor/acts/${id}`);

    const { items } = await edit('GET /editor/audit?limit=5');

    expect(items).toMatchObject(
      ['delete', 'unpublish', 'publish', 'update', 'create'].map((verb) => ({
        action: `act.${verb}`,
        targetId: id,
      })),
    );
  });
});

describe('a section', () => {
  const sections = [{ number: '2' }, { number: '10' }];

  test('is added in number order', async () => {
    const { id } = await createAct(app.db, { sections });

    await edit(`POST /editor/acts/${id}/sections`, { number: '2A', ...wording });

    expect(await listNumbers(id)).toEqual(['2', '2A', '10']);
  });

  test('is named in the audit log when it is edited', async () => {
    const act = await createAct(app.db, { sections });

    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '10')}`, wording);

    expect((await edit('GET /editor/audit?limit=1')).items).toMatchObject([
      { targetTitle: `Section 10, ${act.fullTitle}` },
    ]);
  });

  test('takes corrected notes, without the empty ones', async () => {
    const act = await createAct(app.db, { sections });

    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '2')}`, {
      amendmentNotes: [' Subs.  in 2021. ', ''],
      stateAmendments: [
        { state: 'Goa ', text: 'Omit it.' },
        { state: 'Assam', text: '' },
      ],
    });

    expect((await readAct(act.id)).items[0]).toMatchObject({
      amendmentNotes: ['Subs. in 2021.'],
      stateAmendments: [{ state: 'Goa', text: 'Omit it.' }],
    });
  });

  test('moves when it is renumbered', async () => {
    const act = await createAct(app.db, { sections });

    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '2')}`, { number: '20' });

    expect(await listNumbers(act.id)).toEqual(['10', '20']);
  });

  test('is deleted', async () => {
    const act = await createAct(app.db, { sections });

    await edit(`DELETE /editor/acts/${act.id}/sections/${getSectionId(act, '2')}`);

    expect(await listNumbers(act.id)).toEqual(['10']);
  });

  test('is added once by simultaneous requests', async () => {
    const { id } = await createAct(app.db, { sections });

    await Promise.all(
      [1, 2, 3].map(() => postAsEditor(`/editor/acts/${id}/sections`, { number: '5', ...wording })),
    );

    expect(await listNumbers(id)).toEqual(['2', '5', '10']);
  });

  test('shows its notice to readers', async () => {
    const act = await createAct(app.db);
    const notice = { kind: 'struck_down', text: 'Struck down in 2015.' };

    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '1')}`, { notice });

    expect((await readAct(act.id)).items[0]?.notice).toEqual(notice);
  });
});
