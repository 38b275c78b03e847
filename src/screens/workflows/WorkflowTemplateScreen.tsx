import { useTranslation } from 'react-i18next';

import { AppScreen } from '../../components/layout/AppScreen';
import { CardSkeleton, QueryBoundary } from '../../components/ui';
import { WorkflowTemplateEditor } from '../../components/workflows/WorkflowTemplateEditor';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useLatestTemplates } from '../../hooks/workflows/useTemplates';
import type { ScreenProps } from '../../navigation/routes';

export function WorkflowTemplateScreen({ route, navigation }: ScreenProps<'WorkflowTemplate'>) {
  const { t } = useTranslation('workflows');
  const { templateId } = route.params;
  const query = useLatestTemplates(useCurrentEcosystem().id);

  // Without a stored template the editor holds a new one, so edits survive another admin's deletion.
  if (!templateId || query.data) {
    const template = query.data?.find(({ id }) => id === templateId);
    return (
      <WorkflowTemplateEditor
        template={template}
        isDeleted={templateId !== undefined && !template}
        onCreated={(id) => navigation.setParams({ templateId: id })}
      />
    );
  }
  return (
    <AppScreen title={t('editor.title')}>
      <QueryBoundary query={query} skeleton={<CardSkeleton />} />
    </AppScreen>
  );
}
