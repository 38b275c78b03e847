import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { getSearchQuery, type Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { sortByActivity } from '../../utils/conversations/activity';
import { matchesSearch, splitSearchWords } from '../../utils/textSearch';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useConversations } from './useConversations';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_CONVERSATION_RESULTS = 20;

export type SearchRow =
  | { type: 'label'; id: 'conversations' | 'messages' }
  | { type: 'conversation'; id: string; conversation: Conversation }
  | { type: 'message'; id: string; conversation: Conversation; message: Message };

function buildRows(conversations: Conversation[], messages: Message[], searchText: string): SearchRow[] {
  const conversationRows = sortByActivity(
    conversations.filter(({ title }) => matchesSearch(title, searchText)),
  )
    .slice(0, MAX_CONVERSATION_RESULTS)
    .map((conversation): SearchRow => ({ type: 'conversation', id: conversation.id, conversation }));

  const conversationsById = new Map(conversations.map((conversation) => [conversation.id, conversation]));
  const messageRows = messages.flatMap((message): SearchRow[] => {
    const conversation = conversationsById.get(message.conversationId);
    return conversation ? [{ type: 'message', id: message.id, conversation, message }] : [];
  });

  const rows: SearchRow[] = [];
  if (conversationRows.length > 0) rows.push({ type: 'label', id: 'conversations' }, ...conversationRows);
  if (messageRows.length > 0) rows.push({ type: 'label', id: 'messages' }, ...messageRows);
  return rows;
}

/**
 * Titles are matched in the cached list, so they are found offline and stay live; messages come from the
 * server.
 */
export function useSearch(typedText: string) {
  const ecosystemId = useCurrentEcosystem().id;
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);

  const hasSearchWords = splitSearchWords(searchText).length > 0;
  const conversations = useConversations(ecosystemId);
  const results = useInfiniteQuery({
    ...getSearchQuery(ecosystemId, searchText),
    enabled: hasSearchWords,
    placeholderData: keepPreviousData,
  });

  const pages = results.data?.pages;
  const rows = useMemo(
    () => buildRows(conversations.data ?? [], pages?.flatMap((page) => page.messages) ?? [], searchText),
    [conversations.data, pages, searchText],
  );
  return { searchText, hasSearchWords, conversations, results, rows };
}
