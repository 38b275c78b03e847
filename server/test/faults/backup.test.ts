import { expect, test } from 'vitest';
import { connectSocket, createClient, getBody } from '../support/clients.js';
import { uploadBotImage } from '../support/media.js';
import { createDeployment, createInfrastructure, releaseDirectory } from './support/deployment.js';
import { getExample } from './support/documentation.js';
import { createTemporaryDirectory } from './support/processes.js';
import { sendCommand } from './support/requests.js';
import { runProgram } from './support/run-program.js';

/** Backs up a running deployment and restores it on a new cluster, by the documented commands. */
async function restoreOnNewCluster(deployment) {
  const cwd = await createTemporaryDirectory();
  await runProgram('sh', ['-ec', getExample('Back up')], { cwd, env: deployment.environment });
  await deployment.servers[0].kill();
  const target = await createInfrastructure({ isDatabaseEmpty: true });
  await runProgram('sh', ['-ec', getExample('Restore')], { cwd, env: target.environment });
  await runProgram('node', ['dist/cli/migrate.js'], { cwd: releaseDirectory, env: target.environment });
  return target.startServer();
}

test('a restored backup holds the sign-ins, messages, search index and media', async () => {
  const deployment = await createDeployment({ serverCount: 1 });
  const { ecosystemId, operator, bot } = deployment;
  const image = await uploadBotImage(bot);
  const message = await getBody(bot.post('/bot/messages', { body: 'Oil leak', attachmentIds: [image.id] }));
  const imageContent = await getBody(operator.get(image.url));

  const restoredOperator = createClient((await restoreOnNewCluster(deployment)).url, operator.token);

  const search = await getBody(restoredOperator.get(`/ecosystems/${ecosystemId}/search?q=leak`));
  expect(search.messages).toMatchObject([{ id: message.id }]);
  expect(await getBody(restoredOperator.get(image.url))).toEqual(imageContent);
});

test('after a restore, pending deadlines fire and new events arrive, but no old event does', async () => {
  const deployment = await createDeployment({ serverCount: 1 });
  const { postgres, operator, bot } = deployment;
  // The transaction IDs of the dump then lie ahead of those of the new cluster.
  await postgres.queryRows(
    `do 'begin for i in 1..5000 loop perform pg_current_xact_id(); commit; end loop; end'`,
  );
  await getBody(bot.post('/bot/messages', { body: 'Before the backup' }));
  const command = await sendCommand(operator, bot);

  const { url } = await restoreOnNewCluster(deployment);

  const connection = await connectSocket(url, operator.token);
  await getBody(createClient(url, bot.secret).post('/bot/messages', { body: 'After the restore' }));
  await expect
    .poll(
      async () => (await getBody(createClient(url, operator.token).get(`/messages/${command.id}`))).commands,
    )
    .toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
  await expect
    .poll(() => connection.getPayloads('message:new'))
    .toMatchObject([{ body: 'After the restore' }]);
});
