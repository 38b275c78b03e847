import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';

export type Ecosystem = Schemas['Ecosystem'];
export type Member = Schemas['Member'];
export type Role = Member['role'];

export const ECOSYSTEM_NAME_LENGTH = { minimum: 3, maximum: 60 } as const;

export function getEcosystemsQuery() {
  return queryOptions({
    queryKey: ['ecosystems'],
    queryFn: async ({ signal }) => (await api.get('/ecosystems', { signal })).items,
  });
}

export function getMembersQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['members', ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/members', { path: { id: ecosystemId }, signal })).items,
  });
}

export function createEcosystem(name: string) {
  return api.post('/ecosystems', { body: { name } });
}
