import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../support/test-server.js';

async function countBlockedQueries(client: pg.Client) {
  const { rowCount } = await client.query(
    `select from pg_locks
     where relation = 'bots'::regclass and not granted
       and database = (select oid from pg_database where datname = current_database())`,
  );
  return rowCount;
}

test('a server that stops during a presence update lets the update finish', async () => {
  const client = new pg.Client(testServer.context.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table bots');
  await expect.poll(() => countBlockedQueries(client)).toBeGreaterThan(0);

  const shutdown = testServer.stop();
  await client.query('select pg_sleep(1); commit');
  await shutdown;

  expect(testServer.logLines.join('')).not.toContain('Updating bot presence failed');
});
