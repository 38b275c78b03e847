export const PRESS_CARD_KEY = 'press';

/** The connector's configuration for the simulated press. See connector/examples/modbus-tcp.yaml. */
export function createPressConfig(serverUrl: string, devicePort: number, oilCheckTemplateId?: string) {
  const oilRule = {
    direction: 'above',
    deadband: 2,
    title: 'Oil temperature high',
    workflowTemplateId: oilCheckTemplateId,
  };
  return {
    server: { url: serverUrl },
    card: { key: PRESS_CARD_KEY, title: 'Press-07 status' },
    source: 'modbus-tcp',
    connection: { host: '127.0.0.1', port: devicePort, pollIntervalSeconds: 2, requestTimeoutSeconds: 5 },
    tags: [
      {
        key: 'oil_temperature',
        label: 'Oil temperature',
        aliases: ['hot', 'warm', 'heat'],
        register: 40001,
        dataType: 'int16',
        scale: 0.1,
        unit: '°C',
        displayType: 'trend',
        decimalPlaces: 0,
        alarmRules: [
          { ...oilRule, threshold: 76, severity: 'warning' },
          { ...oilRule, threshold: 80, severity: 'critical' },
        ],
      },
      {
        key: 'pressure',
        label: 'Pressure',
        register: 40002,
        unit: 'bar',
        displayType: 'gauge',
        min: 0,
        max: 250,
      },
      {
        key: 'part_count',
        label: 'Parts this shift',
        aliases: ['many', 'counter', 'output'],
        register: 40003,
        displayType: 'progress',
        max: 13_000,
      },
      { key: 'speed', label: 'Speed', aliases: ['fast', 'strokes'], register: 40005, unit: '/min' },
      {
        key: 'state',
        label: 'State',
        aliases: ['running', 'stopped', 'status'],
        register: 40004,
        states: { 0: 'Stopped', 1: 'Running', 2: 'Fault' },
      },
    ],
    actions: [
      { id: 'reset_counter', label: 'Reset counter', value: 0, write: { register: 40003 } },
      {
        id: 'set_speed',
        label: 'Set speed',
        description: 'Press-07 will change speed straight away.',
        range: { min: 10, max: 60, unit: 'strokes/min' },
        write: { register: 40005 },
      },
    ],
  };
}
