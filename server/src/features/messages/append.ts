import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getConversationRoom } from '../../realtime/rooms.js';
import type { ConversationHeader } from '../conversations/access-queries.js';
import { messageNewEvent, messageUpdateEvent } from './events.js';
import { insertMessage, insertMessageWithEvent, type NewMessage } from './insert-queries.js';
import { incrementReplyCount, type MessageSender } from './queries.js';
import type { Message } from './schemas.js';

type Destination = Pick<ConversationHeader, 'id' | 'ecosystemId' | 'isOpen'> &
  Partial<Pick<ConversationHeader, 'kind'>>;

export interface MessageContent extends Partial<
  Pick<Message, 'clientId' | 'attachments' | 'mentions' | 'commands' | 'alarmId' | 'parentId' | 'quote'>
> {
  sender: MessageSender;
  body: string;
  card?: { id: string; title: string };
}

function buildMessage(conversationId: string, content: MessageContent): NewMessage {
  const id = randomUUID();
  return {
    id,
    conversationId,
    senderType: content.sender.type,
    senderId: content.sender.id,
    senderName: content.sender.name,
    clientId: content.clientId ?? id,
    body: content.body,
    attachments: content.attachments ?? [],
    mentions: content.mentions ?? [],
    commands: content.commands ?? [],
    cardId: content.card?.id ?? null,
    cardTitle: content.card?.title ?? null,
    alarmId: content.alarmId ?? null,
    parentId: content.parentId ?? null,
    quote: content.quote ?? null,
    replyCount: 0,
    lastReplyAt: null,
    pinned: false,
    revision: 1,
  };
}

/**
 * Stores a message and publishes `message:new`. The caller has authorized the sender. In a topic, `parentId`
 * must name a post, whose reply count is updated.
 */
export async function appendMessage(
  transaction: Transaction,
  conversation: Destination,
  content: MessageContent,
): Promise<Message> {
  const rooms = [getConversationRoom(conversation)];
  const message = await insertMessage(transaction, buildMessage(conversation.id, content));
  publishEvent(transaction, messageNewEvent, message, rooms);
  if (conversation.kind === 'topic' && message.parentId) {
    const post = await incrementReplyCount(transaction, message.parentId, message.createdAt);
    publishEvent(transaction, messageUpdateEvent, post, rooms);
  }
  return message;
}

/** Stores and publishes a plain text message in one database round trip, where a transaction takes four. */
export async function commitTextMessage(
  context: ServerContext,
  conversation: Destination,
  content: Pick<MessageContent, 'sender' | 'body' | 'clientId'>,
): Promise<Message> {
  const event = { name: messageNewEvent.name, rooms: [getConversationRoom(conversation)] };
  const message = await insertMessageWithEvent(
    context.database,
    buildMessage(conversation.id, content),
    event,
  );
  context.outboxNotifier.notifyCommit();
  return message;
}
