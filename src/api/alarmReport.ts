import { queryOptions } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import type { Language } from '../i18n/languages';
import { api, type Schemas } from './client';
import { sendRequest } from './http';

export type AlarmReport = Schemas['AlarmReport'];
export type RankedAlarm = Schemas['RankedAlarm'];

const EXPORT_TIMEOUT_MS = 120_000;

function getTimeZone(): string | undefined {
  return getCalendars()[0]?.timeZone ?? undefined;
}

export function getAlarmReportQuery(ecosystemId: string, days: number) {
  return queryOptions({
    queryKey: ['alarmReport', ecosystemId, days],
    queryFn: ({ signal }) =>
      api.get('/ecosystems/{id}/alarm-report', {
        path: { id: ecosystemId },
        query: { days, timeZone: getTimeZone() },
        signal,
      }),
    staleTime: 0,
  });
}

/** Returns bytes, because decoding would drop the byte order mark by which Excel recognizes UTF-8. */
export function downloadAlarmCsv(ecosystemId: string, days: number, language: Language) {
  return sendRequest<ArrayBuffer>({
    method: 'get',
    url: `/ecosystems/${ecosystemId}/alarm-report/csv`,
    params: { days, timeZone: getTimeZone(), language },
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
}
