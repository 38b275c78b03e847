import type { Page } from '@playwright/test';

/** Makes the first page of the list at `urlPattern` announce a next page, and fails the request for it. */
export function failNextPage(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, async (route) => {
    if (new URL(route.request().url()).searchParams.has('cursor')) return route.abort();
    const firstPage = await (await route.fetch()).json();
    return route.fulfill({ json: { ...firstPage, nextCursor: 'next' } });
  });
}

/** Applies `overrides` to each item of the list at `urlPattern`. */
export function overrideListItems(page: Page, urlPattern: RegExp, overrides: object) {
  return page.route(urlPattern, async (route) => {
    const { items } = await (await route.fetch()).json();
    return route.fulfill({ json: { items: items.map((item: object) => ({ ...item, ...overrides })) } });
  });
}

/** Keeps the requests to `urlPattern` pending. The returned function fails them, and all later ones. */
export async function delayThenFail(page: Page, urlPattern: RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const json = { error: { code: 'internal_error', message: `The test failed ${urlPattern}` } };
  await page.route(urlPattern, (route) => failure.then(() => route.fulfill({ status: 500, json })));
  return failRequests;
}
