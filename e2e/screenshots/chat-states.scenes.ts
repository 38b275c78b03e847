import {
  attachPhotos,
  createPhoto,
  getComposer,
  getStream,
  longPress,
  openChat,
  postMessage,
  recordVideo,
  sendText,
} from '../chat-steps';
import { createConversation } from '../conversation-steps';
import { captureScreen, createPlant, pressButton, t, test } from '../support';

async function createGroupPlant() {
  const plant = await createPlant();
  const request = { kind: 'chat', title: 'Early shift', memberIds: [plant.operator.id] };
  return { ...plant, chat: await createConversation(plant.supervisor, plant.ecosystem.id, request) };
}

test('chat: an unsent message', async ({ openDevice }) => {
  const { operator, chat } = await createGroupPlant();
  const { page, failRequests } = await openDevice(operator);
  await openChat(page, chat.title);
  await failRequests('POST /media', { status: 415, code: 'media_unsupported' });
  await attachPhotos(page, 1);
  await sendText(
    page,
    'The feeder jams every tenth part, always at the second guide rail behind the sensor.',
  );
  await getStream(page).getByText(t('chat:status.notSent')).waitFor();
  await captureScreen(page, 'chat/unsent');

  await longPress(getStream(page).getByText('The feeder jams'));
  await page.getByText(t('chat:menu.discard')).waitFor();
  await captureScreen(page, 'chat/unsent-menu');
});

test('chat: a message that may have arrived', async ({ openDevice }) => {
  const { operator, chat } = await createGroupPlant();
  const { page, failRequests } = await openDevice(operator);
  await openChat(page, chat.title);
  await failRequests('POST /messages');
  await sendText(page, 'The feeder jams');

  await longPress(getStream(page).getByText('The feeder jams'));
  await page.getByText(t('chat:menu.mayHaveArrived')).waitFor();
  await captureScreen(page, 'chat/unconfirmed-menu');
});

test('chat: composer notices and lost access', async ({ openDevice }) => {
  const { operator, supervisor, chat } = await createGroupPlant();
  await postMessage(supervisor, chat.id, 'Handover is at 14:00 today.');
  const { page } = await openDevice(operator);
  await openChat(page, chat.title);
  await getComposer(page).fill('/status');
  await page.getByText(t('chat:composer.noBot')).waitFor();
  await captureScreen(page, 'chat/no-bot');

  await pressButton(page, t('chat:composer.attach'));
  await page.getByText(t('chat:composer.recordVideo')).waitFor();
  await captureScreen(page, 'chat/attach-menu');

  await supervisor.api.delete(`/conversations/${chat.id}/members/${operator.id}`);
  await page.getByText(t('ui:state.notFound.title')).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'chat/no-access');
});

test('chat: media that fails to load', async ({ openDevice }) => {
  const { ecosystem, operator, supervisor, chat } = await createGroupPlant();
  const { page, failRequests } = await openDevice(operator);
  const files = [createPhoto(0), await recordVideo(page)];
  const attachmentIds = [];
  for (const { name, buffer } of files) {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(buffer)]), name);
    attachmentIds.push((await supervisor.api.post(`/media?ecosystemId=${ecosystem.id}`, form)).id);
  }
  await failRequests('GET /media/:id');
  await failRequests('GET /media/:id/thumbnail');
  await postMessage(supervisor, chat.id, 'This is the guide rail.', { attachmentIds });
  await openChat(page, chat.title);
  await page.getByRole('img', { name: t('chat:media.unavailable') }).waitFor();
  await captureScreen(page, 'chat/media-error');

  await pressButton(page, t('chat:media.openPhoto'));
  await page.getByText(t('chat:viewer.loadFailed')).waitFor();
  await captureScreen(page, 'chat/viewer-error');
  await pressButton(page, t('chat:viewer.next'));
  await page.getByText(t('chat:media.videoFailed')).waitFor();
  await captureScreen(page, 'chat/video-error');
});
