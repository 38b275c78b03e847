import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { recordAuditEntry } from '../audit/service.js';
import { listUserMemberships } from '../ecosystems/member-queries.js';
import type { UserCaller } from './authentication.js';
import { replaceInviteCode } from './invites.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { findAccount, lockAccount, updatePasswordHash } from './queries.js';
import type { ChangePasswordRequest, PasswordReset } from './schemas.js';
import { deleteUserSessions } from './session-queries.js';
import { clearFailedAttempts, limitFailedAttempts } from './sign-in-limits.js';

/** Ends every sign-in of the caller except the one that makes the change. */
export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: UserCaller,
  { currentPassword, newPassword }: ChangePasswordRequest,
  ipAddress: string,
): Promise<void> {
  const incorrectPasswordError = new ApiError('password_incorrect', 'currentPassword is wrong');
  const account = await findAccount(context.database, userId);
  const isPasswordValid = await limitFailedAttempts(context.signInLimiters, { userId, ipAddress }, () =>
    verifyPassword(account?.passwordHash, currentPassword),
  );
  if (!isPasswordValid) throw incorrectPasswordError;

  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async (transaction) => {
    const current = await lockAccount(transaction, userId);
    if (current?.passwordHash !== account?.passwordHash) throw incorrectPasswordError;
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteUserSessions(transaction, userId, sessionId);
    publishAccessChange(transaction, [userId]);
  });
}

/**
 * Replaces the account's password or unused invite code with a new invite code, and ends its sign-ins.
 * `actorId` is the server admin, or null for the server command.
 */
export async function resetPassword(
  context: ServerContext,
  userId: string,
  actorId: string | null,
): Promise<PasswordReset> {
  // Otherwise an unattended phone would be enough to take a server admin's account.
  if (userId === actorId) throw new ApiError('own_account', 'userId is the caller; use POST /me/password');

  const reset = await runTransaction(context, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (!account) throw new ApiError('account_not_found', `userId ${JSON.stringify(userId)} has no account`);

    const inviteCode = await replaceInviteCode(transaction, userId);
    await deleteUserSessions(transaction, userId, null);
    const action = account.activatedAt ? 'password_reset' : 'invite_reissued';
    for (const { ecosystemId } of await listUserMemberships(transaction, userId)) {
      await recordAuditEntry(transaction, { ecosystemId, userId: actorId }, action, account.displayName);
    }
    publishAccessChange(transaction, [userId]);
    return { userId, displayName: account.displayName, inviteCode };
  });
  context.logger.info({ userId, actorId }, 'Password reset');
  await clearFailedAttempts(context.signInLimiters, userId);
  return reset;
}
