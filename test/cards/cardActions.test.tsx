import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getServerNow, recordServerTime } from '../../src/api/serverClock';
import { clearActionAttempts } from '../../src/stores/actionAttemptsStore';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { settleActionAttempts } from '../../src/sync/cardActions';
import { pressButton } from '../screenSteps';
import { DROP_RESPONSE, ErrorResponse, goOffline, goOnline, server } from '../support';
import { createActionDefinition, createCardAction } from './cardFactories';
import { renderCardDetail } from './renderCardDetail';

const POST_ACTION = 'POST /cards/:id/actions';
const RESET = createActionDefinition();
const SET_SPEED = createActionDefinition({
  id: 'speed',
  label: 'Set speed',
  input: { type: 'number', min: 10, max: 60, unit: 'strokes/min' },
});

beforeEach(() => clearActionAttempts());

function acceptActions(overrides = {}) {
  server.handle(POST_ACTION, ({ body }) => createCardAction({ ...body, ...overrides }));
}

async function findNotice(text: RegExp) {
  return within(await screen.findByTestId('action-notices')).findByText(text);
}

async function settleAttemptsAfterDeadline() {
  recordServerTime(Date.now() + 16_000, 0);
  await act(settleActionAttempts);
}

test('a double tap sends one request, with the action ID', async () => {
  acceptActions();
  await renderCardDetail({ actions: [RESET] });
  const button = screen.getByRole('button', { name: 'Reset counter' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await findNotice(/Lena Brandt/);
  expect(server.getRequests(POST_ACTION)).toMatchObject([{ body: { actionId: 'reset', input: null } }]);
});

test('an action expires 15 s after its tap', async () => {
  acceptActions();
  await renderCardDetail({ actions: [RESET] });
  const button = screen.getByRole('button', { name: 'Reset counter' });

  const beforeTapMs = getServerNow();
  fireEvent.press(button);
  const afterTapMs = getServerNow();

  await findNotice(/Lena Brandt/);
  const expiresAtMs = Date.parse(server.getRequests(POST_ACTION)[0].body.expiresAt);
  expect(expiresAtMs).toBeGreaterThanOrEqual(beforeTapMs + 15_000);
  expect(expiresAtMs).toBeLessThanOrEqual(afterTapMs + 15_000);
});

test("a colleague's action keeps the button busy until its result arrives", async () => {
  await renderCardDetail({ actions: [RESET] });

  server.emit('cardaction:status', createCardAction());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Reset counter' })).toBeBusy());

  server.emit('cardaction:status', createCardAction({ status: 'done', revision: 2 }));
  await findNotice(/^Done$/);
  expect(screen.getByRole('button', { name: 'Reset counter' })).not.toBeBusy();
});

test('a delivered action without an answer may have run', async () => {
  await renderCardDetail({ actions: [RESET] });

  server.emit(
    'cardaction:status',
    createCardAction({ status: 'failed', failureReason: 'timeout', wasDelivered: true }),
  );

  expect(await findNotice(/^Bot did not respond$/)).toBeOnTheScreen();
  expect(await findNotice(/It may have run – check the machine/)).toBeOnTheScreen();
});

test('a late answer is shown once, and the action stays failed', async () => {
  await renderCardDetail({ actions: [RESET] });
  const timedOut = createCardAction({ status: 'failed', failureReason: 'timeout', wasDelivered: true });
  const answered = {
    ...timedOut,
    revision: 2,
    reply: { status: 'done', body: 'Counter is 0.', isLate: true },
  };

  for (const action of [timedOut, answered, answered]) server.emit('cardaction:status', action);

  expect(await findNotice(/^Reported done later: Counter is 0\.$/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('recent-actions')).getAllByText('Bot did not respond')).toHaveLength(1);
});

test('an action that is tapped offline is not sent, not even after reconnecting', async () => {
  acceptActions();
  await renderCardDetail({ actions: [RESET] });
  await goOffline();

  await pressButton('Reset counter');
  await goOnline();

  expect(await findNotice(/^Not sent$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(server.getRequests(POST_ACTION)).toEqual([]);
});

test('an action that is tapped while reconnecting is not sent', async () => {
  await renderCardDetail({ actions: [RESET] });
  act(() => useConnectionStore.setState({ status: 'reconnecting', isLive: false }));

  await pressButton('Reset counter');

  expect(await findNotice(/^Not sent$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(server.getRequests(POST_ACTION)).toEqual([]);
});

test('a later tap that is not sent keeps the record of an action that may have run', async () => {
  server.handle(POST_ACTION, DROP_RESPONSE);
  await renderCardDetail({ actions: [RESET] });
  await pressButton('Reset counter');
  await findNotice(/It may have run/);
  await goOffline();
  recordServerTime(Date.now() + 16_000, 0);

  await pressButton('Reset counter');

  await findNotice(/^Not sent$/);
  expect(within(screen.getByTestId('recent-actions')).getByText(/It may have run/)).toBeOnTheScreen();
});

test('an action whose response was lost may have run, until its clientId finds the result', async () => {
  server.handle(POST_ACTION, DROP_RESPONSE);
  await renderCardDetail({ actions: [RESET] });
  await pressButton('Reset counter');
  await findNotice(/It may have run/);

  acceptActions({ status: 'done' });
  await settleAttemptsAfterDeadline();

  const [firstRequest, secondRequest] = server.getRequests(POST_ACTION);
  expect(await findNotice(/^Done$/)).toBeOnTheScreen();
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a lost action that the server never received becomes "Not sent"', async () => {
  server.handle(POST_ACTION, DROP_RESPONSE);
  await renderCardDetail({ actions: [RESET] });
  await pressButton('Reset counter');
  await findNotice(/It may have run/);

  server.handle(POST_ACTION, new ErrorResponse(409, 'command_expired'));
  await settleAttemptsAfterDeadline();

  expect(await findNotice(/^Not sent$/)).toBeOnTheScreen();
});

test('a number outside the range is refused beside the field', async () => {
  await renderCardDetail({ actions: [SET_SPEED] });
  await pressButton('Set speed');

  fireEvent.changeText(await screen.findByDisplayValue(''), '61');
  await pressButton('Send to Press-07');

  expect(await screen.findByText('Enter a number from 10 to 60')).toBeOnTheScreen();
  expect(server.getRequests(POST_ACTION)).toEqual([]);
});

test('an action that asks first is sent only after the confirmation', async () => {
  acceptActions();
  await renderCardDetail({ actions: [{ ...RESET, requiresConfirmation: true }] });

  await pressButton('Reset counter');
  await screen.findByText('Press-07 will do this straight away.');
  expect(server.getRequests(POST_ACTION)).toEqual([]);

  await pressButton('Send to Press-07');
  await waitFor(() => expect(server.getRequests(POST_ACTION)).toHaveLength(1));
});

test.each([
  ['the role is too low', { actions: [{ ...RESET, minRole: 'supervisor' }] }, /Your role does not allow/],
  ['the user is not in its chat', { actions: [RESET], canRunActions: false }, /Only the people in this card/],
  ['the bot is revoked', { actions: [RESET], isReadOnly: true }, /Press-07 was revoked/],
])('an action is replaced by an explanation when %s', async (_title, card, explanation) => {
  await renderCardDetail(card);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reset counter' })).toBeNull();
});
