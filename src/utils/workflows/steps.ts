import type { Step } from '../../api/workflowTemplates';

export const STEP_TYPES = ['instruction', 'checklist', 'numeric', 'photo', 'choice'] as const;

const MIN_OPTION_COUNT = 2;

export function createStep(id: string, type: Step['type']): Step {
  return { id, type, label: '', description: null, items: [], options: [], unit: null, min: null, max: null };
}

/** Returns the first property that publishing requires and `step` lacks, or null. */
export function findMissingProperty(step: Step): 'label' | 'items' | 'options' | null {
  if (step.label === '') return 'label';
  if (step.type === 'checklist' && step.items.length === 0) return 'items';
  if (step.type === 'choice' && step.options.length < MIN_OPTION_COUNT) return 'options';
  return null;
}
