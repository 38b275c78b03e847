import type { WorkflowTemplateContent } from '../api/workflowTemplates';
import { requireRole } from '../components/layout/RoleGuard';
import { AssignedRunCache } from '../components/workflows/AssignedRunCache';
import { InterruptedPickRecovery } from '../components/workflows/InterruptedPickRecovery';
import { useOpenRunCount } from '../hooks/workflows/useRunLists';
import { ChooseAssigneeScreen } from '../screens/workflows/ChooseAssigneeScreen';
import { NewRunScreen } from '../screens/workflows/NewRunScreen';
import { ReassignRunScreen } from '../screens/workflows/ReassignRunScreen';
import { RunScreen } from '../screens/workflows/RunScreen';
import { TasksTab } from '../screens/workflows/TasksTab';
import { WorkflowPreviewScreen } from '../screens/workflows/WorkflowPreviewScreen';
import { WorkflowTemplateScreen } from '../screens/workflows/WorkflowTemplateScreen';
import { WorkflowTemplatesScreen } from '../screens/workflows/WorkflowTemplatesScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type WorkflowsRoutes = {
  NewRun: { alarmId?: string; sourceMessageId?: string; assigneeId?: string };
  ChooseAssignee: { assigneeId: string };
  Run: { runId: string };
  ReassignRun: { runId: string };
  WorkflowTemplates: undefined;
  WorkflowTemplate: { templateId?: string };
  WorkflowPreview: WorkflowTemplateContent;
};

export const workflowsNavigation: AreaNavigation = {
  screens: (
    <>
      <Stack.Screen name="NewRun" component={NewRunScreen} />
      <Stack.Screen name="Run" component={RunScreen} getId={({ params }) => params.runId} />
      <Stack.Group screenLayout={requireRole('supervisor')}>
        <Stack.Screen name="ChooseAssignee" component={ChooseAssigneeScreen} />
        <Stack.Screen name="ReassignRun" component={ReassignRunScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={requireRole('admin')}>
        <Stack.Screen name="WorkflowTemplates" component={WorkflowTemplatesScreen} />
        <Stack.Screen name="WorkflowTemplate" component={WorkflowTemplateScreen} />
        <Stack.Screen name="WorkflowPreview" component={WorkflowPreviewScreen} />
      </Stack.Group>
    </>
  ),
  drawerEntries: [
    {
      route: 'WorkflowTemplates',
      labelKey: 'drawer.workflowTemplates',
      icon: 'list-outline',
      minimumRole: 'admin',
      order: 40,
    },
  ],
  inboxTabs: { Tasks: { Screen: TasksTab, useBadge: () => ({ count: useOpenRunCount('mine') }) } },
  signedInComponents: [AssignedRunCache, InterruptedPickRecovery],
};
