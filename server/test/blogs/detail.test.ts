import { expect, test } from 'vitest';
import { updateBlog } from '../../src/modules/blogs/editor-service.js';
import type { Blog } from '../../src/modules/blogs/schemas.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createAct } from '../support/acts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';
import { createForm } from '../support/forms.js';

const app = await createTestApp();
const { headers } = await createAccount(app);
const sections = [{ number: '13B', heading: 'Mutual consent', text: 'Both parties may apply.' }];

async function getBlog(id: string): Promise<Blog> {
  return (await app.inject({ url: `/blogs/${id}`, headers })).json();
}

test('a draft is not found, in the language of the request', async () => {
  const { id } = await createBlog(app, { published: false });

  const response = await app.inject({
    url: `/blogs/${id}`,
    headers: { ...headers, 'accept-language': 'hi' },
  });

  expect([response.statusCode, response.json().message]).toEqual([404, 'यह लेख अब उपलब्ध नहीं है।']);
});

test('a section link resolves once its act is loaded, however it was spelt', async () => {
  const { id } = await createBlog(app, {
    sectionLinks: [
      { actTitle: 'the sample  marriage act, 1955', actYear: 1955, sectionNumber: '13-b(2)' },
    ],
  });

  const act = await createAct(app.db, { title: 'Sample Marriage Act', year: 1955, sections });

  expect((await getBlog(id)).sectionLinks[0]?.section).toMatchObject({
    id: act.sections[0]?.id,
    actId: act.id,
    heading: 'Mutual consent',
  });
});

test('a mention of a linked section appears once its act is loaded', async () => {
  const { id } = await createBlog(app, {
    bodyMarkdown: 'See section 13B.',
    sectionLinks: [{ actTitle: 'Later Act', actYear: 2021, sectionNumber: '13B' }],
  });
  expect((await getBlog(id)).sectionMentions).toEqual([]);

  const act = await createAct(app.db, { title: 'Later Act', year: 2021, sections });

  expect((await getBlog(id)).sectionMentions).toEqual([
    { start: 4, end: 15, actId: act.id, sectionId: act.sections[0]?.id },
  ]);
});

test("an edit of the body moves a mention's offsets", async () => {
  await createAct(app.db, { title: 'Cited Act', year: 2022, sections });
  const { id } = await createBlog(app, {
    bodyMarkdown: 'See section 13B.',
    sectionLinks: [{ actTitle: 'Cited Act', actYear: 2022, sectionNumber: '13B' }],
  });
  await getBlog(id);

  await updateBlog(app.db, null, id, { bodyMarkdown: 'Section 13B applies.' });

  expect((await getBlog(id)).sectionMentions).toMatchObject([{ start: 0, end: 11 }]);
});

test('a link into a draft act reveals nothing of the act', async () => {
  await createAct(app.db, { title: 'Draft Act', year: 2020, published: false, sections });
  const link = { actTitle: 'Draft Act', actYear: 2020, sectionNumber: '13B' };

  const { id } = await createBlog(app, { sectionLinks: [link] });

  expect((await getBlog(id)).sectionLinks).toEqual([{ ...link, section: null }]);
});

test("linked forms keep the editor's order and leave out drafts", async () => {
  const forms = [
    await createForm(app, { title: 'Notice' }),
    await createForm(app, { title: 'Draft', published: false }),
    await createForm(app, { title: 'Complaint' }),
  ];

  const { id } = await createBlog(app, { formIds: forms.map((form) => form.id) });

  expect((await getBlog(id)).forms.map((form) => form.title)).toEqual(['Notice', 'Complaint']);
});

test('deleting a form removes its link', async () => {
  const editor = await createEditor(app);
  const form = await createForm(app);
  const { id } = await createBlog(app, { formIds: [form.id] });

  await app.inject({ method: 'DELETE', url: `/editor/forms/${form.id}`, headers: editor.headers });

  expect((await getBlog(id)).forms).toEqual([]);
});
