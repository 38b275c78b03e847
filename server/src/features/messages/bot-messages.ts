import type { ServerContext } from '../../context.js';
import { recordBotActivity } from '../bots/activity.js';
import type { BotCaller } from '../bots/authentication.js';
import { getBotCard } from '../cards/access.js';
import { authorizeBotConversation } from '../conversations/access.js';
import { attachMedia } from '../media/attachment.js';
import { appendMessage, commitTextMessage } from './append.js';
import { resolveMentions } from './mentions.js';
import { notifyRecipients } from './notifications.js';
import type { MessageSender } from './queries.js';
import type { PostBotMessageRequest } from './request-schemas.js';
import type { Message } from './schemas.js';
import { deduplicateWrite, writeMessageOnce } from './write-once.js';

function isPlainText({ body, cardKey, attachmentIds }: PostBotMessageRequest): boolean {
  return !cardKey && attachmentIds.length === 0 && !body.includes('@');
}

async function storeBotMessage(
  context: ServerContext,
  bot: BotCaller,
  request: PostBotMessageRequest,
): Promise<Message> {
  const { conversationId = bot.conversationId, clientId, body, cardKey } = request;
  const { ecosystemId } = bot;
  const sender: MessageSender = { type: 'bot', id: bot.id, name: bot.name };
  const identity = { conversationId, sender, clientId };

  // A bot's own chat is always open and never archived, so it needs no lookup.
  if (conversationId === bot.conversationId && isPlainText(request)) {
    const ownChat = { id: conversationId, ecosystemId, isOpen: true };
    return deduplicateWrite(context, identity, () =>
      commitTextMessage(context, ownChat, { sender, clientId, body }),
    );
  }

  const conversation = await authorizeBotConversation(context.database, bot.id, conversationId);
  const mentions = await resolveMentions(context.database, conversationId, body);
  return writeMessageOnce(context, identity, async (transaction) => {
    const card = cardKey ? await getBotCard(transaction, bot.id, cardKey) : undefined;
    const attachments = await attachMedia(transaction, { ...sender, ecosystemId }, request.attachmentIds, {
      type: 'conversation',
      id: conversationId,
    });
    const content = { sender, clientId, body, attachments, mentions, card };
    const message = await appendMessage(transaction, conversation, content);
    await notifyRecipients(transaction, conversation, message);
    return message;
  });
}

export async function postBotMessage(
  context: ServerContext,
  bot: BotCaller,
  request: PostBotMessageRequest,
): Promise<Message> {
  const message = await storeBotMessage(context, bot, request);
  recordBotActivity(context, bot.id, { kind: 'message_posted' });
  return message;
}
