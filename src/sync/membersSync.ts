import { getEcosystemsQuery } from '../api/ecosystems';
import { getAuditLogQuery } from '../api/ecosystemSettings';
import { getMemberStatusesQuery } from '../api/members';
import { queryClient } from '../api/queryClient';
import type { SocketEvents } from '../api/socket';
import type { AreaSync } from './areaSync';
import { updateCachedData } from './cacheUpdates';

export function refreshAdminData(ecosystemId: string): void {
  void queryClient.invalidateQueries({ queryKey: getAuditLogQuery(ecosystemId).queryKey });
  void queryClient.invalidateQueries({ queryKey: getMemberStatusesQuery(ecosystemId).queryKey });
}

export function cacheEcosystemSettings({
  id,
  name,
  autoEscalationSeconds,
}: SocketEvents['ecosystem:update']): void {
  updateCachedData(getEcosystemsQuery().queryKey, (ecosystems) =>
    ecosystems.map((cached) => (cached.id === id ? { ...cached, name, autoEscalationSeconds } : cached)),
  );
  refreshAdminData(id);
}

export const membersSync: AreaSync = {
  events: {
    'ecosystem:update': cacheEcosystemSettings,
    'membership:update': ({ ecosystemId }) => refreshAdminData(ecosystemId),
  },
};
