import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { actEditions, acts, actSections } from '../../db/schema/acts.js';
import type { Language } from '../../lib/language.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { splitNameWords } from '../../shared/name-keys.js';
import type {
  EditorAct,
  EditorActDetail,
  EditorActQuery,
  EditorActSummary,
} from './editor-schemas.js';
import {
  createActNotFoundError,
  loadActWithSections,
  summaryColumns,
  toActSummary,
} from './queries.js';
import { listSectionWarnings, toActWarning } from './section-warnings.js';

/** Unlike a gap in the numbering or a missing heading, these are never true of the law itself. */
const STRUCTURAL_WARNING_CODES = ['duplicate_section', 'empty_section'];

const keyset = createKeyset(acts.updatedAt, acts.id);
const searchableNames = sql`lower(concat_ws(' ', ${acts.title}, ${acts.year}, ${acts.shortNames}))`;

async function selectActs(
  db: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<EditorActSummary[]> {
  const rows = await db
    .select({
      ...summaryColumns,
      source: acts.source,
      asOfDate: acts.asOfDate,
      repealedOn: acts.repealedOn,
      replacedBy: acts.replacedBy,
      published: acts.published,
      updatedAt: acts.updatedAt,
      pendingEdition: {
        fileName: actEditions.fileName,
        sectionCount: actEditions.sectionCount,
        createdAt: actEditions.createdAt,
      },
    })
    .from(acts)
    .leftJoin(actEditions, eq(actEditions.actId, acts.id))
    .where(condition)
    .orderBy(...keyset.orderBy)
    .limit(limit);
  return rows.map(toActSummary);
}

/** Lists drafts and published acts, most recently changed first. */
export async function listEditorActs(
  db: Executor,
  { q = '', cursor, limit }: EditorActQuery,
): Promise<Page<EditorActSummary>> {
  const wordConditions = splitNameWords(q).map(
    (word) => sql`strpos(${searchableNames}, ${word}) > 0`,
  );
  const rows = await selectActs(db, and(...wordConditions, keyset.after(cursor)), limit + 1);
  return keyset.toPage(rows, limit, (act) => [new Date(act.updatedAt), act.id]);
}

export async function getEditorActSummary(db: Executor, actId: string): Promise<EditorActSummary> {
  const [act] = await selectActs(db, eq(acts.id, actId), 1);
  if (!act) throw createActNotFoundError();
  return act;
}

export async function getEditorAct(db: Executor, actId: string): Promise<EditorAct> {
  const act = await getEditorActSummary(db, actId);
  const { id, number, heading, chapter, isRepealed, notice, isCorrected } = actSections;
  const sections = await db
    .select({ id, number, heading, chapter, isRepealed, notice, isCorrected })
    .from(actSections)
    .where(eq(actSections.actId, actId))
    .orderBy(asc(actSections.order));
  return { ...act, sections };
}

export async function getEditorActDetail(
  db: Executor,
  actId: string,
  language: Language,
): Promise<EditorActDetail> {
  const { act, sections } = await loadActWithSections(db, actId);
  return {
    ...(await getEditorActSummary(db, actId)),
    sections,
    scheduleTitles: act.schedules.map(({ title }) => title),
    warnings: listSectionWarnings(sections, act.unitName)
      .filter(({ code }) => STRUCTURAL_WARNING_CODES.includes(code))
      .map((warning) => toActWarning(warning, language)),
  };
}
