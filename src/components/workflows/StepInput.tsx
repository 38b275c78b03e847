import { useTranslation } from 'react-i18next';

import type { Step } from '../../api/workflowTemplates';
import type { StepEditor } from '../../hooks/workflows/stepEditor';
import { getCheckedItems, type StepAnswer } from '../../utils/workflows/answers';
import { PhotoInput } from './PhotoInput';
import { ReadingInput } from './ReadingInput';
import { CheckableRow } from './CheckableRow';

interface StepInputProps {
  step: Step;
  answer: StepAnswer;
  editor: StepEditor;
}

/** The control that the step's type calls for. */
export function StepInput({ step, answer, editor }: StepInputProps) {
  const { t } = useTranslation('workflows');
  const setValue = (value: StepAnswer['value']) => editor.changeAnswer(step.id, { value });
  const checkedItems = getCheckedItems(answer);

  function toggleItem(item: string) {
    setValue(
      checkedItems.includes(item) ? checkedItems.filter((other) => other !== item) : [...checkedItems, item],
    );
  }

  switch (step.type) {
    case 'instruction':
      return (
        <CheckableRow
          role="checkbox"
          label={t('run.confirm')}
          isChecked={answer.value === true}
          onPress={() => setValue(answer.value !== true)}
        />
      );
    case 'checklist':
      return step.items.map((item) => (
        <CheckableRow
          key={item}
          role="checkbox"
          label={item}
          isChecked={checkedItems.includes(item)}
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
        <CheckableRow
          key={option}
          role="radio"
          label={option}
          isChecked={answer.value === option}
          onPress={() => setValue(option)}
        />
      ));
  }
}
