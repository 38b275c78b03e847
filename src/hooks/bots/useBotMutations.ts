import { useMutation } from '@tanstack/react-query';

import {
  registerBot,
  revokeBot,
  rotateBotSecret,
  updateBot,
  type BotFields,
  type BotWithSecret,
  type GracePeriodHours,
} from '../../api/bots';
import { cacheBot } from '../../sync/botsSync';
import { useBotForm } from './useBotForm';

export interface ReplacedSecret extends BotWithSecret {
  gracePeriodHours: GracePeriodHours;
}

export function useRegisterBotForm(ecosystemId: string, onRegistered: (result: BotWithSecret) => void) {
  return useBotForm({ name: '', description: '' }, async (fields) => {
    const result = await registerBot(ecosystemId, fields);
    cacheBot(result.bot);
    onRegistered(result);
  });
}

export function useEditBotForm(botId: string, { name, description }: BotFields, onSaved: () => void) {
  return useBotForm({ name, description }, async (fields) => {
    cacheBot(await updateBot(botId, fields));
    onSaved();
  });
}

export function useSetHeartbeatTimeout(botId: string) {
  return useMutation({
    mutationFn: (heartbeatTimeoutSeconds: number | null) => updateBot(botId, { heartbeatTimeoutSeconds }),
    onSuccess: cacheBot,
  });
}

/** The secret goes to `onReplaced` only, so that the mutation cache never holds it. */
export function useReplaceBotSecret(botId: string, onReplaced: (result: ReplacedSecret) => void) {
  return useMutation({
    mutationFn: async (gracePeriodHours: GracePeriodHours) => {
      onReplaced({ ...(await rotateBotSecret(botId, gracePeriodHours)), gracePeriodHours });
    },
  });
}

export function useRevokeBot(botId: string) {
  return useMutation({ mutationFn: () => revokeBot(botId), onSuccess: cacheBot });
}
