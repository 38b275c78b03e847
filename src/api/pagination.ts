import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The `select` of an infinite query whose pages hold `items`. */
export function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/**
 * Returns a list's `onEndReached`, which does nothing while the next page is loading or none is left.
 * Call it during render: a component re-renders only for the properties of `query` that have been read.
 */
export function createNextPageLoader(query: UseInfiniteQueryResult): () => Promise<void> {
  const { hasNextPage, isFetching, isFetchingNextPage, refetch, fetchNextPage } = query;

  return async () => {
    if (!hasNextPage || isFetchingNextPage) return;
    // A query runs one fetch at a time, so the next page would otherwise cancel a running refetch.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };
}
