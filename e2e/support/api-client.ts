import axios, { type AxiosResponse, type Method } from 'axios';

import { getServerUrl } from './environment';

export type ApiClient = ReturnType<typeof createApiClient>;

/** `credential` is a user's token or a bot's secret. A `FormData` body is sent as multipart. */
export function createApiClient(credential?: string) {
  /** Resolves with `{ status, data }` whatever the status, for tests of refusals. */
  function sendRequest(method: Method, path: string, body?: unknown): Promise<AxiosResponse> {
    return axios.request({
      method,
      url: getServerUrl() + path,
      data: body,
      headers: credential ? { Authorization: `Bearer ${credential}` } : {},
      proxy: false,
      validateStatus: null,
    });
  }

  async function fetchBody(method: Method, path: string, body?: unknown) {
    const { status, data } = await sendRequest(method, path, body);
    if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(data)}`);
    return data;
  }

  return {
    sendRequest,
    get: (path: string) => fetchBody('GET', path),
    post: (path: string, body: unknown = {}) => fetchBody('POST', path, body),
    put: (path: string, body: unknown = {}) => fetchBody('PUT', path, body),
    patch: (path: string, body: unknown = {}) => fetchBody('PATCH', path, body),
    delete: (path: string) => fetchBody('DELETE', path),
  };
}
