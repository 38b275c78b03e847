import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { addBot, addMember, createEcosystemFixture, generateUserId } from '../support/fixtures.js';
import { uploadImage } from '../support/media.js';

export const fixture = await createEcosystemFixture();
const { ecosystemId, admin, bot } = fixture;

const createEntity = (collection: string, body: object) =>
  getBody(admin.post(`/ecosystems/${ecosystemId}/${collection}`, body));

export const FIELD = {
  key: 'oil',
  label: 'Oil',
  alarmRules: [{ direction: 'above', threshold: 80, severity: 'critical' }],
};
export const ACTIONS = [
  { id: 'speed', label: 'Set speed', command: 'speed', input: { type: 'number', min: 0, max: 10 } },
  { id: 'mode', label: 'Set mode', command: 'mode', input: { type: 'choice', options: ['Auto'] } },
];
export const STEPS = [
  { id: 'pressure', type: 'numeric', label: 'Pressure', min: 0, max: 10 },
  { id: 'guards', type: 'checklist', label: 'Guards', items: ['Front'] },
];
export const ANSWERS = { pressure: { value: 5 }, guards: { value: ['Front'] } };

export const createMember = () => addMember(admin, ecosystemId, 'operator');
export const createBot = () => addBot(admin, ecosystemId, randomUUID());
export const createImage = () => uploadImage(admin, ecosystemId);
export const createInvitation = () => createEntity('members', { userId: generateUserId(), role: 'operator' });
export const createWorkflowTemplate = () =>
  createEntity('workflow-templates', { name: 'Round', steps: STEPS });

export function createAlarm(owner = bot) {
  return getBody(owner.post('/bot/alarms', { severity: 'warning', code: randomUUID() }));
}

export function createCard() {
  const fields = [{ ...FIELD, value: 70 }];
  return getBody(bot.post('/bot/cards', { key: randomUUID(), title: 'Press', fields, actions: ACTIONS }));
}

export function createCardTemplate() {
  return createEntity('card-templates', { key: randomUUID(), name: 'Press', fields: [FIELD] });
}

export function createTopic() {
  const members = { memberIds: [fixture.operator.id], botIds: [bot.id] };
  return createEntity('conversations', { kind: 'topic', title: 'Safety', ...members });
}

export function createMessage(conversationId: string, body = 'Oil leak') {
  return getBody(admin.post('/messages', { conversationId, clientId: randomUUID(), body }));
}

export async function createPublishedTemplate() {
  return getBody(admin.post(`/workflow-templates/${(await createWorkflowTemplate()).id}/publish`));
}

export async function createRun() {
  return createEntity('runs', { templateId: (await createPublishedTemplate()).id });
}

/** Creates what `{id}` stands for, by the first segment of the route's path. */
export const entityFactories = {
  alarms: createAlarm,
  bots: createBot,
  cards: createCard,
  'card-templates': createCardTemplate,
  conversations: createTopic,
  ecosystems: async () => ({ id: ecosystemId }),
  media: createImage,
  messages: async () => createMessage((await createTopic()).id),
  runs: createRun,
  'workflow-templates': createWorkflowTemplate,
};
