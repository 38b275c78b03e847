import type { Request } from 'express';
import type { ServerContext } from '../../context.js';
import { type AccessRule, getBearerToken } from '../../http/access.js';
import { ApiError, createRateLimitError } from '../../http/errors.js';
import { getRoutePath } from '../../http/route-path.js';
import { hashSecret } from '../../secrets.js';
import { recordBotActivity } from './activity.js';
import type { BotRefusal } from './activity-schemas.js';
import { recordBotContact } from './presence.js';
import { describeRefusal } from './refusal.js';
import type { BotIdentity } from './schemas.js';
import type { SecretOwner } from './secret-queries.js';

export type BotCaller = BotIdentity;

function recordRefusal(
  context: ServerContext,
  bot: BotCaller,
  error: ApiError,
  request: Request,
  reason?: BotRefusal['reason'],
): void {
  recordBotActivity(context, bot.id, { kind: 'refused', refusal: describeRefusal(request, error, reason) });
}

/** Returns the owner of the request's secret with one indexed query, or throws a 401. */
export async function authenticateBot(context: ServerContext, request: Request): Promise<SecretOwner> {
  const secret = getBearerToken(request);
  if (!secret) throw new ApiError('unauthorized', 'Expected the header "Authorization: Bearer <secret>"');
  const bot = await context.botGateway.secretOwners.load(hashSecret(secret));
  if (!bot) throw new ApiError('unauthorized', 'The Authorization header holds no valid bot secret');
  if (bot.status === 'active' && !bot.isSecretExpired) return bot;

  const isRevoked = bot.status === 'revoked';
  const error = new ApiError('unauthorized', isRevoked ? 'The bot was revoked' : 'The secret was replaced');
  recordRefusal(context, bot, error, request, isRevoked ? 'bot_revoked' : 'secret_replaced');
  throw error;
}

/** Each group has its own limit, so that a flood of readings blocks neither alarms nor commands. */
function getRateLimitGroup(routePath: string): string {
  if (routePath === '/bot/alarms') return 'alarm';
  return routePath.startsWith('/bot/commands/') ? 'command' : 'general';
}

async function enforceRateLimit(context: ServerContext, bot: BotCaller, request: Request): Promise<void> {
  const { rateLimiter } = context.botGateway;
  const group = getRateLimitGroup(getRoutePath(request));
  // Unlike `consume`, `penalty` counts a request without rejecting its promise.
  const { consumedPoints, msBeforeNext } = await rateLimiter.penalty(`${bot.id}:${group}`);
  if (consumedPoints <= rateLimiter.points) return;

  const error = createRateLimitError(
    `${rateLimiter.points} ${group} requests a second per bot`,
    msBeforeNext,
  );
  recordRefusal(context, bot, error, request);
  throw error;
}

export const requireBot: AccessRule<BotCaller> = {
  name: 'bot',
  async resolveCaller(context, request) {
    const bot = await authenticateBot(context, request);
    await recordBotContact(context, bot);
    await enforceRateLimit(context, bot, request);
    return bot;
  },
  onRefusal(context, bot, error, request) {
    // `authenticateBot` has recorded the 401 of an open poll with its exact reason.
    if (error.code !== 'unauthorized') recordRefusal(context, bot, error, request);
  },
};
