import type { Bot, BotActivity, BotDiagnostics } from '../../src/api/bots';
import { CREATED_AT, ECOSYSTEM_ID } from '../support/factories';

export const SECRET = `swb_${'x'.repeat(43)}`;

export function createBot(overrides: Partial<Bot> = {}): Bot {
  return {
    id: 'bot-1',
    ecosystemId: ECOSYSTEM_ID,
    conversationId: 'conversation-1',
    name: 'Press-07',
    description: '400 t hydraulic press, bay 2',
    status: 'active',
    isOnline: true,
    lastSeenAt: CREATED_AT,
    heartbeatTimeoutSeconds: null,
    commands: [],
    createdAt: CREATED_AT,
    revision: 1,
    ...overrides,
  };
}

export function createBotActivity(overrides: Partial<BotActivity> = {}): BotActivity {
  return {
    id: 'activity-1',
    kind: 'connected',
    subject: null,
    refusal: null,
    count: 1,
    lastOccurredAt: CREATED_AT,
    ...overrides,
  };
}

export function createBotDiagnostics(overrides: Partial<BotDiagnostics> = {}): BotDiagnostics {
  return {
    lastSeenAt: CREATED_AT,
    typicalReplyMs: null,
    previousSecretExpiresAt: null,
    activities: [],
    conversations: [{ id: 'conversation-1', kind: 'chat', title: 'Press-07' }],
    hiddenConversationCount: 0,
    ...overrides,
  };
}
