import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MessageCommand } from '../../src/api/messages';
import { createBot } from '../bots/botFactories';
import { DROP_RESPONSE, ErrorResponse, goOffline, goOnline, server } from '../support';
import { getPostedRequests, renderChat, sendText, typeText } from './chatSteps';
import { createCommand, createMessage, FROM_USER } from './messageFactories';

const bots = [
  createBot({
    commands: [{ name: 'status', description: 'Live readings', usage: null, minRole: 'operator' }],
  }),
];
/** The app measures the server's clock through requests, whose round trips limit the precision. */
const CLOCK_TOLERANCE_MS = 3_000;
const TIMED_OUT = { status: 'failed', failureReason: 'timeout' } as const;

function createCommandMessage(...commands: Partial<MessageCommand>[]) {
  return createMessage(1, { ...FROM_USER, body: '/speed 30', commands: commands.map(createCommand) });
}

function advanceClock(durationMs: number) {
  const readClock = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + durationMs);
}

afterEach(() => jest.isMockFunction(Date.now) && jest.mocked(Date.now).mockRestore());

test('a suggestion fills the field', async () => {
  await renderChat({ bots });

  typeText('/');
  fireEvent.press(screen.getByText('Live readings'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('/status ');
});

test('a command in a chat without a bot cannot be sent', async () => {
  await renderChat();

  typeText('/status');

  expect(screen.getByText('No bot in this chat')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the header follows whether the bot is online', async () => {
  await renderChat({ bots });

  server.emit('bot:status', createBot({ isOnline: false, revision: 2 }));

  expect(await screen.findByText('3 people · 1 bot offline')).toBeOnTheScreen();
});

test('a command waits until the bot has answered', async () => {
  await renderChat({ bots, messages: [createCommandMessage({})] });
  await screen.findByText('Waiting for Press-07');

  server.emit('message:update', { ...createCommandMessage({ status: 'done' }), revision: 2 });

  expect(await screen.findByLabelText('Done')).toBeOnTheScreen();
});

test.each([
  [{ ...TIMED_OUT, wasDelivered: false }, 'Bot did not respond. Try again'],
  [
    { ...TIMED_OUT, wasDelivered: true },
    'Bot did not respond. It may have run – check the machine. Try again',
  ],
  [{ status: 'failed', failureReason: 'bot_error' } as const, 'Bot reported an error. Try again'],
])('a command that ended as %j says so', async (command, expectedName) => {
  await renderChat({ bots, messages: [createCommandMessage(command)] });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('"Try again" repeats a command only for the bot that did not respond', async () => {
  const oven = { ...TIMED_OUT, id: 'command-2', botName: 'Oven 2' };
  await renderChat({ bots, messages: [createCommandMessage({ status: 'done' }, oven)] });

  fireEvent.press(await screen.findByRole('button', { name: /Oven 2: Bot did not respond/ }));

  await waitFor(() => expect(getPostedRequests()).toMatchObject([{ body: '/speed@Oven 2 30' }]));
});

test('a command expires 15 s after the tap in server time, when the phone is 10 minutes slow', async () => {
  server.state.clockOffsetMs = 600_000;
  await renderChat({ bots });
  const beforeTapMs = Date.now();

  await sendText('/status');

  await waitFor(() => expect(getPostedRequests()).toHaveLength(1));
  const tappedAtMs = Date.parse(getPostedRequests()[0].expiresAt) - 15_000 - server.state.clockOffsetMs;
  expect(tappedAtMs).toBeGreaterThan(beforeTapMs - CLOCK_TOLERANCE_MS);
  expect(tappedAtMs).toBeLessThan(Date.now() + CLOCK_TOLERANCE_MS);
});

test('a command that stayed offline past its deadline is "Not sent" and never leaves the phone', async () => {
  await renderChat({ bots });
  await goOffline();
  await sendText('@Press-07 stop');
  await screen.findByText('pending');

  advanceClock(15_000 + CLOCK_TOLERANCE_MS);
  await goOnline();

  expect(await screen.findByRole('button', { name: 'Not sent. Try again' })).toBeOnTheScreen();
  expect(getPostedRequests()).toEqual([]);
});

test('a command behind a pending message becomes "Not sent" at its deadline, while still offline', async () => {
  await renderChat({ bots });
  await goOffline();
  await sendText('Feed stopped');
  await sendText('/status');
  await waitFor(() => expect(screen.getAllByText('pending')).toHaveLength(2));

  advanceClock(15_000 + CLOCK_TOLERANCE_MS);
  await sendText('Anyone there?');

  expect(await screen.findByRole('button', { name: 'Not sent. Try again' })).toBeOnTheScreen();
});

test('a command whose response was lost may have run, until a request with its clientId is refused', async () => {
  await renderChat({ bots });
  server.handle('POST /messages', DROP_RESPONSE);
  await sendText('/status');
  await screen.findByText('It may have run – check the machine');

  advanceClock(15_000 + CLOCK_TOLERANCE_MS);
  server.handle('POST /messages', new ErrorResponse(409, 'command_expired'));

  await screen.findByText('Not sent');
  const requests = getPostedRequests();
  expect(requests.at(-1)).toMatchObject({
    clientId: requests[0].clientId,
    expiresAt: '1970-01-01T00:00:00.000Z',
  });
});
