import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { getTypicalReplyMs } from '../commands/queries.js';
import { listActivities } from './activity-queries.js';
import type { BotDiagnostics } from './activity-schemas.js';
import { flushBotBuffers } from './monitor.js';
import { getBotContactState } from './presence-queries.js';
import { listBotConversations } from './queries.js';

async function listConversationsForReader(database: Queryable, botId: string, readerId: string) {
  const conversations = await listBotConversations(database, botId, readerId);
  const allConversations = await listBotConversations(database, botId);
  return { conversations, hiddenConversationCount: allConversations.length - conversations.length };
}

export async function getBotDiagnostics(
  context: ServerContext,
  botId: string,
  readerId: string,
): Promise<BotDiagnostics> {
  const { database } = context;
  await flushBotBuffers(context);
  return {
    ...(await getBotContactState(database, botId)),
    ...(await listConversationsForReader(database, botId, readerId)),
    typicalReplyMs: await getTypicalReplyMs(database, botId),
    activities: await listActivities(database, botId),
  };
}
