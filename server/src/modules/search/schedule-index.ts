import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { acts } from '../../db/schema/acts.js';
import { readOrderKey } from '../../shared/schedule-citation.js';
import {
  describeSchedule,
  hasScheduleArticles,
  listScheduleEntries,
  type SchedulePart,
  type ScheduleText,
} from '../../shared/schedule-parts.js';
import type { ActCatalog } from '../acts/catalog.js';
import type { ActSummary } from '../acts/schemas.js';
import { cachePerCatalog } from './catalog-cache.js';
import { listContentTerms } from './terms.js';

export interface IndexedSchedule extends ScheduleText {
  act: ActSummary;
  scheduleIndex: number;
}

export interface ScheduleMatch {
  schedule: IndexedSchedule;
  part: SchedulePart;
}

interface IndexedHeading extends ScheduleMatch {
  terms: string[];
  /** The terms of the act's name, where they state the subject: "limitation". */
  actTerms: string[];
}

interface IndexedAct {
  schedules: IndexedSchedule[];
  headings: IndexedHeading[];
}

/** The schedules of the published acts, major acts first. */
export interface ScheduleIndex {
  schedules: IndexedSchedule[];
  headingsByTerm: Map<string, IndexedHeading[]>;
}

/** By content version, so that a library write reloads only the acts that it changed. */
const indexedActsByDatabase = new WeakMap<Database, Map<string, IndexedAct>>();

/** Outside an Order or a table of articles, a number usually opens a sentence of a form or a list, not a heading. */
function listHeadings(schedule: IndexedSchedule): IndexedHeading[] {
  const hasArticles = hasScheduleArticles(schedule.act.name);
  const rules =
    hasArticles || readOrderKey(schedule.title) ? listScheduleEntries(schedule.text) : [];
  return [describeSchedule(schedule), ...rules].map((part) => ({
    schedule,
    part,
    terms: listContentTerms(part.heading),
    actTerms: hasArticles ? listContentTerms(schedule.act.name) : [],
  }));
}

function indexAct(act: ActSummary, texts: ScheduleText[] = []): IndexedAct {
  const schedules = texts.map(({ title, text }, scheduleIndex) => ({
    act,
    scheduleIndex,
    title,
    text,
  }));
  return { schedules, headings: schedules.flatMap(listHeadings) };
}

async function loadIndexedActs(db: Database, catalog: ActCatalog): Promise<IndexedAct[]> {
  const cachedActs = indexedActsByDatabase.get(db);
  const publishedActs = catalog.acts.flatMap(({ summary }) => summary ?? []);
  const changedIds = publishedActs
    .filter(({ contentVersion }) => !cachedActs?.has(contentVersion))
    .map(({ id }) => id);
  const rows = await db
    .select({ id: acts.id, schedules: acts.schedules })
    .from(acts)
    .where(inArray(acts.id, changedIds));
  const textsByActId = new Map(rows.map(({ id, schedules }) => [id, schedules]));

  const indexedActs = new Map(
    publishedActs.map((act) => [
      act.contentVersion,
      cachedActs?.get(act.contentVersion) ?? indexAct(act, textsByActId.get(act.id)),
    ]),
  );
  indexedActsByDatabase.set(db, indexedActs);
  return [...indexedActs.values()];
}

export const loadScheduleIndex = cachePerCatalog(async (db, catalog): Promise<ScheduleIndex> => {
  const indexedActs = await loadIndexedActs(db, catalog);
  const headingsByTerm = new Map<string, IndexedHeading[]>();
  for (const heading of indexedActs.flatMap(({ headings }) => headings)) {
    for (const term of heading.terms) {
      const headings = headingsByTerm.get(term) ?? [];
      headings.push(heading);
      headingsByTerm.set(term, headings);
    }
  }
  return { schedules: indexedActs.flatMap(({ schedules }) => schedules), headingsByTerm };
});
