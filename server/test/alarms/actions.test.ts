import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { registerDevice } from '../support/push.js';
import { testServer } from '../support/test-server.js';
import { waitForDueJobs } from '../support/time.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

test('an acknowledgement reaches other members with the name', async () => {
  const { operator, supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();
  const connection = await supervisor.connect();

  await performAction(operator, alarm, 'ack');

  expect(await connection.waitForEvent('alarm:update')).toMatchObject({
    state: 'acknowledged',
    acknowledgedByName: 'Jonas Weber',
  });
});

test('of two concurrent acknowledgements one wins, and the other learns the name', async () => {
  const { operator, supervisor, postAlarm, getAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();

  const responses = await Promise.all(
    [operator, supervisor].map((user) => user.post(`/alarms/${alarm.id}/ack`)),
  );

  const { acknowledgedByName } = await getAlarm(alarm);
  expect(responses.filter((response) => !response.ok).map((response) => response.body.error)).toMatchObject([
    { code: 'alarm_already_acknowledged', details: { acknowledgedByName } },
  ]);
});

test('a retried acknowledgement is recorded once', async () => {
  const { operator, postAlarm, getAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();

  await performAction(operator, alarm, 'ack', { comment: 'On my way' });
  await performAction(operator, alarm, 'ack', { comment: 'On my way' });

  expect((await getAlarm(alarm)).timeline).toMatchObject([
    { kind: 'raised' },
    { kind: 'acknowledged', userName: 'Jonas Weber', comment: 'On my way' },
  ]);
});

test('an alarm acknowledged from a stale screen stays resolved', async () => {
  const { operator, postAlarm, resolveAlarm, getAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();
  await resolveAlarm();

  const response = await operator.post(`/alarms/${alarm.id}/ack`);

  expect([response.status, response.body.error.code]).toEqual([409, 'alarm_resolved']);
  expect(await getAlarm(alarm)).toMatchObject({ state: 'resolved', acknowledgedBy: null });
});

test('an acknowledged warning posted as critical is active again, with one push', async () => {
  const { operator, postAlarm } = await createAlarmFixture();
  const warning = await postAlarm({ severity: 'warning' });
  await performAction(operator, warning, 'ack');
  await waitForDueJobs();
  const device = await registerDevice(operator);

  await postAlarm();
  const alarm = await postAlarm();

  await waitForDueJobs();
  expect(alarm).toMatchObject({ id: warning.id, state: 'active', acknowledgedBy: null });
  expect(device.pushes).toHaveLength(1);
});

test('the event of an escalation says why it notifies', async () => {
  const { admin, supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'warning' });
  const connection = await admin.connect();

  await performAction(supervisor, alarm, 'escalate');

  expect(await connection.waitForEvent('alarm:update')).toMatchObject({ notificationReason: 'escalated' });
});

test('an escalation asks for a new acknowledgement', async () => {
  const { supervisor, operator, postAlarm } = await createAlarmFixture();
  const alarm = await performAction(operator, await postAlarm(), 'ack');

  const escalated = await performAction(supervisor, alarm, 'escalate');

  expect(escalated).toMatchObject({ state: 'escalated', acknowledgedBy: null });
});

test('acknowledging an escalated alarm records the name and leaves the state escalated', async () => {
  const { admin, supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await performAction(supervisor, await postAlarm(), 'escalate');

  const acknowledged = await performAction(admin, alarm, 'ack');

  expect(acknowledged).toMatchObject({ state: 'escalated', acknowledgedByName: 'Maya Okafor' });
});

test.each(['escalate', 'shelve', 'unshelve', 'close'])('an operator cannot %s', async (action) => {
  const { operator, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'warning' });

  const response = await operator.post(`/alarms/${alarm.id}/${action}`, {
    durationMinutes: 60,
    reason: 'Test',
  });

  expect(response.status).toBe(403);
});

test('a shelved alarm moves from the open list to the shelved one', async () => {
  const { supervisor, postAlarm, listAlarms } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'warning' });

  await performAction(supervisor, alarm, 'shelve', { durationMinutes: 480, reason: 'Sensor ordered' });

  expect(await listAlarms()).toEqual([]);
  expect(await listAlarms('stateFilter=shelved')).toMatchObject([{ shelveReason: 'Sensor ordered' }]);
});

test.each([
  ['a critical alarm', 'critical', { durationMinutes: 60, reason: 'Noise' }, 'alarm_not_shelvable'],
  ['over 8 hours', 'warning', { durationMinutes: 481, reason: 'Noise' }, 'invalid_input'],
  ['a blank reason', 'warning', { durationMinutes: 60, reason: ' ' }, 'invalid_input'],
])('shelving is refused for %s', async (_case, severity, body, code) => {
  const { supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm({ severity });

  expect((await supervisor.post(`/alarms/${alarm.id}/shelve`, body)).body.error.code).toBe(code);
});

test('a shelved alarm returns when it turns critical', async () => {
  const { supervisor, postAlarm, listAlarms } = await createAlarmFixture();
  const alarm = await postAlarm({ severity: 'warning' });
  await performAction(supervisor, alarm, 'shelve', { durationMinutes: 60, reason: 'Noise' });

  await postAlarm();

  expect(await listAlarms()).toMatchObject([{ id: alarm.id, shelvedUntil: null }]);
});

test('an alarm cannot be closed while its bot is online', async () => {
  const { supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();

  const response = await supervisor.post(`/alarms/${alarm.id}/close`, { reason: 'Annoying' });

  expect(response.body.error.code).toBe('alarm_bot_online');
});

test('a supervisor closes the alarm of a revoked bot', async () => {
  const { admin, supervisor, bot, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();
  await getBody(admin.post(`/bots/${bot.id}/revoke`));

  const closed = await performAction(supervisor, alarm, 'close', { reason: 'Press was sold' });

  expect(closed).toMatchObject({ state: 'resolved', resolution: 'closed', resolvedByName: 'Lena Brandt' });
});

test.each([
  [`update alarms set state = 'active', resolution = null, resolved_at = null where id = $1`, /is resolved/],
  ['delete from alarm_timeline_entries where alarm_id = $1', /append-only/],
])('the database refuses: %s', async (statement, expectedMessage) => {
  const { postAlarm, resolveAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();
  await resolveAlarm();

  await expect(testServer.context.database.execute(statement, [alarm.id])).rejects.toThrow(expectedMessage);
});

test('the database refuses to replace an acknowledgement', async () => {
  const { operator, supervisor, postAlarm } = await createAlarmFixture();
  const alarm = await performAction(operator, await postAlarm(), 'ack');

  const update = testServer.context.database.execute('update alarms set acknowledged_by = $2 where id = $1', [
    alarm.id,
    supervisor.id,
  ]);

  await expect(update).rejects.toThrow(/already acknowledged/);
});
