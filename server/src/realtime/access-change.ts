import { z } from 'zod';
import type { Transaction } from '../database/transaction.js';
import { defineEvent, publishEvent } from './event.js';

export const accessChangeEvent = defineEvent('access:change', z.object({ userIds: z.array(z.string()) }));

/**
 * Makes every process check the sessions and rooms of these users' sockets again, before it delivers any
 * later event. Call it whenever a session ends, or a membership, a role or a conversation's people change.
 */
export function publishAccessChange(transaction: Transaction, userIds: string[]): void {
  publishEvent(transaction, accessChangeEvent, { userIds });
}
