import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAlarmFixture } from './alarm-fixture.js';

const SEVERITIES = ['info', 'warning', 'critical'];
const USER_ROLES = ['operator', 'supervisor'];

const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ name: fc.constant('post'), severity: fc.constantFrom(...SEVERITIES) }),
  },
  { weight: 3, arbitrary: fc.record({ name: fc.constant('ack'), role: fc.constantFrom(...USER_ROLES) }) },
  { weight: 4, arbitrary: fc.record({ name: fc.constantFrom('escalate', 'shelve', 'unshelve', 'resolve') }) },
);

/** The rules as docs/alarms.md states them. Returns the next model, or null if the operation is refused. */
function applyToModel(model, { name, severity, role }) {
  if (name === 'post' && model.state === 'resolved') {
    return { state: 'active', severity, peakSeverity: severity, role: null, isShelved: false, count: 1 };
  }
  if (name === 'resolve') return { ...model, state: 'resolved', isShelved: false };
  if (model.state === 'resolved') return null;

  const isEscalated = model.state === 'escalated';
  if (name === 'shelve') return model.severity === 'critical' ? null : { ...model, isShelved: true };
  if (name === 'unshelve') return { ...model, isShelved: false };
  if (name === 'escalate') {
    return isEscalated ? null : { ...model, state: 'escalated', role: null, isShelved: false };
  }
  if (name === 'ack') {
    if (model.role && model.role !== role) return null;
    return { ...model, role, state: isEscalated ? 'escalated' : 'acknowledged' };
  }

  const isShelved = model.isShelved && severity !== 'critical';
  const repeated = { ...model, severity, isShelved, count: model.count + 1 };
  if (SEVERITIES.indexOf(severity) <= SEVERITIES.indexOf(model.peakSeverity)) return repeated;
  return { ...repeated, peakSeverity: severity, role: null, state: isEscalated ? 'escalated' : 'active' };
}

function sendOperation(fixture, alarm, { name, severity, role = 'supervisor' }) {
  if (name === 'post') return fixture.bot.post('/bot/alarms', { asset: alarm.asset, severity });
  if (name === 'resolve') return fixture.bot.post('/bot/alarms', { asset: alarm.asset, state: 'resolved' });
  return fixture[role].post(`/alarms/${alarm.id}/${name}`, { durationMinutes: 60, reason: 'Noise' });
}

test('random operation sequences follow the state rules', { timeout: 120_000 }, async () => {
  const fixture = await createAlarmFixture();

  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 5, maxLength: 20 }),
    async (operations) => {
      let alarm = await fixture.postAlarm({ asset: randomUUID(), severity: 'info' });
      let model = applyToModel({ state: 'resolved' }, { name: 'post', severity: 'info', role: null });

      for (const operation of operations as { name; severity; role }[]) {
        const nextModel = applyToModel(model, operation);
        const response = await sendOperation(fixture, alarm, operation);
        expect(response.status).toBe(nextModel ? 200 : 409);

        const previousId = alarm.id;
        alarm = await fixture.getAlarm(response.body?.id ? response.body : alarm);
        expect(alarm.id !== previousId).toBe(operation.name === 'post' && model.state === 'resolved');
        model = nextModel ?? model;
        expect({
          state: alarm.state,
          severity: alarm.severity,
          peakSeverity: alarm.peakSeverity,
          role: USER_ROLES.find((role) => fixture[role].id === alarm.acknowledgedBy) ?? null,
          isShelved: alarm.shelvedUntil !== null,
          count: alarm.occurrenceCount,
        }).toEqual(model);
      }
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 40 });
});
