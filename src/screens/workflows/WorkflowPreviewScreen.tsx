import { useTranslation } from 'react-i18next';

import { IconCaption } from '../../components/ui';
import { StepperScreen } from '../../components/workflows/StepperScreen';
import { usePreviewEditor } from '../../hooks/workflows/usePreviewEditor';
import type { ScreenProps } from '../../navigation/routes';

export function WorkflowPreviewScreen({ route: { params }, navigation }: ScreenProps<'WorkflowPreview'>) {
  const { t } = useTranslation('workflows');
  const editor = usePreviewEditor(() => navigation.goBack());

  return (
    <StepperScreen
      title={params.name || t('editor.title')}
      subtitle={t('editor.preview')}
      steps={params.steps}
      editor={editor}
      allowsSkipping
      status={<IconCaption icon="eye-outline" text={t('editor.previewNotice')} />}
    />
  );
}
