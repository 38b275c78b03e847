import {
  captureScreen,
  createApiClient,
  createEmptyPlant,
  createPlant,
  enterEcosystem,
  getButton,
  openDrawerEntry,
  pressSheetButton,
  runSql,
  signIn,
  t,
  test,
} from '../support';

const LONG_NAME = 'Palletizing robot at the end of the packaging line, hall 12N';

async function closeSheet(page, actionKey: string) {
  await pressSheetButton(page, t(actionKey));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function simulateActivity({ bot, operator }) {
  await bot.api.put('/bot/commands', {
    commands: [
      { name: 'status', description: 'Show the current state' },
      { name: 'order', description: 'Show the progress of the current order' },
      { name: 'speed', description: 'Set the speed', usage: '<strokes>', minRole: 'supervisor' },
    ],
  });
  for (const value of ['hot', 'very hot'])
    await bot.api.sendRequest('POST', '/bot/alarms', { severity: 'info', value });
  await operator.api.post('/messages', {
    conversationId: bot.conversationId,
    clientId: 'status',
    body: '/status',
  });
  const { items } = await bot.api.post('/bot/commands/poll', {});
  await bot.api.post(`/bot/commands/${items[0].id}/reply`, { status: 'done', body: 'Running' });
  await bot.api.post('/bot/alarms', { severity: 'info', title: 'Oil temperature' });
}

test('bots: registration', async ({ openDevice }) => {
  const { admin } = await createEmptyPlant();
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'bots');
  await page.getByText(t('bots:list.empty')).waitFor();
  await captureScreen(page, 'bots/empty');

  await getButton(page, t('bots:register.title')).click();
  await getButton(page, t('bots:register.submit')).click();
  await page.getByText(t('bots:form.nameRequired')).waitFor();
  await captureScreen(page, 'bots/register');

  await page.getByLabel(t('bots:form.name'), { exact: true }).fill('Press-07');
  await getButton(page, t('bots:register.submit')).click();
  const secret = await page.getByTestId('bot-secret').innerText();
  await captureScreen(page, 'bots/secret-waiting');

  await createApiClient(secret).get('/bot/me');
  await page.getByText(t('bots:secret.firstContact', { name: 'Press-07' })).waitFor();
  await captureScreen(page, 'bots/secret');

  await getButton(page, t('actions.close')).click();
  await page.getByText(t('bots:secret.leave.title')).waitFor();
  await captureScreen(page, 'bots/secret-leave');
});

test('bots: detail and its sheets', async ({ openDevice }) => {
  const plant = await createPlant();
  await plant.admin.api.patch(`/bots/${plant.bot.id}`, { heartbeatTimeoutSeconds: 300 });
  const { page } = await openDevice(plant.admin);
  await simulateActivity(plant);
  await openDrawerEntry(page, 'bots');
  await page.getByText('400 t hydraulic press, bay 2').last().click();
  await page.getByText(t('bots:activity.refused')).waitFor();
  await captureScreen(page, 'bots/detail');

  for (const [sheetName, openerKey, closeKey] of [
    ['activity', 'bots:activity.title', 'actions.close'],
    ['chats', 'bots:chats.title', 'actions.close'],
    ['commands', 'bots:commands.title', 'actions.close'],
    ['heartbeat', 'bots:heartbeat.title', 'actions.cancel'],
    ['edit', 'bots:detail.edit', 'actions.cancel'],
    ['replace-secret', 'bots:replace.title', 'actions.cancel'],
    ['revoke', 'bots:revoke.title', 'actions.cancel'],
  ] as const) {
    await page
      .getByRole('button', { name: t(openerKey) })
      .last()
      .click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, `bots/${sheetName}`);
    await closeSheet(page, closeKey);
  }

  await getButton(page, t('bots:replace.title')).click();
  await getButton(page, t('bots:replace.confirm')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'bots/secret-replaced');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('bots:secret.leave.confirm')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'bots/detail-grace-period');
});

test('bots: list and states', async ({ openDevice }) => {
  const { admin, bot, addBot } = await createPlant();
  const silentBot = await addBot('Oven 2', 'Curing oven, paint shop');
  const revokedBot = await addBot('Old saw', 'Scrapped in December');
  await addBot(LONG_NAME, 'Six-axis robot with a vacuum gripper, stacks cartons on Euro pallets');
  for (const name of ['CNC-12', 'CNC-3', 'Compressor', 'ERP']) await (await addBot(name)).api.get('/bot/me');
  await bot.api.get('/bot/me');
  await runSql(`update bots set last_seen_at = now() - interval '3 hours' where id = $1`, [silentBot.id]);
  await admin.api.post(`/bots/${revokedBot.id}/revoke`);
  const { page, delayRequests, goOffline } = await openDevice(admin);
  await openDrawerEntry(page, 'bots');
  await page.getByText('Curing oven, paint shop').last().waitFor();
  await captureScreen(page, 'bots/list');

  await page.getByRole('searchbox').fill('lathe');
  await captureScreen(page, 'bots/no-match');

  await page.getByRole('searchbox').fill('saw');
  await page.getByText('Scrapped in December').last().click();
  await page.getByText(t('bots:detail.revokedNotice')).waitFor();
  await captureScreen(page, 'bots/detail-revoked');

  await getButton(page, t('actions.back')).click();
  const resumeRequests = await delayRequests('GET /bots/:id/diagnostics');
  await page.getByRole('searchbox').fill('robot');
  await page
    .getByText(/Six-axis robot/)
    .last()
    .click();
  await page.getByText(t('bots:detail.lastSeen')).waitFor();
  await captureScreen(page, 'bots/detail-loading');

  await goOffline();
  await resumeRequests();
  await page.getByText(t('bots:status.unknown')).last().waitFor();
  await captureScreen(page, 'bots/detail-offline');
});

test('bots: loading and failed requests', async ({ openDevice }) => {
  const { admin } = await createPlant();
  const { page, delayRequests, failRequests } = await openDevice();
  const restoreRequests = await failRequests('GET /ecosystems/:id/bots');
  await signIn(page, admin);
  await enterEcosystem(page, 'Line 3');
  await openDrawerEntry(page, 'bots');
  await page.getByText(t('ui:state.error.title')).last().waitFor();
  await captureScreen(page, 'bots/list-failed');

  restoreRequests();
  const resumeRequests = await delayRequests('GET /ecosystems/:id/bots');
  await getButton(page, t('actions.retry')).click();
  await captureScreen(page, 'bots/list-loading');

  await resumeRequests();
  await failRequests('GET /bots/:id/diagnostics');
  await page.getByText('400 t hydraulic press, bay 2').last().click();
  await getButton(page, t('actions.retry')).waitFor();
  await captureScreen(page, 'bots/detail-failed');
});
