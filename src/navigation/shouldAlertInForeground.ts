import { pushTargetSchema } from '../api/push';
import { useConnectionStore } from '../stores/connectionStore';
import { hasAcceptedRevision } from '../sync/revisions';
import { navigationRef } from './navigationRef';

const MESSAGE_ROUTE_NAMES = ['Chat', 'Topic', 'Thread'];

function isConversationOpen(conversationId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!route?.params || !MESSAGE_ROUTE_NAMES.includes(route.name)) return false;
  return 'conversationId' in route.params && route.params.conversationId === conversationId;
}

/** While the app is live it announces alarms itself, and an open conversation shows its own messages. */
export function shouldAlertInForeground(data: unknown): boolean {
  const target = pushTargetSchema.safeParse(data).data;
  if (!target || !useConnectionStore.getState().isLive) return true;
  // `isLive` stays true for a lost connection until its heartbeat times out.
  if (target.kind === 'alarm') return !hasAcceptedRevision(target.alarmId);
  if (target.kind === 'message') return !isConversationOpen(target.conversationId);
  return target.kind === 'run';
}
