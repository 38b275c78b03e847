import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase, dropTestDatabase, getDatabaseUrl } from './databases.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject) {
  const databaseName = await createTestDatabase();
  await migrateDatabase(getDatabaseUrl(databaseName), createLogger('error'));
  project.provide('templateDatabaseName', databaseName);
  return () => dropTestDatabase(databaseName);
}
