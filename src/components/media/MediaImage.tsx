import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource, type MediaQuality, type ViewableMedia } from '../../hooks/media/useMediaSource';
import { useIsOffline } from '../../hooks/useConnection';
import { motion } from '../../theme';
import { Icon } from '../ui';

interface MediaImageProps {
  media: ViewableMedia;
  quality?: MediaQuality;
  contentFit?: ImageContentFit;
  /** Replaces the icon that marks a failure: the owner shows the failure itself. */
  onLoadEnd?: (isLoaded: boolean) => void;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** Android crashes when it draws a bitmap above 100 MB, at 4 bytes a pixel. */
const MAX_BITMAP_PIXEL_COUNT = 25_000_000;

function canDrawAtFullSize({ width, height }: ViewableMedia): boolean {
  return width !== null && height !== null && width * height <= MAX_BITMAP_PIXEL_COUNT;
}

/** Loads with the user's token. An image that failed is loaded again when the connection returns. */
export function MediaImage({
  media,
  quality = 'thumbnail',
  contentFit = 'cover',
  onLoadEnd,
  style,
}: MediaImageProps) {
  const { t } = useTranslation('chat');
  const source = useMediaSource(media, quality);
  const attemptKey = `${source.uri} ${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const hasFailed = failedAttemptKey === attemptKey;

  function handleLoadEnd(isLoaded: boolean) {
    setFailedAttemptKey(isLoaded ? null : attemptKey);
    onLoadEnd?.(isLoaded);
  }

  return (
    <View style={[styles.frame, style]}>
      {hasFailed && !onLoadEnd && (
        <View accessible role="img" aria-label={t('media.unavailable')}>
          <Icon name="image-outline" size="lg" tone="tertiary" />
        </View>
      )}
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={source.uri}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          allowDownscaling={quality === 'thumbnail' || !canDrawAtFullSize(media)}
          transition={motion.fastMs}
          onError={() => handleLoadEnd(false)}
          onLoad={() => handleLoadEnd(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
