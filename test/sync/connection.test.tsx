import { screen, waitFor } from '@testing-library/react-native';

import { getServerNow, resetServerClock } from '../../src/api/serverClock';
import { navigateInEcosystem, navigationRef } from '../../src/navigation/navigationRef';
import { useConnectionStore } from '../../src/stores/connectionStore';
import {
  changeAppState,
  createEcosystem,
  goOffline,
  goOnline,
  renderApp,
  restartApp,
  server,
  waitUntilLive,
  waitUntilOffline,
} from '../support';

function getSocketIds() {
  return [...server.socketServer.sockets.sockets.keys()];
}

function getMinutesAheadOfPhone(timeMs: number) {
  return Math.round((timeMs - Date.now()) / 60_000);
}

function renameEcosystemOnServer(name: string) {
  server.handle('GET /ecosystems', { items: [createEcosystem({ name })] });
}

test('a change made while offline shows after reconnecting', async () => {
  await renderApp();
  await goOffline();
  renameEcosystemOnServer('Line 4');

  await goOnline();

  expect(await screen.findByRole('heading', { name: 'Line 4' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the app reconnects and catches up after the server closed its socket', async () => {
  await renderApp();
  renameEcosystemOnServer('Line 4');

  server.socketServer.disconnectSockets();

  expect(await screen.findByRole('heading', { name: 'Line 4' })).toBeOnTheScreen();
});

test('a handshake rejected for an unavailable database is retried', async () => {
  await renderApp();
  server.state.handshakeErrorCode = 'database_unavailable';
  server.socketServer.disconnectSockets();
  await waitUntilOffline();

  server.state.handshakeErrorCode = null;

  await waitUntilLive();
  expect(getSocketIds()).toHaveLength(1);
});

test('a handshake rejected as unauthorized returns to sign-in', async () => {
  await renderApp();
  server.state.handshakeErrorCode = 'unauthorized';

  server.socketServer.disconnectSockets();

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('a connection that died during sleep is replaced on resume', async () => {
  await renderApp();
  const [deadSocketId] = getSocketIds();
  server.state.answersPings = false;

  await changeAppState('active');

  await waitUntilLive();
  expect(getSocketIds()).toEqual([expect.not.stringContaining(deadSocketId!)]);
});

test('the clock follows the server when the phone is 10 minutes slow', async () => {
  server.state.clockOffsetMs = 600_000;

  await renderApp();

  expect(getMinutesAheadOfPhone(getServerNow())).toBe(10);
});

test('after a restart without a connection, times still follow the server', async () => {
  server.state.clockOffsetMs = 3_600_000;
  await renderApp();
  await goOffline();
  resetServerClock();

  await restartApp();

  expect(getMinutesAheadOfPhone(getServerNow())).toBe(60);
  expect(getMinutesAheadOfPhone(useConnectionStore.getState().lastUpdatedAtMs!)).toBe(60);
});

test('navigating into another ecosystem waits for its screens and happens once', async () => {
  await renderApp({
    ecosystems: [createEcosystem(), createEcosystem({ id: 'ecosystem-2', name: 'Paint shop' })],
  });
  const navigate = jest.fn(() => navigationRef.getRootState().routes[0]?.name);

  navigateInEcosystem('ecosystem-2', navigate);
  navigateInEcosystem('ecosystem-2', navigate);

  expect(await screen.findByRole('heading', { name: 'Paint shop' })).toBeOnTheScreen();
  await waitFor(() => expect(navigate.mock.results).toEqual([{ type: 'return', value: 'Inbox' }]));
});
