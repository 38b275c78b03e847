import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../../database/database.js';
import { translateConnectionError } from '../../database/errors.js';
import { createSharedRateLimiter } from '../../database/rate-limiter.js';
import { ApiError, getRetryAfterSeconds } from '../../http/errors.js';
import type { MediaUploader } from './queries.js';

const WINDOW_SECONDS = 24 * 3_600;
/** Counts a file's row, thumbnail and disk blocks, so that many tiny files are bounded too. */
const FILE_OVERHEAD_KILOBYTES = 32;

/** One point is one kilobyte. */
export function createUploadLimiter(database: Database, megabytesPerDay: number): RateLimiterPostgres {
  const points = megabytesPerDay * 1_024;
  return createSharedRateLimiter(database, { keyPrefix: 'upload', points, duration: WINDOW_SECONDS });
}

function getPoints(byteCount: number): number {
  return Math.ceil(byteCount / 1_024) + FILE_OVERHEAD_KILOBYTES;
}

/**
 * Runs `upload` within the uploader's daily quota, or throws a 429. `declaredByteCount` is reserved while it runs,
 * so that parallel uploads count too. Afterwards only the stored bytes count, and a failed upload costs nothing.
 */
export async function runWithinUploadQuota<Result extends { byteCount: number }>(
  limiter: RateLimiterPostgres,
  uploader: MediaUploader,
  declaredByteCount: number,
  upload: () => Promise<Result>,
): Promise<Result> {
  const addPoints = (points: number) =>
    limiter.penalty(`${uploader.type}:${uploader.id}`, points).catch(translateConnectionError);
  const reservedPoints = getPoints(declaredByteCount);
  const { consumedPoints, msBeforeNext } = await addPoints(reservedPoints);
  let usedPoints = 0;
  try {
    if (consumedPoints > limiter.points) {
      const maxMegabytes = limiter.points / 1_024;
      const details = { maxMegabytes, retryAfterSeconds: getRetryAfterSeconds(msBeforeNext) };
      const message = `file: exceeds the limit of ${maxMegabytes} MB a day per ${uploader.type}`;
      throw new ApiError('upload_limit_reached', message, details);
    }
    const result = await upload();
    usedPoints = getPoints(result.byteCount);
    return result;
  } finally {
    if (usedPoints !== reservedPoints) await addPoints(usedPoints - reservedPoints);
  }
}
