import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@/domain/language';
import { en } from '@/i18n/en/catalogue';

const TRANSLATIONS = path.join(__dirname, '../../../src/i18n/translations');

/** Finds controls by catalogue key, so that one tour serves every language. */
export function wordsOf(language: Language) {
  const translated =
    language === 'en' ? en : JSON.parse(readFileSync(`${TRANSLATIONS}/${language}.json`, 'utf8'));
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
