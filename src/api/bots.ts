import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { MEMORY_ONLY } from './queryClient';

export type Bot = Schemas['Bot'];
export type BotActivity = Schemas['BotActivity'];
export type BotConversation = Schemas['BotConversation'];
export type BotDiagnostics = Schemas['BotDiagnostics'];
export type BotWithSecret = Schemas['BotWithSecret'];
export type BotFields = Pick<Bot, 'name' | 'description'>;
export type GracePeriodHours = 0 | 24;

export const MAX_BOT_NAME_LENGTH = 60;
export const MAX_BOT_DESCRIPTION_LENGTH = 200;

export function getBotsQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['bots', ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/bots', { path: { id: ecosystemId }, signal })).items,
  });
}

export function getBotDiagnosticsQuery(botId: string) {
  return queryOptions({
    queryKey: ['botDiagnostics', botId],
    queryFn: ({ signal }) => api.get('/bots/{id}/diagnostics', { path: { id: botId }, signal }),
    ...MEMORY_ONLY,
  });
}

/** The result holds the secret: keep it in component state, never in a cache or a route. */
export function registerBot(ecosystemId: string, fields: BotFields) {
  return api.post('/ecosystems/{id}/bots', { path: { id: ecosystemId }, body: fields });
}

/** The result holds the secret: keep it in component state, never in a cache or a route. */
export function rotateBotSecret(botId: string, gracePeriodHours: GracePeriodHours) {
  return api.post('/bots/{id}/rotate-secret', { path: { id: botId }, body: { gracePeriodHours } });
}

export function updateBot(botId: string, changes: Partial<BotFields & Pick<Bot, 'heartbeatTimeoutSeconds'>>) {
  return api.patch('/bots/{id}', { path: { id: botId }, body: changes });
}

export function revokeBot(botId: string) {
  return api.post('/bots/{id}/revoke', { path: { id: botId } });
}
