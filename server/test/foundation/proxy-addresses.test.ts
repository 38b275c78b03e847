import { beforeEach, expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { startTestServer, testServer } from '../support/test-server.js';

const { database } = testServer.context;

beforeEach(() => database.execute('delete from rate_limits'));

test.each([
  [undefined, '127.0.0.1'],
  ['1', '192.0.2.2'],
  ['2', '192.0.2.1'],
  ['loopback', '192.0.2.2'],
  ['10.0.0.0/8', '127.0.0.1'],
])('with TRUST_PROXY=%s a failed sign-in counts against %s', async (trustProxy, expectedAddress) => {
  const server = await startTestServer({ TRUST_PROXY: trustProxy });

  await createClient(server.url)
    .post('/auth/login', { userId: 'nobody', password: 'wrong password' })
    .set('X-Forwarded-For', '192.0.2.1, 192.0.2.2');

  await server.stop();
  const rows = await database.queryRows(`select key from rate_limits where key like 'address:%'`);
  expect(rows).toEqual([{ key: `address:${expectedAddress}` }]);
});
