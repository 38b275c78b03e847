import { useQuery } from '@tanstack/react-query';

import { getEcosystemsQuery } from '../../api/ecosystems';
import { useIsLive } from '../useConnection';

const OUTDATED_REFETCH_INTERVAL_MS = 1_000;
const IDLE_REFETCH_INTERVAL_MS = 30_000;

/** The user's ecosystems with live counts. Events only mark the counts outdated, which bounds the requests. */
export function useEcosystemList() {
  const isLive = useIsLive();

  return useQuery({
    ...getEcosystemsQuery(),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      isLive &&
      (state.isInvalidated && !state.error ? OUTDATED_REFETCH_INTERVAL_MS : IDLE_REFETCH_INTERVAL_MS),
  });
}
