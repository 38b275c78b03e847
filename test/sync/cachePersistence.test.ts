import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { getAlarmListQuery } from '../../src/api/alarms';
import { MEMORY_ONLY, queryClient } from '../../src/api/queryClient';
import { createBoundedStorage } from '../../src/sync/boundedStorage';
import { startCachePersistence } from '../../src/sync/cachePersistence';
import { createAlarm } from '../alarms/alarmFactories';
import { createUser } from '../support/factories';

const session = { serverAddress: 'https://plant.example', token: 'token-1', user: createUser() };
const limits = { maxEntryLength: 6, maxTotalLength: 10 };

/** Runs `fillCache` in one session, then starts `nextSession` on an empty memory. */
async function relaunchAfter(fillCache: () => unknown, nextSession = session) {
  const stopPersistence = await startCachePersistence(session);
  await fillCache();
  queryClient.setQueryData(['marker'], 'written last');
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain('marker'));
  stopPersistence();
  queryClient.clear();
  (await startCachePersistence(nextSession))();
}

afterEach(() => queryClient.clear());

test('a memory-only query is not stored', async () => {
  await relaunchAfter(() =>
    queryClient.fetchQuery({ ...MEMORY_ONLY, queryKey: ['secret'], queryFn: () => 'swb_secret' }),
  );

  expect(queryClient.getQueryData(['secret'])).toBeUndefined();
  expect(queryClient.getQueryData(['marker'])).toBe('written last');
});

test('an infinite query is stored with its first two pages', async () => {
  await relaunchAfter(() =>
    queryClient.setQueryData(['paged'], { pages: ['a', 'b', 'c'], pageParams: [1, 2, 3] }),
  );

  expect(queryClient.getQueryData(['paged'])).toEqual({ pages: ['a', 'b'], pageParams: [1, 2] });
});

test('a list that exceeds the entry size is stored with the items that fit', async () => {
  const items = ['a', 'b', 'c'].map((letter) => letter.repeat(250_000));

  await relaunchAfter(() => queryClient.setQueryData(['list'], items));

  expect(queryClient.getQueryData(['list'])).toHaveLength(2);
});

test('of 2,000 open alarms, the stored ones include the critical alarm that arrived last', async () => {
  const warnings = Array.from({ length: 1_999 }, (_, index) =>
    createAlarm({ id: `warning-${index}`, severity: 'warning' }),
  );
  const alarms = [...warnings, createAlarm({ id: 'critical', severity: 'critical' })];
  const options = getAlarmListQuery('ecosystem-1', 'open');

  await relaunchAfter(() => queryClient.fetchQuery({ ...options, queryFn: () => alarms }));

  expect(queryClient.getQueryData(options.queryKey)?.[0]?.id).toBe('critical');
});

test('the same user ID on another server has its own cache', async () => {
  await relaunchAfter(() => undefined, { ...session, serverAddress: 'https://other.example' });

  expect(queryClient.getQueryData(['marker'])).toBeUndefined();
});

test('a full cache evicts its oldest entry and nothing outside its prefix', async () => {
  await AsyncStorage.setItem('sendQueue', 'unsent messages');
  const storage = createBoundedStorage('cache/', limits);

  for (const key of ['cache/a', 'cache/b', 'cache/a', 'cache/c']) await storage.setItem(key, '12345');

  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['cache/a', 'cache/c', 'sendQueue']);
});

test('an oversized value is not stored and removes its outdated predecessor', async () => {
  const storage = createBoundedStorage('cache/', limits);
  await storage.setItem('cache/a', '12345');

  await storage.setItem('cache/a', '1234567');

  expect(await storage.entries()).toEqual([]);
});
