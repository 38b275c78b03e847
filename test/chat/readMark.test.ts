import { getReadMark } from '../../src/utils/chat/readMark';
import { USER_ID } from '../support/factories';
import { CONVERSATION_ID, createMessage, createMessages, getMessageTime } from './messageFactories';

const lastReply = createMessage(9, { parentId: 'message-1' });

/** The timeline holds messages 1 and 2, both unread. The topic's newest message is a later reply. */
function getMark(scope: object, unreadCount: number, seenNumber: number) {
  const conversation = { lastReadAt: getMessageTime(0), unreadCount, lastMessage: lastReply };
  const timeline = {
    scope: { conversationId: CONVERSATION_ID, ...scope },
    messages: createMessages(2),
    syncedUntil: getMessageTime(2),
    hasOlder: false,
    hasNewer: false,
  };
  return getReadMark(conversation, timeline, getMessageTime(seenNumber), USER_ID);
}

test('a chat is read up to the newest message seen', () => {
  expect(getMark({}, 3, 2)).toBe(getMessageTime(2));
});

test("seeing a topic's newest post also marks the later replies", () => {
  expect(getMark({ filter: 'posts' }, 3, 2)).toBe(lastReply.createdAt);
});

test('seeing an earlier post marks only up to it', () => {
  expect(getMark({ filter: 'posts' }, 3, 1)).toBe(getMessageTime(1));
});

test('a thread that holds all unread messages moves the mark', () => {
  expect(getMark({ threadId: 'post-1' }, 2, 2)).toBe(getMessageTime(2));
});

test('a thread leaves the mark while something outside it is unread', () => {
  expect(getMark({ threadId: 'post-1' }, 3, 2)).toBeNull();
});
