import { longPress, openChat, postMessage } from './chat-steps';
import { expect, getButton, listPushes, openTab, runSql, test } from './support';
import {
  addStepPhotos,
  createWorkflowPlant,
  getCommentField,
  getReadingField,
  goToNextStep,
  openFirstTask,
  STEPS,
  tickAll,
} from './workflow-steps';

test('acceptance check 6: a reading outside its range needs a comment and is flagged red', async ({
  openDevice,
}) => {
  const { operator, supervisor, assignRun } = await createWorkflowPlant([STEPS.reading]);
  await assignRun();
  const { page } = await openDevice(operator);
  await openFirstTask(page);
  await expect(page.getByText('Normal range: 0 to 10 bar')).toBeVisible();

  await getReadingField(page).fill('12');
  await expect(getButton(page, 'Next')).toBeDisabled();
  await getCommentField(page).fill('Filter clogged, replaced it');
  await goToNextStep(page);
  await getButton(page, 'Finish').click();

  const { page: supervisorPage } = await openDevice(supervisor);
  await supervisorPage.emulateMedia({ colorScheme: 'light' });
  await openChat(supervisorPage, 'Press-07');
  const flaggedStep = supervisorPage.getByTestId('run-summary').getByTestId('flagged-step');
  await expect(flaggedStep).toContainText('Filter clogged, replaced it');
  await expect(flaggedStep.getByText('12 bar')).toHaveCSS('color', 'rgb(185, 33, 27)');
});

test('acceptance check 7: finishing a run from an alarm posts a summary and resolves the alarm', async ({
  openDevice,
}) => {
  const { operator, supervisor, raiseAlarm } = await createWorkflowPlant([STEPS.choice]);
  const alarm = await raiseAlarm();
  const { page: supervisorPage } = await openDevice(supervisor);
  await openChat(supervisorPage, 'Press-07');
  const { page } = await openDevice(operator);
  await openTab(page, 'Alarms');
  await page.getByTestId('alarm-list').getByText('Oil temperature high').click();
  await getButton(page, 'Start linked workflow').click();
  await getButton(page, 'Start').click();

  await page.getByRole('radio', { name: 'Clogged filter' }).click();
  await goToNextStep(page);
  await getButton(page, 'Finish').click();

  await expect(supervisorPage.getByTestId('run-summary')).toContainText('Clogged filter');
  const { state, runId } = await operator.api.get(`/alarms/${alarm.id}`);
  expect(state).toBe('resolved');
  expect(await operator.api.get(`/runs/${runId}`)).toMatchObject({ state: 'completed' });
  await getButton(page, 'Back').click();
  await expect(page.getByText('Jonas Weber completed the workflow')).toBeVisible();
});

test('a whole run with three photos is done offline, survives restarts and syncs once', async ({
  openDevice,
}) => {
  test.slow();
  const { ecosystem, operator, bot, assignRun } = await createWorkflowPlant();
  const run = await assignRun();
  const device = await openDevice(operator);
  const { page } = device;
  await openTab(page, 'Tasks');
  await page.getByTestId('run-card').waitFor();
  await device.goOffline();

  await openFirstTask(page);
  await tickAll(page, ['I have done this']);
  await goToNextStep(page);
  await tickAll(page, STEPS.checklist.items);
  await goToNextStep(page);
  await getReadingField(page).fill('7,5');
  await goToNextStep(page);
  await addStepPhotos(page, 3);
  await device.restartApp();
  await openFirstTask(page);
  await goToNextStep(page);
  await page.getByRole('radio', { name: 'Dirty cooler' }).click();
  await goToNextStep(page);
  await getButton(page, 'Finish').click();
  await expect(page.getByText('3 photos still to upload')).toBeVisible();
  await device.restartApp();
  await openTab(page, 'Tasks');
  await expect(page.getByTestId('run-card')).toContainText('Waiting to sync');
  await device.goOnline();

  await expect(page.getByText('No open tasks')).toBeVisible();
  const { state, answers } = await operator.api.get(`/runs/${run.id}`);
  expect([state, answers.drop.value, answers.filter.photos.length]).toEqual(['completed', 7.5, 3]);
  const { items: messages } = await operator.api.get(`/conversations/${bot.conversationId}/messages`);
  expect(messages.filter(({ cardId }) => cardId)).toHaveLength(1);
  expect(await runSql('select from media where ecosystem_id = $1', [ecosystem.id])).toHaveLength(3);
});

test('a task created from a message reaches its assignee live and by push', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createWorkflowPlant();
  await postMessage(operator, bot.conversationId, 'Oil on the floor at bay 2');
  const { page: operatorPage } = await openDevice(operator);
  await openTab(operatorPage, 'Tasks');
  const { page } = await openDevice(supervisor);
  await openChat(page, 'Press-07');

  await longPress(page.getByTestId('message-list').getByText('Oil on the floor at bay 2'));
  await getButton(page, 'Create task from message').click();
  await expect(getButton(page, 'Workflow, Quick task')).toBeVisible();
  await getButton(page, /^Assignee/).click();
  await page.getByRole('radio', { name: 'Jonas Weber' }).click();
  await getButton(page, 'Assign task').click();

  await expect(operatorPage.getByTestId('run-card')).toContainText('Oil on the floor at bay 2');
  await expect.poll(async () => JSON.stringify(await listPushes())).toContain('Oil on the floor at bay 2');
});
