import { useMemo, useState, type ReactNode } from 'react';

import type { Conversation } from '../../api/conversations';
import type { Mention, Message } from '../../api/messages';
import { MessageActionsContext, type MessageActions } from '../../hooks/chat/useMessageActions';
import type { SendMessage } from '../../hooks/chat/useSendMessage';
import type { Participants } from '../../utils/chat/suggestions';
import { playHaptic } from '../../utils/haptics';
import { MentionSheet } from './MentionSheet';
import { MessageMenu } from './MessageMenu';
import { QueuedMessageMenu } from './QueuedMessageMenu';

interface MessageActionsProviderProps {
  conversation: Conversation;
  threadId?: string;
  participants: Participants;
  /** Must be memoized, as must `showMessage`. */
  sendMessage: SendMessage;
  showMessage: (messageId: string) => void;
  onReply: (message: Message) => void;
  children: ReactNode;
}

type OpenSheet =
  | { kind: 'menu'; message: Message }
  | { kind: 'queuedMenu'; clientId: string }
  | { kind: 'mention'; mention: Mention };

/** Owns the sheets that rows open, so that a row can scroll away or be recycled under an open one. */
export function MessageActionsProvider(props: MessageActionsProviderProps) {
  const { conversation, threadId, participants, sendMessage, showMessage, onReply, children } = props;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  const actions = useMemo<MessageActions>(() => {
    function openMenuSheet(menu: OpenSheet) {
      playHaptic('selection');
      setSheet(menu);
    }
    return {
      openMenu: (message) => openMenuSheet({ kind: 'menu', message }),
      openQueuedMenu: ({ clientId }) => openMenuSheet({ kind: 'queuedMenu', clientId }),
      openMention: (mention) => setSheet({ kind: 'mention', mention }),
      showMessage,
      resendCommand: ({ quote }, body) => sendMessage({ body, quote, attachments: [], isCommand: true }),
    };
  }, [sendMessage, showMessage]);

  return (
    <MessageActionsContext value={actions}>
      {children}
      {sheet?.kind === 'menu' && (
        <MessageMenu
          message={sheet.message}
          conversation={conversation}
          onReply={sheet.message.id === threadId ? undefined : onReply}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'queuedMenu' && <QueuedMessageMenu clientId={sheet.clientId} onClose={closeSheet} />}
      {sheet?.kind === 'mention' && (
        <MentionSheet
          mention={sheet.mention}
          conversationId={conversation.id}
          participants={participants}
          onClose={closeSheet}
        />
      )}
    </MessageActionsContext>
  );
}
