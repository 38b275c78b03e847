import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '../../api/messages';
import type { QueuedMessage } from '../../stores/sendQueueStore';
import { isOwnMessage } from './isOwnMessage';
import { startsAfter } from './timeline';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** `wide` is the full-width layout without a bubble, for bots and for anything with a card. */
export type MessageLayout = 'own' | 'other' | 'wide' | 'alarm';

export interface MessageRow {
  kind: 'message';
  key: string;
  message: Message;
  layout: MessageLayout;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  hasNewReplies: boolean;
}

export type StreamRow =
  | MessageRow
  | { kind: 'queued'; key: string; queued: QueuedMessage }
  | { kind: 'day'; key: string; time: string }
  | { kind: 'unread'; key: string };

export interface StreamInput {
  /** Oldest first. */
  messages: readonly Message[];
  queuedMessages: readonly QueuedMessage[];
  userId: string;
  /** The new-messages line precedes the first message from someone else after this time. */
  unreadAfter: string | null;
  hasOlder: boolean;
}

function getLayout(message: Message, userId: string): MessageLayout {
  if (message.alarmId) return 'alarm';
  if (message.senderType === 'bot' || message.cardId) return 'wide';
  return isOwnMessage(message, userId) ? 'own' : 'other';
}

function continuesGroup(previous: MessageRow, message: Message, layout: MessageLayout): boolean {
  return (
    previous.layout === layout &&
    layout !== 'alarm' &&
    previous.message.senderId === message.senderId &&
    Date.parse(message.createdAt) - Date.parse(previous.message.createdAt) <= MAX_GROUP_GAP_MS
  );
}

function findFirstUnreadIndex({ messages, userId, unreadAfter, hasOlder }: StreamInput): number {
  if (unreadAfter === null || startsAfter({ messages, hasOlder }, unreadAfter)) return -1;
  return messages.findIndex((message) => message.createdAt > unreadAfter && !isOwnMessage(message, userId));
}

/** Builds the rows of a message stream. A queued message and its sent form have the same key. */
export function buildStreamRows(input: StreamInput): StreamRow[] {
  const { messages, queuedMessages, userId, unreadAfter, hasOlder } = input;
  const firstUnreadIndex = findFirstUnreadIndex(input);
  const rows: StreamRow[] = [];

  messages.forEach((message, index) => {
    const previousTime = messages[index - 1]?.createdAt;
    // Above the oldest loaded message the day may continue, and the list anchors its position on that row.
    if (previousTime ? !isSameDay(previousTime, message.createdAt) : !hasOlder) {
      rows.push({ kind: 'day', key: `day:${message.id}`, time: message.createdAt });
    }
    if (index === firstUnreadIndex) rows.push({ kind: 'unread', key: 'unread' });

    const layout = getLayout(message, userId);
    const previous = rows.at(-1);
    const isContinuation = previous?.kind === 'message' && continuesGroup(previous, message, layout);
    if (isContinuation) previous.isGroupEnd = false;
    const key = isOwnMessage(message, userId) ? `own:${message.clientId}` : message.id;
    const hasNewReplies = unreadAfter !== null && (message.lastReplyAt ?? '') > unreadAfter;
    rows.push({
      kind: 'message',
      key,
      message,
      layout,
      isGroupStart: !isContinuation,
      isGroupEnd: true,
      hasNewReplies,
    });
  });

  const sentKeys = new Set(rows.map((row) => row.key));
  const queuedRows = queuedMessages
    .map((queued): StreamRow => ({ kind: 'queued', key: `own:${queued.clientId}`, queued }))
    .filter((row) => !sentKeys.has(row.key));
  return [...rows, ...queuedRows];
}
