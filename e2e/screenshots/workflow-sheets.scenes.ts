import type { Page } from '@playwright/test';

import { getStream, longPress, openChat, postMessage } from '../chat-steps';
import { cancelSheet, captureScreen, getButton, goBack, openDrawerEntry, t, test } from '../support';
import { addStepPhotos, createWorkflowPlant, openFirstTask, STEPS } from '../workflow-steps';

async function captureSheet(page: Page, name: string) {
  await page.getByRole('dialog').last().waitFor();
  await captureScreen(page, name);
}

async function submitSheet(page: Page, label: string) {
  await getButton(page, label).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('workflows: the editor’s sheets and preview', async ({ openDevice }) => {
  test.slow();
  const { admin, template } = await createWorkflowPlant([STEPS.checklist, STEPS.reading]);
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(template.name).click();
  await getButton(page, t('workflows:editor.delete')).click();
  await captureSheet(page, 'workflows/delete-template');
  await cancelSheet(page);

  await getButton(page, t('workflows:editor.addStep')).click();
  await captureSheet(page, 'workflows/step-types');
  await cancelSheet(page);
  await page.getByText(STEPS.checklist.label).click();
  await captureSheet(page, 'workflows/checklist-form');
  await cancelSheet(page);

  await getButton(page, t('ui:reorder.handle', { name: STEPS.reading.label })).click();
  await captureSheet(page, 'workflows/step-menu');
  await submitSheet(page, t('workflows:editor.deleteStep'));
  await captureScreen(page, 'workflows/step-deleted');

  await page.getByText(t('workflows:editor.stepDeleted')).waitFor({ state: 'detached' });
  await getButton(page, t('workflows:editor.preview')).click();
  await getButton(page, t('workflows:editor.skip')).waitFor();
  await captureScreen(page, 'workflows/preview');
});

test('workflows: a task from a message', async ({ openDevice }) => {
  const { operator, supervisor, bot } = await createWorkflowPlant();
  await postMessage(operator, bot.conversationId, 'The light curtain trips without anyone near it');
  const { page } = await openDevice(supervisor);
  await openChat(page, bot.name);
  await longPress(getStream(page).getByText('The light curtain'));
  await submitSheet(page, t('chat:menu.createTask'));
  await getButton(page, t('workflows:newRun.start')).waitFor();
  await captureScreen(page, 'workflows/new-run-from-message');

  await getButton(page, new RegExp(`^${t('workflows:newRun.template')},`)).click();
  await captureSheet(page, 'workflows/choose-template');
  await cancelSheet(page);
  await getButton(page, new RegExp(`^${t('workflows:newRun.assignee')},`)).click();
  await page.getByRole('radio', { name: operator.displayName }).waitFor();
  await captureScreen(page, 'workflows/choose-assignee');
});

test('workflows: the sheets of a run with long texts', async ({ openDevice }) => {
  test.slow();
  const label = 'Photograph the hydraulic return-line filter housing and its clogging indicator';
  const { supervisor, assignRun } = await createWorkflowPlant([{ ...STEPS.photo, label }]);
  await assignRun({
    assigneeId: supervisor.id,
    asset: 'Palletizing robot at the end of the packaging line, hall 12N',
  });
  const { page } = await openDevice(supervisor);
  await openFirstTask(page);
  await page.getByText(label).waitFor();
  await captureScreen(page, 'workflows/step-long');
  await addStepPhotos(page, 1);
  await getButton(page, t('workflows:run.removePhoto', { number: 1 })).click();
  await captureSheet(page, 'workflows/remove-photo');
  await cancelSheet(page);

  await getButton(page, t('workflows:manage.menu')).click();
  await captureSheet(page, 'workflows/run-menu');
  await getButton(page, t('workflows:manage.cancel')).click();
  await page.getByText(t('workflows:manage.cancelMessage')).waitFor();
  await captureScreen(page, 'workflows/cancel');
  await submitSheet(page, t('workflows:manage.cancel'));

  await goBack(page);
  await page.getByRole('tab', { name: t('workflows:tasks.segments.finished') }).click();
  await page.getByTestId('run-card').waitFor();
  await captureScreen(page, 'workflows/tasks-finished');
});
