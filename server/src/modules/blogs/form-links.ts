import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogFormLinks } from '../../db/schema/blogs.js';
import { legalForms } from '../../db/schema/forms.js';
import { createFieldError } from '../../lib/api-error.js';
import { formColumns } from '../forms/queries.js';
import type { EditorForm } from '../forms/schemas.js';
import { blogMessages } from './messages.js';
import { MAX_LINK_COUNT } from './schemas.js';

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

/** Links `addedFormId` from each blog that links one of `formIds` and is below the link limit. */
export async function extendFormLinks(
  tx: Transaction,
  formIds: string[],
  addedFormId: string,
): Promise<void> {
  const positions = await tx
    .select({ blogId: blogFormLinks.blogId, order: sql<number>`max(${blogFormLinks.order}) + 1` })
    .from(blogFormLinks)
    .groupBy(blogFormLinks.blogId)
    .having(
      sql`bool_or(${inArray(blogFormLinks.formId, formIds)}) and count(*) < ${MAX_LINK_COUNT}`,
    );
  if (positions.length === 0) return;
  await tx
    .insert(blogFormLinks)
    .values(positions.map((position) => ({ ...position, formId: addedFormId })));
}
