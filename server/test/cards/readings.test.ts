import { expect, test } from 'vitest';
import { startTestServer, testServer } from '../support/test-server.js';
import { createClient } from '../support/clients.js';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/time.js';
import { createCardFixture, createOilField, CRITICAL_ABOVE_80 } from './card-fixture.js';

test('a form with one number updates the field', async () => {
  const { bot, getFields } = await createCardFixture();

  const response = await bot.post('/bot/readings').type('form').send('cardKey=press&oil=92.5');

  expect(response.body).toEqual({ acceptedCount: 1 });
  expect(await getFields()).toMatchObject([{ value: 92.5, status: 'ok' }]);
});

test.each([
  ['oil=92,5', 'oil: expected a number such as 92.5 (value: "92,5")'],
  ['oil=hot', 'oil: expected a number such as 92.5 (value: "hot")'],
  ['oil=1&oil=2', 'oil: expected one value, received several'],
  ['oil=1e400', 'oil: expected a magnitude of at most 1e+18 (value: Infinity)'],
  ['oil=70&water=5', 'readings[1].key: the card has no field "water"; expected one of: oil'],
])('the form %s is refused and stores nothing', async (form, message) => {
  const { bot, getFields } = await createCardFixture();

  const response = await bot.post('/bot/readings').type('form').send(`cardKey=press&${form}`);

  expect([response.status, response.body.error.message]).toEqual([400, message]);
  expect(await getFields()).toMatchObject([{ value: null, reportedAt: null }]);
});

test.each([
  [' 12.50 ', 12.5],
  ['-3', -3],
  ['TRUE', true],
  ['', null],
  ['004711', '004711'],
  ['Running', 'Running'],
])('the text %j in a plain field is stored as %j', async (text, expectedValue) => {
  const { postReadings, getFields } = await createCardFixture([{ label: 'Order' }]);

  await postReadings([{ key: 'Order', value: text }]);

  expect((await getFields())[0].value).toBe(expectedValue);
});

test("a bot's secret in a text value is not stored", async () => {
  const { bot, postReadings, getFields } = await createCardFixture([{ label: 'Log' }]);

  await postReadings([{ key: 'Log', value: `Signed in with ${bot.secret}` }]);

  expect(await getFields()).toMatchObject([{ value: 'Signed in with [secret]' }]);
});

test('more than 1,000 readings are refused', async () => {
  const { bot } = await createCardFixture();
  const readings = Array.from({ length: 1_001 }, () => ({ key: 'oil', value: 1 }));

  const response = await bot.post('/bot/readings', { cardKey: 'press', readings });

  expect(response.status).toBe(400);
  expect(response.body.error.message).toContain('1000');
});

test('a buffered reading that is older than the current value only adds history', async () => {
  const fixture = await createCardFixture([createOilField({ alarmRules: [CRITICAL_ABOVE_80] })]);
  await fixture.postOil(70);

  await fixture.postOil(95, { ageMs: 10 * MINUTE_MS });

  expect(await fixture.getFields()).toMatchObject([{ value: 70 }]);
  expect((await fixture.getHistory()).segments.flat()).toMatchObject([{ max: 95 }, { max: 70 }]);
  expect(await fixture.listAlarms()).toEqual([]);
});

test('a reading that is older than the retention is left out', async () => {
  const { postReadings } = await createCardFixture();

  const result = await postReadings([
    { key: 'oil', value: 60, ageMs: 31 * DAY_MS },
    { key: 'oil', value: 70 },
  ]);

  expect(result).toEqual({ acceptedCount: 1 });
});

test('concurrent requests for one card lose no value and store no reading twice', async () => {
  const keys = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
  const { card, postReadings, getFields } = await createCardFixture([
    createOilField(),
    ...keys.map((label) => ({ label })),
  ]);

  await Promise.all(
    keys.map((key, index) =>
      postReadings([
        { key, value: index },
        { key: 'oil', value: 2 ** index },
      ]),
    ),
  );

  const { valueSum } = await testServer.context.database.queryRow<{ valueSum: number }>(
    'select sum(value_sum) as "valueSum" from reading_rollups where card_id = $1 and field_key = $2 and resolution_seconds = 15',
    [card.id, 'oil'],
  );
  expect((await getFields()).slice(1).map(({ value }) => value)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(valueSum).toBe(255);
});

test('card:update is sent at most once a second, across processes, and ends with the last value', async () => {
  const { bot, operator } = await createCardFixture();
  const clients = [bot, createClient((await startTestServer()).url, bot.secret)];
  const socket = await operator.connect();
  const startTime = performance.now();

  for (let value = 1; value <= 30; value++) {
    await clients[value % 2].post('/bot/readings', { cardKey: 'press', readings: [{ key: 'oil', value }] });
  }

  await socket.waitForEvent('card:update', (card) => card.fields[0].value === 30);
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  expect(socket.getPayloads('card:update').length).toBeLessThanOrEqual(Math.floor(elapsedSeconds) + 1);
});

test('when the machine stops answering, its value keeps its true age and its alarm stays open', async () => {
  const fixture = await createCardFixture([createOilField({ alarmRules: [CRITICAL_ABOVE_80] })]);
  await fixture.postOil(95);
  const [{ measuredAt }] = await fixture.getFields();
  advanceTime(5 * MINUTE_MS);

  await fixture.postOil(null, { status: 'unknown' });

  expect(await fixture.getFields()).toMatchObject([{ value: 95, status: 'unknown', measuredAt }]);
  expect(await fixture.listAlarms()).toMatchObject([{ state: 'active', value: 95 }]);
});
