import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CardActionDefinition } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { INPUT_TYPES, useActionForm } from '../../hooks/cardTemplates/useActionForm';
import { createKey } from '../../utils/cardTemplates/createKey';
import { ROLES } from '../../utils/roles';
import {
  ConfirmSheet,
  ControlledNumberField,
  ControlledSegments,
  ControlledTextField,
  FormRow,
  Surface,
  SwitchRow,
} from '../ui';

interface ActionDefinitionSheetProps {
  action: CardActionDefinition | undefined;
  usedIds: string[];
  onSave: (action: CardActionDefinition) => void;
  onClose: () => void;
}

export function ActionDefinitionSheet({ action, usedIds, onSave, onClose }: ActionDefinitionSheetProps) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { control, handleSubmit, setValue, formState } = useActionForm(action, usedIds);
  const [label, inputType, requiresConfirmation] = useWatch({
    control,
    name: ['label', 'input.type', 'requiresConfirmation'],
  });

  return (
    <ConfirmSheet
      isVisible
      title={t(action ? 'action.edit' : 'action.new')}
      confirmLabel={t(action ? 'common:actions.done' : 'action.add')}
      isDismissible={!formState.isDirty}
      onConfirm={handleSubmit((saved) => onSave(saved))}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label={t('action.label')}
        placeholder={t('action.labelExample')}
        maxLength={cardLimits.nameLength}
      />
      <ControlledSegments
        control={control}
        name="minRole"
        label={t('action.minRole')}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      />
      <ControlledSegments
        control={control}
        name="input.type"
        label={t('action.input')}
        options={INPUT_TYPES.map((value) => ({ value, label: t(`action.inputTypes.${value}`) }))}
      />
      {inputType === 'none' && (
        <Surface isPadded={false}>
          <SwitchRow
            title={t('action.requiresConfirmation')}
            value={requiresConfirmation}
            onChange={(value) => setValue('requiresConfirmation', value, { shouldDirty: true })}
          />
        </Surface>
      )}
      {inputType === 'number' && (
        <>
          <FormRow>
            <ControlledNumberField control={control} name="input.min" size="regular" label={t('min')} />
            <ControlledNumberField control={control} name="input.max" size="regular" label={t('max')} />
          </FormRow>
          <ControlledTextField
            control={control}
            name="input.unit"
            label={t('unit')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={cardLimits.unitLength}
          />
        </>
      )}
      {inputType === 'choice' && (
        <ControlledTextField
          control={control}
          name="input.options"
          label={t('action.options')}
          hint={t('action.optionsHint')}
          multiline
        />
      )}
      {(inputType !== 'none' || requiresConfirmation) && (
        <ControlledTextField
          control={control}
          name="description"
          label={t('action.description')}
          hint={t('action.descriptionHint')}
          maxLength={cardLimits.textLength}
        />
      )}
      <ControlledTextField
        control={control}
        name="command"
        label={t('action.command')}
        hint={t('action.commandHint')}
        placeholder={action?.id ?? createKey(label, usedIds, 'action')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={cardLimits.textLength}
      />
    </ConfirmSheet>
  );
}
