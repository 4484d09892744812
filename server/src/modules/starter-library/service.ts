import { and, eq } from 'drizzle-orm';
import { blogs } from '../../db/schema/blogs.js';
import { legalForms } from '../../db/schema/forms.js';
import { createBlog } from '../blogs/editor-service.js';
import { createForm, type FormDependencies } from '../forms/editor-service.js';
import { STARTER_FORMS } from './forms/index.js';
import type { FormDefinition } from './forms/types.js';
import { GUIDE_TRANSLATIONS } from './guides/hindi/index.js';
import { STARTER_GUIDES } from './guides/index.js';
import { HINDI_TAGS } from './guides/tags.js';
import { renderDocx } from './render-docx.js';
import { renderPdf } from './render-pdf.js';

interface StoredForm {
  definition: FormDefinition;
  id: string;
  isNew: boolean;
}

export interface LoadResult {
  newGuideCount: number;
  newFormFileCount: number;
}

const AUTHOR_NAME = 'Pairvi starter library';
const UNREVIEWED_DRAFT = { awaitingReview: true, published: false };
const RENDERERS = [
  ['pdf', renderPdf],
  ['docx', renderDocx],
] as const;

async function loadForms({ db, storage }: FormDependencies): Promise<StoredForm[]> {
  const storedForms: StoredForm[] = [];
  for (const definition of STARTER_FORMS) {
    for (const [fileType, renderFile] of RENDERERS) {
      const [existingForm] = await db
        .select({ id: legalForms.id })
        .from(legalForms)
        .where(and(eq(legalForms.title, definition.title), eq(legalForms.fileType, fileType)));
      const input = { ...definition, ...UNREVIEWED_DRAFT };
      const { id } =
        existingForm ??
        (await createForm({ db, storage }, null, input, await renderFile(definition)));
      storedForms.push({ definition, id, isNew: !existingForm });
    }
  }
  return storedForms;
}

/** Stores the guides and forms as drafts. An item whose title is already stored is left unchanged. */
export async function loadStarterLibrary({ db, storage }: FormDependencies): Promise<LoadResult> {
  const storedForms = await loadForms({ db, storage });
  const hindiGuides = GUIDE_TRANSLATIONS.map(({ original, ...texts }) => ({
    ...original,
    ...texts,
    tags: original.tags.map((tag) => HINDI_TAGS[tag]),
  }));
  let newGuideCount = 0;
  for (const { forms, ...guide } of [...STARTER_GUIDES, ...hindiGuides]) {
    if ((await db.$count(blogs, eq(blogs.title, guide.title))) > 0) continue;
    const formIds = forms
      .flatMap((form) => storedForms.filter(({ definition }) => definition === form))
      .map(({ id }) => id);
    await createBlog(db, null, { ...guide, ...UNREVIEWED_DRAFT, authorName: AUTHOR_NAME, formIds });
    newGuideCount += 1;
  }
  return { newGuideCount, newFormFileCount: storedForms.filter(({ isNew }) => isNew).length };
}
