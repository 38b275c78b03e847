import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { generateSecret, hashSecret, SESSION_TOKEN_PREFIX } from '../../secrets.js';
import { publishAccountChange } from '../ecosystems/events.js';
import { getSessionExpiryCutoff } from './authentication.js';
import { verifyPassword } from './passwords.js';
import { findAccount, getUser, lockAccount, updateUser } from './queries.js';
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
  const signInError = new ApiError('sign_in_failed', 'userId or password is wrong');
  if (!isPasswordValid) throw signInError;

  return runTransaction(context, async (transaction) => {
    // A password change or reset during the verification must also end this sign-in.
    const current = await lockAccount(transaction, userId);
    if (current?.passwordHash !== account?.passwordHash) throw signInError;
    return createSession(transaction, userId, deviceName);
  });
}

export function endSession(context: ServerContext, userId: string, sessionId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const isDeleted = await deleteSession(transaction, userId, sessionId);
    if (!isDeleted) throw createNotFoundError('Session', sessionId);
    publishAccessChange(transaction, [userId]);
  });
}

export function deleteExpiredSessions(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    publishAccessChange(transaction, await deleteSessionsUnusedSince(transaction, getSessionExpiryCutoff()));
  });
}

export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    await updateUser(transaction, userId, changes);
    if (changes.displayName !== undefined) await publishAccountChange(transaction, userId);
    return getUser(transaction, userId);
  });
}
