import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { User } from '../../src/api/accounts';
import type { Ecosystem, Role } from '../../src/api/ecosystems';
import { App } from '../../src/App';
import { navigationRef, openInboxTab } from '../../src/navigation/navigationRef';
import type { InboxTabName, RootRoutes } from '../../src/navigation/routes';
import { installServices } from '../../src/services/services';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { saveAccount, saveSession } from '../../src/sync/sessionStorage';
import { createEcosystem, createMember, createUser } from './factories';
import { SERVER_ADDRESS } from './fakeServices';
import { server, services } from './testEnvironment';

export const TOKEN = 'token-1';

export interface SessionOptions {
  role?: Role;
  user?: User;
  ecosystems?: Ecosystem[];
  /** Null starts at the ecosystem picker. Defaults to the first ecosystem. */
  selectedEcosystemId?: string | null;
}

/** Answers the requests that the frame and the Inbox make, with empty lists. `server.handle` overrides them. */
export function handleSessionRoutes({
  role = 'operator',
  user = createUser(),
  ecosystems = [createEcosystem({ role })],
}: SessionOptions = {}) {
  server.handleByDefault('GET /me', user);
  server.handleByDefault('GET /me/critical-alarms', { items: [] });
  server.handleByDefault('POST /auth/logout');
  server.handleByDefault('GET /ecosystems', { items: ecosystems });
  server.handleByDefault('GET /ecosystems/:id/members', {
    items: [createMember({ userId: user.id, displayName: user.displayName, role })],
  });
  server.handleByDefault('GET /ecosystems/:id/:list', { items: [], nextCursor: null });
  return { user, ecosystems };
}

/** Mounts the app on whatever the device has stored, as a launch does. */
export async function launchApp() {
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

export async function restartApp() {
  await changeAppState('background');
  screen.unmount();
  AppState.currentState = 'active';
  await launchApp();
}

export function waitUntilLive() {
  return waitFor(() => expect(useConnectionStore.getState().isLive).toBe(true));
}

export function waitUntilOffline() {
  return waitFor(() => expect(useConnectionStore.getState().status).toBe('offline'));
}

/** Launches the whole app signed in, and waits until it is connected and caught up. */
export async function renderApp(options: SessionOptions = {}) {
  const { user, ecosystems } = handleSessionRoutes(options);
  const { selectedEcosystemId = ecosystems[0]?.id ?? null } = options;
  const session = { serverAddress: SERVER_ADDRESS, token: TOKEN, user };
  installServices(services);
  await saveSession(session);
  await saveAccount({ session, selectedEcosystemId });

  await launchApp();
  await waitUntilLive();
  if (selectedEcosystemId) await screen.findByRole('button', { name: 'Open menu' });
}

export async function openScreen<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

export async function renderScreen<Name extends keyof RootRoutes>(
  name: Name,
  params?: RootRoutes[Name],
  options?: SessionOptions,
) {
  await renderApp(options);
  await openScreen(name, params);
}

export async function renderInboxTab(name: InboxTabName, options?: SessionOptions) {
  await renderApp(options);
  await act(async () => openInboxTab(name));
}

export async function goOffline() {
  server.goOffline();
  await waitUntilOffline();
}

/** Returning to the foreground makes the app reconnect without waiting for its backoff. */
export async function goOnline() {
  server.goOnline();
  await changeAppState('active');
  await waitUntilLive();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
