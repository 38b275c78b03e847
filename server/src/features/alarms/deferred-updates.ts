import type { Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom } from '../../realtime/rooms.js';
import { createAlarmKey } from './alarm-key.js';
import { alarmUpdateEvent } from './events.js';
import { claimDeferredUpdates, lockOpenAlarm, markUpdateDeferred, updateAlarm } from './queries.js';
import type { AlarmBot, RaiseAlarmInput } from './service.js';
import { createRepeatTransition } from './transitions.js';

/**
 * Stores a repeat that keeps the alarm's severity, and leaves its event to `publishDeferredAlarmUpdates`.
 * Does nothing if the alarm has been resolved meanwhile.
 */
export async function updateAlarmValue(transaction: Transaction, bot: AlarmBot, input: RaiseAlarmInput) {
  const alarm = await lockOpenAlarm(transaction, bot.id, createAlarmKey(bot.name, input));
  if (!alarm) return;
  await updateAlarm(transaction, { ...alarm, ...createRepeatTransition(alarm, input).changes });
  await markUpdateDeferred(transaction, alarm.id);
}

export async function publishDeferredAlarmUpdates(transaction: Transaction, botId: string, cardId: string) {
  for (const alarm of await claimDeferredUpdates(transaction, botId, cardId)) {
    publishEvent(transaction, alarmUpdateEvent, alarm, [getEcosystemRoom(alarm.ecosystemId)]);
  }
}
