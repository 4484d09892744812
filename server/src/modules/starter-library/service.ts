import { isDeepStrictEqual } from 'node:util';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit.js';
import { blogs } from '../../db/schema/blogs.js';
import { legalForms } from '../../db/schema/forms.js';
import { createBlog, updateBlog } from '../blogs/editor-service.js';
import { createForm, type FormDependencies } from '../forms/editor-service.js';
import { formatAuditTitle } from '../forms/writes.js';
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
/** The tags that version 1.1.0 stored for its Hindi guides. */
const LEGACY_HINDI_TAGS = ['हिन्दी'];

const HINDI_GUIDES = GUIDE_TRANSLATIONS.map(({ original, ...texts }) => ({
  ...original,
  ...texts,
  tags: original.tags.map((tag) => HINDI_TAGS[tag]),
}));

/**
 * Matches a row of `table` that has one of `titles`, or that the CLI stored under one of them
 * according to the audit log, so that an item is still found after an editor renames it.
 */
function matchTitles(table: typeof blogs | typeof legalForms, titles: string[]): SQL {
  return sql`(${table.title} in ${titles} or ${table.id}::text in (
    select ${auditEntries.targetId} from ${auditEntries}
    where ${auditEntries.editorId} is null and ${auditEntries.targetTitle} in ${titles}))`;
}

async function loadForms({ db, storage }: FormDependencies): Promise<StoredForm[]> {
  const storedForms: StoredForm[] = [];
  for (const definition of STARTER_FORMS) {
    for (const [fileType, renderFile] of RENDERERS) {
      const titles = [definition.title, formatAuditTitle({ title: definition.title, fileType })];
      const [existingForm] = await db
        .select({ id: legalForms.id })
        .from(legalForms)
        .where(and(matchTitles(legalForms, titles), eq(legalForms.fileType, fileType)));
      const input = { ...definition, ...UNREVIEWED_DRAFT };
      const { id } =
        existingForm ??
        (await createForm({ db, storage }, null, input, await renderFile(definition)));
      storedForms.push({ definition, id, isNew: !existingForm });
    }
  }
  return storedForms;
}

/** Stores the missing guides and forms as drafts. Of a stored item, only legacy tags are replaced. */
export async function loadStarterLibrary({ db, storage }: FormDependencies): Promise<LoadResult> {
  const storedForms = await loadForms({ db, storage });
  let newGuideCount = 0;
  for (const { forms, ...guide } of [...STARTER_GUIDES, ...HINDI_GUIDES]) {
    const [existingGuide] = await db
      .select({ id: blogs.id, revision: blogs.revision, tags: blogs.tags })
      .from(blogs)
      .where(matchTitles(blogs, [guide.title]));
    if (existingGuide) {
      const { id, revision, tags } = existingGuide;
      if (isDeepStrictEqual(tags, LEGACY_HINDI_TAGS)) {
        await updateBlog(db, null, id, { revision, tags: guide.tags });
      }
      continue;
    }
    const formIds = forms
      .flatMap((form) => storedForms.filter(({ definition }) => definition === form))
      .map(({ id }) => id);
    await createBlog(db, null, { ...guide, ...UNREVIEWED_DRAFT, authorName: AUTHOR_NAME, formIds });
    newGuideCount += 1;
  }
  return { newGuideCount, newFormFileCount: storedForms.filter(({ isNew }) => isNew).length };
}
