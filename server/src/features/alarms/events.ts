import type { Transaction } from '../../database/transaction.js';
import { defineEvent, publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom } from '../../realtime/rooms.js';
import { type Alarm, alarmSchema, alarmUpdateSchema, type NotificationReason } from './schemas.js';

export const alarmNewEvent = defineEvent('alarm:new', alarmSchema);
export const alarmUpdateEvent = defineEvent('alarm:update', alarmUpdateSchema);

export function publishAlarmUpdate(
  transaction: Transaction,
  alarm: Alarm,
  notificationReason?: NotificationReason,
): void {
  const rooms = [getEcosystemRoom(alarm.ecosystemId)];
  publishEvent(transaction, alarmUpdateEvent, { ...alarm, notificationReason }, rooms);
}
