import { allowAnyone } from '../../http/access.js';
import { defineRoute } from '../../http/route.js';
import { SERVER_VERSION } from '../../version.js';
import { requireUser } from './authentication.js';
import { acceptInvite } from './invites.js';
import { getUser } from './queries.js';
import {
  acceptInviteRequestSchema,
  loginRequestSchema,
  serverInfoSchema,
  signInResponseSchema,
  updateUserRequestSchema,
  userSchema,
} from './schemas.js';
import { endSession, signIn, updateProfile } from './service.js';

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    summary: 'Sign in with a user ID and password',
    access: allowAnyone,
    body: loginRequestSchema,
    response: signInResponseSchema,
    handle: ({ context, body, request }) => signIn(context, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/accept-invite',
    operationId: 'acceptInvite',
    summary: 'Choose a password with a single-use invite code, and sign in',
    access: allowAnyone,
    body: acceptInviteRequestSchema,
    response: signInResponseSchema,
    handle: ({ context, body, request }) => acceptInvite(context, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'Revoke the token of this request',
    access: requireUser,
    handle: ({ context, caller }) => endSession(context, caller.userId, caller.sessionId),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    access: requireUser,
    response: userSchema,
    handle: ({ context, caller }) => getUser(context.database, caller.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: "Change the signed-in user's name, language or notification settings",
    access: requireUser,
    body: updateUserRequestSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/server',
    operationId: 'getServerInfo',
    summary: "Get the server's version",
    access: requireUser,
    response: serverInfoSchema,
    handle: () => Promise.resolve({ version: SERVER_VERSION }),
  }),
];
