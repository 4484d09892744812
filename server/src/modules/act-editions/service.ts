import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { Value } from 'typebox/value';
import type { Database, Transaction } from '../../db/client.js';
import { actEditions, acts } from '../../db/schema/acts.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import type { Language } from '../../lib/language.js';
import { normalizeLine } from '../../lib/text.js';
import type { ParsedAct } from '../act-parsing/schemas.js';
import { getEditorAct } from '../acts/editor-queries.js';
import {
  ActTitle,
  ActYear,
  type EditorAct,
  type EditorSchedule,
  type EditorSection,
  type StoredSchedule,
} from '../acts/editor-schemas.js';
import { findActByIdentity, insertDraftAct } from '../acts/editor-service.js';
import { auditAct, changeAct, writeLibrary, type Editor } from '../acts/library-write.js';
import { loadAct, loadActWithSections } from '../acts/queries.js';
import { listDeletedScheduleKeys, type ScheduleEdit } from '../acts/schedule-edits.js';
import { hasSameNotes, type SectionEdit } from '../acts/section-edits.js';
import { formatSectionName } from '../acts/section-names.js';
import { listDeletedNumberKeys, saveSections } from '../acts/section-service.js';
import { classifyPartChange } from '../audit/service.js';
import { compareEdition, getEditionSource, mergeEdition, mergeSchedules } from './compare.js';
import { editionMessages } from './messages.js';
import { getEditionPreview } from './preview.js';
import { deleteEdition, findEdition, loadEdition } from './queries.js';
import type { EditionChanges, EditionContent, EditionPreview } from './schemas.js';

function createEditionContent(parsedAct: ParsedAct): EditionContent {
  const sections = parsedAct.sections.map((section) => ({
    ...section,
    id: randomUUID(),
    notice: null,
    isCorrected: false,
  }));
  return { ...parsedAct, sections, noticeEditedIds: [] };
}

/** Stores `parsedAct` as the pending edition of the act with its title and year, or of a new draft. */
export async function importAct(
  db: Database,
  editor: Editor,
  parsedAct: ParsedAct,
  fileName: string,
  language: Language = 'en',
): Promise<EditionPreview> {
  const { title, year, unitName } = parsedAct;
  if (!Value.Check(ActTitle, title)) throw createFieldError('title', editionMessages.titleMissing);
  if (!Value.Check(ActYear, year)) throw createFieldError('year', editionMessages.yearMissing);

  return writeLibrary(db, async (tx) => {
    const existingAct = await findActByIdentity(tx, { title, year });
    const act = existingAct ?? (await insertDraftAct(tx, { title, year, unitName }));
    const previousEdition = await findEdition(tx, act.id);
    if (previousEdition?.isEdited) {
      throw new ApiError(409, 'edition_pending', editionMessages.editedEditionPending(act.title));
    }
    await deleteEdition(tx, act.id);
    await tx.insert(actEditions).values({
      actId: act.id,
      fileName,
      content: createEditionContent(parsedAct),
      sectionCount: parsedAct.sections.length,
      createdAct: previousEdition?.createdAct ?? !existingAct,
    });
    await tx.update(acts).set({ updatedAt: new Date() }).where(eq(acts.id, act.id));
    await auditAct(tx, editor, 'act.import', act);
    return getEditionPreview(tx, act.id, language);
  });
}

function applyEdit(
  content: EditionContent,
  previousSections: EditorSection[],
  { sections, section }: SectionEdit,
): EditionContent {
  const before = previousSections.find(({ id }) => id === section.id);
  const isNoticeEdited = !isDeepStrictEqual(before?.notice ?? null, section.notice);
  const areNotesEdited = before && !hasSameNotes(before, section);
  return {
    ...content,
    sections,
    noticeEditedIds: content.noticeEditedIds.concat(isNoticeEdited ? section.id : []),
    notesEditedIds: (content.notesEditedIds ?? []).concat(areNotesEdited ? section.id : []),
    deletedNumberKeys: (content.deletedNumberKeys ?? []).concat(
      listDeletedNumberKeys(previousSections, sections),
    ),
  };
}

async function saveEditedContent(
  tx: Transaction,
  actId: string,
  content: EditionContent,
): Promise<void> {
  await tx
    .update(actEditions)
    .set({ content, sectionCount: content.sections.length, revision: randomUUID(), isEdited: true })
    .where(eq(actEditions.actId, actId));
}

