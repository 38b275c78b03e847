import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole } from '../ecosystems/access.js';
import {
  acknowledgeAlarm,
  closeAlarm,
  commentOnAlarm,
  escalateAlarm,
  shelveAlarm,
  unshelveAlarm,
} from './member-service.js';
import {
  closeAlarmRequestSchema,
  commentRequestSchema,
  optionalCommentRequestSchema,
  shelveAlarmRequestSchema,
} from './request-schemas.js';
import { alarmSchema } from './schemas.js';

export const alarmActionRoutes = [
  defineRoute({
    method: 'post',
    path: '/alarms/:id/ack',
    operationId: 'acknowledgeAlarm',
    summary: 'Acknowledge an alarm; the first acknowledgement wins',
    access: requireEntityRole('alarms', 'operator'),
    params: idParamsSchema,
    body: optionalCommentRequestSchema,
    response: alarmSchema,
    handle: ({ context, caller, params, body }) =>
      acknowledgeAlarm(context, { alarmId: params.id, userId: caller.userId }, body.comment),
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:id/comments',
    operationId: 'commentOnAlarm',
    summary: 'Add a comment to the timeline, also of a resolved alarm',
    access: requireEntityRole('alarms', 'operator'),
    params: idParamsSchema,
    body: commentRequestSchema,
    response: alarmSchema,
    handle: ({ context, caller, params, body }) =>
      commentOnAlarm(context, { alarmId: params.id, userId: caller.userId }, body.comment),
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:id/escalate',
    operationId: 'escalateAlarm',
    summary: 'Notify supervisors and admins, and ask for a new acknowledgement',
    access: requireEntityRole('alarms', 'supervisor'),
    params: idParamsSchema,
    body: optionalCommentRequestSchema,
    response: alarmSchema,
    handle: ({ context, caller, params, body }) =>
      escalateAlarm(context, { alarmId: params.id, userId: caller.userId }, body.comment),
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:id/shelve',
    operationId: 'shelveAlarm',
    summary: 'Take a warning or info alarm off the open list for up to 8 hours',
    access: requireEntityRole('alarms', 'supervisor'),
    params: idParamsSchema,
    body: shelveAlarmRequestSchema,
    response: alarmSchema,
    handle: ({ context, caller, params, body }) =>
      shelveAlarm(context, { alarmId: params.id, userId: caller.userId }, body),
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:id/unshelve',
    operationId: 'unshelveAlarm',
    summary: 'Return a shelved alarm to the open list',
    access: requireEntityRole('alarms', 'supervisor'),
    params: idParamsSchema,
    response: alarmSchema,
    handle: ({ context, caller, params }) =>
      unshelveAlarm(context, { alarmId: params.id, userId: caller.userId }),
  }),
  defineRoute({
    method: 'post',
    path: '/alarms/:id/close',
    operationId: 'closeAlarm',
    summary: 'Resolve an alarm whose bot is offline or revoked',
    access: requireEntityRole('alarms', 'supervisor'),
    params: idParamsSchema,
    body: closeAlarmRequestSchema,
    response: alarmSchema,
    handle: ({ context, caller, params, body }) =>
      closeAlarm(context, { alarmId: params.id, userId: caller.userId }, body.reason),
  }),
];
