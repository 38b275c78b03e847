import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { workflowLimits, type WorkflowTemplate } from '../../api/workflowTemplates';
import type { WorkflowTemplateEditorState } from '../../hooks/workflows/useWorkflowTemplateEditor';
import { spacing } from '../../theme';
import { IconButton, Text, TextField } from '../ui';
import { TemplateStatus } from './TemplateStatus';

interface TemplateHeadingProps {
  template: WorkflowTemplate | undefined;
  editor: WorkflowTemplateEditorState;
}

export function TemplateHeading({ template, editor }: TemplateHeadingProps) {
  const { t } = useTranslation('workflows');
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.heading}>
      {isRenaming || !template || editor.name.trim() === '' ? (
        <TextField
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          error={editor.nameError}
          autoFocus={isRenaming}
          maxLength={workflowLimits.nameLength}
          returnKeyType="done"
          value={editor.name}
          onChangeText={editor.setName}
          onFocus={() => setIsRenaming(true)}
          onBlur={() => setIsRenaming(false)}
        />
      ) : (
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {editor.name}
          </Text>
          <IconButton icon="create-outline" label={t('editor.rename')} onPress={() => setIsRenaming(true)} />
        </View>
      )}
      <TemplateStatus
        isDraft={editor.isDirty || template?.status !== 'published'}
        publishedVersion={template?.publishedVersion ?? null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
});
