import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { revokeInvite } from '../accounts/invites.js';
import { recordAuditEntry } from '../audit/service.js';
import { listReachableUserIds } from '../push/devices.js';
import { releaseMemberRuns } from '../workflows/assignment.js';
import type { MemberCaller } from './access.js';
import { publishMembershipUpdate } from './events.js';
import {
  deleteMembership,
  findMember,
  hasOtherActiveAdmin,
  listInviteExpiries,
  updateMembership,
} from './member-queries.js';
import { lockEcosystem } from './queries.js';
import type { Member, MemberStatus, UpdateMemberRequest } from './schemas.js';

export async function getMember(transaction: Transaction, ecosystemId: string, userId: string) {
  const member = await findMember(transaction, ecosystemId, userId);
  if (!member) throw createNotFoundError('Member', userId);
  return member;
}

async function assertAnotherAdminRemains(transaction: Transaction, member: Member): Promise<void> {
  if (
    member.role === 'admin' &&
    !(await hasOtherActiveAdmin(transaction, member.ecosystemId, member.userId))
  ) {
    throw new ApiError('last_admin', 'An ecosystem needs at least one admin');
  }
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
    await releaseMemberRuns(transaction, caller.ecosystemId, userId);
    await revokeInvite(transaction, userId);
    await recordAuditEntry(transaction, caller, 'member_removed', member.displayName);
    publishMembershipUpdate(transaction, member, { isRemoved: true });
    return member;
  });
}

export async function listMemberStatuses(
  context: ServerContext,
  ecosystemId: string,
): Promise<MemberStatus[]> {
  const [members, reachableUserIds] = await Promise.all([
    listInviteExpiries(context.database, ecosystemId),
    listReachableUserIds(context, ecosystemId),
  ]);
  return members.map((member) => ({ ...member, isReachable: reachableUserIds.has(member.userId) }));
}
