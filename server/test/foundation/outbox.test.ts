import { expect, test } from 'vitest';
import { z } from 'zod';
import { runTransaction } from '../../src/database/transaction.js';
import { defineEvent, publishEvent } from '../../src/realtime/event.js';
import {
  initializeOutboxCursor,
  insertOutboxEvents,
  readOutboxBatch,
} from '../../src/realtime/outbox-queries.js';
import { getEcosystemRoom, getUserRoom } from '../../src/realtime/rooms.js';
import { connectSocket } from '../support/clients.js';
import { createAdmin, createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer, testServer } from '../support/test-server.js';

const probeEvent = defineEvent('probe', z.string());

function publishProbe(payload, room) {
  return runTransaction(testServer.context, async (transaction) =>
    publishEvent(transaction, probeEvent, payload, [room]),
  );
}

test('a socket with an unknown token is rejected', async () => {
  await expect(connectSocket(testServer.url, 'unknown')).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});

test('an event reaches a client of another server process', async () => {
  const admin = await createAdmin();
  const secondServer = await startTestServer();
  const connection = await connectSocket(secondServer.url, admin.token);

  await publishProbe('hello', getUserRoom(admin.id));

  expect(await connection.waitForEvent('probe')).toBe('hello');
});

test('an event that is inserted first and committed last is delivered', async () => {
  const admin = await createAdmin();
  const room = getUserRoom(admin.id);
  const connection = await admin.connect();

  await runTransaction(testServer.context, async (transaction) => {
    await insertOutboxEvents(transaction, [{ name: 'probe', rooms: [room], payload: 'slow' }]);
    await publishProbe('fast', room);
    await connection.waitForEvent('probe');
  });

  await expect.poll(() => connection.getPayloads('probe')).toEqual(['fast', 'slow']);
});

test('an event of a rolled back transaction is not delivered', async () => {
  const admin = await createAdmin();
  const room = getUserRoom(admin.id);
  const connection = await admin.connect();

  const failedTransaction = runTransaction(testServer.context, async (transaction) => {
    publishEvent(transaction, probeEvent, 'rolled back', [room]);
    throw new Error('Abort');
  });
  await expect(failedTransaction).rejects.toThrow('Abort');
  await publishProbe('committed', room);

  await expect.poll(() => connection.getPayloads('probe')).toEqual(['committed']);
});

test('a write is rolled back when its events cannot be stored', async () => {
  const admin = await createAdmin();

  const failedTransaction = runTransaction(testServer.context, async (transaction) => {
    await transaction.execute(`update users set display_name = 'Renamed' where id = $1`, [admin.id]);
    publishEvent(transaction, probeEvent, 'unstorable', ['room with \0']);
  });

  await expect(failedTransaction).rejects.toThrow('unsupported Unicode escape sequence');
  expect((await admin.get('/me')).body.displayName).not.toBe('Renamed');
});

test('a burst of events reaches a client complete and in order', async () => {
  const admin = await createAdmin();
  const connection = await admin.connect();
  const payloads = Array.from({ length: 500 }, (_, index) => `event ${index}`);

  await runTransaction(testServer.context, async (transaction) => {
    for (const payload of payloads) publishEvent(transaction, probeEvent, payload, [getUserRoom(admin.id)]);
  });

  await expect.poll(() => connection.getPayloads('probe')).toEqual(payloads);
});

test('a connected user receives the events of an ecosystem that they join', async () => {
  const { admin, ecosystemId } = await createEcosystemFixture();
  const newMember = await createAdmin();
  const connection = await newMember.connect();

  await admin.post(`/ecosystems/${ecosystemId}/members`, { userId: newMember.id, role: 'operator' });
  await publishProbe('welcome', getEcosystemRoom(ecosystemId));

  expect(await connection.waitForEvent('probe')).toBe('welcome');
});

test('a removed member receives no later event of the ecosystem', async () => {
  const { admin, operator, ecosystemId } = await createEcosystemFixture();
  const connection = await operator.connect();

  await admin.delete(`/ecosystems/${ecosystemId}/members/${operator.id}`);
  await publishProbe('ecosystem', getEcosystemRoom(ecosystemId));
  await publishProbe('personal', getUserRoom(operator.id));

  await expect.poll(() => connection.getPayloads('probe')).toEqual(['personal']);
});

test('an event is read although a database crash has made its transaction ID precede the snapshot', async () => {
  const { database } = testServer.context;
  const { maxTransactionId } = await initializeOutboxCursor(database);
  const snapshotBeforeCrash = '9000000000:9000000000:';

  await publishProbe('after the crash', 'room');

  const batch = await readOutboxBatch(database, { snapshot: snapshotBeforeCrash, maxTransactionId });
  expect(batch.events).toContainEqual({ name: 'probe', rooms: ['room'], payload: 'after the crash' });
});
