import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { BotActivity } from './activity-schemas.js';

export interface BufferedActivity extends Omit<BotActivity, 'id'> {
  botId: string;
  groupingKey: string;
}

/** What one process remembers about bots. The buffers are written to the database in batches. */
export interface BotGatewayState {
  rateLimiter: RateLimiterMemory;
  lastSeenBuffer: Map<string, Date>;
  activityBuffer: Map<string, BufferedActivity>;
}

export function createBotGatewayState(requestsPerSecond: number): BotGatewayState {
  return {
    rateLimiter: new RateLimiterMemory({ points: requestsPerSecond, duration: 1 }),
    lastSeenBuffer: new Map(),
    activityBuffer: new Map(),
  };
}
