import { expect, test } from 'vitest';
import { registerDevice } from '../support/push.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, HOUR_MS, MINUTE_MS, waitForDueJobs } from '../support/time.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

async function advanceMinutes(minuteCount: number) {
  advanceTime(minuteCount * MINUTE_MS);
  await waitForDueJobs();
}

function setAutoEscalation(ecosystemId: string, seconds: number) {
  return testServer.context.database.execute(
    'update ecosystems set auto_escalation_seconds = $2 where id = $1',
    [ecosystemId, seconds],
  );
}

test('a critical alarm is pushed every 5 minutes for half an hour, then every 30 minutes', async () => {
  const { operator, postAlarm, resolveAlarm } = await createAlarmFixture();
  const device = await registerDevice(operator);
  await postAlarm();
  await waitForDueJobs();

  const pushCounts = [];
  for (const minuteCount of [4, 1, 5, 5, 5, 5, 5, 25, 5, 30]) {
    await advanceMinutes(minuteCount);
    pushCounts.push(device.pushes.length);
  }

  expect(pushCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 7, 8, 9]);
  await resolveAlarm();
});

test('reminders that were missed during an outage are sent as one', async () => {
  const { operator, postAlarm, resolveAlarm } = await createAlarmFixture();
  await postAlarm();
  await waitForDueJobs();
  const device = await registerDevice(operator);

  await advanceMinutes(22);

  expect(device.pushes).toHaveLength(1);
  await resolveAlarm();
});

test('a warning gets no reminder', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  await postAlarm({ severity: 'warning' });
  await waitForDueJobs();
  const device = await registerDevice(operator);

  await advanceMinutes(6);

  expect(device.pushes).toEqual([]);
});

test('automatic escalation is off by default', async () => {
  const { postAlarm, getAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();

  await advanceMinutes(120);

  expect((await getAlarm(alarm)).state).toBe('active');
});

test("only an unacknowledged critical alarm escalates after the ecosystem's time", async () => {
  const { ecosystemId, admin, postAlarm, listAlarms } = await createAlarmFixture();
  await setAutoEscalation(ecosystemId, 120);
  await postAlarm({ asset: 'Warning', severity: 'warning' });
  await performAction(admin, await postAlarm({ asset: 'Acknowledged' }), 'ack');
  await postAlarm({ asset: 'Ignored' });

  await advanceMinutes(2);

  expect(await listAlarms()).toMatchObject([
    { asset: 'Ignored', state: 'escalated' },
    { asset: 'Acknowledged', state: 'acknowledged' },
    { asset: 'Warning', state: 'active' },
  ]);
});

test('an escalation that coincides with a reminder replaces it', async () => {
  const { ecosystemId, postAlarm, getAlarm } = await createAlarmFixture();
  await setAutoEscalation(ecosystemId, 300);
  const alarm = await postAlarm();

  await advanceMinutes(5);

  expect(await getAlarm(alarm)).toMatchObject({ state: 'escalated', remindedAt: null });
});

test('a shelved alarm returns by itself', async () => {
  const { supervisor, postAlarm, listAlarms } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'info' });
  await performAction(supervisor, alarm, 'shelve', { durationMinutes: 60, reason: 'Noise' });

  await advanceMinutes(60);

  expect(await listAlarms()).toMatchObject([{ id: alarm.id }]);
});

test('a supervisor closes an alarm once its bot is offline', async () => {
  const { supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'warning' });
  advanceTime(HOUR_MS);

  const closeAlarm = async () =>
    (await supervisor.post(`/alarms/${alarm.id}/close`, { reason: 'Unplugged' })).body;

  await expect.poll(closeAlarm).toMatchObject({ state: 'resolved' });
});
