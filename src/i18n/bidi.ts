import { directionOf } from '@/domain/language';

import { currentLanguage } from './languages';

/** Keeps a value in its own order among right-to-left words, which would turn +91 98765 round or merge it with the next. */
export function isolated(text: string): string {
  return directionOf(currentLanguage()) === 'rtl' ? `\u2068${text}\u2069` : text;
}

/** Short facts on one line of a screen. Empty ones are left out. */
export function inOneLine(...facts: (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolated(fact) : [])).join(' · ');
}
