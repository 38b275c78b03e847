import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './errors.js';

const MAX_BODY_KILOBYTES = 256;
export const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

/** A repeated form field arrives as an array. */
export type FormFields = Record<string, unknown>;
export type FormMapper = (fields: FormFields) => unknown;

const parseJson = promisify(express.json({ limit: `${MAX_BODY_KILOBYTES}kb` }));
const parseForm = promisify(express.urlencoded({ limit: `${MAX_BODY_KILOBYTES}kb` }));

function translateParserError(error: unknown): never {
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) {
    throw new ApiError('payload_too_large', `The body exceeds the limit of ${MAX_BODY_KILOBYTES} KB`);
  }
  if (status === 415) throw new ApiError('unsupported_media_type', 'The body must be encoded as UTF-8');
  // The parser's own message quotes the body, which may hold a password.
  throw new ApiError('invalid_input', 'The body is not valid JSON or form data');
}

function createContentTypeError(request: Request): ApiError {
  const contentType = JSON.stringify(request.get('Content-Type') ?? '');
  return new ApiError('unsupported_media_type', `Content-Type ${contentType}: send "application/json"`);
}

/** Reads a JSON body, or a form body if `mapForm` is given. A request without a body gives `{}`. */
export async function readRequestBody(request: Request, response: Response, mapForm?: FormMapper) {
  const contentType = request.is(['application/json', FORM_CONTENT_TYPE]);
  if (contentType === null || request.get('Content-Length') === '0') return {};

  if (contentType === 'application/json') {
    await parseJson(request, response).catch(translateParserError);
    const body: unknown = request.body;
    return body;
  }
  if (contentType !== FORM_CONTENT_TYPE || !mapForm) throw createContentTypeError(request);

  await parseForm(request, response).catch(translateParserError);
  const fields = request.body as FormFields;
  // `curl -d` labels JSON as a form unless the header is set.
  if (Object.keys(fields)[0]?.trimStart().startsWith('{')) throw createContentTypeError(request);
  return mapForm(fields);
}
