import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { anonymousClient, PASSWORD } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';

const PROCESS_TIMEOUT_MS = 60_000;

async function runServerCommand(name: string, ...options: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...options],
    { env: { ...process.env, DATABASE_URL: testServer.context.settings.DATABASE_URL } },
  );
  return stdout.trim().split('\n').at(-1);
}

test(
  'reset-password gives a new code to a server admin who never used the first',
  { timeout: PROCESS_TIMEOUT_MS },
  async () => {
    await runServerCommand('create-admin', '--user-id', 'first.admin', '--name', 'Maya Okafor');

    const lastLine = await runServerCommand('reset-password', '--user-id', ' First.Admin ');

    const inviteCode = lastLine.replace('Invite code: ', '');
    const response = await anonymousClient.post('/auth/accept-invite', {
      userId: 'first.admin',
      inviteCode,
      password: PASSWORD,
    });
    expect(response.body.user).toMatchObject({ isServerAdmin: true });
  },
);

test(
  'reset-password fails for an unknown user ID and names it',
  { timeout: PROCESS_TIMEOUT_MS },
  async () => {
    await expect(runServerCommand('reset-password', '--user-id', 'nobody')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('userId "nobody" has no account'),
    });
  },
);
