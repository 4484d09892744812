import { and, eq } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Database } from '../../db/client.js';
import { acts, actSections } from '../../db/schema/acts.js';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.js';
import { formatFullTitle } from './act-title.js';
import type { ActCatalog } from './catalog.js';
import { loadCatalog } from './load-catalog.js';
import { createSectionNotFoundError } from './queries.js';
import type { ActListQuery, ActSummary, SectionLocation } from './schemas.js';

const Offset = Type.Integer({ minimum: 0, maximum: 1_000_000 });

/** Returns the published acts that match `query` by title, year or short name; all if it is blank. */
export function searchActs(catalog: ActCatalog, query: string): ActSummary[] {
  const matches = query.trim() ? catalog.searchNames(query.trim()) : catalog.acts;
  return matches.flatMap(({ summary }) => summary ?? []);
}

export async function listActs(db: Database, query: ActListQuery): Promise<Page<ActSummary>> {
  const { q = '', ids, cursor, limit } = query;
  const offset = cursor ? decodeCursor(Offset, cursor) : 0;
  const requestedIds = ids ? new Set(ids.split(',')) : undefined;
  const matches = searchActs(await loadCatalog(db), q).filter(
    ({ id }) => requestedIds?.has(id) ?? true,
  );
  return buildPage(matches.slice(offset, offset + limit + 1), limit, () => offset + limit);
}

export async function locateSection(db: Database, sectionId: string): Promise<SectionLocation> {
  const [row] = await db
    .select({
      id: actSections.id,
      actId: actSections.actId,
      number: actSections.number,
      heading: actSections.heading,
      act: { title: acts.title, year: acts.year, unitName: acts.unitName },
    })
    .from(actSections)
    .innerJoin(acts, eq(acts.id, actSections.actId))
    .where(and(eq(actSections.id, sectionId), eq(acts.published, true)));
  if (!row) throw createSectionNotFoundError();
  return { ...row, actTitle: formatFullTitle(row.act) };
}
