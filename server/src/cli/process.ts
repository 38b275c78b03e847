import { type ServerContext, createContext } from '../context.js';
import { assertDatabaseIsMigrated } from '../database/migrations.js';
import { createLogger } from '../logger.js';
import { parseSettings } from '../settings.js';

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
}

/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Runs an administrative command against the database that the environment names. */
export function runCommand(command: (context: ServerContext) => Promise<void>): void {
  runProgram(async () => {
    const settings = parseSettings(process.env);
    const logger = createLogger(settings.LOG_LEVEL);
    const context = await createContext({ settings, logger, shutdownSignal: new AbortController().signal });
    await assertDatabaseIsMigrated(context.database);
    await command(context);
    await context.database.pool.end();
  });
}

export function stopOnSignal(server: { stop(): Promise<void> }): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isStopping) return;
      isStopping = true;
      runProgram(() => server.stop().then(() => process.exit(0)));
    });
  }
}
