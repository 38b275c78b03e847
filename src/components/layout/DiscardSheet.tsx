import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

interface DiscardSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ isVisible, onClose, onDiscard }: DiscardSheetProps) {
  const { t } = useTranslation('navigation');

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('discard.title')}
      description={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      confirmVariant="destructive"
      onConfirm={onDiscard}
    />
  );
}
