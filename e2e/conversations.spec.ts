import { openChat, postMessage, sendText } from './chat-steps';
import { createConversation, searchFor } from './conversation-steps';
import { createPlant, expect, getButton, goBack, openTab, pressButton, test } from './support';

test('acceptance check 9: an operator cannot create a topic', async ({ openDevice }) => {
  const { ecosystem, operator } = await createPlant();
  const { page } = await openDevice(operator);

  await openTab(page, 'Topics');
  const response = await operator.api.sendRequest('POST', `/ecosystems/${ecosystem.id}/conversations`, {
    kind: 'topic',
    title: 'Safety',
  });

  await expect(page.getByText('No topics yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New topic' })).toHaveCount(0);
  expect(response.status).toBe(403);
});

test('acceptance check 10: a search finds nothing of another ecosystem', async ({ openDevice }) => {
  const [plantA, plantB] = await Promise.all([createPlant('Line 3'), createPlant('Paint shop')]);
  const topic = await createConversation(plantB.admin, plantB.ecosystem.id, {
    kind: 'topic',
    title: 'Primer',
  });
  await postMessage(plantB.admin, topic.id, 'Primer recipe');
  const searchPath = `/ecosystems/${plantB.ecosystem.id}/search?q=primer`;
  const { page } = await openDevice(plantA.operator);

  await searchFor(page, 'Primer');

  await expect(page.getByText('No results')).toBeVisible();
  expect(await plantA.operator.api.get(searchPath)).toMatchObject({ conversations: [], messages: [] });
  expect(await plantB.operator.api.get(searchPath)).toMatchObject({ conversations: [{ title: 'Primer' }] });
});

test('a new group and its first message reach the chosen person', async ({ openDevice }) => {
  const { supervisor, operator } = await createPlant();
  const { page: creatorPage } = await openDevice(operator);
  const { page: memberPage } = await openDevice(supervisor);

  await pressButton(creatorPage, 'New chat');
  await pressButton(creatorPage, 'New group');
  await creatorPage.getByRole('textbox', { name: 'Name' }).fill('Early shift');
  await pressButton(creatorPage, 'Choose people');
  await creatorPage.getByRole('checkbox', { name: 'Lena Brandt' }).click();
  await pressButton(creatorPage, 'Create group');
  await expect(creatorPage.getByText('Write the first one below.')).toBeVisible();
  await sendText(creatorPage, 'Die change is done');

  await expect(memberPage.getByRole('button', { name: /Jonas: Die change is done.*1 unread/ })).toBeVisible();
});

test('a person who leaves a group loses it, and its member count falls', async ({ openDevice }) => {
  const { ecosystem, supervisor, operator } = await createPlant();
  const group = { kind: 'chat', title: 'Early shift', memberIds: [supervisor.id] };
  await createConversation(operator, ecosystem.id, group);
  const { page: creatorPage } = await openDevice(operator);
  const { page: memberPage } = await openDevice(supervisor);
  await openChat(creatorPage, 'Early shift');
  await openChat(memberPage, 'Early shift');

  await pressButton(memberPage, 'Chat info');
  await pressButton(memberPage, 'Leave chat');
  await pressButton(memberPage, /^Leave$/);

  await expect(memberPage.getByRole('heading', { name: 'Chats' })).toBeVisible();
  await expect(memberPage.getByText('Early shift')).toHaveCount(0);
  await expect(creatorPage.getByText('1 person')).toBeVisible();
});

test("reading a chat clears its count on the user's other device", async ({ openDevice }) => {
  const { ecosystem, supervisor, operator } = await createPlant();
  const chat = await createConversation(supervisor, ecosystem.id, { kind: 'chat', memberIds: [operator.id] });
  await postMessage(supervisor, chat.id, 'Can you stay until four?');
  const { page: firstPage } = await openDevice(operator);
  const { page: secondPage } = await openDevice(operator);
  await expect(secondPage.getByLabel('1 unread message')).toBeVisible();

  await pressButton(firstPage, 'Lena Brandt');

  await expect(secondPage.getByLabel('1 unread message')).toHaveCount(0);
});

test('a supervisor opens a topic and answers a post in its thread', async ({ openDevice }) => {
  const { ecosystem, supervisor, operator } = await createPlant();
  const { page } = await openDevice(supervisor);
  await openTab(page, 'Topics');
  await pressButton(page, 'New topic');
  await page.getByRole('textbox', { name: 'Title' }).fill('Safety');
  await pressButton(page, 'Create topic');
  await expect(page.getByRole('heading', { name: 'Safety' })).toBeVisible();
  const { items } = await operator.api.get(`/ecosystems/${ecosystem.id}/conversations`);
  await postMessage(operator, items[0].id, 'Near miss at bay 2');

  await pressButton(page, /^Reply$/);
  await expect(page.getByRole('heading', { name: 'Thread' })).toBeVisible();
  await page.getByRole('textbox').fill('A mirror is ordered');
  await getButton(page, 'Send').click();
  await goBack(page);

  await expect(page.getByRole('button', { name: '1 reply' })).toBeVisible();
});

test('opening a topic also clears the count of its replies', async ({ openDevice }) => {
  const { ecosystem, supervisor, operator } = await createPlant();
  const topic = await createConversation(supervisor, ecosystem.id, { kind: 'topic', title: 'Safety' });
  const post = await postMessage(supervisor, topic.id, 'Near miss at bay 2');
  await postMessage(supervisor, topic.id, 'A mirror is ordered', { parentId: post.id });
  const { page } = await openDevice(operator);
  await openTab(page, 'Topics');

  await pressButton(page, /Safety.*2 unread/);

  await expect.poll(() => operator.api.get(`/conversations/${topic.id}`)).toMatchObject({ unreadCount: 0 });
});

for (const location of ['chat', 'thread']) {
  test(`a search result opens at an old message in a ${location}`, async ({ openDevice }) => {
    const { ecosystem, supervisor } = await createPlant();
    const kind = location === 'chat' ? 'chat' : 'topic';
    const { id } = await createConversation(supervisor, ecosystem.id, { kind, title: 'Hydraulics' });
    const postId = kind === 'topic' ? (await postMessage(supervisor, id, 'Leak log')).id : undefined;
    for (let index = 0; index < 120; index++) {
      await postMessage(supervisor, id, index === 40 ? 'Ölfilter replaced' : `Round ${index} is fine`, {
        parentId: postId,
      });
    }
    const { page } = await openDevice(supervisor);

    await searchFor(page, 'olfil');
    await expect(page.getByTestId('search-match')).toHaveText('Ölfilter');
    await pressButton(page, 'Ölfilter replaced');

    await expect(page.getByText('Round 41 is fine')).toBeInViewport();
    await expect(page.getByText('Ölfilter replaced').last()).toBeInViewport();
  });
}
