import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { generateUserId, PASSWORD } from '../support/fixtures.js';
import * as entities from './entities.js';
import type { Operation } from './operations.js';
import type { ApiRequest } from './send-request.js';

const { ACTIONS, ANSWERS, FIELD, STEPS } = entities;
const { ecosystemId, admin, operator, bot } = entities.fixture;
const cardContent = { fields: [FIELD], actions: ACTIONS };
const workflowContent = { name: 'Round', steps: STEPS };

const createBodyFactory = (body: object) => () => ({ body });
const createQueryFactory = (query: object) => () => ({ query });
const createMemberParams = async () => ({ params: { userId: (await entities.createMember()).id } });

/** What each operation needs beyond the entity in its path, whose ID is the argument. */
const requestFactories: Record<string, (id: string) => Partial<ApiRequest> | Promise<Partial<ApiRequest>>> = {
  signIn: createBodyFactory({ userId: operator.id, password: PASSWORD }),
  async acceptInvite() {
    const { member, inviteCode } = await entities.createInvitation();
    return { body: { userId: member.userId, inviteCode, password: PASSWORD } };
  },
  signOut: async () => ({ token: (await entities.createMember()).token }),
  updateCurrentUser: createBodyFactory({ notificationSettings: {} }),
  async changePassword() {
    const { token } = await entities.createMember();
    return { token, body: { currentPassword: PASSWORD, newPassword: PASSWORD } };
  },
  async endSession() {
    const member = await entities.createMember();
    return { token: member.token, params: { id: (await getBody(member.get('/me/sessions'))).items[0].id } };
  },
  resetPassword: createMemberParams,
  registerDevice: createBodyFactory({ pushToken: 'token', platform: 'android' }),
  async sendTestAlarm() {
    await getBody(admin.put('/me/device', { pushToken: 'token', platform: 'android' }));
    return {};
  },

  createEcosystem: createBodyFactory({ name: 'Line 4' }),
  inviteMember: () => ({ body: { userId: generateUserId(), role: 'operator' } }),
  updateMember: () => ({ params: { userId: operator.id }, body: { role: 'operator' } }),
  removeMember: createMemberParams,
  reissueInvite: async () => ({ params: { userId: (await entities.createInvitation()).member.userId } }),
  lookUpInvitee: createQueryFactory({ userId: generateUserId() }),

  createConversation: createBodyFactory({
    kind: 'chat',
    title: 'Shift',
    memberIds: [operator.id],
    botIds: [bot.id],
  }),
  markConversationRead: createBodyFactory({ lastReadAt: new Date().toISOString() }),
  addConversationMembers: createBodyFactory({ memberIds: [operator.id], botIds: [bot.id] }),
  removeConversationMember: () => ({ params: { userId: operator.id } }),
  removeConversationBot: () => ({ params: { botId: bot.id } }),
  searchEcosystem: createQueryFactory({ q: 'oil' }),
  async sendMessage() {
    const attachmentIds = [(await entities.createImage()).id];
    return {
      body: { conversationId: bot.conversationId, clientId: randomUUID(), body: '/status', attachmentIds },
    };
  },
  updateMessage: createBodyFactory({ pinned: true }),
  postBotMessage: createBodyFactory({ body: 'Running' }),
  uploadMedia: createQueryFactory({ ecosystemId }),

  registerBot: () => ({ body: { name: randomUUID() } }),
  declareCommands: createBodyFactory({ commands: [{ name: 'status', description: 'Shows the status' }] }),
  // With a command waiting, the poll returns at once whatever its timeout.
  async pollCommands() {
    await entities.createMessage(bot.conversationId, '/status');
    return { body: { timeoutSeconds: 0 } };
  },
  async replyToCommand() {
    const { commands } = await entities.createMessage(bot.conversationId, '/status');
    await getBody(bot.post('/bot/commands/poll', { timeoutSeconds: 0 }));
    return { params: { id: commands[0].id }, body: { status: 'done', body: 'Running' } };
  },

  postCard: () => ({
    body: { key: randomUUID(), title: 'Press', fields: [{ ...FIELD, value: 90 }], actions: ACTIONS },
  }),
  async postReadings() {
    return { body: { cardKey: (await entities.createCard()).key, readings: [{ key: 'oil', value: 90 }] } };
  },
  getFieldHistory: createQueryFactory({ fieldKey: 'oil' }),
  startCardAction: () => ({ body: { actionId: 'speed', clientId: randomUUID(), input: 5 } }),
  createCardTemplate: () => ({ body: { key: randomUUID(), name: 'Press', ...cardContent } }),
  async updateCardTemplate(id) {
    await getBody(admin.post(`/card-templates/${id}/cards`, { botId: bot.id }));
    return { body: { name: 'Press', ...cardContent } };
  },
  attachCardTemplate: createBodyFactory({ botId: bot.id }),
  async detachCardTemplate(id) {
    const { cards } = await getBody(admin.post(`/card-templates/${id}/cards`, { botId: bot.id }));
    return { params: { cardId: cards[0].id } };
  },

  postBotAlarm: () => ({ body: { severity: 'critical', code: randomUUID() } }),
  listAlarms: createQueryFactory({ stateFilter: 'history' }),
  commentOnAlarm: createBodyFactory({ comment: 'On my way' }),
  shelveAlarm: createBodyFactory({ durationMinutes: 10, reason: 'Sensor fault' }),
  async unshelveAlarm(id) {
    await getBody(admin.post(`/alarms/${id}/shelve`, { durationMinutes: 10, reason: 'Sensor fault' }));
    return {};
  },
  async closeAlarm() {
    const owner = await entities.createBot();
    const { id } = await entities.createAlarm(owner);
    await getBody(admin.post(`/bots/${owner.id}/revoke`));
    return { params: { id }, body: { reason: 'Machine removed' } };
  },

  createWorkflowTemplate: createBodyFactory(workflowContent),
  updateWorkflowTemplate: createBodyFactory(workflowContent),
  publishWorkflowTemplate: createBodyFactory(workflowContent),
  listRuns: createQueryFactory({ stateFilter: 'finished' }),
  createRun: async () => ({ body: { templateId: (await entities.createPublishedTemplate()).id } }),
  saveRunAnswers: createBodyFactory({ answers: ANSWERS }),
  async completeRun(id) {
    await getBody(admin.patch(`/runs/${id}`, { answers: ANSWERS }));
    return {};
  },
  reassignRun: createBodyFactory({ assigneeId: operator.id }),
};

/** Returns a request that the operation accepts, on entities that no earlier request has changed. */
export async function createValidRequest(operation: Operation): Promise<ApiRequest> {
  const collection = /^\/([\w-]+)\/{id}/.exec(operation.path)?.[1];
  const id = (await entities.entityFactories[collection]?.())?.id;
  const request = await requestFactories[operation.id]?.(id);
  return {
    token: operation.isBotRoute ? bot.secret : admin.token,
    query: {},
    body: operation.bodySchema && {},
    ...request,
    params: { ...(id && { id }), ...request?.params },
  };
}
