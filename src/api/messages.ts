import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import type { operations } from './generated/schema';

export type Message = Schemas['Message'];
export type MessageCommand = Schemas['MessageCommand'];
export type Mention = Schemas['Mention'];
export type Quote = Schemas['Quote'];
export type MessagePageQuery = NonNullable<operations['listMessages']['parameters']['query']>;
export type SendMessageRequest = operations['sendMessage']['requestBody']['content']['application/json'];

export const MAX_BODY_LENGTH = 4000;
export const MAX_ATTACHMENT_COUNT = 10;

export function getMessageQuery(messageId: string) {
  return queryOptions({
    queryKey: ['message', messageId],
    queryFn: ({ signal }) => api.get('/messages/{id}', { path: { id: messageId }, signal }),
  });
}

export function fetchMessagePage(conversationId: string, query: MessagePageQuery, signal?: AbortSignal) {
  return api.get('/conversations/{id}/messages', { path: { id: conversationId }, query, signal });
}

export function postMessage(request: SendMessageRequest, signal: AbortSignal) {
  return api.post('/messages', { body: request, signal });
}

export function setMessagePinned(messageId: string, pinned: boolean) {
  return api.patch('/messages/{id}', { path: { id: messageId }, body: { pinned } });
}
