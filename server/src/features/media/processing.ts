import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.js';
import { createSizeError, MAX_BYTES, MAX_IMAGE_MEGAPIXELS } from './limits.js';
import type { ReceivedFile } from './multipart.js';
import { eraseVideoMetadata } from './video-metadata.js';

const IMAGE_FORMATS_BY_MIME = new Map<string, 'jpeg' | 'png' | 'webp' | 'gif'>([
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/gif', 'gif'],
]);
const VIDEO_MIMES = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm', 'video/3gpp'];
/** How libvips reports that it cannot write its output, as on a full disk. */
const WRITE_ERROR_PATTERN = /write error|unable to (open for )?write/i;
const IMAGE_QUALITY = 88;
const THUMBNAIL_SIZE_PIXELS = 720;
export const THUMBNAIL_MIME = 'image/webp';

// Each upload is processed once, so cached operations would only hold memory and open files.
sharp.cache(false);

export interface ProcessedFile extends ReceivedFile {
  mime: string;
  dimensions?: { width: number; height: number };
  thumbnailPath?: string;
}

function translateImageError(error: unknown): never {
  const reason = error instanceof Error ? error.message : '';
  if (reason.includes('pixel limit')) {
    throw new ApiError('media_too_large', `file: exceeds the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels`);
  }
  if (WRITE_ERROR_PATTERN.test(reason)) throw error;
  throw new ApiError('media_unsupported', 'file: the image is damaged or incomplete');
}

/** Encoding the image again is what removes its EXIF data, the location included. */
async function encodeImage(file: ReceivedFile, format: 'jpeg' | 'png' | 'webp' | 'gif') {
  const path = `${file.path}.original`;
  const thumbnailPath = `${file.path}.thumbnail`;
  const { size, width, height, pageHeight } = await sharp(file.path, {
    autoOrient: true,
    animated: format === 'gif',
    limitInputPixels: MAX_IMAGE_MEGAPIXELS * 1_000_000,
    // Many phone cameras write JPEGs that decode completely but with a warning.
    failOn: 'error',
  })
    .toFormat(format, format === 'png' ? {} : { quality: IMAGE_QUALITY })
    .toFile(path);
  await sharp(path)
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toFile(thumbnailPath);
  return { path, size, thumbnailPath, dimensions: { width, height: pageHeight ?? height } };
}

/** Detects the type from the content and removes the metadata. An image is turned upright and gets a thumbnail. */
export async function processFile(file: ReceivedFile): Promise<ProcessedFile> {
  const mime = (await fileTypeFromFile(file.path))?.mime ?? 'unknown';
  if (VIDEO_MIMES.includes(mime)) {
    await eraseVideoMetadata(file.path, mime);
    return { path: file.path, size: file.size, mime };
  }

  const format = IMAGE_FORMATS_BY_MIME.get(mime);
  if (!format) {
    const supportedMimes = [...IMAGE_FORMATS_BY_MIME.keys(), ...VIDEO_MIMES].join(', ');
    throw new ApiError(
      'media_unsupported',
      `file: the content is ${mime}; expected one of ${supportedMimes}`,
    );
  }
  if (file.size > MAX_BYTES.image) throw createSizeError('image');
  return { ...(await encodeImage(file, format).catch(translateImageError)), mime };
}
