import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import { publishEvent } from '../../realtime/event.js';
import { getConversationRoom } from '../../realtime/rooms.js';
import { type ActivityInput, recordBotActivity } from '../bots/activity.js';
import type { BotIdentity } from '../bots/schemas.js';
import { getBotCard } from '../cards/access.js';
import { type ConversationHeader, findBotConversation } from '../conversations/access-queries.js';
import { appendMessage } from '../messages/append.js';
import { resolveReply } from '../messages/replies.js';
import { botReplyEvent } from './events.js';
import { type Command, lockDeliveredCommand, saveReply } from './queries.js';
import { publishCommandState } from './results.js';
import type { CommandReply, ReplyRequest } from './schemas.js';

/** In a topic the reply joins the command's thread. A late one quotes the command that it answers. */
async function postReplyMessage(
  transaction: Transaction,
  bot: BotIdentity,
  conversation: ConversationHeader,
  { messageId, body, cardKey, isLate }: ReplyRequest & { messageId: string; isLate: boolean },
): Promise<void> {
  if (conversation.archived || (!body && !cardKey)) return;
  const card = cardKey ? await getBotCard(transaction, bot.id, cardKey) : undefined;
  const needsParent = isLate || conversation.kind === 'topic';
  const parent = needsParent ? await resolveReply(transaction, conversation, messageId) : {};
  const sender = { type: 'bot', id: bot.id, name: bot.name } as const;
  await appendMessage(transaction, conversation, { sender, body, card, ...parent });
}

function getFailureReason(reply: CommandReply): Command['failureReason'] {
  if (reply.isLate) return 'timeout';
  return reply.status === 'failed' ? 'bot_error' : null;
}

/** Leaves out what the person wrote, because admins see the log without belonging to the conversation. */
function describeActivity({ content, actionLabel }: Command): ActivityInput {
  switch (content.kind) {
    case 'command':
      return { kind: 'command_answered', subject: `/${content.command}` };
    case 'mention':
      return { kind: 'mention_answered' };
    case 'action':
      return { kind: 'action_answered', subject: actionLabel };
  }
}

/** Only the first reply counts, so a bot can retry. A late one is shown, but the status stays failed. */
export async function replyToCommand(
  context: ServerContext,
  bot: BotIdentity,
  commandId: string,
  request: ReplyRequest,
): Promise<void> {
  const answeredCommand = await runTransaction(context, async (transaction) => {
    const command = await lockDeliveredCommand(transaction, bot.id, commandId);
    if (!command) throw createNotFoundError('Command', commandId);
    if (command.reply) return null;

    const { messageId, conversationId } = command;
    const isLate = command.status !== 'sent' || Date.parse(command.expiresAt) <= Date.now();
    const reply = { status: request.status, body: request.body, isLate };
    const [conversation, savedCommand] = await Promise.all([
      findBotConversation(transaction, bot.id, conversationId),
      saveReply(transaction, commandId, reply, getFailureReason(reply)),
    ]);
    if (conversation) {
      if (messageId)
        await postReplyMessage(transaction, bot, conversation, { ...request, messageId, isLate });
      const payload = { ...reply, commandId, botId: bot.id, conversationId };
      publishEvent(transaction, botReplyEvent, payload, [getConversationRoom(conversation)]);
    }
    await publishCommandState(transaction, savedCommand);
    return command;
  });
  if (answeredCommand) recordBotActivity(context, bot.id, describeActivity(answeredCommand));
}
