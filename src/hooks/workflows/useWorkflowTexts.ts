import { useTranslation } from 'react-i18next';

import type { Run } from '../../api/runs';
import type { Step, WorkflowTemplate } from '../../api/workflowTemplates';
import { useFormatter } from '../../utils/formatter';
import { MISSING_VALUE, UNIT_SEPARATOR } from '../../utils/numberFormatter';
import { getCheckedItems, type StepAnswer } from '../../utils/workflows/answers';

export function useWorkflowTexts() {
  const { t } = useTranslation('workflows');
  const { formatNumberInput } = useFormatter();

  /** Unrounded, because a rounded reading could look as if it were inside its range. */
  function formatReading(value: number, unit: string | null): string {
    return [formatNumberInput(value), unit].filter(Boolean).join(UNIT_SEPARATOR);
  }

  function getRange({ min, max, unit }: Step): string | null {
    if (min === null) return max === null ? null : t('range.atMost', { max: formatReading(max, unit) });
    if (max === null) return t('range.atLeast', { min: formatReading(min, unit) });
    return t('range.between', { min: formatNumberInput(min), max: formatReading(max, unit) });
  }

  function describeAnswer(step: Step, answer: StepAnswer): string {
    const { value, photos } = answer;
    switch (step.type) {
      case 'instruction':
        return value === true ? t('answer.done') : MISSING_VALUE;
      case 'checklist':
        return t('answer.ticked', { ticked: getCheckedItems(answer).length, total: step.items.length });
      case 'numeric':
        return typeof value === 'number' ? formatReading(value, step.unit) : MISSING_VALUE;
      case 'photo':
        return photos.length > 0 ? t('answer.photos', { count: photos.length }) : MISSING_VALUE;
      case 'choice':
        return typeof value === 'string' ? value : MISSING_VALUE;
    }
  }

  function getTemplateName({ isQuickTask, name }: Pick<WorkflowTemplate, 'isQuickTask' | 'name'>): string {
    return isQuickTask ? t('quickTask.name') : name;
  }

  return {
    getRange,
    describeAnswer,
    getTemplateName,
    /** A quick task is named by what it asks for. */
    getRunTitle: (run: Run) =>
      (run.isQuickTask && (run.note ?? run.sourceMessage?.body)) || getTemplateName(run),
    /** The steps with the built-in one in the user's language. */
    getSteps: ({ isQuickTask, steps }: Run) =>
      isQuickTask ? steps.map((step) => ({ ...step, label: t('quickTask.step') })) : steps,
  };
}
