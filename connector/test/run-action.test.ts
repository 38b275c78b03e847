import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { runAction } from '../src/actions/run-action.js';
import { actionSchema } from '../src/config/action-schema.js';

const CHOICES = [
  { label: 'Slow', value: 1 },
  { label: 'Fast', value: 2 },
];
const ACTIONS = [
  { id: 'reset', value: 0 },
  { id: 'speed', range: { min: 10, max: 60 } },
  { id: 'mode', choices: CHOICES },
  { id: 'stop', value: true, minRole: 'supervisor' },
].map((action) => actionSchema.parse({ label: action.id, ...action }));

function requestAction(actionId, input, write) {
  const request = { actionId, input, user: { id: 'jonas', role: 'operator' }, deadlineMs: 15_000 };
  return runAction(request, { actions: ACTIONS, source: { write }, logger: pino({ enabled: false }) });
}

test.each([
  ['reset', 99, 0],
  ['speed', 60, 60],
  ['mode', 'Fast', 2],
])('%s with input %s writes %s', async (actionId, input, value) => {
  const write = vi.fn();

  expect(await requestAction(actionId, input, write)).toBe('done');
  expect(write.mock.calls).toEqual([[{ actionId, value, deadlineMs: 15_000 }]]);
});

test.each([
  ['unlisted', 1, 'notListed'],
  ['speed', 61, 'invalidValue'],
  ['speed', null, 'invalidValue'],
  ['mode', 2, 'invalidValue'],
  ['stop', null, 'notPermitted'],
])('%s with input %s writes nothing', async (actionId, input, expectedOutcome) => {
  const write = vi.fn();

  expect(await requestAction(actionId, input, write)).toBe(expectedOutcome);
  expect(write).not.toHaveBeenCalled();
});

test('a write that times out is unconfirmed and is not repeated', async () => {
  const write = vi.fn().mockRejectedValue(new Error('Timed out'));

  expect(await requestAction('reset', null, write)).toBe('unconfirmed');
  expect(write).toHaveBeenCalledOnce();
});
