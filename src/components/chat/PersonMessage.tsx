import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Avatar, Icon, Text } from '../ui';
import { AttachmentGrid } from './AttachmentGrid';
import { Bubble } from './Bubble';
import { CommandStatus } from './CommandStatus';
import { QuoteLink } from './QuoteLink';

interface PersonMessageProps {
  message: Message;
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

function BubbleContent({ message, variant }: { message: Message; variant: 'own' | 'other' }) {
  const { openMenu } = useMessageActions();
  const handleLongPress = () => openMenu(message);
  return (
    <>
      {message.quote && <QuoteLink quote={message.quote} />}
      <AttachmentGrid attachments={message.attachments} onLongPress={handleLongPress} />
      <Bubble
        body={message.body}
        mentions={message.mentions}
        variant={variant}
        onLongPress={handleLongPress}
      />
    </>
  );
}

export function OwnMessage({ message, isGroupEnd }: PersonMessageProps) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatter();
  const isSettled = message.commands.every(({ status }) => status === 'done');
  const isDone = isSettled && message.commands.length > 0;

  return (
    <View style={bubbleColumnStyles.own}>
      <BubbleContent message={message} variant="own" />
      <CommandStatus message={message} align="right" />
      {(isDone || (isSettled && isGroupEnd)) && (
        <View style={styles.receipt}>
          <Text variant="caption" tone="tertiary">
            {formatTime(message.createdAt)}
          </Text>
          <View accessible role="img" aria-label={t(isDone ? 'status.done' : 'message.sent')}>
            <Icon name={isDone ? 'checkmark-done' : 'checkmark'} size="xs" tone="tertiary" />
          </View>
        </View>
      )}
    </View>
  );
}

export function OtherMessage({ message, isGroupStart, isGroupEnd }: PersonMessageProps) {
  const { formatTime } = useFormatter();

  return (
    <View style={styles.other}>
      {isGroupStart && (
        <View style={styles.sender}>
          <Text variant="caption" tone="tertiary" numberOfLines={1} style={styles.senderName}>
            {message.senderName}
          </Text>
          <Text variant="caption" tone="tertiary" style={styles.time}>
            {`· ${formatTime(message.createdAt)}`}
          </Text>
        </View>
      )}
      <View style={bubbleColumnStyles.other}>
        {isGroupEnd && <Avatar name={message.senderName} size="sm" style={styles.avatar} />}
        <BubbleContent message={message} variant="other" />
      </View>
      <CommandStatus message={message} align="left" />
    </View>
  );
}

const AVATAR_COLUMN_WIDTH = sizes.avatar.sm + spacing.sm;
/** Keeps a bubble from reaching the opposite edge. */
const BUBBLE_INSET = spacing.xxl + spacing.sm;

export const bubbleColumnStyles = StyleSheet.create({
  own: { alignItems: 'flex-end', gap: spacing.xs, paddingLeft: BUBBLE_INSET },
  other: { alignItems: 'flex-start', gap: spacing.xs },
});

const styles = StyleSheet.create({
  other: { gap: spacing.xs, paddingLeft: AVATAR_COLUMN_WIDTH, paddingRight: spacing.xxl },
  sender: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  time: { flexShrink: 0 },
  senderName: { flexShrink: 1 },
  avatar: { position: 'absolute', bottom: 0, left: -AVATAR_COLUMN_WIDTH },
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
