import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject, vi } from 'vitest';
import type { ServerContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { type ServerOptions, startServer } from '../../src/server.js';
import { parseSettings } from '../../src/settings.js';
import { createTestDatabase, dropTestDatabase, getDatabaseUrl } from './databases.js';

const ERROR_LOG_LEVEL = 50;

const databaseName = await createTestDatabase(inject('templateDatabaseName'));
const temporaryDirectory = await mkdtemp(join(tmpdir(), 'shiftwire-test-'));
const mediaDirectory = join(temporaryDirectory, 'media');
// A server whose clock has been advanced would delete the running uploads of other test files as abandoned.
vi.stubEnv('TMPDIR', temporaryDirectory);
const serversByUrl = new Map<string, { context: ServerContext; stop: () => Promise<void> }>();

/** Starts a server on this test file's database. `environment` overrides its settings. */
export async function startTestServer(environment = {}, options: Partial<ServerOptions> = {}) {
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    PORT: '0',
    MEDIA_DIRECTORY: mediaDirectory,
    USER_WRITE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LOG_LEVEL || line.includes('Failed task')) console.error(line);
    },
  });
  const server = await startServer({ settings, logger, ...options });

  let stopPromise: Promise<void> | undefined;
  const stop = () => (stopPromise ??= server.stop());
  const url = `http://127.0.0.1:${server.port}`;
  serversByUrl.set(url, { context: server.context, stop });
  return { url, context: server.context, logLines, stop };
}

export function getTestServer(url: string) {
  return serversByUrl.get(url);
}

/** The server of the importing test file, on a database of its own. */
export const testServer = await startTestServer();

afterAll(async () => {
  await Promise.all([...serversByUrl.values()].map(({ stop }) => stop()));
  await dropTestDatabase(databaseName);
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});
