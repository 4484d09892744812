import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogFormLinks } from '../../db/schema/blogs.js';
import { legalForms } from '../../db/schema/forms.js';
import { createFieldError } from '../../lib/api-error.js';
import { formColumns } from '../forms/queries.js';
import type { EditorForm } from '../forms/schemas.js';
import { blogMessages } from './messages.js';

const getLinkedFormsQuery = prepareOnce((db) =>
  db
    .select(formColumns)
    .from(blogFormLinks)
    .innerJoin(legalForms, eq(legalForms.id, blogFormLinks.formId))
    .where(eq(blogFormLinks.blogId, sql.placeholder('blogId')))
    .orderBy(blogFormLinks.order)
    .prepare('list_linked_forms'),
);

/** Includes draft forms. */
export function listLinkedForms(db: Executor, blogId: string): Promise<EditorForm[]> {
  return getLinkedFormsQuery(db).execute({ blogId });
}

export async function replaceFormLinks(
  tx: Transaction,
  blogId: string,
  formIds: string[],
): Promise<void> {
  const uniqueIds = [...new Set(formIds)];
  await tx.delete(blogFormLinks).where(eq(blogFormLinks.blogId, blogId));
  if (uniqueIds.length === 0) return;

  const formCount = await tx.$count(legalForms, inArray(legalForms.id, uniqueIds));
  if (formCount < uniqueIds.length)
    throw createFieldError('formIds', blogMessages.linkedFormMissing);
  await tx
    .insert(blogFormLinks)
    .values(uniqueIds.map((formId, order) => ({ blogId, order, formId })));
}
