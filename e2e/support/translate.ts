import { createInstance } from 'i18next';

import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import { display } from './display';

const i18n = createInstance();

void i18n.init({
  resources: { en, de, es },
  lng: display.language,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => {
    throw new Error(`No translation has the key "${key}"`);
  },
});

/** Returns the app's text for `namespace:key` in the language under test. */
export function t(key: string, values: Record<string, unknown> = {}): string {
  return i18n.t(key, values);
}
