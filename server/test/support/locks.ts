import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

/** Counts the queries on `app`'s database that are waiting for a lock. */
export function countBlockedQueries(app: FastifyInstance): Promise<number> {
  return app.db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}
