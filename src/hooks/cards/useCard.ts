import { useQuery } from '@tanstack/react-query';

import { getCardQuery } from '../../api/cards';

/** A card, kept current by `card:update`. */
export function useCard(cardId: string) {
  return useQuery(getCardQuery(cardId));
}
