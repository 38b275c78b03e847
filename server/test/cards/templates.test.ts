import { expect, test } from 'vitest';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { createOilField, CRITICAL_ABOVE_80 } from './card-fixture.js';

const TEMPLATE = {
  key: 'press',
  name: 'Press status',
  fields: [createOilField({ displayType: 'gauge', min: 0, max: 120, alarmRules: [CRITICAL_ABOVE_80] })],
  actions: [{ id: 'reset', label: 'Reset counter', command: 'reset' }],
};

async function createTemplateFixture() {
  const fixture = await createEcosystemFixture();
  const { admin, bot, ecosystemId } = fixture;
  const { id } = await getBody(admin.post(`/ecosystems/${ecosystemId}/card-templates`, TEMPLATE));
  const templatePath = `/card-templates/${id}`;
  const { cards } = await getBody(admin.post(`${templatePath}/cards`, { botId: bot.id }));
  return {
    ...fixture,
    templatePath,
    cardId: cards[0].id,
    getCard: () => getBody(admin.get(`/cards/${cards[0].id}`)),
    sendOil: (value) => getBody(bot.post('/bot/readings').type('form').send(`cardKey=press&oil=${value}`)),
    listAlarms: async () => (await getBody(admin.get(`/ecosystems/${ecosystemId}/alarms`))).items,
  };
}

test("attaching a template posts its card in the bot's chat", async () => {
  const { cardId, bot, operator } = await createTemplateFixture();

  const messages = await getBody(operator.get(`/conversations/${bot.conversationId}/messages`));

  expect(messages.items).toMatchObject([{ cardId, cardTitle: 'Press status' }]);
});

test("a form with one number raises and resolves the template's alarm", async () => {
  const { sendOil, listAlarms } = await createTemplateFixture();

  await sendOil(92);
  expect(await listAlarms()).toMatchObject([{ value: 92 }]);

  await sendOil(60);
  expect(await listAlarms()).toEqual([]);
});

test('a bot can name a template by its key', async () => {
  const { bot } = await createTemplateFixture();

  const card = await getBody(bot.post('/bot/cards', { key: 'second-press', templateKey: 'press' }));

  expect(card).toMatchObject({ title: 'Press status', fields: [{ key: 'oil' }], actions: [{ id: 'reset' }] });
});

test("a bot's post sets values but cannot override the template", async () => {
  const { bot } = await createTemplateFixture();
  const fields = [{ key: 'oil', label: 'Other', value: 61 }, { label: 'Extra' }];

  const card = await getBody(bot.post('/bot/cards', { key: 'press', title: 'Mine', fields, actions: [] }));

  expect(card).toMatchObject({
    title: 'Press status',
    fields: [{ label: 'Oil temperature', value: 61, alarmRules: [{ threshold: 80 }] }],
    actions: [{ id: 'reset' }],
  });
});

test('a bot cannot swap the template of its card', async () => {
  const { admin, bot, ecosystemId } = await createTemplateFixture();
  await getBody(admin.post(`/ecosystems/${ecosystemId}/card-templates`, { ...TEMPLATE, key: 'oven' }));

  const response = await bot.post('/bot/cards', { key: 'press', templateKey: 'oven' });

  expect(response.body.error.code).toBe('card_template_conflict');
});

test('editing a template updates its cards live and keeps their values', async () => {
  const { admin, operator, templatePath, sendOil } = await createTemplateFixture();
  await sendOil(64);
  const socket = await operator.connect();

  await getBody(admin.put(templatePath, { name: 'Press 2', fields: [createOilField({ label: 'Oil' })] }));

  const card = await socket.waitForEvent('card:update', ({ title }) => title === 'Press 2');
  expect(card.fields).toMatchObject([{ label: 'Oil', value: 64 }]);
});

test('an edit of an outdated revision is refused', async () => {
  const { admin, templatePath } = await createTemplateFixture();
  await getBody(admin.put(templatePath, { ...TEMPLATE, revision: 1 }));

  const response = await admin.put(templatePath, { ...TEMPLATE, revision: 1 });

  expect(response.body.error.code).toBe('card_template_changed');
});

test.each([
  ['detaching', ({ templatePath, cardId }) => `${templatePath}/cards/${cardId}`],
  ['deleting', ({ templatePath }) => templatePath],
])('%s a template keeps the values, and ends the alarms and actions', async (_title, getPath) => {
  const fixture = await createTemplateFixture();
  await fixture.sendOil(92);

  await getBody(fixture.admin.delete(getPath(fixture)));

  expect(await fixture.listAlarms()).toEqual([]);
  expect(await fixture.getCard()).toMatchObject({
    templateId: null,
    fields: [{ value: 92, alarmRules: [] }],
    actions: [],
  });
});

test('a template key is unique within the ecosystem', async () => {
  const { admin, ecosystemId } = await createTemplateFixture();

  const response = await admin.post(`/ecosystems/${ecosystemId}/card-templates`, TEMPLATE);

  expect(response.body.error.code).toBe('card_template_key_taken');
});

test('only admins manage templates', async () => {
  const { supervisor, ecosystemId, templatePath } = await createTemplateFixture();

  const responses = await Promise.all([
    supervisor.post(`/ecosystems/${ecosystemId}/card-templates`, TEMPLATE),
    supervisor.put(templatePath, TEMPLATE),
    supervisor.delete(templatePath),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('a template is out of reach for the bots of another ecosystem', async () => {
  const { admin, templatePath } = await createTemplateFixture();
  const { bot } = await createEcosystemFixture();

  const attachment = await admin.post(`${templatePath}/cards`, { botId: bot.id });
  const post = await bot.post('/bot/cards', { key: 'press', templateKey: 'press' });

  expect([attachment.status, post.status]).toEqual([404, 404]);
});
