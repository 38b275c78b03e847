import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { runInBackground } from '../../services/reportError';
import { useTheme } from '../../theme';

/** Matches the status bar and the window behind the app to the theme. */
export function SystemAppearance() {
  const { scheme, colors } = useTheme();

  useEffect(() => {
    runInBackground(setBackgroundColorAsync(colors.background), 'Setting the window background');
  }, [colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
