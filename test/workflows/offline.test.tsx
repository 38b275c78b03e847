import { act, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { listRunDrafts } from '../../src/stores/runDraftStore';
import { getSession } from '../../src/stores/sessionStore';
import { signOut, startSession } from '../../src/sync/sessionLifecycle';
import { discardDraftIfRemoved } from '../../src/sync/workflows/runCache';
import { pressButton } from '../screenSteps';
import {
  CREATED_AT,
  DROP_RESPONSE,
  ErrorResponse,
  goOffline,
  goOnline,
  openScreen,
  renderInboxTab,
  restartApp,
  server,
  services,
} from '../support';
import { finishRun, getSentAnswers, renderRun, serveRun, typeReading } from './runSteps';
import { PHOTO_STEP, READING_STEP } from './workflowFactories';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function createPickerResult(photoCount: number) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///camera/${index}.jpg`,
    width: 800,
    height: 600,
  }));
  return { canceled: false as const, assets };
}

async function takePhotos(photoCount: number) {
  jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult(photoCount));
  await pressButton('Take photo');
  await screen.findByRole('button', { name: `Remove photo ${photoCount}` });
}

test('an assigned run opens offline for the first time, after a restart', async () => {
  serveRun({ state: 'assigned' });
  await renderInboxTab('Tasks');
  await screen.findByText('Oil check');
  await goOffline();

  await restartApp();
  await screen.findByRole('button', { name: 'Open menu' });
  await openScreen('Run', { runId: 'run-1' });

  expect(await screen.findByText('Pressure drop')).toBeOnTheScreen();
});

test('a run with three photos finished offline completes only after all three have uploaded', async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  await goOffline();
  await takePhotos(3);
  await finishRun();
  let finishThirdUpload = (_media: object) => {};
  const thirdUpload = new Promise((resolve) => (finishThirdUpload = resolve));
  server.handle('POST /media', () => {
    const uploadCount = server.getRequests('POST /media').length;
    return uploadCount < 3 ? { id: `media-${uploadCount}` } : thirdUpload;
  });

  await goOnline();

  await screen.findByText(/1 photo still to upload/);
  expect(server.getRequests('POST /runs/:id/complete')).toEqual([]);
  finishThirdUpload({ id: 'media-3' });
  await waitFor(() => expect(services.fileStorage.sourceUrisByName.size).toBe(0));
  expect(getSentAnswers().filter.value).toEqual(['media-1', 'media-2', 'media-3']);
  expect(server.getRequests('POST /runs/:id/complete')).toHaveLength(1);
});

test('killed while the camera is open, the app reopens at that step with the photo and earlier answers', async () => {
  await renderRun({ steps: [READING_STEP, PHOTO_STEP] });
  await goOffline();
  typeReading('7');
  await pressButton('Next');
  jest
    .mocked(launchCameraAsync)
    .mockClear()
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(createPickerResult(1));

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
});

test('a refused photo reopens its step instead of completing the run', async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  await goOffline();
  await takePhotos(1);
  await finishRun();
  server.handle('POST /media', new ErrorResponse(415, 'media_unsupported'));

  await goOnline();

  expect(await screen.findByText('Remove the photo that was not accepted')).toBeOnTheScreen();
  expect(server.getRequests('POST /runs/:id/complete')).toEqual([]);
});

test('a step with a refused photo does not claim to be saved', async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  server.handle('POST /media', new ErrorResponse(415, 'media_unsupported'));

  await takePhotos(1);

  await screen.findByText('Remove the photo that was not accepted');
  expect(screen.queryByText(/saved/i)).not.toBeOnTheScreen();
});

test('a photo over the daily upload limit shows the reason until it has uploaded', async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  server.handle('POST /media', new ErrorResponse(429, 'upload_limit_reached'));
  await takePhotos(1);
  await screen.findByText(/reached your daily limit/);

  server.handle('POST /media', { id: 'media-1' });

  expect(await screen.findByText('Answers saved')).toBeOnTheScreen();
  expect(screen.queryByText(/reached your daily limit/)).toBeNull();
});

test('a photo that the server has deleted is uploaded again', async () => {
  const { updateRun } = await renderRun({ steps: [PHOTO_STEP] });
  server.handle('PATCH /runs/:id', ({ body }) =>
    body.answers.filter.value[0] === 'media-1'
      ? new ErrorResponse(404, 'media_not_found', { mediaId: 'media-1' })
      : updateRun({}),
  );

  await takePhotos(1);

  await waitFor(() => expect(getSentAnswers().filter?.value).toEqual(['media-2']));
});

test('an answer is sent again after a lost response', async () => {
  const { updateRun } = await renderRun();
  server.handle('PATCH /runs/:id', () =>
    server.getRequests('PATCH /runs/:id').length === 1 ? DROP_RESPONSE : updateRun({}),
  );

  typeReading('7');

  expect(await screen.findByText('Answers saved')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /runs/:id')).toHaveLength(2);
});

test('answers to a run that was cancelled meanwhile are still delivered', async () => {
  const { updateRun } = await renderRun();
  await goOffline();
  typeReading('7');
  await finishRun();
  updateRun({ state: 'cancelled', cancelledAt: CREATED_AT });
  server.handle('POST /runs/:id/complete', new ErrorResponse(409, 'run_cancelled'));

  await goOnline();

  await waitFor(() => expect(listRunDrafts()).toEqual([]));
  expect(getSentAnswers().drop.value).toBe(7);
});

test("a removed member's unsent answers and photos are deleted from the phone", async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  await goOffline();
  await takePhotos(1);
  for (const route of ['POST /media', 'GET /runs/:id'])
    server.handle(route, new ErrorResponse(404, 'not_found'));
  server.handle('GET /ecosystems', { items: [] });

  await goOnline();

  await waitFor(() => expect(services.fileStorage.sourceUrisByName.size).toBe(0));
  expect(listRunDrafts()).toEqual([]);
});

test('a member keeps their unsent photos when the server responds with not_found', async () => {
  await renderRun({ steps: [PHOTO_STEP] });
  await goOffline();
  await takePhotos(1);
  server.handle('POST /media', new ErrorResponse(404, 'not_found'));

  await goOnline();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await act(() => discardDraftIfRemoved(listRunDrafts()[0]!.runId));
  expect(services.fileStorage.sourceUrisByName.size).toBe(1);
});

test("unsent answers wait for their user's next sign-in", async () => {
  await renderRun();
  const session = getSession()!;
  await goOffline();
  typeReading('7');
  await act(signOut);
  expect(listRunDrafts()).toEqual([]);
  server.goOnline();

  await act(() => startSession(session));

  await waitFor(() => expect(getSentAnswers().drop?.value).toBe(7));
});
