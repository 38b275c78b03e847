import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '../../src/i18n';
import { resetServerClock } from '../../src/api/serverClock';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { useSessionStore } from '../../src/stores/sessionStore';

setUpTests();
// With a cold cache, a wait includes the time that Babel takes to transform the modules that load lazily.
configure({ asyncUtilTimeout: 90_000 });

// React captures a stack trace for every element, and reads the clock for every component. Jest's defaults
// make both slow: 100 frames, and a mock that records each call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

const ignoredLogMessages = [
  // Responses and events from the fake server arrive outside act(), so tests wait with findBy and waitFor.
  'not wrapped in act',
  // The drawer library reads this React Native export at import.
  'InteractionManager has been deprecated',
  // The bottom sheet looks for a native scroll view, which the test renderer does not create.
  "Couldn't find the scrollable node handle id",
];

for (const level of ['error', 'warn'] as const) {
  const logMessage = console[level];
  console[level] = (...values: unknown[]) => {
    if (!ignoredLogMessages.some((message) => String(values[0]).includes(message))) logMessage(...values);
  };
}

beforeEach(async () => {
  resetServerClock();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
