import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';

export type Run = Schemas['WorkflowRun'];
export type Answer = Schemas['WorkflowAnswer'];
export type AnswerInput = Schemas['WorkflowAnswerInput'];

export interface NewRunRequest {
  templateId: string;
  clientId: string;
  assigneeId: string;
  asset: string;
  note: string;
  conversationId: string | null;
  alarmId?: string;
  sourceMessageId?: string;
}

/** The user's open runs with their steps; for a supervisor, everyone's. */
export function getOpenRunsQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['runs', ecosystemId, 'open'],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/runs', { path: { id: ecosystemId }, signal })).items,
  });
}

export function getFinishedRunsQuery(ecosystemId: string) {
  return infiniteQueryOptions({
    queryKey: ['runs', ecosystemId, 'finished'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/ecosystems/{id}/runs', {
        path: { id: ecosystemId },
        query: { stateFilter: 'finished', cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function fetchRun(runId: string, signal?: AbortSignal) {
  return api.get('/runs/{id}', { path: { id: runId }, signal });
}

export function getRunQuery(runId: string) {
  return queryOptions({ queryKey: ['run', runId], queryFn: ({ signal }) => fetchRun(runId, signal) });
}

export function getAssetsQuery(ecosystemId: string) {
  return queryOptions({
    queryKey: ['assets', ecosystemId],
    queryFn: async ({ signal }) =>
      (await api.get('/ecosystems/{id}/assets', { path: { id: ecosystemId }, signal })).items,
  });
}

export function createRun(ecosystemId: string, request: NewRunRequest) {
  return api.post('/ecosystems/{id}/runs', { path: { id: ecosystemId }, body: request });
}

export function startRun(runId: string) {
  return api.post('/runs/{id}/start', { path: { id: runId } });
}

export function saveAnswers(runId: string, answers: Record<string, AnswerInput>) {
  return api.patch('/runs/{id}', { path: { id: runId }, body: { answers } });
}

export function completeRun(runId: string) {
  return api.post('/runs/{id}/complete', { path: { id: runId } });
}

export function reassignRun(runId: string, assigneeId: string) {
  return api.post('/runs/{id}/reassign', { path: { id: runId }, body: { assigneeId } });
}

export function cancelRun(runId: string) {
  return api.post('/runs/{id}/cancel', { path: { id: runId } });
}
