import type { Config } from '../config/config-schema.js';
import type { Source } from './source.js';

/** Loads only the protocol library that the configuration needs: the OPC UA client alone is 33 MB. */
export async function createSource(config: Config, environment: NodeJS.ProcessEnv): Promise<Source> {
  switch (config.source) {
    case 'modbus-tcp':
    case 'modbus-rtu':
      return (await import('./modbus/modbus-source.js')).createModbusSource(config);
    case 'opcua':
      return (await import('./opcua/opcua-source.js')).createOpcuaSource(config, environment);
    case 'mqtt':
      return (await import('./mqtt/mqtt-source.js')).createMqttSource(config, environment);
    case 'serial':
      return (await import('./serial/serial-source.js')).createSerialSource(config);
    case 'csv':
      return (await import('./csv/csv-source.js')).createCsvSource(config);
  }
}
