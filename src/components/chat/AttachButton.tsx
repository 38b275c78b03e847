import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_COUNT } from '../../api/messages';
import { useAttachmentPicker } from '../../hooks/chat/useAttachmentPicker';
import { getFreeAttachmentCount, type DraftLocation } from '../../sync/chat/draftAttachments';
import { PermissionSheet } from '../media/PermissionSheet';
import { IconButton, MenuSheet, showToast } from '../ui';

export function AttachButton({ location }: { location: DraftLocation }) {
  const { t } = useTranslation('chat');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { attachFrom, isPicking, permissionSheetProps } = useAttachmentPicker(location);

  function openMenu() {
    if (getFreeAttachmentCount(location) > 0) setIsMenuVisible(true);
    else showToast(t('composer.attachmentLimit', { limit: MAX_ATTACHMENT_COUNT }));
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
