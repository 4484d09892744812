import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import type { ActSummary } from '../../src/modules/acts/schemas.js';
import { createAct, getSectionId } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, reader, read, readAct, edit } = await createLibraryClient();
const { headers } = reader;
const chapter = { label: 'Chapter II', title: 'Rent' };
const tenancyAct = await createAct(app.db, {
  title: 'The Model Tenancy Act, 2021',
  year: 2021,
  sections: [
    { number: '1' },
    { number: '8', chapter },
    {
      number: '11',
      chapter,
      text: '(1) The landlord may deduct—\n(a) rent due under section 8 or section 99.',
    },
  ],
});
await createAct(app.db, { title: 'Negotiable Instruments Act', year: 1881 });
const draftAct = await createAct(app.db, { title: 'Unreleased Tenancy Act', published: false });

async function listNames(query: string): Promise<string[]> {
  const { items } = await read(`/acts?${encodeURI(query)}`);
  return items.map(({ name }: ActSummary) => name);
}

describe('the list of acts', () => {
  test.each([
    ['tenancy', 'Model Tenancy Act'],
    ['TENAN', 'Model Tenancy Act'],
    ['2021', 'Model Tenancy Act'],
    ['MTA', 'Model Tenancy Act'],
    ['N.I. Act', 'Negotiable Instruments Act'],
    ['negotable instrument act 1881', 'Negotiable Instruments Act'],
  ])('"%s" finds only the %s', async (query, expectedName) => {
    expect(await listNames(`q=${query}`)).toEqual([expectedName]);
  });

  test('the next page continues after the first', async () => {
    const { nextCursor } = await read('/acts?limit=1');

    expect(await listNames(`limit=1&cursor=${nextCursor}`)).toEqual(['Model Tenancy Act']);
  });

  test('ids selects published acts only', async () => {
    expect(await listNames(`ids=${tenancyAct.id},${draftAct.id}`)).toEqual(['Model Tenancy Act']);
  });
});

describe('a whole act', () => {
  const url = `/acts/${tenancyAct.id}/sections`;

  test('groups consecutive sections into chapters', async () => {
    expect((await readAct(tenancyAct.id)).chapters).toEqual([
      { ...chapter, firstSectionIndex: 1, sectionCount: 2 },
    ]);
  });

  test('links to the sections that exist, by offsets in the paragraph', async () => {
    const { items } = await readAct(tenancyAct.id);

    const link = {
      start: 19,
      end: 28,
      actId: tenancyAct.id,
      sectionId: getSectionId(tenancyAct, '8'),
    };
    expect(items[2]?.paragraphs).toEqual([
      { kind: 'subsection', depth: 0 },
      { kind: 'clause', depth: 1, links: [link] },
    ]);
  });

  test('is the same with and without compression', async () => {
    const response = await app.inject({ url, headers: { ...headers, 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(
      await readAct(tenancyAct.id),
    );
  });

  test('returns 304 while it is unchanged', async () => {
    const { etag } = (await app.inject({ url, headers })).headers;
    await createAct(app.db);

    const response = await app.inject({ url, headers: { ...headers, 'if-none-match': etag } });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  test('is sent again after a correction', async () => {
    const { etag } = (await app.inject({ url, headers })).headers;
    await edit(`PATCH /editor/acts/${tenancyAct.id}/sections/${getSectionId(tenancyAct, '1')}`, {
      text: 'Corrected.',
    });

    const response = await app.inject({ url, headers: { ...headers, 'if-none-match': etag } });

    expect(response.json().items[0].text).toBe('Corrected.');
  });

  test('names the replacement of a repealed code', async () => {
    const oldCode = await createAct(app.db, { title: 'Indian Penal Code', year: 1860 });
    const newCode = await createAct(app.db, { title: 'Bharatiya Nyaya Sanhita', year: 2023 });

    expect((await readAct(oldCode.id)).act).toMatchObject({
      status: 'repealed',
      repealedOn: '2024-07-01',
      replacedByActId: newCode.id,
    });
  });

  test('is unreachable while it is a draft', async () => {
    const response = await app.inject({ url: `/acts/${draftAct.id}/sections`, headers });

    expect(response.statusCode).toBe(404);
  });
});

describe('a link to another act', () => {
  async function createCitingAct(
    citedTitle: string,
  ): Promise<() => Promise<(string | undefined)[]>> {
    const sections = [
      { number: '1', text: `See section 2 of the ${citedTitle}.` },
      { number: '2' },
    ];
    const { id } = await createAct(app.db, { sections });
    // Reading it fills the server's cache, which later changes must invalidate.
    await readAct(id);
    return async () =>
      (await readAct(id)).items[0]?.paragraphs[0]?.links?.map(({ sectionId }) => sectionId) ?? [];
  }

  test('appears when that act is published', async () => {
    const listLinkTargets = await createCitingAct('Harbour Act, 1990');

    const citedAct = await createAct(app.db, { title: 'Harbour Act', year: 1990 });

    expect(await listLinkTargets()).toEqual([getSectionId(citedAct, '2')]);
  });

  test.each([
    ['unpublished', 'Canal Act', 'POST /editor/acts/ID/unpublish'],
    ['deleted', 'Ferry Act', 'DELETE /editor/acts/ID'],
  ])('disappears when that act is %s', async (_name, title, route) => {
    const citedAct = await createAct(app.db, { title });
    const listLinkTargets = await createCitingAct(title);

    await edit(route.replace('ID', citedAct.id));

    expect(await listLinkTargets()).toEqual([]);
  });

  test('does not lead from "section" to an article of that number', async () => {
    await createAct(app.db, { title: 'Constitution of India', year: 1950 });

    const listLinkTargets = await createCitingAct('Constitution forty-fourth Amendment Act');

    expect(await listLinkTargets()).toEqual([]);
  });

  test('does not lead to an act of the same name and another year', async () => {
    await createAct(app.db, { title: 'Companies Act', year: 2013 });

    const listLinkTargets = await createCitingAct('Companies Act, 1956');

    expect(await listLinkTargets()).toEqual([]);
  });
});
