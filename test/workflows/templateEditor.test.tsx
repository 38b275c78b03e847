import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../screenSteps';
import { ErrorResponse, renderScreen, server } from '../support';
import { CHECKLIST_STEP, createTemplate } from './workflowFactories';

async function renderEditor(template = createTemplate()) {
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [template] });
  await renderScreen('WorkflowTemplate', { templateId: template.id }, { role: 'admin' });
  await screen.findByText(template.name);
}

async function renameTemplate(name: string) {
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

test('editing a published template offers the next version', async () => {
  await renderEditor();

  await renameTemplate('Oil and filter check');

  expect(screen.getByText('Draft of version 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish version 2' })).toBeEnabled();
});

test('an incomplete step says what it lacks and is not published', async () => {
  await renderEditor(
    createTemplate({ status: 'draft', publishedVersion: null, steps: [{ ...CHECKLIST_STEP, items: [] }] }),
  );

  await pressButton('Publish version 1');

  expect(screen.getByText('Step 1 is incomplete: Needs at least one item')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  await renameTemplate('Oil and filter check');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});

test("after another admin's change, the edit is kept and a second save replaces it", async () => {
  await renderEditor();
  await renameTemplate('Oil and filter check');
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [createTemplate({ revision: 5 })] });
  server.handle('PUT /workflow-templates/:id', new ErrorResponse(409, 'workflow_template_changed'));
  await pressButton('Save draft');
  await screen.findByText(/^Another admin has changed/);

  await pressButton('Save draft');

  await waitFor(() =>
    expect(server.getRequests('PUT /workflow-templates/:id').map(({ body }) => body)).toMatchObject([
      { revision: 1 },
      { revision: 5, name: 'Oil and filter check' },
    ]),
  );
});

test("after another admin's deletion, the edit is kept and a second save creates a template", async () => {
  await renderEditor();
  await renameTemplate('Oil and filter check');
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [] });
  server.handle('PUT /workflow-templates/:id', new ErrorResponse(404, 'not_found'));
  server.handle('POST /ecosystems/:id/workflow-templates', createTemplate());
  await pressButton('Save draft');
  await screen.findByText(/^Another admin has deleted/);

  await pressButton('Save draft');

  await waitFor(() =>
    expect(server.getRequests('POST /ecosystems/:id/workflow-templates')).toMatchObject([
      { body: { name: 'Oil and filter check' } },
    ]),
  );
});

test('a deleted template without edits says that it was deleted', async () => {
  server.handle('GET /ecosystems/:id/workflow-templates', { items: [] });

  await renderScreen('WorkflowTemplate', { templateId: createTemplate().id }, { role: 'admin' });

  expect(await screen.findByText('This template was deleted')).toBeOnTheScreen();
});

test('the preview shows the range as the worker sees it', async () => {
  await renderEditor();

  await pressButton('Preview');

  expect(await screen.findByText('Normal range: 0 to 10 bar')).toBeOnTheScreen();
});
