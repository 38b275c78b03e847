import { infiniteQueryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import type { Ecosystem } from './ecosystems';

export type AuditEntry = Schemas['AuditEntry'];
export type EcosystemChanges = Partial<Pick<Ecosystem, 'name' | 'autoEscalationSeconds'>>;

export function getAuditLogQuery(ecosystemId: string) {
  return infiniteQueryOptions({
    queryKey: ['auditLog', ecosystemId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/ecosystems/{id}/audit-entries', {
        path: { id: ecosystemId },
        query: { cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function updateEcosystem(ecosystemId: string, changes: EcosystemChanges) {
  return api.patch('/ecosystems/{id}', { path: { id: ecosystemId }, body: changes });
}
