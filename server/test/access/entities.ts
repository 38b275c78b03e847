import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { addBot } from '../support/fixtures.js';
import { uploadImage } from '../support/media.js';
import { type AccessFixture, generateName } from './access-fixture.js';

// Each function creates a new entity. Whatever belongs to a conversation is put in the private chat.

export const CARD_FIELDS = [{ key: 'oil', label: 'Oil', value: 60, displayType: 'trend' }];
export const WORKFLOW_TEMPLATE = {
  name: 'Check',
  steps: [{ id: 'stop', type: 'instruction', label: 'Stop' }],
};
export const RUN_ANSWERS = { answers: { stop: { value: true } } };

export function createBot({ setupAdmin, ecosystemId }: AccessFixture) {
  return addBot(setupAdmin, ecosystemId, generateName());
}

export function createMessage(
  { setupAdmin, chatId }: AccessFixture,
  content: object = { body: 'Confidential' },
) {
  return getBody(
    setupAdmin.post('/messages', { conversationId: chatId, clientId: randomUUID(), ...content }),
  );
}

export async function createAttachment(fixture: AccessFixture) {
  const media = await uploadImage(fixture.setupAdmin, fixture.ecosystemId);
  await createMessage(fixture, { body: '', attachmentIds: [media.id] });
  return media;
}

/** Returns the command after the bot has received it. */
export async function createCommand(fixture: AccessFixture) {
  await createMessage(fixture, { body: '/status' });
  return (await getBody(fixture.bot.post('/bot/commands/poll', { timeoutSeconds: 0 }))).items[0];
}

export function createCard({ bot, chatId }: AccessFixture) {
  const actions = [{ id: 'reset', label: 'Reset', command: 'reset' }];
  const card = { key: generateName(), title: 'Status', fields: CARD_FIELDS, actions, conversationId: chatId };
  return getBody(bot.post('/bot/cards', card));
}

export async function createCardWithReading(fixture: AccessFixture) {
  const card = await createCard(fixture);
  await getBody(
    fixture.bot.post('/bot/readings', { cardKey: card.key, readings: [{ key: 'oil', value: 61 }] }),
  );
  return card;
}

export async function createCardWithAction(fixture: AccessFixture) {
  const card = await createCard(fixture);
  await getBody(
    fixture.setupAdmin.post(`/cards/${card.id}/actions`, { actionId: 'reset', clientId: randomUUID() }),
  );
  return card;
}

export function createCardTemplate({ setupAdmin, ecosystemId }: AccessFixture) {
  const template = { key: generateName(), name: generateName(), fields: CARD_FIELDS };
  return getBody(setupAdmin.post(`/ecosystems/${ecosystemId}/card-templates`, template));
}

export function createAlarm({ bot }: Pick<AccessFixture, 'bot'>, overrides = {}) {
  return getBody(bot.post('/bot/alarms', { severity: 'warning', code: generateName(), ...overrides }));
}

export function createWorkflowDraft(
  { setupAdmin, ecosystemId }: AccessFixture,
  content: object = WORKFLOW_TEMPLATE,
) {
  return getBody(setupAdmin.post(`/ecosystems/${ecosystemId}/workflow-templates`, content));
}

export async function createWorkflowTemplate(fixture: AccessFixture, content?: object) {
  const { id } = await createWorkflowDraft(fixture, content);
  return getBody(fixture.setupAdmin.post(`/workflow-templates/${id}/publish`, {}));
}

/** The operator is the assignee. */
export async function createRun(fixture: AccessFixture, templateContent?: object) {
  const { setupAdmin, operator, ecosystemId, chatId } = fixture;
  const templateId = (await createWorkflowTemplate(fixture, templateContent)).id;
  const run = { templateId, asset: 'Press-07', assigneeId: operator.id, conversationId: chatId };
  return getBody(setupAdmin.post(`/ecosystems/${ecosystemId}/runs`, run));
}
