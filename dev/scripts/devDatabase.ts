import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getDatabaseUrl, withDatabase } from '../../server/src/db/client';
import { createDatabase, dropDatabase } from '../../server/src/db/provision';
import { seedDatabase } from '../seed';
import type { ApiServer } from './apiServer';
import { DATA_DIRECTORY } from './processes';

export const DEV_STORAGE_DIRECTORY = path.join(DATA_DIRECTORY, 'storage');

const NAME_FILE_PATH = path.join(DATA_DIRECTORY, 'database-name');

/** The database's comment while the seed runs. It remains only if the seed is interrupted. */
const SEEDING_COMMENT = 'seeding';

/** Rows refer to files in this checkout's storage directory, so each checkout has its own database. */
export function getDevDatabaseName(): string {
  if (!existsSync(NAME_FILE_PATH)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(NAME_FILE_PATH, `pairvi_dev_${randomBytes(4).toString('hex')}`);
  }
  return readFileSync(NAME_FILE_PATH, 'utf8');
}

/** Runs `statement` on the dev database and returns the number of rows in its result. */
async function executeSql(statement: string): Promise<number> {
  const result = await withDatabase(
    (db) => db.$client.query(statement),
    getDatabaseUrl(getDevDatabaseName()),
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
  const databaseName = getDevDatabaseName();
  const databaseUrl = await createDatabase(databaseName);
  if (!shouldReset && !(await wasSeedInterrupted())) return databaseUrl;

  await dropDatabase(databaseName);
  await rm(DEV_STORAGE_DIRECTORY, { recursive: true, force: true });
  return createDatabase(databaseName);
}

export async function seedIfEmpty(server: ApiServer): Promise<void> {
  if ((await executeSql('SELECT FROM accounts LIMIT 1')) > 0) return;
  console.log('Seeding the empty database...');
  await executeSql(`COMMENT ON DATABASE ${getDevDatabaseName()} IS '${SEEDING_COMMENT}'`);
  await seedDatabase(server);
  await executeSql(`COMMENT ON DATABASE ${getDevDatabaseName()} IS NULL`);
}
