import type { SimulatedMachine } from './machine';
import { getNoise, roundTo } from './signals';

const getTemperature = (time: number) => roundTo(22.5 + 1.5 * getNoise(time, 41), 1);
const getHumidity = (time: number) => Math.round(52 + 9 * getNoise(time, 42));

export function createBooth(): SimulatedMachine {
  return {
    card: {
      key: 'booth',
      title: 'Booth climate',
      fields: [
        {
          key: 'temperature',
          label: 'Air temperature',
          unit: '°C',
          displayType: 'trend',
          decimalPlaces: 1,
          alarmRules: [
            { direction: 'below', threshold: 19, severity: 'warning', deadband: 1, title: 'Booth too cold' },
          ],
        },
        { key: 'humidity', label: 'Humidity', unit: '%', displayType: 'gauge', min: 0, max: 100 },
        { key: 'downdraft', label: 'Downdraft', unit: 'm/s', decimalPlaces: 2 },
        { key: 'color', label: 'Color' },
      ],
    },
    getValues: (time) => ({
      temperature: getTemperature(time),
      humidity: getHumidity(time),
      downdraft: roundTo(0.28 + 0.02 * getNoise(time, 43), 2),
      color: 'RAL 7016',
    }),
    describeStatus: () =>
      `The air is at **${getTemperature(Date.now())} °C** and **${getHumidity(Date.now())} %** humidity.`,
  };
}
