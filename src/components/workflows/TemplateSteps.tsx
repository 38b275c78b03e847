import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { workflowLimits, type Step } from '../../api/workflowTemplates';
import type { WorkflowTemplateEditorState } from '../../hooks/workflows/useWorkflowTemplateEditor';
import { spacing } from '../../theme';
import { upsertItem } from '../../utils/upsertItem';
import { createStep, STEP_TYPES } from '../../utils/workflows/steps';
import { Banner, Button, MenuSheet, ReorderableList, showToast, type MenuItem } from '../ui';
import { stepIcons } from './stepIcons';
import { StepSheet } from './StepSheet';
import { TemplateStepRow } from './TemplateStepRow';

interface TemplateStepsProps {
  editor: WorkflowTemplateEditorState;
  header: ReactElement;
  /** Shown under "Add step". */
  footer: ReactNode;
}

/** The editor's list of steps, with the sheets that add and edit one. */
export function TemplateSteps({ editor: { steps, updateSteps }, header, footer }: TemplateStepsProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const [isTypeMenuVisible, setIsTypeMenuVisible] = useState(false);
  const [editedStep, setEditedStep] = useState<Step | null>(null);

  function saveStep(saved: Step) {
    updateSteps((current) => upsertItem(current, saved, ({ id }) => id === saved.id));
    setEditedStep(null);
  }

  function deleteStep(step: Step) {
    const index = steps.indexOf(step);
    const omitStep = (current: Step[]) => current.filter(({ id }) => id !== step.id);
    const restoreStep = () =>
      updateSteps((current) => [
        ...omitStep(current).slice(0, index),
        step,
        ...omitStep(current).slice(index),
      ]);
    updateSteps(omitStep);
    showToast(t('editor.stepDeleted'), { action: { label: t('editor.undo'), onPress: restoreStep } });
  }

  const getMenuItems = (step: Step): MenuItem[] => [
    { label: t('common:actions.edit'), icon: 'create-outline', onPress: () => setEditedStep(step) },
    {
      label: t('editor.deleteStep'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteStep(step),
    },
  ];

  const listFooter = (
    <View style={styles.footer}>
      {steps.length === 0 && <Banner icon="list-outline" message={t('editor.noSteps')} />}
      {steps.length < workflowLimits.stepCount ? (
        <Button
          label={t('editor.addStep')}
          icon="add"
          variant="secondary"
          size="regular"
          onPress={() => setIsTypeMenuVisible(true)}
        />
      ) : (
        <Banner message={t('editor.stepLimit', { limit: workflowLimits.stepCount })} />
      )}
      <View style={styles.secondaryFooter}>{footer}</View>
    </View>
  );

  return (
    <>
      <ReorderableList
        items={steps}
        getKey={({ id }) => id}
        getLabel={({ label }) => label || t('editor.untitled')}
        renderItem={(step) => <TemplateStepRow step={step} onPress={() => setEditedStep(step)} />}
        onReorder={(reordered) => updateSteps(() => reordered)}
        getMenuItems={getMenuItems}
        header={header}
        footer={listFooter}
      />
      <MenuSheet
        isVisible={isTypeMenuVisible}
        title={t('editor.addStep')}
        items={STEP_TYPES.map((type) => ({
          label: t(`types.${type}`),
          description: t(`editor.typeHints.${type}`),
          icon: stepIcons[type],
          onPress: () => setEditedStep(createStep(randomUUID(), type)),
        }))}
        onClose={() => setIsTypeMenuVisible(false)}
      />
      {editedStep && (
        <StepSheet
          key={editedStep.id}
          step={editedStep}
          onSave={saveStep}
          onClose={() => setEditedStep(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md }, secondaryFooter: { marginTop: spacing.xl } });
