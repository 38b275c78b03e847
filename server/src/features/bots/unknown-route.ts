import type { Request } from 'express';
import type { ServerContext } from '../../context.js';
import { getBearerToken } from '../../http/access.js';
import type { ApiError } from '../../http/errors.js';
import { BOT_SECRET_PREFIX, hashSecret } from '../../secrets.js';
import { recordBotActivity } from './activity.js';

/** Logs a wrong path or method for the bot whose secret the request carries. It does not count as contact. */
export async function recordUnknownRoute(context: ServerContext, request: Request, error: ApiError) {
  const secret = getBearerToken(request);
  if (!secret?.startsWith(BOT_SECRET_PREFIX)) return;
  const bot = await context.botGateway.secretOwners.load(hashSecret(secret));
  if (!bot) return;
  recordBotActivity(context, bot.id, {
    kind: 'refused',
    // The path stays out of `route`, so that any number of wrong paths is one entry per method.
    refusal: {
      reason: 'unknown_route',
      parameter: null,
      route: `${request.method} *`,
      message: error.message,
    },
  });
}
