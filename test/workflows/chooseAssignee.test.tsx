import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../screenSteps';
import { createMember, renderScreen, server } from '../support';
import { createRun, createTemplate } from './workflowFactories';

const CREATE_ROUTE = 'POST /ecosystems/:id/runs';

async function renderNewRun() {
  server.handle('GET /ecosystems/:id/workflow-templates', {
    items: [createTemplate({ name: 'Quick task', isQuickTask: true })],
  });
  server.handle('GET /ecosystems/:id/members', {
    items: [
      createMember({ role: 'supervisor' }),
      createMember({ userId: 'j.weber', displayName: 'Jonas Weber' }),
    ],
  });
  await renderScreen('NewRun', {}, { role: 'supervisor' });
  await userEvent.paste(await screen.findByLabelText('What needs doing?'), 'Replace the filter');
}

async function chooseAssignee(name: RegExp) {
  await pressButton(/^Assignee,/);
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('the current assignee is preselected', async () => {
  await renderNewRun();

  await pressButton(/^Assignee,/);

  expect(await screen.findByRole('radio', { name: /Maya Okafor/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Jonas Weber/ })).not.toBeChecked();
});

test('choosing a person returns to the form with its input kept', async () => {
  await renderNewRun();

  await chooseAssignee(/Jonas Weber/);

  expect(await screen.findByRole('button', { name: 'Assignee, Jonas Weber' })).toBeOnTheScreen();
  expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue('Replace the filter');
});

test('the run is assigned to the chosen person', async () => {
  server.handle(CREATE_ROUTE, createRun({ assigneeId: 'j.weber', assigneeName: 'Jonas Weber' }));
  await renderNewRun();
  await chooseAssignee(/Jonas Weber/);

  await pressButton('Assign task');

  expect(await screen.findByText('Assigned to Jonas Weber')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { assigneeId: 'j.weber' } }]);
});
