import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getEcosystemsQuery } from '../../api/ecosystems';
import { getAuditLogQuery, updateEcosystem, type EcosystemChanges } from '../../api/ecosystemSettings';
import { flattenPages } from '../../api/pagination';
import { cacheEcosystemSettings } from '../../sync/membersSync';

export async function saveEcosystemSettings(ecosystemId: string, changes: EcosystemChanges): Promise<void> {
  cacheEcosystemSettings(await updateEcosystem(ecosystemId, changes));
}

export function useAutoEscalationSeconds(ecosystemId: string): number | null {
  const { data: ecosystems } = useQuery(getEcosystemsQuery());
  return ecosystems?.find(({ id }) => id === ecosystemId)?.autoEscalationSeconds ?? null;
}

export function useAuditLog(ecosystemId: string) {
  return useInfiniteQuery({
    ...getAuditLogQuery(ecosystemId),
    select: flattenPages,
  });
}
