import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';
import { redactSecrets } from './secrets.js';
import type { Settings } from './settings.js';

/** Keeps only these properties, because a PostgreSQL error also carries row values in `detail`. */
function serializeError(error: Error) {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code: typeof code === 'string' ? code : undefined };
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError }, hooks: { streamWrite: redactSecrets } },
    destination,
  );
}
