import { randomUUID } from 'expo-crypto';

import { hasErrorCode, hasErrorStatus, isRetryableError } from '../api/apiError';
import { getCardActionsQuery, postCardAction, type CardAction } from '../api/cards';
import { COMMAND_TIMEOUT_MS } from '../api/commands';
import { queryClient } from '../api/queryClient';
import { getServerNow } from '../api/serverClock';
import {
  addActionAttempt,
  listActionAttempts,
  removeActionAttempt,
  updateActionAttempt,
  type ActionAttempt,
} from '../stores/actionAttemptsStore';
import { isConnected } from '../stores/connectionStore';
import { playHaptic } from '../utils/haptics';
import { updateCachedData } from './cacheUpdates';
import { upsertByRevision } from './revisions';

const MAX_CACHED_ACTION_COUNT = 20;

export function cacheCardAction(action: CardAction): void {
  const { queryKey } = getCardActionsQuery(action.cardId);
  // An attempt may end only once its result can be shown, even if the list never loaded.
  if (listActionAttempts().some(({ request }) => request.clientId === action.clientId)) {
    queryClient.setQueryData(queryKey, (actions) => (actions ? undefined : []), { updatedAt: 0 });
  }
  updateCachedData(queryKey, (actions) =>
    upsertByRevision(actions, action)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
      .slice(0, MAX_CACHED_ACTION_COUNT),
  );
  if (action.status !== 'sent' && removeActionAttempt(action.clientId)) {
    playHaptic(action.status === 'done' ? 'success' : 'error');
  }
}

async function sendAttempt({ cardId, request, phase }: ActionAttempt): Promise<void> {
  try {
    cacheCardAction(await postCardAction(cardId, request));
  } catch (error) {
    // A 429 proves only that this request was refused, not that an earlier one was.
    const isRefused = !isRetryableError(error) || (hasErrorStatus(error, 429) && phase === 'sending');
    const reason = isRefused && !hasErrorCode(error, 'command_expired') ? error : undefined;
    updateActionAttempt(request.clientId, { phase: isRefused ? 'notSent' : 'unconfirmed', error: reason });
    if (phase === 'sending') playHaptic('error');
  }
}

/** Sends an action once, with a deadline. It is never queued, and a tap while it is being sent is ignored. */
export async function sendCardAction(
  cardId: string,
  { id: actionId, label }: { id: string; label: string },
  input: CardAction['input'],
): Promise<void> {
  const nowMs = getServerNow();
  const isInFlight = listActionAttempts().some(
    (attempt) =>
      attempt.cardId === cardId &&
      attempt.request.actionId === actionId &&
      attempt.phase !== 'notSent' &&
      Date.parse(attempt.request.expiresAt) > nowMs,
  );
  if (isInFlight) return;

  const expiresAt = new Date(nowMs + COMMAND_TIMEOUT_MS).toISOString();
  const attempt: ActionAttempt = {
    cardId,
    label,
    request: { actionId, clientId: randomUUID(), input, expiresAt },
    createdAt: new Date(nowMs).toISOString(),
    // A request that fails while reconnecting is indistinguishable from one whose response was lost.
    phase: isConnected() ? 'sending' : 'notSent',
  };
  addActionAttempt(attempt);
  playHaptic(attempt.phase === 'sending' ? 'selection' : 'error');
  if (attempt.phase === 'sending') await sendAttempt(attempt);
}

/**
 * Resolves the status of attempts whose deadline has passed, by repeating their requests: the server
 * answers with the stored action, or refuses an expired request that it never received.
 */
export async function settleActionAttempts(): Promise<void> {
  const expiredAttempts = listActionAttempts().filter(
    ({ phase, request }) => phase !== 'notSent' && Date.parse(request.expiresAt) < getServerNow(),
  );
  await Promise.all(expiredAttempts.map((attempt) => sendAttempt({ ...attempt, phase: 'unconfirmed' })));
}
