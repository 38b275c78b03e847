import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource, type ViewableMedia } from '../../hooks/media/useMediaSource';
import { getServices } from '../../services/services';
import type { MediaSource } from '../../services/videoLoader';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Button, Text } from '../ui';

interface MediaVideoProps {
  media: ViewableMedia;
  /** A change to true starts the video, and a change to false pauses it. */
  isPlaying: boolean;
  /** Must give the player its size. */
  style?: StyleProp<ViewStyle>;
}

interface PlayerProps {
  source: MediaSource;
  isPlaying: boolean;
  onError: (error: unknown) => void;
}

function Player({ source, isPlaying, onError }: PlayerProps) {
  const { t } = useTranslation('chat');
  const player = useVideoPlayer(source);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ error }) => error && onError(error));
    return () => subscription.remove();
  }, [player, onError]);

  return (
    <VideoView player={player} aria-label={t('media.video')} nativeControls style={playerStyles.video} />
  );
}

/** A player with the system's controls. In a list, use `MediaTile`, which opens it in the viewer. */
export function MediaVideo({ media, isPlaying, style }: MediaVideoProps) {
  const { t } = useTranslation(['chat', 'common', 'ui']);
  const styles = useStyles();
  const { colors } = useTheme();
  const source = useMediaSource(media, 'original');
  const [playableSource, setPlayableSource] = useState<MediaSource | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!error) getServices().videoLoader.resolveSource(source).then(setPlayableSource, setError);
  }, [source, error]);

  return (
    <View style={[styles.frame, style]}>
      {error ? (
        <>
          <Text tone="onMedia" align="center">
            {t('media.videoFailed')}
          </Text>
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            size="regular"
            onPress={() => setError(null)}
          />
        </>
      ) : playableSource ? (
        <Player source={playableSource} isPlaying={isPlaying} onError={setError} />
      ) : (
        <ActivityIndicator aria-label={t('ui:state.loading')} color={colors.text.onMedia} />
      )}
    </View>
  );
}

const playerStyles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
}));
