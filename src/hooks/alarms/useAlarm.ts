import { useQuery } from '@tanstack/react-query';

import { alarmListQuery, alarmQuery, type Alarm } from '../../api/alarms';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

/** Until the detail has loaded, and offline, an open alarm comes from the cached list. */
export function useAlarm(alarmId: string) {
  const detailQuery = useQuery(alarmQuery(alarmId));
  const { data: listedAlarm } = useQuery({
    ...alarmListQuery(useCurrentEcosystem().id, 'open'),
    select: (alarms) => alarms.find(({ id }) => id === alarmId),
    enabled: false,
  });

  const alarm: Alarm | undefined = detailQuery.data ?? listedAlarm;
  return { alarm, detailQuery };
}
