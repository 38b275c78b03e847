import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CREATED_AT, renderScreen, server } from '../support';
import { getSentAnswers, pressButton, renderRun, serveRun, typeReading } from './runSteps';
import { CHECKLIST_STEP, READING_STEP } from './workflowFactories';

const getNextButton = () => screen.getByRole('button', { name: 'Next' });

test("the assignee's first open starts the run", async () => {
  await renderRun({ state: 'assigned' });

  await waitFor(() => expect(server.getRequests('POST /runs/:id/start')).toHaveLength(1));
});

test('a reading outside its range blocks Next until it has a non-blank comment', async () => {
  await renderRun();

  typeReading('12');
  fireEvent.changeText(screen.getByLabelText('Comment (required)'), '  ');
  expect(screen.getByText('Outside the range of 0 to 10 bar')).toBeOnTheScreen();
  expect(getNextButton()).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Comment (required)'), 'Filter clogged');
  expect(getNextButton()).toBeEnabled();
});

test('a reading with a decimal comma is sent as a number and stays as typed', async () => {
  await renderRun();

  typeReading('7,50');

  await screen.findByText('Answers saved');
  expect(getSentAnswers().drop.value).toBe(7.5);
  expect(screen.getByDisplayValue('7,50')).toBeOnTheScreen();
});

test('an ambiguous reading blocks Next', async () => {
  await renderRun();

  typeReading('1,284');

  expect(screen.getByText(/1284/)).toBeOnTheScreen();
  expect(getNextButton()).toBeDisabled();
});

test('a checklist says what is missing, and keeps its ticks after Back', async () => {
  await renderRun({ steps: [CHECKLIST_STEP, READING_STEP] });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fan turns' }));
  expect(screen.getByText('Tick every item to continue')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fins clean' }));

  await pressButton('Next');
  await pressButton('Back');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('a run that is cancelled while it is open shows its record', async () => {
  const { change } = await renderRun();

  server.emit(
    'run:update',
    change({ state: 'cancelled', cancelledAt: CREATED_AT, cancelledByName: 'Lena Brandt' }),
  );

  expect(await screen.findByText(/^Lena Brandt · /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test("a supervisor views and cancels another member's run without starting it", async () => {
  const { change } = serveRun({ state: 'assigned', assigneeId: 'j.weber' });
  server.handle('POST /runs/:id/cancel', () => change({ state: 'cancelled' }));
  await renderScreen('Run', { runId: 'run-1' }, { role: 'supervisor' });

  await pressButton('Cancel task');
  await screen.findByText('Cancel this task?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel task' }).at(-1)!);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(server.getRequests('POST /runs/:id/start')).toEqual([]);
});
