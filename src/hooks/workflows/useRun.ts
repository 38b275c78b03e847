import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';
import { getOpenRunsQuery, getRunQuery } from '../../api/runs';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

/** Until the run has loaded, and offline, an open one comes from the cached list. */
export function useRun(runId: string) {
  const listKey = getOpenRunsQuery(useCurrentEcosystem().id).queryKey;
  return useQuery({
    ...getRunQuery(runId),
    initialData: () => queryClient.getQueryData(listKey)?.find(({ id }) => id === runId),
    initialDataUpdatedAt: 0,
  });
}
