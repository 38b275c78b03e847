import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ViewableMedia } from '../../hooks/media/useMediaSource';
import { createThemedStyles, opacities, radii, sizes } from '../../theme';
import { isVideo } from '../../utils/localMedia';
import { Icon } from '../ui';
import { MediaImage } from './MediaImage';
import { openMediaViewer } from './openMediaViewer';
import { VideoPoster } from './VideoPoster';

interface MediaTileProps {
  media: ViewableMedia;
  /** The items, `media` among them, that the viewer can page through. */
  gallery?: readonly ViewableMedia[];
  onLongPress?: () => void;
  /** Must give the tile its size, so that nothing moves when the image arrives. */
  style?: StyleProp<ViewStyle>;
}

/** The preview of a photo or video, which opens the full-screen viewer. */
export function MediaTile({ media, gallery = [media], onLongPress, style }: MediaTileProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={t(isVideo(media) ? 'media.playVideo' : 'media.openPhoto')}
      onPress={() => openMediaViewer(gallery, gallery.indexOf(media))}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.tile,
        isVideo(media) && styles.videoTile,
        pressed && styles.pressed,
        style,
      ]}
    >
      {isVideo(media) ? (
        <>
          <VideoPoster media={media} />
          <View style={styles.playBadge}>
            <Icon name="play" size="md" tone="onMedia" />
          </View>
        </>
      ) : (
        <MediaImage media={media} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  videoTile: { backgroundColor: colors.mediaBackground },
  playBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.avatar.md,
    height: sizes.avatar.md,
    borderWidth: sizes.focusBorder,
    borderColor: colors.text.onMedia,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  pressed: { opacity: opacities.pressed },
}));
