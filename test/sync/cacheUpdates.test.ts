import { InfiniteQueryObserver, queryOptions } from '@tanstack/react-query';

import { createNextPageLoader } from '../../src/api/pagination';
import { queryClient } from '../../src/api/queryClient';
import { updateCachedData } from '../../src/sync/cacheUpdates';
import { acceptRevision, removeByRevision, upsertByRevision } from '../../src/sync/revisions';

interface Item {
  id: string;
  revision: number;
}

const itemsQuery = queryOptions<Item[]>({ queryKey: ['items'] });

function startSlowFetch() {
  let respond!: (items: Item[]) => void;
  const response = new Promise<Item[]>((resolve) => (respond = resolve));
  const fetching = queryClient.fetchQuery({ ...itemsQuery, staleTime: 0, queryFn: () => response });
  return (items: Item[]) => {
    respond(items);
    return fetching;
  };
}

function applyEvent(item: Item) {
  updateCachedData(itemsQuery.queryKey, (items) => upsertByRevision(items, item));
}

afterEach(() => queryClient.clear());

test('an event with an older revision is ignored', () => {
  queryClient.setQueryData(itemsQuery.queryKey, [{ id: 'a', revision: 3 }]);

  applyEvent({ id: 'a', revision: 2 });

  expect(queryClient.getQueryData(itemsQuery.queryKey)).toEqual([{ id: 'a', revision: 3 }]);
});

test('an event during the first load is not lost', async () => {
  const finishFetch = startSlowFetch();

  applyEvent({ id: 'a', revision: 1 });
  await finishFetch([]);

  expect(queryClient.getQueryData(itemsQuery.queryKey)).toEqual([{ id: 'a', revision: 1 }]);
});

test('a slow response does not bring back an item that an event removed', async () => {
  queryClient.setQueryData(itemsQuery.queryKey, [{ id: 'a', revision: 1 }]);
  const finishFetch = startSlowFetch();

  updateCachedData(itemsQuery.queryKey, (items) => removeByRevision(items, { id: 'a', revision: 2 }));
  await finishFetch([{ id: 'a', revision: 1 }]);

  expect(queryClient.getQueryData(itemsQuery.queryKey)).toEqual([]);
});

test('a response with a higher revision than the event is kept', async () => {
  const finishFetch = startSlowFetch();

  applyEvent({ id: 'a', revision: 2 });
  await finishFetch([{ id: 'a', revision: 3 }]);

  expect(queryClient.getQueryData(itemsQuery.queryKey)).toEqual([{ id: 'a', revision: 3 }]);
});

test('an event leaves an invalidated query invalidated', async () => {
  queryClient.setQueryData(itemsQuery.queryKey, []);
  await queryClient.invalidateQueries();

  applyEvent({ id: 'a', revision: 1 });

  expect(queryClient.getQueryState(itemsQuery.queryKey)?.isInvalidated).toBe(true);
});

test('a revision below one that was accepted is refused', () => {
  acceptRevision({ id: 'a', revision: 3 });

  expect(acceptRevision({ id: 'a', revision: 2 })).toBe(false);
});

test('the next page loads after a running refetch instead of cancelling it', async () => {
  let revision = 1;
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => `page ${pageParam} at revision ${revision}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
  });
  const unsubscribe = observer.subscribe(() => {});
  await observer.refetch();
  revision = 2;
  void observer.refetch();

  await createNextPageLoader(observer.getCurrentResult())();

  expect(observer.getCurrentResult().data?.pages).toEqual(['page 1 at revision 2', 'page 2 at revision 2']);
  unsubscribe();
});
