import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, MINUTE_MS } from '../support/time.js';
import { resolveAlarmByRun } from '../../src/features/alarms/run-service.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

async function createHistoryFixture() {
  const fixture = await createAlarmFixture();
  const history = [
    ['Pump', 'critical'],
    ['Oven', 'warning'],
    ['pump', 'warning'],
  ];
  for (const [asset, severity] of history) {
    await fixture.postAlarm({ asset, severity });
    await fixture.resolveAlarm({ asset });
  }
  return fixture;
}

const getAssets = (alarms) => alarms.map((alarm) => alarm.asset);

test('history is paged, newest first', async () => {
  const { listPage } = await createHistoryFixture();

  const firstPage = await listPage('stateFilter=history&limit=2');
  const secondPage = await listPage(`stateFilter=history&limit=2&cursor=${firstPage.nextCursor}`);

  expect([getAssets(firstPage.items), getAssets(secondPage.items)]).toEqual([['pump', 'Oven'], ['Pump']]);
  expect(secondPage.nextCursor).toBeNull();
});

test.each([
  ['severity=warning', ['pump', 'Oven']],
  ['asset=PUMP', ['pump', 'Pump']],
  ['asset=PUMP&severity=critical', ['Pump']],
])('history is filtered by %s', async (filter, expectedAssets) => {
  const { listAlarms } = await createHistoryFixture();

  expect(getAssets(await listAlarms(`stateFilter=history&${filter}`))).toEqual(expectedAssets);
});

test('each asset of the history is listed once', async () => {
  const { operator, ecosystemId } = await createHistoryFixture();

  const { items } = await getBody(operator.get(`/ecosystems/${ecosystemId}/alarm-assets`));

  expect(getAssets(items).map((asset) => asset.toLowerCase())).toEqual(['oven', 'pump']);
});

test('the previous occurrence says who handled it, how long it took and what was written last', async () => {
  const { operator, supervisor, postAlarm, resolveAlarm, getAlarm } = await createAlarmFixture();
  const previous = await postAlarm({ severity: 'warning' });
  await performAction(operator, previous, 'ack', { comment: 'Looking' });
  advanceTime(24 * MINUTE_MS);
  await resolveAlarm();
  await performAction(supervisor, previous, 'comments', { comment: 'Cooler filter was blocked' });

  const { previousOccurrence } = await getAlarm(await postAlarm({ severity: 'warning' }));

  expect(Math.round(previousOccurrence.durationSeconds / 60)).toBe(24);
  expect(previousOccurrence).toMatchObject({
    alarmId: previous.id,
    handledByName: 'Jonas Weber',
    comment: 'Cooler filter was blocked',
    commentAuthorName: 'Lena Brandt',
  });
});

test.each([
  [59, true],
  [61, false],
])('%i minutes after a repair, isRecurrence is %s', async (minuteCount, isRecurrence) => {
  const { operator, postAlarm } = await createAlarmFixture();
  const { id: alarmId } = await postAlarm({ severity: 'info' });
  await runTransaction(testServer.context, (transaction) =>
    resolveAlarmByRun(transaction, { alarmId, runId: randomUUID(), userId: operator.id }),
  );
  advanceTime(minuteCount * MINUTE_MS);

  expect(await postAlarm({ severity: 'info' })).toMatchObject({ isRecurrence });
});

test('a fault that cleared by itself does not return as a recurrence', async () => {
  const { postAlarm, resolveAlarm } = await createAlarmFixture();
  await postAlarm();
  await resolveAlarm();

  expect(await postAlarm()).toMatchObject({ isRecurrence: false });
});
