import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../http/errors.js';
import { createInputError } from '../../http/validation.js';
import { createSizeError, MAX_BYTES } from './limits.js';

/** Room for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 16_384;

export interface ReceivedFile {
  path: string;
  size: number;
}

function translateMultipartError(error: unknown): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw createSizeError('video');
  // Writing the temporary file failed, which is not the client's fault.
  if (error instanceof Error && 'syscall' in error) throw error;
  throw createInputError('file', 'expected a complete multipart body with exactly one part, named "file"');
}

/** Returns the largest size that the request's file can have, or refuses the request by its headers. */
export function getDeclaredByteCount(request: Request): number {
  if (!request.is('multipart/form-data')) {
    throw new ApiError('unsupported_media_type', 'Content-Type: send "multipart/form-data"');
  }
  const byteCount = Number(request.get('Content-Length') ?? MAX_BYTES.video);
  if (byteCount > MAX_BYTES.video + MULTIPART_OVERHEAD_BYTES) throw createSizeError('video');
  return byteCount;
}

/** Streams the request's `file` part into `directory`. */
export async function receiveFile(
  request: Request,
  response: Response,
  directory: string,
): Promise<ReceivedFile> {
  const limits = { fileSize: MAX_BYTES.video, files: 1, fields: 0 };
  const parseMultipart = multer({ dest: directory, limits, defParamCharset: 'utf8' }).single('file');
  await promisify(parseMultipart)(request, response).catch(translateMultipartError);
  if (!request.file) throw createInputError('file', 'expected a part named "file" with a file name');
  return request.file;
}
