import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom, getUserRoom } from '../../realtime/rooms.js';
import { createInvitedAccount, withdrawInvite } from '../accounts/invites.js';
import { findAccount } from '../accounts/queries.js';
import { recordAuditEntry } from '../audit/service.js';
import type { MemberCaller } from './access.js';
import { membershipUpdateEvent } from './events.js';
import {
  deleteMembership,
  findMember,
  hasOtherActiveAdmin,
  insertMembership,
  updateMembership,
} from './member-queries.js';
import { lockEcosystem } from './queries.js';
import type { Invitation, InviteMemberRequest, Member, UpdateMemberRequest } from './schemas.js';

export async function getMember(transaction: Transaction, ecosystemId: string, userId: string) {
  const member = await findMember(transaction, ecosystemId, userId);
  if (!member) throw createNotFoundError('Member', userId);
  return member;
}

export function publishMembershipUpdate(
  transaction: Transaction,
  member: Member,
  { isRemoved = false } = {},
) {
  publishAccessChange(transaction, [member.userId]);
  publishEvent(transaction, membershipUpdateEvent, { ...member, isRemoved }, [
    getEcosystemRoom(member.ecosystemId),
    getUserRoom(member.userId),
  ]);
}

async function assertAnotherAdminRemains(transaction: Transaction, member: Member): Promise<void> {
  if (
    member.role === 'admin' &&
    !(await hasOtherActiveAdmin(transaction, member.ecosystemId, member.userId))
  ) {
    throw new ApiError('last_admin', 'An ecosystem needs at least one admin');
  }
}

export function inviteMember(
  context: ServerContext,
  caller: MemberCaller,
  { userId, role, profile, displayName = userId }: InviteMemberRequest,
): Promise<Invitation> {
  const { ecosystemId } = caller;
  return runTransaction(context, async (transaction) => {
    await lockEcosystem(transaction, ecosystemId);
    if (await findMember(transaction, ecosystemId, userId)) {
      throw new ApiError('already_member', `userId ${JSON.stringify(userId)} is already a member`);
    }
    const account = await findAccount(transaction, userId);
    // Whoever can reissue a code can take the account, so a pending account stays in one ecosystem.
    if (account && !account.activatedAt) {
      throw new ApiError('invite_pending_elsewhere', `userId ${JSON.stringify(userId)} has a pending invite`);
    }

    const inviteCode = account
      ? null
      : await createInvitedAccount(transaction, { userId, displayName, isServerAdmin: false });
    await insertMembership(transaction, { ecosystemId, userId, role, profile: profile || null });
    const member = await getMember(transaction, ecosystemId, userId);
    await recordAuditEntry(transaction, caller, 'member_invited', member.displayName, { role });
    publishMembershipUpdate(transaction, member);
    return { member, inviteCode };
  });
}

export function updateMember(
  context: ServerContext,
  caller: MemberCaller,
  userId: string,
  changes: UpdateMemberRequest,
): Promise<Member> {
  return runTransaction(context, async (transaction) => {
    await lockEcosystem(transaction, caller.ecosystemId);
    const previous = await getMember(transaction, caller.ecosystemId, userId);
    const role = changes.role ?? previous.role;
    const profile = changes.profile === undefined ? previous.profile : changes.profile || null;
    if (role !== 'admin') await assertAnotherAdminRemains(transaction, previous);

    const member = { ...previous, role, profile };
    await updateMembership(transaction, member);
    if (role !== previous.role) {
      await recordAuditEntry(transaction, caller, 'member_role_changed', member.displayName, { role });
    }
    if (profile !== previous.profile) {
      await recordAuditEntry(transaction, caller, 'member_profile_changed', member.displayName, { profile });
    }
    publishMembershipUpdate(transaction, member);
    return member;
  });
}

export function removeMember(context: ServerContext, caller: MemberCaller, userId: string): Promise<Member> {
  return runTransaction(context, async (transaction) => {
    await lockEcosystem(transaction, caller.ecosystemId);
    const member = await getMember(transaction, caller.ecosystemId, userId);
    await assertAnotherAdminRemains(transaction, member);

    await deleteMembership(transaction, caller.ecosystemId, userId);
    await withdrawInvite(transaction, userId);
    await recordAuditEntry(transaction, caller, 'member_removed', member.displayName);
    publishMembershipUpdate(transaction, member, { isRemoved: true });
    return member;
  });
}
