import cors from 'cors';
import { runProgram, stopOnSignal } from '../src/cli/process.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { SERVER_TIME_HEADER } from '../src/http/app.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { parseSettings } from '../src/settings.js';

runProgram(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // The browser preview runs on another origin than the server. The phone app needs no CORS.
  const allowPreviewOrigin = cors({ exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'], maxAge: 3600 });

  await migrateDatabase(settings.DATABASE_URL, logger);
  stopOnSignal(await startServer({ settings, logger, middleware: [allowPreviewOrigin] }));
});
