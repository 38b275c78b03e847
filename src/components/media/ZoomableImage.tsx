import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { ViewableMedia } from '../../hooks/media/useMediaSource';
import { useZoomGesture, type SwipeDirection } from '../../hooks/media/useZoomGesture';
import { spacing } from '../../theme';
import { Banner } from '../ui';
import { getAspectRatio } from './getAspectRatio';
import { MediaImage } from './MediaImage';

export interface ZoomHandle {
  toggleZoom: () => void;
}

interface ZoomableImageProps {
  media: ViewableMedia;
  onSwipe: (direction: SwipeDirection) => void;
  ref?: Ref<ZoomHandle>;
}

export function ZoomableImage({ media, onSwipe, ref }: ZoomableImageProps) {
  const { t } = useTranslation(['chat', 'common']);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const aspectRatio = getAspectRatio(media);
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const { gesture, zoomStyle, toggleZoom } = useZoomGesture(
    frame,
    { width, height: width / aspectRatio },
    onSwipe,
  );
  useImperativeHandle(ref, () => ({ toggleZoom }));

  function retryLoad() {
    setHasFailed(false);
    setAttemptIndex(attemptIndex + 1);
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('media.photo')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={styles.frame}
        >
          {/* The cached thumbnail shows until the original has loaded, and offline. */}
          <Animated.View key={attemptIndex} style={[styles.frame, zoomStyle]}>
            <MediaImage media={media} contentFit="contain" style={StyleSheet.absoluteFill} />
            <MediaImage
              media={media}
              quality="original"
              contentFit="contain"
              onLoadEnd={(isLoaded) => setHasFailed(!isLoaded)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {hasFailed && (
        <Banner
          icon="cloud-offline-outline"
          message={t('viewer.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: retryLoad }}
          style={styles.failure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  failure: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter, left: spacing.gutter },
});
