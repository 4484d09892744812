import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { legalForms } from '../../db/schema/forms.js';
import { reserveResourceId } from '../../lib/idempotency.js';
import type { Page } from '../../lib/pagination.js';
import type { Storage } from '../../lib/storage.js';
import { assertCurrentRevision } from '../editorial/editing.js';
import { editorialMessages } from '../editorial/messages.js';
import { getFileKey, storeFormFile } from './files.js';
import { formColumns, requireForm, selectFormPage } from './queries.js';
import type { EditorForm, FormChanges, FormInput, FormListQuery } from './schemas.js';
import { buildFormValues, deleteFormRow, insertFormRow, updateFormRow } from './writes.js';

export interface FormDependencies {
  db: Database;
  storage: Storage;
}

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
    return insertFormRow(tx, editorId, { ...values, ...file, id });
  });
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

    const values = await buildFormValues(tx, { ...before, ...changes }, [formId]);
    const file = bytes && (await storeFormFile(storage, bytes));
    return { before, after: await updateFormRow(tx, editorId, before, values, file) };
  });
  if (bytes) await storage.remove(getFileKey(before));
  return after;
}

export async function deleteForm(
  { db, storage }: FormDependencies,
  editorId: string,
  formId: string,
): Promise<void> {
  const deletedForm = await db.transaction((tx) => deleteFormRow(tx, editorId, formId));
  await storage.remove(getFileKey(deletedForm));
}
