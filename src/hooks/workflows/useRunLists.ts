import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { flattenPages } from '../../api/pagination';
import { getFinishedRunsQuery, getOpenRunsQuery, type Run } from '../../api/runs';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useCurrentUser } from '../session/useSession';

export type OpenRunScope = 'mine' | 'team';

/** Runs that need an assignee come first, then those from alarms, then the newest. */
function compareRuns(first: Run, second: Run): number {
  return (
    Number(second.assigneeId === null) - Number(first.assigneeId === null) ||
    Number(second.alarmId !== null) - Number(first.alarmId !== null) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

export function useOpenRuns(scope: OpenRunScope) {
  const userId = useCurrentUser().id;
  return useQuery({
    ...getOpenRunsQuery(useCurrentEcosystem().id),
    select: (runs) =>
      runs.filter((run) => (run.assigneeId === userId) === (scope === 'mine')).sort(compareRuns),
  });
}

export function useOpenRunCount(scope: OpenRunScope): number {
  return useOpenRuns(scope).data?.length ?? 0;
}

export function useFinishedRuns() {
  return useInfiniteQuery({
    ...getFinishedRunsQuery(useCurrentEcosystem().id),
    select: flattenPages,
  });
}
