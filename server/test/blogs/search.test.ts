import { expect, test } from 'vitest';
import { BlogPage } from '../../src/modules/blogs/schemas.js';
import { searchBlogs } from '../../src/modules/blogs/search.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';

const app = await createTestApp();
await createBlog(app, { title: 'Getting bail', practiceArea: 'criminal' });
await createBlog(app, {
  title: 'Filing an FIR',
  practiceArea: 'criminal',
  bodyMarkdown: 'Ask whether bail is a right.',
});
await createBlog(app, { title: 'Your deposit', practiceArea: 'rent-tenancy' });
await createBlog(app, { title: 'उपभोक्\u200Dता शिकायत' });
await createBlog(app, { title: 'Bail draft', practiceArea: 'criminal', published: false });

test.each([
  {
    name: 'ranks a title above a body',
    text: 'bail',
    practiceAreas: [],
    expected: ['Getting bail', 'Filing an FIR'],
  },
  {
    name: 'ranks an area by the words of the question',
    text: 'my brother needs bail today',
    practiceAreas: ['criminal'],
    expected: ['Getting bail', 'Filing an FIR'],
  },
  {
    name: 'ranks the first suggested area first',
    text: 'makan malik',
    practiceAreas: ['rent-tenancy', 'criminal'],
    expected: ['Your deposit', 'Filing an FIR', 'Getting bail'],
  },
  {
    name: 'ignores zero-width joiners',
    text: 'उपभोक्ता',
    practiceAreas: [],
    expected: ['उपभोक्\u200Dता शिकायत'],
  },
  {
    name: 'finds nothing for query operators',
    text: "zzq & ! ' | :*",
    practiceAreas: [],
    expected: [],
  },
])('blog search $name', async ({ text, practiceAreas, expected }) => {
  const blogs = await searchBlogs(app.db, { text, practiceAreas, limit: 5 }, 'en');

  expect(blogs.map((blog) => blog.title)).toEqual(expected);
});

await createBlog(app, { title: 'Online fraud', practiceArea: 'cyber' });
await createBlog(app, { title: 'ऑनलाइन ठगी', practiceArea: 'cyber' });

test.each([
  { text: 'otp scam', language: 'en', expected: 'Online fraud' },
  { text: 'otp scam', language: 'hi', expected: 'ऑनलाइन ठगी' },
  { text: 'पैसे कट गए', language: 'en', expected: 'ऑनलाइन ठगी' },
] as const)(
  '"$text" in language $language ranks "$expected" first',
  async ({ text, language, expected }) => {
    const [blog] = await searchBlogs(
      app.db,
      { text, practiceAreas: ['cyber'], limit: 5 },
      language,
    );

    expect(blog?.title).toBe(expected);
  },
);

test.each([
  ['FIR', ['Filing an FIR', 'Getting bail']],
  ['depos', ['Your deposit']],
  ['makan malik deposit wapas nahi de raha', ['Your deposit']],
  ['zzq', []],
])('the list filtered by "%s" is %j', async (q, expected) => {
  const { headers } = await createAccount(app);

  const { items } = (await app.inject({ url: '/blogs', query: { q }, headers })).json<BlogPage>();

  expect(items.map(({ title }) => title)).toEqual(expected);
});
