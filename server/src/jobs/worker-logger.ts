import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Routes graphile-worker's log to pino. Its report of every completed job becomes a debug entry. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
