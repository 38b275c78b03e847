import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBotDiagnosticsQuery } from '../../src/api/bots';
import { queryClient } from '../../src/api/queryClient';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createConversation } from '../conversations/conversationFactories';
import { EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { pressText } from '../screenSteps';
import { ErrorResponse, renderScreen, server } from '../support';
import { createBot, createBotActivity, createBotDiagnostics, SECRET } from './botFactories';

const refusedActivity = createBotActivity({
  id: 'refused',
  kind: 'refused',
  refusal: {
    reason: 'parameter_not_numeric',
    parameter: 'value',
    route: 'POST /bot/alarms',
    message: 'value: expected number (value: "hot")',
  },
});

async function renderBotDetail(diagnostics: object = createBotDiagnostics()) {
  server.handle('GET /ecosystems/:id/bots', { items: [createBot()] });
  server.handle('GET /bots/:id/diagnostics', diagnostics);
  await renderScreen('BotDetail', { botId: 'bot-1' }, { role: 'admin' });
}

test('newer successes do not hide the reason for a refusal', async () => {
  const successes = ['a', 'b', 'c'].map((id) =>
    createBotActivity({ id, kind: 'readings_sent', subject: id }),
  );

  await renderBotDetail(createBotDiagnostics({ activities: [...successes, refusedActivity] }));

  expect(await screen.findByText('“value” must be a number')).toBeOnTheScreen();
});

test('a bot leads to the card templates, where its limits are set', async () => {
  server.handle('GET /ecosystems/:id/card-templates', { items: [] });
  await renderBotDetail();

  await pressText('Add a card with limits');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('CardTemplates'));
});

test('the activity sheet shows the error that the bot received', async () => {
  await renderBotDetail(createBotDiagnostics({ activities: [refusedActivity] }));

  await pressText('Recent activity');

  expect(await screen.findByText(/POST \/bot\/alarms.*value: "hot"/s)).toBeOnTheScreen();
});

test('activity that failed to load can be loaded again', async () => {
  await renderBotDetail(new ErrorResponse(409, 'conflict'));
  await screen.findByText(/Could not load the activity/);
  server.handle('GET /bots/:id/diagnostics', createBotDiagnostics({ activities: [createBotActivity()] }));

  await pressText('Try again');

  expect(await screen.findByText('Came online')).toBeOnTheScreen();
});

test('a load failure stays on screen while the next request is pending', async () => {
  await renderBotDetail(new ErrorResponse(409, 'conflict'));
  await screen.findByText(/Could not load the activity/);
  const { queryKey } = getBotDiagnosticsQuery('bot-1');
  server.handle('GET /bots/:id/diagnostics', () => new Promise(() => {}));
  const requestCount = server.getRequests('GET /bots/:id/diagnostics').length;

  void queryClient.refetchQueries({ queryKey });

  await waitFor(() => expect(server.getRequests('GET /bots/:id/diagnostics')).toHaveLength(requestCount + 1));
  expect(screen.getByText(/Could not load the activity/)).toBeOnTheScreen();
});

test.each([
  ['chat', 'Chat'],
  ['topic', 'Topic'],
])('a %s of the bot opens from its list of chats', async (kind, routeName) => {
  const conversation = createConversation({ id: 'conversation-2', kind, title: 'Night shift' });
  server.handle('GET /ecosystems/:id/conversations', { items: [conversation] });
  server.handle('GET /conversations/:id/messages', EMPTY_MESSAGE_PAGE);
  await renderBotDetail(createBotDiagnostics({ conversations: [conversation] }));
  fireEvent.press(await screen.findByRole('button', { name: /^Chats/, disabled: false }));

  fireEvent.press(await screen.findByRole('button', { name: 'Night shift' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { conversationId: 'conversation-2' },
  });
});

test('an edited name shows after saving', async () => {
  server.handle('PATCH /bots/:id', ({ body }) => createBot({ ...body, revision: 2 }));
  await renderBotDetail();
  fireEvent.press(await screen.findByRole('button', { name: 'Edit bot' }));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Press-08 ');
  await pressText('Save');

  expect(await screen.findByText('Press-08')).toBeOnTheScreen();
});

test('the heartbeat timeout is saved in seconds', async () => {
  server.handle('PATCH /bots/:id', ({ body }) => createBot({ ...body, revision: 2 }));
  await renderBotDetail();
  await pressText('Alarm if silent for');

  await pressText('5 min');

  await waitFor(() =>
    expect(server.getRequests('PATCH /bots/:id')).toMatchObject([{ body: { heartbeatTimeoutSeconds: 300 } }]),
  );
});

test('a heartbeat timeout that was not saved is reported', async () => {
  server.handle('PATCH /bots/:id', new ErrorResponse(409, 'bot_revoked'));
  await renderBotDetail();
  await pressText('Alarm if silent for');

  await pressText('5 min');

  expect(await screen.findByText('This bot has been revoked.')).toBeOnTheScreen();
});

test('replacing the secret keeps the old one for 24 hours unless told otherwise', async () => {
  server.handle('POST /bots/:id/rotate-secret', { bot: createBot(), secret: SECRET });
  await renderBotDetail();
  await pressText('Replace secret');

  await pressText('Create new secret');

  expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  expect(server.getRequests('POST /bots/:id/rotate-secret')).toMatchObject([
    { body: { gracePeriodHours: 24 } },
  ]);
});

test('a revoked bot offers no further changes', async () => {
  server.handle('POST /bots/:id/revoke', createBot({ status: 'revoked', isOnline: false, revision: 2 }));
  await renderBotDetail();
  await pressText('Revoke bot');

  await pressText('Revoke permanently');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Replace secret|Edit bot|Alarm if silent/ })).toBeNull();
});
