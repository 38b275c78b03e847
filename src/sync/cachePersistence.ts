import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { z } from 'zod';

import { CACHE_MAX_AGE_MS, queryClient } from '../api/queryClient';
import { reportError, runInBackground } from '../services/reportError';
import { listKeysWithPrefix } from '../stores/prefixedStorage';
import type { Session } from '../stores/sessionStore';
import { getUserStorageKey } from '../stores/userStorageKey';
import { createBoundedStorage } from './boundedStorage';

const STORAGE_NAME = 'queryCache';
const WRITE_DELAY_MS = 500;
const MAX_PERSISTED_PAGE_COUNT = 2;
// Android cannot read an entry above about 2 MB, and a character takes up to 3 bytes.
const STORAGE_LIMITS = { maxEntryLength: 600_000, maxTotalLength: 4_000_000 };
/** In characters. The remainder is for the query's key and state. */
const MAX_LIST_LENGTH = STORAGE_LIMITS.maxEntryLength - 1_000;

const infiniteDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function keepFirstPages(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  if (!infiniteData) return data;
  return {
    pages: infiniteData.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: infiniteData.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Returns the leading items whose JSON fits into one entry. */
function keepFirstItems(items: readonly unknown[]): unknown[] {
  let totalLength = 0;
  const excessIndex = items.findIndex(
    (item) => (totalLength += JSON.stringify(item).length + 1) > MAX_LIST_LENGTH,
  );
  return items.slice(0, excessIndex < 0 ? undefined : excessIndex);
}

function limitData(data: unknown): unknown {
  return Array.isArray(data) ? keepFirstItems(data) : keepFirstPages(data);
}

function serializeQuery({ state, ...query }: PersistedQuery): string {
  const getStoredData = queryClient.getQueryCache().get(query.queryHash)?.meta?.getStoredData;
  return JSON.stringify({
    ...query,
    state: { data: limitData(getStoredData?.() ?? state.data), dataUpdatedAt: state.dataUpdatedAt },
  });
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type === 'updated') return event.action.type === 'success' || event.action.type === 'setState';
  return event.type === 'removed';
}

/**
 * Loads the user's cached queries and from then on writes every change back, one entry per query.
 * Resolves with the function that stops the writing.
 */
export async function startCachePersistence(session: Session): Promise<() => void> {
  const prefix = `${getUserStorageKey(session, STORAGE_NAME)}/`;
  const storage = createBoundedStorage(prefix, STORAGE_LIMITS);
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    serialize: serializeQuery,
  });
  await persister
    .restoreQueries(queryClient)
    .catch((error: unknown) => reportError(error, 'Restoring the query cache'));

  const queryCache = queryClient.getQueryCache();
  const changedQueryHashes = new Set<string>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeQuery(queryHash: string) {
    const query = queryCache.get(queryHash);
    const hasData = query?.state.data !== undefined;
    return hasData ? persister.persistQuery(query) : storage.removeItem(`${prefix}-${queryHash}`);
  }

  function writeChangedQueries() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    changedQueryHashes.forEach((queryHash) =>
      runInBackground(writeQuery(queryHash), 'Writing a cached query'),
    );
    changedQueryHashes.clear();
  }

  const unsubscribeFromCache = queryCache.subscribe((event) => {
    if (event.query.meta?.isMemoryOnly || !isDataChange(event)) return;
    changedQueryHashes.add(event.query.queryHash);
    writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
  });
  const appStateSubscription = AppState.addEventListener('change', writeChangedQueries);

  return () => {
    unsubscribeFromCache();
    appStateSubscription.remove();
    clearTimeout(writeTimer);
  };
}

/** Deletes the stored queries of every user. */
export async function clearPersistedCache(): Promise<void> {
  const keys = await listKeysWithPrefix(`${STORAGE_NAME}/`);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
