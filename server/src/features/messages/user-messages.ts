import type { ServerContext } from '../../context.js';
import type { UserCaller } from '../accounts/authentication.js';
import { dispatchCommands, planCommands } from '../commands/dispatch.js';
import { authorizeConversationReader } from '../conversations/access.js';
import { attachMedia } from '../media/attachment.js';
import { appendMessage } from './append.js';
import { resolveMentions } from './mentions.js';
import { notifyRecipients } from './notifications.js';
import type { MessageSender } from './queries.js';
import { resolveReply } from './replies.js';
import type { SendMessageRequest } from './request-schemas.js';
import type { Message } from './schemas.js';
import { writeMessageOnce } from './write-once.js';

export async function sendMessage(
  context: ServerContext,
  user: UserCaller,
  request: SendMessageRequest,
): Promise<Message> {
  const { conversationId, clientId, body, parentId } = request;
  const caller = await authorizeConversationReader(context.database, user, conversationId);
  const { conversation, ecosystemId } = caller;
  const sender: MessageSender = { type: 'user', id: user.userId, name: user.displayName };
  const mentions = await resolveMentions(context.database, conversationId, body);

  return writeMessageOnce(context, { conversationId, sender, clientId }, async (transaction) => {
    const plan = await planCommands(transaction, caller, { body, mentions, expiresAt: request.expiresAt });
    const reply = parentId ? await resolveReply(transaction, conversation, parentId) : {};
    const attachments = await attachMedia(transaction, { ...sender, ecosystemId }, request.attachmentIds, {
      type: 'conversation',
      id: conversationId,
    });
    const content = { sender, clientId, body, attachments, mentions, commands: plan.commands, ...reply };
    const message = await appendMessage(transaction, conversation, content);
    await dispatchCommands(transaction, plan, message);
    await notifyRecipients(transaction, conversation, message);
    return message;
  });
}
