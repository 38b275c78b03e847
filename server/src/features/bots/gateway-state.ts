import DataLoader from 'dataloader';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Queryable } from '../../database/database.js';
import type { BotActivity } from './activity-schemas.js';
import { findSecretOwners, type SecretOwner } from './secret-queries.js';

export interface BufferedActivity extends Omit<BotActivity, 'id'> {
  botId: string;
  groupingKey: string;
}

/** What one process remembers about bots. The buffers are written to the database in batches. */
export interface BotGatewayState {
  /**
   * Requests that arrive together share one query by secret hash. Nothing is cached and the query starts
   * after they have arrived, so a revocation applies at once.
   */
  secretOwners: DataLoader<string, SecretOwner | undefined>;
  rateLimiter: RateLimiterMemory;
  lastSeenBuffer: Map<string, Date>;
  activityBuffer: Map<string, BufferedActivity>;
}

export function createBotGatewayState(database: Queryable, requestsPerSecond: number): BotGatewayState {
  return {
    secretOwners: new DataLoader((hashes) => findSecretOwners(database, hashes), {
      cache: false,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    }),
    rateLimiter: new RateLimiterMemory({ points: requestsPerSecond, duration: 1 }),
    lastSeenBuffer: new Map(),
    activityBuffer: new Map(),
  };
}
