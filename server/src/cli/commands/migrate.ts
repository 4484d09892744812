import { Command } from 'commander';
import { getDatabaseUrl, withDatabase } from '../../db/client.js';
import { migrateDatabase } from '../../db/migrate.js';
import { reindexProfiles } from '../../modules/profiles/reindex.js';

export const command = new Command('migrate')
  .description('Update the schema and search terms of the database that DATABASE_URL names')
  .action(async () => {
    await migrateDatabase(getDatabaseUrl());
    // Search terms depend on the city list, which a release can change without a migration.
    await withDatabase(reindexProfiles);
    console.log('The database is up to date.');
  });
