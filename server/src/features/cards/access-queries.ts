import type { Queryable } from '../../database/database.js';
import type { Role } from '../ecosystems/roles.js';

export interface CardReader {
  ecosystemId: string;
  role: Role;
  /** The user belongs to a conversation that holds the card. */
  canRunActions: boolean;
}

export interface CardAudience {
  ecosystemId: string;
  isLinkedByAlarm: boolean;
  conversations: { id: string; ecosystemId: string; isOpen: boolean }[];
}

export function findCardReader(database: Queryable, cardId: string, userId: string) {
  return database.queryOptionalRow<CardReader>(
    `select ecosystem_id as "ecosystemId", role, can_act as "canRunActions"
     from card_readers
     where card_id = $1 and user_id = $2`,
    [cardId, userId],
  );
}

export function getCardAudience(database: Queryable, cardId: string) {
  return database.queryRow<CardAudience>(
    `select card.ecosystem_id as "ecosystemId",
            exists (select from alarms where card_id = card.id) as "isLinkedByAlarm",
            array(select json_build_object('id', c.id, 'ecosystemId', c.ecosystem_id, 'isOpen', c.is_open)
                  from conversations c
                  where c.id in (select conversation_id from messages where card_id = card.id)) as conversations
     from cards card
     where card.id = $1`,
    [cardId],
  );
}
