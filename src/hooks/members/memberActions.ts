import type { Member } from '../../api/ecosystems';
import {
  inviteMember,
  reissueInvite,
  removeMember,
  resetPassword,
  updateMember,
  type InviteRequest,
  type IssuedCode,
  type MemberChanges,
} from '../../api/members';
import { cacheMembership } from '../../sync/ecosystemsSync';
import { refreshAdminData } from '../../sync/membersSync';

export async function addMember(ecosystemId: string, request: InviteRequest) {
  const invitation = await inviteMember(ecosystemId, request);
  cacheMembership({ ...invitation.member, isRemoved: false });
  return invitation;
}

export async function saveMember(member: Member, changes: MemberChanges): Promise<void> {
  cacheMembership({ ...(await updateMember(member, changes)), isRemoved: false });
}

export async function deleteMembership(member: Member): Promise<void> {
  cacheMembership({ ...(await removeMember(member)), isRemoved: true });
}

/** Replaces a pending member's invite code, or an activated member's password. */
export async function issueNewCode(member: Member): Promise<IssuedCode> {
  const code = await (member.isInvitePending ? reissueInvite(member) : resetPassword(member.userId));
  refreshAdminData(member.ecosystemId);
  return code;
}
