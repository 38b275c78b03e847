import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { reportError } from '../../services/reportError';
import type { PickedMedia } from '../../utils/localMedia';
import {
  MAX_MEGABYTES,
  pickMedia,
  requestPickerPermission,
  type PickerOptions,
  type PickerResult,
  type PickerSource,
} from '../../utils/mediaPicker';

export type DeniedPermission = 'camera' | 'gallery';

/**
 * Picks photos and videos, and shows the reason for each rejected file. Render `<PermissionSheet
 * {...permissionSheetProps} />`.
 */
export function useMediaPicker() {
  const { t } = useTranslation('chat');
  const [deniedPermission, setDeniedPermission] = useState<DeniedPermission | null>(null);

  function showRejectionToast({ oversizedKinds, exceedsMaxCount, media }: PickerResult) {
    const reasons = oversizedKinds.map((kind) => t(`media.tooLarge.${kind}`, { limit: MAX_MEGABYTES[kind] }));
    if (exceedsMaxCount) reasons.push(t('media.tooMany', { count: media.length }));
    if (reasons.length > 0) showToast(reasons.join(' '), { tone: 'warning' });
  }

  /** Resolves with the accepted files: none if the user cancels, access is denied or the picker fails. */
  async function openPicker(source: PickerSource, options: PickerOptions): Promise<PickedMedia[]> {
    try {
      if (!(await requestPickerPermission(source))) {
        setDeniedPermission(source === 'gallery' ? 'gallery' : 'camera');
        return [];
      }
      const result = await pickMedia(source, options);
      showRejectionToast(result);
      return result.media;
    } catch (error) {
      reportError(error, 'Picking media');
      showToast(t('media.pickFailed'), { tone: 'critical' });
      return [];
    }
  }

  return { openPicker, permissionSheetProps: { deniedPermission, onClose: () => setDeniedPermission(null) } };
}
