import type { SimulatedMachine } from './machine';
import { getNoise, HOUR_MS, MINUTE_MS, roundTo } from './signals';

const FILTER_LIFE_HOURS = 2_000;
const FILTER_NOTICE_HOURS = 1_900;
const LOAD_CYCLE_MS = 9 * MINUTE_MS;

export function createCompressor(): SimulatedMachine {
  let filterChangeTime = Date.now() - 1_936 * HOUR_MS;

  const getFilterHours = (time: number) => Math.floor((time - filterChangeTime) / HOUR_MS);
  const getPressure = (time: number) =>
    roundTo(7.3 + 0.2 * Math.sin((2 * Math.PI * time) / LOAD_CYCLE_MS) + 0.35 * getNoise(time, 21), 1);

  return {
    card: {
      key: 'compressor',
      title: 'Compressed air',
      fields: [
        {
          key: 'pressure',
          label: 'Line pressure',
          unit: 'bar',
          displayType: 'gauge',
          min: 0,
          max: 10,
          decimalPlaces: 1,
          alarmRules: [
            {
              direction: 'below',
              threshold: 6.5,
              severity: 'warning',
              deadband: 0.2,
              title: 'Air pressure low',
            },
            {
              direction: 'below',
              threshold: 5.5,
              severity: 'critical',
              deadband: 0.2,
              title: 'Air pressure low',
            },
          ],
        },
        { key: 'flow', label: 'Air flow', unit: 'm³/h', displayType: 'trend' },
        { key: 'filter', label: 'Air filter', unit: 'h', displayType: 'progress', max: FILTER_LIFE_HOURS },
        { key: 'dew_point', label: 'Dew point', unit: '°C', decimalPlaces: 1 },
      ],
      actions: [
        { id: 'drain', label: 'Drain water', command: 'drain' },
        {
          id: 'reset_filter',
          label: 'Filter changed',
          command: 'reset_filter',
          description: 'The filter hours start again from zero.',
          minRole: 'supervisor',
          requiresConfirmation: true,
        },
      ],
    },
    getValues: (time) => ({
      pressure: getPressure(time),
      flow: Math.round(410 + 120 * getNoise(time, 22)),
      filter: getFilterHours(time),
      dew_point: roundTo(-21 + 3 * getNoise(time, 23), 1),
    }),
    describeStatus: () => `Line pressure is **${getPressure(Date.now())} bar**.`,
    commands: [
      {
        name: 'service',
        description: 'Show what is due',
        getAnswer: () =>
          `**Next service**\n\n- Air filter in **${FILTER_LIFE_HOURS - getFilterHours(Date.now())} h**, ` +
          'part `AF-220`\n- Oil separator in 1,450 h',
      },
    ],
    alarms: [
      {
        code: 'filter_due',
        severity: 'info',
        title: 'Air filter due soon',
        isActive: (time) => getFilterHours(time) >= FILTER_NOTICE_HOURS,
      },
    ],
    runAction(actionId) {
      if (actionId === 'drain') return { status: 'done', body: 'Drained **0.4 L** of water.' };
      filterChangeTime = Date.now();
      return { status: 'done' };
    },
  };
}
