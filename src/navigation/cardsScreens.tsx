import { CardDetailScreen } from '../screens/cards/CardDetailScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type CardsRoutes = {
  CardDetail: { cardId: string };
};

export const cardsNavigation: AreaNavigation = {
  screens: <Stack.Screen name="CardDetail" component={CardDetailScreen} />,
};
