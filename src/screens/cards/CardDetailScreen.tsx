import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '../../api/apiError';
import { CardDetail } from '../../components/cards/CardDetail';
import { AppScreen } from '../../components/layout/AppScreen';
import { CardSkeleton, QueryBoundary } from '../../components/ui';
import { useCard } from '../../hooks/cards/useCard';
import type { ScreenProps } from '../../navigation/routes';

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>) {
  const { t } = useTranslation('cards');
  const query = useCard(route.params.cardId);

  if (query.data && !hasErrorStatus(query.error, 404))
    return <CardDetail key={query.data.id} card={query.data} />;
  return (
    <AppScreen title={t('title')}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />} />
    </AppScreen>
  );
}
