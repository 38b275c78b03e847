import type { SimulatedMachine } from './machine';
import { getNoise, interpolateValue, MINUTE_MS, roundTo } from './signals';
import { drawThermalImage } from './thermalImage';

const BATCH_MINUTES = 90;
const CURE_MINUTES = 78;
const RECIPES = [
  { name: 'Epoxy', temperature: 180 },
  { name: 'Polyester', temperature: 190 },
  { name: 'Low bake', temperature: 160 },
] as const;

const getBatchMinute = (time: number) => (time / MINUTE_MS) % BATCH_MINUTES;
const getBatchName = (time: number) => `B-${Math.floor(time / MINUTE_MS / BATCH_MINUTES) % 10_000}`;
const getRemainingMinutes = (time: number) => Math.max(0, Math.ceil(CURE_MINUTES - getBatchMinute(time)));

export function createOven(): SimulatedMachine {
  let recipe: (typeof RECIPES)[number] = RECIPES[0];

  function getZoneTemperature(time: number, zoneNumber: number): number {
    // The open door cools the oven between two batches.
    const heatLoss = interpolateValue(getBatchMinute(time), [
      [0, 38],
      [7, 6],
      [14, 0],
      [CURE_MINUTES, 0],
      [BATCH_MINUTES, 38],
    ]);
    return roundTo(recipe.temperature - heatLoss / zoneNumber + 4 * getNoise(time, zoneNumber), 1);
  }

  const zone = { unit: '°C', displayType: 'trend', decimalPlaces: 0 } as const;
  return {
    card: {
      key: 'oven',
      title: 'Zones and cure time',
      fields: [
        { ...zone, key: 'zone_1', label: 'Zone 1' },
        {
          ...zone,
          key: 'zone_2',
          label: 'Zone 2',
          alarmRules: [
            {
              direction: 'above',
              threshold: 200,
              severity: 'warning',
              deadband: 3,
              title: 'Zone 2 too hot',
            },
          ],
        },
        { key: 'cure', label: 'Cure time', unit: 'min', displayType: 'progress', max: CURE_MINUTES },
        { key: 'recipe', label: 'Recipe' },
        { ...zone, key: 'zone_3', label: 'Zone 3' },
        { key: 'fan', label: 'Exhaust fan', unit: 'rpm', displayType: 'gauge', min: 0, max: 1500 },
        { key: 'batch', label: 'Batch' },
      ],
      actions: [
        {
          id: 'select_recipe',
          label: 'Select recipe',
          command: 'select_recipe',
          description: 'The oven will heat or cool to the new temperature straight away.',
          minRole: 'supervisor',
          input: { type: 'choice', options: RECIPES.map(({ name }) => name) },
        },
      ],
    },
    image: drawThermalImage(),
    getValues: (time) => ({
      zone_1: getZoneTemperature(time, 1),
      zone_2: getZoneTemperature(time, 2),
      zone_3: getZoneTemperature(time, 3),
      cure: CURE_MINUTES - getRemainingMinutes(time),
      recipe: recipe.name,
      fan: Math.round(1120 + 60 * getNoise(time, 4)),
      batch: getBatchName(time),
    }),
    describeStatus: () =>
      `Zone 2 is at **${Math.round(getZoneTemperature(Date.now(), 2))} °C**, ` +
      `with **${getRemainingMinutes(Date.now())} min** left to cure.`,
    commands: [
      {
        name: 'batch',
        description: 'Show the current load',
        getAnswer: () =>
          `**Batch ${getBatchName(Date.now())}**\n\n- 18 racks of brackets\n- Recipe: *${recipe.name}*\n` +
          `- ${getRemainingMinutes(Date.now())} min left`,
      },
      {
        name: 'recipes',
        description: 'List the stored recipes',
        getAnswer: () =>
          RECIPES.map(
            ({ name, temperature }, index) => `${index + 1}. **${name}** at ${temperature} °C`,
          ).join('\n'),
      },
    ],
    alarms: [
      {
        code: 'batch_ready',
        severity: 'info',
        title: 'Batch ready to unload',
        isActive: (time) => getRemainingMinutes(time) === 0,
      },
    ],
    runAction(_actionId, input) {
      recipe = RECIPES.find(({ name }) => name === input) ?? recipe;
      return { status: 'done' };
    },
  };
}
