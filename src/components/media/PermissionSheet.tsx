import { useTranslation } from 'react-i18next';

import type { DeniedPermission } from '../../hooks/media/useMediaPicker';
import { getServices } from '../../services/services';
import { ConfirmSheet } from '../ui';

interface PermissionSheetProps {
  deniedPermission: DeniedPermission | null;
  onClose: () => void;
}

export function PermissionSheet({ deniedPermission, onClose }: PermissionSheetProps) {
  const { t } = useTranslation('chat');
  if (!deniedPermission) return null;

  async function openSettings() {
    onClose();
    await getServices().systemSettings.open();
  }

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t(`permission.${deniedPermission}.title`)}
      description={t(`permission.${deniedPermission}.message`)}
      confirmLabel={t('permission.openSettings')}
      cancelLabel={t('permission.notNow')}
      onConfirm={openSettings}
    />
  );
}
