import { sql } from 'drizzle-orm';
import { getDatabaseUrl, withDatabase } from './client.js';

const MAINTENANCE_DATABASE = 'postgres';

/** Creates the database on DATABASE_URL's server unless it exists, and returns its URL. */
export async function createDatabase(name: string, templateName = 'template0'): Promise<string> {
  await withDatabase(async (db) => {
    const existing = await db.execute(sql`select 1 from pg_database where datname = ${name}`);
    if (existing.rows.length > 0) return;
    await db.execute(
      sql`create database ${sql.identifier(name)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
    );
  }, getDatabaseUrl(MAINTENANCE_DATABASE));
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withDatabase(async (db) => {
    // WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected.
    await db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and usename = current_user`);
    await db.execute(sql`drop database if exists ${sql.identifier(name)}`);
  }, getDatabaseUrl(MAINTENANCE_DATABASE));
}
