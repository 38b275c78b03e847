import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { getBot } from '../bots/queries.js';
import { lockAlarm } from './queries.js';
import type { ShelveAlarmRequest } from './request-schemas.js';
import { saveTransition } from './save-transition.js';
import type { Alarm } from './schemas.js';
import {
  createAcknowledgeTransition,
  createEscalateTransition,
  createResolveTransition,
  type Transition,
  UNSHELVED,
} from './transitions.js';

export interface AlarmAction {
  alarmId: string;
  userId: string;
}

export function assertAlarmIsOpen(alarm: Alarm): void {
  if (alarm.state === 'resolved') {
    throw new ApiError('alarm_resolved', `Alarm ${alarm.id} was resolved at ${String(alarm.resolvedAt)}`);
  }
}

/** `createTransition` refuses by throwing, and returns null if the alarm is already as requested. */
function changeAlarm(
  context: ServerContext,
  alarmId: string,
  createTransition: (alarm: Alarm) => Transition | null,
) {
  return runTransaction<Alarm>(context, async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    const transition = createTransition(alarm);
    return transition ? saveTransition(transaction, alarm, transition) : alarm;
  });
}

/** The first acknowledgement wins. Its author can repeat it, as after a lost response. */
export function acknowledgeAlarm(context: ServerContext, { alarmId, userId }: AlarmAction, comment?: string) {
  return changeAlarm(context, alarmId, (alarm) => {
    assertAlarmIsOpen(alarm);
    const { acknowledgedBy, acknowledgedByName } = alarm;
    if (acknowledgedBy === null) return createAcknowledgeTransition(alarm, userId, comment);
    if (acknowledgedBy === userId) return null;
    throw new ApiError(
      'alarm_already_acknowledged',
      `Alarm ${alarmId} is acknowledged by ${acknowledgedBy}`,
      {
        acknowledgedBy,
        acknowledgedByName,
      },
    );
  });
}

export function escalateAlarm(context: ServerContext, { alarmId, userId }: AlarmAction, comment?: string) {
  return changeAlarm(context, alarmId, (alarm) => {
    assertAlarmIsOpen(alarm);
    if (alarm.state === 'escalated') {
      throw new ApiError('alarm_already_escalated', `Alarm ${alarmId} is already escalated`);
    }
    return createEscalateTransition(userId, comment);
  });
}

export function shelveAlarm(context: ServerContext, action: AlarmAction, request: ShelveAlarmRequest) {
  return changeAlarm(context, action.alarmId, (alarm) => {
    assertAlarmIsOpen(alarm);
    if (alarm.severity === 'critical') {
      throw new ApiError('alarm_not_shelvable', `Alarm ${alarm.id} is critical and cannot be shelved`);
    }
    const shelvedUntil = new Date(Date.now() + request.durationMinutes * 60_000).toISOString();
    return {
      changes: { shelvedUntil, shelveReason: request.reason },
      entries: [{ kind: 'shelved', userId: action.userId, comment: request.reason }],
    };
  });
}

export function unshelveAlarm(context: ServerContext, { alarmId, userId }: AlarmAction) {
  return changeAlarm(context, alarmId, (alarm) => {
    assertAlarmIsOpen(alarm);
    return alarm.shelvedUntil ? { changes: UNSHELVED, entries: [{ kind: 'unshelved', userId }] } : null;
  });
}

/** Also accepted on a resolved alarm: what fixed a fault is usually written afterwards. */
export function commentOnAlarm(context: ServerContext, { alarmId, userId }: AlarmAction, comment: string) {
  return changeAlarm(context, alarmId, () => ({
    changes: {},
    entries: [{ kind: 'commented', userId, comment }],
  }));
}

/** Resolves an alarm whose bot cannot do so itself. */
export function closeAlarm(context: ServerContext, { alarmId, userId }: AlarmAction, reason: string) {
  return runTransaction<Alarm>(context, async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    assertAlarmIsOpen(alarm);
    const bot = await getBot(transaction, alarm.botId);
    if (bot.isOnline) {
      throw new ApiError('alarm_bot_online', `Bot ${bot.id} is online and resolves its own alarms`);
    }
    const transition = createResolveTransition('closed', { kind: 'closed', userId, comment: reason });
    return saveTransition(transaction, alarm, transition);
  });
}
