import { useState } from 'react';

import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { reportError } from '../../services/reportError';
import {
  getFreeAttachmentCount,
  pickAttachments,
  type DraftLocation,
} from '../../sync/chat/draftAttachments';
import type { PickerSource } from '../../utils/mediaPicker';
import { useMediaPicker } from '../media/useMediaPicker';
import { useSession } from '../session/useSession';

export function showAttachmentFailure(error: unknown): void {
  reportError(error, 'Storing an attachment');
  showToast(i18n.t('chat:composer.attachFailed'), { tone: 'critical' });
}

/** Adds photos and videos to the draft at `location`. Render `<PermissionSheet {...permissionSheetProps} />`. */
export function useAttachmentPicker(location: DraftLocation) {
  const session = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const { openPicker, permissionSheetProps } = useMediaPicker();

  async function attachFrom(source: PickerSource) {
    setIsPicking(true);
    const options = { maxCount: getFreeAttachmentCount(location), allowsVideo: true };
    await pickAttachments(session, location, () => openPicker(source, options)).catch(showAttachmentFailure);
    setIsPicking(false);
  }

  return { attachFrom, isPicking, permissionSheetProps };
}
