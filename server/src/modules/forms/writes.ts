import { and, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { legalForms } from '../../db/schema/forms.js';
import { normalizeLine } from '../../lib/text.js';
import { recordAuditEntry } from '../audit/service.js';
import { classifyChange, requireText } from '../editorial/editing.js';
import { buildSearchVector } from '../editorial/text-search.js';
import type { FormFile } from './files.js';
import { formColumns, requireForm } from './queries.js';
import type { EditorForm, FormInput } from './schemas.js';

type FormValues = Required<FormInput> & { searchVector: SQL };

/** Words that people add to the name of any form, as in "rent agreement format". */
const GENERIC_SEARCH_WORDS = 'form format template sample download फॉर्म फ़ॉर्म फार्म प्रारूप';

/** Reuses another form's letter case, so that "court" joins the category "Court". */
async function resolveCategory(
  db: Executor,
  typedCategory: string,
  editedIds: string[],
): Promise<string> {
  const category = requireText('category', normalizeLine(typedCategory));
  const [existing] = await db
    .select({ category: legalForms.category })
    .from(legalForms)
    .where(
      and(
        sql`lower(${legalForms.category}) = lower(${category})`,
        notInArray(legalForms.id, editedIds),
      ),
    )
    .limit(1);
  return existing?.category ?? category;
}

export async function buildFormValues(
  db: Executor,
  input: FormInput,
  editedIds: string[] = [],
): Promise<FormValues> {
  const title = requireText('title', normalizeLine(input.title));
  const category = await resolveCategory(db, input.category, editedIds);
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

/** A form's PDF and DOCX have the same title. */
export function formatAuditTitle({
  title,
  fileType,
}: Pick<EditorForm, 'title' | 'fileType'>): string {
  return `${title} (${fileType.toUpperCase()})`;
}

export async function insertFormRow(
  tx: Transaction,
  editorId: string | null,
  values: FormValues & FormFile & { id?: string },
): Promise<EditorForm> {
  const form = getOnlyRow(await tx.insert(legalForms).values(values).returning(formColumns));
  await recordAuditEntry(tx, {
    editorId,
    action: form.published ? 'form.publish' : 'form.create',
    targetId: form.id,
    targetTitle: formatAuditTitle(form),
  });
  return form;
}

/** Call with the row of `before` locked. The caller removes the file that `file` replaces. */
export async function updateFormRow(
  tx: Transaction,
  editorId: string | null,
  before: EditorForm,
  values: FormValues,
  file?: FormFile,
): Promise<EditorForm> {
  const after = getOnlyRow(
    await tx
      .update(legalForms)
      .set({ ...values, ...file, revision: before.revision + 1, updatedAt: new Date() })
      .where(eq(legalForms.id, before.id))
      .returning(formColumns),
  );
  await recordAuditEntry(tx, {
    editorId,
    action: `form.${classifyChange(before, after)}`,
    targetId: before.id,
    targetTitle: formatAuditTitle(after),
    detail: file ? 'file_replaced' : null,
  });
  return after;
}

export async function deleteFormRow(
  tx: Transaction,
  editorId: string,
  formId: string,
): Promise<EditorForm> {
  const [row] = await tx.delete(legalForms).where(eq(legalForms.id, formId)).returning(formColumns);
  const form = requireForm(row);
  await recordAuditEntry(tx, {
    editorId,
    action: 'form.delete',
    targetId: formId,
    targetTitle: formatAuditTitle(form),
  });
  return form;
}
