import { useQuery } from '@tanstack/react-query';

import { getWorkflowTemplatesQuery } from '../../api/workflowTemplates';

export function usePublishedTemplates(ecosystemId: string) {
  return useQuery(getWorkflowTemplatesQuery(ecosystemId, 'published'));
}

export function useLatestTemplates(ecosystemId: string) {
  return useQuery(getWorkflowTemplatesQuery(ecosystemId, 'latest'));
}
