import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MediaVideo } from '../../components/media/MediaVideo';
import { ZoomableImage, type ZoomHandle } from '../../components/media/ZoomableImage';
import { IconButton, ScreenHeader, type HeaderAction } from '../../components/ui';
import type { SwipeDirection } from '../../hooks/media/useZoomGesture';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../theme';
import { isVideo } from '../../utils/localMedia';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { items, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const zoomRef = useRef<ZoomHandle>(null);
  const isFocused = useIsFocused();
  const media = items[index];
  if (!media) return null;

  const moveBy = (step: number) => setIndex(Math.min(Math.max(index + step, 0), items.length - 1));

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') navigation.goBack();
    else moveBy(direction === 'left' ? 1 : -1);
  }

  const zoomAction: HeaderAction = {
    icon: 'scan-outline',
    label: t('viewer.zoom'),
    onPress: () => zoomRef.current?.toggleZoom(),
  };

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScreenHeader
        title={t(isVideo(media) ? 'media.video' : 'media.photo')}
        subtitle={
          items.length > 1 ? t('viewer.position', { position: index + 1, total: items.length }) : undefined
        }
        tone="onMedia"
        onClose={() => navigation.goBack()}
        actions={isVideo(media) ? [] : [zoomAction]}
      />
      {isVideo(media) ? (
        <MediaVideo key={index} media={media} isPlaying={isFocused} style={styles.video} />
      ) : (
        <ZoomableImage key={index} ref={zoomRef} media={media} onSwipe={handleSwipe} />
      )}
      {items.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            tone="onMedia"
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            tone="onMedia"
            isDisabled={index === items.length - 1}
            onPress={() => moveBy(1)}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  video: { flex: 1 },
  pager: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl, padding: spacing.sm },
}));
