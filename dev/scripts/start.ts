import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import getPort from 'get-port';

import { DEMO_PASSWORD, demoPeople } from '../../server/dev/demo/people';
import { OIL_CHECK_TEMPLATE_ID } from '../../server/dev/demo/template-ids';
import { getDatabaseUrl } from './database';
import { prepareDemoDatabase } from './demoDatabase';
import {
  assertServerPackagesInstalled,
  spawnExpo,
  spawnScript,
  spawnServerScript,
  stopProcess,
  waitForExit,
  waitForUrl,
} from './processes';
import { readSettings, type DevSettings } from './settings';
import { SetupError } from './setupError';

const children: ChildProcess[] = [];

function trackProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child;
}

async function stopAll(exitCode: number): Promise<never> {
  // In reverse order, so that the machines stop before the server they call.
  for (const child of [...children].reverse()) await stopProcess(child);
  process.exit(exitCode);
}

async function assertPortFree(port: number, variableName: string): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new SetupError(`Port ${port} is in use: stop the program that uses it, or set ${variableName}.`);
  }
}

function startServer(settings: DevSettings): ChildProcess {
  return spawnServerScript('dev/main.ts', {
    env: {
      DATABASE_URL: getDatabaseUrl(settings.databaseName),
      HOST: settings.isLanEnabled ? '0.0.0.0' : '127.0.0.1',
      PORT: String(settings.serverPort),
      MEDIA_DIRECTORY: settings.mediaDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  });
}

function startMachines(settings: DevSettings, serverUrl: string): ChildProcess {
  return spawnScript('dev/machines/main.ts', {
    env: {
      SHIFTWIRE_SERVER_URL: serverUrl,
      SHIFTWIRE_BOT_SECRETS_FILE: settings.botSecretsPath,
      SHIFTWIRE_OIL_CHECK_TEMPLATE_ID: OIL_CHECK_TEMPLATE_ID,
    },
  });
}

function startExpo({ appPort, serverPort, isLanEnabled }: DevSettings): ChildProcess {
  const options = ['--dev-client', '--port', String(appPort), isLanEnabled ? '--lan' : '--localhost'];
  return spawnExpo(['start', 'dev', ...options], {
    env: { EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort) },
    stdio: 'inherit',
  });
}

function printInstructions(settings: DevSettings, serverUrl: string): void {
  const logins = [demoPeople.maya, demoPeople.lena, demoPeople.jonas].map(
    (person) => `${person.userId} (${person.roles.line3})`,
  );
  console.log(`
Shiftwire is running. Press Ctrl-C to stop it.

  Preview      http://localhost:${settings.appPort}
  Server       https://dev-server.invalid (the sign-in address of ${serverUrl})
  User IDs     ${logins.join(', ')}
  Password     ${DEMO_PASSWORD}
  Bot secrets  ${path.relative(process.cwd(), settings.botSecretsPath)}
`);
}

/** Resolves with an exit code once the server or Expo has ended. In a terminal, Expo receives Ctrl-C. */
async function runDevelopmentStack(): Promise<number> {
  const settings = readSettings();
  assertServerPackagesInstalled();
  await assertPortFree(settings.serverPort, 'DEV_SERVER_PORT');
  await assertPortFree(settings.appPort, 'DEV_APP_PORT');
  await prepareDemoDatabase(settings);

  const serverUrl = `http://127.0.0.1:${settings.serverPort}`;
  const server = trackProcess(startServer(settings));
  await waitForUrl(`${serverUrl}/health/ready`, server);

  trackProcess(startMachines(settings, serverUrl));
  const expo = trackProcess(startExpo(settings));
  await waitForUrl(`http://localhost:${settings.appPort}`, expo);
  printInstructions(settings, serverUrl);

  await Promise.race([waitForExit(server), waitForExit(expo)]);
  return server.exitCode ?? expo.exitCode ?? 0;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

runDevelopmentStack().then(stopAll, (error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  return stopAll(1);
});
