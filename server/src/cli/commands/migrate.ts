import { Command } from 'commander';
import { getDatabaseUrl } from '../../db/client.js';
import { migrateDatabase } from '../../db/migrate.js';

export const command = new Command('migrate')
  .description('Apply pending migrations to the database that DATABASE_URL names')
  .action(async () => {
    await migrateDatabase(getDatabaseUrl());
    console.log('The database is up to date.');
  });
