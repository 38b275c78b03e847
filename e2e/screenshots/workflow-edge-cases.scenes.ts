import { openChat, sendText } from '../chat-steps';
import { openSettings } from '../member-steps';
import {
  captureScreen,
  expect,
  fillInput,
  getButton,
  goBack,
  openDrawerEntry,
  openTab,
  pressButton,
  t,
  test,
} from '../support';
import { addStepPhotos, createWorkflowPlant, openFirstTask, STEPS } from '../workflow-steps';
import { delayThenFail, failNextPage } from './response-faults';

const MAX_PHOTO_COUNT = 10;
const MAX_STEP_COUNT = 100;

test('edge cases: step photos, and signing out with unsent work', async ({ openDevice }) => {
  const { operator, bot, assignRun } = await createWorkflowPlant([STEPS.photo, STEPS.choice]);
  await assignRun();
  const { page, failRequests, goOffline } = await openDevice(operator);
  await openFirstTask(page);
  const stopFailing = await failRequests('POST /media', { status: 415, code: 'media_unsupported' });
  await addStepPhotos(page, 1);
  await page.getByText(t('workflows:run.photoRefused'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflows/photo-refused');

  stopFailing();
  await goOffline();
  await addStepPhotos(page, MAX_PHOTO_COUNT - 1);
  await page.getByText(t('workflows:run.photoLimit', { limit: MAX_PHOTO_COUNT })).waitFor();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5_000);
  await captureScreen(page, 'workflows/photo-limit');

  await page
    .getByRole('button', { name: new RegExp(`^(${t('actions.close')}|${t('actions.back')})$`) })
    .first()
    .click();
  await openTab(page, 'Chats');
  await openChat(page, bot.name);
  await sendText(page, 'The filter is replaced.');
  await goBack(page);
  await openSettings(page);
  await pressButton(page, t('entry:signOut.confirm'));
  await page.getByText(t('entry:signOut.unsentRuns', { count: 1 })).waitFor();
  await captureScreen(page, 'settings/sign-out-unsent');
});

test('edge cases: failed pages, runs and new runs', async ({ openDevice }) => {
  const { supervisor, bot, assignRun, raiseAlarm } = await createWorkflowPlant();
  const run = await assignRun();
  await supervisor.api.post(`/runs/${run.id}/cancel`);
  await raiseAlarm();
  await bot.api.post('/bot/alarms', { state: 'resolved' });
  const { page } = await openDevice(supervisor);
  await failNextPage(page, /stateFilter=(history|finished)/);
  await openTab(page, 'Alarms');
  await page.getByRole('tab', { name: t('alarms:segments.history') }).click();
  await page.getByText(t('alarms:history.pageFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'alarms/history-page-failed');

  await openTab(page, 'Tasks');
  await page.getByRole('tab', { name: t('workflows:tasks.segments.finished') }).click();
  await page.getByText(t('workflows:tasks.pageFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflows/tasks-page-failed');

  const failRun = await delayThenFail(page, new RegExp(`/runs/${run.id}$`));
  await page.getByTestId('run-card').last().click();
  await captureScreen(page, 'workflows/run-loading');
  failRun();
  await page.getByText(t('ui:state.error.title')).waitFor();
  await captureScreen(page, 'workflows/run-error');
  await goBack(page);

  const failTemplates = await delayThenFail(page, /\/workflow-templates/);
  await getButton(page, t('workflows:newRun.title')).click();
  await captureScreen(page, 'workflows/new-run-loading');
  failTemplates();
  await page.getByText(t('ui:state.error.title')).waitFor();
  await captureScreen(page, 'workflows/new-run-error');
});

test('edge cases: a full template, deleted while open', async ({ openDevice }) => {
  const steps = Array.from({ length: MAX_STEP_COUNT }, (_, index) => ({
    ...STEPS.instruction,
    id: `step-${index}`,
    label: `Tighten bolt ${index + 1}`,
  }));
  const { admin, template } = await createWorkflowPlant(steps);
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(template.name).click();
  await page.getByText('Tighten bolt 1', { exact: true }).hover();
  const limitNotice = page.getByText(t('workflows:editor.stepLimit', { limit: MAX_STEP_COUNT }));
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(`Tighten bolt ${MAX_STEP_COUNT}`)).toBeAttached({ timeout: 500 });
    await expect(limitNotice).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await captureScreen(page, 'workflows/step-limit');
  await goBack(page);

  await page.getByText(template.name).click();
  await getButton(page, t('workflows:editor.rename')).click();
  await fillInput(page, t('workflows:editor.name'), 'Bolt check');
  await admin.api.delete(`/workflow-templates/${template.id}`);
  await getButton(page, t('workflows:editor.saveDraft')).click();
  await page.getByText(t('workflows:editor.deletedWhileEditing')).waitFor();
  await captureScreen(page, 'workflows/template-deleted-while-editing');
});

test('edge cases: a template that was deleted while offline', async ({ openDevice }) => {
  const { admin, template } = await createWorkflowPlant();
  const { page, goOffline, goOnline } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(template.name).click();
  await goOffline();
  await admin.api.delete(`/workflow-templates/${template.id}`);
  await goOnline();
  await page.getByText(t('workflows:editor.deleted'), { exact: true }).waitFor();
  await captureScreen(page, 'workflows/template-deleted');
});
