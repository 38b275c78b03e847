import { randomUUID } from 'node:crypto';
import { uploadBotImage, uploadImage } from '../support/media.js';
import { type AccessFixture, generateName } from './access-fixture.js';
import {
  CARD_FIELDS,
  createAlarm,
  createBot,
  createCardTemplate,
  createCommand,
  createMessage,
  createRun,
  createWorkflowTemplate,
} from './entities.js';
import type { RouteRequest } from './policies.js';

/** Builds a request in the ecosystem `own` whose one ID under test comes from `source`. */
type RequestBuilder = (own: AccessFixture, source: AccessFixture) => RouteRequest | Promise<RouteRequest>;

const PHOTO_TEMPLATE = { name: 'Photo', steps: [{ id: 'photo', type: 'photo', label: 'Take a photo' }] };

async function uploadSetupAdminImage({ setupAdmin, ecosystemId }: AccessFixture) {
  return (await uploadImage(setupAdmin, ecosystemId)).id;
}

async function buildRuleFields(source: AccessFixture) {
  const workflowTemplateId = (await createWorkflowTemplate(source)).id;
  const rule = { direction: 'above', threshold: 80, severity: 'warning', workflowTemplateId };
  return [{ ...CARD_FIELDS[0], alarmRules: [rule] }];
}

function buildMessage({ chatId }: AccessFixture, values: object) {
  return { body: { conversationId: chatId, clientId: randomUUID(), body: 'Hello', ...values } };
}

function buildChat({ ecosystemId }: AccessFixture, values: object) {
  return { id: ecosystemId, body: { kind: 'chat', title: 'Night shift', ...values } };
}

function buildCard(values: object) {
  return { body: { key: generateName(), title: 'Status', fields: CARD_FIELDS, ...values } };
}

async function buildRun(own: AccessFixture, values: object) {
  return { id: own.ecosystemId, body: { templateId: (await createWorkflowTemplate(own)).id, ...values } };
}

/** By route, then by the property or path parameter that holds the ID. */
export const foreignIdTable: Record<string, Record<string, RequestBuilder>> = {
  'PATCH /ecosystems/{id}/members/{userId}': {
    userId: (own, source) => ({
      id: own.ecosystemId,
      userId: source.operator.id,
      body: { profile: 'Fitter' },
    }),
  },
  'DELETE /ecosystems/{id}/members/{userId}': {
    userId: async (own, source) => ({ id: own.ecosystemId, userId: (await source.addMember('operator')).id }),
  },
  'POST /ecosystems/{id}/conversations': {
    memberIds: (own, source) => buildChat(own, { title: undefined, memberIds: [source.operator.id] }),
    botIds: (own, source) => buildChat(own, { botIds: [source.bot.id] }),
  },
  'POST /conversations/{id}/members': {
    memberIds: (own, source) => ({ id: own.chatId, body: { memberIds: [source.operatorOutsideChat.id] } }),
    botIds: async (own, source) => ({ id: own.chatId, body: { botIds: [(await createBot(source)).id] } }),
  },
  'POST /messages': {
    parentId: async (own, source) => buildMessage(own, { parentId: (await createMessage(source)).id }),
    attachmentIds: async (own, source) =>
      buildMessage(own, { attachmentIds: [await uploadSetupAdminImage(source)] }),
  },
  'POST /bot/messages': {
    conversationId: (_own, source) => ({ body: { body: 'Running', conversationId: source.chatId } }),
    attachmentIds: async (_own, source) => ({
      body: { body: 'Running', attachmentIds: [(await uploadBotImage(source.bot)).id] },
    }),
  },
  'POST /bot/commands/{id}/reply': {
    id: async (_own, source) => ({ id: (await createCommand(source)).id, body: { status: 'done' } }),
  },
  'POST /bot/alarms': {
    workflowTemplateId: async (_own, source) => ({
      body: { severity: 'info', workflowTemplateId: (await createWorkflowTemplate(source)).id },
    }),
  },
  'POST /bot/cards': {
    conversationId: (_own, source) => buildCard({ conversationId: source.chatId }),
    mediaId: async (_own, source) => buildCard({ mediaId: (await uploadBotImage(source.bot)).id }),
    workflowTemplateId: async (_own, source) => buildCard({ fields: await buildRuleFields(source) }),
    templateKey: async (_own, source) => ({
      body: { key: generateName(), templateKey: (await createCardTemplate(source)).key },
    }),
  },
  'POST /ecosystems/{id}/card-templates': {
    workflowTemplateId: async (own, source) => ({
      id: own.ecosystemId,
      body: { key: generateName(), name: generateName(), fields: await buildRuleFields(source) },
    }),
  },
  'PUT /card-templates/{id}': {
    workflowTemplateId: async (own, source) => ({
      id: (await createCardTemplate(own)).id,
      body: { name: generateName(), fields: await buildRuleFields(source) },
    }),
  },
  'POST /card-templates/{id}/cards': {
    botId: async (own, source) => ({
      id: (await createCardTemplate(own)).id,
      body: { botId: source.bot.id },
    }),
  },
  'POST /ecosystems/{id}/runs': {
    templateId: async (own, source) =>
      buildRun(own, { templateId: (await createWorkflowTemplate(source)).id }),
    assigneeId: (own, source) => buildRun(own, { assigneeId: source.operator.id }),
    alarmId: async (own, source) => buildRun(own, { alarmId: (await createAlarm(source)).id }),
    conversationId: (own, source) => buildRun(own, { conversationId: source.chatId }),
    sourceMessageId: async (own, source) =>
      buildRun(own, { sourceMessageId: (await createMessage(source)).id }),
  },
  'POST /runs/{id}/reassign': {
    assigneeId: async (own, source) => ({
      id: (await createRun(own)).id,
      body: { assigneeId: source.supervisor.id },
    }),
  },
  'PATCH /runs/{id}': {
    answers: async (own, source) => {
      const { body } = await buildRun(own, {
        templateId: (await createWorkflowTemplate(own, PHOTO_TEMPLATE)).id,
      });
      const run = await own.setupAdmin.post(`/ecosystems/${own.ecosystemId}/runs`, body);
      return {
        id: run.body.id,
        body: { answers: { photo: { value: [await uploadSetupAdminImage(source)] } } },
      };
    },
  },
};
