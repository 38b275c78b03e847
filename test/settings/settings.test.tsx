import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSendQueueStore } from '../../src/stores/sendQueueStore';
import { createQueuedMessage } from '../chat/messageFactories';
import { enterText, pressText } from '../screenSteps';
import { CREATED_AT, createUser, ErrorResponse, goOffline, goOnline, renderScreen, server } from '../support';

beforeEach(() => server.handle('PATCH /me', ({ body }) => createUser(body)));

function expectProfileChange(body: object) {
  return waitFor(() => expect(server.getRequests('PATCH /me').at(-1)).toMatchObject({ body }));
}

test('Settings opens without an ecosystem and shows the server version', async () => {
  server.handle('GET /server', { version: '1.4.2' });

  await renderScreen('Settings', undefined, { ecosystems: [] });

  expect(await screen.findByText('1.4.2')).toBeOnTheScreen();
});

test('a changed name is trimmed and saved', async () => {
  await renderScreen('Settings');

  await pressText('Change name');
  await enterText('Display name', ' Maya Vogel ');
  await pressText('Save');

  expect(await screen.findByRole('heading', { name: 'Maya Vogel' })).toBeOnTheScreen();
  await expectProfileChange({ displayName: 'Maya Vogel' });
});

test("a locale on the server that differs from the app's language is replaced", async () => {
  await renderScreen('Settings', undefined, { user: createUser({ locale: 'es' }) });

  await expectProfileChange({ locale: 'en' });
});

test('a language chosen offline applies at once and reaches the server after reconnecting', async () => {
  await renderScreen('Settings');
  await goOffline();

  await pressText('Language');
  await pressText('Deutsch');
  await screen.findByText('Sprache');
  await goOnline();

  await expectProfileChange({ locale: 'de' });
});

test('a wrong current password is shown beside its field and signs nobody out', async () => {
  server.handle('POST /me/password', new ErrorResponse(403, 'password_incorrect'));
  await renderScreen('ChangePassword');

  await enterText('Current password', 'guess');
  await enterText('New password', 'a new password');
  await pressText('Save password');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test.each([
  ['succeeds', undefined],
  ['finds it already signed out', new ErrorResponse(404, 'not_found')],
])('a device leaves the list when its remote sign-out %s', async (_outcome, response) => {
  const session = {
    id: 'other',
    deviceName: 'Zebra TC58',
    createdAt: CREATED_AT,
    lastUsedAt: CREATED_AT,
    isCurrent: false,
  };
  server.handle('GET /me/sessions', {
    items: [{ ...session, id: 'own', deviceName: 'Pixel 9', isCurrent: true }, session],
  });
  server.handle('DELETE /me/sessions/:id', response);
  await renderScreen('Devices');

  fireEvent.press(await screen.findByLabelText('Sign out Zebra TC58'));
  await pressText('Sign out');

  expect(await screen.findByText('You are signed in nowhere else')).toBeOnTheScreen();
});

test('a server admin resets an account by its user ID and gets the code', async () => {
  server.handle('POST /users/:userId/reset-password', ({ params }) => ({
    userId: params.userId,
    displayName: 'Ana Ruiz',
    inviteCode: 'ABCD-EFGH-JKMN',
  }));
  await renderScreen('Settings', undefined, { user: createUser({ isServerAdmin: true }) });

  await pressText('Reset someone’s password');
  await enterText('User ID or e-mail', 'ana+line3@plant.example');
  await pressText('Reset and sign out');

  expect(await screen.findByText('ABCD-EFGH-JKMN')).toBeOnTheScreen();
  expect(screen.getByText('ana+line3@plant.example')).toBeOnTheScreen();
});

test('signing out says that unsent messages and answers are kept', async () => {
  await renderScreen('Settings');

  await pressText('Sign out');

  expect(await screen.findByText(/Unsent messages and answers are kept/)).toBeOnTheScreen();
});

test('signing out does not count a message whose conversation the user has lost', async () => {
  await renderScreen('Settings');
  const messages = [
    createQueuedMessage({ state: 'failed', error: { code: 'not_found', status: 404 } }),
    createQueuedMessage({ state: 'failed', error: { code: 'topic_archived', status: 409 } }),
  ];
  act(() => useSendQueueStore.setState({ messages }));

  await pressText('Sign out');

  expect(await screen.findByText('1 message has not been sent yet.')).toBeOnTheScreen();
});
