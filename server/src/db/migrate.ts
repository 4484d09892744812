import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withDatabase, type Database } from './client.js';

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

async function countAppliedMigrations(db: Database): Promise<number> {
  const table = await db.execute(
    sql`select 1 from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (table.rows.length === 0) return 0;
  return db.$count(sql`drizzle.__drizzle_migrations`);
}

export async function assertMigrated(db: Database): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const pendingCount = migrations.length - (await countAppliedMigrations(db));
  if (pendingCount > 0) {
    throw new Error(`Pending migrations: ${pendingCount}. Run: npm --prefix server run migrate`);
  }
}
