import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { enterText, pressButton } from '../screenSteps';
import { ErrorResponse, renderScreen, server } from '../support';
import { createCardTemplate, createField } from './cardFactories';

const LIST_TEMPLATES = 'GET /ecosystems/:id/card-templates';
const UPDATE_TEMPLATE = 'PUT /card-templates/:id';

async function openEditor(template = createCardTemplate()) {
  server.handle(LIST_TEMPLATES, { items: [template] });
  server.handle(UPDATE_TEMPLATE, ({ body }) => ({ ...template, ...body, revision: body.revision + 1 }));
  await renderScreen('CardTemplate', { templateId: template.id }, { role: 'admin' });
  await pressButton('Edit template');
}

async function saveTemplate(requestCount = 1) {
  await pressButton('Save');
  await waitFor(() => expect(server.getRequests(UPDATE_TEMPLATE)).toHaveLength(requestCount));
  return server.getRequests(UPDATE_TEMPLATE)[requestCount - 1].body;
}

test('a new field shows in the preview and is saved with a key from its label', async () => {
  await openEditor();

  await pressButton('New field');
  await enterText('Label', 'Öldruck (Rücklauf)');
  await pressButton('Add field');

  await within(screen.getByTestId('template-preview')).findByText('Öldruck (Rücklauf)');
  expect((await saveTemplate()).fields).toMatchObject([{ key: 'oil' }, { key: 'oldruck_rucklauf' }]);
});

test('a limit takes numbers with a decimal comma', async () => {
  await openEditor();

  await pressButton(/^Oil temperature/);
  await pressButton('New limit');
  await enterText('Limit', '80,5');
  await pressButton('Add limit');
  await screen.findByText('Above 80.5 °C');
  await pressButton('Done');
  await screen.findByText(/1 limit/);

  expect((await saveTemplate()).fields[0].alarmRules).toMatchObject([
    { direction: 'above', threshold: 80.5, severity: 'warning', deadband: 0, delaySeconds: 0 },
  ]);
});

test('a key that another field has is refused beside its input', async () => {
  await openEditor();

  await pressButton('New field');
  await enterText('Label', 'Pressure');
  await enterText('Name in requests', 'oil');
  await pressButton('Add field');

  expect(await screen.findByText('This name is in use already.')).toBeOnTheScreen();
});

test('an action with a choice takes one option per line', async () => {
  await openEditor();

  fireEvent.press(await screen.findByText('Actions · 0'));
  await pressButton('New action');
  await enterText('Button text', 'Set mode');
  fireEvent.press(screen.getByText('Choice'));
  await enterText('Options', ' Automatic \n\nSet-up\nAutomatic');
  await pressButton('Add action');
  await screen.findByText('Actions · 1');

  expect((await saveTemplate()).actions).toMatchObject([
    { id: 'set_mode', command: 'set_mode', input: { type: 'choice', options: ['Automatic', 'Set-up'] } },
  ]);
});

test('a field can be moved without dragging', async () => {
  await openEditor(
    createCardTemplate({ fields: [createField(), createField({ key: 'flow', label: 'Flow' })] }),
  );

  await pressButton(/^(?!Flow).*Flow/);
  await pressButton('Move up');

  expect((await saveTemplate()).fields).toMatchObject([{ key: 'flow' }, { key: 'oil' }]);
});

test("another admin's change is reported, and the draft can then replace it", async () => {
  await openEditor();
  await enterText('Card title', 'Mine');
  server.handle(LIST_TEMPLATES, { items: [createCardTemplate({ name: 'Theirs', revision: 2 })] });
  server.handle(UPDATE_TEMPLATE, new ErrorResponse(409, 'card_template_changed'));

  await saveTemplate();
  await screen.findByText(/Another admin has changed this template/);

  expect(await saveTemplate(2)).toMatchObject({ name: 'Mine', revision: 2 });
});

test("another admin's deletion is reported, and the draft is then saved as a new template", async () => {
  await openEditor();
  await enterText('Card title', 'Mine');
  server.handle(LIST_TEMPLATES, { items: [] });
  server.handle(UPDATE_TEMPLATE, new ErrorResponse(404, 'not_found'));
  server.handle('POST /ecosystems/:id/card-templates', ({ body }) =>
    createCardTemplate({ ...body, id: 'new' }),
  );
  await saveTemplate();
  await screen.findByText(/^Another admin has deleted this template/);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit template' })).toBeOnTheScreen();
  expect(server.getRequests('POST /ecosystems/:id/card-templates')).toMatchObject([
    { body: { name: 'Mine' } },
  ]);
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await enterText('Card title', 'Mine');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});

test('a deleted template leaves the list', async () => {
  server.handle(LIST_TEMPLATES, { items: [createCardTemplate()] });
  server.handle('DELETE /card-templates/:id', () => server.handle(LIST_TEMPLATES, { items: [] }));
  await renderScreen('CardTemplates', undefined, { role: 'admin' });
  await pressButton(/Hydraulic unit/);

  await pressButton('Delete template');
  fireEvent.press(await screen.findByText('Delete template'));

  expect(await screen.findByText('No card templates yet')).toBeOnTheScreen();
});
