import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Message } from '../../api/messages';
import type { StreamFocus } from '../../hooks/chat/useStreamFocus';
import type { QueuedMessage } from '../../stores/sendQueueStore';
import { createThemedStyles, motion, spacing } from '../../theme';
import type { MessageRow } from '../../utils/chat/streamRows';
import { OtherMessage, OwnMessage } from './PersonMessage';
import { PostMessage } from './PostMessage';
import { QueuedMessageView } from './QueuedMessageView';
import { WideMessage } from './WideMessage';

const HIGHLIGHT_DURATION_MS = 2_500;
const HIGHLIGHT_OPACITY = 0.2;

interface MessageRowViewProps extends Omit<MessageRow, 'kind' | 'key'> {
  /** Set on the row that the stream was asked to scroll to. */
  focus?: StreamFocus;
  isReadOnly: boolean;
  onOpenThread?: (post: Message) => void;
}

function Highlight({ focus }: { focus: StreamFocus }) {
  const styles = useStyles();
  const opacity = useSharedValue(HIGHLIGHT_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(HIGHLIGHT_OPACITY);
    opacity.set(
      withDelay(HIGHLIGHT_DURATION_MS, withTiming(0, { duration: motion.slowMs }), ReduceMotion.Never),
    );
  }, [focus, opacity]);

  return (
    <Animated.View
      testID="message-highlight"
      style={[StyleSheet.absoluteFill, styles.highlight, fadeStyle]}
    />
  );
}

function MessageBody({ layout, hasNewReplies, isReadOnly, onOpenThread, ...props }: MessageRowViewProps) {
  if (onOpenThread) {
    const hasThread = props.message.replyCount > 0 || !isReadOnly;
    return (
      <PostMessage
        message={props.message}
        hasNewReplies={hasNewReplies}
        onOpenThread={hasThread ? onOpenThread : undefined}
      />
    );
  }
  if (layout === 'own') return <OwnMessage {...props} />;
  if (layout === 'other') return <OtherMessage {...props} />;
  return <WideMessage message={props.message} hasHeader={layout === 'wide' && props.isGroupStart} />;
}

/** Its props are compared by identity, so one event re-renders only the rows that it changes. */
export const MessageRowView = memo(function MessageRowView(props: MessageRowViewProps) {
  const styles = useStyles();
  const isSpaced = props.isGroupStart || props.layout === 'wide' || props.onOpenThread !== undefined;
  return (
    <View style={[styles.row, isSpaced && styles.spaced]}>
      {props.focus && <Highlight focus={props.focus} />}
      <MessageBody {...props} />
    </View>
  );
});

export const QueuedRowView = memo(function QueuedRowView({ queued }: { queued: QueuedMessage }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.spaced]}>
      <QueuedMessageView queued={queued} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
  spaced: { marginTop: spacing.sm },
  highlight: { backgroundColor: colors.accent },
}));
