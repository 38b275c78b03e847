import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** True when there is no connection and nothing cached to show. */
  isOffline?: boolean;
  title?: string;
  message?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ isOffline = false, title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);
  const kind = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title ?? t(`state.${kind}.title`)}
      message={message ?? t(`state.${kind}.message`)}
      action={onRetry && { label: t('common:actions.retry'), icon: 'refresh-outline', onPress: onRetry }}
    />
  );
}
