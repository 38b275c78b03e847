import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import type { LocalMedia } from '../../utils/localMedia';
import { MediaTile } from '../media/MediaTile';
import { Icon } from '../ui';

interface DraftAttachmentsProps {
  attachments: readonly LocalMedia[];
  onRemove: (media: LocalMedia) => void;
}

const TILE_SIZE = 88;

export function DraftAttachments({ attachments, onRemove }: DraftAttachmentsProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (attachments.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {attachments.map((media, index) => (
        <View key={media.fileName}>
          <MediaTile media={media} gallery={attachments} style={styles.tile} />
          <Pressable
            role="button"
            aria-label={t('composer.removeAttachment', { position: index + 1 })}
            onPress={() => onRemove(media)}
            style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size="sm" tone="onMedia" />
            </View>
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 1 },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
  pressed: { opacity: opacities.pressed },
}));
