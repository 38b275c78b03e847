import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createAdmin, createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer, testServer } from '../support/test-server.js';

const server = await startTestServer({ METRICS_PORT: '0' });
const findListenerEntry = ({ logLines }) =>
  logLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === 'Metrics listening');

async function scrapeMetrics() {
  const { host, port } = findListenerEntry(server);
  return (await createClient(`http://${host}:${port}`).get('/metrics')).text.split('\n');
}

test('without METRICS_PORT no metrics port is opened', () => {
  expect(findListenerEntry(testServer)).toBeUndefined();
});

test('metrics are served on loopback only, and never on the API port', async () => {
  const response = await createClient(server.url).get('/metrics');

  expect(response.status).toBe(404);
  expect(findListenerEntry(server).host).toBe('127.0.0.1');
});

test('requests are counted by route pattern and status', async () => {
  const admin = await createAdmin(server);

  await admin.get(`/alarms/${crypto.randomUUID()}`);
  await admin.get(`/alarms/${crypto.randomUUID()}`);

  expect(await scrapeMetrics()).toContain(
    'shiftwire_http_request_duration_seconds_count{method="GET",route="/alarms/:id",status="404"} 2',
  );
});

test('sockets, the database and waiting jobs are reported', async () => {
  const { operator, bot } = await createEcosystemFixture(server);
  await operator.connect();

  await bot.post('/bot/alarms', { severity: 'critical' });

  expect(await scrapeMetrics()).toEqual(
    expect.arrayContaining([
      'shiftwire_socket_connections 1',
      'shiftwire_database_up 1',
      'shiftwire_jobs{task="run_alarm_timer",state="scheduled"} 1',
    ]),
  );
});
