import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Queryable } from './database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const { tableExists } = await database.queryRow<{ tableExists: boolean }>(
    `select to_regclass('migrations') is not null as "tableExists"`,
  );
  if (!tableExists) return [];
  const rows = await database.queryRows<{ name: string }>('select name from migrations');
  return rows.map((row) => row.name);
}

export async function assertDatabaseIsMigrated(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => parse(fileName).name);
  const pendingCount = names.filter((name) => !appliedNames.includes(name)).length;
  if (pendingCount > 0) {
    throw new Error(`The database has ${pendingCount} pending migrations. Run "npm run migrate" first.`);
  }
}
