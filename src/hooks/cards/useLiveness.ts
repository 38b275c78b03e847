import type { Card } from '../../api/cards';
import { getLiveness, type Liveness } from '../../utils/cards/liveness';
import { useBots } from '../bots/useBots';
import { useIsLive } from '../useConnection';

export function useLiveness(card: Card, nowMs: number): Liveness {
  const bot = useBots(card.ecosystemId).data?.find(({ id }) => id === card.botId);
  return getLiveness({ card, bot, isAppLive: useIsLive(), nowMs });
}
