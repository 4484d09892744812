import { hash } from 'node:crypto';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { legalForms } from '../../db/schema/forms.js';
import { reserveResourceId } from '../../lib/idempotency.js';
import type { Page } from '../../lib/pagination.js';
import type { Storage } from '../../lib/storage.js';
import { normalizeLine } from '../../lib/text.js';
import { recordAuditEntry } from '../audit/service.js';
import { assertCurrentRevision, classifyChange, requireText } from '../editorial/editing.js';
import { editorialMessages } from '../editorial/messages.js';
import { buildSearchVector } from '../editorial/text-search.js';
import { getFileKey, storeFormFile } from './files.js';
import { formColumns, requireForm, selectFormPage } from './queries.js';
import type { EditorForm, FormChanges, FormInput, FormListQuery } from './schemas.js';

export interface FormDependencies {
  db: Database;
  storage: Storage;
}

/** Words that people add to the name of any form, as in "rent agreement format". */
const GENERIC_SEARCH_WORDS = 'form format template sample download फॉर्म फ़ॉर्म फार्म प्रारूप';

export function listAllForms(db: Database, query: FormListQuery): Promise<Page<EditorForm>> {
  return selectFormPage(db, query, { includesDrafts: true });
}

export async function listCategories(db: Database): Promise<string[]> {
  const rows = await db
    .selectDistinct({ category: legalForms.category })
    .from(legalForms)
    .orderBy(legalForms.category);
  return rows.map((row) => row.category);
}

export async function getEditorForm(db: Executor, formId: string): Promise<EditorForm> {
  const [form] = await db.select(formColumns).from(legalForms).where(eq(legalForms.id, formId));
  return requireForm(form);
}

/** Reuses another form's letter case, so that "court" joins the category "Court". */
async function resolveCategory(
  db: Executor,
  typedCategory: string,
  formId?: string,
): Promise<string> {
  const category = requireText('category', normalizeLine(typedCategory));
  const [existing] = await db
    .select({ category: legalForms.category })
    .from(legalForms)
    .where(
      and(
        sql`lower(${legalForms.category}) = lower(${category})`,
        formId ? ne(legalForms.id, formId) : undefined,
      ),
    )
    .limit(1);
  return existing?.category ?? category;
}

async function buildFormValues(
  db: Executor,
  input: FormInput,
  formId?: string,
): Promise<Required<FormInput> & { searchVector: SQL }> {
  const title = requireText('title', normalizeLine(input.title));
  const category = await resolveCategory(db, input.category, formId);
  const description = normalizeLine(input.description ?? '');
  return {
    title,
    category,
    description,
    practiceAreas: [...new Set(input.practiceAreas)],
    awaitingReview: input.awaitingReview ?? false,
    published: input.published ?? true,
    searchVector: buildSearchVector({
      title,
      keywords: `${category} ${description}`,
      body: GENERIC_SEARCH_WORDS,
    }),
  };
}

/** `editorId` is null when the operator acts through the CLI. */
export async function createForm(
  { db, storage }: FormDependencies,
  editorId: string | null,
  input: FormInput,
  bytes: Buffer,
  idempotencyKey?: string,
): Promise<EditorForm> {
  const values = await buildFormValues(db, input);
  return db.transaction(async (tx) => {
    const { id, isRetry } = await reserveResourceId(tx, {
      accountId: editorId,
      idempotencyKey,
      content: { ...input, fileHash: hash('sha256', bytes) },
      conflictMessage: editorialMessages.idempotencyKeyReused,
    });
    if (isRetry) return getEditorForm(tx, id);

    // The file is stored first: a crash can leave a file without a row, never the reverse.
    const file = await storeFormFile(storage, bytes);
    const form = getOnlyRow(
      await tx
        .insert(legalForms)
        .values({ ...values, ...file, id })
        .returning(formColumns),
    );
    await recordAuditEntry(tx, {
      editorId,
      action: form.published ? 'form.publish' : 'form.create',
      targetId: form.id,
      targetTitle: formatAuditTitle(form),
    });
    return form;
  });
}

/** A form's PDF and DOCX have the same title. */
export function formatAuditTitle({
  title,
  fileType,
}: Pick<EditorForm, 'title' | 'fileType'>): string {
  return `${title} (${fileType.toUpperCase()})`;
}

/** Applies `changes` and, if `bytes` is given, replaces the file. */
export async function updateForm(
  { db, storage }: FormDependencies,
  editorId: string | null,
  formId: string,
  changes: FormChanges,
  bytes?: Buffer,
): Promise<EditorForm> {
  const { before, after } = await db.transaction(async (tx) => {
    const [row] = await tx
      .select(formColumns)
      .from(legalForms)
      .where(eq(legalForms.id, formId))
      .for('no key update');
    const before = requireForm(row);
    assertCurrentRevision(before, changes.revision);

    const values = await buildFormValues(tx, { ...before, ...changes }, formId);
    const file = bytes && (await storeFormFile(storage, bytes));
    const after = getOnlyRow(
      await tx
        .update(legalForms)
        .set({ ...values, ...file, revision: before.revision + 1, updatedAt: new Date() })
        .where(eq(legalForms.id, formId))
        .returning(formColumns),
    );
    await recordAuditEntry(tx, {
      editorId,
      action: `form.${classifyChange(before, after)}`,
      targetId: formId,
      targetTitle: formatAuditTitle(after),
      detail: bytes ? 'file_replaced' : null,
    });
    return { before, after };
  });
  if (bytes) await storage.remove(getFileKey(before));
  return after;
}

export async function deleteForm(
  { db, storage }: FormDependencies,
  editorId: string,
  formId: string,
): Promise<void> {
  const deletedForm = await db.transaction(async (tx) => {
    const [row] = await tx
      .delete(legalForms)
      .where(eq(legalForms.id, formId))
      .returning(formColumns);
    const form = requireForm(row);
    await recordAuditEntry(tx, {
      editorId,
      action: 'form.delete',
      targetId: formId,
      targetTitle: formatAuditTitle(form),
    });
    return form;
  });
  await storage.remove(getFileKey(deletedForm));
}
