import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Step } from '../../api/workflowTemplates';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { opacities, spacing } from '../../theme';
import { findMissingProperty } from '../../utils/workflows/steps';
import { Avatar, statusIcons, Text } from '../ui';
import { stepIcons } from './stepIcons';

interface TemplateStepRowProps {
  step: Step;
  onPress: () => void;
}

export function TemplateStepRow({ step, onPress }: TemplateStepRowProps) {
  const { t } = useTranslation('workflows');
  const { getRange } = useWorkflowTexts();
  const missingProperty = findMissingProperty(step);

  function getDetail(): string | null {
    if (missingProperty) return t(`editor.missing.${missingProperty}`);
    if (step.type === 'checklist') return t('editor.items', { count: step.items.length });
    if (step.type === 'choice') return t('editor.options', { count: step.options.length });
    return step.type === 'numeric' ? (getRange(step) ?? step.unit) : null;
  }

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar
        kind="machine"
        icon={missingProperty ? statusIcons.warning : stepIcons[step.type]}
        tone={missingProperty ? 'warning' : 'neutral'}
      />
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={3}>
          {step.label || t('editor.untitled')}
        </Text>
        <Text variant="small" tone={missingProperty ? 'warning' : 'secondary'}>
          {[t(`types.${step.type}`), getDetail()].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  texts: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
