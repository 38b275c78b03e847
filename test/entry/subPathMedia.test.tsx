import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { uploadMedia } from '../../src/api/media';
import { selectEcosystem } from '../../src/stores/sessionStore';
import { openChat, serveMessages } from '../chat/chatSteps';
import { createMedia, createMessage } from '../chat/messageFactories';
import { createConversation } from '../conversations/conversationFactories';
import {
  createUser,
  ECOSYSTEM_ID,
  handleSessionRoutes,
  launchApp,
  server,
  services,
  TOKEN,
  waitUntilLive,
} from '../support';
import { signIn } from './signInSteps';

async function signInUnderSubPath() {
  server.state.basePath = '/shiftwire';
  handleSessionRoutes();
  server.handle('POST /auth/login', { token: TOKEN, user: createUser() });
  await launchApp();
  await signIn({ serverAddress: ' HTTPS://Plant.example:8443/shiftwire/ ' });
  await waitUntilLive();
}

test("a photo is loaded from the server's sub-path with the bearer token", async () => {
  server.handle('GET /ecosystems/:id/conversations', { items: [createConversation()] });
  serveMessages([createMessage(1, { attachments: [createMedia('media-1')] })]);
  await signInUnderSubPath();
  await act(async () => selectEcosystem(ECOSYSTEM_ID));
  await screen.findByRole('button', { name: 'Open menu' });

  await openChat();

  await screen.findByRole('button', { name: 'Open photo' });
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${server.origin}/shiftwire/media/media-1/thumbnail`,
    headers: { Authorization: `Bearer ${TOKEN}` },
  });
});

test("a photo is uploaded to the server's sub-path", async () => {
  server.handle('POST /media', createMedia('media-1'));
  await signInUnderSubPath();
  services.fileStorage.sourceUrisByName.set('photo.jpg', 'file:///photo.jpg');

  const media = await uploadMedia(ECOSYSTEM_ID, {
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    width: 800,
    height: 600,
  });

  expect(media.id).toBe('media-1');
});
