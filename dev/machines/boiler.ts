import type { SimulatedMachine } from './machine';
import { getNoise, roundTo } from './signals';

const getFlowTemperature = (time: number) => roundTo(82 + 4 * getNoise(time, 51), 1);

export function createBoiler(): SimulatedMachine {
  return {
    card: {
      key: 'boiler',
      title: 'Hot water',
      fields: [
        { key: 'flow', label: 'Flow', unit: '°C', displayType: 'trend', decimalPlaces: 0 },
        {
          key: 'pressure',
          label: 'Water pressure',
          unit: 'bar',
          displayType: 'gauge',
          min: 0,
          max: 4,
          decimalPlaces: 1,
          alarmRules: [
            { direction: 'below', threshold: 1.5, severity: 'warning', title: 'Water pressure low' },
          ],
        },
        { key: 'return', label: 'Return', unit: '°C', decimalPlaces: 0 },
        { key: 'burner', label: 'Burner load', unit: '%', displayType: 'progress' },
      ],
    },
    getValues: (time) => ({
      flow: getFlowTemperature(time),
      pressure: roundTo(2.1 + 0.15 * getNoise(time, 52), 1),
      return: roundTo(61 + 5 * getNoise(time, 53), 1),
      burner: Math.round(58 - 30 * getNoise(time, 51)),
    }),
    describeStatus: () => `The water leaves at **${Math.round(getFlowTemperature(Date.now()))} °C**.`,
  };
}
