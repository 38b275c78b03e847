import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { toLanguage, type Language } from '../i18n/languages';
import { createNumberFormatter } from './numberFormatter';
import { createTimeFormatter } from './timeFormatter';

export type Formatter = ReturnType<typeof createNumberFormatter> & ReturnType<typeof createTimeFormatter>;

const formattersByLanguage = new Map<Language, Formatter>();

/** The number and time functions of `language`, for code outside React. One stable object per language. */
export function getFormatter(language: Language): Formatter {
  const cachedFormatter = formattersByLanguage.get(language);
  if (cachedFormatter) return cachedFormatter;

  const t = i18n.getFixedT(language, 'ui');
  const formatter = { ...createNumberFormatter(language, t), ...createTimeFormatter(language, t) };
  formattersByLanguage.set(language, formatter);
  return formatter;
}

/** The number and time functions of the current language. */
export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  return getFormatter(toLanguage(language));
}
