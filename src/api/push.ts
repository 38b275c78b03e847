import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { User } from './accounts';
import { api, type Schemas } from './client';

export type NotificationSettings = User['notificationSettings'];

const recipientSchema = z.object({ userId: z.string(), ecosystemId: z.string() });

/** The data of a push: whom it is for and what a tap opens. */
export const pushTargetSchema = z.discriminatedUnion('kind', [
  recipientSchema.extend({ kind: z.literal('alarm'), alarmId: z.string() }),
  recipientSchema.extend({ kind: z.literal('alarm_summary') }),
  recipientSchema.extend({
    kind: z.literal('message'),
    conversationId: z.string(),
    conversationKind: z.enum(['chat', 'topic']),
    messageId: z.string(),
  }),
  recipientSchema.extend({ kind: z.literal('run'), runId: z.string() }),
]);
export type PushTarget = z.output<typeof pushTargetSchema>;

export function getPushStatusQuery() {
  return queryOptions({
    queryKey: ['pushStatus'],
    queryFn: ({ signal }) => api.get('/push/status', { signal }),
  });
}

export function registerDevice(pushToken: string, platform: Schemas['PushPlatform']) {
  return api.put('/me/device', { body: { pushToken, platform } });
}

export function unregisterDevice() {
  return api.delete('/me/device');
}

export function sendTestAlarm() {
  return api.post('/me/test-alarm');
}

export function updateNotificationSettings(notificationSettings: Partial<NotificationSettings>) {
  return api.patch('/me', { body: { notificationSettings } });
}
