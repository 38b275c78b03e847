import { once } from 'node:events';

import getPort from 'get-port';
import { ServerTCP } from 'modbus-serial';

import type { PressModel } from './pressModel';

const PART_COUNT_ADDRESS = 2;
const SPEED_ADDRESS = 4;
const RUNNING_STATE = 1;

/** Serves the press on a free loopback port: readings in 40001 to 40004, the speed setpoint in 40005. */
export async function startPressDevice(model: PressModel): Promise<{ port: number; stop: () => void }> {
  function getHoldingRegister(address: number, _unitId: number): number {
    const values = model.getValues(Date.now());
    const registers = [
      Math.round(values.oil_temperature * 10),
      values.pressure,
      values.part_count,
      RUNNING_STATE,
      values.speed,
    ];
    return registers[address] ?? 0;
  }

  function setRegister(address: number, value: number, _unitId: number): void {
    if (address === PART_COUNT_ADDRESS) model.setPartCount(value);
    if (address === SPEED_ADDRESS) model.setSpeed(value);
  }

  const host = '127.0.0.1';
  const port = await getPort({ host });
  const server = new ServerTCP({ getHoldingRegister, setRegister }, { host, port, unitID: 1 });
  await once(server, 'initialized');
  return { port, stop: () => server.close(() => {}) };
}
