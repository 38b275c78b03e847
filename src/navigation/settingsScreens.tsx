import { LocaleSync } from '../components/settings/LocaleSync';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { ResetPasswordScreen } from '../screens/settings/ResetPasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type SettingsRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  ResetPassword: undefined;
};

export const settingsNavigation: AreaNavigation = {
  screens: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  signedInComponents: [LocaleSync],
};
