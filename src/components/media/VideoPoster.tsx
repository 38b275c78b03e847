import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { MEMORY_ONLY } from '../../api/queryClient';
import { useMediaSource, type ViewableMedia } from '../../hooks/media/useMediaSource';
import { getServices } from '../../services/services';
import { motion } from '../../theme';

/** Fills its parent with the video's first frame. The server stores no thumbnail of a video. */
export function VideoPoster({ media }: { media: ViewableMedia }) {
  const source = useMediaSource(media, 'original');
  const { data: poster } = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['videoPoster', source.uri],
    queryFn: () => getServices().videoLoader.createPoster(source),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
  if (!poster) return null;

  return (
    <Image testID="video-poster" source={poster} transition={motion.fastMs} style={StyleSheet.absoluteFill} />
  );
}
