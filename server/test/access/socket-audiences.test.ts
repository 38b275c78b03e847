import { expect, test } from 'vitest';
import { z } from 'zod';
import { runTransaction } from '../../src/database/transaction.js';
import { defineEvent, publishEvent } from '../../src/realtime/event.js';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { connectSocket, getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { type AccessFixture, createAccessFixture } from './access-fixture.js';
import {
  createAlarm,
  createBot,
  createCardWithAction,
  createCardWithReading,
  createCommand,
  createMessage,
  createRun,
} from './entities.js';
import { socketEventNames } from './openapi.js';

const CHAT = ['operator', 'supervisor', 'admin'];
const ECOSYSTEM = ['operatorOutsideChat', 'adminOutsideChat', ...CHAT];
const USER_NAMES = ['nonMember', 'nonMemberServerAdmin', ...ECOSYSTEM];

const barrierEvent = defineEvent('test:barrier', z.object({}));

/** By event: who receives it, and what causes it. */
const audienceTable: Record<string, [string[], (fixture: AccessFixture) => PromiseLike<unknown>]> = {
  'ecosystem:update': [
    ECOSYSTEM,
    ({ setupAdmin, ecosystemId }) => setupAdmin.patch(`/ecosystems/${ecosystemId}`, { name: 'Line 4' }),
  ],
  'membership:update': [ECOSYSTEM, ({ addMember }) => addMember('operator')],
  'bot:status': [ECOSYSTEM, createBot],
  'alarm:new': [ECOSYSTEM, createAlarm],
  'alarm:update': [
    ECOSYSTEM,
    async (fixture) => fixture.setupAdmin.post(`/alarms/${(await createAlarm(fixture)).id}/ack`, {}),
  ],
  'message:new': [CHAT, createMessage],
  'message:update': [
    CHAT,
    async (fixture) =>
      fixture.setupAdmin.patch(`/messages/${(await createMessage(fixture)).id}`, { pinned: true }),
  ],
  'bot:reply': [
    CHAT,
    async (fixture) =>
      fixture.bot.post(`/bot/commands/${(await createCommand(fixture)).id}/reply`, { status: 'done' }),
  ],
  'card:update': [CHAT, createCardWithReading],
  'cardaction:status': [CHAT, createCardWithAction],
  'conversation:update': [
    CHAT,
    ({ setupAdmin, chatId }) => setupAdmin.patch(`/conversations/${chatId}`, { title: 'Renamed' }),
  ],
  'conversation:read': [
    ['operator'],
    async (fixture) =>
      fixture.operator.post(`/conversations/${fixture.chatId}/read`, {
        lastReadAt: (await createMessage(fixture)).createdAt,
      }),
  ],
  'conversation:remove': [
    ['operator'],
    ({ setupAdmin, operator, chatId }) =>
      setupAdmin.delete(`/conversations/${chatId}/members/${operator.id}`),
  ],
  'run:update': [['adminOutsideChat', ...CHAT], createRun],
};

/** Connects every user. `listRecipients` names those who have received an event since then. */
async function connectUsers(fixture: AccessFixture) {
  const connections = await Promise.all(USER_NAMES.map((name) => fixture[name].connect()));

  // Events arrive in order, so a socket that has the barrier has every earlier event that was meant for it.
  async function flushEvents() {
    const rooms = USER_NAMES.map((name) => getUserRoom(fixture[name].id));
    await runTransaction(testServer.context, async (transaction) =>
      publishEvent(transaction, barrierEvent, {}, rooms),
    );
    await Promise.all(connections.map((connection) => connection.waitForEvent(barrierEvent.name)));
  }

  await flushEvents();
  for (const { events } of connections) events.length = 0;

  return async function listRecipients(eventName: string) {
    const findRecipients = () =>
      USER_NAMES.filter((_name, index) => connections[index].getPayloads(eventName).length > 0);
    await expect.poll(findRecipients).not.toEqual([]);
    await flushEvents();
    return findRecipients();
  };
}

test('the audience table has exactly the socket events of openapi.json', () => {
  expect(Object.keys(audienceTable).sort()).toEqual([...socketEventNames].sort());
});

test.each(Object.entries(audienceTable))(
  '%s reaches only its audience',
  async (eventName, [audience, causeEvent]) => {
    const fixture = await createAccessFixture();
    const listRecipients = await connectUsers(fixture);

    await causeEvent(fixture);

    expect(await listRecipients(eventName)).toEqual(audience);
  },
);

test('a member who is removed while connected receives no later alarm', async () => {
  const fixture = await createAccessFixture();
  const listRecipients = await connectUsers(fixture);
  await getBody(
    fixture.setupAdmin.delete(`/ecosystems/${fixture.ecosystemId}/members/${fixture.operator.id}`),
  );

  await createAlarm(fixture);

  expect(await listRecipients('alarm:new')).not.toContain('operator');
});

test('a member who is removed while connected receives no later message of their chat', async () => {
  const fixture = await createAccessFixture();
  const listRecipients = await connectUsers(fixture);
  await getBody(
    fixture.setupAdmin.delete(`/ecosystems/${fixture.ecosystemId}/members/${fixture.operator.id}`),
  );

  await createMessage(fixture);

  expect(await listRecipients('message:new')).toEqual(['supervisor', 'admin']);
});

test("an admin who is demoted while connected no longer receives others' runs", async () => {
  const fixture = await createAccessFixture();
  const listRecipients = await connectUsers(fixture);
  const memberPath = `/ecosystems/${fixture.ecosystemId}/members/${fixture.adminOutsideChat.id}`;
  await getBody(fixture.setupAdmin.patch(memberPath, { role: 'operator' }));

  await createRun(fixture);

  expect(await listRecipients('run:update')).toEqual(CHAT);
});

test.each(['anonymous', 'bot', 'revokedBot'])('the caller %s cannot open a socket', async (callerName) => {
  const { secret } = (await createAccessFixture())[callerName];

  await expect(connectSocket(testServer.url, secret)).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});
