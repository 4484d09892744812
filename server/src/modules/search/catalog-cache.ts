import type { Database } from '../../db/client.js';
import type { ActCatalog } from '../acts/catalog.js';

type Loader<Value> = (db: Database, catalog: ActCatalog) => Promise<Value>;

/** Calls `load` once for each catalog, which every library write replaces. A failure is not cached. */
export function cachePerCatalog<Value>(load: Loader<Value>): Loader<Value> {
  const values = new WeakMap<ActCatalog, Promise<Value>>();
  return (db, catalog) => {
    const value =
      values.get(catalog) ??
      load(db, catalog).catch((error: unknown) => {
        values.delete(catalog);
        throw error;
      });
    values.set(catalog, value);
    return value;
  };
}
