import type { VideoLoader } from '../../src/services/videoLoader';

/** A `<video>` element cannot send headers, so the whole file is downloaded first. */
export const browserVideoLoader: VideoLoader = {
  async resolveSource({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Downloading the video failed with status ${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()) };
  },
};
