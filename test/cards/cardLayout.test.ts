import { createChartLayout, positionLimitLabels } from '../../src/utils/cards/chartLayout';
import { getFieldScale, selectCompactFields } from '../../src/utils/cards/fields';
import { buildSeries } from '../../src/utils/cards/series';
import { buildReadingsRequest } from '../../src/utils/cardTemplates/buildReadingsRequest';
import { getSampleValue } from '../../src/utils/cardTemplates/samples';
import { createField } from './cardFactories';

const toTimestamp = (seconds: number) => new Date(seconds * 1000).toISOString();

const HISTORY = {
  fieldKey: 'oil',
  from: toTimestamp(0),
  to: toTimestamp(3_600),
  bucketSeconds: 15,
  segments: [[{ time: toTimestamp(3_000), min: 60, max: 140, average: 70 }]],
};

function createRule(direction: 'above' | 'below', threshold: number) {
  const severity = 'warning' as const;
  return {
    direction,
    threshold,
    severity,
    deadband: 0,
    delaySeconds: 0,
    title: null,
    workflowTemplateId: null,
  };
}

test('a compact card shows six of 30 fields in their order, the abnormal ones among them', () => {
  const fields = Array.from({ length: 30 }, (_, index) =>
    createField({ key: String(index), status: index === 29 ? 'critical' : 'ok' }),
  );

  expect(selectCompactFields(fields).map(({ key }) => key)).toEqual(['0', '1', '2', '3', '4', '29']);
});

test.each([
  [{ value: 42 }, 0, 100],
  [{ value: 182 }, 0, 250],
  [{ value: -12 }, -20, 100],
  [{ value: 5, min: 500 }, 500, 600],
  [{ value: 300, min: 0, max: 250 }, 0, 250],
  [{ value: 0, max: 0 }, -100, 0],
  [{ value: 90, min: 100 }, 100, 200],
])('a gauge with %j runs from %d to %d', (field, min, max) => {
  expect(getFieldScale(createField(field))).toMatchObject({ min, max });
});

test.each([
  ['joins the line', 3_100, [2]],
  ['starts a new segment after a gap', 3_700, [1, 1]],
])('the current value %s', (_title, seconds, segmentLengths) => {
  const series = buildSeries(HISTORY, { time: seconds * 1000, value: 72, staleAfterSeconds: 120 });

  expect(series.segments.map(({ length }) => length)).toEqual(segmentLengths);
});

test("a chart's axis holds every spike and limit", () => {
  const { domain } = createChartLayout(buildSeries(HISTORY), [{ threshold: 20 }], 320, String);

  expect(domain).toEqual([0, 160]);
});

test("a chart's axis has whole bounds for a constant count", () => {
  const series = { from: 0, to: 1, segments: [[{ time: 0, average: 2, min: 2, max: 2 }]] };

  expect(createChartLayout(series, [], 320, String).domain).toEqual([1, 3]);
});

test('the labels of two close limits go above and below their lines', () => {
  expect(positionLimitLabels([{ y: 56 }, { y: 50 }]).map(({ top }) => top)).toEqual([33, 57]);
});

test.each([
  [[createRule('above', 80)], 56],
  [[createRule('below', 120)], 190],
  [[createRule('above', -18)], -48],
  [[createRule('above', 7.5), createRule('below', 6.5)], 7.2],
])('an example value crosses none of the limits', (alarmRules, expectedValue) => {
  expect(getSampleValue(createField({ alarmRules }))).toBe(expectedValue);
});

test('names in the sample request are encoded, so that a shell reads them as text', () => {
  const request = buildReadingsRequest('https://plant.example', 'a b', [createField({ key: '$(id)"!' })]);

  expect(request).toContain('-d "cardKey=a%20b"');
  expect(request).toContain('-d "%24(id)%22%21=70"');
});
