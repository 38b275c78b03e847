import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { BOT_SECRET_PREFIX, generateSecret, hashSecret } from '../../secrets.js';
import { recordAuditEntry } from '../audit/service.js';
import { addBotToOwnChat, createBotChat } from '../conversations/bot-chats.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { insertBot } from './queries.js';
import type { BotWithSecret, RegisterBotRequest } from './schemas.js';

export function registerBot(
  context: ServerContext,
  caller: Pick<MemberCaller, 'ecosystemId' | 'userId'>,
  { name, description }: RegisterBotRequest,
): Promise<BotWithSecret> {
  const { ecosystemId, userId } = caller;
  const secret = generateSecret(BOT_SECRET_PREFIX);
  const secretHash = hashSecret(secret);
  return runTransaction(context, async (transaction) => {
    const chat = await createBotChat(transaction, { ecosystemId, title: name, createdBy: userId });
    const bot = await insertBot(transaction, {
      ecosystemId,
      conversationId: chat.id,
      name,
      description,
      secretHash,
    });
    if (!bot) throw new ApiError('bot_name_taken', `name ${JSON.stringify(name)} belongs to another bot`);
    await addBotToOwnChat(transaction, bot);
    await recordAuditEntry(transaction, caller, 'bot_registered', name);
    return { bot, secret };
  });
}
