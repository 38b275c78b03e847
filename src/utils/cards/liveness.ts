import { millisecondsInSecond } from 'date-fns/constants';

import type { Card, CardField } from '../../api/cards';

export type Liveness =
  'live' | 'static' | 'waiting' | 'stale' | 'machineSilent' | 'botOffline' | 'botRevoked' | 'disconnected';

interface LivenessInput {
  card: Card;
  /** Undefined until the bots have loaded. */
  bot: { status: string; isOnline: boolean } | undefined;
  isAppLive: boolean;
  nowMs: number;
}

export function isUnanswered({ status, reportedAt }: CardField): boolean {
  return status === 'unknown' && reportedAt !== null;
}

export function isStale(field: CardField, staleAfterSeconds: number, nowMs: number): boolean {
  if (field.measuredAt === null) return false;
  return (
    isUnanswered(field) || nowMs - Date.parse(field.measuredAt) > staleAfterSeconds * millisecondsInSecond
  );
}

/** Returns the first failure found, checking the app's connection, then the bot, then the machine. */
export function getLiveness({ card, bot, isAppLive, nowMs }: LivenessInput): Liveness {
  if (card.botId === null) return 'static';
  if (card.isReadOnly || bot?.status === 'revoked') return 'botRevoked';
  if (!isAppLive) return 'disconnected';
  if (card.fields.length > 0 && card.fields.every(({ reportedAt }) => reportedAt === null)) return 'waiting';
  if (bot && !bot.isOnline) return 'botOffline';

  const readFields = card.fields.filter((field) => field.measuredAt !== null || isUnanswered(field));
  if (readFields.length === 0) return 'static';
  if (readFields.every(isUnanswered)) return 'machineSilent';
  return readFields.every((field) => isStale(field, card.staleAfterSeconds, nowMs)) ? 'stale' : 'live';
}
