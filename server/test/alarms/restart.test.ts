import { expect, test } from 'vitest';
import { registerDevice } from '../support/push.js';
import { startTestServer, testServer } from '../support/test-server.js';
import { advanceTime, MINUTE_MS, SECOND_MS } from '../support/time.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

test('after a restart, an alarm acknowledged just before its reminder gets none, and another gets its own', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  const device = await registerDevice(operator);
  const acknowledgedAlarm = await postAlarm({ asset: 'Acknowledged' });
  const ignoredAlarm = await postAlarm({ asset: 'Ignored' });
  await expect.poll(() => device.pushes).toHaveLength(2);
  advanceTime(Date.parse(acknowledgedAlarm.raisedAt) + 5 * MINUTE_MS - SECOND_MS - Date.now());
  await performAction(operator, acknowledgedAlarm, 'ack');

  await testServer.stop();
  advanceTime(MINUTE_MS);
  const { context } = await startTestServer({}, { pushSenders: testServer.context.pushSenders });

  const countDueJobs = () =>
    context.database.execute('select from graphile_worker.jobs where run_at <= $1', [new Date()]);
  await expect.poll(countDueJobs).toBe(0);
  expect(device.pushes.slice(2)).toMatchObject([{ data: { alarmId: ignoredAlarm.id } }]);
});
