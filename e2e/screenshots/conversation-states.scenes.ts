import { longPress, postMessage } from '../chat-steps';
import { createConversation } from '../conversation-steps';
import {
  cancelSheet,
  captureScreen,
  createEmptyPlant,
  createPlant,
  openTab,
  pressButton,
  pressSheetButton,
  t,
  test,
} from '../support';

const PINNED_POSTS = [
  'Lock out and tag before you reach into any machine, also when you only want to clear a jam. The padlocks hang next to the supervisor’s office, and everyone fits their own. Report a missing one at once.',
  'Ear protection is required in bay 2.',
];

test('conversations: the first topic', async ({ openDevice }) => {
  const { page } = await openDevice((await createEmptyPlant()).admin);
  await openTab(page, 'Topics');
  await page.getByText(t('conversations:topics.empty.title')).waitFor();
  await captureScreen(page, 'conversations/topics-empty');

  await pressButton(page, t('conversations:topics.create'));
  await page.getByRole('textbox', { name: t('conversations:form.title') }).fill('Safety');
  await captureScreen(page, 'conversations/new-topic');
  await pressButton(page, t('conversations:form.submit.topic'));
  await page.getByText(t('chat:stream.emptyTopicTitle')).last().waitFor();
  await captureScreen(page, 'conversations/topic-empty');

  await pressButton(page, t('conversations:info.title.topic'));
  await page.getByText(t('conversations:archive.action')).waitFor();
  await captureScreen(page, 'conversations/topic-info');
  await pressButton(page, t('conversations:archive.action'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'conversations/archive');
  await cancelSheet(page);
  await pressButton(page, t('conversations:info.media'));
  await page.getByText(t('conversations:info.noMedia')).waitFor();
  await captureScreen(page, 'conversations/shared-media-empty');
});

test('conversations: pinned posts and an offline thread', async ({ openDevice }) => {
  const { ecosystem, supervisor, operator } = await createPlant();
  const topic = await createConversation(supervisor, ecosystem.id, {
    kind: 'topic',
    title: 'Safety in the press shop and on the way to the loading dock',
    description: 'Near misses, hazards and what we do about them. '.repeat(4),
  });
  for (const body of PINNED_POSTS) {
    const post = await postMessage(operator, topic.id, body);
    await supervisor.api.patch(`/messages/${post.id}`, { pinned: true });
  }
  const { page, goOffline } = await openDevice(supervisor);
  await openTab(page, 'Topics');
  await pressButton(page, topic.title);
  await pressButton(page, t('conversations:topic.pinnedCount', { count: 2 }));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'conversations/pinned-posts');
  await cancelSheet(page);

  await longPress(page.getByTestId('message-list').getByText(PINNED_POSTS[1]));
  await page.getByText(t('chat:menu.createTask')).waitFor();
  await captureScreen(page, 'conversations/post-menu');
  await cancelSheet(page);

  await goOffline();
  await page
    .getByText(t('navigation:connection.offlineSince', { time: '' }))
    .last()
    .waitFor();
  await captureScreen(page, 'conversations/topic-long-offline');
  await page.getByTestId('message-list').getByText(PINNED_POSTS[1]).click();
  await page.getByText(t('chat:stream.loadFailed')).waitFor();
  await captureScreen(page, 'conversations/thread-offline');
});

test('conversations: managing people and bots', async ({ openDevice }) => {
  const { ecosystem, supervisor, operator, bot, addBot } = await createPlant();
  await addBot('Curing oven', 'Three zones, paint shop');
  const request = { kind: 'chat', title: 'Early shift', memberIds: [operator.id], botIds: [bot.id] };
  await createConversation(supervisor, ecosystem.id, request);
  const { page } = await openDevice(supervisor);
  await pressButton(page, request.title);
  await pressButton(page, t('chat:header.info'));

  await pressButton(page, t('conversations:info.addBot'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'conversations/add-bot');
  await cancelSheet(page);
  await pressButton(page, t('conversations:remove.label', { name: bot.name }));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'conversations/remove-bot');
  await cancelSheet(page);

  await pressButton(page, operator.displayName);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'conversations/person-menu');
  await pressSheetButton(page, t('actions.remove'));
  await page.getByText(t('conversations:remove.personMessage')).waitFor();
  await captureScreen(page, 'conversations/remove-person');
});

test('conversations: searching without results', async ({ openDevice }) => {
  const { page, delayRequests, failRequests } = await openDevice((await createPlant()).operator);
  await pressButton(page, t('conversations:chats.create'));
  await page.getByRole('searchbox').fill('Zoe');
  await page.getByText(t('conversations:people.noMatch.title')).waitFor();
  await captureScreen(page, 'conversations/people-no-match');
  await pressButton(page, t('actions.close'));

  await page.getByRole('button', { name: t('actions.search'), exact: true }).click();
  await page.getByText(t('conversations:search.start.title')).waitFor();
  await captureScreen(page, 'conversations/search-start');
  await delayRequests('GET /ecosystems/:id/search');
  await page.getByRole('searchbox').fill('press');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'conversations/search-loading');
  await failRequests('GET /ecosystems/:id/search');
  await page.getByRole('searchbox').fill('pres');
  await page.getByText(t('conversations:search.failed')).waitFor();
  await captureScreen(page, 'conversations/search-error');
});
