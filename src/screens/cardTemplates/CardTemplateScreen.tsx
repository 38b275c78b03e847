import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteTemplateSheet } from '../../components/cardTemplates/DeleteTemplateSheet';
import { TemplateBots } from '../../components/cardTemplates/TemplateBots';
import { TemplatePreview } from '../../components/cardTemplates/TemplatePreview';
import { AppScreen } from '../../components/layout/AppScreen';
import {
  BottomBar,
  Button,
  CardSkeleton,
  EmptyState,
  QueryBoundary,
  ScreenScrollView,
} from '../../components/ui';
import { useCardTemplates } from '../../hooks/cardTemplates/useCardTemplates';
import type { ScreenProps } from '../../navigation/routes';

export function CardTemplateScreen({ navigation, route }: ScreenProps<'CardTemplate'>) {
  const { t } = useTranslation('cardTemplates');
  const { templateId } = route.params;
  const query = useCardTemplates();
  const [isDeleting, setIsDeleting] = useState(false);
  const template = query.data?.find(({ id }) => id === templateId);

  return (
    <AppScreen
      title={t('title')}
      subtitle={template?.name}
      actions={
        template && [
          { icon: 'trash-outline', label: t('delete.confirm'), onPress: () => setIsDeleting(true) },
        ]
      }
      footer={
        template && (
          <BottomBar>
            <Button
              label={t('editor.edit')}
              icon="create-outline"
              onPress={() => navigation.navigate('CardTemplateEditor', { templateId })}
            />
          </BottomBar>
        )
      }
    >
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {() =>
          template ? (
            <ScreenScrollView>
              <TemplatePreview content={template} />
              <TemplateBots template={template} />
            </ScreenScrollView>
          ) : (
            <EmptyState icon="trash-outline" title={t('deleted')} />
          )
        }
      </QueryBoundary>
      {template && isDeleting && (
        <DeleteTemplateSheet
          template={template}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </AppScreen>
  );
}
