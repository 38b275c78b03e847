import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { resolveAlarmByKey } from '../../src/features/alarms/service.js';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, SECOND_MS, waitForDueJobs } from '../support/time.js';
import { createCardFixture, createOilField, CRITICAL_ABOVE_80 } from './card-fixture.js';

const WARNING_ABOVE_70 = { direction: 'above', threshold: 70, severity: 'warning' };

function createRuleFixture(...alarmRules: object[]) {
  return createCardFixture([createOilField({ alarmRules })]);
}

test('a reading past the threshold raises an alarm that links the card', async () => {
  const { card, postOil, listAlarms, getFields } = await createRuleFixture(CRITICAL_ABOVE_80);

  await postOil(92);

  expect(await listAlarms()).toMatchObject([
    {
      code: 'rule:press:oil:above',
      asset: 'Press-07',
      title: 'Oil temperature',
      severity: 'critical',
      value: 92,
      threshold: 80,
      unit: '°C',
      cardId: card.id,
    },
  ]);
  expect(await getFields()).toMatchObject([{ status: 'critical' }]);
});

test('readings that alternate 79 and 81 for a minute raise one alarm', async () => {
  const { postOil, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);

  for (let second = 0; second < 60; second++) {
    await postOil(second % 2 === 0 ? 79 : 81);
    advanceTime(SECOND_MS);
  }

  expect(await listAlarms()).toHaveLength(1);
  expect(await listAlarms('history')).toEqual([]);
});

test("an open alarm's value is published at most once a second, and ends with the last one", async () => {
  const { operator, postOil } = await createRuleFixture(CRITICAL_ABOVE_80);
  const socket = await operator.connect();
  const startTime = performance.now();

  for (let value = 81; value <= 110; value++) await postOil(value);

  await socket.waitForEvent('alarm:update', (alarm) => alarm.value === 110);
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  expect(socket.getPayloads('alarm:update').length).toBeLessThanOrEqual(Math.floor(elapsedSeconds) + 1);
});

test('the alarm resolves once the value is back by the deadband', async () => {
  const { postOil, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);
  await postOil(92);

  await postOil(77);

  expect(await listAlarms()).toEqual([]);
});

test('warning and critical rules in one direction are one alarm whose severity changes', async () => {
  const { postOil, listAlarms } = await createRuleFixture(WARNING_ABOVE_70, CRITICAL_ABOVE_80);
  const alarms = [];

  for (const value of [75, 85, 72]) {
    await postOil(value);
    alarms.push(...(await listAlarms()));
  }

  expect(alarms.map(({ severity }) => severity)).toEqual(['warning', 'critical', 'warning']);
  expect(new Set(alarms.map(({ id }) => id)).size).toBe(1);
});

test('spikes within one request leave one resolved alarm', async () => {
  const { postReadings, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);

  await postReadings([95, 60, 90, 60].map((value) => ({ key: 'oil', value })));

  expect(await listAlarms()).toEqual([]);
  expect(await listAlarms('history')).toMatchObject([{ value: 95 }]);
});

test.each([
  { requests: [[82, 99, 85]], value: 85 },
  { requests: [[82], [99, 85]], value: 85 },
  { requests: [[95, 79], [99], [78]], value: 78 },
])('the requests $requests keep their worst reading as the peak', async ({ requests, value }) => {
  const { postReadings, listAlarms } = await createRuleFixture({ ...CRITICAL_ABOVE_80, deadband: 5 });

  for (const values of requests) await postReadings(values.map((value) => ({ key: 'oil', value })));

  expect(await listAlarms()).toMatchObject([{ value, peakValue: 99 }]);
});

test('a request that resolves an alarm keeps its worst reading as the peak', async () => {
  const { postOil, postReadings, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);
  await postOil(82);

  await postReadings([99, 60].map((value) => ({ key: 'oil', value })));

  expect(await listAlarms('history')).toMatchObject([{ peakValue: 99 }]);
});

test('a boolean counts as 0 or 1', async () => {
  const alarmRules = [{ direction: 'below', threshold: 1, severity: 'warning' }];
  const { postReadings, listAlarms } = await createCardFixture([{ label: 'Guard closed', alarmRules }]);

  await postReadings([{ key: 'Guard closed', value: false }]);

  expect(await listAlarms()).toMatchObject([{ title: 'Guard closed', value: 0 }]);
});

test('a delayed rule raises when its delay has passed, without a further reading', async () => {
  const { postOil, listAlarms } = await createRuleFixture({ ...CRITICAL_ABOVE_80, delaySeconds: 30 });
  await postOil(92);
  expect(await listAlarms()).toEqual([]);

  advanceTime(30 * SECOND_MS);
  await waitForDueJobs();

  expect(await listAlarms()).toMatchObject([{ value: 92 }]);
});

test('a delayed warning that activates during a critical alarm leaves the alarm as it is', async () => {
  const delayedWarning = { ...WARNING_ABOVE_70, delaySeconds: 30 };
  const { postOil, listAlarms } = await createRuleFixture(delayedWarning, CRITICAL_ABOVE_80);
  await postOil(92);

  advanceTime(30 * SECOND_MS);
  await waitForDueJobs();

  expect(await listAlarms()).toMatchObject([{ severity: 'critical', occurrenceCount: 1 }]);
});

test.each([
  ['comes back', 79, {}],
  ['turns unknown', null, { status: 'unknown' }],
])('a delayed rule does not raise if the value %s in time', async (_title, value, overrides) => {
  const { postOil, listAlarms } = await createRuleFixture({ ...CRITICAL_ABOVE_80, delaySeconds: 30 });
  await postOil(92);
  await postOil(value, overrides);

  advanceTime(30 * SECOND_MS);
  await waitForDueJobs();

  expect(await listAlarms()).toEqual([]);
});

test.each([
  ['past the threshold raises again', 92, 1],
  ['within the deadband raises nothing', 79, 0],
])('after its alarm was resolved elsewhere, a reading %s', async (_title, value, expectedCount) => {
  const { bot, postOil, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);
  await postOil(92);
  await runTransaction(testServer.context, (transaction) =>
    resolveAlarmByKey(transaction, bot, { code: 'rule:press:oil:above' }),
  );

  await postOil(value);

  expect(await listAlarms()).toHaveLength(expectedCount);
});

test.each([
  ['rule', [createOilField()]],
  ['field', []],
])('deleting the %s resolves its alarm', async (_title, fields) => {
  const { postOil, postCard, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);
  await postOil(92);

  await postCard({ fields });

  expect(await listAlarms()).toEqual([]);
});

test('declaring the card again leaves its open alarm as it is', async () => {
  const { postOil, postCard, listAlarms } = await createRuleFixture(CRITICAL_ABOVE_80);
  await postOil(92);
  const alarms = await listAlarms();

  await postCard();

  expect(await listAlarms()).toEqual(alarms);
});

test("a bot's first alarm rule turns on its heartbeat", async () => {
  const { admin, bot } = await createRuleFixture(CRITICAL_ABOVE_80);

  expect(await getBody(admin.get(`/bots/${bot.id}`))).toMatchObject({ heartbeatTimeoutSeconds: 600 });
});

test('a rule that links an unknown workflow template is refused', async () => {
  const { bot } = await createCardFixture();
  const fields = [
    createOilField({ alarmRules: [{ ...CRITICAL_ABOVE_80, workflowTemplateId: randomUUID() }] }),
  ];

  const response = await bot.post('/bot/cards', { key: 'press', title: 'Press', fields });

  expect(response.body.error.details.issues).toMatchObject([{ path: 'workflowTemplateId' }]);
});
