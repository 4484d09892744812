import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/db/rows.js';
import { blogs } from '../../src/db/schema/blogs.js';
import { legalForms } from '../../src/db/schema/forms.js';
import { getEditorBlog, updateBlog } from '../../src/modules/blogs/editor-service.js';
import { bailGuide } from '../../src/modules/starter-library/guides/bail.js';
import { bouncedChequeGuide } from '../../src/modules/starter-library/guides/bounced-cheque.js';
import type { GuideDefinition } from '../../src/modules/starter-library/guides/types.js';
import { loadStarterLibrary } from '../../src/modules/starter-library/service.js';
import { createEditor } from '../support/accounts.js';
import { createAct } from '../support/acts.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();
const firstResult = await loadStarterLibrary(app);

async function getStoredGuide({ title }: GuideDefinition) {
  const { id } = getOnlyRow(await app.db.select().from(blogs).where(eq(blogs.title, title)));
  return getEditorBlog(app.db, id);
}

describe('loadStarterLibrary', () => {
  it('adds twelve guides in two languages and twelve forms in two file types', () => {
    expect(firstResult).toEqual({ newGuideCount: 24, newFormFileCount: 24 });
  });

  it.each([
    ['guide', blogs],
    ['form', legalForms],
  ])('stores every %s as a draft that awaits review', async (_kind, table) => {
    const states = await app.db
      .selectDistinct({ published: table.published, awaitingReview: table.awaitingReview })
      .from(table);

    expect(states).toEqual([{ published: false, awaitingReview: true }]);
  });

  it('links a guide to the downloadable PDF and DOCX of its form', async () => {
    const { headers } = await createEditor(app);
    const { forms } = await getStoredGuide(bouncedChequeGuide);
    const notices = forms.filter((form) => form.title === 'Notice for a bounced cheque');

    const responses = await Promise.all(
      notices.map((form) => app.inject({ url: form.fileUrl, headers })),
    );

    expect(responses.map((response) => response.headers['content-type'])).toEqual([
      'application/pdf',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    ]);
  });

  it('links a guide to a section of an act that is published later', async () => {
    const act = await createAct(app.db, {
      title: 'The Negotiable Instruments Act',
      year: 1881,
      sections: [{ number: '138' }],
    });

    const { sectionLinks } = await getStoredGuide(bouncedChequeGuide);

    expect(sectionLinks[0]).toMatchObject({ sectionNumber: '138', section: { actId: act.id } });
  });

  it('adds nothing on a second run', async () => {
    expect(await loadStarterLibrary(app)).toEqual({ newGuideCount: 0, newFormFileCount: 0 });
  });

  it("keeps an editor's changes on a second run", async () => {
    const { id, revision } = await getStoredGuide(bailGuide);
    await updateBlog(app.db, null, id, { revision, bodyMarkdown: 'Corrected text.' });

    await loadStarterLibrary(app);

    expect(await getStoredGuide(bailGuide)).toMatchObject({ id, bodyMarkdown: 'Corrected text.' });
  });

  it('adds only the missing items after an incomplete run', async () => {
    await app.db.delete(blogs).where(eq(blogs.title, bailGuide.title));

    expect(await loadStarterLibrary(app)).toEqual({ newGuideCount: 1, newFormFileCount: 0 });
  });
});
