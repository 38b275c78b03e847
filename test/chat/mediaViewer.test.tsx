import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { navigationRef } from '../../src/navigation/navigationRef';
import { renderScreen, services } from '../support';
import { createMedia } from './messageFactories';

const PHOTO = createMedia('photo');
const VIDEO = { ...createMedia('clip'), mime: 'video/mp4', thumbnailUrl: null };

test('paging stops at the last item', async () => {
  await renderScreen('MediaViewer', { items: ['a', 'b'].map(createMedia), initialIndex: 0 });

  await userEvent.press(await screen.findByRole('button', { name: 'Next' }));

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeEnabled();
});

test('a single photo has no paging controls', async () => {
  await renderScreen('MediaViewer', { items: [PHOTO], initialIndex: 0 });

  await screen.findByRole('img', { name: 'Photo' });

  expect(screen.queryByText('1 of 1')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen();
});

test('a photo that failed to load can be retried', async () => {
  await renderScreen('MediaViewer', { items: [PHOTO], initialIndex: 0 });
  await screen.findByRole('img', { name: 'Photo' });
  const [, original] = screen.UNSAFE_getAllByType(Image);
  act(() => original.props.onError());

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(2);
  expect(screen.queryByText('Could not load the full photo.')).not.toBeOnTheScreen();
});

test('a video that failed to load can be retried', async () => {
  services.videoLoader.resolveSource.mockRejectedValueOnce(new Error('Video download failed'));
  await renderScreen('MediaViewer', { items: [VIDEO], initialIndex: 0 });
  await screen.findByText('Could not play this video.');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Video')).toBeOnTheScreen();
});

test('a video pauses when another screen covers it', async () => {
  const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  jest.spyOn(jest.requireMock('expo-video'), 'useVideoPlayer').mockReturnValue(player);
  await renderScreen('MediaViewer', { items: [VIDEO], initialIndex: 0 });
  await waitFor(() => expect(player.play).toHaveBeenCalled());

  act(() => navigationRef.navigate('ChangePassword'));

  await waitFor(() => expect(player.pause).toHaveBeenCalledTimes(1));
});
