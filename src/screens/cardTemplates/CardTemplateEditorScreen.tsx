import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { CardTemplateEditor } from '../../components/cardTemplates/CardTemplateEditor';
import { AppScreen } from '../../components/layout/AppScreen';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import { hideToast, SubmitBar } from '../../components/ui';
import { useCardTemplates } from '../../hooks/cardTemplates/useCardTemplates';
import { useCardTemplateEditor } from '../../hooks/cardTemplates/useCardTemplateEditor';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';

export function CardTemplateEditorScreen({ navigation, route }: ScreenProps<'CardTemplateEditor'>) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { data: templates } = useCardTemplates();
  // Kept from the first render, so that a refetch cannot replace the draft.
  const [template] = useState(() => templates?.find(({ id }) => id === route.params.templateId));
  const editor = useCardTemplateEditor(template, ({ id: templateId }) => {
    hideToast();
    if (!template) navigation.replace('CardTemplate', { templateId });
    else if (template.id === templateId) navigation.goBack();
    else navigation.popTo('CardTemplate', { templateId });
  });
  const nameError = editor.errors.name && t('validation.nameRequired');
  const saveError = hasErrorCode(editor.saveError, 'not_found')
    ? t('editor.deletedWhileEditing')
    : editor.saveError && getErrorMessage(editor.saveError);
  const error = nameError ?? editor.errors.fields?.message ?? saveError;
  const cardCount = template?.cards.length ?? 0;

  return (
    <AppScreen
      title={t(template ? 'editor.edit' : 'list.new')}
      subtitle={cardCount > 0 ? t('editor.affectedCards', { count: cardCount }) : undefined}
      dismissIcon="close"
      footer={
        <SubmitBar
          error={error}
          label={t('common:actions.save')}
          isBusy={editor.isSaving}
          onPress={editor.save}
        />
      }
    >
      <CardTemplateEditor editor={editor} />
      <DiscardSheet {...editor.discardSheetProps} />
    </AppScreen>
  );
}
