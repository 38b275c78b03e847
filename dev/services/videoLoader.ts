import type { MediaSource, VideoLoader } from '../../src/services/videoLoader';

/** A `<video>` element cannot send headers, so the whole file is downloaded first. */
async function resolveSource({ uri, headers }: MediaSource): Promise<MediaSource> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`Downloading the video failed with status ${response.status}`);
  return { uri: URL.createObjectURL(await response.blob()) };
}

async function createPoster(source: MediaSource): Promise<MediaSource | null> {
  const { uri } = await resolveSource(source);
  const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.001 });
  await new Promise((resolve) => Object.assign(video, { onseeked: resolve, onerror: resolve }));
  const { videoWidth: width, videoHeight: height, error } = video;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  if (!error) canvas.getContext('2d')?.drawImage(video, 0, 0);
  URL.revokeObjectURL(uri);
  return error ? null : { uri: canvas.toDataURL('image/jpeg') };
}

export const browserVideoLoader: VideoLoader = { resolveSource, createPoster };
