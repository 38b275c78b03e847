import { buildStreamRows, type StreamInput } from '../../src/utils/chat/streamRows';
import { USER_ID } from '../support/factories';
import {
  createMessage,
  createMessages,
  createQueuedMessage,
  FROM_BOT,
  FROM_USER,
  getMessageTime,
} from './messageFactories';

const SECONDS_PER_DAY = 86_400;

function buildRows(input: Partial<StreamInput>) {
  return buildStreamRows({
    messages: [],
    queuedMessages: [],
    userId: USER_ID,
    unreadAfter: null,
    hasOlder: false,
    ...input,
  });
}

function getKinds(input: Partial<StreamInput>) {
  return buildRows(input).map((row) => (row.kind === 'message' ? row.layout : row.kind));
}

test('each day starts with a separator', () => {
  const messages = [createMessage(1), createMessage(2), createMessage(SECONDS_PER_DAY)];

  expect(getKinds({ messages })).toEqual(['day', 'other', 'other', 'day', 'other']);
});

test('a day that may continue in older messages has no separator yet', () => {
  expect(getKinds({ messages: createMessages(1), hasOlder: true })).toEqual(['other']);
});

test("one sender's messages form a group until a pause of over five minutes", () => {
  const messages = [createMessage(0), createMessage(300), createMessage(601)];

  expect(buildRows({ messages }).slice(1)).toMatchObject([
    { isGroupStart: true, isGroupEnd: false },
    { isGroupStart: false, isGroupEnd: true },
    { isGroupStart: true, isGroupEnd: true },
  ]);
});

test('the layout follows the sender and the content', () => {
  const messages = [
    createMessage(1, FROM_USER),
    createMessage(2, FROM_BOT),
    createMessage(3, { ...FROM_BOT, alarmId: 'alarm-1' }),
    createMessage(4, { ...FROM_USER, cardId: 'card-1' }),
  ];

  expect(getKinds({ messages })).toEqual(['day', 'own', 'wide', 'alarm', 'wide']);
});

test("the new-messages line skips the user's own messages", () => {
  const messages = [createMessage(1), createMessage(2, FROM_USER), createMessage(3)];

  expect(getKinds({ messages, unreadAfter: getMessageTime(1) })).toEqual([
    'day',
    'other',
    'own',
    'unread',
    'other',
  ]);
});

test('the new-messages line is left out while the first unread message is not loaded', () => {
  expect(getKinds({ messages: [createMessage(9)], unreadAfter: getMessageTime(1), hasOlder: true })).toEqual([
    'other',
  ]);
});

test('a queued message that the server already lists appears once', () => {
  const messages = [createMessage(1, { ...FROM_USER, clientId: 'queued-1' })];

  expect(getKinds({ messages, queuedMessages: [createQueuedMessage()] })).toEqual(['day', 'own']);
});

test("someone else's equal clientId does not hide a queued message", () => {
  const messages = [createMessage(1, { clientId: 'queued-1' })];

  expect(getKinds({ messages, queuedMessages: [createQueuedMessage()] })).toEqual(['day', 'other', 'queued']);
});

test('a post whose last reply follows the read mark has new replies', () => {
  const messages = [3, 5].map((replyNumber, index) =>
    createMessage(index, { lastReplyAt: getMessageTime(replyNumber) }),
  );

  expect(buildRows({ messages, unreadAfter: getMessageTime(4) }).slice(1)).toMatchObject([
    { hasNewReplies: false },
    { hasNewReplies: true },
  ]);
});
