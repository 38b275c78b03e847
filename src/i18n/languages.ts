import { getLocales, type Locale } from 'expo-localization';

export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

/** Narrows i18next's `language`, which is typed as any string. */
export function toLanguage(languageCode: string): Language {
  return isLanguage(languageCode) ? languageCode : 'en';
}

/** Returns the first of the device's preferred languages that the app is translated into. */
export function getDeviceLanguage(locales: readonly Locale[] = getLocales()): Language {
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}
