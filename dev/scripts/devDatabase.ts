import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getDatabaseUrl, withDatabase } from '../../server/src/db/client';
import { createDatabase, dropDatabase } from '../../server/src/db/provision';
import { seedDatabase } from '../seed';
import type { ApiServer } from './apiServer';
import { DATA_DIRECTORY } from './processes';

export const DEV_STORAGE_DIRECTORY = path.join(DATA_DIRECTORY, 'storage');

const DATABASE_NAME = 'pairvi_dev';

/** The database's comment while the seed runs. It remains only if the seed is interrupted. */
const SEEDING_COMMENT = 'seeding';

/** Runs `statement` on the dev database and returns the number of rows in its result. */
async function executeSql(statement: string): Promise<number> {
  const result = await withDatabase(
    (db) => db.$client.query(statement),
    getDatabaseUrl(DATABASE_NAME),
  );
  return result.rows.length;
}

async function wasSeedInterrupted(): Promise<boolean> {
  const rowCount = await executeSql(`
    SELECT FROM pg_database
    WHERE datname = current_database() AND shobj_description(oid, 'pg_database') = '${SEEDING_COMMENT}'`);
  return rowCount > 0;
}

/** Creates the dev database unless it exists, and returns its URL. */
export async function prepareDevDatabase(shouldReset: boolean): Promise<string> {
  const databaseUrl = await createDatabase(DATABASE_NAME);
  if (shouldReset || (await wasSeedInterrupted())) {
    await dropDatabase(DATABASE_NAME);
    await rm(DEV_STORAGE_DIRECTORY, { recursive: true, force: true });
    return createDatabase(DATABASE_NAME);
  }
  const tableCount = await executeSql("SELECT FROM pg_tables WHERE schemaname = 'public'");
  if (tableCount > 0 && !existsSync(DEV_STORAGE_DIRECTORY)) {
    console.warn(
      `Database ${DATABASE_NAME} exists but ${DEV_STORAGE_DIRECTORY} does not, so its photos and ` +
        'forms are missing. To erase it and seed again, run: npm run dev -- --reset',
    );
  }
  return databaseUrl;
}

export async function seedIfEmpty(server: ApiServer): Promise<void> {
  if ((await executeSql('SELECT FROM accounts LIMIT 1')) > 0) return;
  console.log('Seeding the empty database...');
  await executeSql(`COMMENT ON DATABASE ${DATABASE_NAME} IS '${SEEDING_COMMENT}'`);
  await seedDatabase(server);
  await executeSql(`COMMENT ON DATABASE ${DATABASE_NAME} IS NULL`);
}
