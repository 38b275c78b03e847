import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_COUNT } from '../../api/messages';
import { useMediaPicker } from '../../hooks/media/useMediaPicker';
import { getDraft, updateDraft } from '../../stores/draftStore';
import type { PickerSource } from '../../utils/mediaPicker';
import { PermissionSheet } from '../media/PermissionSheet';
import { IconButton, MenuSheet, showToast } from '../ui';

export function AttachButton({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation('chat');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const { pick, permissionSheetProps } = useMediaPicker();
  const getFreeCount = () => MAX_ATTACHMENT_COUNT - getDraft(draftKey).attachments.length;

  function openMenu() {
    if (getFreeCount() > 0) setIsMenuVisible(true);
    else showToast(t('composer.attachmentLimit', { limit: MAX_ATTACHMENT_COUNT }));
  }

  async function attachFrom(source: PickerSource) {
    setIsPicking(true);
    const media = await pick(source, { maxCount: getFreeCount(), allowsVideo: true });
    updateDraft(draftKey, { attachments: [...getDraft(draftKey).attachments, ...media] });
    setIsPicking(false);
  }

  return (
    <>
      <IconButton icon="add" label={t('composer.attach')} isBusy={isPicking} onPress={openMenu} />
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            label: t('composer.takePhoto'),
            icon: 'camera-outline',
            onPress: () => void attachFrom('photoCamera'),
          },
          {
            label: t('composer.recordVideo'),
            icon: 'videocam-outline',
            onPress: () => void attachFrom('videoCamera'),
          },
          {
            label: t('composer.chooseFromGallery'),
            icon: 'images-outline',
            onPress: () => void attachFrom('gallery'),
          },
        ]}
      />
      <PermissionSheet {...permissionSheetProps} />
    </>
  );
}
