import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireUser } from '../accounts/authentication.js';
import { requireBot } from '../bots/authentication.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { postBotAlarm } from './bot-service.js';
import { alarmDetailSchema } from './detail-schemas.js';
import { listAlarms, listHistoryAssets, listUnacknowledgedCriticalAlarms } from './list-queries.js';
import { botAlarmRequestSchema, listAlarmsQuerySchema } from './request-schemas.js';
import { alarmPageSchema, alarmSchema } from './schemas.js';
import { getAlarmDetail } from './timeline-queries.js';

export const alarmRoutes = [
  defineRoute({
    method: 'post',
    path: '/bot/alarms',
    operationId: 'postBotAlarm',
    summary: 'Raise, repeat or resolve an alarm; resolving returns null if none is open',
    access: requireBot,
    body: botAlarmRequestSchema,
    mapForm: (fields) => fields,
    response: alarmSchema.nullable(),
    handle: ({ context, caller, body }) => postBotAlarm(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/alarms',
    operationId: 'listAlarms',
    summary: 'List open or shelved alarms by severity and age, or resolved ones in pages, newest first',
    access: requireRole('operator'),
    params: idParamsSchema,
    query: listAlarmsQuerySchema,
    response: alarmPageSchema,
    notFoundResponse: { items: [], nextCursor: null },
    handle: ({ context, params, query }) => listAlarms(context.database, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/alarm-assets',
    operationId: 'listAlarmAssets',
    summary: 'List the assets that occur in the alarm history',
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(z.object({ asset: z.string() })),
    notFoundResponse: { items: [] },
    handle: async ({ context, params }) => ({ items: await listHistoryAssets(context.database, params.id) }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/critical-alarms',
    operationId: 'listCriticalAlarms',
    summary: "List the unacknowledged critical alarms of all the caller's ecosystems, newest first",
    access: requireUser,
    response: createListSchema(alarmSchema),
    handle: async ({ context, caller }) => ({
      items: await listUnacknowledgedCriticalAlarms(context.database, caller.userId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/alarms/:id',
    operationId: 'getAlarm',
    summary: 'Get an alarm with its timeline, card snapshot and previous occurrence',
    access: requireEntityRole('alarms', 'operator'),
    params: idParamsSchema,
    response: alarmDetailSchema,
    handle: ({ context, params }) => getAlarmDetail(context.database, params.id),
  }),
];
