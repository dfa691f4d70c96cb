import type { Language } from '@/domain/language';
import { en } from '@/i18n/en/catalogue';
import ar from '@/i18n/translations/ar';
import es from '@/i18n/translations/es';
import hi from '@/i18n/translations/hi';
import ur from '@/i18n/translations/ur';

/** Finds controls by catalogue key, so that one tour serves every language. */
export function wordsOf(language: Language) {
  const translated = { ar, en, es, hi, ur }[language];
  const word = (key: string): string => {
    const lookUp = (catalogue: any) => key.split('.').reduce((part, name) => part?.[name], catalogue);
    const found = lookUp(translated) ?? lookUp(en);
    if (typeof found !== 'string') throw new Error(`The catalogue has no string ${key}`);
    return found;
  };
  const starting = (key: string) =>
    new RegExp(
      `^\u2068?${word(key)
        .replace(/[.*+?()[\]]/g, '\\$&')
        .replace(/\{\{.*?\}\}/g, '.+')}(?=$|[ ,.:\u2069])`,
    );
  return { word, starting };
}
