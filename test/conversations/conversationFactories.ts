import type { Conversation } from '../../src/api/conversations';
import { CREATED_AT, ECOSYSTEM_ID, USER_ID } from '../support/factories';

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    ecosystemId: ECOSYSTEM_ID,
    kind: 'chat',
    title: 'Early shift',
    description: null,
    isOpen: false,
    isDirect: false,
    directUserId: null,
    ownerBotId: null,
    botIds: [],
    memberCount: 3,
    archived: false,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    revision: 1,
    lastReadAt: CREATED_AT,
    unreadCount: 0,
    lastMessage: null,
    ...overrides,
  };
}
