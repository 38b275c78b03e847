import type { AreaNavigation } from './areaNavigation';

export type WorkflowsRoutes = {
  NewRun: { alarmId?: string; sourceMessageId?: string; conversationId?: string };
  Run: { runId: string };
  WorkflowTemplates: undefined;
};

export const workflowsNavigation: AreaNavigation = {};
