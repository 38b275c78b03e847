import type { Settings } from '../../settings.js';
import { createDiskStore } from './disk-store.js';
import type { MediaStore } from './store.js';

export async function createConfiguredStore(settings: Settings): Promise<MediaStore> {
  if (!settings.S3_BUCKET) return createDiskStore(settings.MEDIA_DIRECTORY);
  // Imported on demand, so that a server with a disk store does not hold the AWS SDK in memory.
  const { createS3Store } = await import('./s3-store.js');
  return createS3Store(settings.S3_BUCKET, settings);
}
