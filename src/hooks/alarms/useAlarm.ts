import { useQuery } from '@tanstack/react-query';

import { getAlarmListQuery, getAlarmQuery, type Alarm, type AlarmListName } from '../../api/alarms';
import { pickNewerRevision } from '../../sync/revisions';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

function useListedAlarm(listName: AlarmListName, alarmId: string): Alarm | undefined {
  return useQuery({
    ...getAlarmListQuery(useCurrentEcosystem().id, listName),
    select: (alarms) => alarms.find(({ id }) => id === alarmId),
    enabled: false,
  }).data;
}

/** The cached lists supply the alarm while its detail is missing or outdated, as it can be offline. */
export function useAlarm(alarmId: string) {
  const detailQuery = useQuery(getAlarmQuery(alarmId));
  const copies = [
    useListedAlarm('shelved', alarmId),
    useListedAlarm('open', alarmId),
    detailQuery.data,
  ].filter((copy) => copy !== undefined);

  const alarm = copies.length > 0 ? copies.reduce(pickNewerRevision) : undefined;
  return { alarm, detailQuery };
}
