import type { Card } from '../../api/cards';
import { getLiveness, type Liveness } from '../../utils/cards/liveness';
import { useBot } from '../bots/useBots';
import { useIsLive } from '../useConnection';

export function useLiveness(card: Card, nowMs: number): Liveness {
  const bot = useBot(card.ecosystemId, card.botId);
  return getLiveness({ card, bot, isAppLive: useIsLive(), nowMs });
}
