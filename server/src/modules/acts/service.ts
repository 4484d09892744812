import { Type } from 'typebox';
import type { Database } from '../../db/client.js';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.js';
import type { ActCatalog } from './catalog.js';
import { loadCatalog } from './load-catalog.js';
import type { ActListQuery, ActSummary } from './schemas.js';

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
