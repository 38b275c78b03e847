import { z } from 'zod';
import type { Transaction } from '../../database/transaction.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { raiseAlarm, resolveAlarmByKey, updateAlarmValue } from '../alarms/service.js';
import type { BotCaller } from '../bots/authentication.js';
import { type FieldOutcome, type OpenRuleAlarm, planAlarmChanges } from './alarm-plan.js';
import { getDelayDeadline, isSameRule } from './alarm-rules.js';
import { getFieldState } from './field-states.js';
import { listOpenRuleAlarms } from './reading-queries.js';
import type { StoredCard } from './write-queries.js';

export const ruleDelayJob = defineJob(
  'finish_rule_delay',
  z.object({ cardId: z.string(), fieldKey: z.string() }),
);

/** A rule's alarm can be open only while a rule is active, which saves the query for readings within their limits. */
export async function loadOpenRuleAlarms(transaction: Transaction, card: StoredCard) {
  const hasActiveRule = card.fieldStates.some(({ ruleStates }) => ruleStates.some((rule) => rule.isActive));
  return hasActiveRule ? listOpenRuleAlarms(transaction, card.botId, card.key) : [];
}

/** Enqueues one job for each rule whose delay started in this request. */
export async function scheduleRuleDelays(
  transaction: Transaction,
  card: StoredCard,
  outcomes: FieldOutcome[],
) {
  for (const { field, state } of outcomes) {
    for (const rule of field.alarmRules) {
      const ruleState = state.ruleStates.find((candidate) => isSameRule(rule, candidate));
      if (!ruleState || ruleState.isActive) continue;
      const { ruleStates: storedStates } = getFieldState(field, card.fieldStates);
      if (storedStates.find((stored) => isSameRule(rule, stored))?.crossedAt === ruleState.crossedAt)
        continue;

      await enqueueJob(
        transaction,
        ruleDelayJob,
        { cardId: card.id, fieldKey: field.key },
        {
          runAt: new Date(getDelayDeadline(rule, ruleState.crossedAt)),
          key: `rule-delay:${card.id}:${field.key}:${rule.direction}:${rule.severity}`,
        },
      );
    }
  }
}

/** Call it after the field states are stored, because a new alarm takes a snapshot of the card. */
export async function applyAlarmChanges(
  transaction: Transaction,
  bot: BotCaller,
  card: StoredCard,
  outcomes: FieldOutcome[],
  openAlarms: OpenRuleAlarm[],
): Promise<void> {
  for (const change of planAlarmChanges(card.key, outcomes, openAlarms)) {
    const { code } = change;
    if (change.type === 'resolve') {
      await resolveAlarmByKey(transaction, bot, { code });
      continue;
    }
    const { field, rule, value } = change;
    const saveAlarm = change.type === 'raise' ? raiseAlarm : updateAlarmValue;
    await saveAlarm(transaction, bot, {
      asset: card.asset,
      code,
      severity: rule.severity,
      title: rule.title ?? field.label,
      value,
      threshold: rule.threshold,
      unit: field.unit,
      cardKey: card.key,
      fieldKey: field.key,
      workflowTemplateId: rule.workflowTemplateId,
    });
  }
}
