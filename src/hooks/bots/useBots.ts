import { useQuery } from '@tanstack/react-query';

import { getBotsQuery, type Bot } from '../../api/bots';

/** All bots of the ecosystem, revoked ones included, kept current by `bot:status`. */
export function useBots(ecosystemId: string) {
  return useQuery(getBotsQuery(ecosystemId));
}

/** Undefined until the bots have loaded. */
export function useBot(ecosystemId: string, botId: string | null | undefined): Bot | undefined {
  return useBots(ecosystemId).data?.find(({ id }) => id === botId);
}
