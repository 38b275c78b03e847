import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConversationView } from '../../components/chat/ConversationView';
import { PostMessage } from '../../components/chat/PostMessage';
import { StreamSkeleton } from '../../components/chat/StreamSkeleton';
import { ArchivedNotice } from '../../components/conversations/ArchivedNotice';
import { AppScreen } from '../../components/layout/AppScreen';
import { QueryBoundary } from '../../components/ui';
import { useConversation } from '../../hooks/conversations/useConversation';
import { usePost } from '../../hooks/conversations/usePost';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('conversations');
  const { conversationId, postId, messageId } = route.params;
  const topicQuery = useConversation(conversationId);
  const postQuery = usePost(conversationId, postId);

  const topicAction = {
    icon: 'albums-outline',
    label: t('topic.open'),
    onPress: () => navigation.popTo('Topic', { conversationId }),
  } as const;

  return (
    <AppScreen
      title={t('topic.thread')}
      subtitle={topicQuery.data?.title}
      actions={topicQuery.data && [topicAction]}
    >
      <QueryBoundary query={topicQuery} skeleton={<StreamSkeleton />}>
        {(topic) => (
          <QueryBoundary query={postQuery} skeleton={<StreamSkeleton />}>
            {(post) => (
              <ConversationView
                key={`${postId} ${messageId}`}
                conversation={topic}
                threadId={postId}
                messageId={messageId}
                header={
                  <View style={styles.post}>
                    <PostMessage message={post} />
                  </View>
                }
                readOnlyNotice={<ArchivedNotice conversationId={conversationId} />}
              />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </AppScreen>
  );
}

const styles = StyleSheet.create({ post: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md } });
