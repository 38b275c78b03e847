import { z } from 'zod';
import { defineEvent } from '../../realtime/event.js';
import { botReplySchema, cardActionSchema } from './schemas.js';

export const botReplyEvent = defineEvent('bot:reply', botReplySchema);
export const cardActionStatusEvent = defineEvent('cardaction:status', cardActionSchema);

/** Internal: wakes the bot's open poll, in whichever process holds it. */
export const commandReadyEvent = defineEvent('command:ready', z.object({ botId: z.string() }));
