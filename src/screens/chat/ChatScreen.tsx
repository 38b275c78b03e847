import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '../../api/apiError';
import type { Conversation } from '../../api/conversations';
import { ConversationView } from '../../components/chat/ConversationView';
import { StreamSkeleton } from '../../components/chat/StreamSkeleton';
import { AppScreen } from '../../components/layout/AppScreen';
import { QueryBoundary, type HeaderAction } from '../../components/ui';
import { useChatSubtitle } from '../../hooks/chat/useChatSubtitle';
import { useConversation } from '../../hooks/conversations/useConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/routes';

function LoadedChat({ conversation, messageId }: { conversation: Conversation; messageId?: string }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const subtitle = useChatSubtitle(conversation);
  const infoAction: HeaderAction = {
    icon: 'information-circle-outline',
    label: t('header.info'),
    onPress: () => navigation.navigate('ChatInfo', { conversationId: conversation.id }),
  };

  return (
    <AppScreen
      title={conversation.title}
      subtitle={subtitle}
      actions={[infoAction]}
      offlineMessage={t('header.offline')}
    >
      <ConversationView
        key={`${conversation.id} ${messageId}`}
        conversation={conversation}
        messageId={messageId}
      />
    </AppScreen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation('chat');
  const { conversationId, messageId } = route.params;
  const query = useConversation(conversationId);

  if (query.data && !hasErrorStatus(query.error, 404))
    return <LoadedChat conversation={query.data} messageId={messageId} />;
  return (
    <AppScreen title={t('header.fallbackTitle')}>
      <QueryBoundary query={query} skeleton={<StreamSkeleton />} />
    </AppScreen>
  );
}
