import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { redactSecrets } from '../../secrets.js';
import { deleteExcessActivities, upsertActivities } from './activity-queries.js';
import type { BotActivity, BotRefusal } from './activity-schemas.js';

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 500;

export type ActivityInput =
  | { kind: Exclude<BotActivity['kind'], 'refused'>; subject?: string | null; refusal?: undefined }
  | { kind: 'refused'; subject?: undefined; refusal: BotRefusal };

/** The text comes from the bot, and one value that PostgreSQL rejects would fail the whole batch. */
function sanitizeText(text: string, maxLength: number): string {
  return redactSecrets(text).replaceAll('\0', '').slice(0, maxLength).toWellFormed();
}

function sanitizeRefusal({ parameter, message, ...refusal }: BotRefusal): BotRefusal {
  return {
    ...refusal,
    parameter: parameter && sanitizeText(parameter, MAX_SUBJECT_LENGTH),
    message: sanitizeText(message, MAX_MESSAGE_LENGTH),
  };
}

/** Adds to the bot's activity log without a query. Repetitions of an activity become one counted entry. */
export function recordBotActivity(context: ServerContext, botId: string, input: ActivityInput): void {
  const { activityBuffer } = context.botGateway;
  const subject = input.subject ? sanitizeText(input.subject, MAX_SUBJECT_LENGTH) : null;
  const refusal = input.refusal ? sanitizeRefusal(input.refusal) : null;
  const groupingKey = [input.kind, subject, refusal?.route, refusal?.reason, refusal?.parameter].join('|');
  const bufferKey = botId + groupingKey;
  activityBuffer.set(bufferKey, {
    botId,
    groupingKey,
    kind: input.kind,
    subject,
    refusal,
    count: (activityBuffer.get(bufferKey)?.count ?? 0) + 1,
    lastOccurredAt: new Date().toISOString(),
  });
}

export async function flushBotActivities(context: ServerContext): Promise<void> {
  const activities = [...context.botGateway.activityBuffer.values()];
  if (activities.length === 0) return;
  context.botGateway.activityBuffer.clear();
  await runTransaction(context, async (transaction) => {
    await upsertActivities(transaction, activities);
    await deleteExcessActivities(transaction, [...new Set(activities.map(({ botId }) => botId))]);
  });
}
