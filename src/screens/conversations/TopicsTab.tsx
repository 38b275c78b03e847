import { useTranslation } from 'react-i18next';

import { ConversationList } from '../../components/conversations/ConversationList';
import { EmptyState, PageTitle, QueryBoundary } from '../../components/ui';
import { useConversations } from '../../hooks/conversations/useConversations';
import { useCurrentEcosystem, useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TopicsTab() {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const query = useConversations(useCurrentEcosystem().id);
  const canCreate = useHasRole('supervisor');
  const createAction = {
    icon: 'add',
    label: t('topics.create'),
    onPress: () => navigation.navigate('NewTopic'),
  } as const;

  return (
    <>
      <PageTitle title={t('topics.title')} actions={canCreate ? [createAction] : []} />
      <QueryBoundary query={query}>
        {(conversations) => {
          const topics = conversations.filter(({ kind }) => kind === 'topic');
          if (topics.length > 0) return <ConversationList conversations={topics} />;
          return (
            <EmptyState
              icon="albums-outline"
              title={t('topics.empty.title')}
              message={t(canCreate ? 'topics.empty.supervisorMessage' : 'topics.empty.operatorMessage')}
              action={canCreate ? createAction : undefined}
            />
          );
        }}
      </QueryBoundary>
    </>
  );
}
