export type DemoApiClient = ReturnType<typeof createApiClient>;

/** Calls the real API with a user's token or a bot's secret. A `FormData` body is sent as multipart. */
export function createApiClient(serverUrl: string, credential?: string) {
  function createMethod(method: string) {
    /** `Body` is the route's response type, from its feature's schemas. */
    return async <Body = unknown>(path: string, body?: object): Promise<Body> => {
      const headers = new Headers(credential ? { Authorization: `Bearer ${credential}` } : {});
      if (body && !(body instanceof FormData)) headers.set('Content-Type', 'application/json');

      const response = await fetch(serverUrl + path, {
        method,
        headers,
        body: body instanceof FormData ? body : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return JSON.parse(text || 'null') as Body;
    };
  }

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
