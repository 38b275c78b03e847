import { requireRole } from '../components/layout/RoleGuard';
import { EcosystemSettingsScreen } from '../screens/members/EcosystemSettingsScreen';
import { InviteMemberScreen } from '../screens/members/InviteMemberScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type MembersRoutes = {
  Members: undefined;
  InviteMember: undefined;
  MemberDetail: { userId: string };
  EcosystemSettings: undefined;
};

export const membersNavigation: AreaNavigation = {
  screens: (
    <Stack.Group screenLayout={requireRole('admin')}>
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="EcosystemSettings" component={EcosystemSettingsScreen} />
    </Stack.Group>
  ),
  drawerEntries: [
    { route: 'Members', labelKey: 'drawer.members', icon: 'people-outline', minimumRole: 'admin', order: 20 },
    {
      route: 'EcosystemSettings',
      labelKey: 'drawer.ecosystemSettings',
      icon: 'options-outline',
      minimumRole: 'admin',
      order: 60,
    },
  ],
};
