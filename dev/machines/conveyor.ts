import type { SimulatedMachine } from './machine';
import { getNoise, MINUTE_MS, roundTo } from './signals';

const DRIFT_CYCLE_MS = 120 * MINUTE_MS;
const DRIFT_DURATION_MS = 25 * MINUTE_MS;

export function createConveyor(): SimulatedMachine {
  const startTime = Date.now();
  let isRunning = true;

  const getSpeed = (time: number) => (isRunning ? roundTo(12 + 0.8 * getNoise(time, 11), 1) : 0);
  const isDrifting = (time: number) =>
    time >= startTime && (time - startTime) % DRIFT_CYCLE_MS < DRIFT_DURATION_MS;

  return {
    card: {
      key: 'conveyor',
      title: 'Belt and drive',
      fields: [
        { key: 'speed', label: 'Belt speed', unit: 'm/min', displayType: 'gauge', min: 0, max: 20 },
        {
          key: 'current',
          label: 'Motor current',
          unit: 'A',
          displayType: 'trend',
          decimalPlaces: 1,
          alarmRules: [{ direction: 'above', threshold: 9, severity: 'warning', delaySeconds: 30 }],
        },
        { key: 'running', label: 'Drive on' },
        { key: 'tracking', label: 'Belt tracking', unit: 'mm', decimalPlaces: 0 },
      ],
      actions: [
        {
          id: 'pause',
          label: 'Pause belt',
          command: 'pause',
          description: 'Parts from Press-07 will queue until the belt runs again.',
          requiresConfirmation: true,
        },
        { id: 'resume', label: 'Resume', command: 'resume' },
        { id: 'reverse', label: 'Reverse', command: 'reverse' },
      ],
    },
    getValues: (time) => ({
      speed: getSpeed(time),
      current: isRunning ? roundTo(6.2 + 1.6 * getNoise(time, 12), 1) : 0,
      running: isRunning,
      tracking: Math.round((isDrifting(time) ? -14 : 0) + 4 * getNoise(time, 13)),
    }),
    describeStatus: () =>
      isRunning ? `The belt runs at **${getSpeed(Date.now())} m/min**.` : 'The belt is **paused**.',
    commands: [
      {
        name: 'faults',
        description: 'List the last drive faults',
        getAnswer: () =>
          '**Last drive faults**\n\n- `F012` overload at the transfer, 2 days ago\n' +
          '- `F031` light barrier blocked, 5 days ago',
      },
    ],
    alarms: [
      { code: 'belt_drift', severity: 'warning', title: 'Belt drifting to the left', isActive: isDrifting },
    ],
    runAction(actionId) {
      if (actionId === 'reverse') {
        return {
          status: 'failed',
          body: 'Reversing is locked. Turn the key switch at the drive to Service.',
        };
      }
      isRunning = actionId === 'resume';
      return { status: 'done' };
    },
  };
}
