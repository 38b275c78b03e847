import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The `select` of an infinite query whose pages hold `items`. */
export function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Does nothing while the next page is loading or none is left. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // A query runs one fetch at a time, so the next page would otherwise cancel a running refetch.
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
