import { getServices } from '../services/services';

export type ServerAddressResult = { address: string } | { error: 'empty' | 'insecure' | 'malformed' };

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Accepts surrounding spaces, capitals, a port, a sub-path and a trailing slash. Requires https. */
export function normalizeServerAddress(input: string): ServerAddressResult {
  const text = input.trim();
  if (text === '') return { error: 'empty' };
  if (!/^https:\/\//i.test(text)) return { error: 'insecure' };

  const url = /\s/.test(text) ? null : parseUrl(text);
  if (!url || url.username || url.password) return { error: 'malformed' };

  return { address: `${url.origin.toLowerCase()}${url.pathname.replace(/\/+$/, '')}` };
}

/** Splits a normalized address into the origin to connect to and the sub-path, which may be empty. */
export function resolveServerAddress(serverAddress: string): { origin: string; basePath: string } {
  const url = new URL(serverAddress);
  return {
    origin: getServices().resolveServerOrigin(url.origin),
    basePath: url.pathname.replace(/\/$/, ''),
  };
}

/** `path` is relative to the server and starts with a slash, as the `url` of a media item does. */
export function getServerUrl(serverAddress: string, path: string): string {
  const { origin, basePath } = resolveServerAddress(serverAddress);
  return `${origin}${basePath}${path}`;
}
