import { createPhoto, openChat, postMessage, sendText } from '../chat-steps';
import { createConversation, searchFor } from '../conversation-steps';
import {
  captureScreen,
  createEmptyPlant,
  createPlant,
  enterEcosystem,
  goBack,
  openTab,
  pressButton,
  signIn,
  t,
  test,
} from '../support';

const LONG_TITLE = 'Planned shutdown of the packaging line, hall 12, in week 34';

async function createBusyPlant() {
  const plant = await createPlant();
  const { ecosystem, admin, supervisor, operator, bot } = plant;
  const inspector = await plant.addMember({
    role: 'operator',
    displayName: 'Priya Nair',
    profile: 'Quality inspector',
  });
  await plant.addMember({ role: 'operator', displayName: 'Tomás Silva', profile: 'Mechanic' });
  const oven = await plant.addBot('Curing oven');
  const memberIds = [admin.id, supervisor.id, operator.id, inspector.id];
  const create = (request) => createConversation(supervisor, ecosystem.id, request);

  await create({ kind: 'chat', title: LONG_TITLE, memberIds });
  const directChat = await create({ kind: 'chat', memberIds: [admin.id] });
  const { createdAt } = await postMessage(supervisor, directChat.id, 'Thanks, I will take it from here');
  await admin.api.post(`/conversations/${directChat.id}/read`, { lastReadAt: createdAt });
  await oven.api.post('/bot/messages', { body: 'Batch 4471 finished in **42 min**' });
  const team = await create({ kind: 'chat', title: 'Maintenance team', memberIds });
  await postMessage(admin, team.id, 'The new oil cooler fan for Press-07 is on shelf C3');
  const description = 'Who is where, and what runs next.';
  const shift = await create({
    kind: 'chat',
    title: 'Early shift',
    description,
    memberIds,
    botIds: [bot.id],
  });
  await postMessage(inspector, shift.id, 'Put the first five parts from the press on my table, please.');
  await postMessage(operator, shift.id, 'Die change is done, running again at 22 strokes');
  await bot.api.post('/bot/cards', {
    title: 'Press-07 status',
    fields: [{ label: 'Oil', value: 71, unit: '°C' }],
  });

  const audit = await create({ kind: 'topic', title: 'Customer audit' });
  await postMessage(inspector, audit.id, 'Passed, with no findings.');
  await supervisor.api.patch(`/conversations/${audit.id}`, { archived: true });
  await create({ kind: 'topic', title: 'Shift leads', description: 'Planning and staffing.', memberIds });
  const safety = await create({
    kind: 'topic',
    title: 'Safety',
    description: 'Near misses, hazards and what we do about them.',
  });
  const rule = await postMessage(
    supervisor,
    safety.id,
    'Lock out and tag before you reach into any machine.',
  );
  await supervisor.api.patch(`/messages/${rule.id}`, { pinned: true });
  const post = await postMessage(
    operator,
    safety.id,
    'Near miss at bay 2: the forklift cannot see people coming.',
  );
  await postMessage(inspector, safety.id, 'Same for me last week, on my way from the lab to the press.', {
    parentId: post.id,
  });
  await postMessage(admin, safety.id, 'A mirror is ordered.', { parentId: post.id });
  return plant;
}

test('conversations: chats', async ({ openDevice }) => {
  const { page } = await openDevice((await createBusyPlant()).admin);
  await page.getByText('Early shift').waitFor();
  await captureScreen(page, 'conversations/chats');

  await pressButton(page, 'Early shift');
  await pressButton(page, t('chat:header.info'));
  await page.getByText('Quality inspector').waitFor();
  await captureScreen(page, 'conversations/info');
  await pressButton(page, t('conversations:leave.action.chat'));
  await captureScreen(page, 'conversations/leave');
  await pressButton(page, t('common:actions.cancel'));
  await pressButton(page, t('conversations:info.edit.chat'));
  await captureScreen(page, 'conversations/edit');
});

test('conversations: shared media and added people', async ({ openDevice }) => {
  const { ecosystem, operator } = await createPlant();
  const chat = await createConversation(operator, ecosystem.id, { kind: 'chat', title: LONG_TITLE });
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(createPhoto(0).buffer)]), 'photo.png');
  const photos = await Promise.all(
    Array.from({ length: 5 }, () => operator.api.post(`/media?ecosystemId=${ecosystem.id}`, form)),
  );
  const attachmentIds = photos.map(({ id }) => id);
  await operator.api.post('/messages', { conversationId: chat.id, clientId: 'photos', attachmentIds });
  const { page } = await openDevice(operator);

  await pressButton(page, LONG_TITLE);
  await pressButton(page, t('chat:header.info'));
  await pressButton(page, t('conversations:info.addPeople'));
  await page.getByRole('checkbox', { name: 'Lena Brandt' }).click();
  await captureScreen(page, 'conversations/add-people');
  await pressButton(page, t('conversations:info.addCount', { count: 1 }));
  await page.getByRole('button', { name: 'Lena Brandt' }).waitFor();
  await captureScreen(page, 'conversations/info-long');
  await pressButton(page, t('conversations:info.media'));
  await captureScreen(page, 'conversations/shared-media');
});

