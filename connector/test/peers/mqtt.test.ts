import mqtt from 'mqtt';
import { expect, onTestFinished, test } from 'vitest';
import { createConfig } from '../support/config.js';
import { runCli, writeConfigFile } from '../support/connector-process.js';
import { runSource } from '../support/run-source.js';
import { startBroker } from './peers.js';

const TAGS = [
  { key: 'pressure', topic: 'air/pressure' },
  { key: 'current', topic: 'air/telemetry', jsonPath: '$.motor.current' },
];
const AVAILABILITY = { availability: { topic: 'air/status' } };
const RETAINED = { retain: true, qos: 1 };

async function connectPublisher(broker, options = {}) {
  const publisher = await mqtt.connectAsync(broker.url, { reconnectPeriod: 0, ...options });
  publisher.on('error', () => {});
  onTestFinished(() => void publisher.end(true));
  return publisher;
}

const waitForSubscription = (broker) => broker.waitForOutput('air/telemetry (QoS 0)');

async function startMqttSource(broker, settings = {}) {
  const connection = { url: broker.url, ...settings };
  const source = await runSource(createConfig({ source: 'mqtt', connection, tags: TAGS }));
  await waitForSubscription(broker);
  return source;
}

test('reads a plain value and a JSON path', async () => {
  const broker = await startBroker();
  const publisher = await connectPublisher(broker);
  const source = await startMqttSource(broker);

  publisher.publish('air/pressure', '7.2');
  publisher.publish('air/telemetry', '{"motor":{"current":41.5}}');

  await expect.poll(source.getLatestValues).toEqual({ pressure: 7.2, current: 41.5 });
});

test('a retained message of unknown age is not a reading', async () => {
  const broker = await startBroker();
  const publisher = await connectPublisher(broker);
  await publisher.publishAsync('air/pressure', '9.9', RETAINED);
  const source = await startMqttSource(broker);

  publisher.publish('air/pressure', '7.2');

  await expect.poll(() => source.listValues('pressure')).toEqual([7.2]);
});

test('clearing a retained message is not read as 0', async () => {
  const broker = await startBroker();
  const publisher = await connectPublisher(broker);
  const source = await startMqttSource(broker);

  publisher.publish('air/pressure', '', RETAINED);

  await expect.poll(source.getLatestValues).toEqual({ pressure: 'the value is empty' });
});

test('a retained value is confirmed repeatedly while its publisher is online', async () => {
  const broker = await startBroker();
  const publisher = await connectPublisher(broker);
  await publisher.publishAsync('air/status', 'online', RETAINED);
  await publisher.publishAsync('air/pressure', '7.2', RETAINED);

  const source = await startMqttSource(broker, AVAILABILITY);

  await expect.poll(() => source.listValues('pressure').slice(0, 3)).toEqual([7.2, 7.2, 7.2]);
});

test("the publisher's last will makes its values unknown", async () => {
  const broker = await startBroker();
  const publisher = await connectPublisher(broker, { will: { topic: 'air/status', payload: 'offline' } });
  await publisher.publishAsync('air/status', 'online', RETAINED);
  await publisher.publishAsync('air/pressure', '7.2', RETAINED);
  const source = await startMqttSource(broker, AVAILABILITY);
  await expect.poll(source.getLatestValues).toEqual({ pressure: 7.2 });

  publisher.stream.destroy();

  await expect.poll(() => source.getLatestValues().pressure).toBe('the device is reported offline');
});

test('subscribes again after the broker restarts', async () => {
  const broker = await startBroker();
  const source = await startMqttSource(broker);
  await broker.stop();
  await expect.poll(() => source.disconnectReasons).not.toEqual([]);

  const restartedBroker = await startBroker({ port: broker.port });
  await waitForSubscription(restartedBroker);
  (await connectPublisher(restartedBroker)).publish('air/pressure', '7.2');

  await expect.poll(source.getLatestValues).toEqual({ pressure: 7.2 });
});

async function checkWithPassword(password) {
  const broker = await startBroker({ password: 'test-password' });
  const publisher = await connectPublisher(broker, { username: 'connector', password: 'test-password' });
  await publisher.publishAsync('air/status', 'online', RETAINED);
  await publisher.publishAsync('air/pressure', '7.2', RETAINED);
  const credentials = { username: 'connector', passwordVariable: 'MQTT_PASSWORD' };
  const connection = { url: broker.url, credentials, ...AVAILABILITY };
  const configPath = writeConfigFile({ source: 'mqtt', connection, tags: [TAGS[0]] });
  return runCli(['check-config', configPath], { MQTT_PASSWORD: password });
}

test('check-config signs in with the password from the environment', async () => {
  expect(await checkWithPassword('test-password')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('7.2'),
  });
});

test('check-config names a wrong password as the cause', async () => {
  expect(await checkWithPassword('wrong')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Not authorized'),
  });
});
