import {
  cancelSheet,
  captureScreen,
  createEmptyPlant,
  createPlant,
  getButton,
  goBack,
  openDrawerEntry,
  openTab,
  runSql,
  t,
  test,
} from '../support';

const OIL_ALARM = { severity: 'critical', title: 'Oil temperature high', threshold: 80, unit: '°C' };
const OIL_LINK = { cardKey: 'press', fieldKey: 'oil' };

function selectSegment(page, segment: string) {
  return page.getByRole('tab', { name: t(`alarms:segments.${segment}`) }).click();
}

function backdateAlarm(alarm, minuteCount: number) {
  return runSql(`update alarms set raised_at = raised_at - $2 * interval '1 minute' where id = $1`, [
    alarm.id,
    minuteCount,
  ]);
}

async function postOilCard(bot) {
  const fields = [
    { key: 'oil', label: 'Oil temperature', unit: '°C', displayType: 'trend', decimalPlaces: 0 },
    { label: 'Pressure', value: 212, unit: 'bar' },
    { label: 'State', value: 'Running' },
  ];
  await bot.api.post('/bot/cards', { key: 'press', title: 'Press-07 status', fields });
  const readings = Array.from({ length: 121 }, (_, index) => ({
    key: 'oil',
    value: 68 + 27 * (index / 120) ** 3 + Math.sin(index / 3) * 0.5,
    ageMs: (120 - index) * 30_000,
  }));
  await bot.api.post('/bot/readings', { cardKey: 'press', readings });
}

async function createAlarmedPlant() {
  const plant = await createPlant();
  const { bot, supervisor, operator, addBot } = plant;
  await postOilCard(bot);
  const previous = await bot.api.post('/bot/alarms', { ...OIL_ALARM, value: 88 });
  await backdateAlarm(previous, 24);
  await supervisor.api.post(`/alarms/${previous.id}/ack`, {
    comment: 'Cooler filter was blocked, replaced it.',
  });
  await bot.api.post('/bot/alarms', { state: 'resolved' });

  const [oven, conveyor] = [await addBot('Curing oven'), await addBot('Conveyor 2')];
  await conveyor.api.post('/bot/alarms', { severity: 'warning', title: 'Belt slip' });
  await conveyor.api.post('/bot/alarms', { state: 'resolved' });
  const service = {
    severity: 'info',
    title: 'Service interval reached',
    value: 502,
    threshold: 500,
    unit: 'h',
  };
  await backdateAlarm(await conveyor.api.post('/bot/alarms', service), 190);
  const zone = {
    severity: 'warning',
    title: 'Zone 2 temperature low',
    value: 171,
    threshold: 180,
    unit: '°C',
  };
  const warning = await oven.api.post('/bot/alarms', zone);
  await backdateAlarm(warning, 18);
  await operator.api.post(`/alarms/${warning.id}/ack`);
  const door = await oven.api.post('/bot/alarms', {
    severity: 'warning',
    code: 'door',
    title: 'Door sensor',
  });
  await supervisor.api.post(`/alarms/${door.id}/shelve`, {
    durationMinutes: 240,
    reason: 'Sensor is on order',
  });

  await backdateAlarm(await bot.api.post('/bot/alarms', { ...OIL_ALARM, ...OIL_LINK, value: 92 }), 2);
  await bot.api.post('/bot/alarms', { ...OIL_ALARM, value: 95 });
  return plant;
}

test('alarms: lists and detail', async ({ openDevice }) => {
  const { supervisor } = await createAlarmedPlant();
  const { page } = await openDevice(supervisor);
  const list = page.getByTestId('alarm-list');
  await openTab(page, 'Alarms');
  await list.getByText('Service interval reached').waitFor({ state: 'attached' });
  await captureScreen(page, 'alarms/open');

  await list.getByText('Oil temperature high').click();
  await page.getByText(t('alarms:timeline.title'), { exact: true }).waitFor();
  await captureScreen(page, 'alarms/detail');
  await page.getByText('Running').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarms/detail-end');

  await getButton(page, t('alarms:actions.more')).click();
  await captureScreen(page, 'alarms/menu');
  await cancelSheet(page);
  await goBack(page);

  await list.getByText('Zone 2 temperature low').click();
  await page.getByText(t('alarms:timeline.acknowledged', { name: 'Jonas Weber' })).waitFor();
  await captureScreen(page, 'alarms/detail-acknowledged');

  await getButton(page, t('alarms:actions.more')).click();
  await getButton(page, t('alarms:actions.shelve')).click();
  await page.getByLabel(t('alarms:fields.reason'), { exact: true }).waitFor();
  await getButton(page, t('alarms:sheets.shelve.confirm')).click();
  await page.getByText(t('alarms:fields.missing.reason')).waitFor();
  await captureScreen(page, 'alarms/shelve');
  await cancelSheet(page);
  await goBack(page);

  await selectSegment(page, 'shelved');
  await list.getByText('Door sensor').waitFor();
  await captureScreen(page, 'alarms/shelved');

  await selectSegment(page, 'history');
  await list.getByText('Belt slip').waitFor();
  await captureScreen(page, 'alarms/history');

  await list.getByText('Oil temperature high').click();
  await page.getByText(t('alarms:timeline.resolved')).waitFor();
  await captureScreen(page, 'alarms/detail-resolved');

  await page.getByRole('button', { name: t('alarms:actions.openChat') }).click();
  await page
    .getByRole('button', { name: t('alarms:actions.acknowledge') })
    .last()
    .waitFor();
  await captureScreen(page, 'alarms/chat');
});

