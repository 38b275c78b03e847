import { defineRoute } from '../../http/route.js';
import { requireUser } from '../accounts/authentication.js';
import { deleteDevice } from './device-queries.js';
import { listConfiguredPlatforms, registerDevice, sendTestAlarm } from './devices.js';
import { pushStatusSchema, registerDeviceRequestSchema } from './schemas.js';

export const pushRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/device',
    operationId: 'registerDevice',
    summary: "Set this sign-in's native push token",
    access: requireUser,
    body: registerDeviceRequestSchema,
    handle: ({ context, caller, body }) => registerDevice(context, caller.sessionId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/device',
    operationId: 'unregisterDevice',
    summary: "Remove this sign-in's push token",
    access: requireUser,
    handle: ({ context, caller }) => deleteDevice(context.database, caller.sessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/test-alarm',
    operationId: 'sendTestAlarm',
    summary: 'Push a test alarm to this device',
    access: requireUser,
    handle: ({ context, caller }) => sendTestAlarm(context, caller.sessionId),
  }),
  defineRoute({
    method: 'get',
    path: '/push/status',
    operationId: 'getPushStatus',
    summary: 'List the platforms that this server can push to',
    access: requireUser,
    response: pushStatusSchema,
    handle: ({ context }) => Promise.resolve({ platforms: listConfiguredPlatforms(context) }),
  }),
];
