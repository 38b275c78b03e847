import {
  cancelSheet,
  captureScreen,
  createPlant,
  goBack,
  openDrawerEntry,
  openTab,
  pressButton,
  t,
  test,
} from '../support';

const WARNING = { severity: 'warning', title: 'Belt slip', value: 12, threshold: 8, unit: '%' };

test('alarms: action sheets', async ({ openDevice }) => {
  const { admin, bot } = await createPlant();
  await bot.api.post('/bot/alarms', WARNING);
  await admin.api.post(`/bots/${bot.id}/revoke`);
  const { page, failRequests } = await openDevice(admin);
  await openTab(page, 'Alarms');
  await page.getByTestId('alarm-list').getByText(WARNING.title).click();

  const menuKeys = { acknowledge: 'acknowledgeWithComment', comment: 'comment', close: 'close' };
  for (const [kind, menuKey] of Object.entries(menuKeys)) {
    await pressButton(page, t('alarms:actions.more'));
    await pressButton(page, t(`alarms:actions.${menuKey}`));
    await page.getByText(t(`alarms:sheets.${kind}.description`)).waitFor();
    await captureScreen(page, `alarms/sheet-${kind}`);
    await cancelSheet(page);
  }

  await failRequests('POST /alarms/:id/escalate');
  await pressButton(page, t('alarms:actions.escalate'));
  await page.getByRole('dialog').waitFor();
  await pressButton(page, t('alarms:sheets.escalate.confirm'));
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'alarms/sheet-escalate-error');
});

test('alarms: empty segments and filters', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  const { page } = await openDevice(operator);
  await openTab(page, 'Alarms');
  await page.getByRole('tab', { name: t('alarms:segments.shelved') }).click();
  await page.getByText(t('alarms:empty.shelved')).waitFor();
  await captureScreen(page, 'alarms/shelved-empty');
  await page.getByRole('tab', { name: t('alarms:segments.history') }).click();
  await page.getByText(t('alarms:history.empty')).waitFor();
  await captureScreen(page, 'alarms/history-empty');

  await bot.api.post('/bot/alarms', WARNING);
  await bot.api.post('/bot/alarms', { state: 'resolved' });
  await pressButton(page, t('alarms:history.allSeverities'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'alarms/filter');
});

test('alarms: a detail that is loading or has failed', async ({ openDevice }) => {
  const { supervisor, bot } = await createPlant();
  const alarm = await bot.api.post('/bot/alarms', WARNING);
  await supervisor.api.post(`/alarms/${alarm.id}/shelve`, {
    durationMinutes: 60,
    reason: 'Belt is on order',
  });
  const { page, delayRequests, failRequests } = await openDevice(supervisor);
  await failRequests('GET /alarms/:id', { status: 400, code: 'invalid_input' });
  const resumeRequests = await delayRequests('GET /alarms/:id');
  await openTab(page, 'Alarms');
  await page.getByRole('tab', { name: t('alarms:segments.shelved') }).click();
  await page.getByTestId('alarm-list').getByText(WARNING.title).click();
  await page.getByTestId('alarm-detail').waitFor();
  await captureScreen(page, 'alarms/detail-shelved-loading');
  await resumeRequests();

  await goBack(page);
  await page.getByRole('tab', { name: t('alarms:segments.open') }).click();
  await bot.api.post('/bot/alarms', { severity: 'info', code: 'service', title: 'Service is due' });
  await page.getByTestId('alarm-list').getByText('Service is due').click();
  await page.getByText(t('alarms:timeline.failed')).waitFor();
  await captureScreen(page, 'alarms/detail-error');
});

test('alarms: a report that is loading, has failed or is forbidden', async ({ openDevice }) => {
  const { ecosystem, admin, supervisor } = await createPlant();
  const { page, delayRequests, failRequests } = await openDevice(supervisor);
  await delayRequests('GET /ecosystems/:id/alarm-report');
  await openDrawerEntry(page, 'alarmReport');
  await page.getByRole('tablist', { name: t('alarms:report.period') }).waitFor();
  await captureScreen(page, 'alarms/report-loading');

  await failRequests('GET /ecosystems/:id/alarm-report');
  await page.getByRole('tab', { name: t('alarms:report.days', { dayCount: 30 }) }).click();
  await page.getByText(t('ui:state.error.title')).waitFor();
  await captureScreen(page, 'alarms/report-error');

  await admin.api.patch(`/ecosystems/${ecosystem.id}/members/${supervisor.id}`, { role: 'operator' });
  await page.getByText(t('ui:state.noPermission.title')).waitFor();
  await captureScreen(page, 'alarms/report-no-permission');
});
