import { screen } from '@testing-library/react-native';

import { pressButton } from '../screenSteps';
import { createMember, ErrorResponse, renderScreen, server } from '../support';
import { serveRun } from './runSteps';

async function renderReassignScreen() {
  const runServer = serveRun({ assigneeId: 'j.weber', assigneeName: 'Jonas Weber' });
  server.handle('GET /ecosystems/:id/members', {
    items: [
      createMember({ userId: 'j.weber', displayName: 'Jonas Weber' }),
      createMember({ userId: 't.herrera', displayName: 'Tomás Herrera' }),
    ],
  });
  await renderScreen('Run', { runId: 'run-1' }, { role: 'supervisor' });
  await pressButton('Reassign');
  await screen.findByRole('button', { name: /Tomás Herrera/ });
  return runServer;
}

async function confirmReassignment() {
  await pressButton(/Tomás Herrera/);
  await screen.findByText('Reassign to Tomás Herrera?');
  await pressButton('Reassign');
}

test('a reassigned run shows its new assignee', async () => {
  const { updateRun } = await renderReassignScreen();
  server.handle('POST /runs/:id/reassign', ({ body }) =>
    updateRun({ ...body, assigneeName: 'Tomás Herrera' }),
  );

  await confirmReassignment();

  await screen.findByText('Assignee');
  expect(screen.getByText('Tomás Herrera')).toBeOnTheScreen();
  expect(server.getRequests('POST /runs/:id/reassign')).toMatchObject([
    { body: { assigneeId: 't.herrera' } },
  ]);
});

test('the current assignee is not offered for reassignment', async () => {
  await renderReassignScreen();

  expect(screen.queryByRole('button', { name: /Jonas Weber/ })).toBeNull();
});

test('a refused reassignment names its cause', async () => {
  await renderReassignScreen();
  server.handle('POST /runs/:id/reassign', new ErrorResponse(409, 'run_completed'));

  await confirmReassignment();

  expect(await screen.findByText('This task is already completed.')).toBeOnTheScreen();
});

test("a supervisor views and cancels another member's run without starting it", async () => {
  const { updateRun } = serveRun({ state: 'assigned', assigneeId: 'j.weber' });
  server.handle('POST /runs/:id/cancel', () => updateRun({ state: 'cancelled' }));
  await renderScreen('Run', { runId: 'run-1' }, { role: 'supervisor' });

  await pressButton('Cancel task');
  await screen.findByText('Cancel this task?');
  await pressButton('Cancel task');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(server.getRequests('POST /runs/:id/start')).toEqual([]);
});
