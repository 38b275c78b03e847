import { once } from 'node:events';
import { connect } from 'node:net';
import modbusSerial from 'modbus-serial';
import type { SourceConfig } from '../../config/config-schema.js';
import type { ReadBlock } from './read-blocks.js';

export type ModbusConfig = SourceConfig<'modbus-tcp' | 'modbus-rtu'>;
export type ModbusClient = modbusSerial.default;

export interface ModbusConnection {
  client: ModbusClient;
  close(): Promise<void>;
}

export async function openModbusConnection(config: ModbusConfig): Promise<ModbusConnection> {
  const timeoutMs = config.connection.requestTimeoutSeconds * 1000;
  const client = new modbusSerial.default();
  client.setID(config.connection.unitId);
  client.setTimeout(timeoutMs);
  // A port error also fails the next request, which ends the connection.
  client.on('error', () => {});

  if (config.source === 'modbus-rtu') {
    const { path, baudRate, dataBits, stopBits, parity } = config.connection;
    await client.connectRTUBuffered(path, { baudRate, dataBits, stopBits, parity });
    return { client, close: () => new Promise((resolve) => client.close(() => resolve())) };
  }

  const { host, port } = config.connection;
  const socket = connect({ host, port, noDelay: true });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
  } catch (error) {
    socket.destroy();
    throw new Error(`Cannot connect to ${host}:${port}`, { cause: error });
  }
  await client.linkTCP(socket, { port });
  return {
    client,
    async close() {
      // A reset discards unsent bytes, so the kernel cannot deliver a timed-out write later.
      if (!socket.destroyed) socket.resetAndDestroy();
    },
  };
}

export async function readBlock(
  client: ModbusClient,
  { table, address, length }: ReadBlock,
): Promise<number[]> {
  switch (table) {
    case 'coil':
      return (await client.readCoils(address, length)).data.map(Number);
    case 'discreteInput':
      return (await client.readDiscreteInputs(address, length)).data.map(Number);
    case 'inputRegister':
      return (await client.readInputRegisters(address, length)).data;
    case 'holdingRegister':
      return (await client.readHoldingRegisters(address, length)).data;
  }
}

export async function writeData(
  client: ModbusClient,
  address: number,
  data: boolean | number[],
): Promise<void> {
  if (typeof data === 'boolean') await client.writeCoil(address, data);
  else if (data.length === 1 && data[0] !== undefined) await client.writeRegister(address, data[0]);
  else await client.writeRegisters(address, data);
}

/** Returns the exception code if the device answered with a Modbus exception, and null otherwise. */
export function getExceptionCode(error: unknown): number | null {
  return error instanceof Error && 'modbusCode' in error ? Number(error.modbusCode) : null;
}
