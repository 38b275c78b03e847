import { expect, test } from 'vitest';
import { listLocalDays } from '../../src/features/alarms/local-time.js';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time.js';
import { createAlarmFixture, performAction } from './alarm-fixture.js';

async function createReportFixture() {
  const fixture = await createAlarmFixture();
  const path = `/ecosystems/${fixture.ecosystemId}/alarm-report`;
  return {
    ...fixture,
    path,
    getReport: (query = '') => getBody(fixture.supervisor.get(`${path}?${query}`)),
    getCsvLines: async (query = '') =>
      (await fixture.supervisor.get(`${path}/csv?${query}`)).text.split('\r\n'),
  };
}

test('the report gives the median times to acknowledge and to resolve', async () => {
  const { operator, postAlarm, resolveAlarm, getReport } = await createReportFixture();
  for (const minuteCount of [1, 2, 30]) {
    const alarm = await postAlarm({ severity: 'warning' });
    advanceTime(minuteCount * MINUTE_MS);
    await performAction(operator, alarm, 'ack');
    advanceTime(10 * MINUTE_MS);
    await resolveAlarm();
  }

  const report = await getReport();

  expect(Math.round(report.medianSecondsToAcknowledge / 60)).toBe(2);
  expect(Math.round(report.medianSecondsToResolve / 60)).toBe(12);
});

test("alarms are counted by the day in the viewer's time zone", async () => {
  const { postAlarm, getReport } = await createReportFixture();
  // 23:00 UTC: the same day in New York, the next day in India.
  advanceTime(2 * DAY_MS - (Date.now() % DAY_MS) - HOUR_MS);
  await postAlarm();
  advanceTime(10 * HOUR_MS);

  const getCounts = async (timeZone) =>
    (await getReport(`days=2&timeZone=${timeZone}`)).days.map((day) => [day.alarmCount, day.criticalCount]);

  expect(await getCounts('America/New_York')).toEqual([
    [1, 1],
    [0, 0],
  ]);
  expect(await getCounts('Asia/Calcutta')).toEqual([
    [0, 0],
    [1, 1],
  ]);
});

test('a frequent alarm is chattering only if it returns within minutes', async () => {
  const { postAlarm, resolveAlarm, getReport } = await createReportFixture();
  for (const [asset, count, pauseMs] of [
    ['Oven', 5, 10 * MINUTE_MS],
    ['Belt', 4, 0],
  ] as const) {
    for (let index = 0; index < count; index++) {
      await postAlarm({ asset, severity: 'info' });
      await resolveAlarm({ asset });
      advanceTime(pauseMs);
    }
  }

  expect(await getReport()).toMatchObject({
    clearedUnacknowledgedCount: 9,
    mostFrequent: [
      { asset: 'Oven', alarmCount: 5 },
      { asset: 'Belt', alarmCount: 4 },
    ],
    chattering: [{ asset: 'Belt', quickReturnCount: 3 }],
  });
});

test('an operator gets neither the report nor the export', async () => {
  const { operator, path } = await createReportFixture();

  expect((await operator.get(path)).status).toBe(403);
  expect((await operator.get(`${path}/csv`)).status).toBe(403);
});

test('an unknown time zone is refused by name', async () => {
  const { supervisor, path } = await createReportFixture();

  expect((await supervisor.get(`${path}?timeZone=Mars/Base`)).body.error.message).toMatch(/^timeZone: /);
});

test('the export keeps formulas as text and negative values as numbers', async () => {
  const { postAlarm, getCsvLines } = await createReportFixture();
  await postAlarm({ asset: '=SUM(A1)', title: '@"high", hot', value: -18.5 });

  const [, row] = await getCsvLines();

  expect(row).toContain(`"Critical","Press-07","'=SUM(A1)","'@""high"", hot",,-18.5,`);
});

test("the export has an alarm's peak value and its threshold, not the last ones", async () => {
  const { postAlarm, getCsvLines } = await createReportFixture();
  await postAlarm({ severity: 'critical', value: 92, threshold: 80 });
  await postAlarm({ severity: 'warning', value: 77, threshold: 76 });

  const [, row] = await getCsvLines();

  expect(row).toContain(',92,80,');
});

test.each([0, 500, 501])('an export of %i alarms has one header and a row for each', async (alarmCount) => {
  const { ecosystemId, bot, getCsvLines } = await createReportFixture();
  await testServer.context.database.execute(
    `insert into alarms (id, ecosystem_id, bot_id, asset, asset_key, is_asset_implicit, code, severity,
                         peak_severity, is_recurrence, raised_at, last_seen_at, acknowledgement_requested_at)
     select gen_random_uuid(), $1, $2, 'Press', 'press', false, index, 'info', 'info', false, $4, $4, $4
     from generate_series(1, $3::integer) as index`,
    [ecosystemId, bot.id, alarmCount, new Date()],
  );

  const [header, ...rows] = await getCsvLines();

  expect(header).toMatch(/^\uFEFF"Raised",/);
  expect(rows.filter((row) => row !== '')).toHaveLength(alarmCount);
});

test('a German export has semicolons and decimal commas', async () => {
  const { postAlarm, getCsvLines } = await createReportFixture();
  await postAlarm({ value: 92.5 });

  const [header, row] = await getCsvLines('language=de');

  expect(header).toContain('"Ausgelöst";"Höchste Stufe"');
  expect(row).toContain(';92,5;');
});

test('the day on which summer time starts has 23 hours', () => {
  advanceTime(Date.parse('2100-03-29T12:00:00Z') - Date.now());

  expect(listLocalDays(2, 'Europe/Berlin')).toEqual([
    { date: '2100-03-28', startsAt: new Date('2100-03-27T23:00:00Z') },
    { date: '2100-03-29', startsAt: new Date('2100-03-28T22:00:00Z') },
  ]);
});
