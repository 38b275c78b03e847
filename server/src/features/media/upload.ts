import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { ServerContext } from '../../context.js';
import { receiveFile } from './multipart.js';
import { type ProcessedFile, processFile } from './processing.js';
import { insertMedia, type MediaUploader } from './queries.js';
import type { Media, VideoDimensions } from './schemas.js';
import { translateStoreFailure } from './store-errors.js';
import { getMediaKey } from './store.js';
import { createUploadDirectory, deleteUploadDirectory } from './upload-directories.js';

interface UploadRequest {
  request: Request;
  response: Response;
  query: VideoDimensions;
}

/** Inserts the row first, so that the clean-up of unattached media also covers a half-stored upload. */
export async function storeMedia(
  context: ServerContext,
  uploader: MediaUploader,
  file: ProcessedFile,
  videoDimensions: VideoDimensions = {},
): Promise<Media> {
  const id = randomUUID();
  const { mime, size: byteCount, thumbnailPath } = file;
  const { width, height } = file.dimensions ?? videoDimensions;
  const hasThumbnail = thumbnailPath !== undefined;
  const media = await insertMedia(context.database, uploader, {
    id,
    mime,
    byteCount,
    width,
    height,
    hasThumbnail,
  });

  await translateStoreFailure(context, context.mediaStore.saveFile(getMediaKey(id, 'original'), file.path));
  if (hasThumbnail) {
    await translateStoreFailure(
      context,
      context.mediaStore.saveFile(getMediaKey(id, 'thumbnail'), thumbnailPath),
    );
  }
  return media;
}

export async function uploadMedia(
  context: ServerContext,
  uploader: MediaUploader,
  { request, response, query }: UploadRequest,
): Promise<Media> {
  const temporaryDirectory = await translateStoreFailure(context, createUploadDirectory());
  try {
    const file = await translateStoreFailure(
      context,
      receiveFile(request, response, temporaryDirectory).then(processFile),
    );
    return await storeMedia(context, uploader, file, query);
  } finally {
    await deleteUploadDirectory(temporaryDirectory);
  }
}
