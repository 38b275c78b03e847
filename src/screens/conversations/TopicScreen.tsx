import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getMessageQuery, type Message } from '../../api/messages';
import { ConversationView } from '../../components/chat/ConversationView';
import { StreamSkeleton } from '../../components/chat/StreamSkeleton';
import { ArchivedNotice } from '../../components/conversations/ArchivedNotice';
import { TopicSummary } from '../../components/conversations/TopicSummary';
import { AppScreen } from '../../components/layout/AppScreen';
import { QueryBoundary } from '../../components/ui';
import { useAudienceLabel } from '../../hooks/conversations/useAudienceLabel';
import { useConversation } from '../../hooks/conversations/useConversation';
import type { ScreenProps } from '../../navigation/routes';

export function TopicScreen({ route, navigation }: ScreenProps<'Topic'>) {
  const { t } = useTranslation('conversations');
  const { conversationId, messageId } = route.params;
  const query = useConversation(conversationId);
  const audienceLabel = useAudienceLabel(query.data);

  const openThread = useCallback(
    ({ id, parentId }: Message) =>
      navigation.navigate('Thread', {
        conversationId,
        postId: parentId ?? id,
        messageId: parentId ? id : undefined,
      }),
    [navigation, conversationId],
  );
  const openInfo = () => navigation.navigate('ChatInfo', { conversationId });

  // A push names only the message. If that is a reply, its thread opens above the topic.
  const target = useQuery({ ...getMessageQuery(messageId ?? ''), enabled: messageId !== undefined });
  const targetReply = target.data?.parentId ? target.data : undefined;
  useEffect(() => {
    if (!targetReply) return;
    navigation.setParams({ messageId: undefined });
    openThread(targetReply);
  }, [targetReply, navigation, openThread]);
  const postId = targetReply ? undefined : target.data?.id;

  const infoAction = {
    icon: 'information-circle-outline',
    label: t('info.title.topic'),
    onPress: openInfo,
  } as const;

  return (
    <AppScreen
      title={query.data?.title ?? t('topic.title')}
      subtitle={audienceLabel}
      actions={query.data && [infoAction]}
    >
      <QueryBoundary query={query} skeleton={<StreamSkeleton />}>
        {(topic) => (
          <>
            <TopicSummary topic={topic} onOpenInfo={openInfo} onOpenPost={openThread} />
            {target.isLoading ? (
              <StreamSkeleton />
            ) : (
              <ConversationView
                key={`${conversationId} ${postId}`}
                conversation={topic}
                messageId={postId}
                onOpenThread={openThread}
                readOnlyNotice={<ArchivedNotice conversationId={conversationId} />}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </AppScreen>
  );
}
