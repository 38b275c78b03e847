import type { Logger } from 'pino';
import { createDatabase, type Database } from './database/database.js';
import { createSignInLimiters, type SignInLimiters } from './features/accounts/sign-in-limits.js';
import { createEventBus, type EventBus } from './realtime/event-bus.js';
import { createOutboxNotifier, type OutboxNotifier } from './realtime/outbox-notifier.js';
import type { Settings } from './settings.js';

/** The dependencies and the in-memory state of one server process. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  database: Database;
  eventBus: EventBus;
  outboxNotifier: OutboxNotifier;
  /** Aborts when the process starts to shut down. */
  shutdownSignal: AbortSignal;
  signInLimiters: SignInLimiters;
}

export interface ContextOptions {
  settings: Settings;
  logger: Logger;
  shutdownSignal: AbortSignal;
}

export function createContext({ settings, logger, shutdownSignal }: ContextOptions): ServerContext {
  const database = createDatabase(settings.DATABASE_URL, logger);
  return {
    settings,
    logger,
    database,
    eventBus: createEventBus(),
    outboxNotifier: createOutboxNotifier(database, logger),
    shutdownSignal,
    signInLimiters: createSignInLimiters(database),
  };
}
