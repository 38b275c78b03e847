import { useQuery } from '@tanstack/react-query';

import { templatesQuery } from '../../api/workflowTemplates';

export function usePublishedTemplates(ecosystemId: string) {
  return useQuery(templatesQuery(ecosystemId, 'published'));
}

export function useLatestTemplates(ecosystemId: string) {
  return useQuery(templatesQuery(ecosystemId, 'latest'));
}
