import { SORTING_REQUEST } from './chat-scripts.js';
import type { BotKey, EcosystemKey, PersonKey } from './people.js';
import type { PhotoName } from './photos.js';
import { getRecentTime, getShiftTime } from './shift-clock.js';

export type TemplateKey = 'oilCheck' | 'dailyInspection' | 'dieChange' | 'boothFilterChange' | 'quickTask';

/** `true` confirms an instruction, or ticks every item of a checklist. */
export type ScriptAnswer = { value: true | number | string; comment?: string } | { photo: PhotoName };

export interface RunScript {
  time: number;
  /** Default: `line3`. */
  ecosystem?: EcosystemKey;
  template: TemplateKey;
  creator: PersonKey;
  assignee: PersonKey;
  asset?: string;
  note?: string;
  /** The run starts from this bot's open alarm. */
  alarmBot?: BotKey;
  /** The run starts from the message with this body. */
  sourceMessageBody?: string;
  /** For the first steps, in order. A run with an answer for every step is completed. */
  answers?: ScriptAnswer[];
  /** Default: 4. */
  minutesPerStep?: number;
}

const DONE = { value: true } as const;

function createInspection(daysAgo: number, airPressureBar: number): RunScript {
  return {
    time: getShiftTime(daysAgo, 2 + daysAgo),
    template: 'dailyInspection',
    creator: 'jonas',
    assignee: 'jonas',
    asset: 'Press-07',
    answers: [DONE, { value: airPressureBar }, { value: 'Yes' }],
    minutesPerStep: 2,
  };
}

export const runScripts: RunScript[] = [
  ...[7.2, 7.4, 7.1, 7.3, 7.2, 7.4].map((pressure, index) => createInspection(index + 1, pressure)),
  {
    time: getShiftTime(4, 166),
    template: 'quickTask',
    creator: 'lena',
    assignee: 'jonas',
    sourceMessageBody: SORTING_REQUEST,
    answers: [{ value: true, comment: '37 parts scrapped, the rest are clean.' }],
    minutesPerStep: 85,
  },
  {
    time: getShiftTime(2, 14),
    template: 'dieChange',
    creator: 'lena',
    assignee: 'jonas',
    asset: 'Press-07',
    note: 'Die 14, for order 4470.',
    answers: [DONE, DONE, { value: 400 }, { value: 64.02 }, { photo: 'part' }],
    minutesPerStep: 9,
  },
  {
    time: getShiftTime(2, 226),
    template: 'oilCheck',
    creator: 'tomas',
    assignee: 'tomas',
    alarmBot: 'press',
    answers: [
      DONE,
      DONE,
      { value: 12, comment: 'Changed the filter element, now 3 bar.' },
      { photo: 'filter' },
      { value: 'Clogged filter' },
    ],
  },
  {
    time: getRecentTime(144),
    template: 'quickTask',
    creator: 'lena',
    assignee: 'tomas',
    asset: 'Press-07',
    note: 'Fit the new oil cooler fan',
  },
  {
    time: getRecentTime(90),
    template: 'quickTask',
    creator: 'lena',
    assignee: 'maya',
    asset: 'Curing oven',
    note: 'Check the contactors of zones 1 and 3',
  },
  {
    time: getRecentTime(52),
    template: 'dailyInspection',
    creator: 'lena',
    assignee: 'jonas',
    asset: 'Press-07',
    answers: [DONE],
  },
  {
    time: getRecentTime(47),
    template: 'quickTask',
    creator: 'maya',
    assignee: 'lena',
    note: 'Brief the crew on the new mirror at bay 2',
  },
  {
    time: getRecentTime(15),
    template: 'quickTask',
    creator: 'lena',
    assignee: 'jonas',
    asset: 'Press-07',
    note: 'Empty the scrap bin',
  },
  {
    time: getRecentTime(58),
    ecosystem: 'paintShop',
    template: 'boothFilterChange',
    creator: 'maya',
    assignee: 'aylin',
    asset: 'Spray booth',
  },
];
