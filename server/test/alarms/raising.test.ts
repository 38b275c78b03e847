import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { addBot, createAdmin } from '../support/fixtures.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

test('a new alarm reaches every member live', async () => {
  const { operator, supervisor, postAlarm } = await createAlarmFixture();
  const connections = await Promise.all([operator.connect(), supervisor.connect()]);

  await postAlarm({ value: 92, threshold: 80 });

  for (const connection of connections) {
    expect(await connection.waitForEvent('alarm:new')).toMatchObject({
      asset: 'Press-07',
      severity: 'critical',
      state: 'active',
      value: 92,
      threshold: 80,
    });
  }
});

test('open alarms are sorted by severity, then newest first', async () => {
  const { postAlarm, listAlarms } = await createAlarmFixture();
  await postAlarm({ asset: 'Old warning', severity: 'warning' });
  await postAlarm({ asset: 'Critical' });
  await postAlarm({ asset: 'Info', severity: 'info' });
  await postAlarm({ asset: 'New warning', severity: 'warning' });

  const assets = (await listAlarms()).map((alarm) => alarm.asset);

  expect(assets).toEqual(['Critical', 'New warning', 'Old warning', 'Info']);
});

test('a critical alarm after 50 warnings is first', async () => {
  const { postAlarm, listAlarms } = await createAlarmFixture();
  for (let index = 0; index < 50; index++) await postAlarm({ asset: `Belt ${index}`, severity: 'warning' });

  await postAlarm({ asset: 'Furnace' });

  expect((await listAlarms())[0].asset).toBe('Furnace');
});

test.each([
  { threshold: 80, values: [82, 91, 85, 60], peakValue: 91 },
  { threshold: 6, values: [5.8, 5.1, 5.5, 9], peakValue: 5.1 },
])(
  'the peak of $values against the threshold $threshold is $peakValue',
  async ({ threshold, values, peakValue }) => {
    const { postAlarm, listAlarms } = await createAlarmFixture();

    for (const value of values) await postAlarm({ value, threshold });

    expect(await listAlarms()).toMatchObject([{ peakValue, peakThreshold: threshold }]);
  },
);

test('the peak keeps the value and the threshold of the highest severity', async () => {
  const { postAlarm, listAlarms } = await createAlarmFixture();

  await postAlarm({ severity: 'warning', value: 77, threshold: 76 });
  await postAlarm({ severity: 'critical', value: 92, threshold: 80 });
  await postAlarm({ severity: 'warning', value: 75, threshold: 76 });

  expect(await listAlarms()).toMatchObject([{ value: 75, threshold: 76, peakValue: 92, peakThreshold: 80 }]);
});

test('another code or another bot makes another alarm', async () => {
  const { admin, ecosystemId, postAlarm, listAlarms } = await createAlarmFixture();
  const otherBot = await addBot(admin, ecosystemId, 'Oven');

  await postAlarm({ asset: 'Pump' });
  await postAlarm({ asset: 'Pump', code: 'E17' });
  await getBody(otherBot.post('/bot/alarms', { severity: 'critical', asset: 'Pump' }));

  expect(await listAlarms()).toHaveLength(3);
});

test('concurrent first posts make one alarm', async () => {
  const { postAlarm, listAlarms } = await createAlarmFixture();

  await Promise.all(Array.from({ length: 10 }, () => postAlarm()));

  expect(await listAlarms()).toMatchObject([{ occurrenceCount: 10 }]);
});

test('a post after the resolution raises a new alarm', async () => {
  const { postAlarm, resolveAlarm, getAlarm } = await createAlarmFixture();
  const first = await postAlarm();
  await resolveAlarm();

  const second = await postAlarm();

  expect(second.id).not.toBe(first.id);
  expect(await getAlarm(first)).toMatchObject({ state: 'resolved', resolution: 'bot' });
});

test('resolving succeeds when no alarm is open', async () => {
  const { bot } = await createAlarmFixture();

  const response = await bot.post('/bot/alarms', { state: 'resolved' });

  expect([response.status, response.text]).toEqual([200, 'null']);
});

test('an alarm without an asset is resolved after its bot has been renamed', async () => {
  const { admin, bot, postAlarm, resolveAlarm, listAlarms } = await createAlarmFixture();
  await postAlarm();
  await getBody(admin.patch(`/bots/${bot.id}`, { name: 'Press 7' }));

  await resolveAlarm();

  expect(await listAlarms()).toEqual([]);
});

test('the card snapshot keeps the values from the moment of raising', async () => {
  const { bot, postAlarm, getAlarm } = await createAlarmFixture();
  const postCard = (value) =>
    getBody(bot.post('/bot/cards', { key: 'press', title: 'Status', fields: [{ label: 'Oil', value }] }));
  const card = await postCard(92);
  const alarm = await postAlarm({ cardKey: 'press', fieldKey: 'Oil' });

  await postCard(60);

  expect(await getAlarm(alarm)).toMatchObject({ cardId: card.id, cardSnapshot: { fields: [{ value: 92 }] } });
});

test('a member of another ecosystem sees no alarm', async () => {
  const { ecosystemId, postAlarm } = await createAlarmFixture();
  const alarm = await postAlarm();
  const nonMember = await createAdmin();

  expect((await getBody(nonMember.get(`/ecosystems/${ecosystemId}/alarms`))).items).toEqual([]);
  expect((await getBody(nonMember.get('/me/critical-alarms'))).items).toEqual([]);
  expect((await nonMember.get(`/alarms/${alarm.id}`)).status).toBe(404);
  expect((await nonMember.post(`/alarms/${alarm.id}/ack`)).status).toBe(404);
});

test("the critical list holds only the unacknowledged critical alarms of the caller's ecosystems", async () => {
  const { admin, postAlarm } = await createAlarmFixture();
  const otherEcosystem = await getBody(admin.post('/ecosystems', { name: 'Paint shop' }));
  const otherBot = await addBot(admin, otherEcosystem.id, 'Booth');
  await postAlarm({ asset: 'Warning', severity: 'warning' });
  await performAction(admin, await postAlarm({ asset: 'Acknowledged' }), 'ack');
  await postAlarm();
  await getBody(otherBot.post('/bot/alarms', { severity: 'critical' }));

  const { items } = await getBody(admin.get('/me/critical-alarms'));

  expect(items.map((alarm) => alarm.asset)).toEqual(['Booth', 'Press-07']);
});
