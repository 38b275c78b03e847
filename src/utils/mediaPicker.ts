import * as ImagePicker from 'expo-image-picker';

import { getServices } from '../services/services';
import type { PickedMedia } from './localMedia';

export type PickerSource = 'gallery' | 'photoCamera' | 'videoCamera';

export interface PickerOptions {
  /** The number of files that may still be added. */
  maxCount: number;
  allowsVideo?: boolean;
}

export interface PickerResult {
  media: PickedMedia[];
  /** The kinds of which at least one file was refused for its size. */
  oversizedKinds: MediaKind[];
  /** True if files beyond `maxCount` were left out. */
  exceedsMaxCount: boolean;
}

type MediaKind = 'image' | 'video';

export const MAX_MEGABYTES: Record<MediaKind, number> = { image: 20, video: 200 };
const BYTES_PER_MEGABYTE = 1_048_576;
const FALLBACK_MIMES: Record<MediaKind, string> = { image: 'image/jpeg', video: 'video/mp4' };

const sharedOptions: ImagePicker.ImagePickerOptions = {
  quality: 0.85,
  // iOS otherwise returns HEIC, which the server cannot decode.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export async function requestPickerPermission(source: PickerSource): Promise<boolean> {
  const permission = await (source === 'gallery'
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.requestCameraPermissionsAsync());
  return permission.granted;
}

function launchPicker(source: PickerSource, { maxCount, allowsVideo }: PickerOptions) {
  if (source !== 'gallery') {
    const mediaTypes = source === 'videoCamera' ? 'videos' : 'images';
    return ImagePicker.launchCameraAsync({ ...sharedOptions, mediaTypes });
  }
  return ImagePicker.launchImageLibraryAsync({
    ...sharedOptions,
    mediaTypes: allowsVideo ? ['images', 'videos'] : 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

// The asset's own `fileSize` may be missing, or be that of the original before conversion.
async function inspectAsset({ uri, type, mimeType, width, height }: ImagePicker.ImagePickerAsset) {
  const kind: MediaKind = type === 'video' ? 'video' : 'image';
  const byteCount = await getServices().fileStorage.getByteCount(uri);
  const media = { uri, mime: mimeType ?? FALLBACK_MIMES[kind], width: width || null, height: height || null };
  return { kind, media, isOversized: byteCount > MAX_MEGABYTES[kind] * BYTES_PER_MEGABYTE };
}

async function checkAssets(assets: ImagePicker.ImagePickerAsset[], maxCount: number): Promise<PickerResult> {
  const files = await Promise.all(assets.map(inspectAsset));
  const accepted = files.filter((file) => !file.isOversized).map((file) => file.media);
  return {
    media: accepted.slice(0, maxCount),
    oversizedKinds: [...new Set(files.filter((file) => file.isOversized).map((file) => file.kind))],
    exceedsMaxCount: accepted.length > maxCount,
  };
}

export async function pickMedia(source: PickerSource, options: PickerOptions): Promise<PickerResult> {
  const { assets } = await launchPicker(source, options);
  return checkAssets(assets ?? [], options.maxCount);
}

/** Android can kill the app while the camera is open. Returns, once, what was taken at that time. */
export async function consumeInterruptedPick(maxCount: number): Promise<PickedMedia[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return (await checkAssets(assets ?? [], maxCount)).media;
}
