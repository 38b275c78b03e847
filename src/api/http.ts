import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { recordFailedRequest } from '../stores/connectionStore';
import { endSession, getSession } from '../stores/sessionStore';
import {
  ApiError,
  hasErrorStatus,
  isNetworkError,
  NETWORK_ERROR_CODE,
  UNEXPECTED_RESPONSE_CODE,
} from './apiError';
import { getServerUrl } from './serverAddress';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server and bearer token of a request. */
export interface RequestTarget {
  serverAddress: string;
  token?: string;
}

type RequestConfig = AxiosRequestConfig & { method: string; url: string };

const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    details: z.record(z.string(), z.unknown()).optional().catch(undefined),
  }),
});

export function getAuthorizationHeaders({ token }: RequestTarget): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function calibrateClock(response: AxiosResponse | undefined, startedAtMs: number): void {
  const serverTimeMs = Number(response?.headers['x-server-time']);
  if (serverTimeMs > 0) recordServerTime(serverTimeMs, Date.now() - startedAtMs);
}

// The server's own message can quote user content, so it stays in `cause` and out of crash reports.
function createApiError(config: RequestConfig, response: AxiosResponse | undefined, cause?: unknown) {
  const status = response?.status ?? null;
  const body = errorBodySchema.safeParse(response?.data).data?.error;
  // A 5xx without our error body comes from a proxy whose upstream is down.
  const code =
    body?.code ?? (status === null || status >= 500 ? NETWORK_ERROR_CODE : UNEXPECTED_RESPONSE_CODE);
  const message = `${config.method.toUpperCase()} ${config.url} failed with code ${code}, status ${status}`;
  const retryAfterMs = Number(response?.headers['retry-after']) * 1_000 || 0;
  return new ApiError({ code, status, message, details: body?.details, retryAfterMs, cause });
}

/** Sends a request outside the current session, as signing in and revoking an old token do. */
export async function sendRequestTo<Data>(target: RequestTarget, config: RequestConfig): Promise<Data> {
  const startedAtMs = Date.now();
  try {
    const response = await axios.request<Data>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      url: getServerUrl(target.serverAddress, config.url),
      headers: { ...config.headers, ...getAuthorizationHeaders(target) },
    });
    calibrateClock(response, startedAtMs);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    if (isCancel(error)) throw error;
    calibrateClock(response, startedAtMs);
    throw createApiError(config, response, error);
  }
}

/**
 * Sends a request as the signed-in user. A 401 ends the session. Once the session has ended the request
 * fails like a network error, so queued work is kept and no response reaches the next user's cache.
 */
export async function sendRequest<Data>(config: RequestConfig): Promise<Data> {
  const session = getSession();
  if (!session) throw createApiError(config, undefined);
  const isSessionCurrent = () => getSession()?.token === session.token;

  try {
    const data = await sendRequestTo<Data>(session, config);
    if (isSessionCurrent()) return data;
  } catch (error) {
    if (isSessionCurrent() && hasErrorStatus(error, 401)) endSession({ hasExpired: true });
    if (!isSessionCurrent()) throw createApiError(config, undefined, error);
    if (isNetworkError(error)) recordFailedRequest();
    throw error;
  }
  throw createApiError(config, undefined);
}
