import { getServices } from '../services/services';
import { isVideo, type LocalMedia } from '../utils/localMedia';
import { ApiError, NETWORK_ERROR_CODE } from './apiError';
import type { Schemas } from './client';
import { sendRequest } from './http';

export type Media = Schemas['Media'];

/** Allows for 200 MB over a slow plant network. */
const UPLOAD_TIMEOUT_MS = 30 * 60_000;
/** An upload that makes no progress for this long has lost its connection. */
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Uploads a stored file. Rejects with an `ApiError`, whose code is `file_missing` if the stored copy is gone,
 * or with axios's cancellation error after `signal` aborts.
 */
export async function uploadMedia(
  ecosystemId: string,
  { fileName, mime, width, height }: LocalMedia,
  { signal, onProgress }: UploadOptions = {},
): Promise<Media> {
  const { fileStorage } = getServices();
  // React Native reports an unreadable part as a network error, which a queue would retry forever.
  if (!(await fileStorage.hasFile(fileName))) {
    throw new ApiError({ code: 'file_missing', status: 410, message: `File "${fileName}" is not stored` });
  }

  const data = await fileStorage.createUploadForm(fileName, mime);
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();

  try {
    return await sendRequest<Media>({
      method: 'post',
      url: '/media',
      params: { ecosystemId, ...(isVideo({ mime }) && { width, height }) },
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(progress ?? 0);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error;
    const message = `POST /media made no progress for ${UPLOAD_STALL_TIMEOUT_MS} ms`;
    throw new ApiError({ code: NETWORK_ERROR_CODE, status: null, message, cause: error });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
