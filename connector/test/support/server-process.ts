import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/scripts/database.js';
import { waitForUrl } from '../../../dev/scripts/processes.js';
import { findFreePort, spawnProcess } from './processes.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../../server');

const databaseName = `shiftwire_connector_${randomUUID().replaceAll('-', '')}`;
await createDatabase(databaseName);
const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'shiftwire-connector-media-'));
const port = await findFreePort();
let serverProcess;

export const serverUrl = `http://127.0.0.1:${port}`;
export const databaseUrl = getDatabaseUrl(databaseName);

/** Starts the real server, unless it is running. The tests of a file share it and its database. */
export async function startServer() {
  serverProcess ??= spawnProcess(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: 'warn',
    },
  });
  await waitForUrl(`${serverUrl}/health/ready`, serverProcess.child).catch((cause) => {
    throw new Error(`The server did not start:\n${serverProcess.lines.join('\n')}`, { cause });
  });
}

export async function stopServer() {
  await serverProcess?.stop();
  serverProcess = undefined;
}

afterAll(async () => {
  await stopServer();
  await dropDatabase(databaseName);
  rmSync(mediaDirectory, { recursive: true });
});
