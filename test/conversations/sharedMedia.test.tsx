import { screen, userEvent } from '@testing-library/react-native';

import { createMedia, createMessage, EMPTY_MESSAGE_PAGE } from '../chat/messageFactories';
import { ErrorResponse, renderScreen, server } from '../support';

const MESSAGES_ROUTE = 'GET /conversations/:id/messages';
const VIDEO = { ...createMedia('clip'), mime: 'video/mp4', thumbnailUrl: null };
const PHOTO_MESSAGE = createMessage(1, { attachments: [createMedia('photo')] });

function renderSharedMedia() {
  return renderScreen('SharedMedia', { conversationId: 'conversation-1' });
}

test('a chat without attachments shows the empty state', async () => {
  server.handle(MESSAGES_ROUTE, EMPTY_MESSAGE_PAGE);

  await renderSharedMedia();

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

test('a tile opens the viewer with the attachments of all messages, newest first', async () => {
  const videoMessage = createMessage(2, { attachments: [VIDEO] });
  server.handle(MESSAGES_ROUTE, { ...EMPTY_MESSAGE_PAGE, items: [PHOTO_MESSAGE, videoMessage] });
  await renderSharedMedia();

  await userEvent.press(await screen.findByRole('button', { name: 'Open photo' }));

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.handle(MESSAGES_ROUTE, new ErrorResponse(400, 'invalid_input'));
  await renderSharedMedia();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.handle(MESSAGES_ROUTE, { ...EMPTY_MESSAGE_PAGE, items: [PHOTO_MESSAGE] });

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
});
