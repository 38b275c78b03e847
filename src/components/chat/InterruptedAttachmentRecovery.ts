import { useEffect } from 'react';

import { showAttachmentFailure } from '../../hooks/chat/useAttachmentPicker';
import { navigateInEcosystem, navigationRef } from '../../navigation/navigationRef';
import { getSession } from '../../stores/sessionStore';
import { recoverInterruptedAttachments, type DraftLocation } from '../../sync/chat/draftAttachments';

function openDraft({ ecosystemId, conversationId, conversationKind, threadId }: DraftLocation): void {
  navigateInEcosystem(ecosystemId, () => {
    if (threadId) navigationRef.navigate('Thread', { conversationId, postId: threadId });
    else navigationRef.navigate(conversationKind === 'chat' ? 'Chat' : 'Topic', { conversationId });
  });
}

/** If the system killed the app while a composer's camera was open, keeps the photo and reopens that draft. */
export function InterruptedAttachmentRecovery() {
  useEffect(() => {
    const session = getSession();
    if (!session) return;
    recoverInterruptedAttachments(session).then(
      (location) => location && openDraft(location),
      showAttachmentFailure,
    );
  }, []);
  return null;
}
