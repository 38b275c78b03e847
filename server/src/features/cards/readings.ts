import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import { createInputError } from '../../http/validation.js';
import { recordBotActivity } from '../bots/activity.js';
import type { BotCaller } from '../bots/authentication.js';
import { getBot } from '../bots/queries.js';
import {
  applyFieldReadings,
  type FieldOutcome,
  getRuleAlarmCode,
  listNewViolations,
  type OpenRuleAlarm,
} from './alarm-plan.js';
import { evaluateRules } from './alarm-rules.js';
import { getFieldState, getValidNumber, type Reading } from './field-states.js';
import { parseFieldValue } from './field-values.js';
import type { PostReadingsRequest } from './gateway-schemas.js';
import { READING_RETENTION_MS, storeFieldStates } from './reading-queries.js';
import { applyAlarmChanges, loadOpenRuleAlarms, scheduleRuleDelays } from './rule-effects.js';
import { type FieldDefinition, ruleDirectionSchema } from './schemas.js';
import { scheduleCardUpdate } from './updates.js';
import { findStoredCard, lockCard, type StoredCard } from './write-queries.js';

function evaluateReadings(
  card: StoredCard,
  readings: Reading[],
  openAlarms: OpenRuleAlarm[],
): FieldOutcome[] {
  return card.fields.map((field) => {
    const closedDirections = ruleDirectionSchema.options.filter(
      (direction) =>
        !openAlarms.some(({ code }) => code === getRuleAlarmCode(card.key, field.key, direction)),
    );
    const fieldReadings = readings.filter(({ key }) => key === field.key);
    return applyFieldReadings(field, getFieldState(field, card.fieldStates), fieldReadings, closedDirections);
  });
}

function storeOutcomes(database: Queryable, card: StoredCard, outcomes: FieldOutcome[], readings: Reading[]) {
  const numericReadings = readings.flatMap(({ key, value, status, time }) => {
    const number = getValidNumber(value, status);
    return number === null ? [] : { key, value: number, time };
  });
  const states = outcomes.map(({ state }) => state);
  return storeFieldStates(database, card, states, numericReadings);
}

/**
 * Stores `readings` for a locked card, evaluates them against the rules of `card.fields`, and raises or
 * resolves alarms. With no readings it still resolves the alarms of fields and rules that were deleted.
 */
export async function recordReadings(
  transaction: Transaction,
  bot: BotCaller,
  card: StoredCard,
  readings: Reading[],
): Promise<void> {
  const openAlarms = await loadOpenRuleAlarms(transaction, card);
  const outcomes = evaluateReadings(card, readings, openAlarms);
  await storeOutcomes(transaction, card, outcomes, readings);
  await scheduleRuleDelays(transaction, card, outcomes);
  await applyAlarmChanges(transaction, bot, card, outcomes, openAlarms);
}

/**
 * Readings within their limits need no lock and no transaction, which halves the round trips. Returns false,
 * having stored nothing, if a rule is involved or another request has changed the card.
 */
async function tryRecordReadingsWithoutLock(database: Queryable, card: StoredCard, readings: Reading[]) {
  if (card.fieldStates.some(({ ruleStates }) => ruleStates.length > 0)) return false;
  const outcomes = evaluateReadings(card, readings, []);
  if (outcomes.some(({ state, violations }) => state.ruleStates.length > 0 || violations.length > 0))
    return false;
  return storeOutcomes(database, card, outcomes, readings);
}

function parseReadings(fields: FieldDefinition[], inputs: PostReadingsRequest['readings']): Reading[] {
  const now = Date.now();
  const fieldsByKey = new Map(fields.map((field) => [field.key, field]));
  const readings = inputs.map(({ key, value, status = 'ok', ageMs = 0 }, index) => {
    const field = fieldsByKey.get(key);
    if (!field) {
      const expectedKeys = [...fieldsByKey.keys()].join(', ');
      const message = `the card has no field ${JSON.stringify(key.slice(0, 80))}; expected one of: ${expectedKeys}`;
      throw createInputError(`readings[${index}].key`, message);
    }
    return {
      key,
      value: parseFieldValue(field, value),
      status,
      time: now - Math.round(ageMs),
      isStatic: false,
    };
  });
  return readings.filter(({ time }) => time >= now - READING_RETENTION_MS);
}

export async function postReadings(context: ServerContext, bot: BotCaller, request: PostReadingsRequest) {
  const card = await findStoredCard(context.database, bot.id, request.cardKey);
  if (!card) throw createNotFoundError('cardKey', request.cardKey);
  const readings = parseReadings(card.fields, request.readings);

  if (!(await tryRecordReadingsWithoutLock(context.database, card, readings))) {
    await runTransaction(context, async (transaction) => {
      const lockedCard = await lockCard(transaction, card.id);
      // Parsed again: the fields may have changed, and dating after the lock keeps time in commit order.
      await recordReadings(transaction, bot, lockedCard, parseReadings(lockedCard.fields, request.readings));
    });
  }
  scheduleCardUpdate(context, card.id);
  recordBotActivity(context, bot.id, { kind: 'readings_sent', subject: request.cardKey });
  return { acceptedCount: readings.length };
}

/** Activates the field's rules whose delay has passed, unless the value has come back in the meantime. */
export async function finishRuleDelay(context: ServerContext, job: { cardId: string; fieldKey: string }) {
  await runTransaction(context, async (transaction) => {
    const card = await lockCard(transaction, job.cardId);
    const bot = await getBot(transaction, card.botId);
    const outcomes = card.fields.map((field) => {
      const stored = getFieldState(field, card.fieldStates);
      if (field.key !== job.fieldKey) return { field, state: stored, violations: [] };
      const value = getValidNumber(stored.value, stored.reportedStatus);
      const ruleStates = evaluateRules(field.alarmRules, stored.ruleStates, value, Date.now());
      const state = { ...stored, ruleStates };
      return { field, state, violations: listNewViolations(field, stored, state) };
    });
    if (bot.status === 'revoked' || outcomes.every(({ violations }) => violations.length === 0)) return;

    const openAlarms = await loadOpenRuleAlarms(transaction, card);
    await storeOutcomes(transaction, card, outcomes, []);
    await scheduleRuleDelays(transaction, card, outcomes);
    await applyAlarmChanges(transaction, bot, card, outcomes, openAlarms);
  });
  scheduleCardUpdate(context, job.cardId);
}
