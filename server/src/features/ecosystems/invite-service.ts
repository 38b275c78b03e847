import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { createInvitedAccount, replaceInviteCode } from '../accounts/invites.js';
import { findAccount, lockAccount } from '../accounts/queries.js';
import { clearFailedAttempts } from '../accounts/sign-in-limits.js';
import { recordAuditEntry } from '../audit/service.js';
import { restoreDirectChats } from '../conversations/member-service.js';
import type { MemberCaller } from './access.js';
import { publishMembershipUpdate } from './events.js';
import { findMember, insertMembership } from './member-queries.js';
import { getMember } from './member-service.js';
import { lockEcosystem } from './queries.js';
import type { Invitation, Invitee, InviteMemberRequest } from './schemas.js';

/** Throws if `userId` cannot be invited to the ecosystem. */
export async function lookUpInvitee(
  database: Queryable,
  ecosystemId: string,
  userId: string,
): Promise<Invitee> {
  if (await findMember(database, ecosystemId, userId)) {
    throw new ApiError('already_member', `userId ${JSON.stringify(userId)} is already a member`);
  }
  const account = await findAccount(database, userId);
  // Whoever can reissue a code can take the account, so a pending account stays in one ecosystem.
  if (account && !account.activatedAt) {
    throw new ApiError('invite_pending_elsewhere', `userId ${JSON.stringify(userId)} has a pending invite`);
  }
  return { userId, displayName: account?.displayName ?? null };
}

export function inviteMember(
  context: ServerContext,
  caller: MemberCaller,
  { userId, role, profile, displayName = userId }: InviteMemberRequest,
): Promise<Invitation> {
  const { ecosystemId } = caller;
  return runTransaction(context, async (transaction) => {
    await lockEcosystem(transaction, ecosystemId);
    const invitee = await lookUpInvitee(transaction, ecosystemId, userId);

    const inviteCode =
      invitee.displayName === null
        ? await createInvitedAccount(transaction, { userId, displayName, isServerAdmin: false })
        : null;
    await insertMembership(transaction, { ecosystemId, userId, role, profile: profile || null });
    await restoreDirectChats(transaction, ecosystemId, userId);
    const member = await getMember(transaction, ecosystemId, userId);
    await recordAuditEntry(transaction, caller, 'member_invited', member.displayName, { role });
    publishMembershipUpdate(transaction, member);
    return { member, inviteCode };
  });
}

export async function reissueInvite(context: ServerContext, caller: MemberCaller, userId: string) {
  const inviteCode = await runTransaction(context, async (transaction) => {
    // The lock keeps the account from being activated between the check and the new code.
    await lockAccount(transaction, userId);
    const member = await getMember(transaction, caller.ecosystemId, userId);
    if (!member.isInvitePending) {
      throw new ApiError('account_activated', `userId ${JSON.stringify(userId)} is already activated`);
    }
    await recordAuditEntry(transaction, caller, 'invite_reissued', member.displayName);
    return replaceInviteCode(transaction, userId);
  });
  await clearFailedAttempts(context.signInLimiters, userId);
  return { inviteCode };
}
