import { AlarmAnnouncer } from '../components/alarms/AlarmAnnouncer';
import { CriticalAlarmStrip } from '../components/alarms/CriticalAlarmStrip';
import { requireRole } from '../components/layout/RoleGuard';
import { useAlarmCount } from '../hooks/alarms/useAlarmLists';
import { AlarmDetailScreen } from '../screens/alarms/AlarmDetailScreen';
import { AlarmReportScreen } from '../screens/alarms/AlarmReportScreen';
import { AlarmsTab } from '../screens/alarms/AlarmsTab';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type AlarmsRoutes = {
  AlarmDetail: { alarmId: string };
  AlarmReport: undefined;
};

export const alarmsNavigation: AreaNavigation = {
  screens: (
    <Stack.Group>
      <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} getId={({ params }) => params.alarmId} />
      <Stack.Screen name="AlarmReport" component={AlarmReportScreen} layout={requireRole('supervisor')} />
    </Stack.Group>
  ),
  drawerEntries: [
    {
      route: 'AlarmReport',
      labelKey: 'drawer.alarmReport',
      icon: 'stats-chart-outline',
      minimumRole: 'supervisor',
      order: 10,
    },
  ],
  inboxTabs: { Alarms: { Screen: AlarmsTab, useBadge: () => useAlarmCount('open') } },
  signedInComponents: [AlarmAnnouncer],
  AlarmStrip: CriticalAlarmStrip,
};
