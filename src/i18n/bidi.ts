import { directionOf } from '@/domain/language';

import { currentLanguage } from './languages';

/**
 * Text that begins in Arabic script, or with a Unicode isolate, needs no isolating. A line of isolates would run left
 * to right if it were isolated again.
 */
const IN_ORDER = /^[\u0621-\u064a\u0671-\u06d3\u2068]/;

/** Keeps a value in its own order among right-to-left words, which would turn "+91 98765" or "2 inch pipe" round. */
export function isolated(text: string): string {
  return directionOf(currentLanguage()) === 'rtl' && !IN_ORDER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Short facts on one line of a screen. Empty ones are left out. */
export function inOneLine(...facts: (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolated(fact) : [])).join(' · ');
}
