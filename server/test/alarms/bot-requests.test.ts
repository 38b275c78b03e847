import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createAlarmFixture } from './alarm-fixture.js';

test('a form post may use any case, numeric strings and empty fields', async () => {
  const { bot } = await createAlarmFixture();

  const alarm = await getBody(
    bot.post('/bot/alarms').type('form').send('severity=CRITICAL&value=-92.5&threshold=&unit=%C2%B0C&asset='),
  );

  expect(alarm).toMatchObject({
    severity: 'critical',
    value: -92.5,
    threshold: null,
    unit: '°C',
    asset: 'Press-07',
  });
});

test('an integer code names the same alarm as its text', async () => {
  const { postAlarm } = await createAlarmFixture();
  await postAlarm({ code: 1042 });

  expect(await postAlarm({ code: '1042' })).toMatchObject({ code: '1042', occurrenceCount: 2 });
});

test("a bot's own time is ignored", async () => {
  const { postAlarm } = await createAlarmFixture();
  const startedAt = new Date().toISOString();

  const alarm = await postAlarm({ raisedAt: '1998-01-01T00:00:00Z' });

  expect(alarm.raisedAt >= startedAt).toBe(true);
});

test.each([
  ['severity', { severity: undefined }],
  ['severity', { severity: 'fatal' }],
  ['value', { value: '1,284' }],
  ['code', { code: 'heartbeat_timeout' }],
  ['code', { code: ' Rule:press:oil:above', state: 'resolved' }],
  ['cardKey', { cardKey: 'unknown' }],
  ['fieldKey', { fieldKey: 'oil' }],
  ['workflowTemplateId', { workflowTemplateId: randomUUID() }],
])('an invalid %s is refused by name: %j', async (path, body) => {
  const { bot } = await createAlarmFixture();

  const response = await bot.post('/bot/alarms', { severity: 'critical', ...body });

  expect(response.status).toBe(400);
  expect(response.body.error.details.issues).toMatchObject([{ path }]);
});

test('concurrent posts with one clientId count once', async () => {
  const { postAlarm, listAlarms } = await createAlarmFixture();

  await Promise.all([postAlarm({ clientId: 'a' }), postAlarm({ clientId: 'a' })]);

  expect(await listAlarms()).toMatchObject([{ occurrenceCount: 1 }]);
});

test('a retried post does not raise a resolved alarm again', async () => {
  const { postAlarm, resolveAlarm, listAlarms } = await createAlarmFixture();
  const alarm = await postAlarm({ clientId: 'a' });
  await resolveAlarm();

  expect(await postAlarm({ clientId: 'a' })).toMatchObject({ id: alarm.id, state: 'resolved' });
  expect(await listAlarms()).toEqual([]);
});

test('a retried resolution does not resolve a later alarm', async () => {
  const { postAlarm, resolveAlarm, listAlarms } = await createAlarmFixture();
  await resolveAlarm({ clientId: 'a' });
  await postAlarm();

  await resolveAlarm({ clientId: 'a' });

  expect(await listAlarms()).toMatchObject([{ state: 'active' }]);
});
