import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressText } from '../screenSteps';
import { ErrorResponse, renderScreen, server } from '../support';
import { ana, maya, serveMembers } from './memberSteps';

async function renderMembers(options = {}) {
  serveMembers(options);
  await renderScreen('Members', undefined, { role: 'admin' });
}

test('a row shows role, profile and that alarms cannot reach the phone', async () => {
  await renderMembers();

  expect(
    await screen.findByLabelText('Jonas Weber, Operator · Electrician, Not reachable'),
  ).toBeOnTheScreen();
});

test('a server without push is named instead of every member', async () => {
  await renderMembers({ platforms: [] });

  expect(await screen.findByText(/^This server sends no notifications/)).toBeOnTheScreen();
  expect(screen.queryByText('Not reachable')).toBeNull();
});

test('a failed status request is stated, so that nobody appears reachable', async () => {
  serveMembers();
  server.handle('GET /ecosystems/:id/member-statuses', new ErrorResponse(400, 'invalid_input'));

  await renderScreen('Members', undefined, { role: 'admin' });

  expect(await screen.findByText('Could not check who is reachable.')).toBeOnTheScreen();
});

test('the search ignores case and accents', async () => {
  await renderMembers();

  await enterText('Search members', ' RUIZ ');

  await waitFor(() => expect(screen.queryByText('Jonas Weber')).toBeNull());
  expect(screen.getByText('Ana Ruíz')).toBeOnTheScreen();
});

test('a filter narrows the list to the members whom alarms cannot reach', async () => {
  await renderMembers();

  await pressText('Not reachable · 1');

  await waitFor(() => expect(screen.queryByText('Ana Ruíz')).toBeNull());
  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
});

test("a member's changed name appears without a refresh", async () => {
  await renderMembers();
  await screen.findByText('Ana Ruíz');

  server.emit('membership:update', { ...ana, displayName: 'Ana Vogel', isRemoved: false });

  expect(await screen.findByText('Ana Vogel')).toBeOnTheScreen();
});

test('an admin who is demoted loses the open screen', async () => {
  await renderMembers();
  server.handle('GET /ecosystems', () => new Promise(() => {}));

  server.emit('membership:update', { ...maya, role: 'operator', isRemoved: false });

  expect(await screen.findByText('No permission')).toBeOnTheScreen();
});
