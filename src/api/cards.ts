import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { MEMORY_ONLY } from './queryClient';

export type Card = Schemas['Card'];
export type CardWithAccess = Schemas['CardWithAccess'];
export type CardField = Schemas['CardField'];
export type CardFieldDefinition = Schemas['CardFieldDefinition'];
export type AlarmRule = Schemas['AlarmRule'];
export type CardActionDefinition = Schemas['CardActionDefinition'];
export type CardAction = Schemas['CardAction'];
export type FieldHistory = Schemas['FieldHistory'];
export type HistoryRange = Schemas['HistoryRange'];

const SHORT_REFRESH_INTERVAL_MS = 15_000;
const LONG_REFRESH_INTERVAL_MS = 60_000;

export function getCardQuery(cardId: string) {
  return queryOptions({
    queryKey: ['card', cardId],
    queryFn: ({ signal }) => api.get('/cards/{id}', { path: { id: cardId }, signal }),
  });
}

export function getCardActionsQuery(cardId: string) {
  return queryOptions({
    queryKey: ['cardActions', cardId],
    queryFn: async ({ signal }) =>
      (await api.get('/cards/{id}/actions', { path: { id: cardId }, signal })).items,
  });
}

export function getSparklinesQuery(cardId: string) {
  return queryOptions({
    queryKey: ['sparklines', cardId],
    queryFn: async ({ signal }) =>
      (await api.get('/cards/{id}/sparklines', { path: { id: cardId }, signal })).items,
    refetchInterval: LONG_REFRESH_INTERVAL_MS,
  });
}

export interface HistoryWindow {
  fieldKey: string;
  range: HistoryRange;
  /** Centers the window on this time. Without it the window ends now. */
  around?: string;
}

export function getFieldHistoryQuery(cardId: string, window: HistoryWindow) {
  return queryOptions({
    queryKey: ['fieldHistory', cardId, window],
    queryFn: ({ signal }) => api.get('/cards/{id}/history', { path: { id: cardId }, query: window, signal }),
    refetchInterval: window.range === '1h' ? SHORT_REFRESH_INTERVAL_MS : LONG_REFRESH_INTERVAL_MS,
    ...MEMORY_ONLY,
  });
}

export interface CardActionRequest {
  actionId: string;
  clientId: string;
  input: CardAction['input'];
  expiresAt: string;
}

export function postCardAction(cardId: string, body: CardActionRequest) {
  return api.post('/cards/{id}/actions', { path: { id: cardId }, body });
}
