import { postMessage } from '../chat-steps';
import { captureScreen, createPlant, getButton, openDrawerEntry, openTab, t, test } from '../support';
import {
  addStepPhotos,
  createWorkflowPlant,
  getCommentField,
  getReadingField,
  goToNextStep,
  openFirstTask,
  STEPS,
  tickAll,
} from '../workflow-steps';

const FLAGGED_ANSWERS = {
  drop: { value: 12, comment: 'Filter clogged, replaced it' },
  cause: { value: 'Clogged filter' },
};

test('workflows: a run, step by step', async ({ openDevice }) => {
  test.slow();
  const { operator, assignRun } = await createWorkflowPlant();
  await assignRun({ note: 'Spare filters are in cabinet 4.' });
  const device = await openDevice(operator);
  const { page } = device;
  await openFirstTask(page);
  await page.getByText(STEPS.instruction.label).waitFor();
  await captureScreen(page, 'workflows/step-instruction');
  await tickAll(page, [t('workflows:run.confirm')]);
  await goToNextStep(page);
  await tickAll(page, STEPS.checklist.items.slice(0, 2));
  await captureScreen(page, 'workflows/step-checklist');
  await tickAll(page, STEPS.checklist.items.slice(2));
  await goToNextStep(page);
  await getReadingField(page).fill('12');
  await page.getByText(t('workflows:sync.saved')).waitFor();
  await captureScreen(page, 'workflows/step-out-of-range');
  await getCommentField(page).fill(FLAGGED_ANSWERS.drop.comment);
  await goToNextStep(page);
  await device.goOffline();
  await addStepPhotos(page, 2);
  await captureScreen(page, 'workflows/step-photo');
  await goToNextStep(page);
  await page.getByRole('radio', { name: 'Clogged filter' }).click();
  await captureScreen(page, 'workflows/step-choice');
  await goToNextStep(page);
  await getButton(page, t('workflows:run.finish')).click({ trial: true });
  await captureScreen(page, 'workflows/review');
  await getButton(page, t('workflows:run.finish')).click();
  await captureScreen(page, 'workflows/waiting-to-sync');
  await device.goOnline();
  await page.getByText(t('workflows:record.duration')).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'workflows/record');
  await getButton(page, 'Press-07').click();
  await page.getByTestId('run-summary').waitFor();
  await captureScreen(page, 'workflows/summary');
});

test('workflows: tasks', async ({ openDevice }) => {
  test.slow();
  const { ecosystem, admin, operator, supervisor, bot, addMember, assignRun, raiseAlarm } =
    await createWorkflowPlant();
  const { page } = await openDevice(supervisor);
  await openTab(page, 'Tasks');
  await page.getByText(t('workflows:tasks.empty.mine.title')).waitFor();
  await captureScreen(page, 'workflows/tasks-empty');

  const alarmRun = await assignRun({ alarmId: (await raiseAlarm()).id });
  await operator.api.patch(`/runs/${alarmRun.id}`, {
    answers: { lock: { value: true }, cooler: { value: STEPS.checklist.items }, ...FLAGGED_ANSWERS },
  });
  const { items: templates } = await operator.api.get(`/ecosystems/${ecosystem.id}/workflow-templates`);
  const message = await postMessage(
    operator,
    bot.conversationId,
    'The light curtain at the infeed trips without anyone near it',
  );
  await assignRun({ templateId: templates.at(-1).id, sourceMessageId: message.id });
  const leaver = await addMember({ role: 'operator', displayName: 'Tomás Herrera' });
  await assignRun({ assigneeId: leaver.id, asset: 'Press-04' });
  await admin.api.delete(`/ecosystems/${ecosystem.id}/members/${leaver.id}`);
  await page.getByRole('tab', { name: t('workflows:tasks.segments.team') }).click();
  await page.getByText(t('workflows:states.unassigned')).waitFor();
  await captureScreen(page, 'workflows/tasks-team');

  await page.getByTestId('run-card').filter({ hasText: 'Oil temperature high' }).click();
  await getButton(page, t('workflows:manage.reassign')).waitFor();
  await captureScreen(page, 'workflows/team-run');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('workflows:newRun.title')).click();
  await getButton(page, 'Press-04').waitFor();
  await captureScreen(page, 'workflows/new-run');
});

test('workflows: templates', async ({ openDevice }) => {
  test.slow();
  const { ecosystem, admin, template } = await createWorkflowPlant();
  const steps = [...template.steps.slice(0, 4), { type: 'choice', label: 'What was the cause?' }];
  await admin.api.put(`/workflow-templates/${template.id}`, { name: template.name, steps });
  const other = await admin.api.post(`/ecosystems/${ecosystem.id}/workflow-templates`, {
    name: 'Shift start inspection',
    steps: [STEPS.checklist],
  });
  await admin.api.post(`/workflow-templates/${other.id}/publish`);
  const { page } = await openDevice(admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(template.name).waitFor();
  await captureScreen(page, 'workflows/templates');
  await page.getByText(template.name).click();
  await getButton(page, t('workflows:editor.publish', { version: 2 })).click();
  await captureScreen(page, 'workflows/editor');
  await page.getByText(STEPS.reading.label).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'workflows/step-form');
});

test('workflows: no templates', async ({ openDevice }) => {
  const { page } = await openDevice((await createPlant()).admin);
  await openDrawerEntry(page, 'workflowTemplates');
  await page.getByText(t('workflows:templates.empty.title')).waitFor();
  await captureScreen(page, 'workflows/templates-empty');
  await getButton(page, t('workflows:templates.new')).click();
  await page.getByText(t('workflows:editor.noSteps')).waitFor();
  await captureScreen(page, 'workflows/editor-new');
});

test('workflows: an alarm that returns after its repair', async ({ openDevice }) => {
  test.slow();
  const { operator, assignRun, raiseAlarm } = await createWorkflowPlant([STEPS.reading, STEPS.choice]);
  const run = await assignRun({ alarmId: (await raiseAlarm()).id });
  await operator.api.patch(`/runs/${run.id}`, { answers: FLAGGED_ANSWERS });
  await operator.api.post(`/runs/${run.id}/complete`);
  await raiseAlarm();
  const { page } = await openDevice(operator);
  await openTab(page, 'Alarms');
  await page.getByTestId('alarm-list').getByText('Oil temperature high').click();
  await getButton(page, t('alarms:actions.startRun')).click();
  await page.getByText(t('workflows:newRun.linkedHint')).waitFor();
  await captureScreen(page, 'workflows/new-run-from-alarm');
  await getButton(page, t('workflows:newRun.start')).click();
  await getReadingField(page).waitFor();
  await getButton(page, t('actions.close')).click();
  await page.getByRole('link', { name: 'Oil overheating check' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflows/alarm-with-run');
});
