import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus, isNetworkError } from '../../api/apiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { NoPermissionState } from './NoPermissionState';

interface QueryBoundaryProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Omit it where the caller renders the data itself, to show only the loading and error states. */
  children?: (data: Data) => ReactNode;
}

/**
 * Renders `children` once there is data. Cached data is still rendered after a failed refetch, unless that
 * was a 403 or 404.
 */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  const { t } = useTranslation('ui');
  const { data, error, fetchStatus, refetch } = query;

  if (hasErrorStatus(error, 403)) return <NoPermissionState />;
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('state.notFound.title')}
        message={t('state.notFound.message')}
      />
    );
  }
  if (data !== undefined) return children?.(data);
  // A paused query resumes by itself, and its refetch would not settle until then.
  if (fetchStatus === 'paused') return <ErrorState isOffline />;
  if (isNetworkError(error)) {
    return (
      <ErrorState
        isOffline
        title={getErrorMessage(error)}
        message={t('state.error.message')}
        onRetry={refetch}
      />
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return skeleton;
}
