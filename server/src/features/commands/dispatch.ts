import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database.js';
import type { Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { listActiveBotsInConversation } from '../bots/queries.js';
import type { Bot } from '../bots/schemas.js';
import type { ConversationCaller } from '../conversations/access.js';
import { assertRole, type Role } from '../ecosystems/roles.js';
import type { MessageCommand } from '../messages/command-schema.js';
import type { Mention } from '../messages/schemas.js';
import { parseCommand } from './addressing.js';
import { computeDeadline, scheduleCommand } from './deadline.js';
import { insertCommand } from './queries.js';
import type { MessageCommandContent } from './schemas.js';

export interface CommandPlan {
  /** One per addressed bot; empty for a message that addresses none. */
  commands: MessageCommand[];
  content: MessageCommandContent;
}

interface OutgoingMessage {
  body: string;
  mentions: Mention[];
  expiresAt?: Date;
}

function resolveRecipients(
  { body: text, mentions }: OutgoingMessage,
  bots: Bot[],
  role: Role,
): { recipients: Bot[]; content: MessageCommandContent } {
  const command = parseCommand(text.trim().normalize(), bots);
  if (!command) {
    const mentionedBots = bots.filter((bot) => mentions.some(({ id }) => id === bot.id));
    return { recipients: mentionedBots, content: { kind: 'mention', text } };
  }

  if (command.recipients.length === 0) {
    throw new ApiError('no_bot_in_chat', `No bot in this conversation can receive "/${command.name}"`);
  }
  for (const declaration of command.recipients.flatMap((bot) => bot.commands)) {
    if (declaration.name === command.name) assertRole(role, declaration.minRole);
  }
  return {
    recipients: command.recipients,
    content: { kind: 'command', text, command: command.name, arguments: command.arguments },
  };
}

/** Finds the bots that a person's message addresses, and checks the sender's role and the deadline. */
export async function planCommands(
  database: Queryable,
  caller: Pick<ConversationCaller, 'role' | 'conversation'>,
  message: OutgoingMessage,
): Promise<CommandPlan> {
  const mayAddressBot = message.body.trimStart().startsWith('/') || message.mentions.length > 0;
  const bots = mayAddressBot ? await listActiveBotsInConversation(database, caller.conversation.id) : [];
  const { recipients, content } = resolveRecipients(message, bots, caller.role);
  if (recipients.length === 0) return { commands: [], content };

  const deadline = computeDeadline(message.expiresAt);
  const commands = recipients.map((bot): MessageCommand => ({
    id: randomUUID(),
    botId: bot.id,
    botName: bot.name,
    status: 'sent',
    failureReason: null,
    wasDelivered: false,
    expiresAt: deadline.toISOString(),
  }));
  return { commands, content };
}

/** Hands the planned commands to their bots, in the transaction that stored `message`. */
export async function dispatchCommands(
  transaction: Transaction,
  { commands, content }: CommandPlan,
  message: { id: string; conversationId: string; senderId: string },
): Promise<void> {
  const { id: messageId, conversationId, senderId: userId } = message;
  for (const command of commands) {
    await insertCommand(transaction, { ...command, conversationId, userId, content, messageId });
    await scheduleCommand(transaction, command);
  }
}
