import type { Language } from '@/domain/language';

import type { Preference } from './preferences';

/** Null follows the device. */
export const APP_LANGUAGE: Preference<Language | null> = { key: 'language', fallback: null };

/** Null follows the app. */
export const PRINT_LANGUAGE: Preference<Language | null> = { key: 'printLanguage', fallback: null };
