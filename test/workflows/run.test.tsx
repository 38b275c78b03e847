import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { listRunDrafts } from '../../src/stores/runDraftStore';
import { createStep } from '../../src/utils/workflows/steps';
import { pressButton } from '../screenSteps';
import { CREATED_AT, ErrorResponse, server } from '../support';
import { finishRun, getSentAnswers, renderRun, typeReading } from './runSteps';
import { CHECKLIST_STEP, READING_STEP } from './workflowFactories';

const getNextButton = () => screen.getByRole('button', { name: 'Next' });

test("the assignee's first open starts the run", async () => {
  await renderRun({ state: 'assigned' });

  await waitFor(() => expect(server.getRequests('POST /runs/:id/start')).toHaveLength(1));
});

test('a run of one instruction finishes without a review', async () => {
  await renderRun({ steps: [createStep('task', 'instruction')] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'I have done this' }));
  await pressButton('Finish');

  await waitFor(() => expect(server.getRequests('POST /runs/:id/complete')).toHaveLength(1));
});

test('Next is in the bar that moves up with the keyboard', async () => {
  await renderRun();

  expect(within(screen.getByTestId('keyboard-sticky-bar')).getByText('Next')).toBeOnTheScreen();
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

test('a partly ticked checklist says what is missing', async () => {
  await renderRun({ steps: [CHECKLIST_STEP, READING_STEP] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Fan turns' }));

  expect(screen.getByText('Tick every item to continue')).toBeOnTheScreen();
});

test('a checklist keeps its ticks after Back', async () => {
  await renderRun({ steps: [CHECKLIST_STEP, READING_STEP] });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fan turns' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fins clean' }));

  await pressButton('Next');
  await pressButton('Back');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('a step that is corrected from the review leads back to the review', async () => {
  await renderRun({ steps: [READING_STEP, { ...READING_STEP, id: 'inlet', label: 'Inlet pressure' }] });
  typeReading('7');
  await pressButton('Next');
  typeReading('3');
  await pressButton('Next');

  await pressButton(/Pressure drop/);
  typeReading('8');
  await pressButton('Back to review');

  expect(screen.getByRole('button', { name: /Pressure drop/ })).toHaveTextContent(/8 bar/);
});

test("a correction postdates the answer it replaces, even if the phone's clock is behind", async () => {
  const drop = {
    stepId: 'drop',
    value: 7,
    comment: null,
    photos: [],
    answeredBy: 'j.weber',
    answeredByName: 'Jonas Weber',
    answeredAt: '2100-01-01T00:00:00.000Z',
  };
  await renderRun({ answers: { drop } });

  typeReading('8');

  await screen.findByText('Answers saved');
  expect(getSentAnswers().drop.answeredAt).toBe('2100-01-01T00:00:00.001Z');
});

test('a finished run whose answer is refused can be corrected', async () => {
  await renderRun();
  server.handle('PATCH /runs/:id', new ErrorResponse(400, 'invalid_input'));
  typeReading('7');
  await finishRun();
  await screen.findByText(/were not accepted/);

  await pressButton(/Pressure drop/);

  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
});

test('a completed run leaves no draft on the phone', async () => {
  await renderRun();
  typeReading('7');

  await finishRun();

  await screen.findByText('Took');
  expect(listRunDrafts()).toEqual([]);
});

test('a run that is cancelled while it is open shows its record', async () => {
  const { updateRun } = await renderRun();

  server.emit(
    'run:update',
    updateRun({ state: 'cancelled', cancelledAt: CREATED_AT, cancelledByName: 'Lena Brandt' }),
  );

  expect(await screen.findByText(/^Lena Brandt · /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('a screen reader announces the label of the next step', async () => {
  await renderRun({ steps: [READING_STEP, CHECKLIST_STEP] });
  typeReading('5');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Next');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Inspect the cooler'));
});
