import { getCardQuery, type Card } from '../api/cards';
import { clearActionAttempts } from '../stores/actionAttemptsStore';
import type { AreaSync } from './areaSync';
import { updateCachedData } from './cacheUpdates';
import { cacheCardAction, settleActionAttempts } from './cardActions';
import { pickNewerRevision } from './revisions';

function cacheCard(card: Card): void {
  updateCachedData(getCardQuery(card.id).queryKey, (cached) =>
    pickNewerRevision(cached, { ...cached, ...card }),
  );
}

export const cardsSync: AreaSync = {
  events: { 'card:update': cacheCard, 'cardaction:status': cacheCardAction },
  catchUp: settleActionAttempts,
  onSessionEnd: clearActionAttempts,
};
