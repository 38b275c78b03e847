import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { addMember, createEcosystemFixture } from '../support/fixtures.js';
import { createChat, createTopic, listTitles, sendMessage } from './conversation-steps.js';

test('an operator cannot create a topic', async () => {
  const { ecosystemId, operator } = await createEcosystemFixture();

  const response = await operator.post(`/ecosystems/${ecosystemId}/conversations`, {
    kind: 'topic',
    title: 'Safety',
  });

  expect(response.status).toBe(403);
});

test('a topic is open to a person who joins later', async () => {
  const { ecosystemId, admin, supervisor } = await createEcosystemFixture();
  await createTopic(supervisor, ecosystemId);

  const newMember = await addMember(admin, ecosystemId, 'operator');

  expect(await listTitles(newMember, ecosystemId)).toEqual(['Safety', 'Press-07']);
});

test('a topic with chosen members is hidden from the others', async () => {
  const { ecosystemId, admin, supervisor, operator } = await createEcosystemFixture();

  await createTopic(supervisor, ecosystemId, { memberIds: [admin.id] });

  expect(await listTitles(operator, ecosystemId)).toEqual(['Press-07']);
});

test('an archived topic is read-only', async () => {
  const { ecosystemId, supervisor } = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId);

  await getBody(supervisor.patch(`/conversations/${topic.id}`, { archived: true }));

  await expect(sendMessage(supervisor, topic.id)).rejects.toThrow('topic_archived');
  expect((await supervisor.patch(`/conversations/${topic.id}`, { title: 'Other' })).status).toBe(409);
});

test('a restored topic accepts posts', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId);
  await getBody(supervisor.patch(`/conversations/${topic.id}`, { archived: true }));

  await getBody(supervisor.patch(`/conversations/${topic.id}`, { archived: false }));

  expect(await sendMessage(operator, topic.id, 'Hello')).toMatchObject({ body: 'Hello' });
});

test('an operator cannot archive a topic', async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId);

  expect((await operator.patch(`/conversations/${topic.id}`, { archived: true })).status).toBe(403);
});

test('a chat cannot be archived', async () => {
  const { ecosystemId, supervisor } = await createEcosystemFixture();
  const chat = await createChat(supervisor, ecosystemId);

  expect((await supervisor.patch(`/conversations/${chat.id}`, { archived: true })).status).toBe(400);
});

test('editing the title keeps the description', async () => {
  const { ecosystemId, supervisor } = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId, { description: 'Near misses' });

  const edited = await getBody(supervisor.patch(`/conversations/${topic.id}`, { title: 'Safety first' }));

  expect(edited).toMatchObject({ title: 'Safety first', description: 'Near misses' });
});
