import { useQuery } from '@tanstack/react-query';

import { getBotsQuery } from '../../api/bots';

/** All bots of the ecosystem, revoked ones included, kept current by `bot:status`. */
export function useBots(ecosystemId: string) {
  return useQuery(getBotsQuery(ecosystemId));
}
