import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';

export type WorkflowTemplate = Schemas['WorkflowTemplate'];
export type Step = Schemas['WorkflowStep'];
export type WorkflowTemplateContent = Pick<WorkflowTemplate, 'name' | 'steps'>;

/** The server's limits. */
export const workflowLimits = {
  stepCount: 100,
  entryCount: 30,
  photoCount: 10,
  nameLength: 80,
  labelLength: 200,
  unitLength: 20,
  assetLength: 120,
  textLength: 1000,
} as const;

export function getWorkflowTemplatesKey(ecosystemId: string) {
  return ['workflowTemplates', ecosystemId];
}

/** `latest` includes drafts and is for admins. `published` is what new runs use, including "Quick task". */
export function getWorkflowTemplatesQuery(ecosystemId: string, view: 'latest' | 'published') {
  return queryOptions({
    queryKey: [...getWorkflowTemplatesKey(ecosystemId), view],
    queryFn: async ({ signal }) => {
      const query = { status: view === 'published' ? view : undefined };
      const path = { id: ecosystemId };
      return (await api.get('/ecosystems/{id}/workflow-templates', { path, query, signal })).items;
    },
    // No event reports an admin's changes.
    staleTime: 0,
  });
}

export function createWorkflowTemplate(ecosystemId: string, content: WorkflowTemplateContent) {
  return api.post('/ecosystems/{id}/workflow-templates', { path: { id: ecosystemId }, body: content });
}

export function updateWorkflowTemplate({ id, revision }: WorkflowTemplate, content: WorkflowTemplateContent) {
  return api.put('/workflow-templates/{id}', { path: { id }, body: { ...content, revision } });
}

export function publishWorkflowTemplate(
  { id, revision }: WorkflowTemplate,
  content: WorkflowTemplateContent,
) {
  return api.post('/workflow-templates/{id}/publish', { path: { id }, body: { ...content, revision } });
}

export function deleteWorkflowTemplate({ id }: WorkflowTemplate) {
  return api.delete('/workflow-templates/{id}', { path: { id } });
}
