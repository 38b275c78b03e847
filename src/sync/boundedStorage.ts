import AsyncStorage from '@react-native-async-storage/async-storage';

import { readEntriesWithPrefix } from '../stores/prefixedStorage';

interface StorageLimits {
  maxEntryLength: number;
  maxTotalLength: number;
}

/** Digits of the write time that precedes each stored value. */
const TIMESTAMP_LENGTH = 14;

/**
 * A view of the AsyncStorage keys under `prefix` that stays within `limits`: an oversized value is not
 * stored, and the least recently written entries are evicted. Call `entries` once before writing.
 */
export function createBoundedStorage(prefix: string, { maxEntryLength, maxTotalLength }: StorageLimits) {
  /** Ordered from the least to the most recently written. */
  const lengthsByKey = new Map<string, number>();

  function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    return AsyncStorage.removeItem(key);
  }

  function selectKeysToEvict(): string[] {
    let totalLength = 0;
    return [...lengthsByKey]
      .reverse()
      .filter(([, length]) => (totalLength += length) > maxTotalLength)
      .map(([key]) => key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxEntryLength) return removeItem(key);

    lengthsByKey.delete(key);
    lengthsByKey.set(key, value.length);
    const timestamp = String(Date.now()).padStart(TIMESTAMP_LENGTH, '0');
    await Promise.all([...selectKeysToEvict().map(removeItem), AsyncStorage.setItem(key, timestamp + value)]);
  }

  async function getItem(key: string): Promise<string | undefined> {
    return (await AsyncStorage.getItem(key))?.slice(TIMESTAMP_LENGTH);
  }

  async function entries(): Promise<[string, string][]> {
    const oldestFirst = (await readEntriesWithPrefix(prefix))
      .map(({ key, value }) => ({ key, value, writtenAtMs: Number(value.slice(0, TIMESTAMP_LENGTH)) }))
      .sort((first, second) => first.writtenAtMs - second.writtenAtMs)
      .map(({ key, value }): [string, string] => [key, value.slice(TIMESTAMP_LENGTH)]);

    oldestFirst.forEach(([key, value]) => lengthsByKey.set(key, value.length));
    return oldestFirst;
  }

  return { getItem, setItem, removeItem, entries };
}
