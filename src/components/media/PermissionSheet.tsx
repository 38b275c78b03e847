import { useTranslation } from 'react-i18next';

import type { DeniedPermission } from '../../hooks/media/useMediaPicker';
import { openSystemSettings } from '../../utils/openSystemSettings';
import { ConfirmSheet } from '../ui';

interface PermissionSheetProps {
  deniedPermission: DeniedPermission | null;
  onClose: () => void;
}

export function PermissionSheet({ deniedPermission, onClose }: PermissionSheetProps) {
  const { t } = useTranslation('chat');
  if (!deniedPermission) return null;

  function openSettings() {
    onClose();
    openSystemSettings();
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
