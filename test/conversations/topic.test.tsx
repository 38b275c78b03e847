import { fireEvent, screen } from '@testing-library/react-native';

import { createMessage } from '../chat/messageFactories';
import { goOffline, renderScreen, server } from '../support';
import { createConversation } from './conversationFactories';

const post = createMessage(1, {
  body: 'Near miss at bay 2',
  replyCount: 1,
  lastReplyAt: createMessage(2).createdAt,
});
const reply = createMessage(2, { body: 'A mirror is ordered', parentId: post.id });

function serveTopic(overrides = {}) {
  const topic = createConversation({ kind: 'topic', title: 'Safety', ...overrides });
  server.handle('GET /ecosystems/:id/conversations', { items: [topic] });
  server.handle('POST /conversations/:id/read', topic);
  server.handle('GET /messages/:id', ({ params }) => (params.id === post.id ? post : reply));
  server.handle('GET /conversations/:id/messages', ({ query }) => ({
    items: query.filter === 'pinned' ? [] : [query.parentId ? reply : post],
    olderCursor: null,
    newerCursor: null,
  }));
}

test('a post that is pinned appears above the discussion', async () => {
  serveTopic();
  await renderScreen('Topic', { conversationId: 'conversation-1' });
  await screen.findByText('Near miss at bay 2');

  server.emit('message:update', { ...post, pinned: true, revision: 2 });

  expect(await screen.findByText('Pinned post')).toBeOnTheScreen();
});

test('opening a thread removes the "New" mark of its post', async () => {
  serveTopic({ unreadCount: 1, lastReadAt: post.createdAt, lastMessage: reply });
  await renderScreen('Topic', { conversationId: 'conversation-1' });

  fireEvent.press(await screen.findByText('New'));

  await screen.findByText('A mirror is ordered');
  expect(screen.queryByText('New', { includeHiddenElements: true })).toBeNull();
});

test('a link to a reply opens its thread', async () => {
  serveTopic();

  await renderScreen('Topic', { conversationId: 'conversation-1', messageId: reply.id });

  expect(await screen.findByRole('heading', { name: 'Thread' })).toBeOnTheScreen();
  expect(await screen.findByText('A mirror is ordered')).toBeOnTheScreen();
});

test('an operator can only read an archived topic', async () => {
  serveTopic({ archived: true });

  await renderScreen('Topic', { conversationId: 'conversation-1' });

  expect(await screen.findByText('This topic is archived and read-only.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore topic' })).not.toBeOnTheScreen();
});

test('an old pinned post can be read offline', async () => {
  const pinnedPost = createMessage(0, { body: 'Lock out and tag', pinned: true });
  serveTopic();
  server.handle('GET /conversations/:id/messages', ({ query }) => ({
    items: [query.filter === 'pinned' ? pinnedPost : post],
    olderCursor: null,
    newerCursor: null,
  }));
  await renderScreen('Topic', { conversationId: 'conversation-1' });
  const pinnedRow = await screen.findByText('Pinned post');
  await goOffline();

  fireEvent.press(pinnedRow);

  await screen.findByText('Could not load more messages');
  expect(screen.getByText('Lock out and tag')).toBeOnTheScreen();
});
