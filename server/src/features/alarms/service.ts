import type { Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom } from '../../realtime/rooms.js';
import type { Bot } from '../bots/schemas.js';
import { findCardByKey } from '../cards/queries.js';
import { appendMessage } from '../messages/append.js';
import { enqueueAlarmPush } from '../push/service.js';
import { type AlarmKeyInput, createAlarmKey } from './alarm-key.js';
import { markUpdateDeferred } from './deferred-queries.js';
import { saveRepeat } from './deferred-updates.js';
import { alarmNewEvent } from './events.js';
import {
  type AlarmObservation,
  type AlarmRecord,
  insertAlarm,
  lockOpenAlarm,
  updateAlarm,
} from './queries.js';
import { saveTransition } from './save-transition.js';
import type { Alarm } from './schemas.js';
import { getNextTimer, scheduleTimer } from './timers.js';
import { createRepeatTransition, createResolveTransition } from './transitions.js';

export type AlarmBot = Pick<Bot, 'id' | 'ecosystemId' | 'name'>;

export interface RaiseAlarmInput extends AlarmKeyInput, AlarmObservation {
  cardKey?: string | null;
}

async function publishNewAlarm(transaction: Transaction, alarm: AlarmRecord): Promise<void> {
  // Published before the chat message, so that it is the first to leave the server.
  publishEvent(transaction, alarmNewEvent, alarm, [getEcosystemRoom(alarm.ecosystemId)]);

  const timer = getNextTimer(alarm);
  const botChat = { id: alarm.conversationId, ecosystemId: alarm.ecosystemId, isOpen: true };
  await Promise.all([
    enqueueAlarmPush(transaction, alarm, 'raised'),
    timer && scheduleTimer(transaction, alarm.id, timer),
    // The app draws the message from the alarm. The body serves previews and search.
    appendMessage(transaction, botChat, {
      sender: { type: 'bot', id: alarm.botId, name: alarm.botName },
      body: alarm.title ? `${alarm.asset} · ${alarm.title}` : alarm.asset,
      alarmId: alarm.id,
    }),
  ]);
}

async function findLinkedCard(transaction: Transaction, botId: string, cardKey?: string | null) {
  const card = cardKey ? await findCardByKey(transaction, botId, cardKey) : null;
  return card && { id: card.id, snapshot: { title: card.title, fields: card.fields } };
}

/** Raises an alarm, or repeats the open one with the same key. Accepts reserved codes. */
export async function raiseAlarm(
  transaction: Transaction,
  bot: AlarmBot,
  input: RaiseAlarmInput,
): Promise<Alarm> {
  const key = createAlarmKey(bot.name, input);
  const openAlarm = await lockOpenAlarm(transaction, bot.id, key);
  if (openAlarm) return saveRepeat(transaction, openAlarm, input);

  const card = await findLinkedCard(transaction, bot.id, input.cardKey);
  const alarm = await insertAlarm(transaction, bot, key, input, card);
  // A concurrent transaction has committed an alarm with this key, so this one is a repeat.
  if (!alarm) return raiseAlarm(transaction, bot, input);

  await publishNewAlarm(transaction, alarm);
  return alarm;
}

/**
 * Stores a rule's new value for an open alarm, and leaves its event to `publishDeferredCardAlarms`. Does nothing
 * if the alarm has been resolved meanwhile.
 */
export async function updateAlarmValue(transaction: Transaction, bot: AlarmBot, input: RaiseAlarmInput) {
  const alarm = await lockOpenAlarm(transaction, bot.id, createAlarmKey(bot.name, input));
  if (!alarm) return;
  await updateAlarm(transaction, { ...alarm, ...createRepeatTransition(alarm, input).changes });
  await markUpdateDeferred(transaction, alarm.id);
}

/** Returns null if no alarm with this key is open. A reserved code is matched whatever the asset. */
export async function resolveAlarmByKey(
  transaction: Transaction,
  bot: Pick<Bot, 'id' | 'name'>,
  input: AlarmKeyInput,
): Promise<Alarm | null> {
  const alarm = await lockOpenAlarm(transaction, bot.id, createAlarmKey(bot.name, input));
  return alarm && saveTransition(transaction, alarm, createResolveTransition('bot', { kind: 'resolved' }));
}
