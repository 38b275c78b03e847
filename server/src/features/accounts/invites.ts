import { randomInt } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { publishAccountChange } from '../ecosystems/events.js';
import { hashPassword, verifyPassword } from './passwords.js';
import {
  activateUser,
  deleteUserIfNotActivated,
  findAccount,
  insertInvitedUser,
  replaceCredentials,
} from './queries.js';
import type { AcceptInviteRequest, SignInResponse } from './schemas.js';
import { createSession } from './service.js';
import { limitFailedAttempts } from './sign-in-limits.js';

/** Leaves out characters that look alike: 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;
const INVITE_LIFETIME_MS = 72 * 3_600_000;

function normalizeInviteCode(code: string): string {
  return code.toUpperCase().replace(/[\s\p{Pd}]/gu, '');
}

async function generateInvite() {
  const generateGroup = () =>
    Array.from({ length: CODE_GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  const inviteCode = Array.from({ length: CODE_GROUP_COUNT }, generateGroup).join('-');
  return {
    inviteCode,
    inviteCodeHash: await hashPassword(normalizeInviteCode(inviteCode)),
    inviteExpiresAt: new Date(Date.now() + INVITE_LIFETIME_MS),
  };
}

/** Creates an account that is not yet activated and returns its single-use invite code. */
export async function createInvitedAccount(
  database: Queryable,
  account: { userId: string; displayName: string; isServerAdmin: boolean },
): Promise<string> {
  const { inviteCode, ...invite } = await generateInvite();
  if (!(await insertInvitedUser(database, { ...account, ...invite }))) {
    throw new ApiError('user_exists', `userId ${JSON.stringify(account.userId)} already has an account`);
  }
  return inviteCode;
}

/** Invalidates the account's password and earlier invite code, and returns a new single-use code. */
export async function replaceInviteCode(database: Queryable, userId: string): Promise<string> {
  const { inviteCode, ...invite } = await generateInvite();
  await replaceCredentials(database, userId, invite);
  return inviteCode;
}

export function createServerAdmin(context: ServerContext, admin: { userId: string; displayName: string }) {
  return createInvitedAccount(context.database, { ...admin, isServerAdmin: true });
}

export async function acceptInvite(
  context: ServerContext,
  { userId, inviteCode, password, displayName, deviceName }: AcceptInviteRequest,
  ipAddress: string,
): Promise<SignInResponse> {
  const invalidCodeError = new ApiError(
    'invite_code_invalid',
    'userId or inviteCode is wrong, used or expired',
  );
  const account = await findAccount(context.database, userId);
  const isInviteOpen = account?.inviteExpiresAt && Date.parse(account.inviteExpiresAt) > Date.now();
  const inviteCodeHash = isInviteOpen ? account.inviteCodeHash : null;

  const isCodeValid = await limitFailedAttempts(context.signInLimiters, { userId, ipAddress }, () =>
    verifyPassword(inviteCodeHash, normalizeInviteCode(inviteCode)),
  );
  if (!isCodeValid || !inviteCodeHash) throw invalidCodeError;

  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (transaction) => {
    const isActivated = await activateUser(transaction, {
      userId,
      inviteCodeHash,
      passwordHash,
      displayName,
    });
    if (!isActivated) throw invalidCodeError;
    await publishAccountChange(transaction, userId);
    return createSession(transaction, userId, deviceName);
  });
}

/** Deletes an account that was never activated, so that its invite code stops working. */
export function revokeInvite(database: Queryable, userId: string): Promise<void> {
  return deleteUserIfNotActivated(database, userId);
}
