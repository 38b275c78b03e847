import { expect, test } from 'vitest';
import { postMessage, sendMessage } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createTopicFixture, listBodies } from './message-fixture.js';

test("a reply raises its post's reply count for everyone", async () => {
  const { operator, admin, topicId, post } = await createTopicFixture();
  const socket = await admin.connect();

  const reply = await sendMessage(operator, topicId, 'Which size?', { parentId: post.id });

  expect(await socket.waitForEvent('message:update')).toMatchObject({
    id: post.id,
    replyCount: 1,
    lastReplyAt: reply.createdAt,
  });
});

test('a repeated reply is counted once', async () => {
  const { operator, topicId, post } = await createTopicFixture();

  await Promise.all(
    [1, 2, 3].map(() => sendMessage(operator, topicId, 'Which size?', { parentId: post.id, clientId: 'c1' })),
  );

  expect(await getBody(operator.get(`/messages/${post.id}`))).toMatchObject({ replyCount: 1 });
});

test('a reply to a reply stays in the same thread and quotes it', async () => {
  const { operator, supervisor, topicId, post } = await createTopicFixture();
  const question = await sendMessage(operator, topicId, 'Which size?', { parentId: post.id });

  const answer = await sendMessage(supervisor, topicId, 'All of them', { parentId: question.id });

  expect(answer).toMatchObject({ parentId: post.id, quote: { messageId: question.id } });
});

test('posts and a thread are listed separately', async () => {
  const { operator, topicId, post } = await createTopicFixture();

  await sendMessage(operator, topicId, 'Which size?', { parentId: post.id });

  expect(await listBodies(operator, topicId, { filter: 'posts' })).toEqual(['New gloves are in.']);
  expect(await listBodies(operator, topicId, { parentId: post.id })).toEqual(['Which size?']);
});

test('a pin by a supervisor is published', async () => {
  const { operator, supervisor, post } = await createTopicFixture();
  const socket = await operator.connect();

  await getBody(supervisor.patch(`/messages/${post.id}`, { pinned: true }));

  expect(await socket.waitForEvent('message:update')).toMatchObject({
    id: post.id,
    pinned: true,
    revision: 2,
  });
});

test('the filter pinned lists only pinned posts', async () => {
  const { operator, supervisor, topicId, post } = await createTopicFixture();
  await sendMessage(operator, topicId, 'Not pinned');

  await getBody(supervisor.patch(`/messages/${post.id}`, { pinned: true }));

  expect(await listBodies(operator, topicId, { filter: 'pinned' })).toEqual(['New gloves are in.']);
});

test('an operator cannot pin', async () => {
  const { operator, post } = await createTopicFixture();

  expect((await operator.patch(`/messages/${post.id}`, { pinned: true })).status).toBe(403);
});

test('an archived topic refuses posts and pins', async () => {
  const { operator, supervisor, topicId, post } = await createTopicFixture();
  await getBody(supervisor.patch(`/conversations/${topicId}`, { archived: true }));

  const responses = [
    await postMessage(operator, topicId, 'Too late'),
    await supervisor.patch(`/messages/${post.id}`, { pinned: true }),
  ];

  expect(responses.map(({ body }) => body.error.code)).toEqual(['topic_archived', 'topic_archived']);
});

test('the retry of a post that was stored before archiving succeeds', async () => {
  const { supervisor, topicId, post } = await createTopicFixture();
  await getBody(supervisor.patch(`/conversations/${topicId}`, { archived: true }));

  expect(await sendMessage(supervisor, topicId, post.body, { clientId: post.clientId })).toEqual(post);
});
