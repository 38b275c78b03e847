import { ApiError } from '../../http/errors.js';

const BYTES_PER_MEGABYTE = 1_048_576;

export const MAX_BYTES = { image: 20 * BYTES_PER_MEGABYTE, video: 200 * BYTES_PER_MEGABYTE };
export const MAX_IMAGE_MEGAPIXELS = 50;

export function createSizeError(kind: keyof typeof MAX_BYTES): ApiError {
  const maxMegabytes = MAX_BYTES[kind] / BYTES_PER_MEGABYTE;
  return new ApiError('media_too_large', `file: exceeds the ${kind} limit of ${maxMegabytes} MB`, {
    maxMegabytes,
  });
}
