import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import { getTimelineQuery } from '../../src/api/timelines';
import { loadNewerMessages, loadOlderMessages } from '../../src/sync/chat/messageCache';
import type { TimelineScope } from '../../src/utils/chat/timeline';
import { changeAppState, goOffline, goOnline, restartApp, server } from '../support';
import { LIST_ROUTE, openChat, renderChat, sendText, stubListLayout } from './chatSteps';
import {
  CONVERSATION_ID,
  createCommand,
  createMessage,
  createMessages,
  getMessageTime,
} from './messageFactories';

const LATEST: TimelineScope = { conversationId: CONVERSATION_ID };

beforeAll(stubListLayout);

function getCachedMessages(scope = LATEST) {
  return queryClient.getQueryData(getTimelineQuery(scope).queryKey)?.messages ?? [];
}

async function getStoredTimelines() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('timeline'));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? '');
}

test('after reconnecting, new messages and changed command states show', async () => {
  const { messages } = await renderChat({ messages: [createMessage(1, { commands: [createCommand()] })] });
  await goOffline();
  messages[0] = createMessage(1, {
    revision: 2,
    commands: [createCommand({ status: 'failed', failureReason: 'timeout' })],
  });
  messages.push(createMessage(2));

  await goOnline();

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByText('Bot did not respond')).toBeOnTheScreen();
});

test('an old post that was pinned while offline joins the pins', async () => {
  const pins: TimelineScope = { ...LATEST, filter: 'pinned' };
  const { messages } = await renderChat({
    messages: [createMessage(1), createMessage(2, { pinned: true, revision: 2 })],
  });
  await queryClient.fetchQuery(getTimelineQuery(pins));
  await goOffline();
  messages[0] = createMessage(1, { pinned: true, revision: 2 });

  await goOnline();

  expect((await queryClient.fetchQuery(getTimelineQuery(pins))).messages).toEqual(messages);
});

test('a live event does not move the cursor past a message that was missed', async () => {
  const { messages } = await renderChat({ messages: createMessages(1) });
  messages.push(createMessage(2), createMessage(3));
  server.emit('message:new', createMessage(3));
  await screen.findByText('Message 3');

  await changeAppState('active');

  await waitFor(() => expect(getCachedMessages()).toEqual(messages));
  expect(server.getRequests(LIST_ROUTE).map(({ query }) => query.after)).toContain(getMessageTime(1));
});

test('an event with an older revision is ignored', async () => {
  await renderChat({ messages: [createMessage(1, { pinned: true, revision: 3 })] });

  server.emit('message:update', createMessage(1, { revision: 2 }));
  server.emit('message:new', createMessage(2));
  await screen.findByText('Message 2');

  expect(getCachedMessages()[0]).toMatchObject({ pinned: true });
});

test('after a long absence the chat starts again at the newest page, without a gap', async () => {
  const { messages } = await renderChat({ messages: createMessages(2) });
  await goOffline();
  messages.push(...createMessages(1_000).slice(2));

  await goOnline();

  const cachedMessages = getCachedMessages();
  expect(cachedMessages).toEqual(messages.slice(-cachedMessages.length));
});

test('a range around an old message ignores new events until it has reached the end', async () => {
  const anchored = { ...LATEST, anchorId: 'message-1' };
  const { messages } = await renderChat({ messages: createMessages(80) });
  await queryClient.fetchQuery(getTimelineQuery(anchored));
  messages.push(createMessage(81));
  server.emit('message:new', createMessage(81));
  await waitFor(() => expect(getCachedMessages().at(-1)?.id).toBe('message-81'));
  expect(getCachedMessages(anchored)).toHaveLength(50);

  await loadNewerMessages(anchored);

  expect(getCachedMessages(anchored)).toEqual(messages);
});

test('the app starts offline and shows a cached chat with its pending message', async () => {
  await renderChat({ messages: createMessages(2) });
  await goOffline();
  await sendText('Feed stopped');
  await screen.findByText('pending');
  await changeAppState('background');

  await restartApp();
  await screen.findByRole('button', { name: 'Open menu' });
  await openChat();

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByText('Feed stopped')).toBeOnTheScreen();
});

test('after 20,000 messages were read, the stored entry holds only the newest 100', async () => {
  const messages = createMessages(20_000);
  await renderChat({ messages });
  server.handle(LIST_ROUTE, ({ query }) => ({
    items: messages.filter(({ createdAt }) => createdAt < query.before),
    olderCursor: null,
    newerCursor: null,
  }));
  await loadOlderMessages(LATEST);
  expect(getCachedMessages()).toHaveLength(20_000);

  await changeAppState('background');

  const [storedTimeline] = await getStoredTimelines();
  expect(storedTimeline?.match(/"clientId"/g)).toHaveLength(100);
});
