import { useMutation } from '@tanstack/react-query';

import { cancelRun, reassignRun } from '../../api/runs';
import { cacheRun } from '../../sync/workflows/runCache';

export function useCancelRun(runId: string) {
  return useMutation({ mutationFn: () => cancelRun(runId), onSuccess: cacheRun });
}

export function useReassignRun(runId: string) {
  return useMutation({
    mutationFn: (assigneeId: string) => reassignRun(runId, assigneeId),
    onSuccess: cacheRun,
  });
}
