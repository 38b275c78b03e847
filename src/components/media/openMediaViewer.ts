import { Keyboard } from 'react-native';

import type { ViewableMedia } from '../../hooks/media/useMediaSource';
import { navigationRef } from '../../navigation/navigationRef';

export function openMediaViewer(items: readonly ViewableMedia[], initialIndex = 0): void {
  Keyboard.dismiss();
  navigationRef.navigate('MediaViewer', { items, initialIndex });
}
