import type { BrowserContext, Route } from '@playwright/test';

interface FailureOptions {
  status?: number;
  code?: string;
}

/** Matches a request against a pattern such as "POST /alarms/:id/ack". The query string is ignored. */
function matchesPattern(route: Route, pattern: string): boolean {
  const request = route.request();
  const expression = new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`);
  return expression.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

/** Each fault applies to the requests that match `pattern`, and resolves with a function that ends it. */
export function createRequestFaults(context: BrowserContext, serverPort: number) {
  async function interceptRequests(pattern: string, handleRoute: (route: Route) => unknown) {
    let isActive = true;
    await context.route(
      (url) => url.port === String(serverPort),
      (route) => (isActive && matchesPattern(route, pattern) ? handleRoute(route) : route.fallback()),
    );
    return () => {
      isActive = false;
    };
  }

  return {
    /** Answers with an API error. */
    failRequests(pattern: string, { status = 500, code = 'internal_error' }: FailureOptions = {}) {
      const json = { error: { code, message: `The test failed ${pattern} with status ${status}` } };
      return interceptRequests(pattern, (route) => route.fulfill({ status, json }));
    },

    /** Lets the request reach the server and loses the response. */
    dropResponses(pattern: string) {
      return interceptRequests(pattern, async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      });
    },

    /** Keeps the request pending until the fault ends. */
    async delayRequests(pattern: string) {
      const pendingRoutes: Route[] = [];
      const stopIntercepting = await interceptRequests(pattern, (route) => pendingRoutes.push(route));
      return async () => {
        stopIntercepting();
        await Promise.all(pendingRoutes.map((route) => route.continue()));
      };
    },
  };
}
