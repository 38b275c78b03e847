import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  getCardActionsQuery,
  type CardAction,
  type CardActionDefinition,
  type CardWithAccess,
} from '../../api/cards';
import { runInBackground } from '../../services/reportError';
import { useActionAttemptsStore } from '../../stores/actionAttemptsStore';
import { sendCardAction, settleActionAttempts } from '../../sync/cardActions';
import { buildActionEntries, selectNotices, type ActionEntry } from '../../utils/cards/actionEntries';
import { includesRole } from '../../utils/roles';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

const SETTLE_INTERVAL_MS = 3_000;

export type CardActionsState = ReturnType<typeof useCardActions>;

/** The actions that the user may run on `card`, their recent results, and the one that awaits input. */
export function useCardActions(card: CardWithAccess, isReadOnly: boolean, nowMs: number) {
  const { role } = useCurrentEcosystem();
  const query = useQuery({ ...getCardActionsQuery(card.id), enabled: card.actions.length > 0 });
  const attempts = useActionAttemptsStore((state) => state.attempts).filter(
    ({ cardId }) => cardId === card.id,
  );
  const [prompt, setPrompt] = useState<{ actionId: string; input: CardAction['input'] } | null>(null);

  const entries = buildActionEntries(query.data ?? [], attempts, nowMs);
  const actions = card.actions.filter(
    ({ minRole }) => card.canRunActions && !isReadOnly && includesRole(role, minRole),
  );

  const hasUnconfirmedEntry = entries.some(({ outcome }) => outcome === 'unconfirmed');
  useEffect(() => {
    if (!hasUnconfirmedEntry) return;
    const settleAttempts = () => runInBackground(settleActionAttempts(), 'Settling card actions');
    const timer = setInterval(settleAttempts, SETTLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnconfirmedEntry]);

  function sendAction(action: CardActionDefinition, input: CardAction['input']) {
    setPrompt(null);
    runInBackground(sendCardAction(card.id, action, input), 'Sending a card action');
  }

  function startAction(action: CardActionDefinition, input: CardAction['input'] = null) {
    if (action.input || action.requiresConfirmation) setPrompt({ actionId: action.id, input });
    else sendAction(action, null);
  }

  /** Only an action that certainly did not reach the machine is offered again with one tap. */
  function getRetryHandler({ outcome, actionId, input }: ActionEntry) {
    const action = actions.find(({ id }) => id === actionId);
    return action && outcome === 'notSent' ? () => startAction(action, input) : undefined;
  }

  const promptedAction = actions.find(({ id }) => id === prompt?.actionId);
  return {
    actions,
    entries,
    notices: selectNotices(entries, nowMs),
    query,
    isPending: (action: CardActionDefinition) =>
      entries.some(({ actionId, outcome }) => actionId === action.id && outcome === 'pending'),
    prompt: prompt && promptedAction ? { action: promptedAction, initialInput: prompt.input } : null,
    closePrompt: () => setPrompt(null),
    startAction,
    sendAction,
    getRetryHandler,
  };
}
