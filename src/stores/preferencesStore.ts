import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../i18n/languages';

/** Settings of the phone rather than of a user: they persist after a sign-out. */
interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  lastServerAddress: string | null;
  /** Server time minus the phone's time, as last measured. */
  serverClockOffsetMs: number;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  lastServerAddress: null,
  serverClockOffsetMs: 0,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
