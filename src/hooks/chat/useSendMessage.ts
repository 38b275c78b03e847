import { useCallback } from 'react';

import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { reportError } from '../../services/reportError';
import { enqueueMessage, type OutgoingMessage } from '../../sync/chat/sendQueue';
import { playHaptic } from '../../utils/haptics';
import { useSession } from '../session/useSession';

export type MessageDestination = Pick<OutgoingMessage, 'ecosystemId' | 'conversationId' | 'threadId'>;

/** Resolves with false, after showing a toast, if the message could not be stored. */
export type SendMessage = (content: Omit<OutgoingMessage, keyof MessageDestination>) => Promise<boolean>;

export function useSendMessage(
  { ecosystemId, conversationId, threadId }: MessageDestination,
  onQueued: () => void,
) {
  const session = useSession();

  return useCallback<SendMessage>(
    async (content) => {
      try {
        await enqueueMessage(session, { ...content, ecosystemId, conversationId, threadId });
      } catch (error) {
        reportError(error, 'Storing a message');
        showToast(i18n.t('chat:composer.saveFailed'), { tone: 'critical' });
        return false;
      }
      playHaptic('selection');
      onQueued();
      return true;
    },
    [session, ecosystemId, conversationId, threadId, onQueued],
  );
}
