import type { CardField } from '../../api/cards';
import { isStale } from '../../utils/cards/liveness';
import { useFormatter } from '../../utils/formatter';

/** Returns a function that gives a stale value's age, such as "5 min ago", and undefined for a current one. */
export function useStaleAge(
  staleAfterSeconds: number,
  nowMs: number,
): (field: CardField) => string | undefined {
  const { formatAgo } = useFormatter();
  return (field) =>
    field.measuredAt !== null && isStale(field, staleAfterSeconds, nowMs)
      ? formatAgo(field.measuredAt, nowMs)
      : undefined;
}
