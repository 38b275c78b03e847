import { useTranslation } from 'react-i18next';

import { ConversationList } from '../../components/conversations/ConversationList';
import { NoChats } from '../../components/conversations/NoChats';
import { UndeliverableMessageBanner } from '../../components/conversations/UndeliverableMessageBanner';
import { PageTitle, QueryBoundary } from '../../components/ui';
import { useConversations } from '../../hooks/conversations/useConversations';
import { useTimelinePrefetch } from '../../hooks/conversations/useTimelinePrefetch';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ChatsTab() {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const query = useConversations(useCurrentEcosystem().id);
  useTimelinePrefetch(query.data);
  const createAction = {
    icon: 'create-outline',
    label: t('chats.create'),
    onPress: () => navigation.navigate('NewChat'),
  } as const;

  return (
    <>
      <PageTitle title={t('chats.title')} actions={[createAction]} />
      {query.data && <UndeliverableMessageBanner conversations={query.data} />}
      <QueryBoundary query={query}>
        {(conversations) => {
          const chats = conversations.filter(({ kind }) => kind === 'chat');
          return chats.length > 0 ? (
            <ConversationList conversations={chats} />
          ) : (
            <NoChats createAction={createAction} />
          );
        }}
      </QueryBoundary>
    </>
  );
}
