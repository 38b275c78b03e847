import type { Member } from '../../api/ecosystems';
import type { MemberStatus } from '../../api/members';

/** `unknown`: the status has not loaded, or the server has no push provider. */
export type MemberState =
  'invited' | 'passwordReset' | 'codeExpired' | 'unreachable' | 'reachable' | 'unknown';

interface StateContext {
  nowMs: number;
  /** False on a server without push credentials, where reachability does not depend on the phone. */
  hasPushProvider: boolean;
}

export function getMemberState(
  member: Member,
  status: MemberStatus | undefined,
  { nowMs, hasPushProvider }: StateContext,
): MemberState {
  if (status?.inviteExpiresAt && Date.parse(status.inviteExpiresAt) <= nowMs) return 'codeExpired';
  if (member.isInvitePending) return 'invited';
  if (status?.inviteExpiresAt) return 'passwordReset';
  if (!status || !hasPushProvider) return 'unknown';
  return status.isReachable ? 'reachable' : 'unreachable';
}
