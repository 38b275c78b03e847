import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { recordBotActivity } from './activity.js';
import { publishBotStatus } from './events.js';
import { markBotOnline, markBotsOffline, updateLastSeenTimes } from './presence-queries.js';
import type { Bot } from './schemas.js';

export const ONLINE_TIMEOUT_MS = 60_000;

/** Writes to the database only if the bot was offline. */
export async function recordBotContact(context: ServerContext, bot: Pick<Bot, 'id' | 'isOnline'>) {
  context.botGateway.lastSeenBuffer.set(bot.id, new Date());
  if (bot.isOnline) return;

  const hasConnected = await runTransaction(context, async (transaction) => {
    const onlineBot = await markBotOnline(transaction, bot.id);
    if (onlineBot) publishBotStatus(transaction, onlineBot);
    return onlineBot !== null;
  });
  if (hasConnected) recordBotActivity(context, bot.id, { kind: 'connected' });
}

export async function flushLastSeenTimes(context: ServerContext): Promise<void> {
  const timesByBotId = context.botGateway.lastSeenBuffer;
  if (timesByBotId.size === 0) return;
  context.botGateway.lastSeenBuffer = new Map();
  await runTransaction(context, (transaction) => updateLastSeenTimes(transaction, timesByBotId));
}

export async function detectOfflineBots(context: ServerContext): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const bots = await markBotsOffline(transaction, new Date(Date.now() - ONLINE_TIMEOUT_MS));
    for (const bot of bots) publishBotStatus(transaction, bot);
  });
}
