import { createImage } from '../support/media.js';
import { testServer } from '../support/test-server.js';
import type { Operation, Target } from './operations.js';

const PLACEHOLDER = 'mutated-value';
const image = new Blob([await createImage().jpeg().toBuffer()]);

export interface ApiRequest {
  token: string;
  params: Record<string, string>;
  query?: object;
  body?: object;
  /** Sent instead of `body`. */
  form?: object;
}

export interface Mutation {
  path: Target['path'];
  jsonText: string;
}

function replaceValue(container, [key, ...remainingPath]: Target['path']) {
  if (key === undefined) return PLACEHOLDER;
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = replaceValue(copy[key], remainingPath);
  return copy;
}

/** A lone surrogate becomes the invalid UTF-8 that a careless encoder produces. */
function encodeForUrl(jsonText: string): string {
  const text = jsonText.startsWith('"') ? JSON.parse(jsonText) : jsonText;
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function encodeBody(operation: Operation, { body, form }: ApiRequest, jsonText: string) {
  if (operation.isUpload) {
    const formData = new FormData();
    formData.set('file', image, 'photo.jpg');
    return { content: formData, headers: {} };
  }
  if (form) {
    const text = `${new URLSearchParams({ ...form })}`.replace(PLACEHOLDER, () => encodeForUrl(jsonText));
    return { content: text, headers: { 'Content-Type': 'application/x-www-form-urlencoded' } };
  }
  const text = JSON.stringify(body)?.replace(`"${PLACEHOLDER}"`, () => jsonText);
  return { content: text, headers: { 'Content-Type': 'application/json' } };
}

export async function sendRequest(operation: Operation, validRequest: ApiRequest, mutation?: Mutation) {
  const request: ApiRequest = mutation ? replaceValue(validRequest, mutation.path) : validRequest;
  const jsonText = mutation?.jsonText ?? 'null';
  const path = operation.path.replace(/{(\w+)}/g, (_, name) => request.params[name]);
  const target = `${path}?${new URLSearchParams({ ...request.query })}`;
  const { content, headers } = encodeBody(operation, request, jsonText);

  const response = await fetch(testServer.url + target.replace(PLACEHOLDER, () => encodeForUrl(jsonText)), {
    method: operation.method,
    headers: { ...headers, Authorization: `Bearer ${request.token}` },
    body: content,
  });
  return { status: response.status, text: await response.text() };
}
