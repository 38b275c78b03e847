import type { Queryable } from '../../database/database.js';
import { createNotFoundError } from '../../http/errors.js';
import type { ConversationHeader } from '../conversations/access-queries.js';
import { findMessage } from './queries.js';
import type { Message, Quote } from './schemas.js';

const MAX_EXCERPT_LENGTH = 160;

function createQuote(message: Message): Quote {
  return {
    messageId: message.id,
    senderType: message.senderType,
    senderName: message.senderName,
    excerpt: [...(message.body || (message.cardTitle ?? ''))].slice(0, MAX_EXCERPT_LENGTH).join(''),
    attachment: message.attachments[0] ?? null,
    isAlarm: message.alarmId !== null,
  };
}

/**
 * In a chat, a reply quotes its target. In a topic it joins the target's thread, which stays one level deep:
 * a reply to a reply quotes that reply and has the post as its parent.
 */
export async function resolveReply(
  database: Queryable,
  conversation: Pick<ConversationHeader, 'id' | 'kind'>,
  targetId: string,
): Promise<Pick<Message, 'parentId' | 'quote'>> {
  const target = await findMessage(database, targetId);
  if (target?.conversationId !== conversation.id) throw createNotFoundError('parentId', targetId);
  if (conversation.kind === 'chat') return { parentId: target.id, quote: createQuote(target) };
  if (target.parentId) return { parentId: target.parentId, quote: createQuote(target) };
  return { parentId: target.id, quote: null };
}
