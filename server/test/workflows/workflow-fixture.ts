import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

export const READING_STEP = {
  id: 'drop',
  type: 'numeric',
  label: 'Pressure drop',
  unit: 'bar',
  min: 0,
  max: 10,
};
export const PHOTO_STEP = { id: 'filter', type: 'photo', label: 'Photograph the filter' };
export const CHOICE_STEP = {
  id: 'cause',
  type: 'choice',
  label: 'Cause',
  options: ['Clogged filter', 'Low oil'],
};
export const CHECKLIST_STEP = {
  id: 'cooler',
  type: 'checklist',
  label: 'Cooler',
  items: ['Fan turns', 'Fins clean'],
};

/** Adds a published template with `steps`, and shorthands for its runs. */
export async function createWorkflowFixture(steps: object[] = [READING_STEP]) {
  const fixture = await createEcosystemFixture();
  const { ecosystemId, admin, operator, bot } = fixture;
  const templatesPath = `/ecosystems/${ecosystemId}/workflow-templates`;
  const runsPath = `/ecosystems/${ecosystemId}/runs`;
  const draft = await getBody(admin.post(templatesPath, { name: 'Oil check', steps }));
  const template = await getBody(admin.post(`/workflow-templates/${draft.id}/publish`));
  const postRun = (user, request = {}) => user.post(runsPath, { templateId: template.id, ...request });

  return {
    ...fixture,
    template,
    templatesPath,
    runsPath,
    postRun,
    createRun: (user = operator, request = {}) => getBody(postRun(user, request)),
    raiseAlarm: () =>
      getBody(bot.post('/bot/alarms', { severity: 'critical', workflowTemplateId: template.id })),
    getQuickTask: async () =>
      (await getBody(operator.get(templatesPath))).items.find((item) => item.isQuickTask),
    async listSummaries(conversationId = bot.conversationId, user = operator) {
      const { items } = await getBody(user.get(`/conversations/${conversationId}/messages`));
      return items.filter((message) => message.cardId);
    },
  };
}

export function patchAnswers(user, run, answers: object) {
  return user.patch(`/runs/${run.id}`, { answers });
}

export async function finishRun(user, run, answers: object = { drop: { value: 5 } }) {
  await getBody(patchAnswers(user, run, answers));
  return getBody(user.post(`/runs/${run.id}/complete`));
}

export async function getStatusAndCode(request) {
  const { status, body } = await request;
  return [status, body.error?.code];
}
