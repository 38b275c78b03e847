import type { DemoPlant } from './plant.js';

const hydraulicUnit = {
  key: 'hydraulic_unit',
  name: 'Hydraulic unit',
  fields: [
    {
      key: 'oil_temperature',
      label: 'Oil temperature',
      unit: '°C',
      displayType: 'trend',
      decimalPlaces: 0,
      alarmRules: [
        { direction: 'above', threshold: 70, severity: 'warning', deadband: 3, delaySeconds: 30 },
        {
          direction: 'above',
          threshold: 80,
          severity: 'critical',
          deadband: 3,
          title: 'Oil temperature high',
        },
      ],
    },
    {
      key: 'pressure',
      label: 'Pressure',
      unit: 'bar',
      displayType: 'gauge',
      min: 0,
      max: 250,
      alarmRules: [
        { direction: 'below', threshold: 120, severity: 'warning', deadband: 10, title: 'Pressure low' },
      ],
    },
    { key: 'oil_level', label: 'Oil level', unit: '%', displayType: 'progress' },
  ],
  actions: [
    {
      id: 'start_cooler',
      label: 'Start cooler',
      command: 'start_cooler',
      minRole: 'supervisor',
      requiresConfirmation: true,
    },
  ],
};

const coolantTank = {
  key: 'coolant_tank',
  name: 'Coolant tank',
  staleAfterSeconds: 600,
  fields: [
    {
      key: 'level',
      label: 'Level',
      unit: 'L',
      displayType: 'gauge',
      min: 0,
      max: 400,
      alarmRules: [
        { direction: 'below', threshold: 80, severity: 'warning', deadband: 20, title: 'Refill coolant' },
      ],
    },
  ],
};

/** The simulated machines post their own cards and history. These templates are ready to be attached. */
export async function createCardTemplates({ ecosystems, people }: DemoPlant): Promise<void> {
  for (const template of [hydraulicUnit, coolantTank]) {
    await people.maya.api.post(`/ecosystems/${ecosystems.line3.id}/card-templates`, template);
  }
}
