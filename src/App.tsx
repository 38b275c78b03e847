import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { queryClient } from './api/queryClient';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { SystemAppearance } from './components/layout/SystemAppearance';
import { useAppStartup } from './hooks/useAppStartup';
import { useLanguagePreference } from './hooks/useLanguagePreference';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import type { Services } from './services/services';
import { usePreferencesStore } from './stores/preferencesStore';
import { useSessionStore } from './stores/sessionStore';
import { fontAssets, ThemeProvider } from './theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const isRestored = useAppStartup(services);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const themePreference = usePreferencesStore((state) => state.theme);
  const session = useSessionStore((state) => state.session);
  useLanguagePreference();

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider preference={themePreference}>
      <SystemAppearance />
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary key={session?.token}>
          {session ? <SignedInNavigator session={session} /> : <SignedOutNavigator />}
        </ErrorBoundary>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
