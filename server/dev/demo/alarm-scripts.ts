import type { BotKey, PersonKey } from './people.js';
import { getRecentTime, getShiftTime } from './shift-clock.js';

export interface Occurrence {
  time: number;
  durationMinutes: number;
  severity: 'info' | 'warning' | 'critical';
  /** The extreme reading. */
  value?: number;
  /** Absent if the fault cleared unacknowledged. */
  handler?: PersonKey;
  escalatedBy?: PersonKey;
  comment?: string;
}

/** The codes are those of the simulated machines, so that their next alarm has a "Last time". */
export interface Fault {
  bot: BotKey;
  code: string;
  title: string;
  unit?: string;
  thresholds?: { warning: number } & Partial<Record<Occurrence['severity'], number>>;
  occurrences: Occurrence[];
}

function createWarning(time: number, durationMinutes: number, details?: Partial<Occurrence>): Occurrence {
  return { time, durationMinutes, severity: 'warning', ...details };
}

function createCritical(time: number, durationMinutes: number, details: Partial<Occurrence>): Occurrence {
  return { time, durationMinutes, severity: 'critical', ...details };
}

export const faults: Fault[] = [
  {
    bot: 'press',
    code: 'rule:press:oil_temperature:above',
    title: 'Oil temperature high',
    unit: '°C',
    thresholds: { warning: 76, critical: 80 },
    occurrences: [
      createWarning(getShiftTime(6, 340), 11, { value: 78, handler: 'jonas' }),
      createCritical(getShiftTime(5, 195), 38, {
        value: 88,
        handler: 'tomas',
        comment: 'The cooling water valve was half closed.',
      }),
      createWarning(getShiftTime(3, 150), 9, { value: 77, handler: 'jonas' }),
      createCritical(getShiftTime(3, 255), 19, { value: 84, handler: 'jonas' }),
      createCritical(getShiftTime(3, 340), 27, {
        value: 86,
        handler: 'jonas',
        escalatedBy: 'lena',
        comment: 'Third time today. The cooler needs a proper look.',
      }),
      // A workflow run resolves this one.
      createCritical(getShiftTime(2, 222), 26, { value: 91, handler: 'tomas' }),
      createCritical(getShiftTime(1, 371), 8, {
        value: 83,
        handler: 'jonas',
        comment: 'The cooler fan stalled. Set the speed to 18 and the oil cooled down.',
      }),
    ],
  },
  {
    bot: 'oven',
    code: 'rule:oven:zone_2:above',
    title: 'Zone 2 too hot',
    unit: '°C',
    thresholds: { warning: 200 },
    occurrences: [
      createWarning(getShiftTime(6, 122), 14, { value: 204, handler: 'priya' }),
      createWarning(getShiftTime(4, 610), 6, { value: 202 }),
      createWarning(getShiftTime(1, 81), 42, {
        value: 209,
        handler: 'maya',
        comment: 'The heater contactor was sticking. Swapped it, a spare is on order.',
      }),
    ],
  },
  {
    bot: 'oven',
    code: 'batch_ready',
    title: 'Batch ready to unload',
    occurrences: [6, 5, 4, 3, 2, 1].map((daysAgo) => ({
      time: getShiftTime(daysAgo, 260 + daysAgo * 23),
      durationMinutes: 6 + daysAgo,
      severity: 'info',
      handler: daysAgo % 2 ? 'jonas' : 'priya',
    })),
  },
  {
    bot: 'conveyor',
    code: 'belt_drift',
    title: 'Belt drifting to the left',
    occurrences: [
      ...[96, 99, 103, 106, 110].map((minute) => createWarning(getShiftTime(3, minute), 1)),
      createWarning(getShiftTime(2, 18), 31, {
        handler: 'tomas',
        comment: 'The tail roller was 3 mm out of square. Quarter turn on the left tensioner.',
      }),
    ],
  },
  {
    bot: 'compressor',
    code: 'rule:compressor:pressure:below',
    title: 'Air pressure low',
    unit: 'bar',
    thresholds: { warning: 6.5, critical: 5.5 },
    occurrences: [
      createWarning(getShiftTime(5, 72), 8, { value: 6.3, handler: 'jonas' }),
      createCritical(getShiftTime(4, 300), 36, {
        value: 5.1,
        handler: 'tomas',
        comment: 'A hose burst at the blow-off station. New hose and clamps.',
      }),
      createWarning(getRecentTime(175), 13, {
        value: 6.2,
        handler: 'maya',
        comment: 'The paint shop was purging its lines at the same time.',
      }),
    ],
  },
  {
    bot: 'booth',
    code: 'rule:booth:temperature:below',
    title: 'Booth too cold',
    unit: '°C',
    thresholds: { warning: 19 },
    occurrences: [createWarning(getShiftTime(2, 44), 24, { value: 17, handler: 'aylin' })],
  },
  {
    bot: 'boiler',
    code: 'rule:boiler:pressure:below',
    title: 'Water pressure low',
    unit: 'bar',
    thresholds: { warning: 1.5 },
    occurrences: [
      createWarning(getShiftTime(2, 378), 29, {
        value: 1.3,
        handler: 'tomas',
        comment: 'Topped up to 2.2 bar.',
      }),
    ],
  },
];