test('alarms: empty, offline, loading and error', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await bot.api.post('/bot/alarms', { severity: 'info' });
  await bot.api.post('/bot/alarms', { state: 'resolved' });
  const { page, restartApp, goOffline, delayRequests, failRequests } = await openDevice(operator);
  await page.evaluate(() => localStorage.setItem('dev.pushPermission', 'denied'));
  await restartApp();
  await openTab(page, 'Alarms');
  await page.getByText(t('alarms:empty.open')).waitFor();
  await captureScreen(page, 'alarms/empty');

  await selectSegment(page, 'history');
  const resumeRequests = await delayRequests('GET /ecosystems/:id/alarms');
  await getButton(page, t('alarms:history.allSeverities')).click();
  await page.getByRole('radio', { name: t('severities.critical') }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'alarms/loading');
  await resumeRequests();
  await page.getByText(t('alarms:history.noMatch')).waitFor();
  await captureScreen(page, 'alarms/no-match');

  await failRequests('GET /ecosystems/:id/alarms', { status: 400, code: 'invalid_input' });
  await getButton(page, t('alarms:history.allAssets')).click();
  await page.getByRole('radio', { name: 'Press-07' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'alarms/error');

  await selectSegment(page, 'open');
  await goOffline();
  await page.getByText(t('alarms:empty.unknown')).waitFor();
  await captureScreen(page, 'alarms/offline');
});

test('alarms: long content', async ({ openDevice }) => {
  const { admin, addBot } = await createEmptyPlant();
  const bot = await addBot('Palletizing robot at the end of the packaging line, hall 12N');
  const title = 'Vacuum gripper lost suction on axis 6 while lifting a carton from the infeed belt';
  const alarm = await bot.api.post('/bot/alarms', {
    severity: 'critical',
    title,
    value: -12845.625,
    threshold: -15000,
    unit: 'Pa',
  });
  await admin.api.post(`/alarms/${alarm.id}/escalate`, {
    comment: 'Second time this shift, the line is standing.',
  });
  const { page, goOffline } = await openDevice(admin);
  await bot.api.post('/bot/alarms', { severity: 'warning', asset: 'Infeed', title: 'Guard open' });
  await page.getByRole('alert').getByText('Guard open').waitFor();
  await captureScreen(page, 'alarms/banner-and-strip');

  await openTab(page, 'Alarms');
  await page.getByRole('alert').getByText('Guard open').waitFor({ state: 'detached', timeout: 10_000 });
  await captureScreen(page, 'alarms/open-long');

  await page.getByTestId('alarm-list').getByText(title).click();
  await page.getByText(t('alarms:timeline.title'), { exact: true }).waitFor();
  await captureScreen(page, 'alarms/detail-long');

  await goOffline();
  await getButton(page, t('alarms:actions.acknowledge')).click();
  await page.getByText(t('alarms:offline.acknowledge')).waitFor();
  await captureScreen(page, 'alarms/detail-offline');
});

test('alarms: report', async ({ openDevice }) => {
  const { ecosystem, supervisor, bot } = await createPlant();
  const { page } = await openDevice(supervisor);
  await openDrawerEntry(page, 'alarmReport');
  await page.getByText(t('alarms:report.empty')).waitFor();
  await captureScreen(page, 'alarms/report-empty');

  await runSql(
    `insert into alarms (id, ecosystem_id, bot_id, asset, asset_key, is_asset_implicit, code, title, severity,
                         peak_severity, state, resolution, is_recurrence, raised_at, last_seen_at,
                         acknowledgement_requested_at, first_acknowledged_at, resolved_at, previous_resolved_at)
     select gen_random_uuid(), $1, $2, asset, lower(asset), false, '', title, severity::alarm_severity,
            severity::alarm_severity, 'resolved', 'bot', false, time, time, time, time + interval '48 s',
            time + interval '19 min', case when asset = 'Conveyor 2' then time - interval '1 min' end
     from (values ('Curing oven', 'Zone 2 temperature low', 'warning', 70),
                  ('Press-07', 'Oil temperature high', 'critical', 30),
                  ('Conveyor 2', 'Belt slip', 'warning', 24),
                  ('Compressor', 'Pressure low', 'warning', 12)) fault (asset, title, severity, count),
          generate_series(1, count) index,
          lateral (select now() - (index * index * 37 + count) % 700 * interval '1 hour' as time) raised`,
    [ecosystem.id, bot.id],
  );
  for (const dayCount of [30, 7]) {
    await page.getByRole('tab', { name: t('alarms:report.days', { dayCount }) }).click();
    await page.getByText(t('alarms:report.perDay')).waitFor();
    await captureScreen(page, `alarms/report-${dayCount}-days`);
  }
  await page.getByText('Conveyor 2 · Belt slip').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarms/report-end');
});
