import { useTranslation } from 'react-i18next';

import type { Step } from '../../api/workflowTemplates';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { useFormatter } from '../../utils/formatter';
import { isOutOfRange, type StepAnswer } from '../../utils/workflows/answers';
import { NumberField } from '../ui';

interface ReadingInputProps {
  step: Step;
  answer: StepAnswer;
  onChange: (changes: Partial<StepAnswer>) => void;
}

const MAX_TEXT_LENGTH = 24;
/** The start of a number, which is not an error yet. */
const NUMBER_PREFIX = /^\s*[-−+]?[.,]?\s*$/;

export function ReadingInput({ step, answer, onChange }: ReadingInputProps) {
  const { t } = useTranslation('workflows');
  const { parseNumber, formatNumberInput } = useFormatter();
  const range = useWorkflowTexts().getRange(step);
  const text = answer.text ?? formatNumberInput(typeof answer.value === 'number' ? answer.value : null);

  function getError(): string | undefined {
    if (isOutOfRange(step, answer)) return t('range.outside', { range });
    const result = parseNumber(text);
    return result.isValid || NUMBER_PREFIX.test(text) ? undefined : result.hint;
  }

  function handleChangeText(typedText: string) {
    const result = parseNumber(typedText);
    onChange({ text: typedText, value: result.isValid ? result.value : null });
  }

  return (
    <NumberField
      label={t('run.reading')}
      isLabelHidden
      unit={step.unit ?? undefined}
      hint={range ? t('range.expected', { range }) : undefined}
      error={getError()}
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
