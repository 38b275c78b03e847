import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { queryClient } from '../../src/api/queryClient';
import { navigationRef } from '../../src/navigation/navigationRef';
import { readStoredData } from '../storedData';
import { changeAppState, ErrorResponse, openScreen, renderScreen, server } from '../support';
import { createBot, SECRET } from './botFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const newBot = createBot({ isOnline: false, lastSeenAt: null });

async function submitName(name: string) {
  await renderScreen('Bots', undefined, { role: 'admin' });
  await openScreen('RegisterBot');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Register' }));
}

async function registerBot() {
  server.handle('POST /ecosystems/:id/bots', { bot: newBot, secret: SECRET });
  await submitName(' Press-07 ');
  await screen.findByText(SECRET);
}

test('a blank name is refused before any request', async () => {
  await submitName('  ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(server.getRequests('POST /ecosystems/:id/bots')).toEqual([]);
});

test('a taken name is reported and stays in the field', async () => {
  server.handle('POST /ecosystems/:id/bots', new ErrorResponse(409, 'bot_name_taken'));

  await submitName('Press-07');

  expect(await screen.findByText('Another bot already has this name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Press-07');
});

test('the secret enters no cache, no navigation state and no storage', async () => {
  await registerBot();

  await changeAppState('background');
  await waitFor(async () => expect(await readStoredData()).toContain('Press-07'));

  const cacheEntries = [...queryClient.getQueryCache().getAll(), ...queryClient.getMutationCache().getAll()];
  expect(JSON.stringify(cacheEntries.map(({ state }) => state))).not.toContain(SECRET);
  expect(JSON.stringify(navigationRef.getRootState())).not.toContain(SECRET);
  expect(await readStoredData()).not.toContain(SECRET);
});

test('the test request holds the server address and the secret', async () => {
  await registerBot();

  await act(async () => fireEvent.press(screen.getByText('Copy a test request')));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    `curl "${server.origin}/bot/me" -H "Authorization: Bearer ${SECRET}"`,
  );
});

test('the first contact is confirmed live', async () => {
  await registerBot();

  server.emit('bot:status', createBot({ revision: 2 }));

  expect(await screen.findByText('Press-07 made its first contact.')).toBeOnTheScreen();
});

test('going back asks first and keeps the secret', async () => {
  await registerBot();

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Leave without the secret?')).toBeOnTheScreen();
  expect(screen.getByText(SECRET, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('confirming that the secret is saved returns to the list, which has the new bot', async () => {
  await registerBot();

  fireEvent.press(screen.getByRole('button', { name: 'I have saved the secret' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Bots'));
  expect(await screen.findByText('New')).toBeOnTheScreen();
});
