import { create } from 'zustand';

import type { CardActionRequest } from '../api/cards';

/** A tap on a card action on this phone, until the server has reported its result. */
export interface ActionAttempt {
  cardId: string;
  label: string;
  request: CardActionRequest;
  createdAt: string;
  /** `unconfirmed`: the request left the phone, but no response came back. */
  phase: 'sending' | 'unconfirmed' | 'notSent';
  /** Why the server refused the request. */
  error?: unknown;
}

export const useActionAttemptsStore = create<{ attempts: ActionAttempt[] }>(() => ({ attempts: [] }));

export function listActionAttempts(): ActionAttempt[] {
  return useActionAttemptsStore.getState().attempts;
}

/** Replaces an unsent attempt of the same action. One that may have run stays until it is settled. */
export function addActionAttempt(attempt: ActionAttempt): void {
  const otherAttempts = listActionAttempts().filter(
    ({ cardId, request, phase }) =>
      phase !== 'notSent' || cardId !== attempt.cardId || request.actionId !== attempt.request.actionId,
  );
  useActionAttemptsStore.setState({ attempts: [...otherAttempts, attempt] });
}

export function updateActionAttempt(clientId: string, changes: Pick<ActionAttempt, 'phase' | 'error'>): void {
  const attempts = listActionAttempts().map((attempt) =>
    attempt.request.clientId === clientId ? { ...attempt, ...changes } : attempt,
  );
  useActionAttemptsStore.setState({ attempts });
}

/** Returns false if there was no such attempt. */
export function removeActionAttempt(clientId: string): boolean {
  const attempts = listActionAttempts().filter(({ request }) => request.clientId !== clientId);
  if (attempts.length === listActionAttempts().length) return false;
  useActionAttemptsStore.setState({ attempts });
  return true;
}

export function clearActionAttempts(): void {
  useActionAttemptsStore.setState({ attempts: [] });
}
