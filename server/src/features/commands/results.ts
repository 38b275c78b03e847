import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { listCardRooms } from '../cards/audience.js';
import { messageCommandSchema } from '../messages/command-schema.js';
import { updateMessageCommand } from '../messages/updates.js';
import { findCardAction } from './action-queries.js';
import { cardActionStatusEvent } from './events.js';
import { type Command, markCommandTimedOut } from './queries.js';
import type { CardAction } from './schemas.js';

/** Returns null, and publishes nothing, if the command does not exist. */
export async function publishCardAction(
  transaction: Transaction,
  cardId: string,
  commandId: string,
): Promise<CardAction | null> {
  const [action, rooms] = await Promise.all([
    findCardAction(transaction, commandId),
    listCardRooms(transaction, cardId),
  ]);
  if (action) publishEvent(transaction, cardActionStatusEvent, action, rooms);
  return action;
}

/** Shows the command's new state on its message or its card. */
export async function publishCommandState(transaction: Transaction, command: Command): Promise<void> {
  const { id, cardId, messageId } = command;
  if (cardId) await publishCardAction(transaction, cardId, id);
  if (messageId) await updateMessageCommand(transaction, messageId, messageCommandSchema.parse(command));
}

export function expireCommand(context: ServerContext, { commandId }: { commandId: string }): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const command = await markCommandTimedOut(transaction, commandId);
    if (command) await publishCommandState(transaction, command);
  });
}
