import { z } from 'zod';
import type { Transaction } from '../../database/transaction.js';
import { defineEvent, publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom } from '../../realtime/rooms.js';
import { type Bot, botSchema } from './schemas.js';

export const botStatusEvent = defineEvent('bot:status', botSchema);

/** Internal: makes every process authenticate the bot's open polls again. */
export const botSecretChangeEvent = defineEvent('bot:secret-change', z.object({ botId: z.string() }));

export function publishBotStatus(transaction: Transaction, bot: Bot): void {
  publishEvent(transaction, botStatusEvent, bot, [getEcosystemRoom(bot.ecosystemId)]);
}
