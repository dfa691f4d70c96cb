import type { DecimalMark } from '@/domain/quantity';

/** How the device writes numbers and dates, which may differ from the language of the app's words. */
export interface Locale {
  tag: string;
  decimalMark: DecimalMark;
}

let current: Locale = { tag: 'en-GB', decimalMark: '.' };

export function locale(): Locale {
  return current;
}

export function setLocale(next: Locale): void {
  current = next;
}
