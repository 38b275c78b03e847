import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline, renderScreen, server } from '../support';
import { createBot } from './botFactories';

async function renderBots(bots, role: 'admin' | 'supervisor' = 'admin') {
  server.handle('GET /ecosystems/:id/bots', { items: bots });
  await renderScreen('Bots', undefined, { role });
}

test('an ecosystem without bots offers to register one', async () => {
  await renderBots([]);

  expect(await screen.findByText('No bots yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register bot' })).toBeOnTheScreen();
});

test('a bot that goes offline is shown as offline', async () => {
  await renderBots([createBot()]);
  await screen.findByText('Online');

  server.emit('bot:status', createBot({ isOnline: false, revision: 2 }));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('no bot is shown as online while the app is offline', async () => {
  await renderBots([createBot()]);
  await screen.findByText('Online');

  await goOffline();

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});

test('bots are sorted by name, with numbers in order and revoked ones last', async () => {
  await renderBots([
    createBot({ id: 'a', name: 'Saw 1', status: 'revoked' }),
    createBot({ id: 'b', name: 'Saw 10' }),
    createBot({ id: 'c', name: 'Saw 2' }),
  ]);

  const names = await screen.findAllByText(/^Saw/);

  expect(names.map((name) => name.props.children)).toEqual(['Saw 2', 'Saw 10', 'Saw 1']);
});

test('a search without a match says so', async () => {
  await renderBots(Array.from({ length: 8 }, (_, index) => createBot({ id: `bot-${index}` })));

  fireEvent.changeText(await screen.findByLabelText('Search bots'), 'oven');

  expect(screen.getByText('No bot matches')).toBeOnTheScreen();
});

test('a supervisor has no permission', async () => {
  await renderBots([createBot()], 'supervisor');

  expect(await screen.findByText('No permission')).toBeOnTheScreen();
});

test('the search ignores accents', async () => {
  const presses = Array.from({ length: 7 }, (_, index) => createBot({ id: `bot-${index}` }));
  await renderBots([...presses, createBot({ id: 'pump', name: 'Ölpumpe' })]);

  fireEvent.changeText(await screen.findByLabelText('Search bots'), 'olp');

  expect(screen.getByText('Ölpumpe')).toBeOnTheScreen();
});
