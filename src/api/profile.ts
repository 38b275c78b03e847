import { queryOptions } from '@tanstack/react-query';

import type { User } from './accounts';
import { api, type Schemas } from './client';

export type DeviceSession = Schemas['DeviceSession'];

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export function getDeviceSessionsQuery() {
  return queryOptions({
    queryKey: ['deviceSessions'],
    queryFn: async ({ signal }) => (await api.get('/me/sessions', { signal })).items,
    staleTime: 0,
  });
}

export function getServerInfoQuery() {
  return queryOptions({
    queryKey: ['serverInfo'],
    queryFn: ({ signal }) => api.get('/server', { signal }),
  });
}

export function updateProfile(changes: Partial<Pick<User, 'displayName' | 'locale'>>) {
  return api.patch('/me', { body: changes });
}

export function changePassword(change: PasswordChange) {
  return api.post('/me/password', { body: change });
}

export function endDeviceSession(sessionId: string) {
  return api.delete('/me/sessions/{id}', { path: { id: sessionId } });
}
