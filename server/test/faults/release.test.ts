import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { acceptInvite } from '../support/accounts.js';
import { createInfrastructure, releaseDirectory } from './support/deployment.js';
import { getExample } from './support/documentation.js';
import { runProgram } from './support/run-program.js';

test('the release has no development dependency', async () => {
  const packageNames = await readdir(join(releaseDirectory, 'node_modules'));

  expect(packageNames).toContain('express');
  expect(packageNames.filter((name) => ['tsx', 'vitest', 'supertest'].includes(name))).toEqual([]);
});

test('the release holds no development route and no test login', async () => {
  const directory = join(releaseDirectory, 'dist');
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.js'));

  const sources = await Promise.all(fileNames.map((name) => readFile(join(directory, name), 'utf8')));

  expect(fileNames).toContain('main.js');
  expect(fileNames.filter((_, index) => /\/dev\/|shiftwire-demo|okafor/i.test(sources[index]))).toEqual([]);
});

test('the documented commands set up an empty database whose only account is the first admin', async () => {
  const { postgres, environment, startServer } = await createInfrastructure({ isDatabaseEmpty: true });
  const options = { cwd: releaseDirectory, env: { ...environment, npm_config_update_notifier: 'false' } };

  const { stdout } = await runProgram('sh', ['-ec', getExample('First start')], options);

  const inviteCode = stdout.trim().split('\n').at(-1).replace('Invite code: ', '');
  await acceptInvite('m.okafor', inviteCode, (await startServer()).url);
  expect(await postgres.queryRows('select id from users')).toEqual([{ id: 'm.okafor' }]);
});

test('the server refuses to start on a database that has not been migrated', async () => {
  const { environment } = await createInfrastructure({ isDatabaseEmpty: true });

  const start = runProgram('node', ['dist/main.js'], { cwd: releaseDirectory, env: environment });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Run "npm run migrate" first'),
  });
});
