import type { Executor } from './client.js';

export interface Statement<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/**
 * Returns a getter that runs `prepare` once per session, so that the SQL is built only once. A
 * database has one session for its pool, and transactions share one for each connection.
 */
export function prepareOnce<Query>(prepare: (db: Executor) => Query): (db: Executor) => Query {
  const queries = new WeakMap<object, Query>();
  return (db) => {
    const query = queries.get(db._.session) ?? prepare(db);
    queries.set(db._.session, query);
    return query;
  };
}
