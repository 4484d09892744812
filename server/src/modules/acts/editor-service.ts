import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { acts, type ActRow } from '../../db/schema/acts.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import { normalizeLine, normalizeMultiline } from '../../lib/text.js';
import { findKnownAct, isConstitution, suggestShortNames } from '../citations/known-acts.js';
import { createTitleKey, splitTitle } from './act-title.js';
import { getEditorAct } from './editor-queries.js';
import type {
  ActChanges,
  EditorAct,
  EditorSchedule,
  EditorSection,
  NewAct,
  NewActWithSections,
  StoredSchedule,
} from './editor-schemas.js';
import { applyActChange, changeAct, writeLibrary, type Editor } from './library-write.js';
import { actMessages } from './messages.js';
import { listDeletedScheduleKeys, type ScheduleEdit } from './schedule-edits.js';
import { addSection } from './section-edits.js';
import { saveSections } from './section-service.js';

type ActFields = Pick<ActRow, keyof NewAct>;

function normalizeFields(fields: ActFields): ActFields & { titleKey: string } {
  const title = normalizeLine(fields.title);
  const titleKey = createTitleKey(title);
  if (!titleKey) throw createFieldError('title', actMessages.titleRequired);
  const titleYear = splitTitle(title).year;
  if (titleYear !== null && titleYear !== fields.year) {
    throw createFieldError('year', actMessages.yearDisagrees(titleYear));
  }

  const isRepealed = fields.status === 'repealed';
  return {
    title,
    titleKey,
    year: fields.year,
    shortDescription: normalizeMultiline(fields.shortDescription),
    shortNames: [...new Set(fields.shortNames.map(normalizeLine))].filter(Boolean),
    source: normalizeLine(fields.source ?? '') || null,
    practiceArea: fields.practiceArea,
    unitName: isConstitution(title) ? 'article' : fields.unitName,
    asOfDate: fields.asOfDate,
    status: fields.status,
    repealedOn: isRepealed ? fields.repealedOn : null,
    replacedBy: (isRepealed && normalizeLine(fields.replacedBy ?? '')) || null,
  };
}

/** A major act starts with its short names, area of practice and repeal already filled in. */
function getDefaultFields(title: string, year: number): ActFields {
  const { practiceArea = null, repeal } = findKnownAct(title, year) ?? {};
  return {
    title,
    year,
    shortDescription: '',
    shortNames: suggestShortNames(title, year),
    source: null,
    practiceArea,
    unitName: 'section',
    asOfDate: null,
    status: repeal ? 'repealed' : 'in_force',
    repealedOn: repeal?.repealedOn ?? null,
    replacedBy: repeal?.replacedBy ?? null,
  };
}

export async function findActByIdentity(
  tx: Transaction,
  { title, year }: Pick<ActRow, 'title' | 'year'>,
): Promise<ActRow | undefined> {
  const [act] = await tx
    .select()
    .from(acts)
    .where(and(eq(acts.titleKey, createTitleKey(title)), eq(acts.year, year)));
  return act;
}

async function assertUniqueIdentity(
  tx: Transaction,
  fields: ActFields,
  actId?: string,
): Promise<void> {
  const existing = await findActByIdentity(tx, fields);
  if (existing && existing.id !== actId) {
    const message = actMessages.duplicateAct;
    throw new ApiError(409, 'duplicate_act', message, { title: message });
  }
}

export async function insertDraftAct(tx: Transaction, input: NewAct): Promise<ActRow> {
  const defaults = getDefaultFields(input.title, input.year);
  const shortNames = input.shortNames?.length ? input.shortNames : defaults.shortNames;
  const fields = normalizeFields({ ...defaults, ...input, shortNames });
  await assertUniqueIdentity(tx, fields);
  return getOnlyRow(await tx.insert(acts).values(fields).returning());
}

async function savePublished(
  tx: Transaction,
  actId: string,
  sections: EditorSection[],
  published: boolean,
): Promise<void> {
  if (published && sections.length === 0) {
    throw new ApiError(409, 'act_empty', actMessages.nothingToPublish);
  }
  await tx.update(acts).set({ published }).where(eq(acts.id, actId));
}

export function createAct(
  db: Database,
  editor: Editor,
  { sections: newSections = [], published = false, ...fields }: NewActWithSections,
): Promise<EditorAct> {
  return writeLibrary(db, async (tx) => {
    const { id: actId } = await insertDraftAct(tx, fields);
    await applyActChange(tx, { editor, actId, action: 'act.create' }, async (_, before) => {
      let sections: EditorSection[] = [];
      for (const newSection of newSections) sections = addSection(sections, newSection).sections;
      await saveSections(tx, before, sections);
      await savePublished(tx, actId, sections, published);
    });
    return getEditorAct(tx, actId);
  });
}

export async function updateAct(
  db: Database,
  editor: Editor,
  actId: string,
  changes: ActChanges,
): Promise<EditorAct> {
  await changeAct(db, { editor, actId, action: 'act.update' }, async (tx, { act }) => {
    const fields = normalizeFields({ ...act, ...changes });
    await assertUniqueIdentity(tx, fields, actId);
    await tx.update(acts).set(fields).where(eq(acts.id, actId));
  });
  return getEditorAct(db, actId);
}

export function editActSchedules(
  db: Database,
  editor: Editor,
  actId: string,
  edit: (schedules: StoredSchedule[]) => ScheduleEdit,
): Promise<EditorSchedule> {
  const getPartName = ({ title }: EditorSchedule): string => title;
  return changeAct(
    db,
    { editor, actId, action: 'act.update', getPartName },
    async (tx, { act }) => {
      const { schedules, schedule } = edit(act.schedules);
      const deletedScheduleKeys = act.deletedScheduleKeys.concat(
        listDeletedScheduleKeys(act.schedules, schedules),
      );
      await tx.update(acts).set({ schedules, deletedScheduleKeys }).where(eq(acts.id, actId));
      return schedule;
    },
  );
}

export async function setActPublished(
  db: Database,
  editor: Editor,
  actId: string,
  published: boolean,
): Promise<EditorAct> {
  const action = published ? 'act.publish' : 'act.unpublish';
  await changeAct(db, { editor, actId, action }, (tx, { sections }) =>
    savePublished(tx, actId, sections, published),
  );
  return getEditorAct(db, actId);
}
