export const LANGUAGES = ['en', 'hi', 'ur', 'ar', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

export function directionOf(language: Language): Direction {
  return language === 'ar' || language === 'ur' ? 'rtl' : 'ltr';
}

/** The first of the user's languages that the app speaks. */
export function bestLanguage(wanted: readonly string[]): Language {
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
