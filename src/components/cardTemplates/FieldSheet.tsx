import { useTranslation } from 'react-i18next';

import type { CardFieldDefinition } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { DISPLAY_TYPES, useFieldForm } from '../../hooks/cardTemplates/useFieldForm';
import { createSampleField, createSampleHistory } from '../../utils/cardTemplates/samples';
import { FieldReadout } from '../cards/FieldReadout';
import {
  ConfirmSheet,
  ControlledNumberField,
  ControlledSegments,
  ControlledTextField,
  FormRow,
  Surface,
} from '../ui';
import { RuleList } from './RuleList';

interface FieldSheetProps {
  field: CardFieldDefinition | undefined;
  usedKeys: string[];
  onSave: (field: CardFieldDefinition) => void;
  onClose: () => void;
}

export function FieldSheet({ field, usedKeys, onSave, onClose }: FieldSheetProps) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { form, values, suggestedKey, previewField } = useFieldForm(field, usedKeys);
  const { control, formState } = form;
  const hasScale = values.displayType === 'gauge' || values.displayType === 'progress';
  const hasScaleError = Boolean(formState.errors.min ?? formState.errors.max);

  return (
    <ConfirmSheet
      isVisible
      title={t(field ? 'field.edit' : 'field.new')}
      confirmLabel={t(field ? 'common:actions.done' : 'field.add')}
      isDismissible={!formState.isDirty}
      onConfirm={form.handleSubmit((saved) => onSave(saved))}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label={t('field.label')}
        placeholder={t('field.labelExample')}
        maxLength={cardLimits.nameLength}
      />
      <FormRow>
        <ControlledTextField
          control={control}
          name="unit"
          label={t('unit')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={cardLimits.unitLength}
        />
        <ControlledNumberField
          control={control}
          name="decimalPlaces"
          size="regular"
          label={t('field.decimalPlaces')}
          placeholder={t('field.automatic')}
        />
      </FormRow>
      <ControlledSegments
        control={control}
        name="displayType"
        label={t('field.displayType')}
        options={DISPLAY_TYPES.map((value) => ({ value, label: t(`field.displayTypes.${value}`) }))}
      />
      {(hasScale || hasScaleError) && (
        <FormRow>
          <ControlledNumberField
            control={control}
            name="min"
            size="regular"
            label={t('min')}
            placeholder={t('field.automatic')}
          />
          <ControlledNumberField
            control={control}
            name="max"
            size="regular"
            label={t('max')}
            placeholder={t('field.automatic')}
          />
        </FormRow>
      )}
      <Surface>
        <FieldReadout
          field={createSampleField(previewField)}
          layout="full"
          sparkline={createSampleHistory(previewField.key)}
        />
      </Surface>
      <RuleList
        rules={values.alarmRules}
        fieldLabel={previewField.label}
        unit={previewField.unit}
        onChange={(rules) => form.setValue('alarmRules', rules, { shouldDirty: true })}
      />
      <ControlledTextField
        control={control}
        name="key"
        label={t('field.key')}
        hint={t(field ? 'field.keyChangeHint' : 'field.keyHint')}
        placeholder={suggestedKey}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={cardLimits.nameLength}
      />
    </ConfirmSheet>
  );
}
