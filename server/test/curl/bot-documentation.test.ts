import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getCommandStates, listBotMessages } from '../commands/command-fixture.js';
import { sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';

const page = await readFile(new URL('../../../docs/bots.md', import.meta.url), 'utf8');
const examples = [...page.matchAll(/```sh\n(curl .*?)```/gs)].map(([, script]) => script ?? '');

/** Makes curl exit with an error on a 4xx or 5xx response. */
const SCRIPT_PREFIX = 'curl() { command curl --silent --show-error --fail "$@"; }\n';

test('the curl examples of docs/bots.md raise and resolve an alarm and answer a command', async () => {
  const { ecosystemId, operator, bot } = await createEcosystemFixture();
  const message = await sendMessage(operator, bot.conversationId, '/status');
  const env = {
    PATH: process.env.PATH,
    SHIFTWIRE_URL: testServer.url,
    SHIFTWIRE_BOT_SECRET: bot.secret,
    COMMAND_ID: message.commands[0].id,
  };

  for (const example of examples) await promisify(execFile)('sh', ['-ec', SCRIPT_PREFIX + example], { env });

  const history = await getBody(operator.get(`/ecosystems/${ecosystemId}/alarms?stateFilter=history`));
  expect(history.items).toMatchObject([{ title: 'Oil temperature', value: 95, state: 'resolved' }]);
  expect(await getCommandStates(operator, message)).toMatchObject([{ status: 'done' }]);
  expect(await listBotMessages(operator, bot.conversationId)).toContainEqual(
    expect.objectContaining({ body: 'Running. Oil at **71 °C**.' }),
  );
});
