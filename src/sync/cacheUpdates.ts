import { hashKey, type DataTag, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';

/** Keyed by the query object, so that the updates of a removed query are garbage collected. */
const updatesToReplay = new WeakMap<object, (() => void)[]>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.query.state.fetchStatus !== 'idle') return;

  const updates = updatesToReplay.get(event.query);
  updatesToReplay.delete(event.query);
  if (event.action.type === 'success') updates?.forEach((applyUpdate) => applyUpdate());
});

/**
 * Applies a socket event or a mutation result to a cached query; a query without data is not changed.
 * If the query is being fetched, the response may predate the change, so `update` runs again on the
 * response. It must therefore be idempotent, as `upsertByRevision` and `pickNewerRevision` are.
 *
 * `queryKey` is the `queryKey` of a `queryOptions()` object, which carries the type of the data.
 */
export function updateCachedData<Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  // `find` would hash the key once for every cached query.
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (!query) return;

  const applyUpdate = () => {
    const { dataUpdatedAt, isInvalidated } = query.state;
    const untaggedKey: QueryKey = queryKey;
    // Other changes may have been missed, so `dataUpdatedAt` and the invalidation are preserved.
    queryClient.setQueryData<Data>(untaggedKey, (data) => (data === undefined ? undefined : update(data)), {
      updatedAt: dataUpdatedAt,
    });
    if (isInvalidated) query.invalidate();
  };

  applyUpdate();
  if (query.state.fetchStatus !== 'idle') {
    updatesToReplay.set(query, [...(updatesToReplay.get(query) ?? []), applyUpdate]);
  }
}
