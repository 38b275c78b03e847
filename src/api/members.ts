import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import type { Member, Role } from './ecosystems';
import { MEMORY_ONLY } from './queryClient';

export type MemberStatus = Schemas['MemberStatus'];
export type MemberChanges = Partial<Pick<Member, 'role' | 'profile'>>;
type MemberAddress = Pick<Member, 'ecosystemId' | 'userId'>;

export const MAX_PROFILE_LENGTH = 60;
/** Registering a phone sends no event. */
const STATUS_REFETCH_INTERVAL_MS = 30_000;

export interface InviteRequest {
  userId: string;
  role: Role;
  profile: string;
  displayName?: string;
}

/** A single-use code, and the account that it opens. */
export interface IssuedCode {
  userId: string;
  displayName: string;
  inviteCode: string;
}

export function getMemberStatusesQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['memberStatuses', ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/member-statuses', { path: { id: ecosystemId }, signal })).items,
    staleTime: 0,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
    ...MEMORY_ONLY,
  });
}

export function lookUpInvitee(ecosystemId: string, userId: string) {
  return api.get('/ecosystems/{id}/invitee', { path: { id: ecosystemId }, query: { userId } });
}

export function inviteMember(ecosystemId: string, request: InviteRequest) {
  return api.post('/ecosystems/{id}/members', { path: { id: ecosystemId }, body: request });
}

export function updateMember({ ecosystemId, userId }: MemberAddress, changes: MemberChanges) {
  return api.patch('/ecosystems/{id}/members/{userId}', { path: { id: ecosystemId, userId }, body: changes });
}

export function removeMember({ ecosystemId, userId }: MemberAddress) {
  return api.delete('/ecosystems/{id}/members/{userId}', { path: { id: ecosystemId, userId } });
}

export async function reissueInvite({ ecosystemId, userId, displayName }: Member): Promise<IssuedCode> {
  const { inviteCode } = await api.post('/ecosystems/{id}/members/{userId}/reissue-invite', {
    path: { id: ecosystemId, userId },
  });
  return { userId, displayName, inviteCode };
}

export function resetPassword(userId: string): Promise<IssuedCode> {
  return api.post('/users/{userId}/reset-password', { path: { userId } });
}
