import { useTranslation } from 'react-i18next';

import type { Step } from '../../api/workflowTemplates';
import type { StepEditor } from '../../hooks/workflows/useRunEditor';
import { getTickedItems, type StepAnswer } from '../../utils/workflows/answers';
import { PhotoInput } from './PhotoInput';
import { ReadingInput } from './ReadingInput';
import { TickRow } from './TickRow';

interface StepInputProps {
  step: Step;
  answer: StepAnswer;
  editor: StepEditor;
}

/** The control that the step's type calls for. */
export function StepInput({ step, answer, editor }: StepInputProps) {
  const { t } = useTranslation('workflows');
  const setValue = (value: StepAnswer['value']) => editor.changeAnswer(step.id, { value });
  const tickedItems = getTickedItems(answer);

  function toggleItem(item: string) {
    setValue(
      tickedItems.includes(item) ? tickedItems.filter((other) => other !== item) : [...tickedItems, item],
    );
  }

  switch (step.type) {
    case 'instruction':
      return (
        <TickRow
          role="checkbox"
          label={t('run.confirm')}
          isChecked={answer.value === true}
          onPress={() => setValue(answer.value !== true)}
        />
      );
    case 'checklist':
      return step.items.map((item) => (
        <TickRow
          key={item}
          role="checkbox"
          label={item}
          isChecked={tickedItems.includes(item)}
          onPress={() => toggleItem(item)}
        />
      ));
    case 'numeric':
      return (
        <ReadingInput
          step={step}
          answer={answer}
          onChange={(changes) => editor.changeAnswer(step.id, changes)}
        />
      );
    case 'photo':
      return <PhotoInput stepId={step.id} photos={answer.photos} editor={editor} />;
    case 'choice':
      return step.options.map((option) => (
        <TickRow
          key={option}
          role="radio"
          label={option}
          isChecked={answer.value === option}
          onPress={() => setValue(option)}
        />
      ));
  }
}
