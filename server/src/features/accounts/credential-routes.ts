import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { getSessionExpiryCutoff, requireServerAdmin, requireUser } from './authentication.js';
import { changePassword, resetPassword } from './password-service.js';
import {
  changePasswordRequestSchema,
  deviceSessionSchema,
  passwordResetSchema,
  userIdSchema,
} from './schemas.js';
import { endSession } from './service.js';
import { listSessions } from './session-queries.js';

export const credentialRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/password',
    operationId: 'changePassword',
    summary: "Change the signed-in user's password and end the other sign-ins",
    access: requireUser,
    body: changePasswordRequestSchema,
    handle: ({ context, caller, body, request }) => changePassword(context, caller, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sessions',
    operationId: 'listSessions',
    summary: "List the signed-in user's sign-ins, the current one first",
    access: requireUser,
    response: createListSchema(deviceSessionSchema),
    handle: async ({ context, caller }) => ({
      items: await listSessions(context.database, caller, getSessionExpiryCutoff()),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions/:id',
    operationId: 'endSession',
    summary: "End one of the signed-in user's sign-ins",
    access: requireUser,
    params: idParamsSchema,
    handle: ({ context, caller, params }) => endSession(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:userId/reset-password',
    operationId: 'resetPassword',
    summary: "Replace another account's password with an invite code and end its sign-ins",
    access: requireServerAdmin,
    params: z.object({ userId: userIdSchema }),
    response: passwordResetSchema,
    handle: ({ context, caller, params }) => resetPassword(context, params.userId, caller.userId),
  }),
];
