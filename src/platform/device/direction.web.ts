import { I18nManager, type ViewProps } from 'react-native';

import { directionOf, type Language } from '@/domain/language';

export function layOutFor(language: Language): void {
  const direction = directionOf(language);
  Object.assign(document.documentElement, { lang: language, dir: direction });
  // Paper and FlashList ask I18nManager, which in a browser is a stand-in that always answers left to right.
  const constants = { isRTL: direction === 'rtl' };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
}

// A page turns round at once, so it keeps nothing and needs no restart.

export function keepDirection(_language: Language): void {}

export function needsRestart(_language: Language): boolean {
  return false;
}

export async function restartToLayOut(_language: Language): Promise<void> {}

/** Paper aligns its text to the left, which a phone mirrors and a browser does not. */
export const START_ALIGNED = { textAlign: 'start' };

export function rootViewProps(language: Language): ViewProps {
  return { dir: directionOf(language) } as ViewProps;
}
