import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../db/client.js';
import { legalForms } from '../../db/schema/forms.js';
import { createFieldError } from '../../lib/api-error.js';
import { extendFormLinks } from '../blogs/form-links.js';
import { assertCurrentRevision } from '../editorial/editing.js';
import type { FormDependencies } from './editor-service.js';
import { getFileKey, storeFormFile } from './files.js';
import { formMessages } from './messages.js';
import { formColumns, requireForm } from './queries.js';
import type { EditorForm, FormChanges, FormInput } from './schemas.js';
import { buildFormValues, deleteFormRow, insertFormRow, updateFormRow } from './writes.js';

// A form group is the forms that share a title and category, which readers see as one row.
// The id of any of them identifies the group.

const GROUP_KEY = sql`(lower(${legalForms.category}), lower(${legalForms.title}))`;

export async function getFormGroup(
  db: Executor,
  formId: string,
  { locksRows = false } = {},
): Promise<EditorForm[]> {
  const member = alias(legalForms, 'member');
  const memberKey = db
    .select({ category: sql`lower(${member.category})`, title: sql`lower(${member.title})` })
    .from(member)
    .where(eq(member.id, formId));
  const query = db
    .select(formColumns)
    .from(legalForms)
    .where(sql`${GROUP_KEY} = ${memberKey}`)
    .orderBy(legalForms.fileType, legalForms.id);
  const forms = await (locksRows ? query.for('no key update') : query);
  requireForm(forms[0]);
  return forms;
}

async function lockFormGroup(tx: Transaction, formId: string): Promise<EditorForm[]> {
  // With row locks alone, a write that waited for a rename would match no row of the old title.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('form_groups'))`);
  return getFormGroup(tx, formId, { locksRows: true });
}

/** The app cannot split a group, so a rename may join two only if no file type can repeat. */
async function assertDistinctFileTypes(
  tx: Transaction,
  forms: EditorForm[],
  { category, title }: FormInput,
  { hasUpload }: { hasUpload: boolean },
): Promise<void> {
  const formIds = forms.map(({ id }) => id);
  const fileTypes = forms.map(({ fileType }) => fileType);
  const duplicateCount = await tx.$count(
    legalForms,
    and(
      sql`${GROUP_KEY} = (lower(${category}), lower(${title}))`,
      notInArray(legalForms.id, formIds),
      hasUpload ? undefined : inArray(legalForms.fileType, fileTypes),
    ),
  );
  if (duplicateCount > 0) throw createFieldError('title', formMessages.duplicateTitle);
}

/**
 * Applies `changes` to each form of the group, if `changes.revision` is that of `formId`. `bytes`
 * replaces the file of its type, or becomes a new form of the group.
 */
export async function updateFormGroup(
  { db, storage }: FormDependencies,
  editorId: string,
  formId: string,
  changes: FormChanges,
  bytes?: Buffer,
): Promise<EditorForm[]> {
  const { updatedForms, replacedForm } = await db.transaction(async (tx) => {
    const forms = await lockFormGroup(tx, formId);
    const formIds = forms.map(({ id }) => id);
    const baseForm = requireForm(forms.find(({ id }) => id === formId));
    assertCurrentRevision(baseForm, changes.revision);

    // This validates `changes` before the file is stored.
    const baseValues = await buildFormValues(tx, { ...baseForm, ...changes }, formIds);
    await assertDistinctFileTypes(tx, forms, baseValues, { hasUpload: bytes !== undefined });
    const file = bytes && (await storeFormFile(storage, bytes));
    const replacedForm = forms.find(({ fileType }) => fileType === file?.fileType);
    for (const form of forms) {
      const values = await buildFormValues(tx, { ...form, ...changes }, formIds);
      await updateFormRow(tx, editorId, form, values, form === replacedForm ? file : undefined);
    }
    if (file && !replacedForm) {
      const addedForm = await insertFormRow(tx, editorId, { ...baseValues, ...file });
      await extendFormLinks(tx, formIds, addedForm.id);
    }
    return { updatedForms: await getFormGroup(tx, formId), replacedForm };
  });
  if (replacedForm) await storage.remove(getFileKey(replacedForm));
  return updatedForms;
}

export async function deleteFormGroup(
  { db, storage }: FormDependencies,
  editorId: string,
  formId: string,
): Promise<void> {
  const deletedForms = await db.transaction(async (tx) => {
    const forms = await lockFormGroup(tx, formId);
    for (const { id } of forms) await deleteFormRow(tx, editorId, id);
    return forms;
  });
  for (const form of deletedForms) await storage.remove(getFileKey(form));
}
