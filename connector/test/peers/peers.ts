import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { createTemporaryDirectory } from '../support/config.js';
import { findFreePort, startProcess } from '../support/processes.js';

const PYMODBUS_PYTHON = process.env.PYMODBUS_PYTHON ?? '/usr/bin/python3';
const ASYNCUA_PYTHON = process.env.ASYNCUA_PYTHON ?? 'python3';

/** The function codes that read each table. pymodbus names its tables by them. */
export const TABLES = { coil: 1, discreteInput: 2, holding: 3, input: 4 };

async function startDevice(python, scriptName, scriptArguments) {
  const device = startProcess(python, [path.join(import.meta.dirname, scriptName), ...scriptArguments]);
  await device.waitForOutput('ready');
  return {
    ...device,
    setValue: (...update) => device.child.stdin.write(`${JSON.stringify(update)}\n`),
    listWrites: () =>
      device.lines.filter((line) => line.startsWith('write ')).map((line) => JSON.parse(line.slice(6))),
  };
}

export async function startModbusTcpDevice(initialValues = [], fixedPort = undefined) {
  const port = fixedPort ?? (await findFreePort());
  const scriptArguments = ['tcp', String(port), JSON.stringify(initialValues)];
  return { ...(await startDevice(PYMODBUS_PYTHON, 'modbus_device.py', scriptArguments)), port };
}

export function startModbusRtuDevice(serialPath, initialValues = []) {
  return startDevice(PYMODBUS_PYTHON, 'modbus_device.py', ['rtu', serialPath, JSON.stringify(initialValues)]);
}

export function startOpcuaDevice({ port, directory, extraNamespaceCount = 0 }) {
  return startDevice(ASYNCUA_PYTHON, 'opcua_device.py', [
    String(port),
    directory,
    String(extraNamespaceCount),
  ]);
}

/** Connects two pseudo-terminals like a null-modem cable. */
export async function startSerialPair(directory = createTemporaryDirectory()) {
  const [devicePath, connectorPath] = ['device', 'connector'].map((name) => path.join(directory, name));
  const ends = [devicePath, connectorPath].map((link) => `pty,raw,echo=0,link=${link}`);
  const socat = startProcess('socat', ['-d', '-d', ...ends]);
  await socat.waitForOutput('starting data transfer loop');
  return { directory, devicePath, connectorPath, stop: () => socat.stop('SIGTERM') };
}

/** With a `password`, the broker admits only the user "connector". */
export async function startBroker({ port: fixedPort = undefined, password = undefined } = {}) {
  const port = fixedPort ?? (await findFreePort());
  const directory = createTemporaryDirectory();
  const [configPath, passwordPath] = ['mosquitto.conf', 'passwords'].map((name) =>
    path.join(directory, name),
  );
  if (password) execFileSync('mosquitto_passwd', ['-c', '-b', passwordPath, 'connector', password]);
  const settings = [
    // Started as root, mosquitto would switch to a user who cannot read the directory.
    `user ${userInfo().username}`,
    `listener ${port} 127.0.0.1`,
    password ? `password_file ${passwordPath}` : 'allow_anonymous true',
    'log_type all',
  ];
  await writeFile(configPath, settings.join('\n'));
  // Debian installs mosquitto in /usr/sbin, which is not on every user's PATH.
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
  const broker = startProcess('mosquitto', ['-c', configPath], { env });
  await broker.waitForOutput('running');
  return { ...broker, port, url: `mqtt://127.0.0.1:${port}` };
}
