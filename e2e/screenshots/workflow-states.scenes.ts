import { captureScreen, createPlant, getButton, goBack, openDrawerEntry, openTab, t, test } from '../support';
import {
  createWorkflowPlant,
  getCommentField,
  getReadingField,
  openFirstTask,
  STEPS,
} from '../workflow-steps';

test('workflows: loading and failed requests', async ({ openDevice }) => {
  test.slow();
  const { admin } = await createWorkflowPlant();
  const device = await openDevice(admin);
  const { page } = device;
  await openTab(page, 'Tasks');
  await page.getByText(t('workflows:tasks.empty.mine.title')).waitFor();

  await device.failRequests('GET /ecosystems/:id/runs');
  await page.getByRole('tab', { name: t('workflows:tasks.segments.finished') }).click();
  await getButton(page, t('actions.retry')).waitFor();
  await captureScreen(page, 'workflows/tasks-error');

  await device.delayRequests('GET /ecosystems/:id/workflow-templates');
  await openDrawerEntry(page, 'workflowTemplates');
  await getButton(page, t('workflows:templates.new')).waitFor();
  await captureScreen(page, 'workflows/templates-loading');
});

test('workflows: refused and late answers', async ({ openDevice }) => {
  test.slow();
  const { operator, supervisor, assignRun } = await createWorkflowPlant([STEPS.reading, STEPS.choice]);
  const run = await assignRun();
  const device = await openDevice(operator);
  const { page } = device;
  await openFirstTask(page);

  const stopFailing = await device.failRequests('PATCH /runs/:id', { status: 400, code: 'invalid_input' });
  await getReadingField(page).fill('7');
  await getButton(page, t('actions.retry')).waitFor();
  await captureScreen(page, 'workflows/answers-refused');

  await device.goOffline();
  stopFailing();
  await getReadingField(page).fill('12');
  await getCommentField(page).fill('Filter clogged, replaced it');
  await supervisor.api.post(`/runs/${run.id}/cancel`);
  await device.goOnline();
  await page.getByText(t('workflows:record.lateAnswers'), { exact: true }).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'workflows/late-answers');
});

test('workflows: reassignment', async ({ openDevice }) => {
  const { admin, supervisor, assignRun } = await createWorkflowPlant();
  await assignRun();
  const { page } = await openDevice(supervisor);
  await openTab(page, 'Tasks');
  await page.getByRole('tab', { name: t('workflows:tasks.segments.team') }).click();
  await page.getByTestId('run-card').click();
  await getButton(page, t('workflows:manage.reassign')).click();
  await getButton(page, new RegExp(admin.displayName)).click();
  await page.getByText(t('workflows:manage.reassignMessage')).waitFor();
  await captureScreen(page, 'workflows/reassign');
});

test('workflows: nothing to show, and offline', async ({ openDevice }) => {
  const { operator, bot } = await createPlant();
  await bot.api.post('/bot/alarms', { severity: 'warning', title: 'Belt slip' });
  const { page, goOffline } = await openDevice(operator);
  await openTab(page, 'Alarms');
  await page.getByTestId('alarm-list').getByText('Belt slip').click();
  await getButton(page, t('workflows:tasks.start')).click();
  await page.getByText(t('workflows:newRun.noTemplates.title')).waitFor();
  await captureScreen(page, 'workflows/new-run-no-templates');
  await getButton(page, t('actions.close')).click();
  await goBack(page);

  await openTab(page, 'Tasks');
  await page.getByRole('tab', { name: t('workflows:tasks.segments.finished') }).click();
  await page.getByText(t('workflows:tasks.empty.finished.title')).waitFor();
  await captureScreen(page, 'workflows/tasks-finished-empty');

  await goOffline();
  await page.getByRole('tab', { name: t('workflows:tasks.segments.mine') }).click();
  await page.getByText(t('workflows:tasks.empty.outdated.title')).waitFor();
  await captureScreen(page, 'workflows/tasks-offline');
  await getButton(page, t('workflows:newRun.title')).click();
  await getButton(page, t('workflows:newRun.start')).click();
  await captureScreen(page, 'workflows/new-run-errors');
});
