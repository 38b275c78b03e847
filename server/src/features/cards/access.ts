import type { Queryable } from '../../database/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { createMemberRule } from '../ecosystems/access.js';
import { findCardReader } from './access-queries.js';
import { findCardByKey } from './queries.js';
import type { Card } from './schemas.js';

/** Admits whoever can read a message or an alarm that links the card that the path's `:id` names. */
export const requireCardReader = createMemberRule('Card', 'operator', findCardReader);

/** Throws a 404 unless the bot has a card with this key. */
export async function getBotCard(database: Queryable, botId: string, cardKey: string): Promise<Card> {
  const card = await findCardByKey(database, botId, cardKey);
  if (!card) throw createNotFoundError('cardKey', cardKey);
  return card;
}
