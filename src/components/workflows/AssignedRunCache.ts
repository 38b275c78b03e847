import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getEcosystemsQuery } from '../../api/ecosystems';
import { getOpenRunsQuery, type Run } from '../../api/runs';
import { useCurrentUser } from '../../hooks/session/useSession';
import { cacheRunDetail } from '../../sync/workflows/runCache';

function combineRuns(results: { data: Run[] | undefined }[]): Run[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Caches the user's open runs in all ecosystems, so that each can be opened offline for the first time. */
export function AssignedRunCache() {
  const userId = useCurrentUser().id;
  const { data: ecosystems = [] } = useQuery(getEcosystemsQuery());
  const runs = useQueries({
    queries: ecosystems.map(({ id }) => getOpenRunsQuery(id)),
    combine: combineRuns,
  });

  useEffect(() => {
    runs.filter(({ assigneeId }) => assigneeId === userId).forEach(cacheRunDetail);
  }, [runs, userId]);
  return null;
}
