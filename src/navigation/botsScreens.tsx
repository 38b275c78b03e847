import { requireRole } from '../components/layout/RoleGuard';
import { BotDetailScreen } from '../screens/bots/BotDetailScreen';
import { BotsScreen } from '../screens/bots/BotsScreen';
import { RegisterBotScreen } from '../screens/bots/RegisterBotScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type BotsRoutes = {
  Bots: undefined;
  RegisterBot: undefined;
  BotDetail: { botId: string };
};

export const botsNavigation: AreaNavigation = {
  screens: (
    <Stack.Group screenLayout={requireRole('admin')}>
      <Stack.Screen name="Bots" component={BotsScreen} />
      <Stack.Screen name="RegisterBot" component={RegisterBotScreen} />
      <Stack.Screen name="BotDetail" component={BotDetailScreen} />
    </Stack.Group>
  ),
  drawerEntries: [
    {
      route: 'Bots',
      labelKey: 'drawer.bots',
      icon: 'hardware-chip-outline',
      minimumRole: 'admin',
      order: 30,
    },
  ],
};
