import type { Severity } from '../../src/features/alarms/severity.js';
import type { DemoPlant } from './plant.js';

export interface Occurrence {
  hoursAgo: number;
  durationMinutes: number;
  severity: Severity;
  value?: number;
  /** Absent if the fault cleared unacknowledged. */
  handler?: keyof DemoPlant['people'];
  comment?: string;
}

/** The codes are those of the simulated machines, so that their next alarm has a "Last time". */
export interface Fault {
  bot: keyof DemoPlant['bots'];
  code: string;
  title: string;
  unit?: string;
  thresholds?: Partial<Record<Severity, number>>;
  occurrences: Occurrence[];
}

/** Short alarms that nobody acknowledged, three minutes apart. */
function createChatter(hoursAgo: number, count: number): Occurrence[] {
  return Array.from({ length: count }, (_, index) => ({
    hoursAgo: hoursAgo - index / 20,
    durationMinutes: 1,
    severity: 'warning',
  }));
}

export const faults: Fault[] = [
  {
    bot: 'press',
    code: 'rule:press:oil_temperature:above',
    title: 'Oil temperature high',
    unit: '°C',
    thresholds: { warning: 76, critical: 80 },
    occurrences: [
      { hoursAgo: 139, durationMinutes: 11, severity: 'warning', value: 78, handler: 'jonas' },
      {
        hoursAgo: 116,
        durationMinutes: 38,
        severity: 'critical',
        value: 88,
        handler: 'tomas',
        comment: 'Cooling water valve was half closed after the weekend.',
      },
      {
        hoursAgo: 75,
        durationMinutes: 9,
        severity: 'warning',
        value: 77,
        handler: 'jonas',
        comment: 'Dropped to 18 strokes a minute until it cooled.',
      },
      { hoursAgo: 71, durationMinutes: 19, severity: 'critical', value: 84, handler: 'jonas' },
      {
        hoursAgo: 68,
        durationMinutes: 27,
        severity: 'critical',
        value: 86,
        handler: 'tomas',
        comment: 'Third time today. Fan is fine, the cooler needs a look.',
      },
      {
        hoursAgo: 50,
        durationMinutes: 24,
        severity: 'critical',
        value: 91,
        handler: 'lena',
        comment: 'Cooler filter was blocked, replaced it.',
      },
    ],
  },
  {
    bot: 'oven',
    code: 'rule:oven:zone_2:above',
    title: 'Zone 2 too hot',
    unit: '°C',
    thresholds: { warning: 200 },
    occurrences: [
      {
        hoursAgo: 135,
        durationMinutes: 14,
        severity: 'warning',
        value: 204,
        handler: 'priya',
        comment: 'Batch 4398 is on hold for an adhesion test.',
      },
      { hoursAgo: 112, durationMinutes: 6, severity: 'warning', value: 202 },
      { hoursAgo: 94, durationMinutes: 17, severity: 'warning', value: 206, handler: 'jonas' },
      {
        hoursAgo: 27,
        durationMinutes: 42,
        severity: 'warning',
        value: 209,
        handler: 'lena',
        comment: 'Heater contactor was sticking. Swapped it, a spare is on order.',
      },
    ],
  },
  {
    bot: 'oven',
    code: 'batch_ready',
    title: 'Batch ready to unload',
    occurrences: [137, 118, 96, 73, 47, 24, 3].map((hoursAgo) => ({
      hoursAgo,
      durationMinutes: 5 + (hoursAgo % 9),
      severity: 'info',
      handler: hoursAgo % 2 ? 'jonas' : 'priya',
    })),
  },
  {
    bot: 'conveyor',
    code: 'belt_drift',
    title: 'Belt drifting to the left',
    occurrences: [
      ...createChatter(70, 6),
      ...createChatter(22, 3),
      {
        hoursAgo: 21,
        durationMinutes: 31,
        severity: 'warning',
        handler: 'tomas',
        comment: 'Tail roller was 3 mm out of square. Quarter turn on the left tensioner.',
      },
    ],
  },
  {
    bot: 'compressor',
    code: 'rule:compressor:pressure:below',
    title: 'Air pressure low',
    unit: 'bar',
    thresholds: { warning: 6.5, critical: 5.5 },
    occurrences: [
      { hoursAgo: 114, durationMinutes: 8, severity: 'warning', value: 6.3, handler: 'jonas' },
      {
        hoursAgo: 92,
        durationMinutes: 52,
        severity: 'critical',
        value: 5.1,
        handler: 'tomas',
        comment: 'Hose burst at the blow-off station. New hose and clamps.',
      },
      {
        hoursAgo: 6,
        durationMinutes: 13,
        severity: 'warning',
        value: 6.2,
        handler: 'maya',
        comment: 'The paint shop was purging its lines at the same time.',
      },
    ],
  },
];
