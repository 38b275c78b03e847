import { useEffect } from 'react';

import { pushTargetSchema, type PushTarget } from '../api/push';
import { dismissSheets } from '../components/ui';
import type { NotificationTap } from '../services/push';
import { getServices } from '../services/services';
import { getSession } from '../stores/sessionStore';
import { navigateInEcosystem, navigationRef, openInboxTab } from './navigationRef';
import { shouldAlertInForeground } from './shouldAlertInForeground';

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

/** Returns undefined for a repeated delivery, for another user's push and for one that opens nothing. */
function acceptTap({ id, data }: NotificationTap): PushTarget | undefined {
  if (id === lastTapId) return undefined;
  lastTapId = id;
  const target = pushTargetSchema.safeParse(data).data;
  return target?.userId === getSession()?.user.id ? target : undefined;
}

/** Opens what a tapped notification is about. */
export function PushNavigation() {
  useEffect(() => {
    const { push } = getServices();
    push.setForegroundFilter(shouldAlertInForeground);
    return push.addTapListener((tap) => {
      const target = acceptTap(tap);
      if (!target) return;
      dismissSheets();
      navigateInEcosystem(target.ecosystemId, () => openTarget(target));
    });
  }, []);
  return null;
}
