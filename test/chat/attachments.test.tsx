import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { signOut } from '../../src/sync/sessionLifecycle';
import { ErrorResponse, goOffline, goOnline, restartApp, server, services } from '../support';
import { openChat, renderChat, sendText } from './chatSteps';
import { createMedia, createMessage } from './messageFactories';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const MEGABYTE = 1_048_576;

async function chooseSource(label: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Attach photo or video' }));
  fireEvent.press(await screen.findByText(label));
}

/** The assets lack `fileSize` and `mimeType`, as they may on a phone. */
async function attachFiles(files: { type?: 'image' | 'video'; byteCount?: number }[]) {
  const assets = files.map(({ type = 'image' }, index) => ({
    uri: `${index}`,
    type,
    width: 800,
    height: 600,
  }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  services.fileStorage.getByteCount.mockImplementation(async (uri) => files[Number(uri)]?.byteCount ?? 1_000);
  await chooseSource('Choose from gallery');
  await screen.findByLabelText('Remove attachment 1');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Attach photo or video' })).not.toBeBusy());
}

const countDraftAttachments = () => screen.queryAllByLabelText(/Remove attachment/).length;

test('photos are uploaded, sent in order, and their copies deleted', async () => {
  const { messages } = await renderChat();
  await attachFiles([{}, {}]);

  await sendText('');

  await waitFor(() =>
    expect(messages).toMatchObject([{ attachments: [{ id: 'media-1' }, { id: 'media-2' }] }]),
  );
  await waitFor(() => expect(services.fileStorage.sourceUrisByName.size).toBe(0));
});

test("a draft's attachments survive a restart", async () => {
  await renderChat();
  await attachFiles([{}, {}]);

  await restartApp();
  await screen.findByRole('button', { name: 'Open menu' });
  await openChat();

  expect(countDraftAttachments()).toBe(2);
});

test('the Inbox shows a draft that holds only a photo', async () => {
  await renderChat();
  await attachFiles([{}]);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Draft: Photo')).toBeOnTheScreen();
});

test('removing an attachment from the draft deletes its copy', async () => {
  await renderChat();
  await attachFiles([{}, {}]);

  fireEvent.press(screen.getByLabelText('Remove attachment 1'));

  await waitFor(() => expect([...services.fileStorage.sourceUrisByName.values()]).toEqual(['1']));
});

test("signing out deletes the copies of a draft's attachments", async () => {
  await renderChat();
  await attachFiles([{}]);

  await act(signOut);

  expect(services.fileStorage.sourceUrisByName.size).toBe(0);
});

test('killed while the picker is open, the app reopens the chat with the photo in its draft', async () => {
  await renderChat();
  const launchPicker = jest.mocked(ImagePicker.launchImageLibraryAsync).mockClear();
  launchPicker.mockReturnValue(new Promise(() => {}));
  await chooseSource('Choose from gallery');
  await waitFor(() => expect(launchPicker).toHaveBeenCalled());
  const assets = [{ uri: 'file:///camera/0.jpg', width: 800, height: 600 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });

  await restartApp();

  expect(await screen.findByLabelText('Remove attachment 1')).toBeOnTheScreen();
});

test('the picker is asked to convert HEIC photos', async () => {
  await renderChat();

  await attachFiles([{}]);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test.each([
  ['image', 20, 'A photo over 20 MB was left out.'],
  ['video', 200, 'A video over 200 MB was left out.'],
] as const)('the %s limit of %d MB is applied on the device', async (type, limit, expectedText) => {
  await renderChat();

  await attachFiles([
    { type, byteCount: limit * MEGABYTE },
    { type, byteCount: limit * MEGABYTE + 1 },
  ]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(countDraftAttachments()).toBe(1);
});

test('files beyond the tenth are left out', async () => {
  await renderChat();

  await attachFiles(Array(11).fill({}));

  expect(screen.getByText('There was room for only 10 more.')).toBeOnTheScreen();
  expect(countDraftAttachments()).toBe(10);
});

test('denied camera access is explained and leads to Settings', async () => {
  await renderChat();

  await chooseSource('Take photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
});

test('cancelling one upload sends the message with the others', async () => {
  const { messages } = await renderChat();
  await goOffline();
  await attachFiles([{}, {}]);
  await sendText('Bearing');

  fireEvent.press((await screen.findAllByLabelText('Cancel upload'))[0]);
  await goOnline();

  await waitFor(() =>
    expect(messages).toMatchObject([{ body: 'Bearing', attachments: [{ id: 'media-1' }] }]),
  );
  expect(server.getRequests('POST /media')).toHaveLength(1);
});

test('a message whose stored file is gone is "Not sent" instead of pending forever', async () => {
  await renderChat();
  await goOffline();
  await attachFiles([{}]);
  await sendText('');
  await screen.findByText('pending');

  services.fileStorage.sourceUrisByName.clear();
  await goOnline();

  expect(await screen.findByText('A photo or video is no longer on this phone.')).toBeOnTheScreen();
});

test('a message that the daily upload limit delays stays pending and says why', async () => {
  await renderChat();
  server.handle('POST /media', new ErrorResponse(429, 'upload_limit_reached', { retryAfterSeconds: 3_600 }));
  await attachFiles([{}]);

  await sendText('');

  expect(await screen.findByText(/daily limit for photos and videos/)).toBeOnTheScreen();
  expect(screen.getByText('pending')).toBeOnTheScreen();
});

test('the viewer opens at the tapped photo and pages through the others', async () => {
  await renderChat({ messages: [createMessage(1, { attachments: ['a', 'b', 'c'].map(createMedia) })] });

  fireEvent.press((await screen.findAllByRole('button', { name: 'Open photo' }))[1]);
  await screen.findByText('2 of 3');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test("a video's tile shows its first frame, loaded with the user's token", async () => {
  const video = { ...createMedia('clip'), mime: 'video/mp4', thumbnailUrl: null };

  await renderChat({ messages: [createMessage(1, { attachments: [video] })] });

  expect(await screen.findByTestId('video-poster')).toBeOnTheScreen();
  expect(services.videoLoader.createPoster).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/media\/clip$/),
    headers: { Authorization: 'Bearer token-1' },
  });
});
