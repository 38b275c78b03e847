import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFailed, onTestFinished, vi } from 'vitest';

const START_TIMEOUT_MS = 90_000;
const REPORTED_OUTPUT_LENGTH = 4_000;
/** Below the ephemeral range, so that no outgoing connection takes a port while its program restarts. */
const FIRST_PORT = 10_000;
const PORTS_PER_WORKER = 2_000;

let nextPort = FIRST_PORT + Number(process.env.VITEST_POOL_ID) * PORTS_PER_WORKER;

export async function findFreePort(): Promise<number> {
  for (;;) {
    const port = nextPort++;
    const probe = createServer().listen(port, '127.0.0.1');
    const isFree = await once(probe, 'listening').then(
      () => true,
      () => false,
    );
    await once(probe.close(), 'close');
    if (isFree) return port;
  }
}

/** The directory is deleted when the test ends, after the programs that were started later have stopped. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'shiftwire-faults-'));
  onTestFinished(() => rm(directory, { recursive: true, maxRetries: 3 }));
  return directory;
}

interface ProcessOptions extends SpawnOptions {
  /** Throws until the program is ready. */
  assertReady(output: string): unknown;
  /** Sent when the test ends. Default: SIGKILL. */
  finalSignal?: NodeJS.Signals;
}

/** Starts a program for the rest of the test, and prints the end of its output if the test fails. */
export async function startProcess(command: string, commandArguments: string[], options: ProcessOptions) {
  const child = spawn(command, commandArguments, options);
  await once(child, 'spawn').catch((cause) => {
    throw new Error(`Cannot start "${command}": docs/deployment.md lists what the fault tests need`, {
      cause,
    });
  });
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return (await exit)[0];
  }

  onTestFinished(() => stop(options.finalSignal ?? 'SIGKILL'));
  onTestFailed(() => console.error(`${command} (${child.pid}):\n${output.slice(-REPORTED_OUTPUT_LENGTH)}`));
  await vi.waitFor(() => options.assertReady(output), { timeout: START_TIMEOUT_MS, interval: 100 });
  return { stop, sendSignal: (signal: NodeJS.Signals) => child.kill(signal), getOutput: () => output };
}
