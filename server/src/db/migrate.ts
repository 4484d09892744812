import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withDatabase } from './client.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes concurrent callers. */
export async function migrateDatabase(
  url: string,
  migrationsDirectory: string = MIGRATIONS_DIRECTORY,
): Promise<void> {
  await withDatabase(
    (db) =>
      db.transaction(async (lockHolder) => {
        await lockHolder.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
        await migrate(db, { migrationsFolder: migrationsDirectory });
      }),
    url,
  );
}
