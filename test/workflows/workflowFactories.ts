import type { Run } from '../../src/api/runs';
import type { Step, WorkflowTemplate } from '../../src/api/workflowTemplates';
import { createStep } from '../../src/utils/workflows/steps';
import { CREATED_AT, ECOSYSTEM_ID, USER_ID } from '../support';

export const READING_STEP: Step = {
  ...createStep('drop', 'numeric'),
  label: 'Pressure drop',
  unit: 'bar',
  min: 0,
  max: 10,
};
export const PHOTO_STEP: Step = { ...createStep('filter', 'photo'), label: 'Photograph the filter' };
export const CHECKLIST_STEP: Step = {
  ...createStep('cooler', 'checklist'),
  label: 'Inspect the cooler',
  items: ['Fan turns', 'Fins clean'],
};

export function createRun(overrides: Partial<Run> = {}): Run {
  return {
    id: 'run-1',
    ecosystemId: ECOSYSTEM_ID,
    templateId: 'template-1',
    templateVersion: 1,
    name: 'Oil check',
    isQuickTask: false,
    steps: [READING_STEP],
    asset: 'Press-07',
    note: null,
    assigneeId: USER_ID,
    assigneeName: 'Maya Okafor',
    conversationId: null,
    alarmId: null,
    alarmTitle: null,
    sourceMessage: null,
    state: 'in_progress',
    currentStep: 0,
    answers: {},
    lateAnswers: [],
    createdBy: 'l.brandt',
    createdByName: 'Lena Brandt',
    createdAt: CREATED_AT,
    startedAt: CREATED_AT,
    completedAt: null,
    cancelledAt: null,
    cancelledByName: null,
    revision: 1,
    ...overrides,
  };
}

export function createTemplate(overrides: Partial<WorkflowTemplate> = {}): WorkflowTemplate {
  return {
    id: 'template-1',
    ecosystemId: ECOSYSTEM_ID,
    name: 'Oil check',
    version: 1,
    status: 'published',
    steps: [READING_STEP, PHOTO_STEP],
    publishedVersion: 1,
    isQuickTask: false,
    updatedAt: CREATED_AT,
    revision: 1,
    ...overrides,
  };
}
