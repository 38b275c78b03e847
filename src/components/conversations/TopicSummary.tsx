import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { getMessagePreview } from '../../utils/chat/messagePreview';
import { Icon, MenuSheet, Text } from '../ui';

interface TopicSummaryProps {
  topic: Conversation;
  onOpenInfo: () => void;
  onOpenPost: (post: Message) => void;
}

/** The description and the pinned posts, which stay above the discussion except while the user types. */
export function TopicSummary({ topic, onOpenInfo, onOpenPost }: TopicSummaryProps) {
  const { t } = useTranslation('conversations');
  const { t: translateChat } = useTranslation('chat');
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { query } = useTimeline({ conversationId: topic.id, filter: 'pinned' });
  const [isListVisible, setIsListVisible] = useState(false);
  const pinnedPosts = [...(query.data?.messages ?? [])].reverse();
  const [newestPost] = pinnedPosts;

  if (isKeyboardVisible) return null;
  return (
    <>
      {topic.description ? (
        <Pressable
          role="button"
          onPress={onOpenInfo}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Text variant="small" tone="secondary" numberOfLines={2} style={styles.texts}>
            {topic.description}
          </Text>
        </Pressable>
      ) : null}
      {newestPost && (
        <Pressable
          role="button"
          onPress={() => (pinnedPosts.length === 1 ? onOpenPost(newestPost) : setIsListVisible(true))}
          style={({ pressed }) => [styles.row, styles.pinnedRow, pressed && styles.pressed]}
        >
          <Icon name="pin-outline" tone="accent" />
          <View style={styles.texts}>
            <Text variant="caption" weight="medium" tone="accent">
              {t('topic.pinnedCount', { count: pinnedPosts.length })}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {getMessagePreview(newestPost, translateChat)}
            </Text>
          </View>
          <Icon name="chevron-forward" tone="tertiary" />
        </Pressable>
      )}
      <MenuSheet
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        title={t('topic.pinned')}
        items={pinnedPosts.map((post) => ({
          label: getMessagePreview(post, translateChat),
          description: post.senderName,
          icon: 'pin-outline',
          onPress: () => onOpenPost(post),
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  pinnedRow: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1 },
}));
