import type { ImageProps } from 'expo-image';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import pLimit from 'p-limit';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoLoader {
  /** Returns a source that the player can open, for one that may need an authorization header. */
  resolveSource: (source: MediaSource) => Promise<MediaSource>;
  /** Returns the video's first frame, or null if it cannot be decoded. */
  createPoster: (source: MediaSource) => Promise<NonNullable<ImageProps['source']> | null>;
}

const POSTER_SIZE = { maxWidth: 480, maxHeight: 480 };
const POSTER_TIMEOUT_MS = 15_000;

/** A phone has few hardware decoders, so posters are created one at a time. */
const runExclusively = pLimit(1);

/** Resolves with false after an error or `POSTER_TIMEOUT_MS`. */
function waitUntilReady(player: VideoPlayer): Promise<boolean> {
  if (player.status === 'readyToPlay') return Promise.resolve(true);
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), POSTER_TIMEOUT_MS);
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') resolve(status === 'readyToPlay');
    });
  });
}

async function decodeFirstFrame(source: MediaSource) {
  const player = createVideoPlayer(source);
  try {
    // iOS returns no frames until the player has loaded its source.
    if (!(await waitUntilReady(player))) return null;
    const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
    return frame ?? null;
  } finally {
    player.release();
  }
}

export const nativeVideoLoader: VideoLoader = {
  // The phone's player sends the headers itself and streams with range requests.
  resolveSource: async (source) => source,
  createPoster: (source) => runExclusively(() => decodeFirstFrame(source)),
};
