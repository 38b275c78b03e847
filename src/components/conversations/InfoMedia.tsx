import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSharedMedia } from '../../hooks/conversations/useSharedMedia';
import { spacing } from '../../theme';
import { MediaTile } from '../media/MediaTile';
import { ListRow } from '../ui';

interface InfoMediaProps {
  conversationId: string;
  onShowAll: () => void;
}

const PREVIEW_COUNT = 4;

export function InfoMedia({ conversationId, onShowAll }: InfoMediaProps) {
  const { t } = useTranslation('conversations');
  const { media } = useSharedMedia(conversationId);

  return (
    <>
      <ListRow icon="images-outline" title={t('info.media')} onPress={onShowAll} />
      {media.length > 0 && (
        <View style={styles.previews}>
          {media.slice(0, PREVIEW_COUNT).map((item) => (
            <View key={item.id} style={styles.cell}>
              <MediaTile media={item} gallery={media} style={styles.tile} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', paddingHorizontal: spacing.gutter - spacing.xs },
  cell: { width: `${100 / PREVIEW_COUNT}%`, padding: spacing.xs },
  tile: { aspectRatio: 1 },
});
