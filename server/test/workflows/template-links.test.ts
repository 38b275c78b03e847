import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createWorkflowFixture, getStatusAndCode } from './workflow-fixture.js';

function createFields(workflowTemplateId: string) {
  return [
    {
      label: 'oil',
      alarmRules: [{ direction: 'above', threshold: 80, severity: 'critical', workflowTemplateId }],
    },
  ];
}

test("an alarm raised by a rule links the rule's template", async () => {
  const { ecosystemId, operator, bot, template } = await createWorkflowFixture();
  await getBody(bot.post('/bot/cards', { key: 'press', title: 'Press', fields: createFields(template.id) }));

  await getBody(bot.post('/bot/readings', { cardKey: 'press', readings: [{ key: 'oil', value: 92 }] }));

  const { items } = await getBody(operator.get(`/ecosystems/${ecosystemId}/alarms`));
  expect(items).toMatchObject([{ workflowTemplateId: template.id }]);
});

test('an alarm cannot link a draft', async () => {
  const { admin, bot, templatesPath } = await createWorkflowFixture();
  const draft = await getBody(admin.post(templatesPath, { name: 'Draft', steps: [] }));

  const request = bot.post('/bot/alarms', { severity: 'critical', workflowTemplateId: draft.id });

  expect(await getStatusAndCode(request)).toEqual([400, 'invalid_input']);
});

test("nothing can link another ecosystem's template", async () => {
  const { ecosystemId, admin, bot } = await createWorkflowFixture();
  const { template } = await createWorkflowFixture();
  const fields = createFields(template.id);

  const responses = await Promise.all([
    bot.post('/bot/alarms', { severity: 'critical', workflowTemplateId: template.id }),
    bot.post('/bot/cards', { key: 'press', title: 'Press', fields }),
    admin.post(`/ecosystems/${ecosystemId}/card-templates`, { key: 'press', name: 'Press', fields }),
  ]);

  const messages = responses.map(({ body }) => body.error?.message);
  expect(messages).toEqual(Array(3).fill(expect.stringContaining('workflowTemplateId')));
});

test('deleting a template does not silence the alarms that name it', async () => {
  const { admin, template, raiseAlarm } = await createWorkflowFixture();

  await getBody(admin.delete(`/workflow-templates/${template.id}`));

  expect(await raiseAlarm()).toMatchObject({ state: 'active' });
});

test('an admin cannot link a deleted template', async () => {
  const { ecosystemId, admin, template } = await createWorkflowFixture();
  await getBody(admin.delete(`/workflow-templates/${template.id}`));

  const request = admin.post(`/ecosystems/${ecosystemId}/card-templates`, {
    key: 'press',
    name: 'Press',
    fields: createFields(template.id),
  });

  expect(await getStatusAndCode(request)).toEqual([400, 'invalid_input']);
});

test('a card template stays editable after its linked template is deleted', async () => {
  const { ecosystemId, admin, template } = await createWorkflowFixture();
  const fields = createFields(template.id);
  const { id } = await getBody(
    admin.post(`/ecosystems/${ecosystemId}/card-templates`, { key: 'press', name: 'Press', fields }),
  );
  await getBody(admin.delete(`/workflow-templates/${template.id}`));

  const updated = await getBody(admin.put(`/card-templates/${id}`, { name: 'Hydraulic press', fields }));

  expect(updated.name).toBe('Hydraulic press');
});
