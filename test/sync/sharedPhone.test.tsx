import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { selectEcosystem } from '../../src/stores/sessionStore';
import { signOut } from '../../src/sync/sessionLifecycle';
import { getPostedRequests, openChat, renderChat, sendText, typeText } from '../chat/chatSteps';
import { createMessage } from '../chat/messageFactories';
import { signIn } from '../entry/signInSteps';
import { readStoredData } from '../storedData';
import {
  changeAppState,
  createUser,
  ECOSYSTEM_ID,
  goOffline,
  renderApp,
  server,
  services,
  TOKEN,
  waitUntilLive,
} from '../support';

const NEXT_TOKEN = 'token-2';

async function switchToNextUser() {
  const user = createUser({ id: 'l.brandt', displayName: 'Lena Brandt' });
  await act(signOut);
  server.goOnline();
  server.handle('POST /auth/login', { token: NEXT_TOKEN, user });
  server.handle('GET /me', user);
  await signIn({ userId: user.id });
  await waitUntilLive();
}

function listAuthorizations(route: string) {
  return server.getRequests(route).map(({ headers }) => headers.authorization);
}

test("the first user's sign-in is revoked and the push token is registered for the next", async () => {
  server.handle('PUT /me/device');
  await renderApp();
  await goOffline();

  await switchToNextUser();

  expect(services.push.dismissAll).toHaveBeenCalled();
  await waitFor(() => expect(listAuthorizations('POST /auth/logout')).toContain(`Bearer ${TOKEN}`));
  await waitFor(() => expect(listAuthorizations('PUT /me/device').at(-1)).toBe(`Bearer ${NEXT_TOKEN}`));
});

test("the first user's messages and drafts are not stored during the next sign-in", async () => {
  await renderChat({ messages: [createMessage(1, { body: 'Confidential message' })] });
  typeText('Confidential draft');
  await changeAppState('background');
  await waitFor(async () => expect(await readStoredData()).toContain('Confidential message'));
  await waitFor(async () => expect(await readStoredData()).toContain('Confidential draft'));
  await changeAppState('active');

  await switchToNextUser();

  expect(await readStoredData()).not.toContain('Confidential');
});

test("the first user's photos are cleared from the image caches", async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await renderApp();

  await switchToNextUser();

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});

test("the first user's queued message is neither shown to nor sent by the next", async () => {
  await renderChat();
  await goOffline();
  await sendText('From the first user');
  await screen.findByText('pending');

  await switchToNextUser();
  await act(async () => selectEcosystem(ECOSYSTEM_ID));
  await screen.findByRole('button', { name: 'Open menu' });
  await openChat();
  await sendText('From the next user');

  // The queue sends in order, so the earlier message would have arrived first.
  await waitFor(() => expect(getPostedRequests()).toMatchObject([{ body: 'From the next user' }]));
  expect(screen.queryByText('From the first user')).toBeNull();
});
