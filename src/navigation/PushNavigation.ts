import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';

import { pushTargetSchema, type PushTarget } from '../api/push';
import type { NotificationTap } from '../services/push';
import { getServices } from '../services/services';
import { useConnectionStore } from '../stores/connectionStore';
import { getSession } from '../stores/sessionStore';
import { hasAcceptedRevision } from '../sync/revisions';
import { navigateInEcosystem, navigationRef, openInboxTab } from './navigationRef';

let lastTapId: string | undefined;

function openTarget(target: PushTarget): void {
  switch (target.kind) {
    case 'alarm':
      return navigationRef.navigate('AlarmDetail', { alarmId: target.alarmId });
    case 'alarm_summary':
      return openInboxTab('Alarms');
    case 'run':
      return navigationRef.navigate('Run', { runId: target.runId });
    case 'message': {
      const params = { conversationId: target.conversationId, messageId: target.messageId };
      return navigationRef.navigate(target.conversationKind === 'topic' ? 'Topic' : 'Chat', params);
    }
  }
}

function handleTap({ id, data }: NotificationTap): void {
  if (id === lastTapId) return;
  lastTapId = id;

  const target = pushTargetSchema.safeParse(data).data;
  if (target && target.userId === getSession()?.user.id) {
    navigateInEcosystem(target.ecosystemId, () => openTarget(target));
  }
}

function isConversationOpen(conversationId: string): boolean {
  const params = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params : undefined;
  return params !== undefined && 'conversationId' in params && params.conversationId === conversationId;
}

/** While the app is live it announces alarms itself, and an open conversation shows its own messages. */
function shouldAlertInForeground(data: unknown): boolean {
  const target = pushTargetSchema.safeParse(data).data;
  if (!target || !useConnectionStore.getState().isLive) return true;
  // A socket that died silently looks live until its heartbeat times out.
  if (target.kind === 'alarm') return !hasAcceptedRevision(target.alarmId);
  if (target.kind === 'message') return !isConversationOpen(target.conversationId);
  return target.kind === 'run';
}

/** Opens what a tapped notification is about. */
export function PushNavigation() {
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    const { push } = getServices();
    push.setForegroundFilter(shouldAlertInForeground);
    return push.addTapListener((tap) => {
      dismissSheets();
      handleTap(tap);
    });
  }, [dismissSheets]);
  return null;
}
