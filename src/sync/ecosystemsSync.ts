import { fetchCurrentUser } from '../api/accounts';
import { getEcosystemsQuery, getMembersQuery, type Ecosystem, type Member } from '../api/ecosystems';
import { queryClient } from '../api/queryClient';
import type { SocketEvents } from '../api/socket';
import { runInBackground } from '../services/reportError';
import { getSession, setCurrentUser } from '../stores/sessionStore';
import { upsertItem } from '../utils/upsertItem';
import type { AreaSync } from './areaSync';
import { updateCachedData } from './cacheUpdates';

type MembershipUpdate = SocketEvents['membership:update'];

async function refreshCurrentUser(): Promise<void> {
  setCurrentUser(await fetchCurrentUser());
}

export function cacheEcosystem(ecosystem: Ecosystem): void {
  updateCachedData(getEcosystemsQuery().queryKey, (ecosystems) =>
    upsertItem(ecosystems, ecosystem, ({ id }) => id === ecosystem.id),
  );
}

function applyToMembers(members: Member[], { isRemoved, ...member }: MembershipUpdate): Member[] {
  if (isRemoved) return members.filter(({ userId }) => userId !== member.userId);
  return upsertItem(members, member, ({ userId }) => userId === member.userId);
}

function applyToEcosystems(
  ecosystems: Ecosystem[],
  { ecosystemId, isRemoved, role, profile }: MembershipUpdate,
) {
  if (isRemoved) return ecosystems.filter(({ id }) => id !== ecosystemId);
  return ecosystems.map((cached) => (cached.id === ecosystemId ? { ...cached, role, profile } : cached));
}

/** Applies a `membership:update` event, or the result of inviting, changing or removing a member. */
export function cacheMembership(update: MembershipUpdate): void {
  updateCachedData(getMembersQuery(update.ecosystemId).queryKey, (members) =>
    applyToMembers(members, update),
  );
  if (update.userId !== getSession()?.user.id) return;

  updateCachedData(getEcosystemsQuery().queryKey, (ecosystems) => applyToEcosystems(ecosystems, update));
  // The user's own role decides what every other query returns.
  void queryClient.invalidateQueries();
  runInBackground(refreshCurrentUser(), 'Refreshing the current user');
}

// Only the picker shows these counts; it refetches while it is open and they are outdated.
export function markCountsOutdated(): void {
  void queryClient.invalidateQueries({ queryKey: getEcosystemsQuery().queryKey, refetchType: 'none' });
}

export const ecosystemsSync: AreaSync = {
  events: {
    'membership:update': cacheMembership,
    'message:new': markCountsOutdated,
    'alarm:new': markCountsOutdated,
    'alarm:update': markCountsOutdated,
  },
  catchUp: refreshCurrentUser,
};
