import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '../components/layout/AppScreen';
import { ScreenHeader } from '../components/ui';
import { useCurrentEcosystem } from '../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { areas } from './areas';
import { InboxTabBar } from './InboxTabBar';
import { INBOX_TAB_NAMES, type InboxRoutes } from './routes';

const Tabs = createBottomTabNavigator<InboxRoutes>();

const inboxTabs = INBOX_TAB_NAMES.flatMap((name) => {
  const tab = areas.map((area) => area.inboxTabs?.[name]).find(Boolean);
  return tab ? [{ name, ...tab }] : [];
});

interface InboxFrameProps {
  activeTabName?: string;
  children: ReactNode;
}

function InboxFrame({ activeTabName, children }: InboxFrameProps) {
  const { t } = useTranslation(['navigation', 'common']);
  const navigation = useAppNavigation();
  const ecosystem = useCurrentEcosystem();

  const header = (
    <ScreenHeader
      title={ecosystem.name}
      leadingAction={{
        icon: 'menu-outline',
        label: t('openMenu'),
        onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
      }}
      actions={[
        {
          icon: 'search-outline',
          label: t('common:actions.search'),
          onPress: () => navigation.navigate('Search'),
        },
      ]}
    />
  );

  return (
    <AppScreen header={header} hidesAlarmStrip={activeTabName === 'Alarms'}>
      {children}
    </AppScreen>
  );
}

export function InboxTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <InboxFrame activeTabName={state.routes[state.index]?.name}>{children}</InboxFrame>
      )}
      tabBar={({ state, navigation }) => (
        <InboxTabBar
          tabs={inboxTabs}
          activeIndex={state.index}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {inboxTabs.map(({ name, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} />
      ))}
    </Tabs.Navigator>
  );
}
