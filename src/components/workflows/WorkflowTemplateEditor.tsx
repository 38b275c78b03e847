import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkflowTemplate } from '../../api/workflowTemplates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWorkflowTemplateEditor } from '../../hooks/workflows/useWorkflowTemplateEditor';
import { AppScreen } from '../layout/AppScreen';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { DiscardSheet } from '../layout/DiscardSheet';
import { Banner, BottomBar, Button, EmptyState, type HeaderAction } from '../ui';
import { TemplateHeading } from './TemplateHeading';
import { TemplateSteps } from './TemplateSteps';

interface WorkflowTemplateEditorProps {
  /** Undefined until a new template is first saved. */
  template: WorkflowTemplate | undefined;
  /** True if the opened template no longer exists. */
  isDeleted: boolean;
  onCreated: (templateId: string) => void;
}

export function WorkflowTemplateEditor({ template, isDeleted, onCreated }: WorkflowTemplateEditorProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const navigation = useAppNavigation();
  const editor = useWorkflowTemplateEditor(template, onCreated);
  const { name, steps, isDirty, pendingKind, saveError } = editor;
  const guard = useDiscardGuard(isDirty);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  function leaveScreen() {
    setIsDeleteSheetVisible(false);
    guard.allowLeaving();
    navigation.goBack();
  }

  if (isDeleted && !isDirty) {
    return (
      <AppScreen title={t('editor.title')}>
        <EmptyState icon="trash-outline" title={t('editor.deleted')} />
      </AppScreen>
    );
  }

  const previewAction: HeaderAction = {
    icon: 'eye-outline',
    label: t('editor.preview'),
    isDisabled: steps.length === 0,
    onPress: () => navigation.navigate('WorkflowPreview', { name, steps }),
  };

  const footer = (isDirty || template?.status !== 'published') && (
    <BottomBar>
      {saveError && <Banner tone="critical" message={saveError} />}
      <Button
        label={t('editor.publish', { version: (template?.publishedVersion ?? 0) + 1 })}
        isBusy={pendingKind === 'publication'}
        isDisabled={pendingKind === 'draft'}
        onPress={() => editor.saveTemplate('publication')}
      />
      {isDirty && (
        <Button
          label={t('editor.saveDraft')}
          variant="secondary"
          size="regular"
          isBusy={pendingKind === 'draft'}
          isDisabled={pendingKind === 'publication'}
          onPress={() => editor.saveTemplate('draft')}
        />
      )}
    </BottomBar>
  );

  const deleteButton = template && (
    <Button
      label={t('editor.delete')}
      variant="destructive"
      size="regular"
      onPress={() => setIsDeleteSheetVisible(true)}
    />
  );

  return (
    <AppScreen title={t('editor.title')} actions={[previewAction]} footer={footer}>
      <TemplateSteps
        editor={editor}
        header={<TemplateHeading template={template} editor={editor} />}
        footer={deleteButton}
      />
      {template && isDeleteSheetVisible && (
        <ConfirmRequestSheet
          title={t('editor.deleteTitle', { name: template.name })}
          description={t('editor.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          confirmVariant="destructive"
          request={() => editor.deleteTemplate(template).then(leaveScreen)}
          onClose={() => setIsDeleteSheetVisible(false)}
        />
      )}
      <DiscardSheet {...guard.sheetProps} />
    </AppScreen>
  );
}
