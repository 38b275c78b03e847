import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from './database.js';

/** Creates a fixed-window counter that all server processes share. `duration` is in seconds. */
export function createSharedRateLimiter(
  database: Database,
  options: { keyPrefix: string; points: number; duration: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    ...options,
  });
}
