import type { Logger } from 'pino';
import type { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { createDatabase, type Database } from './database/database.js';
import { createSignInLimiters, type SignInLimiters } from './features/accounts/sign-in-limits.js';
import { createWriteLimiter } from './features/accounts/write-limit.js';
import { type BotGatewayState, createBotGatewayState } from './features/bots/gateway-state.js';
import { createPollRegistry, type PollRegistry } from './features/commands/poll-registry.js';
import { type CardUpdateThrottle, createCardUpdateThrottle } from './features/cards/update-throttle.js';
import { createConfiguredStore } from './features/media/configured-store.js';
import type { MediaStore } from './features/media/store.js';
import { createUploadLimiter } from './features/media/upload-quota.js';
import { createConfiguredSenders } from './features/push/configured-senders.js';
import type { PushSenders } from './features/push/sender.js';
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
  userWriteLimiter: RateLimiterMemory;
  uploadLimiter: RateLimiterPostgres;
  botGateway: BotGatewayState;
  pollRegistry: PollRegistry;
  cardUpdateThrottle: CardUpdateThrottle;
  mediaStore: MediaStore;
  pushSenders: PushSenders;
}

export interface ContextOptions {
  settings: Settings;
  logger: Logger;
  shutdownSignal: AbortSignal;
  /** Default: the senders that `settings` has credentials for. */
  pushSenders?: PushSenders;
}

export async function createContext({
  settings,
  logger,
  shutdownSignal,
  pushSenders,
}: ContextOptions): Promise<ServerContext> {
  const database = createDatabase(settings.DATABASE_URL, logger);
  return {
    settings,
    logger,
    database,
    eventBus: createEventBus(),
    outboxNotifier: createOutboxNotifier(database, logger),
    shutdownSignal,
    signInLimiters: createSignInLimiters(database),
    userWriteLimiter: createWriteLimiter(settings.USER_WRITE_LIMIT_PER_MINUTE),
    uploadLimiter: createUploadLimiter(database, settings.UPLOAD_LIMIT_MEGABYTES_PER_DAY),
    botGateway: createBotGatewayState(database, settings.BOT_RATE_LIMIT_PER_SECOND),
    pollRegistry: createPollRegistry(),
    cardUpdateThrottle: createCardUpdateThrottle(),
    mediaStore: await createConfiguredStore(settings),
    pushSenders: pushSenders ?? (await createConfiguredSenders(settings)),
  };
}
