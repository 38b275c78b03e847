import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../src/api/client';
import { getSession } from '../../src/stores/sessionStore';
import { getUserStorageKey } from '../../src/stores/userStorageKey';
import { signOut } from '../../src/sync/sessionLifecycle';
import { signIn } from '../entry/signInSteps';
import {
  changeAppState,
  createUser,
  ErrorResponse,
  goOffline,
  launchApp,
  renderApp,
  restartApp,
  server,
  services,
  TOKEN,
} from '../support';

async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queryCache/'));
}

async function renderAppWithStoredCache() {
  await renderApp();
  await waitFor(async () => expect(await getCacheKeys()).not.toEqual([]));
}

function getRevokedTokens() {
  return server.getRequests('POST /auth/logout').map(({ headers }) => headers.authorization);
}

test('after a restart without a connection the Inbox shows from the cache', async () => {
  await renderApp();
  await goOffline();

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Line 3' })).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
});

test('the next person on the phone sees nothing of the previous one', async () => {
  await renderAppWithStoredCache();
  await act(signOut);
  server.handle('POST /auth/login', { token: 'token-2', user: createUser({ id: 'j.weber' }) });
  server.handle('GET /ecosystems', () => new Promise(() => {}));

  await signIn({ userId: 'j.weber' });

  expect(await screen.findByRole('heading', { name: 'Ecosystems' })).toBeOnTheScreen();
  expect(screen.queryByText('Line 3')).toBeNull();
});

test('signing out revokes the token', async () => {
  await renderApp();

  await act(signOut);

  await waitFor(() => expect(getRevokedTokens()).toEqual([`Bearer ${TOKEN}`]));
  expect(await services.tokenStorage.getItem('sessionToken')).toBeNull();
});

test('signing out offline clears the cache at once and keeps unsent work', async () => {
  await renderAppWithStoredCache();
  const unsentWorkKey = getUserStorageKey(getSession()!, 'unsentWork');
  await AsyncStorage.setItem(unsentWorkKey, 'two messages');
  await goOffline();

  await act(signOut);

  expect(await getCacheKeys()).toEqual([]);
  expect(await AsyncStorage.getItem(unsentWorkKey)).toBe('two messages');
});

test('a sign-out made offline is revoked once the server is back, even after a restart', async () => {
  await renderApp();
  await goOffline();
  await act(signOut);

  server.goOnline();
  await restartApp();

  await waitFor(() => expect(getRevokedTokens()).toContain(`Bearer ${TOKEN}`));
  await waitFor(async () => expect(await services.tokenStorage.getItem('pendingRevocations')).toBe('[]'));
});

test('secure storage that throws once signs nobody out', async () => {
  await renderApp();
  const readItem = services.tokenStorage.getItem.getMockImplementation()!;
  let failureCount = 0;
  services.tokenStorage.getItem.mockImplementation(async (key) => {
    if (key === 'sessionToken' && failureCount++ === 0) throw new Error('User interaction is not allowed');
    return readItem(key);
  });

  await restartApp();

  expect(await screen.findByRole('heading', { name: 'Line 3' })).toBeOnTheScreen();
});

test('a token that outlived a reinstall is deleted and signs nobody in', async () => {
  await services.tokenStorage.setItem('sessionToken', TOKEN);

  await launchApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await services.tokenStorage.getItem('sessionToken')).toBeNull();
});

test('a request that receives a 401 fails like a network error, so a queue keeps its item', async () => {
  await renderApp();
  server.handle('GET /me', new ErrorResponse(401, 'unauthorized'));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('a changed display name is picked up on return to the foreground', async () => {
  await renderApp();
  server.handle('GET /me', createUser({ displayName: 'Maya Brandt' }));

  await changeAppState('active');

  await waitFor(() => expect(getSession()?.user.displayName).toBe('Maya Brandt'));
});
