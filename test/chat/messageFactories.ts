import type { Media } from '../../src/api/media';
import type { Message, MessageCommand } from '../../src/api/messages';
import type { QueuedMessage } from '../../src/stores/sendQueueStore';
import { CREATED_AT, ECOSYSTEM_ID, USER_ID } from '../support/factories';

export const CONVERSATION_ID = 'conversation-1';
export const FROM_USER = { senderId: USER_ID, senderName: 'Maya Okafor' };
export const FROM_BOT = { senderType: 'bot', senderId: 'bot-1', senderName: 'Press-07' } as const;

export const EMPTY_MESSAGE_PAGE = { items: [], olderCursor: null, newerCursor: null };

export function getMessageTime(number: number): string {
  return new Date(Date.parse(CREATED_AT) + number * 1_000).toISOString();
}

/** `number` gives the message its IDs, body and position. */
export function createMessage(number: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${number}`,
    conversationId: CONVERSATION_ID,
    senderType: 'user',
    senderId: 'j.weber',
    senderName: 'Jonas Weber',
    clientId: `client-${number}`,
    body: `Message ${number}`,
    attachments: [],
    mentions: [],
    commands: [],
    cardId: null,
    cardTitle: null,
    alarmId: null,
    parentId: null,
    quote: null,
    replyCount: 0,
    lastReplyAt: null,
    pinned: false,
    revision: 1,
    createdAt: getMessageTime(number),
    ...overrides,
  };
}

export function createMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => createMessage(index + 1));
}

export function createCommand(overrides: Partial<MessageCommand> = {}): MessageCommand {
  return {
    id: 'command-1',
    botId: 'bot-1',
    botName: 'Press-07',
    status: 'sent',
    failureReason: null,
    wasDelivered: false,
    // No test runs long enough to pass this deadline.
    expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
    ...overrides,
  };
}

export function createMedia(id: string): Media {
  return {
    id,
    url: `/media/${id}`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    mime: 'image/jpeg',
    width: 800,
    height: 600,
  };
}

export function createQueuedMessage(overrides: Partial<QueuedMessage> = {}): QueuedMessage {
  return {
    clientId: 'queued-1',
    sequence: 1,
    ecosystemId: ECOSYSTEM_ID,
    conversationId: CONVERSATION_ID,
    threadId: null,
    quote: null,
    body: 'Queued',
    attachments: [],
    isCommand: false,
    deadlineMs: 0,
    state: 'waiting',
    error: null,
    ...overrides,
  };
}
