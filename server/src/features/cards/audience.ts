import type { Queryable } from '../../database/database.js';
import { getConversationRoom, getEcosystemRoom } from '../../realtime/rooms.js';
import { getCardAudience } from './access-queries.js';

/** The rooms of everyone who can read the card. */
export async function listCardRooms(database: Queryable, cardId: string): Promise<string[]> {
  const { ecosystemId, isLinkedByAlarm, conversations } = await getCardAudience(database, cardId);
  return isLinkedByAlarm ? [getEcosystemRoom(ecosystemId)] : conversations.map(getConversationRoom);
}
