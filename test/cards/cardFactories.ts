import type { CardAction, CardActionDefinition, CardField, CardWithAccess } from '../../src/api/cards';
import type { CardTemplate } from '../../src/api/cardTemplates';
import { createEcosystem } from '../support/factories';

export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function createField(overrides: Partial<CardField> = {}): CardField {
  return {
    key: 'oil',
    label: 'Oil temperature',
    unit: '°C',
    displayType: 'value',
    min: null,
    max: null,
    decimalPlaces: null,
    alarmRules: [],
    value: 72,
    status: 'ok',
    reportedAt: getTimestamp(),
    measuredAt: getTimestamp(),
    ...overrides,
  };
}

export function createActionDefinition(overrides: Partial<CardActionDefinition> = {}): CardActionDefinition {
  return {
    id: 'reset',
    label: 'Reset counter',
    command: 'reset',
    description: null,
    minRole: 'operator',
    requiresConfirmation: false,
    input: null,
    ...overrides,
  };
}

export function createCard(overrides: Partial<CardWithAccess> = {}): CardWithAccess {
  return {
    id: 'card-1',
    ecosystemId: createEcosystem().id,
    botId: 'bot-1',
    botName: 'Press-07',
    key: 'press',
    runId: null,
    templateId: null,
    title: 'Press-07 status',
    asset: null,
    fields: [createField()],
    actions: [],
    media: null,
    mediaUrl: null,
    staleAfterSeconds: 120,
    isReadOnly: false,
    revision: 1,
    updatedAt: getTimestamp(),
    canRunActions: true,
    ...overrides,
  };
}

export function createCardAction(overrides: Partial<CardAction> = {}): CardAction {
  return {
    id: 'action-1',
    cardId: 'card-1',
    actionId: 'reset',
    label: 'Reset counter',
    clientId: 'client-1',
    userId: 'lena',
    userName: 'Lena Brandt',
    input: null,
    status: 'sent',
    failureReason: null,
    wasDelivered: false,
    reply: null,
    createdAt: getTimestamp(),
    // No test runs long enough to pass this deadline.
    expiresAt: getTimestamp(3_600_000),
    revision: 1,
    ...overrides,
  };
}

export function createCardTemplate(overrides: Partial<CardTemplate> = {}): CardTemplate {
  const { key, label, unit, displayType, min, max, decimalPlaces, alarmRules } = createField();
  return {
    id: 'template-1',
    ecosystemId: createEcosystem().id,
    key: 'hydraulic_unit',
    name: 'Hydraulic unit',
    fields: [{ key, label, unit, displayType, min, max, decimalPlaces, alarmRules }],
    actions: [],
    staleAfterSeconds: 120,
    cards: [],
    revision: 1,
    updatedAt: getTimestamp(),
    ...overrides,
  };
}
