import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as serverClock from '../../src/api/serverClock';
import * as inboxRowModule from '../../src/components/conversations/InboxRow';
import { createMedia, createMessage } from '../chat/messageFactories';
import { createMember, ECOSYSTEM_ID, ErrorResponse, renderInboxTab, server, USER_ID } from '../support';
import { createConversation } from './conversationFactories';

const LIST_ROUTE = 'GET /ecosystems/:id/conversations';

async function renderChats(items) {
  server.handle(LIST_ROUTE, { items });
  await renderInboxTab('Chats');
  await screen.findByText(items[0].title);
}

test.each([
  ['Jonas: Done', {}, { body: 'Done' }],
  ['Jonas: Completed “Die change”', {}, { body: '', cardTitle: 'Die change' }],
  ['Done', { isDirect: true }, { body: 'Done' }],
  ['You: Photo', {}, { senderId: USER_ID, body: '', attachments: [createMedia('photo')] }],
  [
    'Card: Status',
    { ownerBotId: 'bot' },
    { senderType: 'bot' as const, senderId: 'bot', body: '', cardTitle: 'Status' },
  ],
  [
    'Alarm: Guard open',
    { title: 'Press-07', ownerBotId: 'bot' },
    { senderType: 'bot' as const, senderId: 'bot', body: 'Press-07 · Guard open', alarmId: 'alarm-1' },
  ],
])('a row previews the last message as %j', async (preview, conversation, message) => {
  await renderChats([createConversation({ ...conversation, lastMessage: createMessage(1, message) })]);

  expect(screen.getByText(preview)).toBeOnTheScreen();
});

test('a new message updates the preview and the unread count', async () => {
  await renderChats([createConversation({ unreadCount: 1, lastMessage: createMessage(1) })]);

  server.emit('message:new', createMessage(2, { body: 'Done' }));

  expect(await screen.findByText('Jonas: Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread messages')).toBeOnTheScreen();
});

test('a message renders only the row of its conversation', async () => {
  // A row also renders when the clock passes a quarter hour.
  const readClock = jest.spyOn(serverClock, 'getServerNow').mockReturnValue(Date.now());
  const renderRow = jest.spyOn(inboxRowModule, 'InboxRow');
  const other = createConversation({ id: 'other', title: 'Quality', lastMessage: createMessage(1) });
  await renderChats([other, createConversation()]);
  renderRow.mockClear();

  server.emit('message:new', createMessage(2, { body: 'Done' }));

  await screen.findByText('Jonas: Done');
  expect(renderRow.mock.calls.map(([props]) => props.conversation.title)).toEqual(['Early shift']);
  renderRow.mockRestore();
  readClock.mockRestore();
});

test('a conversation that the user is added to appears', async () => {
  await renderChats([createConversation()]);
  const added = createConversation({ id: 'added', title: 'Quality' });
  server.handle('GET /conversations/:id', added);

  server.emit('conversation:update', added);

  expect(await screen.findByText('Quality')).toBeOnTheScreen();
});

test('a message that arrives while a new conversation loads is counted', async () => {
  await renderChats([createConversation()]);
  const added = createConversation({ id: 'added', title: 'Quality' });
  server.handle('GET /conversations/:id', added);

  server.emit('conversation:update', added);
  server.emit('message:new', createMessage(1, { conversationId: 'added' }));

  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
});

test('a conversation that the user is removed from disappears', async () => {
  await renderChats([createConversation()]);

  server.emit('conversation:remove', { id: 'conversation-1', ecosystemId: ECOSYSTEM_ID });

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test.each([
  { memberCount: 1, buttonCount: 1 },
  { memberCount: 2, buttonCount: 0 },
])(
  'an admin among $memberCount members without chats sees $buttonCount invite buttons',
  async ({ memberCount, buttonCount }) => {
    const members = [createMember({ userId: USER_ID }), createMember({ userId: 'j.weber' })];
    server.handle('GET /ecosystems/:id/members', { items: members.slice(0, memberCount) });
    server.handle(LIST_ROUTE, { items: [] });

    await renderInboxTab('Chats', { role: 'admin' });

    await screen.findByText('No chats yet');
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: 'Invite member' })).toHaveLength(buttonCount),
    );
  },
);

test('a failed load can be retried', async () => {
  server.handle(LIST_ROUTE, new ErrorResponse(400, 'invalid_input'));
  await renderInboxTab('Chats');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.handle(LIST_ROUTE, { items: [createConversation()] });

  await act(async () => fireEvent.press(retryButton));

  await waitFor(() => expect(screen.getByText('Early shift')).toBeOnTheScreen());
});
