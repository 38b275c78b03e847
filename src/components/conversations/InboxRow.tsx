import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Badge, Icon, Text } from '../ui';
import { ConversationAvatar } from './ConversationAvatar';
import { HighlightedText } from './HighlightedText';

interface InboxRowProps {
  conversation: Conversation;
  time: string;
  unreadCount?: number;
  /** Highlighted in the title. */
  searchText?: string;
  onPress: () => void;
  /** The text under the title. */
  children: ReactNode;
}

/** Every time zone's midnight falls on a quarter hour. */
const DAY_CHANGE_RESOLUTION_MS = 15 * 60_000;

/** The layout that conversation rows and search results share. */
export function InboxRow({
  conversation,
  time,
  unreadCount = 0,
  searchText = '',
  onPress,
  children,
}: InboxRowProps) {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const { formatListTime } = useFormatter();
  const nowMs = useNow(DAY_CHANGE_RESOLUTION_MS);
  const isUnread = unreadCount > 0;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.title}>
            <HighlightedText
              text={conversation.title}
              searchText={searchText}
              weight={isUnread ? 'semibold' : 'regular'}
              numberOfLines={1}
              style={styles.titleText}
            />
            {conversation.kind === 'topic' && !conversation.isOpen && (
              <Icon name="lock-closed-outline" size="xs" tone="tertiary" />
            )}
          </View>
          <Text variant="caption" tone={isUnread ? 'accent' : 'tertiary'}>
            {formatListTime(time, nowMs)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.texts}>{children}</View>
          <Badge count={unreadCount} accessibilityLabel={t('row.unreadCount', { count: unreadCount })} />
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md + spacing.xxs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
}));
