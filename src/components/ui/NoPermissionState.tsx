import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoPermissionState() {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('state.noPermission.title')}
      message={t('state.noPermission.message')}
    />
  );
}
