import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { acts, libraryState } from '../../db/schema/acts.js';
import { mappingTables } from '../../db/schema/mappings.js';
import { ActCatalog } from './catalog.js';
import { summaryColumns, toActSummary } from './queries.js';

interface CachedCatalog {
  revision: string | undefined;
  catalog: Promise<ActCatalog>;
}

const cachedCatalogs = new WeakMap<Database, CachedCatalog>();

const getRevisionQuery = prepareOnce((db) =>
  db.select({ revision: libraryState.revision }).from(libraryState).prepare('library_revision'),
);

async function buildCatalog(db: Database): Promise<ActCatalog> {
  const [publishedActs, tables] = await Promise.all([
    db.select(summaryColumns).from(acts).where(eq(acts.published, true)),
    db.select().from(mappingTables),
  ]);
  return new ActCatalog(publishedActs.map(toActSummary), tables);
}

/**
 * Returns the current catalog. The library's revision is read on each call, so a write through
 * any server process or the CLI takes effect on the next request.
 */
export async function loadCatalog(db: Database): Promise<ActCatalog> {
  const [state] = await getRevisionQuery(db).execute();
  const cached = cachedCatalogs.get(db);
  if (cached && cached.revision === state?.revision) return cached.catalog;

  const catalog = buildCatalog(db).catch((error: unknown) => {
    cachedCatalogs.delete(db);
    throw error;
  });
  cachedCatalogs.set(db, { revision: state?.revision, catalog });
  return catalog;
}
