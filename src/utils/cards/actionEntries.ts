import type { CardAction } from '../../api/cards';
import { COMMAND_RESULT_GRACE_MS } from '../../api/commands';
import type { ActionAttempt } from '../../stores/actionAttemptsStore';

const SUCCESS_NOTICE_MS = 30_000;
const FAILURE_NOTICE_MS = 10 * 60_000;

export type ActionOutcome = 'pending' | 'done' | 'failed' | 'noResponse' | 'unconfirmed' | 'notSent';

/** One line of a card's actions: a stored action, or an attempt that the server has not confirmed. */
export interface ActionEntry extends Pick<
  CardAction,
  'clientId' | 'actionId' | 'label' | 'input' | 'createdAt'
> {
  outcome: ActionOutcome;
  /** Null for an attempt on this phone. */
  userName: string | null;
  mayHaveRun: boolean;
  reply: CardAction['reply'];
  error?: unknown;
}

function getOpenOutcome(expiresAt: string, nowMs: number): ActionOutcome {
  return nowMs > Date.parse(expiresAt) + COMMAND_RESULT_GRACE_MS ? 'unconfirmed' : 'pending';
}

function getStoredOutcome({ status, failureReason, expiresAt }: CardAction, nowMs: number): ActionOutcome {
  if (status === 'sent') return getOpenOutcome(expiresAt, nowMs);
  return failureReason === 'timeout' ? 'noResponse' : status;
}

function toStoredEntry(action: CardAction, nowMs: number): ActionEntry {
  const outcome = getStoredOutcome(action, nowMs);
  const isUnanswered = outcome === 'noResponse' && action.wasDelivered && action.reply === null;
  return { ...action, outcome, mayHaveRun: isUnanswered || outcome === 'unconfirmed' };
}

function toAttemptEntry(
  { request, label, createdAt, phase, error }: ActionAttempt,
  nowMs: number,
): ActionEntry {
  const outcome = phase === 'sending' ? getOpenOutcome(request.expiresAt, nowMs) : phase;
  const mayHaveRun = outcome === 'unconfirmed';
  return { ...request, label, createdAt, outcome, userName: null, mayHaveRun, reply: null, error };
}

/** Newest first. */
export function buildActionEntries(actions: CardAction[], attempts: ActionAttempt[], nowMs: number) {
  const storedClientIds = new Set(actions.map(({ clientId }) => clientId));
  return [
    ...attempts
      .filter(({ request }) => !storedClientIds.has(request.clientId))
      .map((attempt) => toAttemptEntry(attempt, nowMs)),
    ...actions.map((action) => toStoredEntry(action, nowMs)),
  ].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** The latest entry of each action, until its notice duration has elapsed. */
export function selectNotices(entries: ActionEntry[], nowMs: number): ActionEntry[] {
  return entries
    .filter((entry) => entries.find(({ actionId }) => actionId === entry.actionId) === entry)
    .filter(
      ({ outcome, createdAt }) =>
        nowMs - Date.parse(createdAt) < (outcome === 'done' ? SUCCESS_NOTICE_MS : FAILURE_NOTICE_MS),
    );
}
