import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/scripts/database';
import {
  assertServerPackagesInstalled,
  repositoryDirectory,
  spawnExpo,
  spawnServerScript,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from '../../dev/scripts/processes';
import { findFreePort } from './ports';

const HOST = '127.0.0.1';
const exportDirectory = path.join(repositoryDirectory, 'dev/dist');
const serverLogPath = path.join(repositoryDirectory, 'test-results/server.log');

const cleanupSteps: (() => unknown)[] = [];

async function startServer(): Promise<void> {
  const databaseName = `shiftwire_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  cleanupSteps.push(() => dropDatabase(databaseName));

  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'shiftwire-e2e-media-'));
  cleanupSteps.push(() => rmSync(mediaDirectory, { recursive: true }));

  mkdirSync(path.dirname(serverLogPath), { recursive: true });
  const port = String(await findFreePort());
  const server = spawnServerScript('dev/main.ts', {
    env: { DATABASE_URL: getDatabaseUrl(databaseName), HOST, PORT: port, MEDIA_DIRECTORY: mediaDirectory },
    stdio: ['ignore', openSync(serverLogPath, 'w'), 'inherit'],
  });
  cleanupSteps.push(() => stopProcess(server));

  process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
  process.env.E2E_SERVER_URL = `http://${HOST}:${port}`;
  await waitForUrl(`${process.env.E2E_SERVER_URL}/health/ready`, server);
}

async function exportApp(): Promise<void> {
  const options = ['--no-minify', '--platform', 'web', '--output-dir', exportDirectory];
  const exporter = spawnExpo(['export', ...options, './dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  cleanupSteps.push(() => stopProcess(exporter));
  await waitForSuccess(exporter);
}

async function serveApp(): Promise<void> {
  if (process.env.E2E_APP_URL) return;
  if (!process.env.E2E_SKIP_EXPORT) await exportApp();

  const port = await findFreePort();
  const fileServer = createServer(sirv(exportDirectory, { dev: true, single: true })).listen(port, HOST);
  cleanupSteps.push(() => fileServer.close());
  await once(fileServer, 'listening');
  process.env.E2E_APP_URL = `http://${HOST}:${port}`;
}

async function tearDown(): Promise<void> {
  for (const cleanUp of cleanupSteps.reverse()) await cleanUp();
}

/** Starts the server on a database of its own and serves the app. Workers find both through the environment. */
export default async function setUp() {
  assertServerPackagesInstalled();
  try {
    await Promise.all([startServer(), serveApp()]);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
