import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { defineEvent, publishEvent } from '../../realtime/event.js';
import { sleepUnlessAborted } from '../../sleep.js';
import { publishDeferredCardAlarms } from '../alarms/deferred-updates.js';
import { listCardRooms } from './audience.js';
import { getCard } from './queries.js';
import { cardSchema } from './schemas.js';
import { claimCardPublication, listUnpublishedCards } from './write-queries.js';

const UPDATE_INTERVAL_MS = 1_000;
const ORPHANED_UPDATE_AGE_MS = 5_000;

export const cardUpdateEvent = defineEvent('card:update', cardSchema);

/** Returns false if it is too early. A process that shuts down publishes regardless. */
function tryPublishCardUpdate(context: ServerContext, cardId: string): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const notAfter = new Date(Date.now() - (context.shutdownSignal.aborted ? 0 : UPDATE_INTERVAL_MS));
    if (!(await claimCardPublication(transaction, cardId, notAfter))) return false;
    const card = await getCard(transaction, cardId);
    publishEvent(transaction, cardUpdateEvent, card, await listCardRooms(transaction, cardId));
    if (card.botId !== null && card.fields.some(({ alarmRules }) => alarmRules.length > 0)) {
      await publishDeferredCardAlarms(transaction, card.botId, cardId);
    }
    return true;
  });
}

async function publishWhileChanged(context: ServerContext, cardId: string): Promise<void> {
  const { changedCardIds, publishers } = context.cardUpdateThrottle;
  while (changedCardIds.delete(cardId)) {
    const isPublished = await tryPublishCardUpdate(context, cardId).catch((error: unknown) => {
      context.logger.warn({ err: error, cardId }, 'Publishing card:update failed');
      return false;
    });
    if (context.shutdownSignal.aborted) continue;
    if (!isPublished) changedCardIds.add(cardId);
    await sleepUnlessAborted(UPDATE_INTERVAL_MS, context.shutdownSignal);
  }
  publishers.delete(cardId);
}

/**
 * Call it after a change to the card has been committed. It publishes `card:update` at once, or with the
 * latest values when a second has passed since the previous one. The values of the card's alarms go with it.
 */
export function scheduleCardUpdate(context: ServerContext, cardId: string): void {
  const { changedCardIds, publishers } = context.cardUpdateThrottle;
  changedCardIds.add(cardId);
  if (!publishers.has(cardId)) publishers.set(cardId, publishWhileChanged(context, cardId));
}

/** Publishes the changes that a killed process had committed but was still throttling. */
export async function publishOrphanedCardUpdates(context: ServerContext): Promise<void> {
  const cards = await listUnpublishedCards(context.database, new Date(Date.now() - ORPHANED_UPDATE_AGE_MS));
  for (const card of cards) scheduleCardUpdate(context, card.id);
}

export async function waitForCardUpdates(context: ServerContext): Promise<void> {
  await Promise.all(context.cardUpdateThrottle.publishers.values());
}
