import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message } from '../../api/messages';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Chip, Icon, Text } from '../ui';
import { WideMessage } from './WideMessage';

interface PostMessageProps {
  message: Message;
  hasNewReplies?: boolean;
  /** Adds the line with the reply count, which opens the thread. */
  onOpenThread?: (post: Message) => void;
}

function ThreadLink({ message, hasNewReplies, onOpenThread }: Required<PostMessageProps>) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatListTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const { replyCount, lastReplyAt } = message;
  const tone = replyCount > 0 ? 'accent' : 'secondary';

  return (
    <Pressable
      role="button"
      onPress={() => onOpenThread(message)}
      style={({ pressed }) => [styles.threadLink, pressed && styles.pressed]}
    >
      <Icon name="chatbubble-outline" size="sm" tone={tone} />
      <Text variant="small" weight="medium" tone={tone} style={styles.replyCount}>
        {replyCount > 0 ? t('message.replies', { count: replyCount }) : t('menu.reply')}
      </Text>
      {hasNewReplies && <Chip label={t('message.new')} hasDot />}
      {lastReplyAt && (
        <Text variant="caption" tone="tertiary">
          {formatListTime(lastReplyAt, nowMs)}
        </Text>
      )}
      <Icon name="chevron-forward" size="sm" tone="tertiary" />
    </Pressable>
  );
}

/** A topic post as a card. Render it inside a `ConversationView`. */
export function PostMessage({ message, hasNewReplies = false, onOpenThread }: PostMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.post}>
      <View style={styles.content}>
        <WideMessage message={message} hasHeader onPress={() => onOpenThread?.(message)} />
      </View>
      {onOpenThread && (
        <ThreadLink message={message} hasNewReplies={hasNewReplies} onOpenThread={onOpenThread} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  post: {
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  threadLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  replyCount: { flex: 1 },
  pressed: { opacity: opacities.pressed },
}));
