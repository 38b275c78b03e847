import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '../../src/i18n';
import { resetServerClock } from '../../src/api/serverClock';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { useSessionStore } from '../../src/stores/sessionStore';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Responses and events from the fake server arrive outside act(), so tests wait with findBy and waitFor.
const logError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('not wrapped in act')) logError(...values);
};

// The drawer library reads React Native's deprecated InteractionManager at import.
const logWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) logWarning(...values);
};

beforeEach(async () => {
  resetServerClock();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
