import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger.js';
import { MIGRATIONS_DIRECTORY } from './migrations.js';

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await migrateJobQueue({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
