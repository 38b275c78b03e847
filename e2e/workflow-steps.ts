import type { Locator, Page } from '@playwright/test';

import { createPhoto } from './chat-steps';
import { createPlant, getButton, openTab, t } from './support';

export const STEPS = {
  instruction: {
    id: 'lock',
    type: 'instruction',
    label: 'Stop the feed and lock out',
    description: 'Turn the main switch to 0 and fit your own padlock.',
  },
  checklist: {
    id: 'cooler',
    type: 'checklist',
    label: 'Inspect the cooler',
    items: ['The fan turns freely', 'The fins are clean', 'No oil on the hoses'],
  },
  reading: {
    id: 'drop',
    type: 'numeric',
    label: 'Measure the pressure drop across the filter',
    unit: 'bar',
    min: 0,
    max: 10,
  },
  photo: { id: 'filter', type: 'photo', label: 'Photograph the filter' },
  choice: {
    id: 'cause',
    type: 'choice',
    label: 'What was the cause?',
    options: ['Clogged filter', 'Dirty cooler', 'Low oil level'],
  },
};

/** A plant with the published template "Oil overheating check". */
export async function createWorkflowPlant(steps: object[] = Object.values(STEPS)) {
  const plant = await createPlant();
  const { ecosystem, admin, supervisor, operator, bot } = plant;
  const draft = await admin.api.post(`/ecosystems/${ecosystem.id}/workflow-templates`, {
    name: 'Oil overheating check',
    steps,
  });
  const template = await admin.api.post(`/workflow-templates/${draft.id}/publish`);

  return {
    ...plant,
    template,
    assignRun: (overrides = {}) =>
      supervisor.api.post(`/ecosystems/${ecosystem.id}/runs`, {
        templateId: template.id,
        assigneeId: operator.id,
        asset: 'Press-07',
        conversationId: bot.conversationId,
        ...overrides,
      }),
    raiseAlarm: () =>
      bot.api.post('/bot/alarms', {
        severity: 'critical',
        title: 'Oil temperature high',
        value: 92,
        threshold: 80,
        unit: '°C',
        workflowTemplateId: template.id,
      }),
  };
}

export function getReadingField(page: Page): Locator {
  return page.getByRole('textbox', { name: t('workflows:run.reading') });
}

export function getCommentField(page: Page): Locator {
  return page.getByRole('textbox', { name: t('workflows:run.commentRequired') });
}

export function goToNextStep(page: Page): Promise<void> {
  return getButton(page, t('workflows:run.next')).click();
}

export async function openFirstTask(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
  await page.getByTestId('run-card').first().click();
}

export async function tickAll(page: Page, labels: string[]): Promise<void> {
  for (const name of labels) await page.getByRole('checkbox', { name }).click();
}

export async function addStepPhotos(page: Page, count: number): Promise<void> {
  const photo = createPhoto(0);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('workflows:run.choosePhotos')).click();
  await (await fileChooser).setFiles(Array.from({ length: count }, () => photo));
  await getButton(page, t('workflows:run.removePhoto', { number: count })).waitFor();
}
