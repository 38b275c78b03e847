import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useParticipants } from '../../hooks/chat/useParticipants';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { useStreamFocus } from '../../hooks/chat/useStreamFocus';
import { getDraftKey, updateDraft } from '../../stores/draftStore';
import { createQuote } from '../../utils/chat/messagePreview';
import type { TimelineScope } from '../../utils/chat/timeline';
import { EmptyState } from '../ui';
import { Composer } from './Composer';
import { KeyboardSpacer } from './KeyboardSpacer';
import { MessageActionsProvider } from './MessageActionsProvider';
import { MessageStream } from './MessageStream';

interface ConversationViewProps {
  conversation: Conversation;
  /** Opens at this message, however old. A later change needs a new `key`. */
  messageId?: string;
  /** Shows the replies to this topic post. */
  threadId?: string;
  /** Precedes the first message. */
  header?: ReactElement;
  /** Shows a topic's posts as cards that lead to their threads. Memoize it. */
  onOpenThread?: (post: Message) => void;
  /** Replaces the composer of an archived topic. */
  readOnlyNotice?: ReactNode;
}

/** In a narrower window the hint about commands would wrap. */
const MIN_COMMAND_HINT_WIDTH = 360;

/** The content of a chat, topic or thread: stream, queue, composer and menus. Render it last in its screen. */
export function ConversationView(props: ConversationViewProps) {
  const { conversation, messageId, threadId, header, onOpenThread, readOnlyNotice } = props;
  const { id: conversationId, ecosystemId } = conversation;
  const { t } = useTranslation('chat');
  const { width, fontScale } = useWindowDimensions();
  const filter = onOpenThread ? 'posts' : undefined;
  const scope = useMemo<TimelineScope>(
    () => ({ conversationId, threadId, filter }),
    [conversationId, threadId, filter],
  );
  const participants = useParticipants(conversation);
  // The read mark at opening, so that the new-messages line stays where it was.
  const [unreadAfter] = useState(conversation.unreadCount > 0 ? conversation.lastReadAt : null);
  const { focus, isLocatingUnread, showMessage, showLatest } = useStreamFocus(scope, unreadAfter, messageId);
  const sendMessage = useSendMessage({ ecosystemId, conversationId, threadId: threadId ?? null }, showLatest);
  const draftKey = getDraftKey(conversationId, threadId);

  function replyTo(message: Message) {
    if (onOpenThread) onOpenThread(message);
    else updateDraft(draftKey, { quote: createQuote(message) });
  }

  function getPlaceholder(): string {
    if (threadId) return t('composer.placeholderReply');
    if (onOpenThread) return t('composer.placeholderPost');
    const hasCommandHint = participants.mayHaveBot && width >= MIN_COMMAND_HINT_WIDTH * fontScale;
    return t(hasCommandHint ? 'composer.placeholderWithCommands' : 'composer.label');
  }

  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t(onOpenThread ? 'stream.emptyTopicTitle' : 'stream.emptyTitle')}
      message={
        conversation.archived
          ? undefined
          : t(participants.mayHaveBot ? 'stream.emptyMessageWithBot' : 'stream.emptyMessage')
      }
    />
  );

  return (
    <MessageActionsProvider
      conversation={conversation}
      threadId={threadId}
      participants={participants}
      sendMessage={sendMessage}
      showMessage={showMessage}
      onReply={replyTo}
    >
      <View style={styles.stream}>
        <MessageStream
          conversation={conversation}
          scope={scope}
          focus={focus}
          unreadAfter={unreadAfter}
          isLocatingUnread={isLocatingUnread}
          header={header}
          emptyState={emptyState}
          onOpenThread={onOpenThread}
          onShowLatest={showLatest}
        />
      </View>
      {conversation.archived ? (
        readOnlyNotice
      ) : (
        <Composer
          draftKey={draftKey}
          location={{ ecosystemId, conversationId, conversationKind: conversation.kind, threadId }}
          participants={participants}
          sendMessage={sendMessage}
          placeholder={getPlaceholder()}
        />
      )}
      <KeyboardSpacer />
    </MessageActionsProvider>
  );
}

const styles = StyleSheet.create({ stream: { flex: 1 } });
