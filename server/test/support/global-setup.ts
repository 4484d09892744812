import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createDatabase, dropDatabase } from '../../src/db/provision.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run. Each test file clones it. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `pairvi_test_${randomBytes(4).toString('hex')}`;
  const url = await createDatabase(name);
  try {
    await migrateDatabase(url);
  } catch (error) {
    await dropDatabase(name);
    throw error;
  }
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
