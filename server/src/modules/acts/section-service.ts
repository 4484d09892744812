import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { acts, actSections } from '../../db/schema/acts.js';
import { ApiError } from '../../lib/api-error.js';
import { splitIntoBatches } from '../../lib/batches.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import type { EditorSection } from './editor-schemas.js';
import { changeAct, type Editor } from './library-write.js';
import { actMessages } from './messages.js';
import { createSectionNotFoundError, type ActWithSections } from './queries.js';
import type { SectionEdit } from './section-edits.js';
import { formatSectionName } from './section-names.js';

/** A malformed file can have a paragraph in place of a number, which a B-tree entry cannot hold. */
const MAX_NUMBER_KEY_LENGTH = 100;

const INSERTED_VALUES = Object.fromEntries(
  Object.entries(getTableColumns(actSections)).map(([field, column]) => [
    field,
    sql`excluded.${sql.identifier(column.name)}`,
  ]),
);

/** Makes `sections` the act's sections, in that order. Only rows that differ are written. */
export async function saveSections(
  tx: Transaction,
  { act, sections: storedSections }: ActWithSections,
  sections: EditorSection[],
): Promise<void> {
  const storedById = new Map(storedSections.map((section) => [section.id, section]));
  const changedRows = sections
    .map((section, index) => ({
      ...section,
      actId: act.id,
      numberKey: normalizeSectionNumber(section.number).slice(0, MAX_NUMBER_KEY_LENGTH),
      order: index + 1,
    }))
    .filter((row) => !isDeepStrictEqual(row, storedById.get(row.id)));

  const keptIds = sections.map(({ id }) => id);
  await tx
    .delete(actSections)
    .where(and(eq(actSections.actId, act.id), notInArray(actSections.id, keptIds)));
  for (const batch of splitIntoBatches(changedRows)) {
    await tx
      .insert(actSections)
      .values(batch)
      .onConflictDoUpdate({ target: actSections.id, set: INSERTED_VALUES });
  }
}

/** Returns the number keys that `before` has and `after` lacks. */
export function listDeletedNumberKeys(before: EditorSection[], after: EditorSection[]): string[] {
  const getNumberKey = ({ number }: EditorSection): string => normalizeSectionNumber(number);
  const keptKeys = new Set(after.map(getNumberKey));
  return before.map(getNumberKey).filter((numberKey) => !keptKeys.has(numberKey));
}

/** Applies `edit` to an act's own sections. Readers see the result at once if the act is published. */
export function editActSections(
  db: Database,
  editor: Editor,
  actId: string,
  edit: (sections: EditorSection[]) => SectionEdit,
): Promise<EditorSection> {
  const actChange = {
    editor,
    actId,
    action: 'act.update',
    getPartName: formatSectionName,
  } as const;
  return changeAct(db, actChange, async (tx, before) => {
    const { sections, section } = edit(before.sections);
    if (before.act.published && sections.length === 0) {
      throw new ApiError(409, 'act_empty', actMessages.lastSection);
    }
    await saveSections(tx, before, sections);
    const deletedNumberKeys = before.act.deletedNumberKeys.concat(
      listDeletedNumberKeys(before.sections, sections),
    );
    await tx.update(acts).set({ deletedNumberKeys }).where(eq(acts.id, actId));
    return section;
  });
}

export async function getActSection(
  db: Database,
  actId: string,
  sectionId: string,
): Promise<EditorSection> {
  const [section] = await db
    .select()
    .from(actSections)
    .where(and(eq(actSections.id, sectionId), eq(actSections.actId, actId)));
  if (!section) throw createSectionNotFoundError();
  return section;
}
