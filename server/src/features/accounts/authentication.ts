import type { ServerContext } from '../../context.js';
import { type AccessRule, getBearerToken } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';
import { hashSecret } from '../../secrets.js';
import { findSession, markSessionUsed, type Session } from './session-queries.js';
import { enforceWriteLimit } from './write-limit.js';

const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * 3_600_000;
/** Limits the writes that reads cause. */
const LAST_USED_PRECISION_MS = 5 * 60_000;

export type UserCaller = Session;

/** A session that was last used at or before this time has expired. */
export function getSessionExpiryCutoff(): Date {
  return new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS);
}

export async function authenticateSession(context: ServerContext, token: string | null): Promise<UserCaller> {
  const session = token && (await findSession(context.database, hashSecret(token), getSessionExpiryCutoff()));
  if (!session) throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');

  if (Date.now() - Date.parse(session.lastUsedAt) > LAST_USED_PRECISION_MS) {
    await markSessionUsed(context.database, session.sessionId);
  }
  return session;
}

export const requireUser: AccessRule<UserCaller> = {
  name: 'user',
  async resolveCaller(context, request) {
    const caller = await authenticateSession(context, getBearerToken(request));
    await enforceWriteLimit(context.userWriteLimiter, caller.userId, request);
    return caller;
  },
};

export const requireServerAdmin: AccessRule<UserCaller> = {
  name: 'server_admin',
  async resolveCaller(context, request) {
    const caller = await requireUser.resolveCaller(context, request);
    if (!caller.isServerAdmin) throw new ApiError('forbidden', 'This requires a server admin');
    return caller;
  },
};