test('conversations: new group', async ({ openDevice }) => {
  const { page } = await openDevice((await createBusyPlant()).admin);
  await pressButton(page, t('conversations:chats.create'));
  await page.getByText('Tomás Silva').waitFor();
  await captureScreen(page, 'conversations/new-chat');

  await pressButton(page, t('conversations:chats.createGroup'));
  await pressButton(page, t('conversations:form.choosePeople'));
  await captureScreen(page, 'conversations/new-group');
  await page.getByRole('textbox', { name: t('conversations:form.name') }).fill('Late shift');
  await pressButton(page, t('conversations:form.choosePeople'));
  await page.getByRole('checkbox', { name: 'Lena Brandt' }).click();
  await captureScreen(page, 'conversations/choose-people');
});

test('conversations: topics', async ({ openDevice }) => {
  const { page } = await openDevice((await createBusyPlant()).admin);
  await openTab(page, 'Topics');
  await pressButton(page, t('conversations:topics.archived'));
  await captureScreen(page, 'conversations/topics');

  await pressButton(page, 'Customer audit');
  await page.getByText(t('conversations:archive.notice')).waitFor();
  await captureScreen(page, 'conversations/archived-topic');
  await goBack(page);
  await pressButton(page, 'Safety');
  await page.getByText('Near miss at bay 2').waitFor();
  await captureScreen(page, 'conversations/topic');
  await page.getByText('Near miss at bay 2').click();
  await page.getByText('Same for me').waitFor();
  await captureScreen(page, 'conversations/thread');
});

test('conversations: search', async ({ openDevice }) => {
  const { page, goOffline } = await openDevice((await createBusyPlant()).admin);
  await searchFor(page, 'press');
  await page.getByText('cooler fan').last().waitFor();
  await page.getByText(t('conversations:search.messages'), { exact: true }).waitFor();
  await captureScreen(page, 'conversations/search');

  await page.getByRole('searchbox').fill('gearbox');
  await page.getByText(t('conversations:search.noMatch.title')).waitFor();
  await captureScreen(page, 'conversations/search-no-match');
  await goOffline();
  await page.getByRole('searchbox').fill('shift');
  await page.getByText(t('conversations:search.offline')).waitFor();
  await captureScreen(page, 'conversations/search-offline');
});

test('conversations: empty', async ({ openDevice }) => {
  const { page } = await openDevice((await createEmptyPlant()).admin);
  await page.getByText(t('conversations:chats.empty.title')).waitFor();
  await captureScreen(page, 'conversations/chats-empty');
});

for (const state of ['loading', 'error']) {
  test(`conversations: ${state}`, async ({ openDevice }) => {
    const { ecosystem, admin } = await createEmptyPlant();
    const { page, delayRequests, failRequests } = await openDevice();
    await (state === 'loading' ? delayRequests : failRequests)('GET /ecosystems/:id/conversations');
    await signIn(page, admin);
    await enterEcosystem(page, ecosystem.name);
    if (state === 'error') await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
    await captureScreen(page, `conversations/chats-${state}`);

    await openTab(page, 'Topics');
    if (state === 'error')
      await page
        .getByRole('button', { name: t('common:actions.retry') })
        .last()
        .waitFor();
    await captureScreen(page, `conversations/topics-${state}`);
  });
}

test('conversations: unsent messages', async ({ openDevice }) => {
  const { ecosystem, operator, supervisor, bot } = await createPlant();
  const request = { kind: 'chat', title: 'Early shift', memberIds: [operator.id] };
  const chat = await createConversation(supervisor, ecosystem.id, request);
  const { page, goOffline, goOnline } = await openDevice(operator);
  await page.getByText('Early shift').waitFor();
  await goOffline();
  await openChat(page, 'Early shift');
  await sendText(page, 'The feeder on line 3 jams every tenth part.');
  await goBack(page);
  await openChat(page, bot.name);
  await sendText(page, '/status');
  await goBack(page);
  await page.getByText(t('conversations:row.notSent')).waitFor({ timeout: 20_000 });
  await captureScreen(page, 'conversations/chats-unsent');

  await supervisor.api.delete(`/conversations/${chat.id}/members/${operator.id}`);
  await goOnline();
  await page.getByText(t('conversations:undeliverable.message', { count: 1 })).waitFor({ timeout: 20_000 });
  await captureScreen(page, 'conversations/chats-undeliverable');
  await pressButton(page, t('conversations:undeliverable.show'));
  await captureScreen(page, 'conversations/undeliverable-menu');
});
