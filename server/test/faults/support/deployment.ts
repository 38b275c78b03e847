import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, inject, onTestFinished } from 'vitest';
import { acceptInvite, createStaffedEcosystem, inviteMember } from '../../support/accounts.js';
import { startFakeFcm } from '../../support/fake-fcm.js';
import { startPostgres } from './postgres.js';
import { createTemporaryDirectory, findFreePort, startProcess } from './processes.js';

export const releaseDirectory = inject('releaseDirectory');

/** A database, a media directory and a push provider, on which any number of servers can start. */
export async function createInfrastructure({ isDatabaseEmpty = false } = {}) {
  const [postgres, fcm, directory] = await Promise.all([
    startPostgres(isDatabaseEmpty ? 'empty' : 'shiftwire'),
    startFakeFcm(),
    createTemporaryDirectory(),
  ]);
  onTestFinished(() => fcm.stop());
  const environment = {
    PATH: postgres.searchPath,
    TMPDIR: join(directory, 'temporary'),
    DATABASE_URL: postgres.url,
    MEDIA_DIRECTORY: join(directory, 'media'),
    FCM_BASE_URL: fcm.url,
    FCM_CREDENTIALS_FILE: join(directory, 'fcm.json'),
    BOT_RATE_LIMIT_PER_SECOND: '10000',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
  await mkdir(environment.TMPDIR);
  await writeFile(environment.FCM_CREDENTIALS_FILE, JSON.stringify(fcm.serviceAccount));

  /** `shellPrefix` runs before the server, in the shell that becomes its process. */
  async function startServer(settings = {}, shellPrefix = '') {
    const port = await findFreePort();
    const spawnServer = () =>
      startProcess('sh', ['-c', `${shellPrefix} exec node dist/main.js`], {
        cwd: releaseDirectory,
        env: { ...environment, PORT: `${port}`, ...settings },
        assertReady: (output) => expect(output).toContain('Server listening'),
      });
    const server = {
      port,
      url: `http://127.0.0.1:${port}`,
      process: await spawnServer(),
      kill: () => server.process.stop('SIGKILL'),
      /** Starts a new process on the same port. */
      restart: async () => void (server.process = await spawnServer()),
    };
    return server;
  }

  return { postgres, fcm, environment, startServer };
}

/** Starts servers and creates an ecosystem, whose users and bot call the first server. */
export async function deployServers(infrastructure, { serverCount = 2, settings = {} } = {}) {
  const servers = await Promise.all(
    Array.from({ length: serverCount }, () => infrastructure.startServer(settings)),
  );
  const admin = await acceptInvite('m.okafor', inject('adminInviteCode'), servers[0].url);
  return { ...infrastructure, servers, ...(await createStaffedEcosystem(admin, inviteMember)) };
}

export async function createDeployment(options?: Parameters<typeof deployServers>[1]) {
  return deployServers(await createInfrastructure(), options);
}
