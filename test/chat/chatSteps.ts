import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Bot } from '../../src/api/bots';
import type { Conversation } from '../../src/api/conversations';
import type { Message } from '../../src/api/messages';
import { createConversation } from '../conversations/conversationFactories';
import {
  createMember,
  openScreen,
  renderApp,
  server,
  type FakeRequest,
  type SessionOptions,
} from '../support';
import { CONVERSATION_ID, createMedia, createMessage, FROM_USER } from './messageFactories';

export const LIST_ROUTE = 'GET /conversations/:id/messages';

function selectPage(
  messages: Message[],
  { before, after, around, filter, limit = '50' }: FakeRequest['query'],
) {
  const matches = messages.filter(
    ({ createdAt, revision, pinned }) =>
      (!before || createdAt < before) &&
      (!after || createdAt > after) &&
      (filter !== 'modified' || revision > 1) &&
      (filter !== 'pinned' || pinned),
  );
  const size = Number(limit);
  const aroundStart = matches.findIndex(({ id }) => id === around) - size / 2;
  const start = Math.max(around ? aroundStart : after ? 0 : matches.length - size, 0);
  const items = matches.slice(start, start + size);
  return {
    items,
    olderCursor: start > 0 ? items[0]?.createdAt : null,
    newerCursor: start + size < matches.length ? items.at(-1)?.createdAt : null,
  };
}

/** Serves `messages`, and adds to that array what the app posts, once per `clientId`. */
export function serveMessages(messages: Message[]) {
  function storeMessage({ body: { clientId, body, attachmentIds } }: FakeRequest): Message {
    const stored = messages.find((message) => message.clientId === clientId);
    if (stored) return stored;
    const attachments = attachmentIds.map(createMedia);
    const message = createMessage(messages.length + 1, { ...FROM_USER, clientId, body, attachments });
    messages.push(message);
    return message;
  }

  let uploadCount = 0;
  server.handleByDefault(LIST_ROUTE, ({ query }: FakeRequest) => selectPage(messages, query));
  server.handleByDefault('POST /messages', storeMessage);
  server.handleByDefault('POST /media', () => createMedia(`media-${++uploadCount}`));
  return { messages, storeMessage };
}

interface ChatOptions extends SessionOptions {
  messages?: Message[];
  bots?: Bot[];
  conversation?: Partial<Conversation>;
  messageId?: string;
}

export async function openChat(messageId?: string) {
  await openScreen('Chat', { conversationId: CONVERSATION_ID, messageId });
  await screen.findByLabelText('Message');
}

export async function renderChat({ messages = [], bots = [], messageId, ...options }: ChatOptions = {}) {
  const conversation = createConversation({ botIds: bots.map(({ id }) => id), ...options.conversation });
  const colleague = createMember({
    userId: 'j.weber',
    displayName: 'Jonas Weber',
    profile: 'Press operator',
  });
  server.handle('GET /ecosystems/:id/conversations', { items: [conversation] });
  server.handle('GET /ecosystems/:id/bots', { items: bots });
  server.handle('GET /conversations/:id/members', { items: [createMember(), colleague] });
  server.handle('POST /conversations/:id/read', ({ body }: FakeRequest) => ({
    ...conversation,
    ...body,
    unreadCount: 0,
  }));
  const messageServer = serveMessages(messages);

  await renderApp(options);
  await openChat(messageId);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  if (bots.length > 0) await screen.findByText(/bots? o(n|ff)line/);
  return messageServer;
}

export function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendText(text: string) {
  typeText(text);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

export function getPostedRequests() {
  return server.getRequests('POST /messages').map(({ body }) => body);
}

/** Jest has no layout, and without sizes the list mounts every row. A row has an `index` prop. */
export function stubListLayout() {
  View.prototype.measureLayout = function (_container, onMeasured) {
    onMeasured(0, 0, 390, this.props.index === undefined ? 700 : 60);
  };
}
