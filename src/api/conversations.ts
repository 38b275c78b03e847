import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { MEMORY_ONLY } from './queryClient';

export type Conversation = Schemas['Conversation'];
export type ConversationUpdate = Schemas['ConversationUpdate'];
export type ConversationKind = Conversation['kind'];
export type ConversationMember = Schemas['ConversationMember'];

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_SEARCH_LENGTH = 100;

export interface MemberSelection {
  memberIds?: string[];
  botIds?: string[];
}

export interface NewConversation extends MemberSelection {
  kind: ConversationKind;
  /** Omitted for a direct chat. */
  title?: string;
  description?: string;
  isOpen?: boolean;
}

export type ConversationChanges = Partial<Pick<Conversation, 'title' | 'description' | 'archived'>>;

export const CONVERSATION_LISTS_KEY = ['conversations'];
export const CONVERSATION_MEMBERS_KEY = ['conversationMembers'];

export function getConversationsQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: [...CONVERSATION_LISTS_KEY, ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/conversations', { path: { id: ecosystemId }, signal })).items,
  });
}

export function getConversationMembersQuery(conversationId: string) {
  return queryOptions({
    queryKey: [...CONVERSATION_MEMBERS_KEY, conversationId],
    queryFn: async ({ signal }) =>
      (await api.get('/conversations/{id}/members', { path: { id: conversationId }, signal })).items,
  });
}

export function getSearchQuery(ecosystemId: string, text: string) {
  return infiniteQueryOptions({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: ['search', ecosystemId, text],
    queryFn: ({ pageParam, signal }) =>
      api.get('/ecosystems/{id}/search', {
        path: { id: ecosystemId },
        query: { q: text, before: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function fetchConversation(id: string) {
  return api.get('/conversations/{id}', { path: { id } });
}

export function createConversation(ecosystemId: string, body: NewConversation) {
  return api.post('/ecosystems/{id}/conversations', { path: { id: ecosystemId }, body });
}

export function updateConversation(id: string, body: ConversationChanges) {
  return api.patch('/conversations/{id}', { path: { id }, body });
}

export function markConversationRead(id: string, lastReadAt: string) {
  return api.post('/conversations/{id}/read', { path: { id }, body: { lastReadAt } });
}

export function addConversationMembers(id: string, body: MemberSelection) {
  return api.post('/conversations/{id}/members', { path: { id }, body });
}

export function removeConversationMember(id: string, userId: string) {
  return api.delete('/conversations/{id}/members/{userId}', { path: { id, userId } });
}

export function removeConversationBot(id: string, botId: string) {
  return api.delete('/conversations/{id}/bots/{botId}', { path: { id, botId } });
}
