import { migrateDatabase } from '../database/migrate.js';
import { createLogger } from '../logger.js';
import { parseSettings } from '../settings.js';
import { runProgram } from './process.js';

runProgram(async () => {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL, createLogger(settings.LOG_LEVEL));
  console.log('The database is up to date.');
});
