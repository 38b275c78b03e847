import { Linking } from 'react-native';

export interface SystemSettings {
  /** Opens the app's page in the phone's settings, where a denied permission can be granted. */
  open: () => Promise<void>;
}

export const nativeSystemSettings: SystemSettings = {
  open: () => Linking.openSettings(),
};
