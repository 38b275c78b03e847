import { NavigationContainer } from '@react-navigation/native';
import { Fragment, useEffect } from 'react';

import { AlarmStripContext } from '../components/layout/AppScreen';
import { hideToast, UiProviders } from '../components/ui';
import { CurrentEcosystemContext } from '../hooks/session/useCurrentEcosystem';
import { useSelectedEcosystem } from '../hooks/session/useSelectedEcosystem';
import { SessionContext } from '../hooks/session/useSession';
import { EcosystemPickerScreen } from '../screens/entry/EcosystemPickerScreen';
import type { Session } from '../stores/sessionStore';
import { areas } from './areas';
import { InboxDrawer } from './InboxDrawer';
import { cancelPendingNavigation, navigationRef, setDisplayedEcosystem } from './navigationRef';
import { Stack, stackScreenOptions } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

const areaScreens = areas.map((area, index) => <Fragment key={index}>{area.screens}</Fragment>);

const signedInElements = areas
  .flatMap((area) => area.signedInComponents ?? [])
  .map((Component, index) => <Component key={index} />);

const alarmStrip = areas.map(({ AlarmStrip }, index) => AlarmStrip && <AlarmStrip key={index} />);

function resetSessionUi(): void {
  hideToast();
  cancelPendingNavigation();
}

interface SignedInNavigatorProps {
  session: Session;
}

export function SignedInNavigator({ session }: SignedInNavigatorProps) {
  const ecosystem = useSelectedEcosystem();
  const theme = useNavigationTheme();
  useEffect(() => resetSessionUi, []);

  // The key remounts every screen and sheet, so none outlives the ecosystem that it was opened in.
  return (
    <SessionContext value={session}>
      <CurrentEcosystemContext key={ecosystem?.id} value={ecosystem}>
        <AlarmStripContext value={ecosystem && alarmStrip}>
          <UiProviders>
            <NavigationContainer
              ref={navigationRef}
              theme={theme}
              onReady={() => setDisplayedEcosystem(ecosystem?.id)}
            >
              <Stack.Navigator
                initialRouteName={ecosystem ? 'Inbox' : 'Ecosystems'}
                screenOptions={stackScreenOptions}
              >
                <Stack.Screen name="Ecosystems" component={EcosystemPickerScreen} />
                <Stack.Screen name="Inbox" component={InboxDrawer} />
                {areaScreens}
              </Stack.Navigator>
              {signedInElements}
            </NavigationContainer>
          </UiProviders>
        </AlarmStripContext>
      </CurrentEcosystemContext>
    </SessionContext>
  );
}
