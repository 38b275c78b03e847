import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppScreen } from '../../components/layout/AppScreen';
import { MediaTile } from '../../components/media/MediaTile';
import { Button, CardSkeleton, EmptyState, QueryBoundary } from '../../components/ui';
import { useSharedMedia } from '../../hooks/conversations/useSharedMedia';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const COLUMN_COUNT = 3;

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>) {
  const { t } = useTranslation(['conversations', 'common']);
  const { query, older, media } = useSharedMedia(route.params.conversationId);

  return (
    <AppScreen title={t('info.media')}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {() =>
          media.length === 0 ? (
            <EmptyState icon="images-outline" title={t('info.noMedia')} message={t('info.noMediaHint')} />
          ) : (
            <FlashList
              data={media}
              numColumns={COLUMN_COUNT}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <MediaTile media={item} gallery={media} style={styles.tile} />}
              onEndReached={older.load}
              contentContainerStyle={styles.grid}
              ListFooterComponent={
                older.hasFailed ? (
                  <Button label={t('common:actions.retry')} variant="link" onPress={older.load} />
                ) : null
              }
            />
          )
        }
      </QueryBoundary>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.gutter - spacing.xs },
  tile: { aspectRatio: 1, margin: spacing.xs },
});
