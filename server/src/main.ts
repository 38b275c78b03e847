import { runProgram, stopOnSignal } from './cli/process.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { parseSettings } from './settings.js';

runProgram(async () => {
  const settings = parseSettings(process.env);
  stopOnSignal(await startServer({ settings, logger: createLogger(settings.LOG_LEVEL) }));
});
