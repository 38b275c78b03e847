import type { ServerContext } from '../../src/context.js';
import { runTransaction } from '../../src/database/transaction.js';
import { raiseAlarm, resolveAlarmByKey } from '../../src/features/alarms/service.js';
import { type Fault, faults, type Occurrence } from './alarm-scripts.js';
import type { DemoEvent } from './events.js';
import type { PersonKey } from './people.js';
import type { DemoPlant } from './plant.js';
import { addMinutes } from './shift-clock.js';

/** The gateway refuses the codes of alarm rules, so the service raises and resolves each occurrence. */
function createOccurrenceEvents(
  plant: DemoPlant,
  context: ServerContext,
  { bot: botKey, code, title, unit, thresholds }: Fault,
  { time, durationMinutes, severity, value, handler, escalatedBy, comment }: Occurrence,
): DemoEvent[] {
  const bot = plant.bots[botKey];
  const input = { code, title, unit, severity, value, threshold: thresholds?.[severity] };
  const getTime = (durationFraction: number) => addMinutes(time, durationFraction * durationMinutes);
  let alarmId: string;

  const createActionEvent = (fraction: number, person: PersonKey, action: string, body?: object) => ({
    time: getTime(fraction),
    run: () => plant.people[person].api.post(`/alarms/${alarmId}/${action}`, body),
  });
  const events: DemoEvent[] = [
    {
      time,
      run: async () => {
        alarmId = (await runTransaction(context, (transaction) => raiseAlarm(transaction, bot, input))).id;
      },
    },
    {
      time: getTime(1),
      run: () => runTransaction(context, (transaction) => resolveAlarmByKey(transaction, bot, { code })),
    },
  ];
  if (handler) events.push(createActionEvent(0.05, handler, 'ack'));
  if (handler && comment) events.push(createActionEvent(0.9, handler, 'comments', { comment }));
  if (escalatedBy) {
    events.push(createActionEvent(0.3, escalatedBy, 'escalate'), createActionEvent(0.4, 'maya', 'ack'));
  }
  return events;
}

/** A week of resolved alarms. The open ones come from the simulated machines. */
export function createAlarmEvents(plant: DemoPlant, context: ServerContext): DemoEvent[] {
  return faults.flatMap((fault) =>
    fault.occurrences.flatMap((occurrence) => createOccurrenceEvents(plant, context, fault, occurrence)),
  );
}
