import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { ServerContext } from '../../context.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { THUMBNAIL_MIME } from './processing.js';
import { findReadableMedia } from './queries.js';
import { translateStoreFailure } from './store-errors.js';
import { type ByteRange, getMediaKey } from './store.js';

const UNSATISFIABLE_RANGE = -1;

interface DownloadRequest {
  context: ServerContext;
  caller: { userId: string };
  params: { id: string };
  request: Request;
  response: Response;
}

/** A malformed header and a request for several ranges get the whole file, as RFC 9110 allows. */
function parseRange(request: Request, response: Response, byteCount: number): ByteRange | undefined {
  const ranges = request.range(byteCount, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byteCount}`);
    throw new ApiError('range_not_satisfiable', `Range: the file has ${byteCount} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendStream(stream: Readable, response: Response): Promise<void> {
  await pipeline(stream, response).catch((error: unknown) => {
    // A video player closes its request whenever it seeks.
    const isClientAbort =
      error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientAbort) throw error;
  });
}

export async function sendMedia({ context, caller, params, request, response }: DownloadRequest) {
  const media = await findReadableMedia(context.database, caller.userId, params.id);
  if (!media) throw createNotFoundError('Media', params.id);

  const range = parseRange(request, response, media.byteCount);
  const key = getMediaKey(params.id, 'original');
  const stream = await translateStoreFailure(context, context.mediaStore.openStream(key, range));

  const { start, end } = range ?? { start: 0, end: media.byteCount - 1 };
  response.set({ 'Content-Type': media.mime, 'Content-Length': end - start + 1, 'Accept-Ranges': 'bytes' });
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${media.byteCount}`);
  await sendStream(stream, response);
}

export async function sendThumbnail({ context, caller, params, response }: DownloadRequest) {
  const media = await findReadableMedia(context.database, caller.userId, params.id);
  if (!media?.hasThumbnail) throw createNotFoundError('Thumbnail', params.id);

  const key = getMediaKey(params.id, 'thumbnail');
  const stream = await translateStoreFailure(context, context.mediaStore.openStream(key));
  await sendStream(stream, response.type(THUMBNAIL_MIME));
}
