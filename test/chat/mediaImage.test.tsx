import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MediaImage } from '../../src/components/media/MediaImage';
import { createMedia } from './messageFactories';

jest.mock('../../src/hooks/media/useMediaSource', () => ({ useMediaSource: ({ url }) => ({ uri: url }) }));

test.each([
  { width: 4_000, height: 3_000, expected: false },
  { width: 8_160, height: 6_120, expected: true },
  { width: null, height: null, expected: true },
])('downscaling an original of $width × $height pixels is $expected', ({ width, height, expected }) => {
  render(<MediaImage media={{ ...createMedia('media-1'), width, height }} quality="original" />);

  expect(screen.UNSAFE_getByType(Image).props.allowDownscaling).toBe(expected);
});
