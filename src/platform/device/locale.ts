import { getLocales } from 'expo-localization';

import type { DecimalMark } from '@/domain/quantity';

/** The device's first locale, and every language its user reads, best first. */
export function deviceLocale(): { tag: string; decimalMark: DecimalMark; languages: string[] } {
  const locales = getLocales();
  const [{ languageTag, decimalSeparator }] = locales;
  return {
    tag: languageTag,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
  };
}
