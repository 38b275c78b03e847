import { z } from 'zod';
import type { Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { publishEvent } from '../../realtime/event.js';
import { commandReadyEvent } from './events.js';

const COMMAND_TIMEOUT_MS = 15_000;

export const expireCommandJob = defineJob('expire_command', z.object({ commandId: z.string() }));

/** The client's deadline can shorten the timeout but never extend it. Throws if it has passed. */
export function computeDeadline(requestedDeadline: Date | undefined): Date {
  const now = Date.now();
  if (requestedDeadline && requestedDeadline.getTime() <= now) {
    throw new ApiError('command_expired', `expiresAt "${requestedDeadline.toISOString()}" has passed`);
  }
  return new Date(Math.min(now + COMMAND_TIMEOUT_MS, requestedDeadline?.getTime() ?? Infinity));
}

/** Wakes the bot's poll and schedules the timeout of a command that `transaction` has inserted. */
export async function scheduleCommand(
  transaction: Transaction,
  command: { id: string; botId: string; expiresAt: string },
): Promise<void> {
  const runAt = new Date(command.expiresAt);
  await enqueueJob(transaction, expireCommandJob, { commandId: command.id }, { runAt });
  publishEvent(transaction, commandReadyEvent, { botId: command.botId });
}
