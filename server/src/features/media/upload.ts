import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { ServerContext } from '../../context.js';
import { getDeclaredByteCount, receiveFile } from './multipart.js';
import { type ProcessedFile, processFile } from './processing.js';
import { insertMedia, type MediaUploader } from './queries.js';
import type { Media, VideoDimensions } from './schemas.js';
import { translateStoreFailure } from './store-errors.js';
import { getMediaKey, type MediaVariant } from './store.js';
import { createUploadDirectory, deleteUploadDirectory } from './upload-directories.js';
import { runWithinUploadQuota } from './upload-quota.js';

interface UploadRequest {
  request: Request;
  response: Response;
  query: VideoDimensions;
}

/** Inserts the row first, so that the clean-up of unattached media also covers a half-stored upload. */
async function storeMedia(
  context: ServerContext,
  uploader: MediaUploader,
  file: ProcessedFile,
  videoDimensions: VideoDimensions,
): Promise<Media> {
  const id = randomUUID();
  const saveVariant = (variant: MediaVariant, path: string) =>
    translateStoreFailure(context, context.mediaStore.saveFile(getMediaKey(id, variant), path));
  const { mime, size: byteCount, thumbnailPath } = file;
  const { width, height } = file.dimensions ?? videoDimensions;
  const hasThumbnail = thumbnailPath !== undefined;
  const newMedia = { id, mime, byteCount, width, height, hasThumbnail };

  const media = await insertMedia(context.database, uploader, newMedia);
  await saveVariant('original', file.path);
  if (hasThumbnail) await saveVariant('thumbnail', thumbnailPath);
  return media;
}

async function receiveMedia(
  context: ServerContext,
  uploader: MediaUploader,
  { request, response, query }: UploadRequest,
) {
  const temporaryDirectory = await translateStoreFailure(context, createUploadDirectory());
  try {
    const file = await translateStoreFailure(
      context,
      receiveFile(request, response, temporaryDirectory).then(processFile),
    );
    return { ...(await storeMedia(context, uploader, file, query)), byteCount: file.size };
  } finally {
    await deleteUploadDirectory(temporaryDirectory);
  }
}

export function uploadMedia(
  context: ServerContext,
  uploader: MediaUploader,
  upload: UploadRequest,
): Promise<Media> {
  return runWithinUploadQuota(context.uploadLimiter, uploader, getDeclaredByteCount(upload.request), () =>
    receiveMedia(context, uploader, upload),
  );
}
