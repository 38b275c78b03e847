import { useTranslation } from 'react-i18next';

import { workflowLimits, type Step } from '../../api/workflowTemplates';
import { useStepForm } from '../../hooks/workflows/useStepForm';
import { ConfirmSheet, ControlledNumberField, ControlledTextField, FormRow } from '../ui';

interface StepSheetProps {
  step: Step;
  onSave: (step: Step) => void;
  onClose: () => void;
}

const BOUND_NAMES = ['min', 'max'] as const;

export function StepSheet({ step, onSave, onClose }: StepSheetProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const { control, handleSubmit, formState } = useStepForm(step);
  const { type } = step;
  const listName = type === 'checklist' ? 'items' : 'options';

  return (
    <ConfirmSheet
      isVisible
      title={t(`types.${type}`)}
      description={t(type === 'numeric' ? 'stepForm.rangeHint' : `editor.typeHints.${type}`)}
      confirmLabel={t('common:actions.done')}
      isDismissible={!formState.isDirty}
      onConfirm={handleSubmit((values) => onSave({ ...step, ...values }))}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label={t('stepForm.label')}
        maxLength={workflowLimits.labelLength}
      />
      {(type === 'checklist' || type === 'choice') && (
        <ControlledTextField
          control={control}
          name={listName}
          label={t(`stepForm.${listName}`)}
          hint={t('stepForm.onePerLine')}
          multiline
        />
      )}
      {type === 'numeric' && (
        <>
          <FormRow>
            {BOUND_NAMES.map((name) => (
              <ControlledNumberField
                key={name}
                control={control}
                name={name}
                size="regular"
                label={t(`stepForm.${name}`)}
              />
            ))}
          </FormRow>
          <ControlledTextField
            control={control}
            name="unit"
            label={t('stepForm.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={workflowLimits.unitLength}
          />
        </>
      )}
      <ControlledTextField
        control={control}
        name="description"
        label={t('stepForm.description')}
        multiline
        maxLength={workflowLimits.textLength}
      />
    </ConfirmSheet>
  );
}