export function updateEdition(
  db: Database,
  editor: Editor,
  actId: string,
  changes: EditionChanges,
): Promise<void> {
  return writeLibrary(db, async (tx) => {
    const { content } = await loadEdition(tx, actId);
    const act = await loadAct(tx, actId);
    const previousSource = getEditionSource(act, content);
    const { asOfDate, source: typedSource = previousSource } = changes;
    const source = normalizeLine(typedSource ?? '') || null;
    const isSourceChanged = source !== previousSource;
    if (asOfDate === content.asOfDate && !isSourceChanged) return;
    await saveEditedContent(tx, actId, {
      ...content,
      asOfDate,
      ...(isSourceChanged && { source }),
    });
    await auditAct(tx, editor, 'act.update', act);
  });
}

export function editEditionSchedules(
  db: Database,
  editor: Editor,
  actId: string,
  edit: (schedules: StoredSchedule[]) => ScheduleEdit,
): Promise<EditorSchedule> {
  return writeLibrary(db, async (tx) => {
    const { content } = await loadEdition(tx, actId);
    const { schedules, schedule } = edit(content.schedules);
    const deletedScheduleKeys = (content.deletedScheduleKeys ?? []).concat(
      listDeletedScheduleKeys(content.schedules, schedules),
    );
    await saveEditedContent(tx, actId, { ...content, schedules, deletedScheduleKeys });
    await auditAct(tx, editor, 'act.update', await loadAct(tx, actId), {
      partName: schedule.title,
      detail: classifyPartChange(content.schedules.length, schedules.length),
    });
    return schedule;
  });
}

export function editEditionSections(
  db: Database,
  editor: Editor,
  actId: string,
  edit: (sections: EditorSection[]) => SectionEdit,
): Promise<EditorSection> {
  return writeLibrary(db, async (tx) => {
    const { content } = await loadEdition(tx, actId);
    const { act, sections } = await loadActWithSections(tx, actId);
    const pendingSections = compareEdition(sections, content).flatMap(
      ({ pending }) => pending ?? [],
    );
    const result = edit(pendingSections);
    await saveEditedContent(tx, actId, applyEdit(content, pendingSections, result));
    await auditAct(tx, editor, 'act.update', act, {
      partName: formatSectionName(result.section, act),
      detail: classifyPartChange(pendingSections.length, result.sections.length),
    });
    return result.section;
  });
}

/** Replaces the act's text with the pending edition at `revision` and publishes it, atomically. */
export async function publishEdition(
  db: Database,
  editor: Editor,
  actId: string,
  revision: string,
): Promise<EditorAct> {
  await changeAct(db, { editor, actId, action: 'act.publish' }, async (tx, before) => {
    const { content, revision: currentRevision } = await loadEdition(tx, actId);
    if (revision !== currentRevision) {
      throw new ApiError(409, 'edition_changed', editionMessages.editionChanged);
    }
    if (content.sections.length === 0) {
      throw new ApiError(409, 'act_empty', editionMessages.editionEmpty);
    }
    const { act } = before;
    await saveSections(tx, before, mergeEdition(compareEdition(before.sections, content)));
    await tx
      .update(acts)
      .set({
        published: true,
        asOfDate: content.asOfDate ?? (before.sections.length === 0 ? act.asOfDate : null),
        source: getEditionSource(act, content),
        schedules: mergeSchedules(act, content),
        deletedNumberKeys: act.deletedNumberKeys.concat(content.deletedNumberKeys ?? []),
        deletedScheduleKeys: act.deletedScheduleKeys.concat(content.deletedScheduleKeys ?? []),
        notes: content.notes.length > 0 ? content.notes : act.notes,
        // These are fixed at enactment, so an edition that omits them does not erase them.
        actNumber: content.actNumber ?? act.actNumber,
        longTitle: content.longTitle ?? act.longTitle,
        enactmentDate: content.enactmentDate ?? act.enactmentDate,
        preamble: content.preamble ?? act.preamble,
        statementOfObjects: content.statementOfObjects ?? act.statementOfObjects,
      })
      .where(eq(acts.id, actId));
    await deleteEdition(tx, actId);
  });
  return getEditorAct(db, actId);
}

/** Also deletes the act, if the import created it and it has no sections or schedules of its own. */
export function discardEdition(db: Database, editor: Editor, actId: string): Promise<void> {
  return writeLibrary(db, async (tx) => {
    const { createdAct } = await loadEdition(tx, actId);
    const { act, sections } = await loadActWithSections(tx, actId);
    if (createdAct && sections.length === 0 && act.schedules.length === 0) {
      await tx.delete(acts).where(eq(acts.id, actId));
      await auditAct(tx, editor, 'act.delete', act);
    } else {
      await deleteEdition(tx, actId);
      await auditAct(tx, editor, 'act.update', act, { detail: 'edition_discarded' });
    }
  });
}
