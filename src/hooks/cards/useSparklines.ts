import { useQuery } from '@tanstack/react-query';

import { getSparklinesQuery, type Card, type FieldHistory } from '../../api/cards';

export function useSparklines(card: Card): FieldHistory[] | undefined {
  const enabled = card.fields.some(({ displayType }) => displayType === 'trend');
  return useQuery({ ...getSparklinesQuery(card.id), enabled }).data;
}
