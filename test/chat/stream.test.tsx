import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image, Linking } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import * as textSegments from '../../src/utils/chat/textSegments';
import { changeAppState, server } from '../support';
import { getPostedRequests, LIST_ROUTE, renderChat, sendText, stubListLayout } from './chatSteps';
import { createMessage, createMessages, FROM_BOT, FROM_USER, getMessageTime } from './messageFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const getReadMarks = () =>
  server.getRequests('POST /conversations/:id/read').map(({ body }) => body.lastReadAt);

beforeAll(stubListLayout);

async function openMenu(text: string) {
  fireEvent(await screen.findByText(text), 'longPress');
  await screen.findByText('Copy');
}

test("a person's text is shown as typed", async () => {
  await renderChat({ messages: [createMessage(1, { body: '**2*3** <b>x</b>' })] });

  expect(await screen.findByText('**2*3** <b>x</b>')).toBeOnTheScreen();
});

test("a bot's Markdown is rendered, without HTML, images or script links", async () => {
  const body = '**Hot** <b>x</b> ![chart](https://example.com/a.png) [run](javascript:run)';
  await renderChat({ messages: [createMessage(1, { ...FROM_BOT, body })] });

  expect(await screen.findByText('Hot <b>x</b> !chart [run](javascript:run)')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('a link opens', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderChat({ messages: [createMessage(1, { body: 'See https://plant.example/manual.' })] });

  fireEvent.press(await screen.findByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://plant.example/manual');
});

test('a screen reader opens a link through an action of its message', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderChat({ messages: [createMessage(1, { body: 'See https://plant.example/drawing' })] });
  const nativeEvent = { actionName: 'https://plant.example/drawing' };

  fireEvent(await screen.findByRole('link'), 'accessibilityAction', { nativeEvent });

  expect(openUrl).toHaveBeenCalledWith('https://plant.example/drawing');
});

test('a mention says who the person is', async () => {
  const mentions = [{ type: 'user', id: 'j.weber', name: 'Jonas Weber' } as const];
  await renderChat({ messages: [createMessage(1, { body: 'Ask @jonas weber', mentions })] });

  fireEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText('Operator · Press operator')).toBeOnTheScreen();
});

test('the menu copies a message', async () => {
  await renderChat({ messages: createMessages(1) });
  await openMenu('Message 1');

  fireEvent.press(screen.getByText('Copy'));

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('a reply names the quoted message', async () => {
  await renderChat({ messages: createMessages(1) });
  await openMenu('Message 1');

  fireEvent.press(screen.getByText('Reply'));
  await sendText('Yes');

  await waitFor(() => expect(getPostedRequests()).toMatchObject([{ body: 'Yes', parentId: 'message-1' }]));
});

test.each([
  ['operator', 0],
  ['supervisor', 1],
] as const)('the menu of the role %s has %d task entries', async (role, expectedCount) => {
  await renderChat({ role, messages: createMessages(1) });

  await openMenu('Message 1');

  expect(screen.queryAllByText('Create task from message')).toHaveLength(expectedCount);
});

test('a chat opens at a message that is far from the newest', async () => {
  await renderChat({ messages: createMessages(10_000), messageId: 'message-300' });

  expect(await screen.findByText('Message 300')).toBeOnTheScreen();
  expect(server.getRequests(LIST_ROUTE)[0]?.query).toEqual({ around: 'message-300' });
  expect(screen.getByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
});

test('unread messages get the new-messages line and are marked as read', async () => {
  await renderChat({
    messages: createMessages(3),
    conversation: { lastReadAt: getMessageTime(1), unreadCount: 2 },
  });

  await waitFor(() => expect(getReadMarks().at(-1)).toBe(getMessageTime(3)));
  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

const renderChatWithManyUnread = () =>
  renderChat({
    messages: createMessages(500),
    conversation: { lastReadAt: getMessageTime(200), unreadCount: 100 },
  });

test('a chat opens at its first unread message, also when that is older than the newest page', async () => {
  await renderChatWithManyUnread();

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  expect(screen.getByText('Message 201')).toBeOnTheScreen();
  expect(getReadMarks()).not.toContain(getMessageTime(500));
});

test("the user's own messages after the read mark are skipped to reach the first unread one", async () => {
  const ownMessages = createMessages(120).map((message) => ({ ...message, ...FROM_USER }));

  await renderChat({
    messages: [...ownMessages, createMessage(121)],
    conversation: { lastReadAt: getMessageTime(0), unreadCount: 1 },
  });

  expect(await screen.findByText('Message 121')).toBeOnTheScreen();
});

test('jumping from the first unread message to the latest marks the chat as read', async () => {
  await renderChatWithManyUnread();

  fireEvent.press(await screen.findByRole('button', { name: 'Jump to latest' }));

  await waitFor(() => expect(getReadMarks().at(-1)).toBe(getMessageTime(500)));
});

test('a message that arrives in the background is marked as read only on return', async () => {
  await renderChat();
  await changeAppState('background');
  server.emit('message:new', createMessage(1));
  server.handle(LIST_ROUTE, { items: createMessages(1), olderCursor: null, newerCursor: null });
  await screen.findByText('Message 1');
  expect(getReadMarks()).toEqual([]);

  await changeAppState('active');

  await waitFor(() => expect(getReadMarks()).toEqual([getMessageTime(1)]));
});

test('an event renders only its own row', async () => {
  await renderChat({ messages: createMessages(4) });
  await screen.findByText('Message 4');
  const splitText = jest.spyOn(textSegments, 'splitText');

  server.emit('message:new', createMessage(5, { senderId: 'l.brandt' }));
  await screen.findByText('Message 5');

  expect(new Set(splitText.mock.calls.map(([text]) => text))).toEqual(new Set(['Message 5']));
});

test("the composer is lifted by the keyboard's height", async () => {
  const keyboard = jest.mocked(useReanimatedKeyboardAnimation)();
  jest
    .mocked(useReanimatedKeyboardAnimation)
    .mockReturnValue({ ...keyboard, height: { ...keyboard.height, value: -290 } });

  await renderChat();

  expect(screen.getByTestId('keyboard-spacer')).toHaveAnimatedStyle({ height: 290 });
  jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue(keyboard);
});
