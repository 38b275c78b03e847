import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../i18n';
import { getDeviceLanguage } from '../i18n/languages';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Applies the chosen language, or the device's when none is chosen. */
export function useLanguagePreference(): void {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguage = getDeviceLanguage(useLocales());
  const language = preference === 'system' ? deviceLanguage : preference;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
