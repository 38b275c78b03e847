import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getFieldHistoryQuery, type CardField, type HistoryWindow } from '../../api/cards';
import { buildSeries, getLiveValue } from '../../utils/cards/series';

/** A field's history, extended by the current value of `liveField`. Another range shows while one loads. */
export function useFieldSeries(
  cardId: string,
  window: HistoryWindow,
  liveField?: CardField,
  staleAfterSeconds = 0,
) {
  const query = useQuery({ ...getFieldHistoryQuery(cardId, window), placeholderData: keepPreviousData });
  const history = query.data;
  const series = useMemo(
    () => history && buildSeries(history, liveField && getLiveValue(liveField, staleAfterSeconds)),
    [history, liveField, staleAfterSeconds],
  );
  return { series, isOutdated: query.isPlaceholderData, error: query.error, refetch: query.refetch };
}
