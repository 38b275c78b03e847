import { expect, test } from 'vitest';
import { connectSocket, getBody } from '../support/clients.js';
import { createDeployment } from './support/deployment.js';
import { registerPhone } from './support/requests.js';

const outages = {
  'answers 503': async () => ({ status: 503 }),
  'never answers': () => new Promise(() => {}),
};

test.each(Object.keys(outages))(
  'while the push provider %s, alarms reach open apps; afterwards each phone gets one push',
  async (outage) => {
    const { servers, postgres, fcm, operator, supervisor, bot } = await createDeployment();
    await registerPhone(operator, 'first');
    await registerPhone(supervisor, 'second');
    const connection = await connectSocket(servers[1].url, operator.token);
    fcm.interceptMessage = outages[outage];

    await getBody(bot.post('/bot/alarms', { severity: 'critical' }));
    await connection.waitForEvent('alarm:new');
    await expect
      .poll(() => servers.map((server) => server.process.getOutput()).join())
      .toContain('Push failed');
    fcm.interceptMessage = async () => {};

    const listPushJobs = () =>
      postgres.queryRows(`select id from graphile_worker.jobs where task_identifier like '%push'`);
    await expect.poll(listPushJobs).toEqual([]);
    expect(fcm.acceptedMessages.map((message) => message.token).sort()).toEqual(['first', 'second']);
  },
);
