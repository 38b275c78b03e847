import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { generateSecret, hashSecret, SESSION_TOKEN_PREFIX } from '../../secrets.js';
import { getSessionExpiryCutoff, type UserCaller } from './authentication.js';
import { verifyPassword } from './passwords.js';
import { findAccount, getUser, updateUser } from './queries.js';
import type { LoginRequest, SignInResponse, UpdateUserRequest, User } from './schemas.js';
import { deleteSession, deleteSessionsUnusedSince, insertSession } from './session-queries.js';
import { limitFailedAttempts } from './sign-in-limits.js';

export async function createSession(
  database: Queryable,
  userId: string,
  deviceName?: string,
): Promise<SignInResponse> {
  const token = generateSecret(SESSION_TOKEN_PREFIX);
  await insertSession(database, { userId, tokenHash: hashSecret(token), deviceName });
  return { token, user: await getUser(database, userId) };
}

export async function signIn(
  context: ServerContext,
  { userId, password, deviceName }: LoginRequest,
  ipAddress: string,
): Promise<SignInResponse> {
  const account = await findAccount(context.database, userId);
  const isPasswordValid = await limitFailedAttempts(context.signInLimiters, { userId, ipAddress }, () =>
    verifyPassword(account?.passwordHash, password),
  );
  if (!isPasswordValid) throw new ApiError('sign_in_failed', 'userId or password is wrong');
  return createSession(context.database, userId, deviceName);
}

export function signOut(context: ServerContext, caller: UserCaller): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await deleteSession(transaction, caller.sessionId);
    publishAccessChange(transaction, [caller.userId]);
  });
}

export function deleteExpiredSessions(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    publishAccessChange(transaction, await deleteSessionsUnusedSince(transaction, getSessionExpiryCutoff()));
  });
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  await updateUser(context.database, userId, changes);
  return getUser(context.database, userId);
}
