import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NoPermissionStateProps {
  message?: string;
}

export function NoPermissionState({ message }: NoPermissionStateProps) {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('state.noPermission.title')}
      message={message ?? t('state.noPermission.message')}
    />
  );
}
