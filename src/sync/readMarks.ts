import AsyncStorage from '@react-native-async-storage/async-storage';

import { isRetryableError } from '../api/apiError';
import { markConversationRead, type Conversation } from '../api/conversations';
import { runInBackground } from '../services/reportError';
import { isConnected } from '../stores/connectionStore';
import { getSession, type Session } from '../stores/sessionStore';
import { getUserStorageKey } from '../stores/userStorageKey';
import { getRetryDelayMs } from '../utils/retryDelay';
import {
  cacheConversation,
  findCachedConversation,
  getLastMessageTime,
  updateCachedConversation,
} from './conversationCache';
import { markCountsOutdated } from './ecosystemsSync';

const STORAGE_NAME = 'readMarks';

/** The newest mark per conversation ID that the server has not confirmed. */
let unsentMarks = new Map<string, string>();
const sendingConversationIds = new Set<string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failureCount = 0;

function storeUnsentMarks(): void {
  const session = getSession();
  if (!session) return;
  const json = JSON.stringify([...unsentMarks]);
  runInBackground(AsyncStorage.setItem(getUserStorageKey(session, STORAGE_NAME), json), 'Storing read marks');
}

/** Without a connection, the catch-up after the next one sends the marks instead. */
function scheduleRetry(error: unknown): void {
  clearTimeout(retryTimer);
  if (!isConnected()) return;
  const sendAgain = () => runInBackground(sendUnsentReadMarks(), 'Sending read marks again');
  retryTimer = setTimeout(sendAgain, getRetryDelayMs(failureCount++, error));
}

/** Keeps one request in flight per conversation, so a busy chat sends only its newest mark. */
async function sendReadMarks(conversationId: string): Promise<void> {
  if (sendingConversationIds.has(conversationId)) return;
  sendingConversationIds.add(conversationId);
  try {
    for (let mark = unsentMarks.get(conversationId); mark; mark = unsentMarks.get(conversationId)) {
      const conversation = await markConversationRead(conversationId, mark);
      if (findCachedConversation(conversation)) cacheConversation(conversation);
      if (unsentMarks.get(conversationId) === mark) unsentMarks.delete(conversationId);
      markCountsOutdated();
      failureCount = 0;
    }
  } catch (error) {
    if (isRetryableError(error)) scheduleRetry(error);
    else unsentMarks.delete(conversationId);
    throw error;
  } finally {
    sendingConversationIds.delete(conversationId);
    storeUnsentMarks();
  }
}

/** Reading up to the last message clears the count at once. Any other count comes from the server. */
export function advanceReadMark(conversation: Conversation, lastReadAt: string): void {
  const unsentMark = unsentMarks.get(conversation.id) ?? '';
  if (lastReadAt <= conversation.lastReadAt || lastReadAt <= unsentMark) return;

  updateCachedConversation(conversation, (cached) =>
    lastReadAt > cached.lastReadAt && lastReadAt >= getLastMessageTime(cached)
      ? { ...cached, lastReadAt, unreadCount: 0 }
      : cached,
  );
  unsentMarks.set(conversation.id, lastReadAt);
  storeUnsentMarks();
  runInBackground(sendReadMarks(conversation.id), 'Sending a read mark');
}

export function sendUnsentReadMarks() {
  return Promise.all([...unsentMarks.keys()].map(sendReadMarks));
}

export async function loadUnsentReadMarks(session: Session): Promise<void> {
  const json = await AsyncStorage.getItem(getUserStorageKey(session, STORAGE_NAME));
  const entries: [string, string][] = JSON.parse(json ?? '[]');
  unsentMarks = new Map(entries);
  failureCount = 0;
}

export async function deleteUnsentReadMarks(session: Session): Promise<void> {
  clearTimeout(retryTimer);
  unsentMarks.clear();
  await AsyncStorage.removeItem(getUserStorageKey(session, STORAGE_NAME));
}
