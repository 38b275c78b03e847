import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ServerContext } from '../../context.js';
import { REQUEST_TIMEOUT_MS } from '../../http/http-server.js';
import { sleepUnlessAborted } from '../../sleep.js';

const DIRECTORY_PREFIX = 'shiftwire-upload-';
/** No upload lasts this long, so an older directory belongs to no running process. */
const MAX_DIRECTORY_AGE_MS = 2 * REQUEST_TIMEOUT_MS;

export function createUploadDirectory(): Promise<string> {
  return mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
}

export function deleteUploadDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

async function deleteIfAbandoned(directory: string): Promise<void> {
  // A running upload may delete its directory at any moment.
  const stats = await stat(directory).catch(() => null);
  if (stats && Date.now() - stats.mtimeMs > MAX_DIRECTORY_AGE_MS) await deleteUploadDirectory(directory);
}

async function deleteAbandonedDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  await Promise.all(names.map((name) => deleteIfAbandoned(join(tmpdir(), name))));
}

/** Until shutdown, deletes the directories that killed processes left on this host. A job would run on any host. */
export async function cleanUploadDirectoriesPeriodically({
  logger,
  shutdownSignal,
}: ServerContext): Promise<void> {
  do {
    await deleteAbandonedDirectories().catch((error: unknown) =>
      logger.warn({ err: error }, 'Deleting abandoned upload directories failed'),
    );
  } while (await sleepUnlessAborted(MAX_DIRECTORY_AGE_MS, shutdownSignal));
}
