import { expect, test } from 'vitest';
import { deleteExpiredReadings } from '../../src/features/cards/reading-queries.js';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time.js';
import { createCardFixture, createOilField } from './card-fixture.js';

function createMinuteReadings(fromMinutesAgo: number, count: number, value = 70) {
  return Array.from({ length: count }, (_, index) => ({
    key: 'oil',
    value,
    ageMs: (fromMinutesAgo - index) * MINUTE_MS,
  }));
}

test.each(['15m', '1h', '8h', '24h', '7d'])(
  'a single spike and dip survive in the %s range',
  async (range) => {
    const { postReadings, postOil, getHistory } = await createCardFixture();
    await postReadings(createMinuteReadings(10, 10));
    await postOil(140, { ageMs: 5 * MINUTE_MS });
    await postOil(-4, { ageMs: 5 * MINUTE_MS });

    const points = (await getHistory({ range })).segments.flat();

    expect(Math.max(...points.map(({ max }) => max))).toBe(140);
    expect(Math.min(...points.map(({ min }) => min))).toBe(-4);
  },
);

test('a bucket averages all of its readings', async () => {
  const { postReadings, getHistory } = await createCardFixture();

  await postReadings([10, 20, 60].map((value) => ({ key: 'oil', value })));

  expect((await getHistory()).segments).toMatchObject([[{ min: 10, max: 60, average: 30 }]]);
});

test('a pause that is longer than the stale time is a gap', async () => {
  const { postReadings, getHistory } = await createCardFixture();

  await postReadings([...createMinuteReadings(50, 5), ...createMinuteReadings(10, 3)]);

  expect((await getHistory()).segments.map((segment) => segment.length)).toEqual([5, 3]);
});

test('missing and unknown values add no history', async () => {
  const { postOil, getHistory } = await createCardFixture();

  await postOil(null);
  await postOil(70, { status: 'unknown' });

  expect((await getHistory()).segments).toEqual([]);
});

test('a window can be centered on an earlier time', async () => {
  const { postOil, getHistory } = await createCardFixture();
  const around = Date.now() - 3 * DAY_MS;
  await postOil(95, { ageMs: 3 * DAY_MS });
  await postOil(70);

  const history = await getHistory({ around: new Date(around).toISOString() });

  expect(Date.parse(history.from)).toBe(around - HOUR_MS / 2);
  expect(history.segments).toMatchObject([[{ max: 95 }]]);
});

test('sparklines cover the trend fields only', async () => {
  const { card, operator, postOil } = await createCardFixture([
    createOilField(),
    { label: 'Parts', value: 4 },
  ]);
  await postOil(70);

  const { items } = await getBody(operator.get(`/cards/${card.id}/sparklines`));

  expect(items).toMatchObject([{ fieldKey: 'oil', segments: [[{ average: 70 }]] }]);
});

test.each(['15m', '1h', '7d'])('readings in the %s range are deleted after 30 days', async (range) => {
  const { postOil, getHistory } = await createCardFixture();
  const getPoints = async (ageMs: number) =>
    (await getHistory({ range, around: new Date(Date.now() - ageMs).toISOString() })).segments.flat();
  await postOil(95, { ageMs: 29 * DAY_MS });
  await postOil(70, { ageMs: 20 * DAY_MS });
  advanceTime(2 * DAY_MS);

  await deleteExpiredReadings(testServer.context.database);

  expect(await getPoints(31 * DAY_MS)).toEqual([]);
  expect(await getPoints(22 * DAY_MS)).toMatchObject([{ max: 70 }]);
});
