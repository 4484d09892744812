import type { Database } from './client.js';

/** Returns a getter that runs `prepare` once per database, so that the SQL is built only once. */
export function prepareOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
