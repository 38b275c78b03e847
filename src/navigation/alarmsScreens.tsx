import type { AreaNavigation } from './areaNavigation';

export type AlarmsRoutes = {
  AlarmDetail: { alarmId: string };
  AlarmReport: undefined;
};

export const alarmsNavigation: AreaNavigation = {};
