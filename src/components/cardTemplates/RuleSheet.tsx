import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AlarmRule } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { RULE_DIRECTIONS, RULE_SEVERITIES, useRuleForm } from '../../hooks/cardTemplates/useRuleForm';
import { ConfirmSheet, ControlledNumberField, ControlledSegments, ControlledTextField } from '../ui';
import { PublishedTemplateField } from '../workflows/PublishedTemplateField';

interface RuleSheetProps {
  rule: AlarmRule | undefined;
  otherRules: AlarmRule[];
  fieldLabel: string;
  unit: string | undefined;
  onSave: (rule: AlarmRule) => void;
  onClose: () => void;
}

export function RuleSheet({ rule, otherRules, fieldLabel, unit, onSave, onClose }: RuleSheetProps) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { control, handleSubmit, formState } = useRuleForm(rule, otherRules);
  const direction = useWatch({ control, name: 'direction' });

  return (
    <ConfirmSheet
      isVisible
      title={t(rule ? 'rule.edit' : 'rule.new')}
      confirmLabel={t(rule ? 'common:actions.done' : 'rule.add')}
      isDismissible={!formState.isDirty}
      onConfirm={handleSubmit((saved) => onSave(saved))}
      onClose={onClose}
    >
      <ControlledSegments
        control={control}
        name="direction"
        label={t('rule.direction')}
        options={RULE_DIRECTIONS.map((value) => ({ value, label: t(`rule.directions.${value}`) }))}
      />
      <ControlledNumberField
        control={control}
        name="threshold"
        size="regular"
        label={t('rule.threshold')}
        unit={unit}
      />
      <ControlledSegments
        control={control}
        name="severity"
        label={t('rule.severity')}
        options={RULE_SEVERITIES.map((value) => ({ value, label: t(`common:severities.${value}`) }))}
      />
      <ControlledNumberField
        control={control}
        name="deadband"
        size="regular"
        label={t(`rule.deadband.${direction}`)}
        hint={t('rule.deadbandHint')}
        placeholder="0"
        unit={unit}
      />
      <ControlledNumberField
        control={control}
        name="delaySeconds"
        size="regular"
        label={t('rule.delay')}
        hint={t('rule.delayHint')}
        placeholder="0"
        unit={t('rule.seconds')}
      />
      <ControlledTextField
        control={control}
        name="title"
        label={t('rule.title')}
        placeholder={fieldLabel}
        maxLength={cardLimits.ruleTitleLength}
      />
      <Controller
        control={control}
        name="workflowTemplateId"
        render={({ field: { value, onChange } }) => (
          <PublishedTemplateField value={value} onChange={onChange} />
        )}
      />
    </ConfirmSheet>
  );
}
