import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sizes, useTheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import { InboxTabs } from './InboxTabs';
import type { DrawerRoutes } from './routes';

const MAX_DRAWER_WIDTH = 304;

const Drawer = createDrawerNavigator<DrawerRoutes>();

function renderDrawerMenu({ navigation }: DrawerContentComponentProps) {
  return <DrawerMenu onClose={() => navigation.closeDrawer()} />;
}

export function InboxDrawer() {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, windowWidth - sizes.touchTarget),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={InboxTabs} />
    </Drawer.Navigator>
  );
}
