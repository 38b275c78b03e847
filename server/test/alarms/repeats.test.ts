import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createAlarmFixture, getTimelineKinds, performAction } from './alarm-fixture.js';

test('a repeat updates value and count, and keeps the acknowledgement and the time of raising', async () => {
  const { operator, postAlarm, listAlarms } = await createAlarmFixture();
  const alarm = await postAlarm({ asset: 'Ölpumpe', value: 92, threshold: 80 });
  await performAction(operator, alarm, 'ack');

  await postAlarm({ asset: ' öLPUMPE ', value: 95 });

  expect(await listAlarms()).toMatchObject([
    {
      asset: 'Ölpumpe',
      value: 95,
      threshold: 80,
      occurrenceCount: 2,
      state: 'acknowledged',
      raisedAt: alarm.raisedAt,
    },
  ]);
});

test('rapid repeats are published about once a second, and end with the last value', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  const connection = await operator.connect();
  const startTime = performance.now();

  for (let value = 1; value <= 30; value++) await postAlarm({ value });

  await connection.waitForEvent('alarm:update', ({ value }) => value === 30);
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  expect(connection.getPayloads('alarm:update').length).toBeLessThanOrEqual(Math.ceil(elapsedSeconds) + 1);
});

test('every change of severity is published, however rapid', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  const connection = await operator.connect();

  for (const severity of ['critical', 'warning', 'critical']) await postAlarm({ severity });

  await expect
    .poll(() => connection.getPayloads('alarm:update'))
    .toMatchObject([{ severity: 'warning' }, { severity: 'critical' }]);
});

test('repeats with an alternating severity add nothing to the timeline or the chat', async () => {
  const { operator, bot, postAlarm, getAlarm } = await createAlarmFixture();
  const alarm = await postAlarm({ title: 'Oil temperature high' });

  for (let index = 0; index < 10; index++) await postAlarm({ severity: index % 2 ? 'critical' : 'warning' });

  expect(getTimelineKinds(await getAlarm(alarm))).toEqual(['raised']);
  expect((await getBody(operator.get(`/conversations/${bot.conversationId}/messages`))).items).toMatchObject([
    { alarmId: alarm.id, body: 'Press-07 · Oil temperature high' },
  ]);
});

test('a lower severity changes only the display, also when it rises back', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  await performAction(operator, await postAlarm(), 'ack');

  expect(await postAlarm({ severity: 'warning' })).toMatchObject({
    severity: 'warning',
    state: 'acknowledged',
  });
  expect(await postAlarm()).toMatchObject({ severity: 'critical', state: 'acknowledged' });
});
