import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createInterface } from 'node:readline';
import getPort, { portNumbers } from 'get-port';
import { onTestFinished, vi } from 'vitest';

const OUTPUT_TIMEOUT_MS = 60_000;

/**
 * Returns a port below the system's ephemeral range. A port within it can be assigned to another process
 * before the server under test listens on it, or while that server restarts.
 */
export function findFreePort() {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(20_000, 30_000), 32_000) });
}

/** Starts a process that the caller must stop. */
export function spawnProcess(command, commandArguments, options = {}) {
  const child = spawn(command, commandArguments, options);
  const lines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => lines.push(line));
  }
  child.on('error', (error) => lines.push(error.message));
  let hasClosed = false;
  const exitCode = new Promise((resolve) => child.on('close', resolve)).finally(() => (hasClosed = true));

  function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  async function waitForOutput(text) {
    const hasOutput = () => lines.some((line) => line.includes(text));
    await vi.waitUntil(() => hasOutput() || hasClosed, { timeout: OUTPUT_TIMEOUT_MS }).catch(() => {});
    if (!hasOutput()) throw new Error(`${command} did not print "${text}":\n${lines.join('\n')}`);
  }

  return { child, lines, exitCode, stop, waitForOutput };
}

/** Starts a process that ends with the test. */
export function startProcess(command, commandArguments, options = {}) {
  const startedProcess = spawnProcess(command, commandArguments, options);
  onTestFinished(() => startedProcess.stop());
  return startedProcess;
}
