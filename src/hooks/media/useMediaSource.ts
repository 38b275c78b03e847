import { useMemo } from 'react';

import { getAuthorizationHeaders } from '../../api/http';
import type { Media } from '../../api/media';
import { getServerUrl } from '../../api/serverAddress';
import { getServices } from '../../services/services';
import type { MediaSource } from '../../services/videoLoader';
import type { LocalMedia, PickedMedia } from '../../utils/localMedia';
import { useSession } from '../session/useSession';

/** Media on the server, in the app's storage, or fresh from the picker. */
export type ViewableMedia = Media | LocalMedia | PickedMedia;

export type MediaQuality = 'thumbnail' | 'original';

function getMediaUri(media: ViewableMedia, quality: MediaQuality, serverAddress: string): string {
  if ('uri' in media) return media.uri;
  if ('fileName' in media) return getServices().fileStorage.getFileUri(media.fileName);
  return getServerUrl(serverAddress, (quality === 'thumbnail' && media.thumbnailUrl) || media.url);
}

export function useMediaSource(media: ViewableMedia, quality: MediaQuality): MediaSource {
  const { serverAddress, token } = useSession();
  const uri = getMediaUri(media, quality, serverAddress);
  const isRemote = 'url' in media;
  return useMemo(
    () => (isRemote ? { uri, headers: getAuthorizationHeaders({ serverAddress, token }) } : { uri }),
    [isRemote, uri, serverAddress, token],
  );
}
