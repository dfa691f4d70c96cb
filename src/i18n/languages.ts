import { bestLanguage, directionOf, type Direction, type Language } from '@/domain/language';

import { keepAmounts } from './order';
import { i18n, type Translate } from './t';

/** Each language by its own name, which is how its readers look for it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ur: 'اردو',
  ar: 'العربية',
  es: 'Español',
};

// These translations are model-made. Each loads when it is first used.
const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  hi: () => import('./translations/hi'),
  ur: () => import('./translations/ur'),
  ar: () => import('./translations/ar'),
  es: () => import('./translations/es'),
};

async function load(language: Language): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, 'translation')) return;
  const words = (await TRANSLATIONS[language]()).default;
  i18n.addResourceBundle(
    language,
    'translation',
    directionOf(language) === 'rtl' ? keepAmounts(words) : words,
  );
}

export function currentLanguage(): Language {
  return bestLanguage([i18n.language]);
}

let wanted: Language = 'en';

/** Changes the app's language once its words have loaded, unless another has been asked for since. */
export async function speak(language: Language, beforeChange: () => void): Promise<void> {
  wanted = language;
  await load(language);
  if (wanted !== language) return;
  beforeChange();
  await i18n.changeLanguage(language);
}

export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export interface PrintLanguage {
  t: Translate;
  language: Language;
  direction: Direction;
}

/** The words for a printout, given the `PRINT_LANGUAGE` preference. */
export async function printLanguage(chosen: Language | null): Promise<PrintLanguage> {
  const language = chosen ?? currentLanguage();
  await load(language);
  return { t: i18n.getFixedT(language), language, direction: directionOf(language) };
}
