import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './setupError';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

export const repositoryDirectory = path.resolve(__dirname, '../..');
const serverDirectory = path.join(repositoryDirectory, 'server');

interface ProcessOptions {
  /** Added to the environment of this process. */
  env?: Record<string, string>;
  stdio?: SpawnOptions['stdio'];
}

function spawnNode(nodeArguments: string[], cwd: string, { env, stdio }: ProcessOptions): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
  });
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(serverDirectory, 'node_modules/tsx'))) {
    throw new SetupError("The server's packages are missing: run `npm ci --prefix server` first.");
  }
}

/** Runs a TypeScript file, given relative to `server/`, with the server's packages. */
export function spawnServerScript(scriptPath: string, options: ProcessOptions): ChildProcess {
  return spawnNode(['--import', 'tsx', scriptPath], serverDirectory, options);
}

/** Runs a TypeScript file, given relative to the repository, with the root packages. */
export function spawnScript(
  scriptPath: string,
  { scriptArguments = [], ...options }: ProcessOptions & { scriptArguments?: string[] },
): ChildProcess {
  return spawnNode(['--import', 'tsx', scriptPath, ...scriptArguments], repositoryDirectory, options);
}

/** Runs the Expo CLI in offline mode, in which it needs neither the internet nor an Expo account. */
export function spawnExpo(expoArguments: string[], { env, stdio }: ProcessOptions): ChildProcess {
  return spawnNode([require.resolve('expo/bin/cli'), ...expoArguments], repositoryDirectory, {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

function createExitError(child: ChildProcess): Error {
  return new Error(
    `"${child.spawnargs.slice(1).join(' ')}" exited with ${child.exitCode ?? child.signalCode}`,
  );
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) await once(child, 'exit');
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) throw createExitError(child);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill();
  await waitForExit(child);
}

/** Resolves once `url` answers with a 2xx status, and rejects as soon as `child`, which serves it, exits. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    if (hasExited(child)) throw createExitError(child);
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}
