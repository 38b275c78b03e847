import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorStatus } from '../../api/apiError';
import { useCard } from '../../hooks/cards/useCard';
import { spacing } from '../../theme';
import { Banner, Skeleton, SkeletonGroup, Surface } from '../ui';
import { RunSummaryCard } from '../workflows/RunSummaryCard';
import { CompactCard } from './CompactCard';

interface CardMessageProps {
  cardId: string;
  onLongPress?: () => void;
}

const SKELETON_TILE_HEIGHT = 72;

/** A live card inside a conversation, with its actions. */
export function CardMessage({ cardId, onLongPress }: CardMessageProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { data: card, error, refetch } = useCard(cardId);

  if (hasErrorStatus(error, 404)) return <Banner icon="eye-off-outline" message={t('unavailable')} />;
  if (card?.runId) return <RunSummaryCard runId={card.runId} onLongPress={onLongPress} />;
  // The key unmounts an open action sheet when the row is recycled for another card.
  if (card) return <CompactCard key={card.id} card={card} onLongPress={onLongPress} />;
  if (error) {
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Banner icon="speedometer-outline" message={t('loadFailed')} action={action} />;
  }
  return (
    <Surface>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="50%" height={20} />
        <View style={styles.tiles}>
          <Skeleton height={SKELETON_TILE_HEIGHT} style={styles.tile} />
          <Skeleton height={SKELETON_TILE_HEIGHT} style={styles.tile} />
        </View>
      </SkeletonGroup>
    </Surface>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.lg },
  tile: { flex: 1 },
});
