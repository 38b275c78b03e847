import type { AreaNavigation } from './areaNavigation';

export type CardsRoutes = {
  CardDetail: { cardId: string };
};

export const cardsNavigation: AreaNavigation = {};
