import { useTranslation } from 'react-i18next';

import { AppScreen } from '../../components/layout/AppScreen';
import { CardSkeleton, EmptyState, QueryBoundary } from '../../components/ui';
import { NewRunForm } from '../../components/workflows/NewRunForm';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useNewRunSource } from '../../hooks/workflows/useNewRunSource';
import type { ScreenProps } from '../../navigation/routes';

export function NewRunScreen({ route: { params }, navigation }: ScreenProps<'NewRun'>) {
  const { t } = useTranslation('workflows');
  const userId = useCurrentUser().id;
  const isAdmin = useHasRole('admin');
  const query = useNewRunSource(params.alarmId, params.sourceMessageId);

  if (query.data?.templates.length) {
    return <NewRunForm source={{ ...query.data, assigneeId: params.assigneeId ?? userId }} />;
  }
  const manageAction = {
    label: t('templates.title'),
    onPress: () => navigation.navigate('WorkflowTemplates'),
  };
  return (
    <AppScreen title={t('newRun.title')} dismissIcon="close">
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {() => (
          <EmptyState
            icon="list-outline"
            title={t('newRun.noTemplates.title')}
            message={t('newRun.noTemplates.message')}
            action={isAdmin ? manageAction : undefined}
          />
        )}
      </QueryBoundary>
    </AppScreen>
  );
}
