import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/db/rows.js';
import { blogs } from '../../src/db/schema/blogs.js';
import { legalForms } from '../../src/db/schema/forms.js';
import { getEditorBlog, updateBlog } from '../../src/modules/blogs/editor-service.js';
import { updateForm } from '../../src/modules/forms/editor-service.js';
import { bailGuide } from '../../src/modules/starter-library/guides/bail.js';
import { bouncedChequeGuide } from '../../src/modules/starter-library/guides/bounced-cheque.js';
import { bailTranslation } from '../../src/modules/starter-library/guides/hindi/bail.js';
import { firAndArrestTranslation } from '../../src/modules/starter-library/guides/hindi/fir-and-arrest.js';
import { onlineFraudTranslation } from '../../src/modules/starter-library/guides/hindi/online-fraud.js';
import { inheritanceGuide } from '../../src/modules/starter-library/guides/inheritance.js';
import { loadStarterLibrary } from '../../src/modules/starter-library/service.js';
import { createEditor } from '../support/accounts.js';
import { createAct } from '../support/acts.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();
const firstResult = await loadStarterLibrary(app);

async function getStoredGuide({ title }: { title: string }) {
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

  it('gives a translation the area, forms and sections of its original, and its tags in Hindi', async () => {
    const { practiceArea, forms, sectionLinks } = await getStoredGuide(bailGuide);

    expect(await getStoredGuide(bailTranslation)).toMatchObject({
      practiceArea,
      forms,
      sectionLinks,
      tags: ['पुलिस'],
    });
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

  it('does not add a renamed guide again', async () => {
    const editor = await createEditor(app);
    const { id } = await getStoredGuide(inheritanceGuide);
    await updateBlog(app.db, editor.id, id, { title: 'Who inherits' });

    expect(await loadStarterLibrary(app)).toMatchObject({ newGuideCount: 0 });
  });

  it('does not add a renamed form again', async () => {
    const editor = await createEditor(app);
    for (const { id, title } of (await getStoredGuide(bailGuide)).forms) {
      await updateForm(app, editor.id, id, { title: `Delhi: ${title}` });
    }

    expect(await loadStarterLibrary(app)).toMatchObject({ newFormFileCount: 0 });
  });

  it('replaces the tag that 1.1.0 stored, and keeps the text and publication of the guide', async () => {
    const { id } = await getStoredGuide(firAndArrestTranslation);
    const editedGuide = await updateBlog(app.db, null, id, {
      tags: ['हिन्दी'],
      bodyMarkdown: 'सुधारा हुआ लेख।',
      awaitingReview: false,
      published: true,
    });

    await loadStarterLibrary(app);

    expect(await getStoredGuide(firAndArrestTranslation)).toEqual({
      ...editedGuide,
      tags: ['पुलिस', 'सुरक्षा'],
      revision: editedGuide.revision + 1,
      updatedAt: expect.any(Date),
    });
  });

  it('keeps tags that an editor changed after 1.1.0 stored them', async () => {
    const { id } = await getStoredGuide(onlineFraudTranslation);
    const tags = ['हिन्दी', 'ठगी'];
    await updateBlog(app.db, null, id, { tags });

    await loadStarterLibrary(app);

    expect(await getStoredGuide(onlineFraudTranslation)).toMatchObject({ tags });
  });

  it('adds only the missing items after an incomplete run', async () => {
    await app.db.delete(blogs).where(eq(blogs.title, bailGuide.title));

    expect(await loadStarterLibrary(app)).toEqual({ newGuideCount: 1, newFormFileCount: 0 });
  });
});
