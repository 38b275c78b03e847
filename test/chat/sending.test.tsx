import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSendQueueStore } from '../../src/stores/sendQueueStore';
import { signOut, startSession } from '../../src/sync/sessionLifecycle';
import {
  createUser,
  DROP_RESPONSE,
  ErrorResponse,
  goOffline,
  goOnline,
  restartApp,
  server,
  SERVER_ADDRESS,
  waitUntilLive,
  type FakeRequest,
} from '../support';
import { getPostedRequests, openChat, renderChat, sendText, typeText } from './chatSteps';

async function signInAs(user: ReturnType<typeof createUser>) {
  await act(signOut);
  server.goOnline();
  await act(() => startSession({ serverAddress: SERVER_ADDRESS, token: `token-${user.id}`, user }));
  await waitUntilLive();
}

test('messages written offline are pending, then go out in order', async () => {
  const { messages } = await renderChat();
  await goOffline();
  await sendText('First');
  await sendText('Second');
  await waitFor(() => expect(screen.getAllByText('pending')).toHaveLength(2));

  await goOnline();

  await waitFor(() => expect(screen.queryAllByText('pending')).toHaveLength(0));
  expect(messages.map(({ body }) => body)).toEqual(['First', 'Second']);
});

test('a lost response and a restart leave one message and no pending copy', async () => {
  const { messages, storeMessage } = await renderChat();
  server.handle('POST /messages', (request: FakeRequest) => storeMessage(request) && DROP_RESPONSE);
  await sendText('Feed stopped');
  await waitFor(() => expect(messages).toHaveLength(1));

  server.handle('POST /messages', storeMessage);
  await restartApp();
  await waitUntilLive();
  await openChat();

  await screen.findByLabelText('Sent');
  await waitFor(() => expect(useSendQueueStore.getState().messages).toEqual([]));
  expect(screen.getAllByText('Feed stopped')).toHaveLength(1);
  expect(messages).toHaveLength(1);
});

test('a refused message says why and does not block the next', async () => {
  const { messages, storeMessage } = await renderChat();
  server.handle('POST /messages', (request: FakeRequest) =>
    request.body.body === 'First' ? new ErrorResponse(409, 'topic_archived') : storeMessage(request),
  );

  await sendText('First');
  await sendText('Second');

  await waitFor(() => expect(messages).toMatchObject([{ body: 'Second' }]));
  expect(screen.getByRole('button', { name: /Not sent.*This topic is archived/ })).toBeOnTheScreen();
});

test('"Try again" sends a refused message', async () => {
  const { storeMessage } = await renderChat();
  server.handle('POST /messages', new ErrorResponse(403, 'forbidden'));
  await sendText('First');
  const retryButton = await screen.findByRole('button', { name: /Try again/ });

  server.handle('POST /messages', storeMessage);
  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('a deleted unsent message is never sent', async () => {
  const { messages } = await renderChat();
  await goOffline();
  await sendText('Wrong chat');
  fireEvent(await screen.findByText('Wrong chat'), 'longPress');
  fireEvent.press(await screen.findByText('Delete unsent message'));

  await goOnline();
  await sendText('Right chat');

  await waitFor(() => expect(messages).toMatchObject([{ body: 'Right chat' }]));
});

test('a message written offline waits without an attempt', async () => {
  await renderChat();
  await goOffline();

  await sendText('Wrong chat');
  await screen.findByText('pending');

  expect(useSendQueueStore.getState().messages).toMatchObject([{ state: 'waiting' }]);
});

test('the menu of a message whose response was lost says that it may have arrived', async () => {
  await renderChat();
  server.handle('POST /messages', DROP_RESPONSE);
  await sendText('Wrong chat');
  await waitFor(() => expect(getPostedRequests()).not.toEqual([]));

  fireEvent(await screen.findByText('Wrong chat'), 'longPress');

  expect(await screen.findByText('It may have arrived already. If so, it stays.')).toBeOnTheScreen();
});

test('a message that cannot be stored stays in the field and is not sent', async () => {
  await renderChat();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockImplementation(async (key, value) => {
    if (key.startsWith('sendQueue')) throw new Error('The disk is full');
    await storeItem?.(key, value);
  });

  await sendText('Feed stopped');
  await screen.findByText(/Could not save the message/).finally(() => setItem.mockImplementation(storeItem));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Feed stopped');
  expect(getPostedRequests()).toEqual([]);
});

test("a queued message is sent at its author's next sign-in, not at another user's", async () => {
  await renderChat();
  await goOffline();
  await sendText('From Maya');
  await screen.findByText('pending');

  await signInAs(createUser({ id: 'j.weber' }));
  expect(useSendQueueStore.getState().messages).toEqual([]);
  await signInAs(createUser());

  await waitFor(() => expect(getPostedRequests()).toHaveLength(1));
  expect(server.getRequests('POST /messages')[0]?.headers.authorization).toBe('Bearer token-m.okafor');
});

test('a draft survives a restart', async () => {
  await renderChat();
  typeText('Half a thought');

  await restartApp();
  await waitUntilLive();
  await openChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('signing out deletes the drafts', async () => {
  await renderChat();
  typeText('Half a thought');

  await act(signOut);

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('drafts'))).toEqual([]);
});

test('a body over 4,000 characters is kept and says how much is too long', async () => {
  await renderChat();

  typeText('🔧'.repeat(4_002));

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
