import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '../../src/sync/sessionLifecycle';
import { changeAppState, goOffline, renderApp, renderInboxTab, server, services } from '../support';

const DENIED = { isGranted: false, canAskAgain: false };
const DENIED_BANNER = 'Notifications are off. You will miss alarms while the app is closed.';

const getRegisteredTokens = () => server.getRequests('PUT /me/device').map(({ body }) => body.pushToken);

beforeEach(() => {
  server.handle('PUT /me/device');
  server.handle('DELETE /me/device');
  server.handle('GET /push/status', { platforms: ['android'] });
});

test('the native token is registered after sign-in', async () => {
  await renderApp();

  await waitFor(() =>
    expect(server.getRequests('PUT /me/device')[0]?.body).toEqual({
      pushToken: 'push-token-1',
      platform: 'android',
    }),
  );
});

test('a rotated token is registered', async () => {
  await renderApp();

  services.push.emitToken('push-token-2');

  await waitFor(() => expect(getRegisteredTokens()).toContain('push-token-2'));
});

test('the channels exist before permission is requested', async () => {
  services.push.getPermission.mockResolvedValue({ isGranted: false, canAskAgain: true });

  await renderApp();

  await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalled());
  expect(services.push.createChannels.mock.invocationCallOrder[0]).toBeLessThan(
    services.push.requestPermission.mock.invocationCallOrder[0],
  );
});

test('denied permission shows a banner on the Alarms tab that leads to Settings', async () => {
  services.push.getPermission.mockResolvedValue(DENIED);
  await renderInboxTab('Alarms');
  await screen.findByText(DENIED_BANNER);

  fireEvent.press(screen.getByText('Turn on'));

  expect(services.systemSettings.open).toHaveBeenCalled();
});

test('denied permission removes the token from the server', async () => {
  services.push.getPermission.mockResolvedValue(DENIED);

  await renderApp();

  await waitFor(() => expect(server.getRequests('DELETE /me/device')).not.toEqual([]));
});

test('the banner disappears when the user returns with permission', async () => {
  services.push.getPermission.mockResolvedValue(DENIED);
  await renderInboxTab('Alarms');
  await screen.findByText(DENIED_BANNER);

  await changeAppState('background');
  services.push.getPermission.mockResolvedValue({ isGranted: true, canAskAgain: false });
  await changeAppState('active');

  await waitFor(() => expect(screen.queryByText(DENIED_BANNER)).toBeNull());
});

test('a server without push says that alarms arrive only while the app is open', async () => {
  server.handle('GET /push/status', { platforms: ['ios'] });

  await renderInboxTab('Alarms');

  expect(await screen.findByText(/Alarms arrive only while the app is open/)).toBeOnTheScreen();
});

test('a phone that cannot get a token says so', async () => {
  services.push.getToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await renderInboxTab('Alarms');

  expect(await screen.findByText(/could not sign up for notifications/)).toBeOnTheScreen();
});

test('an offline sign-out clears notifications and invalidates the token at the provider', async () => {
  await renderApp();
  await goOffline();

  await act(signOut);

  expect(services.push.dismissAll).toHaveBeenCalled();
  expect(services.push.unregister).toHaveBeenCalled();
});
