import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { getCard } from '../cards/queries.js';
import type { Card } from '../cards/schemas.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { assertRole } from '../ecosystems/roles.js';
import { parseActionInput } from './action-input.js';
import { findActionConversationId, findCardActionByClientId } from './action-queries.js';
import { computeDeadline, scheduleCommand } from './deadline.js';
import { insertCommand, type NewCommand } from './queries.js';
import { publishCardAction } from './results.js';
import type { CardAction, CardActionRequest } from './schemas.js';

async function findRepeatedAction(
  database: Queryable,
  userId: string,
  cardId: string,
  { actionId, clientId }: CardActionRequest,
): Promise<CardAction | null> {
  const stored = await findCardActionByClientId(database, userId, clientId);
  if (!stored || (stored.cardId === cardId && stored.actionId === actionId)) return stored;
  throw new ApiError('client_id_reused', `clientId ${JSON.stringify(clientId)} belongs to another action`);
}

/** Authorizes and validates the request. The command text comes from the card, never from the client. */
function buildActionCommand(
  { userId, role }: MemberCaller,
  { id: cardId, botId, key: cardKey, isReadOnly, actions }: Card,
  { actionId, clientId, ...request }: CardActionRequest,
  conversationId: string | null,
): NewCommand {
  if (isReadOnly || botId === null || cardKey === null) {
    throw new ApiError('card_read_only', `Card "${cardId}" has no active bot`);
  }
  const action = actions.find(({ id }) => id === actionId);
  if (!action) throw createNotFoundError('actionId', actionId);
  assertRole(role, action.minRole);
  if (!conversationId) {
    throw new ApiError(
      'action_unavailable',
      `No conversation of the caller and the bot holds card "${cardId}"`,
    );
  }

  const input = parseActionInput(action, request.input);
  return {
    id: randomUUID(),
    botId,
    conversationId,
    userId,
    content: { kind: 'action', cardKey, actionId, command: action.command, input },
    expiresAt: computeDeadline(request.expiresAt).toISOString(),
    action: { cardId, id: actionId, label: action.label, clientId },
  };
}

/** A repeated `clientId` returns the stored action in its current state, even after the deadline. */
export async function startCardAction(
  context: ServerContext,
  caller: MemberCaller,
  cardId: string,
  request: CardActionRequest,
): Promise<CardAction> {
  const [repeatedAction, card, conversationId] = await Promise.all([
    findRepeatedAction(context.database, caller.userId, cardId, request),
    getCard(context.database, cardId),
    findActionConversationId(context.database, cardId, caller.userId),
  ]);
  if (repeatedAction) return repeatedAction;
  const command = buildActionCommand(caller, card, request, conversationId);

  return runTransaction(context, async (transaction) => {
    // If a concurrent request prevents the insert, the poll and the timeout find no command and do nothing.
    const [, action] = await Promise.all([
      insertCommand(transaction, command),
      publishCardAction(transaction, cardId, command.id),
      scheduleCommand(transaction, command),
    ]);
    if (action) return action;
    const concurrentAction = await findRepeatedAction(transaction, caller.userId, cardId, request);
    if (concurrentAction) return concurrentAction;
    throw new ApiError('action_in_progress', `actionId ${JSON.stringify(request.actionId)} is in flight`);
  });
}
