import { expect, test } from 'vitest';
import type { BlogPage } from '../../src/modules/blogs/schemas.js';
import type { SearchResults } from '../../src/modules/search/schemas.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';

const app = await createTestApp();
const { headers } = await createAccount(app);

const BLOGS_OLDEST_FIRST = [
  { title: 'Bail', tags: ['Police'], sectionNumber: '478' },
  { title: 'ज़मानत', tags: ['पुलिस', 'Court'], sectionNumber: '478' },
  { title: 'Filing an FIR', tags: ['Police'], sectionNumber: '173' },
  { title: 'एफ़आईआर', tags: ['पुलिस'], sectionNumber: '173' },
  { title: 'Theft', tags: ['Police', 'Court'], sectionNumber: '303' },
];
for (const [index, { sectionNumber, ...blog }] of BLOGS_OLDEST_FIRST.entries()) {
  await createBlog(app, {
    ...blog,
    practiceArea: 'criminal',
    sectionLinks: [{ actTitle: 'Sample Code', actYear: 2023, sectionNumber }],
    publishedAt: new Date(Date.UTC(2024, index)).toISOString(),
  });
}

async function listBlogs(query: Record<string, string>): Promise<BlogPage> {
  return (await app.inject({ url: '/blogs', query, headers })).json();
}

async function searchTitles(q: string, language: string): Promise<string[]> {
  const response = await app.inject({
    url: '/search',
    query: { q },
    headers: { ...headers, 'accept-language': language },
  });
  return response.json<SearchResults>().blogs.map(({ title }) => title);
}

function getTitles(page: BlogPage): string[] {
  return page.items.map(({ title }) => title);
}

test("without a language, the list is newest first whatever the request's language", async () => {
  const response = await app.inject({
    url: '/blogs',
    headers: { ...headers, 'accept-language': 'hi' },
  });

  expect(getTitles(response.json())).toEqual(['Theft', 'एफ़आईआर', 'Filing an FIR', 'ज़मानत', 'Bail']);
});

test.each([
  ['en', ['Theft', 'Filing an FIR', 'Bail', 'एफ़आईआर', 'ज़मानत']],
  ['hi', ['एफ़आईआर', 'ज़मानत', 'Theft', 'Filing an FIR', 'Bail']],
])('pages of language %s continue into the other language', async (language, expected) => {
  const titles: string[] = [];
  let cursor: string | null = '';

  while (cursor !== null) {
    const page = await listBlogs({ language, limit: '1', cursor });
    titles.push(...getTitles(page));
    cursor = page.nextCursor;
  }

  expect(titles).toEqual(expected);
});

test.each([
  ['en', ['Police', 'Court', 'पुलिस']],
  ['hi', ['पुलिस', 'Police', 'Court']],
])('the tags of language %s come first', async (language, expected) => {
  expect((await listBlogs({ language })).tags).toEqual(expected);
});

test('a tag that only the other language has still lists its blogs', async () => {
  const page = await listBlogs({ language: 'en', tag: 'पुलिस' });

  expect(getTitles(page)).toEqual(['एफ़आईआर', 'ज़मानत']);
});

test('a cursor of the list without a language is refused with one', async () => {
  const cursor = String((await listBlogs({ limit: '1' })).nextCursor);

  const response = await app.inject({ url: '/blogs', query: { language: 'hi', cursor }, headers });

  expect(response.json()).toMatchObject({ fieldErrors: { cursor: expect.any(String) } });
});

test('search ranks translations after every other match', async () => {
  expect(await searchTitles('bail', 'en')).toEqual([
    'Bail',
    'Theft',
    'Filing an FIR',
    'ज़मानत',
    'एफ़आईआर',
  ]);
});

test('an English word leads a Hindi reader to the translation of its best match', async () => {
  expect((await searchTitles('bail', 'hi'))[0]).toBe('ज़मानत');
});

test('a best match without a translation stays first', async () => {
  expect((await searchTitles('theft', 'hi'))[0]).toBe('Theft');
});
