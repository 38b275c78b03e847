import { runProgram, stopOnSignal } from './cli/process.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { parseSettings } from './settings.js';

runProgram(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // graphile-worker does not await the query that completes a job, so a database outage during that query
  // would terminate the process. The job's lease expires instead, and it runs again.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  stopOnSignal(await startServer({ settings, logger }));
});
