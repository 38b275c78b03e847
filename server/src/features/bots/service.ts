import type { ServerContext } from '../../context.js';
import { isUniqueViolation } from '../../database/errors.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { publishEvent } from '../../realtime/event.js';
import { BOT_SECRET_PREFIX, generateSecret, hashSecret } from '../../secrets.js';
import { recordAuditEntry } from '../audit/service.js';
import { addBotToOwnChat, createBotChat, renameBotChat } from '../conversations/bot-chats.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { recordBotActivity } from './activity.js';
import { botSecretChangeEvent, publishBotStatus } from './events.js';
import {
  getBot,
  initializeHeartbeatTimeout,
  insertBot,
  lockBot,
  markBotRevoked,
  updateBotSettings,
  updateDeclaredCommands,
} from './queries.js';
import type { Bot, BotWithSecret, DeclaredCommand, RegisterBotRequest, UpdateBotRequest } from './schemas.js';
import { replaceSecretHash } from './secret-queries.js';

const DEFAULT_HEARTBEAT_TIMEOUT_SECONDS = 600;
const HOUR_MS = 3_600_000;

type AdminCaller = Pick<MemberCaller, 'ecosystemId' | 'userId'>;

function createNameTakenError(name: string | undefined): ApiError {
  return new ApiError('bot_name_taken', `name ${JSON.stringify(name)} belongs to another bot`);
}

async function lockActiveBot(transaction: Transaction, botId: string): Promise<Bot> {
  const bot = await lockBot(transaction, botId);
  if (bot.status === 'revoked') throw new ApiError('bot_revoked', `Bot "${botId}" is revoked`);
  return bot;
}

export function registerBot(
  context: ServerContext,
  caller: AdminCaller,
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
    if (!bot) throw createNameTakenError(name);
    await addBotToOwnChat(transaction, bot);
    await recordAuditEntry(transaction, caller, 'bot_registered', name);
    publishBotStatus(transaction, bot);
    return { bot, secret };
  });
}

export function updateBot(
  context: ServerContext,
  caller: AdminCaller,
  botId: string,
  changes: UpdateBotRequest,
) {
  return runTransaction(context, async (transaction) => {
    await lockActiveBot(transaction, botId);
    const bot = await updateBotSettings(transaction, botId, changes).catch((error: unknown) => {
      throw isUniqueViolation(error, 'bots_name_key') ? createNameTakenError(changes.name) : error;
    });
    await renameBotChat(transaction, bot);
    await recordAuditEntry(transaction, caller, 'bot_updated', bot.name);
    publishBotStatus(transaction, bot);
    return bot;
  });
}

/** Keeps the current secret valid for `gracePeriodHours`. Any older secret stops working at once. */
export function rotateBotSecret(
  context: ServerContext,
  caller: AdminCaller,
  botId: string,
  gracePeriodHours: number,
): Promise<BotWithSecret> {
  const secret = generateSecret(BOT_SECRET_PREFIX);
  const previousSecretExpiresAt = new Date(Date.now() + gracePeriodHours * HOUR_MS);
  return runTransaction(context, async (transaction) => {
    const bot = await lockActiveBot(transaction, botId);
    await replaceSecretHash(transaction, botId, hashSecret(secret), previousSecretExpiresAt);
    await recordAuditEntry(transaction, caller, 'bot_secret_replaced', bot.name, { gracePeriodHours });
    publishEvent(transaction, botSecretChangeEvent, { botId });
    return { bot, secret };
  });
}

export function revokeBot(context: ServerContext, caller: AdminCaller, botId: string): Promise<Bot> {
  return runTransaction(context, async (transaction) => {
    const bot = await markBotRevoked(transaction, botId);
    if (!bot) return getBot(transaction, botId);
    await recordAuditEntry(transaction, caller, 'bot_revoked', bot.name);
    publishEvent(transaction, botSecretChangeEvent, { botId });
    publishBotStatus(transaction, bot);
    return bot;
  });
}

export async function declareCommands(context: ServerContext, botId: string, commands: DeclaredCommand[]) {
  await runTransaction(context, async (transaction) => {
    const bot = await updateDeclaredCommands(transaction, botId, commands);
    if (bot) publishBotStatus(transaction, bot);
  });
  recordBotActivity(context, botId, { kind: 'commands_declared' });
}

/** Call it when a bot gets an alarm rule. It acts once, and never overrides an admin's choice. */
export async function enableDefaultHeartbeat(transaction: Transaction, botId: string): Promise<void> {
  const bot = await initializeHeartbeatTimeout(transaction, botId, DEFAULT_HEARTBEAT_TIMEOUT_SECONDS);
  if (bot) publishBotStatus(transaction, bot);
}
