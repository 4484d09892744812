import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, arrayOverlaps, eq, ne, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { acts, libraryState, type ActRow, type SectionRow } from '../../db/schema/acts.js';
import type { Caller } from '../../lib/caller.js';
import { listParagraphLabels } from '../../shared/paragraph-labels.js';
import {
  classifyPartChange,
  recordAuditEntry,
  type AuditAction,
  type AuditDetail,
} from '../audit/service.js';
import { listNameKeys } from '../citations/act-names.js';
import { listMappedNameKeys } from '../mappings/queries.js';
import { updateSearchIndex } from '../search/update-index.js';
import { formatFullTitle } from './act-title.js';
import { isPenalCode, PROCEDURE_CODE_NAME_KEY, readClassifications } from './classifications.js';
import { listCitedNameKeys } from './links.js';
import { loadActWithSections, type ActWithSections } from './queries.js';

/** The editor who makes a change, or null for the operator's CLI. */
export type Editor = Pick<Caller, 'id'> | null;

/** Runs `write` in a transaction that excludes other library writers and renews the revision. */
export function writeLibrary<Result>(
  db: Database,
  write: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const revision = randomUUID();
    await tx
      .insert(libraryState)
      .values({ id: 1, revision })
      .onConflictDoUpdate({ target: libraryState.id, set: { revision } });
    return write(tx);
  });
}

/** `partName` names the section or schedule that the action changed. */
export function auditAct(
  tx: Transaction,
  editor: Editor,
  action: AuditAction,
  act: ActRow,
  { partName, detail }: { partName?: string; detail?: AuditDetail } = {},
): Promise<void> {
  const targetTitle = [partName, formatFullTitle(act)].filter(Boolean).join(', ');
  return recordAuditEntry(tx, {
    editorId: editor?.id ?? null,
    action,
    detail,
    targetId: act.id,
    targetTitle,
  });
}

function countParts({ act, sections }: ActWithSections): number {
  return sections.length + act.schedules.length;
}

function listPublishedSections({ act, sections }: ActWithSections): SectionRow[] {
  return act.published ? sections : [];
}

/** The part of an act that other acts' links, counterparts and classifications show. */
function getLinkTargets({ act, sections }: ActWithSections): unknown {
  const headers = sections.map(({ id, numberKey, heading, text }) => [
    id,
    numberKey,
    heading,
    listParagraphLabels(text),
  ]);
  return (
    act.published && [
      act.title,
      act.year,
      act.shortNames,
      headers,
      readClassifications(act.schedules),
    ]
  );
}

/** Gives a new content version to the acts that cite `act` or are mapped to it. */
async function invalidateDependentActs(tx: Transaction, act: ActRow): Promise<void> {
  const nameKeys = listNameKeys(act);
  if (nameKeys.length === 0) return;
  await tx
    .update(acts)
    .set({ contentVersion: sql`gen_random_uuid()` })
    .where(and(arrayOverlaps(acts.citedNameKeys, nameKeys), ne(acts.id, act.id)));
}

/** Recomputes an act's derived columns and gives it a new content version. */
export async function renewContentVersion(
  tx: Transaction,
  current: ActWithSections,
): Promise<void> {
  const mappedNameKeys = await listMappedNameKeys(tx, current.act);
  const classifierNameKeys = isPenalCode(current.act.title) ? [PROCEDURE_CODE_NAME_KEY] : [];
  await tx
    .update(acts)
    .set({
      sectionCount: current.sections.length,
      citedNameKeys: [...listCitedNameKeys(current), ...mappedNameKeys, ...classifierNameKeys],
      contentVersion: randomUUID(),
      updatedAt: new Date(),
    })
    .where(eq(acts.id, current.act.id));
}

interface ActChange<Result> {
  editor: Editor;
  actId: string;
  action: AuditAction;
  /** Names the changed section or schedule for the audit log. */
  getPartName?: (result: Result, act: ActRow) => string;
}

/**
 * Applies `change` to an act or its sections, then updates all that derives from them: the search
 * index, the act's content version, and the versions of the acts that link to it.
 */
export async function applyActChange<Result>(
  tx: Transaction,
  { editor, actId, action, getPartName }: ActChange<Result>,
  change: (tx: Transaction, before: ActWithSections) => Promise<Result>,
): Promise<Result> {
  const before = await loadActWithSections(tx, actId);
  const result = await change(tx, before);
  const after = await loadActWithSections(tx, actId);
  const partChange = getPartName && {
    partName: getPartName(result, after.act),
    detail: classifyPartChange(countParts(before), countParts(after)),
  };
  await auditAct(tx, editor, action, after.act, partChange);
  if (isDeepStrictEqual(before, after)) return result;

  await updateSearchIndex(tx, listPublishedSections(before), listPublishedSections(after));
  await renewContentVersion(tx, after);
  if (!isDeepStrictEqual(getLinkTargets(before), getLinkTargets(after))) {
    await invalidateDependentActs(tx, before.act);
    await invalidateDependentActs(tx, after.act);
  }
  return result;
}

/** Runs `applyActChange` in a transaction of its own. */
export function changeAct<Result>(
  db: Database,
  actChange: ActChange<Result>,
  change: (tx: Transaction, before: ActWithSections) => Promise<Result>,
): Promise<Result> {
  return writeLibrary(db, (tx) => applyActChange(tx, actChange, change));
}

export function deleteAct(db: Database, editor: Editor, actId: string): Promise<void> {
  return writeLibrary(db, async (tx) => {
    const before = await loadActWithSections(tx, actId);
    await updateSearchIndex(tx, listPublishedSections(before), []);
    await tx.delete(acts).where(eq(acts.id, actId));
    if (before.act.published) await invalidateDependentActs(tx, before.act);
    await auditAct(tx, editor, 'act.delete', before.act);
  });
}
