import { createContext, useContext } from 'react';

import type { Mention, Message } from '../../api/messages';
import type { QueuedMessage } from '../../stores/sendQueueStore';

/**
 * The callbacks that a conversation provides to its rows. The value is memoized, so that a new message
 * re-renders no other row.
 */
export interface MessageActions {
  openMenu: (message: Message) => void;
  openQueuedMenu: (queued: QueuedMessage) => void;
  openMention: (mention: Mention) => void;
  showMessage: (messageId: string) => void;
  resendCommand: (message: Message, body: string) => Promise<unknown>;
}

export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = useContext(MessageActionsContext);
  if (!actions) throw new Error('useMessageActions() was called outside <ConversationView>');
  return actions;
}
