import { screen } from '@testing-library/react-native';

import { pressButton } from '../screenSteps';
import { renderScreen, server } from '../support';
import { CHECKLIST_STEP, createTemplate } from './workflowFactories';

const LIST_ROUTE = 'GET /ecosystems/:id/workflow-templates';

function renderTemplateList() {
  return renderScreen('WorkflowTemplates', undefined, { role: 'admin' });
}

test('a draft of a published template shows which version is in use', async () => {
  server.handle(LIST_ROUTE, {
    items: [createTemplate({ status: 'draft', version: 3, publishedVersion: 2 })],
  });

  await renderTemplateList();

  expect(await screen.findByText('Draft of version 3')).toBeOnTheScreen();
  expect(screen.getByText('Version 2 is in use')).toBeOnTheScreen();
});

test('tapping a template opens its steps in the editor', async () => {
  const coolerTemplate = createTemplate({ id: 'template-2', name: 'Cooler check', steps: [CHECKLIST_STEP] });
  server.handle(LIST_ROUTE, { items: [createTemplate(), coolerTemplate] });
  await renderTemplateList();

  await pressButton(/Cooler check/);

  expect(await screen.findByText(/Inspect the cooler/)).toBeOnTheScreen();
});

test('the empty list leads to a new template', async () => {
  server.handle(LIST_ROUTE, { items: [] });
  await renderTemplateList();
  await screen.findByText('No workflow templates yet');

  await pressButton('New template');

  expect(await screen.findByText(/^Add the first step/)).toBeOnTheScreen();
});
