import { Text } from 'react-native';

import { AppScreen } from '../../src/components/layout/AppScreen';
import { DiscardSheet } from '../../src/components/layout/DiscardSheet';
import { requireRole } from '../../src/components/layout/RoleGuard';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import type { AreaNavigation } from '../../src/navigation/areaNavigation';
import { Stack } from '../../src/navigation/Stack';

function UnsavedFormScreen() {
  const { sheetProps } = useDiscardGuard(true);
  return (
    <AppScreen title="Unsaved form">
      <DiscardSheet {...sheetProps} />
    </AppScreen>
  );
}

/** Stands in for all areas, so that the frame is tested apart from their screens. */
export const sampleArea: AreaNavigation = {
  screens: (
    <Stack.Group screenLayout={requireRole('admin')}>
      <Stack.Screen name="Bots" component={UnsavedFormScreen} />
    </Stack.Group>
  ),
  drawerEntries: [
    {
      route: 'AlarmReport',
      labelKey: 'drawer.alarmReport',
      icon: 'stats-chart-outline',
      minimumRole: 'operator',
      order: 10,
    },
    {
      route: 'Bots',
      labelKey: 'drawer.bots',
      icon: 'hardware-chip-outline',
      minimumRole: 'admin',
      order: 30,
    },
  ],
  inboxTabs: {
    Alarms: { Screen: () => <Text>Alarm list</Text>, useBadge: () => ({ count: 3, isCritical: true }) },
    Tasks: { Screen: () => <Text>Task list</Text>, useBadge: () => ({ count: 120 }) },
    Topics: { Screen: () => <Text>Topic list</Text>, useBadge: () => ({ count: 0 }) },
    Chats: { Screen: () => <Text>Chat list</Text>, useBadge: () => ({ count: 5 }) },
  },
  AlarmStrip: () => <Text>Alarm strip</Text>,
};
