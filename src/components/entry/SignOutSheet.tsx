import { useTranslation } from 'react-i18next';

import { signOut } from '../../sync/sessionLifecycle';
import { ConfirmSheet } from '../ui';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('entry');

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('signOut.title')}
      description={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      confirmVariant="destructive"
      onConfirm={signOut}
    />
  );
}
