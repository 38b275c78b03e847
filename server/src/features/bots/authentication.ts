import { type AccessRule, getBearerToken } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';
import { hashSecret } from '../../secrets.js';
import { findActiveBotBySecret } from './queries.js';
import type { Bot } from './schemas.js';

export type BotCaller = Pick<Bot, 'id' | 'ecosystemId' | 'conversationId' | 'name'>;

export const requireBot: AccessRule<BotCaller> = {
  name: 'bot',
  async resolveCaller(context, request) {
    const secret = getBearerToken(request);
    const bot = secret && (await findActiveBotBySecret(context.database, hashSecret(secret)));
    if (!bot) throw new ApiError('unauthorized', 'The Authorization header holds no valid bot secret');
    return bot;
  },
};
