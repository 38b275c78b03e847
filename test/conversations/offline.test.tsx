import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import { getTimelineQuery } from '../../src/api/timelines';
import { useSendQueueStore } from '../../src/stores/sendQueueStore';
import { getSession } from '../../src/stores/sessionStore';
import { enqueueMessage } from '../../src/sync/chat/sendQueue';
import { openChat, serveMessages } from '../chat/chatSteps';
import { CONVERSATION_ID, createMessage } from '../chat/messageFactories';
import { ECOSYSTEM_ID, ErrorResponse, goOffline, goOnline, renderInboxTab, server } from '../support';
import { createConversation } from './conversationFactories';

async function renderChats(messages = []) {
  server.handle('GET /ecosystems/:id/conversations', () => ({
    items: [createConversation({ lastMessage: messages.at(-1) ?? null })],
  }));
  serveMessages(messages);
  await renderInboxTab('Chats');
  await screen.findByText('Early shift');
}

function waitUntilCached(messageCount: number) {
  const { queryKey } = getTimelineQuery({ conversationId: CONVERSATION_ID });
  return waitFor(() => expect(queryClient.getQueryData(queryKey)?.messages).toHaveLength(messageCount));
}

function enqueueText(body: string, overrides = {}) {
  const destination = { ecosystemId: ECOSYSTEM_ID, conversationId: CONVERSATION_ID, threadId: null };
  const content = { body, quote: null, attachments: [], isCommand: false };
  return act(() => enqueueMessage(getSession(), { ...destination, ...content, ...overrides }));
}

test('a recent chat that was never opened can be read offline', async () => {
  await renderChats([createMessage(1), createMessage(2)]);
  await waitUntilCached(2);
  await goOffline();

  await openChat();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('messages missed during one outage can be read during the next', async () => {
  const messages = [createMessage(1)];
  await renderChats(messages);
  await waitUntilCached(1);
  await goOffline();
  messages.push(createMessage(2), createMessage(3));
  await goOnline();
  await waitUntilCached(3);
  await goOffline();

  await openChat();

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test("a chat's row shows its pending message", async () => {
  await renderChats();
  await goOffline();

  await enqueueText('Feed stopped');

  expect(await screen.findByText('Pending: Feed stopped')).toBeOnTheScreen();
});

test("a chat's row shows its refused message", async () => {
  await renderChats();
  server.handle('POST /messages', new ErrorResponse(403, 'forbidden'));

  await enqueueText('Feed stopped');

  expect(await screen.findByText('Not sent: Feed stopped')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer in its chat/)).not.toBeOnTheScreen();
});

test.each([
  ['chat', { conversationId: 'former-chat' }],
  ['ecosystem', { conversationId: 'former-chat', ecosystemId: 'former-ecosystem' }],
])('a message to a former %s can be read and deleted', async (_kind, destination) => {
  await renderChats();
  server.handle('POST /messages', new ErrorResponse(404, 'not_found'));
  await enqueueText('Feed stopped', destination);

  fireEvent.press(await screen.findByRole('button', { name: 'Show' }));
  await screen.findByText('Feed stopped');
  fireEvent.press(screen.getByText('Delete unsent message'));

  await waitFor(() => expect(screen.queryByText(/no longer in its chat/)).not.toBeOnTheScreen());
  expect(useSendQueueStore.getState().messages).toEqual([]);
});
