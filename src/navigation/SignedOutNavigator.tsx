import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { UiProviders } from '../components/ui';
import { InviteCodeScreen } from '../screens/entry/InviteCodeScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import type { EntryRoutes } from './routes';
import { stackScreenOptions } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

const EntryStack = createStackNavigator<EntryRoutes>();

export function SignedOutNavigator() {
  return (
    <UiProviders>
      <NavigationContainer theme={useNavigationTheme()}>
        <EntryStack.Navigator screenOptions={stackScreenOptions}>
          <EntryStack.Screen name="SignIn" component={SignInScreen} />
          <EntryStack.Screen name="InviteCode" component={InviteCodeScreen} />
        </EntryStack.Navigator>
      </NavigationContainer>
    </UiProviders>
  );
}
