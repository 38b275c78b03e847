import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceReadMark, sendUnsentReadMarks } from '../../src/sync/readMarks';
import * as retryDelay from '../../src/utils/retryDelay';
import { createMessage, getMessageTime } from '../chat/messageFactories';
import { ErrorResponse, goOffline, goOnline, renderInboxTab, restartApp, server, USER_ID } from '../support';
import { createConversation } from './conversationFactories';

const READ_ROUTE = 'POST /conversations/:id/read';

/** A chat whose messages are numbered from 1 and all come from a colleague. */
function createChat(messageCount: number, readCount: number) {
  return createConversation({
    lastMessage: createMessage(messageCount),
    lastReadAt: getMessageTime(readCount),
    unreadCount: messageCount - readCount,
  });
}

async function renderChat(chat) {
  server.handle('GET /ecosystems/:id/conversations', { items: [chat] });
  await renderInboxTab('Chats');
  await screen.findByText('Early shift');
}

test("the user's own message from another device is not unread", async () => {
  await renderChat(createChat(2, 0));

  server.emit('message:new', createMessage(3, { senderId: USER_ID, body: 'Done' }));

  await screen.findByText('You: Done');
  expect(screen.getByLabelText('2 unread messages')).toBeOnTheScreen();
});

test('a message that the list already includes is not counted again', async () => {
  await renderChat(createChat(2, 0));

  server.emit('message:new', createMessage(2));
  server.emit('message:new', createMessage(3, { body: 'Done' }));

  await screen.findByText(/Done/);
  expect(screen.getByLabelText('3 unread messages')).toBeOnTheScreen();
});

test('a read mark from another device lowers the count', async () => {
  await renderChat(createChat(3, 0));

  server.emit('conversation:read', createChat(3, 2));

  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
});

test('a read mark that crosses a new message ends in the count of the server', async () => {
  await renderChat(createChat(3, 0));
  server.handle('GET /conversations/:id', createChat(4, 3));

  server.emit('message:new', createMessage(4));
  server.emit('conversation:read', createChat(3, 3));

  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
});

test('a chat read offline loses its count at once, and the mark is sent after reconnecting', async () => {
  await renderChat(createChat(2, 0));
  server.handle(READ_ROUTE, createChat(2, 2));
  await goOffline();

  await act(async () => advanceReadMark(createChat(2, 0), getMessageTime(2)));
  await waitFor(() => expect(screen.queryByLabelText('2 unread messages')).not.toBeOnTheScreen());
  await goOnline();

  expect(server.getRequests(READ_ROUTE).at(-1)?.body).toEqual({ lastReadAt: getMessageTime(2) });
  expect(screen.queryByLabelText('2 unread messages')).not.toBeOnTheScreen();
});

test('a read mark set offline is sent after a restart', async () => {
  await renderChat(createChat(2, 0));
  server.handle(READ_ROUTE, createChat(2, 2));
  await goOffline();
  await act(async () => advanceReadMark(createChat(2, 0), getMessageTime(2)));

  await restartApp();
  await goOnline();

  expect(server.getRequests(READ_ROUTE).at(-1)?.body).toEqual({ lastReadAt: getMessageTime(2) });
});

test('a rate-limited read mark is sent again', async () => {
  await renderChat(createChat(2, 0));
  const responses = [new ErrorResponse(429, 'rate_limited'), createChat(2, 2)];
  server.handle(READ_ROUTE, () => responses.shift());

  await act(async () => advanceReadMark(createChat(2, 0), getMessageTime(2)));

  await waitFor(() => expect(server.getRequests(READ_ROUTE)).toHaveLength(2));
});

test('a read mark is not retried after the app has closed', async () => {
  await renderChat(createChat(2, 0));
  server.handle(READ_ROUTE, new ErrorResponse(429, 'rate_limited'));
  await act(async () => advanceReadMark(createChat(2, 0), getMessageTime(2)));
  screen.unmount();
  const getRetryDelay = jest.spyOn(retryDelay, 'getRetryDelayMs');

  await waitFor(() => expect(sendUnsentReadMarks()).rejects.toThrow());

  expect(getRetryDelay).not.toHaveBeenCalled();
});
