import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { workflowLimits } from '../../api/workflowTemplates';
import { useConversations } from '../../hooks/conversations/useConversations';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useAssetSuggestions } from '../../hooks/workflows/useAssetSuggestions';
import type { NewRunFormState, NewRunSource } from '../../hooks/workflows/useNewRunForm';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { spacing } from '../../theme';
import { sortByActivity } from '../../utils/conversations/activity';
import { ControlledTextField, FilterChip, SelectField } from '../ui';

interface NewRunFieldsProps {
  source: NewRunSource;
  state: NewRunFormState;
}

export function NewRunFields({ source: { templates, alarm, message }, state }: NewRunFieldsProps) {
  const { t } = useTranslation('workflows');
  const { getTemplateName } = useWorkflowTexts();
  const { control, setValue } = state.form;
  const [templateId, asset] = useWatch({ control, name: ['templateId', 'asset'] });
  const assetSuggestions = useAssetSuggestions(asset);
  const { data: conversations = [] } = useConversations(useCurrentEcosystem().id);
  const needsTask = templateId === state.quickTaskId && !message?.body;

  const templateOptions = templates.map((template) => ({
    value: template.id,
    label: getTemplateName(template),
    description: template.isQuickTask
      ? t('quickTask.description')
      : t('stepCount', { count: template.steps.length }),
  }));
  const conversationOptions = sortByActivity(conversations)
    .filter(({ id, kind }) => kind === 'chat' || id === message?.conversationId)
    .map(({ id, title }) => ({ value: id, label: title }));

  return (
    <>
      <Controller
        control={control}
        name="templateId"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('newRun.template')}
            hint={field.value === state.linkedTemplateId ? t('newRun.linkedHint') : undefined}
            error={fieldState.error?.message}
            options={templateOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.asset}>
        <ControlledTextField
          control={control}
          name="asset"
          label={t('newRun.asset')}
          placeholder={t('newRun.assetPlaceholder')}
          autoCorrect={false}
          maxLength={workflowLimits.assetLength}
        />
        <View style={styles.suggestions}>
          {assetSuggestions.map((name) => (
            <FilterChip
              key={name}
              label={name}
              onPress={() => setValue('asset', name, { shouldDirty: true })}
            />
          ))}
        </View>
      </View>
      <ControlledTextField
        control={control}
        name="note"
        label={t(needsTask ? 'newRun.task' : 'newRun.note')}
        multiline
        maxLength={workflowLimits.textLength}
      />
      {!alarm && (
        <Controller
          control={control}
          name="conversationId"
          render={({ field }) => (
            <SelectField<string | null>
              label={t('newRun.chat')}
              options={[{ value: null, label: t('newRun.noChat') }, ...conversationOptions]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  asset: { gap: spacing.xs },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
