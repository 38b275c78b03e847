import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

/** With `dist`, what docs/deployment.md and the Dockerfile copy. */
const RELEASE_FILES = ['package.json', 'package-lock.json', 'migrations'];

declare module 'vitest' {
  export interface ProvidedContext {
    releaseDirectory: string;
  }
}

/** Builds a release outside the checkout, with production dependencies only. Every fault test runs it. */
export async function setup(project: TestProject) {
  const directory = await mkdtemp(join(tmpdir(), 'shiftwire-release-'));
  const runNpm = (cwd: string, ...npmArguments: string[]) =>
    promisify(execFile)('npm', npmArguments, { cwd });
  const { root } = project.config;

  for (const name of RELEASE_FILES) await cp(join(root, name), join(directory, name), { recursive: true });
  await Promise.all([
    runNpm(root, 'run', 'build', '--', '--outDir', join(directory, 'dist')),
    runNpm(directory, 'ci', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund'),
  ]);

  project.provide('releaseDirectory', directory);
  return () => rm(directory, { recursive: true });
}
