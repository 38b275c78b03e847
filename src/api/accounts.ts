import { modelName } from 'expo-device';

import { api, type Schemas } from './client';
import type { RequestTarget } from './http';

export type User = Schemas['User'];

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_USER_ID_LENGTH = 120;

interface Credentials {
  serverAddress: string;
  userId: string;
  password: string;
}

interface InviteAcceptance extends Credentials {
  inviteCode: string;
  displayName?: string;
}

const device = { deviceName: modelName || undefined };

export function requestSignIn({ serverAddress, ...credentials }: Credentials) {
  return api.post('/auth/login', { target: { serverAddress }, body: { ...credentials, ...device } });
}

export function acceptInvite({ serverAddress, ...acceptance }: InviteAcceptance) {
  return api.post('/auth/accept-invite', { target: { serverAddress }, body: { ...acceptance, ...device } });
}

export function revokeToken(target: RequestTarget) {
  return api.post('/auth/logout', { target });
}

export function fetchCurrentUser() {
  return api.get('/me');
}
