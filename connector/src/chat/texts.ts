import type { Config } from '../config/config-schema.js';
import { de } from './locales/de.js';
import { en, type Texts } from './locales/en.js';
import { es } from './locales/es.js';

export type Language = Config['language'];

export const TEXTS: Record<Language, Texts> = { en, de, es };
