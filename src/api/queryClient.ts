import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { isOffline } from '../stores/connectionStore';
import { isRetryableError } from './apiError';

export const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data out of AsyncStorage. */
      isMemoryOnly?: boolean;
      /** Returns the part of the data to keep in AsyncStorage, for data that grows without bound. */
      getStoredData?: () => unknown;
    };
  }
}

/** Spread into the options of a query whose data is secret or short-lived, such as search results. */
export const MEMORY_ONLY = { meta: { isMemoryOnly: true }, gcTime: 60_000 } as const;

// `networkMode: 'always'` because the device's online state does not show whether the plant's server is
// reachable.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnWindowFocus: false,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && isRetryableError(error) && !isOffline(),
    },
    // Variables and results can hold passwords and secrets, so they are dropped when their component unmounts.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
