import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { acts, type ActRow } from '../../db/schema/acts.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import { normalizeLine, normalizeMultiline } from '../../lib/text.js';
import { findKnownAct, isConstitution, suggestShortNames } from '../citations/known-acts.js';
import { createTitleKey, splitTitle } from './act-title.js';
import { getEditorAct } from './editor-queries.js';
import type { ActChanges, EditorAct, NewAct } from './editor-schemas.js';
import { auditAct, changeAct, writeLibrary, type Editor } from './library-write.js';
import { actMessages } from './messages.js';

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

export function createAct(db: Database, editor: Editor, input: NewAct): Promise<EditorAct> {
  return writeLibrary(db, async (tx) => {
    const act = await insertDraftAct(tx, input);
    await auditAct(tx, editor, 'act.create', act);
    return getEditorAct(tx, act.id);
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

export async function setActPublished(
  db: Database,
  editor: Editor,
  actId: string,
  published: boolean,
): Promise<EditorAct> {
  const action = published ? 'act.publish' : 'act.unpublish';
  await changeAct(db, { editor, actId, action }, async (tx, { sections }) => {
    if (published && sections.length === 0) {
      throw new ApiError(409, 'act_empty', actMessages.nothingToPublish);
    }
    await tx.update(acts).set({ published }).where(eq(acts.id, actId));
  });
  return getEditorAct(db, actId);
}
